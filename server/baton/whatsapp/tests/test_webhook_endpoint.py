from unittest.mock import DEFAULT, patch

import pytest
from django.db import OperationalError, connection
from django.test.utils import CaptureQueriesContext

from baton.conversations.models import Message
from baton.customers.models import Customer
from baton.whatsapp.tests.fake_graph import send_reply
from baton.whatsapp.tests.webhooks import (
    build_entry,
    build_status,
    build_text,
    post_body,
    post_change,
    post_entries,
    post_items,
)
from baton.whatsapp.webhooks import messages


def test_unknown_number_is_acknowledged(number):
    number.channel.external_id = "404"

    assert post_items(number, build_text()) is None


@pytest.mark.parametrize("body", [b"{", b"[]", b'{"entry": 1}', b"\xff", b"[" * 100_000], ids=len)
def test_malformed_envelope_gets_400(db, body):
    assert post_body(body).status_code == 400


def test_oversized_body_gets_413(db):
    assert post_body(b" " * 5_000_000).status_code == 413


@pytest.mark.parametrize("bad_item", [None, "text", {}, {"id": "wamid.1"}, {"id": [], "from": "1"}])
def test_malformed_item_does_not_lose_its_batch(number, bad_item):
    post_change(number, messages=[bad_item, build_text()], statuses=[bad_item], contacts=[bad_item])

    assert Message.objects.count() == 1


def test_database_failure_stores_other_items_and_requests_retry(number):
    entry = build_entry(number, messages=[build_text(), build_text("second")])
    effects = [OperationalError(), DEFAULT]

    with patch.object(
        messages,
        "store_customer_message",
        wraps=messages.store_customer_message,
        side_effect=effects,
    ):
        response = post_entries(entry)

    assert (response.status_code, Message.objects.get().body) == (503, "second")


def test_every_entry_message_and_status_of_batch_is_applied(number, agent_client, conversation):
    replies = [send_reply(agent_client, conversation) for _ in range(2)]
    statuses = [build_status(reply.external_id, "read") for reply in replies]

    post_entries(
        *[
            build_entry(number, messages=[build_text("new"), build_text("new")], statuses=[status])
            for status in statuses
        ]
    )

    assert Message.objects.filter(body="new").count() == 4
    assert Message.objects.filter(status="read").count() == 2


@pytest.mark.parametrize(("field", "fields"), [("standby", {}), ("messages", {"group_id": "Y2F"})])
def test_standby_and_group_messages_are_ignored(number, field, fields):
    post_change(number, field, messages=[build_text(**fields)])

    assert not Customer.objects.exists()


def test_status_takes_one_lock_one_read_and_one_write(number, agent_client, conversation, graph):
    send_reply(agent_client, conversation)
    callback_data = graph.message_bodies[0]["biz_opaque_callback_data"]
    status = build_status("wamid.1", "read", biz_opaque_callback_data=callback_data)
    post_change(number, statuses=[status | {"status": "delivered"}])

    with CaptureQueriesContext(connection) as queries:
        post_change(number, statuses=[status])

    assert sum("conversations_" in query["sql"] for query in queries) == 3


@pytest.mark.django_db(transaction=True)
def test_message_of_known_customer_has_bounded_query_count(number, django_assert_max_num_queries):
    for _ in range(2):
        post_change(number, messages=[build_text()])

    with django_assert_max_num_queries(11):  # Includes BEGIN and COMMIT.
        post_change(number, messages=[build_text()])
