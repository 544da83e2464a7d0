from datetime import timedelta
from typing import Any

from django.core.exceptions import ValidationError
from django.core.files.storage import default_storage

from baton.attachments.models import Attachment
from baton.conversations.backends import (
    RemoteChannelBackend,
    SendAccepted,
    SendDeferred,
    SendOutcome,
    SendRefused,
    SendUnconfirmed,
)
from baton.conversations.choices import FailureReason, MessageKind
from baton.conversations.errors import ReplyWindowClosedError
from baton.conversations.models import Conversation, Message
from baton.conversations.reply_window import is_reply_window_open
from baton.customers.locks import lock_identifiers
from baton.customers.models import Customer
from baton.organizations.context import open_system_context
from baton.whatsapp.callback_data import build_callback_data
from baton.whatsapp.failures import TRANSIENT_REASONS
from baton.whatsapp.graph import GraphClient, GraphError, create_graph_client
from baton.whatsapp.selectors import get_number
from baton.whatsapp.services.health import record_failure
from baton.whatsapp.services.read_receipts import schedule_read_receipt
from baton.whatsapp.webhooks.updates import apply_held_updates, list_held_updates

MAX_CAPTION_LENGTH = 1024
RETRY_DELAYS_IN_SECONDS = [1, 4, 16, 64, 256]


class CloudApiBackend(RemoteChannelBackend):
    def validate_message(self, message: Message) -> None:
        if message.kind == MessageKind.TEMPLATE:
            return
        if not is_reply_window_open(message.conversation):
            raise ReplyWindowClosedError(
                "Customer window closed; a template reply is required from the web console"
            )
        if message.kind == MessageKind.IMAGE and len(message.body) > MAX_CAPTION_LENGTH:
            text = f"A WhatsApp photo caption has at most {MAX_CAPTION_LENGTH} characters."
            raise ValidationError({"body": ValidationError(text, code="max_caption_length")})

    def mark_messages_read(self, conversation: Conversation) -> None:
        schedule_read_receipt(conversation)

    def send_message(self, message: Message) -> SendOutcome:
        with open_system_context(message.org_id):
            client = create_graph_client(get_number(channel_id=message.channel_id))
        try:
            media_id = _upload_photo(client, message.attachment) if message.attachment else None
            return SendAccepted(client.send_message(_build_payload(message, media_id)))
        except GraphError as error:
            return _handle_failure(message, error)

    def handle_acceptance(self, message: Message, external_id: str) -> None:
        """Apply the statuses that arrived before the response and carried no callback data."""
        lock_identifiers(external_id)
        apply_held_updates(message, external_id, list_held_updates(message.channel, external_id))


def _upload_photo(client: GraphClient, attachment: Attachment) -> str:
    try:
        with default_storage.open(attachment.storage_path) as file:
            return client.upload_photo(file, attachment.mime)
    except OSError as error:
        raise GraphError(FailureReason.MEDIA_REFUSED, "The stored photo is unreadable.") from error
    except GraphError as error:
        # An upload reaches no customer, so repeating one is safe.
        if error.reason == FailureReason.OUTCOME_UNKNOWN:
            error.reason = FailureReason.CHANNEL_UNAVAILABLE
        raise


def _handle_failure(message: Message, error: GraphError) -> SendOutcome:
    if error.reason == FailureReason.OUTCOME_UNKNOWN:
        return SendUnconfirmed()
    # `send_attempt_count` continues across a member's Retry, which starts the delays again.
    retry_index = (message.send_attempt_count - 1) % (len(RETRY_DELAYS_IN_SECONDS) + 1)
    if error.reason in TRANSIENT_REASONS and retry_index < len(RETRY_DELAYS_IN_SECONDS):
        return SendDeferred(timedelta(seconds=RETRY_DELAYS_IN_SECONDS[retry_index]))
    with open_system_context(message.org_id):
        record_failure(channel_id=message.channel_id, reason=error.reason)
    return SendRefused(error.reason, str(error))


def _build_payload(message: Message, media_id: str | None) -> dict[str, Any]:
    message_type, content = _build_content(message, media_id)
    return {
        "recipient_type": "individual",
        **_build_address(message.conversation.customer),
        "type": message_type,
        message_type: content,
        "biz_opaque_callback_data": build_callback_data(message),
    }


def _build_address(customer: Customer) -> dict[str, str | None]:
    if customer.wa_user_id and not customer.wa_id:
        return {"recipient": customer.wa_user_id}
    return {"to": customer.wa_id or customer.phone}


def _build_content(message: Message, media_id: str | None) -> tuple[str, dict[str, Any]]:
    if message.kind == MessageKind.TEMPLATE:
        template = message.content["template"]
        photo = {"type": "image", "image": {"id": media_id}}
        headers = [{"type": "header", "parameters": [photo]}] if media_id else []
        return "template", {
            "name": template["name"],
            "language": {"code": template["language"]},
            "components": [*headers, *template["components"]],
        }
    if media_id:
        return "image", {"id": media_id} | ({"caption": message.body} if message.body else {})
    return "text", {"body": message.body, "preview_url": True}
