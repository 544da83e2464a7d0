import json

import httpx
import pytest

from baton.whatsapp.tests.factories import BusinessNumberFactory
from baton.whatsapp.tests.fake_graph import run_delivery, send_reply
from baton.whatsapp.tests.webhooks import build_entry, build_status, post_change, post_entries


def post_status(number, request_body, status, **fields):
    callback_data = request_body["biz_opaque_callback_data"]
    item = build_status("wamid.1", status, biz_opaque_callback_data=callback_data, **fields)
    post_change(number, statuses=[item])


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
