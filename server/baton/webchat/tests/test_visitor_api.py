from uuid import uuid4

import pytest

from baton.conversations.models import Conversation, Message
from baton.conversations.services.lifecycle import close_conversation
from tests.clients import ApiClient, create_token_client
from tests.factories import AiDraftFactory, MessageFactory


@pytest.fixture
def visitor_client(channel):
    return create_visitor_client(channel)


def post_visitor(widget_key):
    return ApiClient().post("/webchat/visitors", {"widget_key": widget_key, "name": "Nara"})


def create_visitor_client(channel):
    return create_token_client(post_visitor(channel.external_id).json()["token"], channel.org_id)


def post_message(client, body="Hello", client_id=None):
    return client.post("/webchat/messages", {"client_id": client_id or uuid4(), "body": body})


def list_bodies(client):
    return [message["body"] for message in client.get("/webchat/messages").json()["results"]]


def test_first_message_opens_conversation_under_visitor_name(visitor_client):
    post_message(visitor_client)

    assert Conversation.objects.get().customer.name == "Nara"


def test_visitor_reads_reply(visitor_client):
    post_message(visitor_client, "Question")
    MessageFactory(conversation=Conversation.objects.get(), outbound=True, body="Answer")

    assert list_bodies(visitor_client) == ["Answer", "Question"]


def test_visitor_cannot_read_pending_draft(visitor_client):
    post_message(visitor_client, "Question")
    AiDraftFactory(conversation=Conversation.objects.get())

    assert list_bodies(visitor_client) == ["Question"]


def test_visitor_cannot_read_other_visitor(visitor_client, channel):
    post_message(create_visitor_client(channel), "Theirs", client_id="same")
    post_message(visitor_client, "Mine", client_id="same")

    assert list_bodies(visitor_client) == ["Mine"]


def test_history_spans_closed_conversations(visitor_client):
    post_message(visitor_client, "First")
    close_conversation(conversation_id=Conversation.objects.get().id)
    post_message(visitor_client, "Second")

    assert list_bodies(visitor_client) == ["Second", "First"]


def test_repeated_client_id_stores_one_message(visitor_client):
    post_message(visitor_client, client_id="same")
    post_message(visitor_client, client_id="same")

    assert Message.objects.count() == 1


def test_unknown_widget_key_is_not_found(channel):
    assert post_visitor("unknown").status_code == 404


def test_visitor_token_cannot_call_member_api(visitor_client):
    assert visitor_client.get("/conversations").status_code == 401


def test_member_token_cannot_call_visitor_api(agent_client):
    assert agent_client.get("/webchat/messages").status_code == 401


def test_visitor_is_limited_to_thirty_messages_a_minute(visitor_client):
    statuses = [post_message(visitor_client).status_code for _ in range(31)]

    assert statuses == [201] * 30 + [429]


def test_new_visitors_are_throttled_per_client_address(channel, settings):
    settings.RATE_LIMITS = {**settings.RATE_LIMITS, "visitor_per_address": "1/60"}
    post_visitor(channel.external_id)

    assert post_visitor(channel.external_id).status_code == 429
