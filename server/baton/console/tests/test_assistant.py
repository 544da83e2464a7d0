from unittest.mock import patch

import pytest
from django.db import connection

from baton.assistant.choices import ModelFailure
from baton.assistant.generators.base import GeneratedDraft
from baton.assistant.selectors.settings import get_assistant_settings
from baton.assistant.services.settings import record_model_result
from baton.assistant.tests.factories import (
    KnowledgeEntryFactory,
    ReviewedDraftFactory,
    build_sources,
)
from baton.console.charts import Segment
from baton.conversations.choices import DraftState, GeneratorKind


def test_supervisor_saves_settings(supervisor_console):
    fields = {"instructions": "Be brief.", "fallback_reply": "One moment.", "reply_limit": 3}

    supervisor_console.submit_form("assistant", **fields)

    assert {name: getattr(get_assistant_settings(), name) for name in fields} == fields


def test_switch_pauses_automation(supervisor_console):
    supervisor_console.submit_form("automation-pause")

    assert get_assistant_settings().is_automation_paused


def test_switch_resumes_automation(supervisor_console):
    supervisor_console.submit_form("automation-pause")

    supervisor_console.submit_form("automation-resume")

    assert not get_assistant_settings().is_automation_paused


@pytest.mark.parametrize(("model_name", "is_shown"), [("local-model", True), ("", False)])
def test_model_failure_shows_only_while_model_is_set(
    supervisor_console, settings, model_name, is_shown
):
    settings.AI_MODEL = model_name
    record_model_result(failure=ModelFailure.UNREACHABLE)

    assert ("can’t be reached" in supervisor_console.get_page("assistant").text) == is_shown


def test_trial_shows_draft_for_known_question(supervisor_console):
    entry = KnowledgeEntryFactory()

    response = supervisor_console.submit_form("assistant-trial", question=entry.questions[0])

    assert entry.answer in response.text
    assert "would send this without review" in response.text


def test_trial_explains_handoff(supervisor_console):
    response = supervisor_console.submit_form(
        "assistant-trial", question="quero falar com uma pessoa"
    )

    assert "The customer asks for a person." in response.text


@pytest.mark.django_db(transaction=True)
def test_trial_holds_no_transaction_while_drafting(supervisor_console):
    def generate_draft(request):
        return GeneratedDraft(
            body=f"atomic={connection.in_atomic_block}", generator=GeneratorKind.MODEL
        )

    with patch("baton.assistant.services.trial.generate_draft", generate_draft):
        response = supervisor_console.submit_form("assistant-trial", question="Hello")

    assert "atomic=False" in response.text


def test_readiness_chart_stacks_reviews_of_day(supervisor_console):
    sources = build_sources(KnowledgeEntryFactory())
    ReviewedDraftFactory.create_batch(3, sources=sources)
    ReviewedDraftFactory(sources=sources, state=DraftState.REJECTED)

    response = supervisor_console.get_page("readiness", days=7)

    [column] = response.context_data["chart"].columns
    assert column.segments == [Segment("approved", 0, 75), Segment("rejected", 75, 25)]
    assert "4 reviews: 3 approved, 0 edited, 1 rejected" in response.text


def test_unknown_period_uses_default(supervisor_console):
    assert supervisor_console.get_page("readiness", days="all").context_data["day_count"] == 30
