from dataclasses import replace

from baton.assistant.generators.base import DraftRequest, EarlierMessage
from baton.assistant.selectors.settings import (
    get_assistant_settings,
    get_fallback_reply,
    get_model_name,
)
from baton.assistant.selectors.snapshots import get_knowledge_snapshot
from baton.conversations.choices import Direction, MessageStatus
from baton.conversations.models import Conversation, Message

EARLIER_MESSAGE_COUNT = 8


def join_message_bodies(messages: list[Message]) -> str:
    return "\n".join(message.body for message in messages if message.body)


def build_question_request(question: str) -> DraftRequest:
    assistant_settings = get_assistant_settings()
    return DraftRequest(
        question=question,
        knowledge=get_knowledge_snapshot(),
        fallback_reply=get_fallback_reply(assistant_settings),
        instructions=assistant_settings.instructions,
    )


def build_conversation_request(conversation: Conversation, messages: list[Message]) -> DraftRequest:
    """Return the request for a reply to `messages`. Only a model reads their context."""
    request = build_question_request(join_message_bodies(messages))
    if get_model_name() is None:
        return request
    return replace(
        request,
        channel_kind=conversation.channel.kind,
        earlier_messages=_list_earlier_messages(conversation, messages),
    )


def _list_earlier_messages(
    conversation: Conversation, messages: list[Message]
) -> tuple[EarlierMessage, ...]:
    newest_first = (
        conversation.messages.exclude(id__in=[message.id for message in messages])
        .exclude(body="")
        .exclude(status=MessageStatus.FAILED)
        .order_by("-created_at", "-id")
    )
    return tuple(
        EarlierMessage(message.direction == Direction.INBOUND, message.body)
        for message in reversed(newest_first[:EARLIER_MESSAGE_COUNT])
    )
