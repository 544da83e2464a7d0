"""The period after a customer's message in which a channel accepts free-form replies."""

from datetime import datetime, timedelta
from uuid import UUID

from django.db.models import QuerySet
from django.utils import timezone

from baton.conversations.choices import ChannelKind
from baton.conversations.models import Conversation
from baton.organizations.compiled_queries import compile_values_query

REPLY_WINDOWS: dict[str, timedelta] = {ChannelKind.WHATSAPP: timedelta(hours=24)}


def get_reply_window_expiry(conversation: Conversation, channel_kind: str) -> datetime | None:
    """Return None if `channel_kind` has no window, and a past time if the customer never wrote."""
    if channel_kind not in REPLY_WINDOWS:
        return None
    if conversation.last_customer_message_at is None:
        return conversation.created_at - REPLY_WINDOWS[channel_kind]
    return conversation.last_customer_message_at + REPLY_WINDOWS[channel_kind]


def is_reply_window_open(conversation: Conversation) -> bool:
    expiry = get_reply_window_expiry(conversation, conversation.channel.kind)
    return expiry is None or timezone.now() <= expiry


def find_window_start(*, channel_id: UUID, customer_id: UUID) -> datetime | None:
    """Return when the customer last wrote to the channel. Closing a conversation ends no window."""
    rows = _list_window_starts(channel_id=channel_id, customer_id=customer_id)
    return max((start for (start,) in rows if start), default=None)


@compile_values_query
def _list_window_starts(
    *, channel_id: UUID, customer_id: UUID
) -> QuerySet[Conversation, tuple[datetime | None]]:
    conversations = Conversation.objects.filter(channel_id=channel_id, customer_id=customer_id)
    return conversations.values_list("last_customer_message_at")
