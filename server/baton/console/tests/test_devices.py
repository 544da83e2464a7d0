from baton.accounts.models import SessionToken
from baton.accounts.services.session_tokens import create_session_token
from tests.clients import create_token_client
from tests.factories import UserFactory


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
