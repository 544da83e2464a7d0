from datetime import timedelta

import pytest

from baton.conversations.models import Message
from baton.customers.models import Customer
from baton.whatsapp.models import PendingUpdate
from baton.whatsapp.services.retention import block_webhook_replays, delete_expired_updates
from baton.whatsapp.tests.webhooks import build_edit, build_text, post_items


def test_update_without_message_expires(number, time_machine):
    post_items(number, build_edit("wamid.missing", "Text"))
    time_machine.move_to(PendingUpdate.objects.get().created_at + timedelta(days=8))

    delete_expired_updates()

    assert not PendingUpdate.objects.exists()


@pytest.fixture
def erased_item(number):
    """The webhook item of a message whose customer was erased."""
    item = build_text()
    customer = post_items(number, item).conversation.customer
    block_webhook_replays(customer_id=customer.id)
    customer.delete()
    return item


def test_replay_does_not_restore_erased_customer(number, erased_item):
    post_items(number, erased_item)

    assert (Customer.objects.count(), Message.objects.count()) == (0, 0)


def test_edit_of_erased_message_is_not_stored(number, erased_item):
    post_items(number, build_edit(erased_item["id"], "Text"))

    assert PendingUpdate.objects.get().payload == {"type": "erasure"}
