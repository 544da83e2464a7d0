"""Answers a conversation whose `draft_due_at` has passed."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from django.utils import timezone

from baton.assistant.generators.base import (
    DraftRequest,
    EntrySnapshot,
    GeneratedDraft,
    get_draft_generator,
)
from baton.assistant.selectors.knowledge import list_knowledge_entries
from baton.assistant.selectors.settings import get_assistant_settings
from baton.common.after_commit import enqueue_task
from baton.conversations.choices import AuthorKind, HandoffReason, Mode
from baton.conversations.models import Conversation
from baton.conversations.selectors import list_unanswered_messages, lock_conversation
from baton.conversations.services.drafts import create_pending_draft
from baton.conversations.services.modes import hand_off_conversation
from baton.conversations.services.outbound import create_outbound_message
from baton.organizations.context import open_system_context

# If a worker dies while it generates, the reply is due again after this period.
GENERATION_LEASE = timedelta(minutes=1)
# Celery's timer can fire slightly before a task's eta.
TIMER_TOLERANCE = timedelta(milliseconds=50)
AUTO_SEND_CONFIDENCE = 0.8


@dataclass(frozen=True)
class ReplyClaim:
    request: DraftRequest
    lease_expires_at: datetime


def enqueue_reply(*, org_id: UUID, conversation_id: UUID, eta: datetime | None = None) -> None:
    enqueue_task(
        "baton.assistant.tasks.reply_to_conversation",
        org_id,
        conversation_id,
        eta=eta,
        queue="drafts",
    )


def reply_to_conversation(*, org_id: UUID, conversation_id: UUID) -> None:
    """Draft or send one reply, if one is due. Holds no transaction while the generator runs."""
    with open_system_context(org_id):
        claim = _claim_due_reply(conversation_id)
    if claim is None:
        return

    generated = get_draft_generator().generate_draft(claim.request)

    with open_system_context(org_id):
        conversation = lock_conversation(conversation_id=conversation_id)
        # Every new message, mode change and close overwrites draft_due_at, and so ends the lease.
        if conversation.draft_due_at != claim.lease_expires_at:
            return
        if conversation.mode == Mode.AUTOMATION:
            _send_automatic_reply(conversation, generated)
        else:
            _create_draft(conversation, claim.request.question, generated)


def _claim_due_reply(conversation_id: UUID) -> ReplyClaim | None:
    now = timezone.now()
    lease_expires_at = now + GENERATION_LEASE
    due = Conversation.objects.filter(id=conversation_id, draft_due_at__lte=now + TIMER_TOLERANCE)
    if not due.update(draft_due_at=lease_expires_at, draft_deadline_at=None):
        return None

    messages = list_unanswered_messages(conversation_id=conversation_id)
    entries = tuple(
        EntrySnapshot(
            id=entry.id, title=entry.title, answer=entry.answer, questions=tuple(entry.questions)
        )
        for entry in list_knowledge_entries().order_by("id")
    )
    question = "\n".join(message.body for message in messages)
    return ReplyClaim(DraftRequest(question=question, entries=entries), lease_expires_at)


def _create_draft(
    conversation: Conversation, question: str, generated: GeneratedDraft | None
) -> None:
    if generated is None:
        body = get_assistant_settings().fallback_reply
        create_pending_draft(conversation, question=question, body=body, is_fallback=True)
        return
    create_pending_draft(
        conversation,
        question=question,
        body=generated.body,
        confidence=generated.confidence,
        sources=[{"id": str(entry.id), "title": entry.title} for entry in generated.sources],
    )


def _send_automatic_reply(conversation: Conversation, generated: GeneratedDraft | None) -> None:
    if generated is not None and generated.confidence >= AUTO_SEND_CONFIDENCE:
        create_outbound_message(conversation, author_kind=AuthorKind.AI, body=generated.body)
        return
    body = get_assistant_settings().fallback_reply
    create_outbound_message(conversation, author_kind=AuthorKind.AI, body=body)
    hand_off_conversation(conversation, reason=HandoffReason.NO_ANSWER)
