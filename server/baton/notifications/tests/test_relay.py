import json
from datetime import timedelta
from unittest.mock import patch

import httpx
import pytest
from django.utils import timezone

from baton.conversations.tests.helpers import receive_text
from baton.notifications import gorush, tasks
from baton.notifications.models import DeviceToken
from baton.notifications.tests.factories import DeviceTokenFactory
from baton.notifications.tests.helpers import notify_task_due
from tests.factories import MembershipFactory


class FakeRelay:
    def __init__(self):
        self.requests = []
        self.build_response = lambda: httpx.Response(200, json={"success": "ok", "logs": []})

    @property
    def batches(self):
        return [json.loads(request.content)["notifications"] for request in self.requests]

    def handle_request(self, request):
        self.requests.append(request)
        return self.build_response()


@pytest.fixture
def relay(settings, monkeypatch):
    settings.PUSH_RELAY_URL = "http://relay.test"
    relay = FakeRelay()
    client = httpx.Client(transport=httpx.MockTransport(relay.handle_request))
    monkeypatch.setattr(gorush, "_client", client)
    return relay


@pytest.fixture
def device(agent):
    return DeviceTokenFactory(member=agent)


def relay_task_due(member):
    notify_task_due(member)
    tasks.relay_notifications(member.org_id)


def raise_timeout():
    raise httpx.ReadTimeout("timed out")


def test_item_has_no_customer_name_or_text(relay, device, conversation):
    receive_text(conversation)
    tasks.process_events(conversation.org_id)

    tasks.relay_notifications(conversation.org_id)

    expected_item = {
        "notif_id": str(device.id),
        "tokens": [device.token],
        "platform": 1,
        "topic": "app.baton.inbox",
        "push_type": "alert",
        "priority": "high",
        "collapse_id": str(conversation.id),
        "message": "New message",
        "sound": "default",
        "data": {"org_id": str(conversation.org_id), "conversation_id": str(conversation.id)},
    }
    assert relay.batches == [[expected_item]]


def test_request_carries_relay_token(relay, device, agent, settings):
    settings.PUSH_RELAY_TOKEN = "secret"

    relay_task_due(agent)

    assert relay.requests[0].headers["Authorization"] == "Bearer secret"


def test_device_is_notified_of_other_organization(relay, device, agent, other_organization):
    relay_task_due(MembershipFactory(org=other_organization, user=agent.user))

    assert relay.batches[0][0]["data"] == {"org_id": str(other_organization.id)}


def test_repeated_task_posts_once(relay, device, agent):
    relay_task_due(agent)

    tasks.relay_notifications(agent.org_id)

    assert len(relay.requests) == 1


def test_android_device_is_not_relayed(relay, agent):
    DeviceTokenFactory(member=agent, platform="android")

    relay_task_due(agent)

    assert relay.requests == []


def test_device_of_expired_session_is_not_relayed(relay, device, agent, time_machine):
    time_machine.move_to(timezone.now() + timedelta(days=31))

    relay_task_due(agent)

    assert relay.requests == []


def test_nothing_is_posted_without_relay_url(relay, device, agent, settings):
    settings.PUSH_RELAY_URL = ""

    relay_task_due(agent)

    assert relay.requests == []


def test_items_are_split_into_requests_of_100(relay, agent):
    DeviceTokenFactory.create_batch(101, member=agent)

    relay_task_due(agent)

    assert [len(batch) for batch in relay.batches] == [100, 1]


@pytest.mark.parametrize(
    "build_response",
    [raise_timeout, lambda: httpx.Response(503), lambda: httpx.Response(200, text="<html>")],
)
def test_scheduler_repeats_failed_call(relay, device, agent, time_machine, build_response):
    relay.build_response = build_response
    relay_task_due(agent)
    time_machine.move_to(timezone.now() + timedelta(minutes=1))

    with patch.object(tasks.relay_notifications, "delay", tasks.relay_notifications):
        tasks.enqueue_overdue_notifications()

    assert [len(batch) for batch in relay.batches] == [1, 1]


def test_notification_saved_during_call_is_relayed_next(relay, device, agent):
    def save_notification_and_respond():
        notify_task_due(agent)
        return httpx.Response(200, json={"logs": []})

    relay.build_response = save_notification_and_respond
    relay_task_due(agent)

    tasks.relay_notifications(agent.org_id)

    [first_item], [second_item] = relay.batches
    assert first_item["collapse_id"] != second_item["collapse_id"]


@pytest.mark.parametrize(("error", "expected_count"), [("Unregistered", 0), ("BadDeviceToken", 1)])
def test_only_retired_token_is_deleted(relay, device, agent, error, expected_count):
    log = {"type": "failed-push", "notif_id": str(device.id), "token": "00****", "error": error}
    relay.build_response = lambda: httpx.Response(200, json={"logs": [log]})

    relay_task_due(agent)

    assert DeviceToken.objects.count() == expected_count


@pytest.mark.parametrize(
    ("language", "expected"), [("es", "Venció una tarea"), ("pt-BR", "Uma tarefa venceu")]
)
def test_item_uses_device_language(relay, agent, language, expected):
    DeviceTokenFactory(member=agent, language=language)

    relay_task_due(agent)

    assert relay.batches[0][0]["message"] == expected
