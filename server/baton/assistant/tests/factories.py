from baton.assistant.models import KnowledgeEntry
from tests.factories import RecordFactory


class KnowledgeEntryFactory(RecordFactory):
    class Meta:
        model = KnowledgeEntry

    title = "Opening hours"
    answer = "We are open until 19:00."
    questions = ["What time do you close?", "When are you open?"]
