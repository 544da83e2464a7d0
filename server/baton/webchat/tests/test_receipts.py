import pytest

from baton.conversations.events import MessageEvent
from baton.conversations.tests.helpers import post_action
from baton.events.models import Event
from baton.webchat.tests.helpers import list_message_values
from tests.factories import MessageFactory


@pytest.fixture
def replies(visitor_conversation):
    return MessageFactory.create_batch(3, conversation=visitor_conversation, outbound=True)


def post_receipt(client, message, status):
    return client.post(f"/webchat/messages/{message.id}/receipt", {"status": status})


def list_statuses(messages):
    for message in messages:
        message.refresh_from_db()
    return [message.status for message in messages]


@pytest.mark.parametrize("status", ["delivered", "read"])
def test_receipt_covers_earlier_replies_and_no_later_one(visitor_client, replies, status):
    post_receipt(visitor_client, replies[1], status)

    assert list_statuses(replies) == [status, status, "sent"]


def test_late_receipt_does_not_move_reply_backwards(visitor_client, replies):
    post_receipt(visitor_client, replies[1], "read")
    post_receipt(visitor_client, replies[2], "delivered")

    assert list_statuses(replies) == ["read", "read", "delivered"]


def test_repeated_receipt_records_one_event(visitor_client, replies):
    post_receipt(visitor_client, replies[0], "read")
    post_receipt(visitor_client, replies[0], "read")

    assert Event.objects.get(type=MessageEvent.STATUS).row_id == replies[0].id


def test_visitor_cannot_mark_own_message_read(visitor_client, replies):
    post_receipt(visitor_client, replies[2], "read")

    assert list_message_values(visitor_client, "status")[-1] == "delivered"


def test_visitor_cannot_fail_reply(visitor_client, replies):
    assert post_receipt(visitor_client, replies[0], "failed").status_code == 400


def test_receipt_for_reply_to_other_customer_is_not_found(visitor_client, conversation):
    reply = MessageFactory(conversation=conversation, outbound=True)

    assert post_receipt(visitor_client, reply, "read").status_code == 404


def test_opening_thread_marks_visitor_messages_read_and_no_reply(
    agent_client, visitor_client, visitor_conversation, replies
):
    post_action(agent_client, visitor_conversation, "read")

    assert list_message_values(visitor_client, "status") == ["sent", "sent", "sent", "read"]
