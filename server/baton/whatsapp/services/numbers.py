"""Connects and repairs WhatsApp channels."""

import re
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

from django.core.exceptions import ValidationError
from django.db import IntegrityError, transaction
from django.utils import timezone
from django.utils.translation import gettext
from django.views.decorators.debug import sensitive_variables

from baton.conversations.choices import ChannelKind
from baton.conversations.models import Channel
from baton.organizations.context import get_current_org_id, open_system_context
from baton.organizations.models import Membership
from baton.organizations.permissions import Permission, require_permission
from baton.whatsapp.credentials import encrypt_secret, parse_verify_token
from baton.whatsapp.errors import (
    CredentialsRefusedError,
    InvalidVerifyTokenError,
    NumberInUseError,
    WhatsAppUnavailableError,
)
from baton.whatsapp.graph import GraphClient, GraphError, NumberProfile, create_graph_client
from baton.whatsapp.models import BusinessNumber, MediaDownload
from baton.whatsapp.selectors import find_numbers, get_number, lock_number
from baton.whatsapp.services.health import schedule_template_sync
from baton.whatsapp.services.template_sync import replace_templates

ID_PATTERN = re.compile(r"[0-9]{1,64}")
SECRET_PATTERN = re.compile(r"[!-~]{1,2048}")


@sensitive_variables()
def connect_number(
    *,
    member: Membership,
    label: str,
    phone_number_id: str,
    waba_id: str,
    access_token: str,
    app_secret: str,
) -> BusinessNumber:
    """Check the credentials with Meta, subscribe its app to the account, and save the channel.

    Repeating the call with the same `phone_number_id` replaces that channel's credentials.
    """
    require_permission(member, Permission.MANAGE_ORGANIZATION)
    _require_format(ID_PATTERN, phone_number_id=phone_number_id, waba_id=waba_id)
    _require_format(SECRET_PATTERN, access_token=access_token, app_secret=app_secret)
    client = GraphClient(
        phone_number_id=phone_number_id,
        waba_id=waba_id,
        access_token=access_token,
        app_secret=app_secret,
    )
    return save_number(
        label=label,
        phone_number_id=phone_number_id,
        waba_id=waba_id,
        access_token=access_token,
        app_secret=app_secret,
        profile=_verify_and_subscribe(client),
    )


def check_number(*, member: Membership, channel_id: UUID) -> BusinessNumber:
    """Repeat the checks of `connect_number` with the stored credentials, and clear `problem`."""
    require_permission(member, Permission.MANAGE_ORGANIZATION)
    profile = _verify_and_subscribe(create_graph_client(get_number(channel_id=channel_id)))
    return _record_working_number(channel_id, profile)


def sync_templates(*, member: Membership, channel_id: UUID) -> None:
    """Refresh the channel's templates now. A worker also does so when Meta reports a change."""
    require_permission(member, Permission.MANAGE_ORGANIZATION)
    with _translate_graph_errors():
        templates = list(create_graph_client(get_number(channel_id=channel_id)).list_templates())
    replace_templates(channel_id=channel_id, templates=templates)


@sensitive_variables()
@transaction.atomic
def save_number(
    *,
    label: str,
    phone_number_id: str,
    waba_id: str,
    access_token: str,
    app_secret: str,
    profile: NumberProfile,
) -> BusinessNumber:
    """Create or update the channel without calling Meta."""
    try:
        channel, _ = Channel.objects.update_or_create(
            org_id=get_current_org_id(),
            kind=ChannelKind.WHATSAPP,
            external_id=phone_number_id,
            defaults={"label": label},
        )
    except IntegrityError as error:
        raise NumberInUseError(
            f"phone_number_id {phone_number_id} is connected to another organization."
        ) from error
    BusinessNumber.objects.update_or_create(
        org_id=channel.org_id,
        channel=channel,
        defaults={
            "waba_id": waba_id,
            "encrypted_access_token": encrypt_secret(access_token),
            "encrypted_app_secret": encrypt_secret(app_secret),
        },
    )
    return _record_working_number(channel.id, profile)


def confirm_webhook(*, mode: str, verify_token: str) -> None:
    """Record Meta's handshake. Raises InvalidVerifyTokenError. Needs no context."""
    phone_number_id = parse_verify_token(verify_token)
    if mode != "subscribe" or phone_number_id is None:
        raise InvalidVerifyTokenError("hub.mode or hub.verify_token is invalid.")
    for number in find_numbers(phone_number_id=phone_number_id):
        with open_system_context(number.org_id):
            locked_number = lock_number(channel_id=number.channel_id)
            locked_number.save_changes(webhook_verified_at=timezone.now())


def _require_format(pattern: re.Pattern[str], **values: str) -> None:
    error = ValidationError(gettext("Copy this value exactly as Meta shows it."), code="invalid")
    if invalid_names := [name for name, value in values.items() if not pattern.fullmatch(value)]:
        raise ValidationError(dict.fromkeys(invalid_names, error))


def _verify_and_subscribe(client: GraphClient) -> NumberProfile:
    with _translate_graph_errors():
        profile = client.fetch_number_profile()
        client.subscribe_app()
    return profile


def _record_working_number(channel_id: UUID, profile: NumberProfile) -> BusinessNumber:
    # Downloads that failed on the old token need not wait for their backoff.
    MediaDownload.objects.filter(message__channel_id=channel_id).update(due_at=timezone.now())
    schedule_template_sync(channel_id=channel_id)
    number = lock_number(channel_id=channel_id)
    number.save_changes(problem=None, alert_due_at=None, **profile.model_dump())
    return number


@contextmanager
def _translate_graph_errors() -> Iterator[None]:
    try:
        yield
    except GraphError as error:
        if error.is_outage:
            raise WhatsAppUnavailableError(str(error)) from error
        raise CredentialsRefusedError(str(error)) from error
