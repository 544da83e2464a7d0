from django.db import connection
from django.test.utils import CaptureQueriesContext

from baton.accounts.models import User


def test_request_stores_user_language(agent, agent_client):
    agent_client.get("/me/memberships", headers={"Accept-Language": "pt-BR"})

    assert User.objects.get(id=agent.user_id).language == "pt-br"


def test_request_without_header_keeps_user_language(agent, agent_client):
    User.objects.filter(id=agent.user_id).update(language="es")

    agent_client.get("/me/memberships")

    assert User.objects.get(id=agent.user_id).language == "es"


def test_unchanged_language_adds_no_query(agent_client, django_assert_num_queries):
    agent_client.get("/members", headers={"Accept-Language": "es"})
    with CaptureQueriesContext(connection) as without_header:
        agent_client.get("/members")

    with django_assert_num_queries(len(without_header)):
        agent_client.get("/members", headers={"Accept-Language": "es"})
