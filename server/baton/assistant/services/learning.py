from uuid import UUID

from django.db import transaction

from baton.assistant.choices import ExampleKind
from baton.assistant.errors import DraftNotCorrectedError
from baton.assistant.models import KnowledgeEntry, LearnedExample
from baton.assistant.selectors.knowledge import get_knowledge_entry
from baton.assistant.services.unanswered_questions import resolve_unanswered_questions
from baton.assistant.text import normalize_text, truncate_question
from baton.conversations.choices import DraftState, RejectionReason
from baton.conversations.models import AiDraft
from baton.organizations.models import Membership
from baton.organizations.permissions import Permission, require_permission

# With these reasons the entry was the right one, and its text is what needs a change.
TEXT_REJECTION_REASONS = (RejectionReason.OUTDATED, RejectionReason.WRONG_TONE)


def learn_from_review(*, draft: AiDraft) -> None:
    """Store the examples that a review implies. An edit implies none: it may be a rewording."""
    if not normalize_text(draft.question):
        return
    if draft.state == DraftState.APPROVED and draft.is_fallback:
        _create_example(draft, None, ExampleKind.UNANSWERABLE)
    elif draft.state == DraftState.APPROVED:
        for entry in _lock_source_entries(draft):
            _create_example(draft, entry, ExampleKind.POSITIVE)
    elif (
        draft.state == DraftState.REJECTED and draft.rejection_reason not in TEXT_REJECTION_REASONS
    ):
        for entry in _lock_source_entries(draft):
            _create_example(draft, entry, ExampleKind.NEGATIVE)


@transaction.atomic
def correct_draft_source(*, draft_id: UUID, entry_id: UUID, member: Membership) -> LearnedExample:
    """Record that `entry_id` answers an edited or rejected draft's question."""
    draft = lock_corrected_draft(draft_id=draft_id, member=member)
    return learn_correct_entry(draft, get_knowledge_entry(entry_id=entry_id))


def learn_correct_entry(draft: AiDraft, entry: KnowledgeEntry) -> LearnedExample:
    """Replace the draft's examples with one for `entry`, which counts against all other entries."""
    draft.learned_examples.all().delete()
    example = _create_example(draft, entry, ExampleKind.POSITIVE)
    resolve_unanswered_questions([example.text])
    return example


@transaction.atomic
def delete_learned_example(*, example_id: UUID, member: Membership) -> None:
    example = LearnedExample.objects.get(id=example_id)
    require_permission(member, Permission.MANAGE_KNOWLEDGE)
    example.delete()


def lock_corrected_draft(*, draft_id: UUID, member: Membership) -> AiDraft:
    """Return an edited or rejected draft, if `member` reviewed it or may review any draft."""
    draft = AiDraft.objects.lock_rows().get(id=draft_id)
    if draft.state not in (DraftState.EDITED, DraftState.REJECTED):
        raise DraftNotCorrectedError(
            f"The draft's state is '{draft.state}'; expected 'edited' or 'rejected'."
        )
    if draft.reviewed_by_id != member.id:
        require_permission(member, Permission.REVIEW_ANY_DRAFT)
    return draft


def _lock_source_entries(draft: AiDraft) -> list[KnowledgeEntry]:
    """Without the lock, an entry that is deleted meanwhile would fail the review's commit."""
    entry_ids = [source["id"] for source in draft.sources]
    return list(KnowledgeEntry.objects.lock_rows().filter(id__in=entry_ids).order_by("id"))


def _create_example(
    draft: AiDraft, entry: KnowledgeEntry | None, kind: ExampleKind
) -> LearnedExample:
    return draft.learned_examples.create(
        org_id=draft.org_id, entry=entry, kind=kind, text=truncate_question(draft.question)
    )
