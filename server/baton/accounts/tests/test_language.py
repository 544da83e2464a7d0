from baton.accounts.models import User


def test_request_stores_user_language(agent, agent_client):
    agent_client.get("/me/memberships", headers={"Accept-Language": "pt-BR"})

    assert User.objects.get(id=agent.user_id).language == "pt-br"


def test_request_without_header_keeps_user_language(agent, agent_client):
    User.objects.filter(id=agent.user_id).update(language="es")

    agent_client.get("/me/memberships")

    assert User.objects.get(id=agent.user_id).language == "es"
