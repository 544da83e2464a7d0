from datetime import timedelta

import pytest
from django.utils import timezone

from baton.conversations.choices import ChannelKind, Mode
from baton.notes.models import Note
from baton.notes.tests.factories import NoteFactory
from baton.notes.tests.helpers import post_note
from tests.clients import create_member_client, list_event_rows, list_ids
from tests.factories import ConversationFactory, CustomerFactory


@pytest.mark.parametrize("mode", Mode.values)
def test_agent_adds_note_in_every_mode(agent_client, agent, mode):
    response = post_note(agent_client, ConversationFactory(mode=mode))

    assert (response.status_code, response.json()["author_id"]) == (201, str(agent.id))


def test_note_is_accepted_while_the_whatsapp_window_is_closed(agent_client):
    conversation = ConversationFactory(
        channel__kind=ChannelKind.WHATSAPP,
        last_customer_message_at=timezone.now() - timedelta(hours=25),
    )

    assert post_note(agent_client, conversation).status_code == 201


def test_note_needs_no_conversation(agent_client, conversation):
    response = post_note(agent_client, conversation, conversation_id=None)

    assert (response.status_code, response.json()["conversation_id"]) == (201, None)


@pytest.mark.parametrize(
    ("body", "expected_status"),
    [(" ", 400), ("x", 201), ("🌿" * 2000, 201), ("x" * 2001, 400)],
    ids=["blank", "1", "2000", "2001"],
)
def test_body_has_1_to_2000_characters(agent_client, conversation, body, expected_status):
    assert post_note(agent_client, conversation, body).status_code == expected_status


def test_conversation_of_another_customer_is_refused(agent_client, conversation):
    response = post_note(agent_client, conversation, customer_id=CustomerFactory().id)

    assert list(response.json()["fields"]) == ["conversation_id"]


@pytest.mark.parametrize("field_name", ["customer_id", "conversation_id"])
def test_list_is_filtered(agent_client, conversation, field_name):
    NoteFactory()
    note = post_note(agent_client, conversation).json()

    assert list_ids(agent_client.get("/notes", {field_name: note[field_name]})) == [note["id"]]


def test_new_note_reaches_colleagues_as_an_event(agent_client, conversation):
    note = post_note(agent_client, conversation).json()

    assert list_event_rows(agent_client, "note:new") == [note]


def test_deletion_reaches_colleagues_as_an_event(supervisor_client):
    supervisor_client.delete(f"/notes/{NoteFactory().id}")

    assert list_event_rows(supervisor_client, "note:deleted") == [None]


def test_agent_deletes_own_note(agent_client, agent):
    agent_client.delete(f"/notes/{NoteFactory(author=agent).id}")

    assert not Note.objects.exists()


def test_agent_cannot_delete_note_of_colleague(agent_client, colleague):
    assert agent_client.delete(f"/notes/{NoteFactory(author=colleague).id}").status_code == 403


@pytest.mark.parametrize("role", ["supervisor", "admin"])
def test_supervisor_or_admin_deletes_any_note(request, agent, role):
    client = create_member_client(request.getfixturevalue(role))

    assert client.delete(f"/notes/{NoteFactory(author=agent).id}").status_code == 204
