"""Routes each change of a webhook to the numbers whose app secret signed it."""

import json
import logging
import traceback
from collections.abc import Callable, Iterator
from functools import cache, partial

from pydantic import ValidationError

from baton.conversations.choices import Direction, FailureReason
from baton.organizations.context import open_system_context
from baton.whatsapp.credentials import decrypt_secret, is_signature_valid
from baton.whatsapp.errors import (
    IncompleteWebhookError,
    InvalidSignatureError,
    MalformedWebhookError,
)
from baton.whatsapp.models import BusinessNumber
from baton.whatsapp.selectors import find_numbers
from baton.whatsapp.services import health
from baton.whatsapp.webhooks.items import Change, ChangeValue, Envelope
from baton.whatsapp.webhooks.messages import ingest_message
from baton.whatsapp.webhooks.statuses import ingest_status

logger = logging.getLogger(__name__)

RESTRICTION_EVENTS = {"ACCOUNT_DELETED", "ACCOUNT_RESTRICTION", "DISABLED_UPDATE"}

Operation = Callable[[], None]


def ingest_webhook(*, body: bytes, signature: str) -> None:
    """Store every item, each in its own transaction. Needs no context.

    Raises IncompleteWebhookError after the other items if a well-formed one was not stored.
    """
    if not signature:
        raise InvalidSignatureError("The X-Hub-Signature-256 header is missing.")
    results = [
        _run_operation(number, operation)
        for number, change in _list_signed_changes(body, signature)
        for operation in _list_operations(number, change)
    ]
    if not all(results):
        raise IncompleteWebhookError(f"{results.count(False)} items were not stored.")


def _list_signed_changes(body: bytes, signature: str) -> list[tuple[BusinessNumber, Change]]:
    """A change for a number that is not connected is dropped, so that Meta stops retrying it."""
    find_cached_numbers = cache(find_numbers)

    @cache
    def is_signer(number: BusinessNumber) -> bool:
        app_secret = decrypt_secret(number.encrypted_app_secret)
        return is_signature_valid(body=body, signature=signature, app_secret=app_secret)

    routed_changes = []
    for entry in _parse_envelope(body).entry:
        for change in entry.changes:
            if phone_number_id := change.value.phone_number_id:
                numbers = find_cached_numbers(phone_number_id=phone_number_id)
            else:
                numbers = find_cached_numbers(waba_id=entry.id)
            routed_changes += [(number, change) for number in numbers]

    signed_changes = [(number, change) for number, change in routed_changes if is_signer(number)]
    if routed_changes and not signed_changes:
        raise InvalidSignatureError("X-Hub-Signature-256 does not match the channel's app secret.")
    return signed_changes


def _parse_envelope(body: bytes) -> Envelope:
    try:
        # Unlike pydantic's parser, `json` accepts a lone surrogate in one item's text.
        return Envelope.model_validate(json.loads(body))
    except (ValueError, RecursionError):
        raise MalformedWebhookError("The body is not a JSON webhook envelope.") from None


def _list_operations(number: BusinessNumber, change: Change) -> Iterator[Operation]:
    value, channel = change.value, number.channel
    ingest_item = partial(ingest_message, channel, contacts=value.contacts or [])
    if health.is_webhook_time_stale(number):
        yield partial(health.record_webhook_time, number)
    match change.field:
        case "messages" if value.phone_number_id:
            for payload in value.messages or []:
                yield partial(ingest_item, payload, direction=Direction.INBOUND)
            for payload in value.statuses or []:
                yield partial(ingest_status, channel, payload)
        case "smb_message_echoes" if value.phone_number_id:
            for payload in value.message_echoes or []:
                yield partial(ingest_item, payload, direction=Direction.OUTBOUND)
        case "message_template_status_update":
            yield partial(health.schedule_template_sync, channel_id=channel.id)
        case "account_update":
            yield partial(_ingest_account_update, number, value)


def _ingest_account_update(number: BusinessNumber, value: ChangeValue) -> None:
    problem = FailureReason.ACCOUNT_RESTRICTED
    if value.ban_state == "REINSTATE":
        health.clear_problem(channel_id=number.channel_id, problem=problem)
    elif value.event in RESTRICTION_EVENTS:
        health.record_failure(channel_id=number.channel_id, reason=problem)


def _run_operation(number: BusinessNumber, operation: Operation) -> bool:
    """Return False if a retry may succeed. Exception messages quote values, so none is logged."""
    try:
        with open_system_context(number.org_id):
            operation()
    except ValidationError as error:
        locations = [detail["loc"] for detail in error.errors()]
        logger.warning("Skipped a %s of %s; invalid: %s", error.title, number.channel, locations)
    except Exception as error:
        stack = "".join(traceback.format_tb(error.__traceback__))
        logger.error("%s in a webhook item of %s\n%s", type(error).__name__, number.channel, stack)
        return False
    return True
