"""Writes backdated conversations through the same services as the API."""

from collections.abc import Iterator
from contextlib import contextmanager
from datetime import timedelta
from typing import Unpack
from uuid import uuid4

import time_machine
from django.utils import timezone

from baton.assistant.models import DEFAULT_FALLBACK_REPLY, KnowledgeEntry
from baton.conversations.choices import AuthorKind, HandoffReason, MessageStatus, Mode
from baton.conversations.models import AiDraft, Channel, Conversation
from baton.conversations.selectors import list_unanswered_messages, lock_conversation
from baton.conversations.services import drafts, inbound, lifecycle, modes, outbound
from baton.customers.services import CustomerFields, create_customer
from baton.organizations.models import Membership

STEP_INTERVAL = timedelta(seconds=70)


class ThreadBuilder:
    def __init__(self, conversation: Conversation, clock: time_machine.Traveller) -> None:
        self._conversation_id = conversation.id
        self._clock = clock

    def receive_text(self, body: str) -> None:
        conversation = self.begin_step()
        conversation.messages.filter(status=MessageStatus.SENT).update(status=MessageStatus.READ)
        inbound.receive_message(
            channel=conversation.channel,
            customer_id=conversation.customer_id,
            inbound=inbound.InboundMessage(external_id=str(uuid4()), body=body),
        )

    def draft_answer(self, entry_title: str) -> AiDraft:
        entry = KnowledgeEntry.objects.get(title=entry_title)
        unanswered = list_unanswered_messages(conversation_id=self._conversation_id)
        return drafts.create_pending_draft(
            self.begin_step(),
            question="\n".join(message.body for message in unanswered),
            body=entry.answer,
            sources=[{"id": str(entry.id), "title": entry.title}],
        )

    def approve_answer(self, entry_title: str, reviewer: Membership) -> None:
        drafts.approve_draft(draft_id=self.draft_answer(entry_title).id, reviewer=reviewer)
        lifecycle.mark_conversation_read(conversation_id=self._conversation_id)

    def send_automatic_answer(self, entry_title: str) -> None:
        answer = KnowledgeEntry.objects.get(title=entry_title).answer
        outbound.create_outbound_message(self.begin_step(), author_kind=AuthorKind.AI, body=answer)
        lifecycle.mark_conversation_read(conversation_id=self._conversation_id)

    def hand_off_conversation(self) -> None:
        conversation = self.begin_step()
        outbound.create_outbound_message(
            conversation, author_kind=AuthorKind.AI, body=DEFAULT_FALLBACK_REPLY
        )
        modes.hand_off_conversation(conversation, reason=HandoffReason.NO_ANSWER)

    def take_control(self, member: Membership) -> None:
        modes.take_control(conversation_id=self.begin_step().id, member=member)
        lifecycle.mark_conversation_read(conversation_id=self._conversation_id)

    def send_reply(self, member: Membership, body: str) -> None:
        self.take_control(member)
        outbound.send_member_message(
            conversation_id=self.begin_step().id, member=member, client_id=str(uuid4()), body=body
        )

    def close_conversation(self) -> None:
        lifecycle.mark_conversation_read(conversation_id=self._conversation_id)
        lifecycle.close_conversation(conversation_id=self._conversation_id)

    def begin_step(self) -> Conversation:
        """Advance the clock, and return the conversation's current state."""
        self._clock.shift(STEP_INTERVAL)
        return lock_conversation(conversation_id=self._conversation_id)


@contextmanager
def build_thread(
    channel: Channel, age: timedelta, mode: Mode = Mode.TRAINING, **fields: Unpack[CustomerFields]
) -> Iterator[ThreadBuilder]:
    """Start a conversation `age` ago, with a new customer that has `fields`."""
    with time_machine.travel(timezone.now() - age, tick=False) as clock:
        if "wa_id" not in fields:
            fields["web_visitor_id"] = str(uuid4())
        conversation = inbound.lock_or_create_open_conversation(
            channel=channel, customer_id=create_customer(**fields).id
        )
        conversation.save_changes(mode=mode)
        yield ThreadBuilder(conversation, clock)
