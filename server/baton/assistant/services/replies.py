"""Answers a conversation whose `draft_due_at` has passed."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from django.conf import settings
from django.utils import timezone

from baton.assistant.generators.base import DraftRequest, GeneratedDraft, generate_draft
from baton.assistant.selectors.draft_requests import build_conversation_request
from baton.assistant.selectors.handoffs import (
    find_message_handoff,
    get_last_handback_id,
    is_automated,
)
from baton.assistant.services.automation import acknowledge_and_hand_off, send_safe_reply
from baton.assistant.services.settings import record_model_result
from baton.assistant.services.unanswered_questions import record_unanswered_question
from baton.common.after_commit import TIMER_TOLERANCE, enqueue_task
from baton.conversations.choices import HandoffReason, Mode
from baton.conversations.models import AiDraft, Conversation
from baton.conversations.selectors import list_unanswered_messages, lock_conversation
from baton.conversations.services.drafts import create_pending_draft
from baton.conversations.services.updates import NO_DRAFT_SCHEDULE, update_conversation
from baton.organizations.context import open_system_context

# If a worker dies while it generates, the reply is due again this long after the model's timeout.
LEASE_MARGIN = timedelta(seconds=30)


@dataclass(frozen=True, kw_only=True)
class ReplyClaim:
    request: DraftRequest
    lease_expires_at: datetime
    is_automated: bool
    may_hand_off: bool
    """False if a supervisor returned the conversation to automation after all of its messages."""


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

    draft = generate_draft(claim.request)

    with open_system_context(org_id):
        conversation = lock_conversation(conversation_id=conversation_id)
        record_model_result(failure=draft.model_failure)
        # Every new message, mode change and close overwrites draft_due_at, and so ends the lease.
        if conversation.draft_due_at != claim.lease_expires_at:
            return
        if claim.is_automated and is_automated(conversation):
            _send_or_hand_off(conversation, claim, draft)
        else:
            store_draft(conversation, claim.request.question, draft)


def store_draft(conversation: Conversation, question: str, draft: GeneratedDraft) -> AiDraft:
    """Make `draft` the pending draft. The caller has locked `conversation`."""
    if draft.is_fallback:
        record_unanswered_question(conversation, question)
    return create_pending_draft(
        conversation,
        question=question,
        body=draft.body,
        generator=draft.generator,
        confidence=draft.confidence,
        is_fallback=draft.is_fallback,
        sources=[{"id": str(entry.id), "title": entry.title} for entry in draft.sources],
        unsupported_facts=list(draft.unsupported_facts),
    )


def _claim_due_reply(conversation_id: UUID) -> ReplyClaim | None:
    """Return None if no reply is due, or if a handoff that needs no draft has settled it."""
    now = timezone.now()
    lease_expires_at = now + timedelta(seconds=settings.AI_TIMEOUT_SECONDS) + LEASE_MARGIN
    due = Conversation.objects.filter(id=conversation_id, draft_due_at__lte=now + TIMER_TOLERANCE)
    if not due.update(draft_due_at=lease_expires_at, draft_deadline_at=None):
        return None

    conversation = lock_conversation(conversation_id=conversation_id)
    messages = new_messages = list_unanswered_messages(conversation_id=conversation_id)
    if conversation.mode == Mode.AUTOMATION:
        handback_id = get_last_handback_id(conversation)
        new_messages = [message for message in messages if message.id > handback_id]
        messages = new_messages or messages
    if not messages:
        update_conversation(conversation, **NO_DRAFT_SCHEDULE)
        return None

    claim = ReplyClaim(
        request=build_conversation_request(conversation, messages),
        lease_expires_at=lease_expires_at,
        is_automated=is_automated(conversation),
        may_hand_off=bool(new_messages),
    )
    if claim.is_automated and (reason := find_message_handoff(conversation, messages)):
        _decline_reply(conversation, claim, reason)
        return None
    return claim


def _send_or_hand_off(conversation: Conversation, claim: ReplyClaim, draft: GeneratedDraft) -> None:
    reason = send_safe_reply(conversation, draft)
    if reason is not None:
        _decline_reply(conversation, claim, reason)
    if reason == HandoffReason.NO_ANSWER:
        record_unanswered_question(conversation, claim.request.question)


def _decline_reply(conversation: Conversation, claim: ReplyClaim, reason: HandoffReason) -> None:
    if claim.may_hand_off:
        acknowledge_and_hand_off(conversation, reason)
    else:
        update_conversation(conversation, **NO_DRAFT_SCHEDULE)
