"""Sends a reply without review, or hands off. The caller has locked the conversation."""

from django.db import transaction

from baton.assistant.generators.base import GeneratedDraft
from baton.assistant.selectors.handoffs import find_draft_handoff, find_repeat_handoff
from baton.assistant.selectors.settings import get_assistant_settings, get_fallback_reply
from baton.common.errors import ServiceError
from baton.conversations.choices import AuthorKind, HandoffReason
from baton.conversations.models import Conversation
from baton.conversations.services.modes import hand_off_conversation
from baton.conversations.services.outbound import create_outbound_message


def send_safe_reply(conversation: Conversation, draft: GeneratedDraft) -> HandoffReason | None:
    """Send `draft`, or return the reason why it was not sent."""
    if reason := find_draft_handoff(draft) or find_repeat_handoff(conversation, draft):
        return reason
    return None if _send_message(conversation, draft.body) else HandoffReason.CHANNEL_REFUSED


def acknowledge_and_hand_off(conversation: Conversation, reason: HandoffReason) -> None:
    _send_message(conversation, get_fallback_reply(get_assistant_settings()))
    hand_off_conversation(conversation, reason=reason)


def _send_message(conversation: Conversation, body: str) -> bool:
    """Return False if the channel refuses the message, as WhatsApp does outside its window."""
    try:
        with transaction.atomic():
            create_outbound_message(conversation, author_kind=AuthorKind.AI, body=body)
    except ServiceError:
        return False
    return True
