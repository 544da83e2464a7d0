import pytest

from baton.conversations.choices import Mode
from baton.conversations.models import Message
from baton.conversations.tests.helpers import post_message
from baton.notes.tests.helpers import post_note
from baton.organizations.context import open_system_context
from baton.webchat.selectors import find_visitor
from baton.webchat.tests.helpers import post_visitor
from tests.clients import create_token_client
from tests.factories import ConversationFactory

NOTE_BODY = "floor price 740"


@pytest.fixture
def visitor_token(channel):
    return post_visitor(channel.external_id).json()["token"]


@pytest.fixture
def conversation(channel, visitor_token):
    with open_system_context(channel.org_id):
        customer = find_visitor(token=visitor_token).customer
        return ConversationFactory(channel=channel, customer=customer, mode=Mode.HUMAN)


def post_note_then_reply(client, conversation):
    assert post_note(client, conversation, NOTE_BODY).status_code == 201
    post_message(client, conversation, "It costs 890.")


def test_visitor_history_omits_note(agent_client, conversation, visitor_token):
    post_note_then_reply(agent_client, conversation)

    response = create_token_client(visitor_token).get("/webchat/messages")

    assert [message["body"] for message in response.json()["results"]] == ["It costs 890."]


def test_visitor_token_cannot_list_notes(visitor_token, organization):
    assert create_token_client(visitor_token, organization.id).get("/notes").status_code == 401


@pytest.mark.django_db(transaction=True)
def test_visitor_socket_receives_no_note(connect_socket, agent_client, conversation, visitor_token):
    socket = connect_socket({"token": visitor_token}, "/webchat")

    post_note_then_reply(agent_client, conversation)

    socket.wait_for_event("message:new")
    assert NOTE_BODY not in str(socket.events)


def test_note_queues_no_outbound_message(agent_client, conversation):
    post_note_then_reply(agent_client, conversation)

    assert [message.body for message in Message.objects.all()] == ["It costs 890."]
