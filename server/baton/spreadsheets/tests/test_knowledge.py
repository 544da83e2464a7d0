import pytest

from baton.assistant.models import KnowledgeEntry, UnansweredQuestion
from baton.assistant.services.unanswered_questions import record_unanswered_question
from baton.assistant.tests.factories import KnowledgeEntryFactory
from baton.spreadsheets.knowledge import KnowledgeImporter
from baton.spreadsheets.tests.helpers import import_text, list_locations


@pytest.fixture
def importer(supervisor):
    return KnowledgeImporter(supervisor)


@pytest.mark.parametrize(
    "text",
    [
        'title,questions,answer\nHours,"When?\r\nOpen today?",Until 19:00',
        "Title,Question 1,Question 2,Answer\nHours,When?,Open today?,Until 19:00",
        "title,question,answer\nHours,When?,Until 19:00\nHours,Open today?,Until 19:00",
    ],
)
def test_questions_are_collected_in_one_entry(importer, text):
    import_text(importer, text)

    entry = KnowledgeEntry.objects.get(title="Hours", answer="Until 19:00")
    assert entry.questions == ["When?", "Open today?"]


def test_title_defaults_to_first_question(importer):
    import_text(importer, "Pergunta;Resposta\nAté que horas?;Até às 19:00")

    assert KnowledgeEntry.objects.get().title == "Até que horas?"


def test_existing_entry_is_not_overwritten(importer):
    entry = KnowledgeEntryFactory(title="Hours")

    preview = import_text(importer, "title,answer\nHOURS,Never")

    assert list_locations(preview.duplicates) == [(2, "title")]
    assert KnowledgeEntry.objects.get().answer == entry.answer


def test_errors_name_row_and_column(importer):
    preview = import_text(importer, f"title,question,answer\nA,,\n,,Yes\nC,{'why ' * 300},Yes")

    assert list_locations(preview.errors) == [(2, "answer"), (3, "title"), (4, "questions")]


def test_import_resolves_unanswered_question(importer, conversation):
    record_unanswered_question(conversation, "Open today?")

    import_text(importer, "question,answer\nopen today,Yes")

    assert not UnansweredQuestion.objects.exists()
