from baton.assistant.models import KnowledgeEntry, LearnedExample
from baton.assistant.tests.factories import (
    KnowledgeProposalFactory,
    LearnedExampleFactory,
)
from baton.console.tests.clients import list_rows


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
