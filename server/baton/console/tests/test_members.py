import pytest

from baton.accounts.models import SessionToken
from baton.accounts.services.session_tokens import create_session_token
from baton.console.tests.clients import get_form_errors
from baton.console.tests.helpers import sign_in_by_code
from baton.members.models import Invitation
from tests.clients import create_token_client
from tests.factories import UserFactory

INVITEE = {"display_name": "<b>Nara</b>", "email": "nara@example.com", "role": "supervisor"}
PASSWORD = "nine green parrots"


def test_member_shows_as_invited_until_first_sign_in(admin_console):
    admin_console.submit_form("member-invite", **INVITEE)
    assert ">Invited<" in admin_console.get_page("members").text

    create_session_token(user=Invitation.objects.get().member.user)

    assert ">Invited<" not in admin_console.get_page("members").text


def test_member_name_stays_text(admin_console):
    admin_console.submit_form("member-invite", **INVITEE)

    assert "&lt;b&gt;Nara" in admin_console.get_page("members").text


def test_inviting_existing_member_shows_field_error(admin_console, agent):
    response = admin_console.submit_form(
        "member-invite", **INVITEE | {"email": agent.user.email.upper()}
    )

    assert "email" in get_form_errors(response)


def test_resend_schedules_invitation(admin_console, agent):
    admin_console.submit_form("member-resend", agent.id)

    assert Invitation.objects.get(member=agent).send_due_at is not None


def test_new_role_applies_to_open_session(admin_console, agent, agent_console):
    admin_console.submit_form("member", agent.id, display_name="Dan", role="supervisor")

    assert agent_console.get_page("knowledge").status_code == 200


def test_demoting_last_admin_shows_field_error(admin_console, admin):
    response = admin_console.submit_form("member", admin.id, display_name="Olga", role="agent")

    assert "only admin" in get_form_errors(response)["role"][0]


def test_reactivation_restores_access(admin_console, admin, agent, agent_client):
    admin_console.submit_form("member-deactivate", agent.id, successor_id=admin.id)
    assert agent_client.get("/members").status_code == 403

    admin_console.submit_form("member-reactivate", agent.id)

    assert agent_client.get("/members").status_code == 200


def test_admin_revokes_lost_device(admin_console, agent, agent_client):
    admin_console.submit_form("session-revoke", agent.id, agent.user.session_tokens.get().id)

    assert agent_client.get("/members").status_code == 401


def test_agent_cannot_revoke_device_of_colleague(agent_console, supervisor, supervisor_client):
    token_id = supervisor.user.session_tokens.get().id

    assert agent_console.submit_form("session-revoke", supervisor.id, token_id).status_code == 403


def test_admin_cannot_revoke_device_of_non_member(admin_console, agent):
    user = UserFactory()
    create_session_token(user=user)
    token_id = SessionToken.objects.get(user=user).id

    assert admin_console.submit_form("session-revoke", agent.id, token_id).status_code == 404


def test_device_is_hidden_until_it_opens_organization(admin_console, agent):
    client = create_token_client(
        create_session_token(user=agent.user, device_name="Pixel 9"), agent.org_id
    )
    assert "Pixel 9" not in admin_console.get_page("member", agent.id).text

    client.get("/members")

    assert "Pixel 9" in admin_console.get_page("member", agent.id).text


def test_admin_cannot_revoke_device_of_other_organization(admin_console, agent, other_organization):
    session = agent.user.session_tokens.create(used_org_ids=[other_organization.id])

    assert admin_console.submit_form("session-revoke", agent.id, session.id).status_code == 404


def test_member_revokes_own_device_of_other_organization(agent_console, agent, other_organization):
    session = agent.user.session_tokens.create(used_org_ids=[other_organization.id])

    agent_console.submit_form("session-revoke", agent.id, session.id)

    assert not SessionToken.objects.filter(id=session.id).exists()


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


def test_organization_settings_reach_app(admin_console, agent_client):
    fields = {"name": "Sol", "country": "BR", "time_zone": "America/Sao_Paulo", "currency": "BRL"}

    admin_console.submit_form("organization", **fields, language="en")

    [membership] = agent_client.get("/me/memberships").json()["results"]
    assert {name: membership[f"org_{name}"] for name in fields} == fields


def test_admin_changes_organization_language(admin_console, organization):
    fields = {"name": "Sol", "country": "MX", "time_zone": "UTC", "currency": "MXN"}

    admin_console.submit_form("organization", **fields, language="es")

    organization.refresh_from_db()
    assert organization.language == "es"


def test_checklist_counts_finished_steps(admin_console):
    assert "0 of 3 done" in admin_console.get_page("home").text

    admin_console.submit_form("member-invite", **INVITEE)

    assert "1 of 3 done" in admin_console.get_page("home").text
