from datetime import timedelta

import pytest
from django.utils import timezone

from baton.conversations.choices import Mode
from baton.customer_tasks.tests.factories import TaskFactory
from baton.customers.models import Customer
from baton.leads.tests.factories import LeadFactory
from baton.notes.tests.factories import NoteFactory
from baton.whatsapp.tests.fake_graph import send_reply
from baton.whatsapp.tests.webhooks import build_item, build_text, post_and_get_sender, post_items
from tests.factories import CustomerFactory

NEW_WA_ID = "12195550158"


def build_number_change(**options):
    return build_item("system", {"type": "user_changed_number", "wa_id": NEW_WA_ID}, **options)


def build_user_id_change():
    notice = {"type": "user_changed_user_id", "previous_user_id": "US.1", "user_id": "US.2"}
    return build_item("system", notice, wa_id=None)


def test_number_change_keeps_customer(number):
    post_items(number, build_text(), build_number_change(), build_text(wa_id=NEW_WA_ID))

    assert Customer.objects.get().phone == f"+{NEW_WA_ID}"


def test_number_change_opens_no_window(number):
    conversation = post_items(number, build_number_change()).conversation

    assert (conversation.last_customer_message_at, conversation.draft_due_at) == (None, None)


def test_late_message_from_old_number_reaches_customer(number):
    post_items(number, build_number_change(), build_text(age=timedelta(hours=1)))

    assert Customer.objects.get().wa_id == NEW_WA_ID


def test_next_owner_of_old_number_is_new_customer(number):
    previous_owner = post_and_get_sender(number, build_number_change(age=timedelta(days=90)))

    assert post_and_get_sender(number, build_text()) != previous_owner


def test_user_id_change_keeps_customer(number):
    post_items(number, build_user_id_change(), build_text(wa_id=None, from_user_id="US.1"))

    assert Customer.objects.get().wa_user_id == "US.2"


def test_reply_after_undisclosed_number_change_avoids_old_number(number, agent_client, graph):
    number.channel.save_changes(default_mode=Mode.HUMAN)
    message = post_items(number, build_text(from_user_id="US.1"), build_user_id_change())

    send_reply(agent_client, message.conversation)

    [body] = graph.message_bodies
    assert (body.get("to"), body.get("recipient")) == (None, "US.2")


def test_late_message_does_not_restore_old_number(number):
    late_message = build_text(from_user_id="US.1", age=timedelta(hours=1))

    post_items(number, build_text(from_user_id="US.1"), build_user_id_change(), late_message)

    assert Customer.objects.get().wa_id is None


def test_late_notice_leaves_one_customer(number):
    notice = build_number_change(age=timedelta(minutes=1))
    customer = post_and_get_sender(number, build_text(age=timedelta(hours=1)))

    post_items(number, build_text(wa_id=NEW_WA_ID), notice)

    assert list(Customer.objects.values_list("id", "wa_id")) == [(customer.id, NEW_WA_ID)]


def test_late_notice_closes_conversation_of_old_number(number):
    notice = build_number_change(age=timedelta(minutes=1))
    old_message = post_items(number, build_text(age=timedelta(hours=1)))

    new_message = post_items(number, build_text(wa_id=NEW_WA_ID), notice)

    assert (old_message.conversation.status, new_message.conversation.status) == ("closed", "open")


@pytest.mark.parametrize("factory", [NoteFactory, TaskFactory, LeadFactory])
def test_late_notice_keeps_records_of_new_number(number, factory):
    notice = build_number_change(age=timedelta(minutes=1))
    customer = post_and_get_sender(number, build_text(age=timedelta(hours=1)))
    row = factory(customer=post_and_get_sender(number, build_text(wa_id=NEW_WA_ID)))

    post_items(number, notice)

    row.refresh_from_db()
    assert row.customer == customer


def test_late_user_id_change_keeps_phone_that_message_disclosed(number):
    new_message = build_text(wa_id=NEW_WA_ID, from_user_id="US.2")

    post_items(number, build_text(from_user_id="US.1"), new_message, build_user_id_change())

    assert Customer.objects.get().wa_id == NEW_WA_ID


def test_earlier_holder_of_new_number_loses_it_without_merge(number):
    holder = CustomerFactory(wa_id=NEW_WA_ID, created_at=timezone.now() - timedelta(days=400))

    post_items(number, build_text(), build_number_change())

    holder.refresh_from_db()
    assert holder.wa_id is None
