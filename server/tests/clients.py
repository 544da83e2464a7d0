from contextlib import contextmanager, nullcontext

from django.db import connection
from rest_framework.test import APIClient

from baton.accounts.services.session_tokens import (
    authenticate_session_token,
    create_session_token,
    record_organization_use,
)
from baton.organizations.context import open_context


@contextmanager
def suspend_context():
    with open_context(org_id=None, actor="") if connection.in_atomic_block else nullcontext():
        yield


class ApiClient(APIClient):
    """Suspends the test's organization context, so that a view has to open its own."""

    default_format = "json"

    def request(self, **kwargs):
        with suspend_context():
            return super().request(**kwargs)


def create_token_client(token, org_id=None):
    headers = {"Authorization": f"Bearer {token}"}
    if org_id:
        headers["X-Organization-Id"] = str(org_id)
    return ApiClient(headers=headers)


def create_member_token(member):
    """Return the token of a session that has already opened the member's organization."""
    token = create_session_token(user=member.user)
    record_organization_use(authenticate_session_token(token=token), org_id=member.org_id)
    return token


def create_member_client(member):
    return create_token_client(create_member_token(member), member.org_id)


def list_ids(response):
    assert response.status_code == 200, response.json()
    return [row["id"] for row in response.json()["results"]]


def list_event_rows(client, event_type):
    events = client.get("/events", {"after": 0}).json()["results"]
    return [event["row"] for event in events if event["type"] == event_type]
