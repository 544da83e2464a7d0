from functools import lru_cache
from typing import NamedTuple
from uuid import UUID

from django.conf import settings
from django.db import connection
from django.db.models import QuerySet
from django.urls import reverse

from baton.common.identifiers import hash_token
from baton.organizations.context import open_system_context
from baton.whatsapp.models import BusinessNumber, MessageTemplate

MESSAGE_ID_STATE_SQL = """
    SELECT
        EXISTS (SELECT FROM conversations_message WHERE channel_id = %s AND external_id = %s),
        EXISTS (SELECT FROM whatsapp_pendingupdate WHERE channel_id = %s AND target_hash = %s)
"""


class MessageIdState(NamedTuple):
    is_stored: bool
    has_held_updates: bool


def get_webhook_url() -> str:
    return f"{settings.PUBLIC_URL}{reverse('whatsapp-webhook')}"


def list_numbers() -> QuerySet[BusinessNumber]:
    return BusinessNumber.objects.select_related("channel").order_by("created_at")


def get_number(*, channel_id: UUID) -> BusinessNumber:
    return list_numbers().get(channel_id=channel_id)


def lock_number(*, channel_id: UUID) -> BusinessNumber:
    return BusinessNumber.objects.lock_rows().select_related("channel").get(channel_id=channel_id)


def find_numbers(*, phone_number_id: str = "", waba_id: str = "") -> list[BusinessNumber]:
    """Return the numbers of any organization that have one of the ids. Needs no context."""
    with connection.cursor() as cursor:
        cursor.execute("SELECT * FROM find_whatsapp_channels(%s, %s)", [phone_number_id, waba_id])
        rows = cursor.fetchall()
    return [_load_number(*row) for row in rows]


def get_message_id_state(*, channel_id: UUID, external_id: str) -> MessageIdState:
    """Plain SQL, so that every webhook checks both tables in one round trip."""
    with connection.cursor() as cursor:
        cursor.execute(
            MESSAGE_ID_STATE_SQL, [channel_id, external_id, channel_id, hash_token(external_id)]
        )
        return MessageIdState(*cursor.fetchone())


def list_templates() -> QuerySet[MessageTemplate]:
    return MessageTemplate.objects.select_related("channel").order_by("name", "language")


@lru_cache(maxsize=1024)
def _load_number(org_id: UUID, channel_id: UUID, fingerprint: int) -> BusinessNumber:
    """`fingerprint` is a hash of the number's and the channel's rows, so no entry is ever stale."""
    with open_system_context(org_id):
        return get_number(channel_id=channel_id)
