import pytest

from baton.assistant.models import KnowledgeEntry, LearnedExample
from baton.assistant.tests.factories import (
    KnowledgeEntryFactory,
    KnowledgeProposalFactory,
    LearnedExampleFactory,
)
from baton.console.tests.clients import get_form_errors
from baton.console.views.base import PAGE_SIZE
from baton.saved_replies.models import SavedReply
from baton.saved_replies.tests.factories import SavedReplyFactory


def list_rows(response):
    return list(response.context_data["page"])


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


def test_accepted_proposal_uses_rewritten_answer(supervisor_console):
    supervisor_console.submit_form(
        "proposal", KnowledgeProposalFactory().id, title="Saturdays", answer="Until noon."
    )

    assert KnowledgeEntry.objects.get().answer == "Until noon."


def test_dismissed_proposal_leaves_list(supervisor_console):
    dismissed, pending = KnowledgeProposalFactory.create_batch(2)

    supervisor_console.submit_form("proposal-dismiss", dismissed.id)

    assert list_rows(supervisor_console.get_page("proposals")) == [pending]


def test_accepting_decided_proposal_names_first_reviewer(supervisor_console, admin_console):
    proposal = KnowledgeProposalFactory()
    admin_console.submit_form("proposal-dismiss", proposal.id)

    response = supervisor_console.submit_form("proposal", proposal.id, title="a", answer="b")

    assert "already dismissed by Olga Ruiz" in response.text


def test_example_search_matches_entry_title(supervisor_console):
    example = LearnedExampleFactory(entry__title="Returns")
    LearnedExampleFactory()

    assert list_rows(supervisor_console.get_page("examples", q="returns")) == [example]


def test_supervisor_removes_learned_example(supervisor_console):
    supervisor_console.submit_form("example-delete", LearnedExampleFactory().id)

    assert not LearnedExample.objects.exists()


def test_edited_saved_reply_is_found_by_text(supervisor_console):
    reply, _ = SavedReplyFactory.create_batch(2)

    supervisor_console.submit_form("saved-reply", reply.id, shortcut="bye", body="Até logo")

    assert list_rows(supervisor_console.get_page("saved-replies", q="ate logo")) == [reply]


def test_duplicate_shortcut_shows_field_error(supervisor_console):
    supervisor_console.submit_form("saved-reply-new", shortcut="hello", body="Hi")

    response = supervisor_console.submit_form("saved-reply-new", shortcut="Hello", body="Hola")

    assert "shortcut" in get_form_errors(response)


def test_supervisor_deletes_saved_reply(supervisor_console):
    supervisor_console.submit_form("saved-reply-delete", SavedReplyFactory().id)

    assert not SavedReply.objects.exists()
