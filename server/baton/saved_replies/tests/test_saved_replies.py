import pytest

from baton.saved_replies.models import SavedReply
from baton.saved_replies.tests.factories import SavedReplyFactory
from tests.clients import create_member_client, list_ids

FIELDS = {"shortcut": "envío", "body": "Hola {first_name}, enviamos los sábados."}


@pytest.fixture
def reply(organization):
    return SavedReplyFactory()


@pytest.fixture(params=["supervisor", "admin"])
def manager_client(request, organization):
    return create_member_client(request.getfixturevalue(request.param))


def test_agent_lists_replies(agent_client, reply):
    assert list_ids(agent_client.get("/saved-replies")) == [str(reply.id)]


def test_agent_cannot_create_reply(agent_client):
    assert agent_client.post("/saved-replies", FIELDS).status_code == 403


@pytest.mark.parametrize("method", ["patch", "delete"])
def test_agent_cannot_change_reply(agent_client, reply, method):
    assert getattr(agent_client, method)(f"/saved-replies/{reply.id}", FIELDS).status_code == 403


def test_manager_creates_reply(manager_client):
    manager_client.post("/saved-replies", FIELDS)

    assert SavedReply.objects.values(*FIELDS).get() == FIELDS


def test_manager_updates_only_given_fields(manager_client, reply):
    updated = manager_client.patch(f"/saved-replies/{reply.id}", {"body": "Bye"}).json()

    assert (updated["shortcut"], updated["body"]) == (reply.shortcut, "Bye")


def test_manager_deletes_reply(manager_client, reply):
    manager_client.delete(f"/saved-replies/{reply.id}")

    assert not SavedReply.objects.exists()


def test_create_rejects_existing_shortcut_in_any_case(supervisor_client, reply):
    response = supervisor_client.post(
        "/saved-replies", FIELDS | {"shortcut": reply.shortcut.upper()}
    )

    assert (response.status_code, response.json()["code"]) == (409, "shortcut_exists")


def test_update_rejects_existing_shortcut_in_any_case(supervisor_client, reply):
    changes = {"shortcut": SavedReplyFactory().shortcut.upper()}

    assert supervisor_client.patch(f"/saved-replies/{reply.id}", changes).status_code == 409


def test_two_organizations_can_use_one_shortcut(supervisor_client, other_organization):
    SavedReplyFactory(org=other_organization, **FIELDS)

    assert supervisor_client.post("/saved-replies", FIELDS).status_code == 201


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("shortcut", "two words"),
        ("shortcut", "/hours"),
        ("shortcut", "a" * 41),
        ("body", " "),
        pytest.param("body", "a" * 4097, id="long-body"),
    ],
)
def test_invalid_field_is_named_in_error(supervisor_client, name, value):
    response = supervisor_client.post("/saved-replies", FIELDS | {name: value})

    assert list(response.json()["fields"]) == [name]


def test_each_write_records_event(supervisor_client):
    reply_id = supervisor_client.post("/saved-replies", FIELDS).json()["id"]
    supervisor_client.patch(f"/saved-replies/{reply_id}", {"body": "Bye"})
    supervisor_client.delete(f"/saved-replies/{reply_id}")

    events = supervisor_client.get("/events", {"after": 0}).json()["results"]

    assert [event["type"] for event in events] == [
        "saved_reply:new",
        "saved_reply:updated",
        "saved_reply:deleted",
    ]
