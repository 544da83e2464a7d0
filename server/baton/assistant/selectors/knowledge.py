from uuid import UUID

from django.db.models import F, QuerySet

from baton.assistant.choices import ProposalState
from baton.assistant.models import KnowledgeEntry, KnowledgeProposal, LearnedExample
from baton.common.text_matching import build_match_condition


def list_knowledge_entries(*, query: str = "") -> QuerySet[KnowledgeEntry]:
    entries = KnowledgeEntry.objects.defer("search_text")
    return entries.filter(build_match_condition(query, "search_text")) if query else entries


def get_knowledge_entry(*, entry_id: UUID) -> KnowledgeEntry:
    return KnowledgeEntry.objects.get(id=entry_id)


def list_learned_examples() -> QuerySet[LearnedExample]:
    """Return examples with the annotations that LearnedExampleSerializer reads."""
    return LearnedExample.objects.annotate(
        entry_title=F("entry__title"), customer_id=F("draft__conversation__customer_id")
    )


def list_proposals() -> QuerySet[KnowledgeProposal]:
    return KnowledgeProposal.objects.select_related("draft", "proposed_by")


def list_pending_proposals() -> QuerySet[KnowledgeProposal]:
    return list_proposals().filter(state=ProposalState.PENDING)
