import pytest

from baton.conversations.choices import Mode
from baton.customers.models import Customer
from baton.whatsapp.tests.factories import BusinessNumberFactory
from baton.whatsapp.tests.fake_graph import send_reply
from baton.whatsapp.tests.webhooks import WA_ID, build_text, post_and_get_sender, post_items
from tests.factories import CustomerFactory


def test_profile_name_is_paired_by_id(number):
    contacts = [
        {"wa_id": "16505550199", "profile": {"name": "Someone else"}},
        {"wa_id": WA_ID, "profile": {"name": "Lucía"}},
    ]

    assert post_and_get_sender(number, build_text(), contacts=contacts).name == "Lucía"


def test_profile_name_does_not_replace_edited_name(number):
    CustomerFactory(wa_id=WA_ID, name="Lucía Fernández")
    contacts = [{"wa_id": WA_ID, "profile": {"name": "Lu"}}]

    assert post_and_get_sender(number, build_text(), contacts=contacts).name == "Lucía Fernández"


def test_customers_without_phone_are_answered_by_user_id(number, agent_client, graph):
    number.channel.save_changes(default_mode=Mode.HUMAN)

    for user_id in ("BR.1", "BR.2"):
        message = post_items(number, build_text(wa_id=None, from_user_id=user_id))
        send_reply(agent_client, message.conversation)

    assert list(Customer.objects.values_list("phone", flat=True)) == [None, None]
    addresses = [(body.get("to"), body["recipient"]) for body in graph.message_bodies]
    assert addresses == [(None, "BR.1"), (None, "BR.2")]


def test_customer_gains_phone_once_it_is_shared(number):
    post_items(number, build_text(wa_id=None, from_user_id="US.1"), build_text(from_user_id="US.1"))

    assert Customer.objects.get().phone == f"+{WA_ID}"


def test_each_reply_leaves_by_number_that_customer_wrote_to(organization, agent_client, graph):
    numbers = BusinessNumberFactory.create_batch(2, channel__default_mode=Mode.HUMAN)

    for number in numbers:
        send_reply(agent_client, post_items(number, build_text()).conversation)

    assert Customer.objects.get().conversations.count() == 2
    sender_ids = [request.url.path.split("/")[-2] for request in graph.requests]
    assert sender_ids == [number.channel.external_id for number in numbers]


@pytest.mark.parametrize(
    ("phone", "wa_id"),
    [
        ("+5531988550142", "553188550142"),
        ("+525555500142", "5215555500142"),
        ("+541155500142", "5491155500142"),
    ],
)
def test_other_spelling_matches_known_phone(number, phone, wa_id):
    customer = CustomerFactory(phone=phone)

    sender = post_and_get_sender(number, build_text(wa_id=wa_id))

    assert (sender, sender.wa_id) == (customer, wa_id)


def test_brazilian_landline_gains_no_digit(number):
    CustomerFactory(phone="+5531932550142")

    assert post_and_get_sender(number, build_text(wa_id="553132550142")).phone == "+553132550142"


def test_phone_typed_by_visitor_matches_nobody(number):
    visitor = CustomerFactory(phone=f"+{WA_ID}", web_visitor_id="visitor")

    assert post_and_get_sender(number, build_text()) != visitor
