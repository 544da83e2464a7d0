from unittest.mock import patch
from uuid import uuid4

import pytest
from django.core.management import call_command

from baton.accounts.services.session_tokens import create_session_token
from baton.conversations.tests.helpers import receive_text
from baton.customers.events import CustomerEvent
from baton.events.selectors import EVENT_PAGE_SIZE
from baton.events.services import record_event
from baton.organizations.context import open_system_context
from tests.clients import create_token_client
from tests.concurrency import wait_until
from tests.factories import ConversationFactory

pytestmark = pytest.mark.django_db(transaction=True)


@pytest.fixture
def auth(agent):
    return {"token": create_session_token(user=agent.user), "org_id": str(agent.org_id)}


def test_member_receives_message_in_rest_shape(connect_socket, auth, agent_client, conversation):
    socket = connect_socket(auth)

    receive_text(conversation)

    page = agent_client.get("/messages", {"conversation_id": conversation.id}).json()
    assert [socket.wait_for_event("message:new")["row"]] == page["results"]


def test_member_receives_no_event_of_other_organization(
    connect_socket, auth, conversation, other_organization
):
    socket = connect_socket(auth)

    receive_text(ConversationFactory(org=other_organization), "Theirs")
    receive_text(conversation, "Ours")

    assert socket.wait_for_event("message:new")["row"]["body"] == "Ours"


def test_event_arrives_although_broadcast_is_lost(connect_socket, auth, conversation):
    socket = connect_socket(auth)

    with patch("baton.realtime.receivers.publish_broadcast"):
        message = receive_text(conversation)

    assert socket.wait_for_event("message:new")["row_id"] == str(message.id)


def test_member_receives_more_than_one_page_of_events(connect_socket, auth, organization):
    socket = connect_socket(auth)
    event_count = EVENT_PAGE_SIZE + 1

    with open_system_context(organization.id):
        for _ in range(event_count):
            record_event(CustomerEvent.DELETED, uuid4())

    wait_until(lambda: len(socket.events) == event_count)
    assert [payload["sequence"] for _, payload in socket.events] == [*range(1, event_count + 1)]


def test_events_continue_after_log_reset(connect_socket, auth, conversation):
    socket = connect_socket(auth)
    call_command("reset_event_log")

    message = receive_text(conversation)

    assert socket.wait_for_event("message:new")["row_id"] == str(message.id)


def test_broadcast_delivers_event_without_polling(connect_socket, auth, conversation):
    with patch("baton.realtime.event_reader.EventReader.poll_all_organizations"):
        socket = connect_socket(auth)
        receive_text(conversation)
        socket.wait_for_event("message:new")

        receive_text(conversation)

        assert wait_until(lambda: len(socket.list_payloads("message:new")) == 2)


@pytest.mark.parametrize("changes", [{"token": "wrong"}, {"token": None}, {"org_id": "x"}])
def test_invalid_handshake_is_refused(connect_socket, auth, changes):
    assert connect_socket(auth | changes).refusal == "authentication_failed"


def test_non_member_is_refused(connect_socket, auth, other_organization):
    socket = connect_socket(auth | {"org_id": str(other_organization.id)})

    assert socket.refusal == "membership_required"


def test_sign_out_closes_socket(connect_socket, auth):
    socket = connect_socket(auth)

    create_token_client(auth["token"]).post("/auth/sign-out")

    assert wait_until(lambda: not socket.is_connected)


def test_deactivation_closes_socket(connect_socket, auth, agent):
    socket = connect_socket(auth)

    with open_system_context(agent.org_id):
        agent.save_changes(active=False)

    assert wait_until(lambda: not socket.is_connected)
