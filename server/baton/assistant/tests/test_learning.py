import pytest

from baton.assistant.choices import ExampleKind
from baton.assistant.models import LearnedExample
from baton.assistant.tests.factories import (
    KnowledgeEntryFactory,
    LearnedExampleFactory,
    ReviewedDraftFactory,
)
from baton.assistant.tests.helpers import KNOWN_QUESTION, REWORDED_QUESTION, UNKNOWN_QUESTION
from baton.conversations.choices import DraftState
from tests.clients import list_ids


@pytest.fixture
def review_draft(agent_client):
    """Runs no after-commit callback, as if the process crashed right after the review."""

    def post_review(draft, action, **data):
        assert agent_client.post(f"/drafts/{draft.id}/{action}", data).status_code == 200
        return draft

    return post_review


def list_examples():
    return list(LearnedExample.objects.values_list("kind", "entry_id", "text"))


def correct_source(client, draft, entry):
    return client.post("/learned-examples", {"draft_id": draft.id, "entry_id": entry.id})


def test_approval_adds_wording_as_example(entry, request_draft, review_draft):
    review_draft(request_draft(REWORDED_QUESTION), "approve")

    assert list_examples() == [(ExampleKind.POSITIVE, entry.id, REWORDED_QUESTION)]


def test_approval_raises_confidence_for_similar_question(entry, request_draft, review_draft):
    before = request_draft("When does the shop close?")

    review_draft(request_draft(REWORDED_QUESTION), "approve")

    assert request_draft("When does the shop close?").confidence > before.confidence


def test_rejection_lowers_confidence_for_similar_question(entry, request_draft, review_draft):
    before = request_draft("What time does the shop close?")

    review_draft(request_draft(REWORDED_QUESTION), "reject")

    assert request_draft("What time does the shop close?").confidence < before.confidence


@pytest.mark.parametrize(
    ("action", "data"), [("edit", {"body": "Until seven!"}), ("reject", {"reason": "outdated"})]
)
def test_review_of_wording_adds_no_example(entry, request_draft, review_draft, action, data):
    review_draft(request_draft(REWORDED_QUESTION), action, **data)

    assert list_examples() == []


def test_approval_after_entry_deletion_adds_no_example(entry, request_draft, review_draft):
    draft = request_draft(KNOWN_QUESTION)
    entry.delete()

    review_draft(draft, "approve")

    assert list_examples() == []


def test_approved_fallback_marks_question_unanswerable(request_draft, review_draft):
    review_draft(request_draft(UNKNOWN_QUESTION), "approve")

    assert list_examples() == [(ExampleKind.UNANSWERABLE, None, UNKNOWN_QUESTION)]


def test_approved_fallbacks_do_not_suppress_later_entry(request_draft, review_draft):
    for _ in range(3):
        review_draft(request_draft(UNKNOWN_QUESTION), "approve")

    invoices = KnowledgeEntryFactory(title="Invoices", questions=["Wrong tax number on invoice"])

    assert request_draft(UNKNOWN_QUESTION).body == invoices.answer


def test_correction_changes_entry_of_next_draft(agent_client, entry, request_draft, review_draft):
    pickup = KnowledgeEntryFactory(title="Pickup", answer="Until 17:00.", questions=[])
    draft = review_draft(request_draft("What time do you close the depot?"), "edit", body="At 5.")

    correct_source(agent_client, draft, pickup)

    assert draft.body == entry.answer
    assert request_draft("what time does the depot close").body == pickup.answer


def test_second_correction_replaces_first(supervisor_client, entry):
    draft = ReviewedDraftFactory(state=DraftState.EDITED)
    correct_source(supervisor_client, draft, KnowledgeEntryFactory())

    correct_source(supervisor_client, draft, entry)

    assert list_examples() == [(ExampleKind.POSITIVE, entry.id, draft.question)]


def test_approved_draft_cannot_be_corrected(supervisor_client, entry):
    response = correct_source(supervisor_client, ReviewedDraftFactory(), entry)

    assert response.json()["code"] == "draft_not_corrected"


def test_agent_cannot_correct_review_of_colleague(agent_client, colleague, entry):
    draft = ReviewedDraftFactory(state=DraftState.EDITED, reviewed_by=colleague)

    assert correct_source(agent_client, draft, entry).status_code == 403


def test_examples_are_listed_by_entry(agent_client):
    example, _ = LearnedExampleFactory.create_batch(2)

    response = agent_client.get("/learned-examples", {"entry_id": example.entry_id})

    assert list_ids(response) == [str(example.id)]


def test_removed_example_stops_matching(supervisor_client, request_draft):
    example = LearnedExampleFactory(text=UNKNOWN_QUESTION)
    before = request_draft(UNKNOWN_QUESTION)

    supervisor_client.delete(f"/learned-examples/{example.id}")

    assert (before.is_fallback, request_draft(UNKNOWN_QUESTION).is_fallback) == (False, True)


def test_agent_cannot_remove_example(agent_client):
    example = LearnedExampleFactory()

    assert agent_client.delete(f"/learned-examples/{example.id}").status_code == 403
