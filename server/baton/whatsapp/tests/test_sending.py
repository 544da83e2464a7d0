from datetime import timedelta

import httpx
import pytest
from django.utils import timezone

from baton.attachments.services import store_photo
from baton.attachments.tests.factories import encode_image
from baton.conversations.tests.helpers import post_message
from baton.whatsapp.tests.fake_graph import run_delivery, send_reply
from baton.whatsapp.tests.webhooks import WA_ID


@pytest.fixture
def photo(agent):
    return store_photo(content=encode_image(), uploader=agent)


def test_reply_is_addressed_to_wa_id(agent_client, conversation, graph):
    send_reply(agent_client, conversation)

    assert [body["to"] for body in graph.message_bodies] == [WA_ID]


def test_longest_text_is_sent_whole(agent_client, conversation, graph):
    reply = send_reply(agent_client, conversation, "a" * 4096)

    [body] = graph.message_bodies
    assert (reply.status, body["text"]["body"]) == ("sent", "a" * 4096)


def test_text_over_limit_gets_400(agent_client, conversation):
    response = post_message(agent_client, conversation, "a" * 4097)

    assert response.json()["field_codes"] == {"body": ["max_length"]}


def test_photo_is_uploaded_then_sent_by_id(agent_client, conversation, graph, photo):
    graph.add_json(id="77")

    send_reply(agent_client, conversation, "This one", attachment_id=photo.id)

    assert graph.message_bodies[0]["image"] == {"id": "77", "caption": "This one"}


def test_caption_over_limit_gets_400(agent_client, conversation, photo):
    response = post_message(agent_client, conversation, "a" * 1025, attachment_id=photo.id)

    assert response.json()["field_codes"] == {"body": ["max_caption_length"]}


def test_upload_timeout_is_retried(agent_client, conversation, graph, photo):
    graph.responses.append(httpx.ReadTimeout("timeout"))

    reply = send_reply(agent_client, conversation, attachment_id=photo.id)

    assert (reply.status, reply.send_started_at) == ("queued", None)


def test_rate_limit_backs_off_then_fails(agent_client, conversation, graph, time_machine):
    time_machine.move_to(timezone.now(), tick=False)
    for _ in range(6):
        graph.add_error(130429)
    reply = send_reply(agent_client, conversation)

    delays = []
    while reply.status == "queued":
        delays.append(round((reply.send_due_at - timezone.now()).total_seconds()))
        time_machine.move_to(reply.send_due_at + timedelta(milliseconds=1))
        run_delivery(reply)

    assert (delays, reply.failure_reason) == ([1, 4, 16, 64, 256], "rate_limited")


def test_connection_failure_is_retried(agent_client, conversation, graph, time_machine):
    graph.responses.append(httpx.ConnectError("refused"))
    reply = send_reply(agent_client, conversation)

    time_machine.move_to(timezone.now() + timedelta(seconds=2))

    assert run_delivery(reply).status == "sent"


@pytest.mark.parametrize(
    "response", [httpx.ReadTimeout("timeout"), httpx.Response(502), httpx.Response(200, json={})]
)
def test_unknown_outcome_is_never_resent(agent_client, conversation, graph, time_machine, response):
    graph.responses.append(response)
    reply = send_reply(agent_client, conversation)

    time_machine.move_to(timezone.now() + timedelta(minutes=2))

    assert (run_delivery(reply).failure_reason, len(graph.requests)) == ("outcome_unknown", 1)


def fetch_failure_flag(client, conversation):
    return client.get(f"/conversations/{conversation.id}").json()["last_message_failed"]


def test_failed_reply_sets_failure_flag(agent_client, conversation, graph):
    graph.add_error(131026)

    send_reply(agent_client, conversation)

    assert fetch_failure_flag(agent_client, conversation)


def test_retry_clears_failure_flag(agent_client, conversation, graph):
    graph.add_error(131026)
    reply = send_reply(agent_client, conversation)

    agent_client.post(f"/messages/{reply.id}/retry")

    assert not fetch_failure_flag(agent_client, conversation)
