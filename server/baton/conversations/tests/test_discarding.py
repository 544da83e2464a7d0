from io import BytesIO

import pytest

from baton.attachments.models import Attachment
from baton.attachments.services import store_file
from baton.conversations.choices import FailureReason, MessageStatus, Mode
from baton.conversations.services.statuses import advance_message_status, lock_message
from baton.conversations.tests.helpers import post_message
from tests.factories import ConversationFactory, MessageFactory


@pytest.fixture
def conversation(organization):
    return ConversationFactory(mode=Mode.HUMAN)


def create_failed_reply(client, conversation, reason=FailureReason.CHANNEL_UNAVAILABLE):
    message_id = post_message(client, conversation, "Hola").json()["id"]
    advance_message_status(
        lock_message(message_id=message_id), status=MessageStatus.FAILED, failure_reason=reason
    )
    return message_id


def test_discard_restores_unanswered_question_in_inbox(agent_client, conversation):
    question = MessageFactory(conversation=conversation, body="Is it ready?")
    message_id = create_failed_reply(agent_client, conversation)

    agent_client.delete(f"/messages/{message_id}")

    [row] = agent_client.get("/conversations", {"filter": "needs_reply"}).json()["results"]
    assert (row["last_message_preview"], row["last_message_failed"]) == (question.body, False)


def test_discard_of_only_message_empties_preview(agent_client, conversation):
    message_id = create_failed_reply(agent_client, conversation)

    agent_client.delete(f"/messages/{message_id}")

    conversation.refresh_from_db()
    assert conversation.last_message_preview == ""


def test_discard_reaches_other_devices(agent_client, conversation):
    message_id = create_failed_reply(agent_client, conversation)
    sequence = agent_client.get("/events").json()["latest_sequence"]

    agent_client.delete(f"/messages/{message_id}")

    event = agent_client.get("/events", {"after": sequence}).json()["results"][0]
    assert (event["type"], event["row_id"], event["row"]) == ("message:deleted", message_id, None)


def test_discard_deletes_attachment(agent_client, conversation):
    message_id = create_failed_reply(agent_client, conversation)
    conversation.messages.update(attachment=store_file(file=BytesIO(b"photo"), mime="image/jpeg"))

    agent_client.delete(f"/messages/{message_id}")

    assert not Attachment.objects.exists()


def test_sent_message_cannot_be_discarded(agent_client, conversation):
    message_id = post_message(agent_client, conversation, "Hola").json()["id"]

    assert agent_client.delete(f"/messages/{message_id}").status_code == 409


def test_message_with_unknown_outcome_cannot_be_discarded(agent_client, conversation):
    message_id = create_failed_reply(agent_client, conversation, FailureReason.OUTCOME_UNKNOWN)

    assert agent_client.delete(f"/messages/{message_id}").status_code == 409
