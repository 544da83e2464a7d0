from baton.conversations.models import Conversation, Message
from baton.conversations.services.drafts import approve_draft
from baton.conversations.services.lifecycle import close_conversation
from baton.webchat.tests.helpers import (
    create_visitor_client,
    list_message_values,
    post_message,
    post_visitor,
)
from tests.factories import AiDraftFactory, MessageFactory


def test_first_message_opens_conversation_under_visitor_name(visitor_client):
    post_message(visitor_client)

    assert Conversation.objects.get().customer.name == "Nara"


def test_visitor_reads_reply(visitor_client):
    post_message(visitor_client, "Question")
    MessageFactory(conversation=Conversation.objects.get(), outbound=True, body="Answer")

    assert list_message_values(visitor_client, "body") == ["Answer", "Question"]


def test_visitor_cannot_read_pending_draft(visitor_client):
    post_message(visitor_client, "Question")
    AiDraftFactory(conversation=Conversation.objects.get())

    assert list_message_values(visitor_client, "body") == ["Question"]


def test_visitor_cannot_read_other_visitor(visitor_client, channel):
    post_message(create_visitor_client(channel), "Theirs", client_id="same")
    post_message(visitor_client, "Mine", client_id="same")

    assert list_message_values(visitor_client, "body") == ["Mine"]


def test_history_spans_closed_conversations(visitor_client):
    post_message(visitor_client, "First")
    close_conversation(conversation_id=Conversation.objects.get().id)
    post_message(visitor_client, "Second")

    assert list_message_values(visitor_client, "body") == ["Second", "First"]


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


def test_other_visitor_requests_are_throttled(visitor_client, settings):
    settings.RATE_LIMITS = {**settings.RATE_LIMITS, "request_per_visitor": "1/60"}
    visitor_client.get("/webchat/messages")

    assert visitor_client.get("/webchat/messages").status_code == 429


def test_unreviewed_ai_reply_is_automatic(visitor_client, visitor_conversation):
    MessageFactory(conversation=visitor_conversation, outbound=True)

    assert list_message_values(visitor_client, "is_automatic") == [True, False]


def test_approved_draft_is_not_automatic(visitor_client, visitor_conversation, agent):
    approve_draft(draft_id=AiDraftFactory(conversation=visitor_conversation).id, reviewer=agent)

    assert list_message_values(visitor_client, "is_automatic") == [False, False]
