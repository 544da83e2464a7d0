from urllib.parse import urlencode

import pytest

from baton.accounts.models import SessionToken
from baton.console.sessions import SESSION_COOKIE
from baton.console.tests.clients import ConsoleClient, get_form_errors
from baton.console.tests.helpers import sign_in_by_code
from tests.factories import MembershipFactory, UserFactory

WRONG_CREDENTIALS = {"email": "nobody@example.com", "password": "wrong"}


def test_code_sign_in_opens_only_organization(browser, agent):
    sign_in_by_code(browser, agent.user.email.upper())

    assert agent.display_name in browser.get("/console/", follow=True).text


def test_session_cookie_is_hidden_from_scripts_and_api(browser, agent):
    cookie = sign_in_by_code(browser, agent.user.email).cookies[SESSION_COOKIE]

    assert (cookie["httponly"], cookie["path"]) == (True, "/console/")


@pytest.mark.parametrize(
    ("next_url", "expected_url"),
    [("/console/organizations", "/console/organizations"), ("//other.example", "/console/")],
)
def test_sign_in_follows_only_local_next_url(browser, agent, next_url, expected_url):
    response = sign_in_by_code(browser, agent.user.email, urlencode({"next": next_url}))

    assert response.url == expected_url


def test_wrong_code_shows_field_error(browser, agent):
    browser.post("/console/sign-in", {"email": agent.user.email})

    assert "code" in get_form_errors(browser.post("/console/sign-in/code", {"code": "000000"}))


def test_password_sign_in_starts_session(browser):
    user = UserFactory(password="a long password")

    browser.post("/console/sign-in/password", {"email": user.email, "password": "a long password"})

    assert "You haven’t been invited yet" in browser.get("/console/").text


def test_wrong_password_shows_form_error(browser):
    assert "password is wrong" in browser.post("/console/sign-in/password", WRONG_CREDENTIALS).text


def test_wrong_passwords_are_throttled(browser, settings):
    settings.RATE_LIMITS = settings.RATE_LIMITS | {"password_per_email": "1/900"}
    browser.post("/console/sign-in/password", WRONG_CREDENTIALS)

    response = browser.post("/console/sign-in/password", WRONG_CREDENTIALS)

    assert "Try again in 15 min" in response.text


def test_sign_out_revokes_session(agent_console):
    agent_console.post("/console/sign-out")

    assert not SessionToken.objects.exists()


def test_sign_in_redirect_keeps_requested_page(agent_console):
    agent_console.cookies.clear()

    query = urlencode({"next": agent_console.build_url("account")})
    assert agent_console.get_page("account").url == f"/console/sign-in?{query}"


def test_member_of_two_organizations_chooses_one(agent_console, agent, other_organization):
    MembershipFactory(org=other_organization, user=agent.user)

    assert f"/console/{other_organization.id}/" in agent_console.get("/console/").text


def test_form_without_csrf_token_is_refused(agent):
    response = ConsoleClient(agent, enforce_csrf_checks=True).post("/console/sign-out")

    assert response.status_code == 403
    assert "That form could not be sent" in response.text


def test_unknown_console_path_gets_error_page(browser):
    response = browser.get("/console/unknown")

    assert response.status_code == 404
    assert "Page not found" in response.text
