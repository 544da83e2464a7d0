import pytest

from baton.assistant.models import KnowledgeEntry
from baton.assistant.tests.factories import (
    KnowledgeEntryFactory,
)
from baton.console.tests.clients import get_form_errors, list_rows
from baton.console.views.base import PAGE_SIZE


def test_entry_takes_one_question_per_line(supervisor_console):
    supervisor_console.submit_form(
        "entry-new", title="Hours", answer="9 to 5", questions="When?\r\n\r\n Open? "
    )

    assert KnowledgeEntry.objects.get().questions == ["When?", "Open?"]


def test_line_break_counts_as_one_character(supervisor_console):
    entry = KnowledgeEntryFactory()

    supervisor_console.submit_form("entry", entry.id, title="Hours", answer="a\r\n" + "b" * 4094)

    assert len(KnowledgeEntry.objects.get().answer) == 4096


@pytest.mark.parametrize("questions", ["a\n" * 501, "a" * 5000], ids=["count", "length"])
def test_questions_over_limit_show_field_error(supervisor_console, questions):
    response = supervisor_console.submit_form(
        "entry-new", title="a", answer="b", questions=questions
    )

    assert "questions" in get_form_errors(response)


@pytest.mark.parametrize(
    "fields", [{"title": "Orçamento"}, {"answer": "Orçamento"}, {"questions": ["Orçamento?"]}]
)
def test_entry_search_ignores_case_and_accents(supervisor_console, fields):
    entry = KnowledgeEntryFactory(**fields)
    KnowledgeEntryFactory()

    assert list_rows(supervisor_console.get_page("knowledge", q="ORCAMENTO")) == [entry]


@pytest.mark.parametrize("query", ["a" * 201, "\0"], ids=["length", "null"])
def test_invalid_search_query_gets_400(supervisor_console, query):
    assert supervisor_console.get_page("knowledge", q=query).status_code == 400


def test_next_page_link_keeps_search_query(supervisor_console):
    KnowledgeEntryFactory.create_batch(PAGE_SIZE + 1)

    assert "?q=hours&amp;page=2" in supervisor_console.get_page("knowledge", q="hours").text


def test_supervisor_deletes_entry(supervisor_console):
    supervisor_console.submit_form("entry-delete", KnowledgeEntryFactory().id)

    assert not KnowledgeEntry.objects.exists()
