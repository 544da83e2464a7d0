import pytest

from baton.assistant.services.trial import run_trial
from baton.assistant.tests.helpers import KNOWN_QUESTION, PERSON_REQUEST, REWORDED_QUESTION
from baton.organizations.errors import RoleForbiddenError

pytestmark = pytest.mark.usefixtures("entry")


@pytest.mark.parametrize(
    ("question", "expected_reason"),
    [
        (KNOWN_QUESTION, None),
        (REWORDED_QUESTION, "no_answer"),
        (PERSON_REQUEST, "person_requested"),
    ],
)
def test_trial_reports_what_automation_would_do(supervisor, question, expected_reason):
    assert run_trial(member=supervisor, question=question).handoff_reason == expected_reason


def test_agent_cannot_run_trial(agent):
    with pytest.raises(RoleForbiddenError):
        run_trial(member=agent, question=KNOWN_QUESTION)
