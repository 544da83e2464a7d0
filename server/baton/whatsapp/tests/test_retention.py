from datetime import timedelta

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


def test_replay_does_not_restore_erased_customer(number):
    item = build_text()
    customer = post_items(number, item).conversation.customer
    block_webhook_replays(customer_id=customer.id)
    customer.delete()

    post_items(number, item, build_edit(item["id"], "Text"))

    assert (Customer.objects.count(), Message.objects.count()) == (0, 0)
    assert PendingUpdate.objects.get().payload == {"type": "erasure"}
