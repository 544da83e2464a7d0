from baton.accounts.services.session_tokens import create_session_token
from baton.console.tests.clients import get_form_errors
from baton.members.models import Invitation

INVITEE = {"display_name": "<b>Nara</b>", "email": "nara@example.com", "role": "supervisor"}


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
