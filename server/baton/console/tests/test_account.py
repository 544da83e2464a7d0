import pytest

from baton.console.tests.clients import get_form_errors
from baton.console.tests.helpers import sign_in_by_code

PASSWORD = "nine green parrots"


def test_password_set_after_code_sign_in_works_in_app(agent_console, agent, anonymous_client):
    sign_in_by_code(agent_console, agent.user.email)

    agent_console.submit_form("account", password=PASSWORD, confirmation=PASSWORD)

    credentials = {"email": agent.user.email, "password": PASSWORD}
    assert anonymous_client.post("/auth/password", credentials).status_code == 200


def test_password_change_needs_recent_code(agent_console, agent):
    response = agent_console.submit_form("account", password=PASSWORD, confirmation=PASSWORD)

    agent.user.refresh_from_db()
    assert "Confirm with a new code" in response.text
    assert not agent.user.has_usable_password()


@pytest.mark.parametrize(
    ("password", "confirmation", "field_name"),
    [
        ("short", "short", "password"),
        ("password123", "password123", "password"),
        (PASSWORD, "other", "confirmation"),
    ],
)
def test_invalid_password_shows_field_error(
    agent_console, agent, password, confirmation, field_name
):
    sign_in_by_code(agent_console, agent.user.email)

    response = agent_console.submit_form("account", password=password, confirmation=confirmation)

    assert field_name in get_form_errors(response)
