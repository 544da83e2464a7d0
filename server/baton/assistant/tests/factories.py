import factory
from django.utils import timezone

from baton.assistant.choices import ExampleKind
from baton.assistant.models import KnowledgeEntry, KnowledgeProposal, LearnedExample
from baton.conversations.choices import DraftState
from tests.factories import AiDraftFactory, MembershipFactory, RecordFactory


class KnowledgeEntryFactory(RecordFactory):
    class Meta:
        model = KnowledgeEntry

    title = "Opening hours"
    answer = "We are open until 19:00."
    questions = ["What time do you close?", "When are you open?"]


class ReviewedDraftFactory(AiDraftFactory):
    state = DraftState.APPROVED
    reviewed_at = factory.LazyFunction(timezone.now)


class LearnedExampleFactory(RecordFactory):
    class Meta:
        model = LearnedExample

    draft = factory.SubFactory(ReviewedDraftFactory)
    entry = factory.SubFactory(KnowledgeEntryFactory)
    kind = ExampleKind.POSITIVE
    text = "Until when can I come by?"


class KnowledgeProposalFactory(RecordFactory):
    class Meta:
        model = KnowledgeProposal

    draft = factory.SubFactory(ReviewedDraftFactory, state=DraftState.EDITED)
    title = "Saturday delivery"
    answer = "We deliver on Saturday mornings."
    proposed_by = factory.SubFactory(MembershipFactory)


def build_sources(*entries):
    return [{"id": str(entry.id), "title": entry.title} for entry in entries]
