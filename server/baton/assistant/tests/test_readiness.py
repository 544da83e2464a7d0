from datetime import UTC, datetime, timedelta

import pytest
from django.utils import timezone

from baton.assistant.models import UnansweredQuestion
from baton.assistant.selectors.readiness import ReviewCounts
from baton.assistant.services.unanswered_questions import (
    delete_expired_unanswered_questions,
    record_unanswered_question,
)
from baton.assistant.tests.factories import (
    KnowledgeEntryFactory,
    ReviewedDraftFactory,
    build_sources,
)
from baton.conversations.choices import DraftState
from tests.factories import AiDraftFactory, ConversationFactory


def get_report(client, **query):
    return client.get("/assistant/readiness", query).json()


def record_questions(*questions):
    for question in questions:
        record_unanswered_question(ConversationFactory(), question)


@pytest.mark.parametrize(
    ("approved", "edited", "expected"),
    [
        (0, 0, "too_few_reviews"),
        (24, 0, "too_few_reviews"),
        (25, 0, "ready"),
        (28, 2, "keep_training"),
        (94, 6, "keep_training"),
        (95, 5, "ready"),
    ],
)
def test_verdict_follows_lower_bound(approved, edited, expected):
    assert ReviewCounts(approved=approved, edited=edited).verdict == expected


def test_summary_counts_last_hundred_reviews(agent_client, conversation):
    ReviewedDraftFactory(conversation=conversation, state=DraftState.REJECTED)
    ReviewedDraftFactory.create_batch(99, conversation=conversation)
    ReviewedDraftFactory(conversation=conversation, state=DraftState.EDITED)

    summary = agent_client.get("/assistant/readiness/summary").json()

    assert (summary["approved"], summary["edited"], summary["rejected"]) == (99, 1, 0)


def test_summary_omits_fallback_and_pending_drafts(agent_client):
    ReviewedDraftFactory(is_fallback=True)
    AiDraftFactory()

    assert get_report(agent_client)["recent"]["total"] == 0


def test_days_follow_organization_time_zone(agent_client, time_machine):
    time_machine.move_to(datetime(2026, 3, 10, 18, tzinfo=UTC))
    ReviewedDraftFactory(reviewed_at=datetime(2026, 3, 10, 2, tzinfo=UTC))

    days = get_report(agent_client, day_count=2)["days"]

    assert [(day["date"], day["total"]) for day in days] == [("2026-03-09", 1), ("2026-03-10", 0)]


def test_draft_counts_for_each_of_its_entries(agent_client):
    hours, delivery = KnowledgeEntryFactory(title="Hours"), KnowledgeEntryFactory(title="Delivery")
    ReviewedDraftFactory(sources=build_sources(hours, delivery))
    ReviewedDraftFactory(sources=build_sources(hours), state=DraftState.REJECTED)

    entries = get_report(agent_client)["entries"]

    counts = [(entry["title"], entry["approved"], entry["rejected"]) for entry in entries]
    assert counts == [("Hours", 1, 1), ("Delivery", 1, 0)]


def test_rejections_are_counted_by_reason(agent_client):
    for reason in ("outdated", None, "outdated"):
        ReviewedDraftFactory(state=DraftState.REJECTED, rejection_reason=reason)

    assert get_report(agent_client)["rejection_reasons"] == [
        {"reason": "outdated", "count": 2},
        {"reason": None, "count": 1},
    ]


def test_similar_unanswered_questions_are_counted_together(agent_client):
    record_questions("Are you hiring?", "Do you sell gift cards?", "do u sell gift cards")

    questions = get_report(agent_client)["unanswered_questions"]

    assert [question["conversation_count"] for question in questions] == [2, 1]


def test_request_for_person_is_no_unanswered_question(agent_client):
    record_questions("Can I talk to a person?")

    assert get_report(agent_client)["unanswered_questions"] == []


def test_new_entry_resolves_unanswered_question(supervisor_client):
    record_questions("are you HIRING")

    fields = {"title": "Jobs", "answer": "Not now.", "questions": ["Are you hiring?"]}
    supervisor_client.post("/knowledge-entries", fields)

    assert get_report(supervisor_client)["unanswered_questions"] == []


def test_unanswered_question_expires_after_ninety_days(organization, time_machine):
    record_questions("Old")
    time_machine.move_to(timezone.now() + timedelta(days=91))
    record_questions("New")

    delete_expired_unanswered_questions()

    assert UnansweredQuestion.objects.get().text == "New"
