from unittest.mock import patch

import pytest
from django.db import OperationalError

from baton.conversations.models import Conversation
from baton.conversations.services.lifecycle import mark_conversation_read
from baton.conversations.tests.helpers import post_action
from baton.conversations.tests.helpers import post_message as post_member_message
from baton.customers.events import CustomerEvent
from baton.events.services import record_event
from baton.organizations.context import open_system_context
from baton.webchat.selectors import find_visitor
from baton.webchat.tests.helpers import post_message, post_visitor
from tests.clients import create_token_client
from tests.concurrency import wait_until
from tests.factories import ConversationFactory

pytestmark = pytest.mark.django_db(transaction=True)


@pytest.fixture
def token(channel):
    return post_visitor(channel.external_id).json()["token"]


def test_unknown_visitor_token_is_refused(connect_socket, token):
    assert connect_socket({"token": f"{token}x"}, "/webchat").refusal == "authentication_failed"


def test_visitor_receives_only_own_messages(
    connect_socket, agent_client, organization, channel, token
):
    with open_system_context(organization.id):
        own = ConversationFactory(channel=channel, customer=find_visitor(token=token).customer)
        other = ConversationFactory(channel=channel)
    socket = connect_socket({"token": token}, "/webchat")

    for conversation, body in [(other, "Theirs"), (own, "Yours")]:
        post_action(agent_client, conversation, "take-control")
        post_member_message(agent_client, conversation, body)

    socket.wait_for_event("message:new")
    assert [payload["row"]["body"] for _, payload in socket.events] == ["Yours"]


def test_visitor_receives_read_receipt(connect_socket, organization, token):
    post_message(create_token_client(token))
    socket = connect_socket({"token": token}, "/webchat")

    with open_system_context(organization.id):
        mark_conversation_read(conversation_id=Conversation.objects.get().id)

    assert socket.wait_for_event("message:status")["row"]["status"] == "read"


def test_visitor_receives_message_after_database_error(connect_socket, token):
    socket = connect_socket({"token": token}, "/webchat")
    target = "baton.realtime.visitor_namespace.list_messages"

    with patch(target, side_effect=OperationalError) as list_messages:
        post_message(create_token_client(token), "Hello")
        wait_until(lambda: list_messages.called)

    assert socket.wait_for_event("message:new")["row"]["body"] == "Hello"


def test_customer_deletion_closes_visitor_socket(connect_socket, organization, token):
    socket = connect_socket({"token": token}, "/webchat")

    with open_system_context(organization.id):
        record_event(CustomerEvent.DELETED, find_visitor(token=token).customer_id)

    assert wait_until(lambda: not socket.is_connected)
