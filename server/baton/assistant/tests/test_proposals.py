import pytest

from baton.assistant.models import (
    KnowledgeEntry,
    KnowledgeProposal,
    LearnedExample,
    UnansweredQuestion,
)
from baton.assistant.tests.factories import KnowledgeProposalFactory, ReviewedDraftFactory
from baton.conversations.choices import DraftState
from baton.organizations.context import open_system_context
from tests.concurrency import run_concurrently

QUESTION = "Do you sell gift cards?"
REWORDED_QUESTION = "Can I buy a gift card from you?"
ANSWER = "Yes, from $200, at the counter."


@pytest.fixture
def edited_draft(agent_client, entry, request_draft):
    draft = request_draft(QUESTION)
    agent_client.post(f"/drafts/{draft.id}/edit", {"body": ANSWER})
    return draft


@pytest.fixture
def proposal(agent_client, edited_draft):
    propose_answer(agent_client, edited_draft)
    return KnowledgeProposal.objects.get()


def propose_answer(client, draft, **data):
    return client.post("/knowledge-proposals", {"draft_id": draft.id} | data)


def decide_proposal(client, proposal, action, **data):
    return client.post(f"/knowledge-proposals/{proposal.id}/{action}", data)


def test_pending_proposal_is_not_used(proposal, request_draft):
    assert request_draft(QUESTION).is_fallback


def test_accepted_answer_is_drafted_for_reworded_question(
    supervisor_client, proposal, request_draft
):
    decide_proposal(supervisor_client, proposal, "accept")

    assert request_draft(REWORDED_QUESTION).body == ANSWER


def test_supervisor_rewrites_proposal(supervisor_client, proposal):
    fields = {"title": "Gift cards", "answer": "Yes, from $250."}

    accepted = decide_proposal(supervisor_client, proposal, "accept", **fields).json()

    assert KnowledgeEntry.objects.values(*fields).get(id=accepted["entry_id"]) == fields


def test_dismissed_proposal_is_not_used(supervisor_client, proposal, request_draft):
    dismissed = decide_proposal(supervisor_client, proposal, "dismiss").json()

    assert (dismissed["state"], request_draft(QUESTION).is_fallback) == ("dismissed", True)


def test_repeated_proposal_returns_first(agent_client, edited_draft, proposal):
    assert propose_answer(agent_client, edited_draft).json()["id"] == str(proposal.id)


def test_proposal_for_rejected_draft_needs_answer(supervisor_client):
    draft = ReviewedDraftFactory(state=DraftState.REJECTED)

    assert propose_answer(supervisor_client, draft).json()["field_codes"] == {
        "answer": ["required"]
    }


@pytest.mark.parametrize("action", ["accept", "dismiss"])
def test_agent_cannot_decide_proposal(agent_client, proposal, action):
    assert decide_proposal(agent_client, proposal, action).status_code == 403


def test_second_decision_names_first_supervisor(supervisor, supervisor_client, proposal):
    decide_proposal(supervisor_client, proposal, "dismiss")

    response = decide_proposal(supervisor_client, proposal, "accept")

    assert response.json()["member_name"] == supervisor.display_name


@pytest.mark.django_db(transaction=True)
def test_concurrent_acceptances_create_one_entry(organization, supervisor_client):
    with open_system_context(organization.id):
        proposal = KnowledgeProposalFactory()

    run_concurrently(*[lambda: decide_proposal(supervisor_client, proposal, "accept")] * 2)

    with open_system_context(organization.id):
        assert KnowledgeEntry.objects.count() == 1


def test_deleting_customer_deletes_their_words(supervisor_client, edited_draft, proposal):
    decide_proposal(supervisor_client, proposal, "accept")

    edited_draft.conversation.customer.delete()

    assert not LearnedExample.objects.exists()
    assert not KnowledgeProposal.objects.exists()
    assert "gift" not in str(list(KnowledgeEntry.objects.values()))


def test_deleting_customer_deletes_unanswered_question(edited_draft):
    assert UnansweredQuestion.objects.get().text == QUESTION

    edited_draft.conversation.customer.delete()

    assert not UnansweredQuestion.objects.exists()
