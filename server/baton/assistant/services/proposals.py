import textwrap
from uuid import UUID

from django.core.exceptions import ValidationError
from django.db import transaction

from baton.assistant.choices import ProposalState
from baton.assistant.errors import ProposalConflictError
from baton.assistant.models import KnowledgeProposal
from baton.assistant.services.knowledge import create_knowledge_entry
from baton.assistant.services.learning import learn_correct_entry, lock_corrected_draft
from baton.conversations.choices import DraftState
from baton.conversations.models import AiDraft
from baton.organizations.models import Membership
from baton.organizations.permissions import Permission, require_permission

MAX_DEFAULT_TITLE_LENGTH = 60


@transaction.atomic
def propose_answer(
    *, draft_id: UUID, member: Membership, title: str = "", answer: str = ""
) -> KnowledgeProposal:
    """Propose an entry for a draft's question. A repeat returns the draft's stored proposal.

    `answer` defaults to the text that was sent, and `title` to the start of `answer`.
    """
    draft = lock_corrected_draft(draft_id=draft_id, member=member)
    answer = answer or _get_sent_text(draft)
    # Titles reach model prompts, so the default is not the customer's question.
    title = title or textwrap.wrap(answer, MAX_DEFAULT_TITLE_LENGTH)[0]
    proposal, _ = KnowledgeProposal.objects.get_or_create(
        org_id=draft.org_id,
        draft=draft,
        defaults={"title": title, "answer": answer, "proposed_by": member},
    )
    return proposal


@transaction.atomic
def accept_proposal(
    *, proposal_id: UUID, member: Membership, title: str = "", answer: str = ""
) -> KnowledgeProposal:
    """Create the proposed entry, with `title` and `answer` rewritten if they are given."""
    proposal = _lock_pending_proposal(proposal_id, member)
    entry = create_knowledge_entry(
        member=member, title=title or proposal.title, answer=answer or proposal.answer
    )
    learn_correct_entry(proposal.draft, entry)
    proposal.save_changes(state=ProposalState.ACCEPTED, decided_by=member, entry=entry)
    return proposal


@transaction.atomic
def dismiss_proposal(*, proposal_id: UUID, member: Membership) -> KnowledgeProposal:
    proposal = _lock_pending_proposal(proposal_id, member)
    proposal.save_changes(state=ProposalState.DISMISSED, decided_by=member)
    return proposal


def _get_sent_text(draft: AiDraft) -> str:
    if draft.state != DraftState.EDITED:
        error = ValidationError("A proposal for a rejected draft needs an answer.", code="required")
        raise ValidationError({"answer": error})
    return draft.message.body


def _lock_pending_proposal(proposal_id: UUID, member: Membership) -> KnowledgeProposal:
    proposal = KnowledgeProposal.objects.lock_rows().get(id=proposal_id)
    require_permission(member, Permission.MANAGE_KNOWLEDGE)
    if proposal.decided_by is not None:
        name = proposal.decided_by.display_name
        raise ProposalConflictError(
            f"The proposal was already {proposal.state} by {name}.", member_name=name
        )
    return proposal
