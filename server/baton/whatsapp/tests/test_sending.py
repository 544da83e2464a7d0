import json
from datetime import timedelta

import httpx
import pytest
from django.utils import timezone

from baton.attachments.services import store_photo
from baton.attachments.tests.factories import encode_image
from baton.conversations.tests.helpers import post_action, post_message
from baton.whatsapp import tasks
from baton.whatsapp.models import ReadReceipt
from baton.whatsapp.tests.factories import BusinessNumberFactory
from baton.whatsapp.tests.fake_graph import run_delivery, send_reply
from baton.whatsapp.tests.webhooks import (
    WA_ID,
    build_entry,
    build_status,
    build_text,
    post_change,
    post_entries,
    post_items,
)


@pytest.fixture
def photo(agent):
    return store_photo(content=encode_image(), uploader=agent)


def post_status(number, request_body, status, **fields):
    callback_data = request_body["biz_opaque_callback_data"]
    item = build_status("wamid.1", status, biz_opaque_callback_data=callback_data, **fields)
    post_change(number, statuses=[item])


def test_longest_text_is_sent_whole_to_wa_id(agent_client, conversation, graph):
    reply = send_reply(agent_client, conversation, "a" * 4096)

    [body] = graph.message_bodies
    assert (reply.status, body["to"], body["text"]["body"]) == ("sent", WA_ID, "a" * 4096)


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


def test_statuses_in_reverse_order_end_as_read(number, agent_client, conversation):
    reply = send_reply(agent_client, conversation)

    for status in ("read", "delivered", "sent"):
        post_change(number, statuses=[build_status(reply.external_id, status)])

    reply.refresh_from_db()
    assert reply.status == "read"


@pytest.mark.parametrize("has_callback_data", [True, False])
def test_status_before_response_is_kept(
    number, agent_client, conversation, graph, has_callback_data
):
    def respond_after_status(request):
        body = (
            json.loads(request.content) if has_callback_data else {"biz_opaque_callback_data": ""}
        )
        post_status(number, body, "delivered")
        return httpx.Response(200, json={"messages": [{"id": "wamid.1"}]})

    graph.responses.append(respond_after_status)

    reply = send_reply(agent_client, conversation)

    assert (reply.status, reply.external_id) == ("delivered", "wamid.1")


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


def test_status_confirms_send_whose_response_was_lost(number, agent_client, conversation, graph):
    graph.responses.append(httpx.ReadTimeout("timeout"))
    reply = send_reply(agent_client, conversation)

    post_status(number, graph.message_bodies[0], "sent")

    reply.refresh_from_db()
    assert (reply.status, reply.external_id) == ("sent", "wamid.1")


def test_status_from_other_number_is_ignored(agent_client, conversation, graph):
    reply = send_reply(agent_client, conversation)

    post_status(BusinessNumberFactory(), graph.message_bodies[0], "read")

    reply.refresh_from_db()
    assert reply.status == "sent"


def test_status_of_deleted_message_is_acknowledged(number, agent_client, conversation, graph):
    send_reply(agent_client, conversation).delete()
    callback_data = graph.message_bodies[0]["biz_opaque_callback_data"]
    status = build_status("wamid.1", "read", biz_opaque_callback_data=callback_data)

    assert post_entries(build_entry(number, statuses=[status])).status_code == 200


def test_failed_status_states_reason(number, agent_client, conversation, graph):
    reply = send_reply(agent_client, conversation)
    error = {"code": 131047, "error_data": {"details": "Over 24 hours"}}

    post_status(number, graph.message_bodies[0], "failed", errors=[error])

    reply.refresh_from_db()
    assert reply.failure_reason == "window_closed"
    assert reply.failure_detail == "Over 24 hours (code 131047)"


@pytest.mark.parametrize("late_status", ["sent", "failed"])
def test_status_of_failed_attempt_does_not_cancel_retry(
    number, agent_client, conversation, graph, late_status
):
    reply = send_reply(agent_client, conversation)
    post_status(number, graph.message_bodies[0], "failed")
    agent_client.post(f"/messages/{reply.id}/retry")

    post_status(number, graph.message_bodies[0], late_status)

    assert (run_delivery(reply).status, len(graph.requests)) == ("sent", 2)


def test_inbox_shows_failure_until_retry(agent_client, conversation, graph):
    def fetch_failure_flag():
        return agent_client.get(f"/conversations/{conversation.id}").json()["last_message_failed"]

    graph.add_error(131026)
    reply = send_reply(agent_client, conversation)
    flag_before_retry = fetch_failure_flag()

    agent_client.post(f"/messages/{reply.id}/retry")

    assert (flag_before_retry, fetch_failure_flag()) == (True, False)


def test_opening_thread_sends_one_receipt_for_newest_message(
    number, agent_client, conversation, graph
):
    newest = post_items(number, build_text())
    post_action(agent_client, conversation, "read")
    receipt = ReadReceipt.objects.get()

    for _ in range(2):
        tasks.send_read_receipt(receipt.org_id, receipt.id)

    expected = {"messaging_product": "whatsapp", "status": "read", "message_id": newest.external_id}
    assert graph.message_bodies == [expected]
