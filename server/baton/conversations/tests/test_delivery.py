from datetime import timedelta
from unittest.mock import patch

import pytest
from django.utils import timezone

from baton.conversations import tasks
from baton.conversations.backends import (
    RemoteChannelBackend,
    SendAccepted,
    SendDeferred,
    SendRefused,
    SendUnconfirmed,
)
from baton.conversations.choices import FailureReason, MessageStatus, Mode
from baton.conversations.tests.helpers import post_message
from tests.factories import ConversationFactory

REFUSED = SendRefused(FailureReason.CHANNEL_UNAVAILABLE)


class FakeProviderBackend(RemoteChannelBackend):
    outcomes = []
    sent_bodies = []

    def send_message(self, message):
        self.sent_bodies.append(message.body)
        return self.outcomes.pop(0) if self.outcomes else SendAccepted(f"provider-{message.id}")


@pytest.fixture(autouse=True)
def provider(settings):
    settings.CHANNEL_BACKENDS = {"web": f"{__name__}.FakeProviderBackend"}
    FakeProviderBackend.outcomes = []
    FakeProviderBackend.sent_bodies = []
    return FakeProviderBackend


@pytest.fixture
def conversation(agent_client):
    """A conversation with the queued messages "one" and "two"."""
    conversation = ConversationFactory(mode=Mode.HUMAN)
    post_message(agent_client, conversation, "one", client_id="one")
    post_message(agent_client, conversation, "two")
    return conversation


def run_worker(conversation):
    tasks.deliver_queued_messages(conversation.org_id, conversation.id)


def list_statuses(conversation):
    return list(conversation.messages.order_by("created_at").values_list("status", flat=True))


def test_messages_leave_in_order(conversation, provider):
    run_worker(conversation)

    assert provider.sent_bodies == ["one", "two"]


def test_repeated_request_causes_one_delivery(agent_client, conversation, provider):
    run_worker(conversation)

    post_message(agent_client, conversation, "one", client_id="one")
    run_worker(conversation)

    assert provider.sent_bodies == ["one", "two"]


def test_refusal_does_not_block_later_message(conversation, provider):
    provider.outcomes.append(REFUSED)

    run_worker(conversation)

    assert list_statuses(conversation) == [MessageStatus.FAILED, MessageStatus.SENT]


@pytest.mark.parametrize("outcome", [SendDeferred(timedelta(seconds=30)), SendUnconfirmed()])
def test_unresolved_message_blocks_later_message(conversation, provider, outcome):
    provider.outcomes.append(outcome)

    run_worker(conversation)
    run_worker(conversation)

    assert provider.sent_bodies == ["one"]


def test_deferred_message_is_sent_after_its_delay(conversation, provider, time_machine):
    provider.outcomes.append(SendDeferred(timedelta(seconds=30)))
    run_worker(conversation)

    time_machine.move_to(timezone.now() + timedelta(seconds=31))
    run_worker(conversation)

    assert provider.sent_bodies == ["one", "one", "two"]


def test_unconfirmed_message_fails_without_resend(conversation, provider, time_machine):
    provider.outcomes.append(SendUnconfirmed())
    run_worker(conversation)

    time_machine.move_to(timezone.now() + timedelta(seconds=61))
    run_worker(conversation)

    assert provider.sent_bodies == ["one", "two"]
    assert conversation.messages.get(body="one").failure_reason == FailureReason.OUTCOME_UNKNOWN


def test_retry_sends_failed_message_once(agent_client, conversation, provider):
    provider.outcomes.append(REFUSED)
    run_worker(conversation)
    failed = conversation.messages.get(body="one")

    for _ in range(2):
        agent_client.post(f"/messages/{failed.id}/retry")
        run_worker(conversation)

    assert provider.sent_bodies == ["one", "two", "one"]


def test_scheduler_enqueues_overdue_conversation_once(conversation, time_machine):
    time_machine.move_to(timezone.now() + timedelta(seconds=10))

    with patch.object(tasks.deliver_queued_messages, "delay") as delay:
        tasks.enqueue_overdue_deliveries()

    delay.assert_called_once_with(conversation.org_id, conversation.id)
