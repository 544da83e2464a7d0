from functools import partial
from unittest.mock import DEFAULT, patch

import pytest
from django.db import OperationalError

from baton.assistant.tasks import reply_to_conversation
from baton.conversations.models import AiDraft, Conversation, Message
from baton.customers.models import Customer
from baton.events.models import Event
from baton.notifications.tests.helpers import list_notifications
from baton.organizations.context import open_system_context
from baton.whatsapp.credentials import build_verify_token, encrypt_secret, is_signature_valid
from baton.whatsapp.tests.factories import BusinessNumberFactory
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
from tests.concurrency import run_concurrently


def request_handshake(client, verify_token):
    query = {"hub.mode": "subscribe", "hub.verify_token": verify_token, "hub.challenge": "1158"}
    return client.get("/webhooks/whatsapp", query)


def test_handshake_returns_bare_challenge(anonymous_client, number):
    response = request_handshake(anonymous_client, build_verify_token(number.channel.external_id))

    assert (response["Content-Type"], response.text) == ("text/plain", "1158")


@pytest.mark.parametrize("verify_token", ["", "100000.wrong", "é\0"])
def test_handshake_with_wrong_token_gets_403(anonymous_client, verify_token):
    assert request_handshake(anonymous_client, verify_token).status_code == 403


def test_signature_covers_raw_bytes():
    signature = "sha256=2ac59f191b478ad2a891cb81fc04b0734959733bbd43cc8717d12a7dbaa8f8bc"

    assert is_signature_valid(
        body=rb'{"text":"ol\u00e1"}', signature=signature, app_secret="test-secret"
    )


def test_unsigned_webhook_gets_403(anonymous_client):
    assert anonymous_client.post("/webhooks/whatsapp", {"entry": []}).status_code == 403


def test_wrong_signature_stores_nothing(number):
    response = post_entries(build_entry(number, messages=[build_text()]), app_secret="wrong")

    assert (response.status_code, Message.objects.count()) == (403, 0)


def test_secret_of_one_organization_cannot_write_to_another(number, other_organization):
    signer = BusinessNumberFactory(org=other_organization, app_secret="other-secret")
    entries = [build_entry(target, messages=[build_text()]) for target in (signer, number)]

    response = post_entries(*entries, app_secret="other-secret")

    assert (response.status_code, Message.objects.count()) == (200, 0)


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


@pytest.mark.django_db(transaction=True)
def test_repeated_webhook_has_one_effect(organization, number, agent):
    post_webhook = partial(post_change, number, messages=[build_text()])

    run_concurrently(*[post_webhook] * 10)
    for _ in range(3):
        post_webhook()

    with open_system_context(organization.id):
        assert Conversation.objects.get().unread_count == 1
        assert Event.objects.filter(type="message:new").count() == 1
    assert len(list_notifications(agent)) == 1


def test_repeated_webhook_keeps_pending_draft(number, time_machine):
    item = build_text()
    conversation = post_items(number, item).conversation
    time_machine.move_to(conversation.draft_due_at)
    reply_to_conversation(conversation.org_id, conversation.id)

    post_items(number, item)

    assert AiDraft.objects.get().state == "pending"


@pytest.mark.django_db(transaction=True)
def test_concurrent_messages_of_new_sender_create_one_customer(organization, number):
    run_concurrently(*[partial(post_change, number, messages=[build_text()]) for _ in range(5)])

    with open_system_context(organization.id):
        assert Customer.objects.get().conversations.get().unread_count == 5


def test_replaced_app_secret_is_refused_at_once(number):
    post_items(number, build_text(), build_text())

    number.save_changes(encrypted_app_secret=encrypt_secret("rotated"))

    assert post_entries(build_entry(number, messages=[build_text()])).status_code == 403


@pytest.mark.django_db(transaction=True)
def test_message_of_known_customer_has_bounded_query_count(number, django_assert_max_num_queries):
    for _ in range(2):
        post_change(number, messages=[build_text()])

    with django_assert_max_num_queries(11):  # Includes BEGIN and COMMIT.
        post_change(number, messages=[build_text()])
