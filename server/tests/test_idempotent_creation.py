from uuid import uuid4

import pytest

from baton.organizations.context import open_system_context
from tests.clients import create_member_client, list_ids
from tests.concurrency import run_concurrently
from tests.factories import CustomerFactory

pytestmark = pytest.mark.parametrize("path", ["/notes", "/tasks", "/leads"])


@pytest.fixture
def fields(organization):
    with open_system_context(organization.id):
        return {"customer_id": CustomerFactory().id, "body": "Call", "title": "Call", "name": "Ada"}


def test_repeated_client_id_returns_stored_row(supervisor_client, path, fields):
    fields["client_id"] = uuid4()

    first, second = (supervisor_client.post(path, fields).json() for _ in range(2))

    assert second == first
    assert list_ids(supervisor_client.get(path)) == [first["id"]]


def test_requests_without_client_id_create_separate_rows(supervisor_client, path, fields):
    for _ in range(2):
        supervisor_client.post(path, fields)

    assert len(list_ids(supervisor_client.get(path))) == 2


@pytest.mark.django_db(transaction=True)
def test_concurrent_repeat_creates_one_row(supervisor, path, fields):
    fields["client_id"] = uuid4()

    def create_row():
        return create_member_client(supervisor).post(path, fields).json()["id"]

    assert len(set(run_concurrently(create_row, create_row))) == 1
