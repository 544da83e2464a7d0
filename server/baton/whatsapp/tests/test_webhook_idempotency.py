from functools import partial

import pytest

from baton.assistant.tasks import reply_to_conversation
from baton.conversations.models import AiDraft, Conversation
from baton.customers.models import Customer
from baton.events.models import Event
from baton.notifications.tests.helpers import list_notifications
from baton.organizations.context import open_system_context
from baton.whatsapp.tests.webhooks import build_text, post_change, post_items
from tests.concurrency import run_concurrently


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
