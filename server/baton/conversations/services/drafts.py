from typing import Any
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from baton.conversations.choices import AuthorKind, DraftState, HandoffReason, RejectionReason
from baton.conversations.errors import DraftConflictError
from baton.conversations.events import DraftEvent
from baton.conversations.models import AiDraft, Conversation
from baton.conversations.selectors import lock_conversation
from baton.conversations.services.lifecycle import clear_unread_count
from baton.conversations.services.outbound import create_outbound_message
from baton.conversations.services.updates import (
    NO_DRAFT_SCHEDULE,
    update_conversation,
    update_conversation_and_expire_draft,
)
from baton.conversations.signals import draft_reviewed
from baton.events.services import record_event
from baton.organizations.models import Membership
from baton.organizations.permissions import Permission, require_permission


def create_pending_draft(conversation: Conversation, **fields: Any) -> AiDraft:
    """Create the pending draft from `fields`. The caller has locked `conversation`."""
    if conversation.has_pending_draft:
        update_conversation_and_expire_draft(conversation)
    draft = AiDraft.objects.create(org_id=conversation.org_id, conversation=conversation, **fields)
    record_event(DraftEvent.PENDING, draft.id)
    update_conversation(conversation, has_pending_draft=True, **NO_DRAFT_SCHEDULE)
    return draft


@transaction.atomic
def approve_draft(*, draft_id: UUID, reviewer: Membership) -> AiDraft:
    """Send a pending draft unchanged. Raises DraftConflictError if its state is not pending."""
    draft = _lock_pending_draft(draft_id, reviewer)
    create_outbound_message(
        draft.conversation,
        author_kind=AuthorKind.AI,
        body=draft.body,
        draft=draft,
        reviewed_by=reviewer,
    )
    if draft.is_fallback:
        # The fallback reply tells the customer that a person will answer.
        update_conversation(draft.conversation, handoff_reason=HandoffReason.NO_ANSWER)
    _record_review(draft, DraftState.APPROVED, reviewer)
    return draft


@transaction.atomic
def edit_draft(*, draft_id: UUID, reviewer: Membership, body: str) -> AiDraft:
    """Send `body` as the reviewer's own message. The draft keeps the text that the AI wrote."""
    draft = _lock_pending_draft(draft_id, reviewer)
    create_outbound_message(
        draft.conversation,
        author_kind=AuthorKind.MEMBER,
        author=reviewer,
        body=body,
        draft=draft,
        reviewed_by=reviewer,
    )
    _record_review(draft, DraftState.EDITED, reviewer)
    return draft


@transaction.atomic
def reject_draft(
    *, draft_id: UUID, reviewer: Membership, reason: RejectionReason | None = None
) -> AiDraft:
    draft = _lock_pending_draft(draft_id, reviewer)
    _record_review(draft, DraftState.REJECTED, reviewer, rejection_reason=reason)
    return draft


def _lock_pending_draft(draft_id: UUID, reviewer: Membership) -> AiDraft:
    conversation_id = AiDraft.objects.values_list("conversation_id", flat=True).get(id=draft_id)
    conversation = lock_conversation(conversation_id=conversation_id)
    if conversation.assignee_id not in (None, reviewer.id):
        require_permission(reviewer, Permission.REVIEW_ANY_DRAFT)

    draft = conversation.drafts.select_related("reviewed_by").get(id=draft_id)
    if draft.reviewed_by is not None:
        name = draft.reviewed_by.display_name
        raise DraftConflictError(
            f"The draft was already {draft.state} by {name}.", member_name=name
        )
    if draft.state != DraftState.PENDING:
        raise DraftConflictError(f"The draft's state is '{draft.state}'; expected 'pending'.")
    return draft


def _record_review(draft: AiDraft, state: DraftState, reviewer: Membership, **fields: Any) -> None:
    draft.save_changes(state=state, reviewed_by=reviewer, reviewed_at=timezone.now(), **fields)
    record_event(DraftEvent.REVIEWED, draft.id)
    update_conversation(draft.conversation, has_pending_draft=False)
    # The Review tab shows the customer's messages without opening the thread.
    clear_unread_count(draft.conversation)
    draft_reviewed.send(sender=None, draft=draft)
