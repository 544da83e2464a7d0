from functools import partial

import pytest

from baton.customers.models import Customer
from baton.leads.models import LeadStage
from baton.leads.tests.factories import LeadFactory
from baton.whatsapp.tests.factories import BusinessNumberFactory
from baton.whatsapp.tests.webhooks import build_text, post_items
from tests.clients import create_member_client
from tests.concurrency import run_concurrently
from tests.factories import CustomerFactory

PHONE = "+5531988550142"


def convert_lead(client, lead):
    return client.post(f"/leads/{lead.id}/convert").json()


def test_won_lead_is_linked_and_stays_won(supervisor_client):
    row = convert_lead(supervisor_client, LeadFactory(stage=LeadStage.WON))

    assert (row["stage"], row["customer_id"]) == ("won", str(Customer.objects.get().id))


def test_new_customer_has_the_contact_details_of_the_lead(supervisor_client):
    fields = {"name": "Café Nube", "phone": PHONE, "email": "hola@example.com"}

    convert_lead(supervisor_client, LeadFactory(**fields))

    assert Customer.objects.values(*fields).get() == fields


@pytest.mark.parametrize("customer_phone", [PHONE, "+553188550142"])
def test_customer_with_the_same_phone_is_linked(supervisor_client, customer_phone):
    customer = CustomerFactory(phone=customer_phone)

    row = convert_lead(supervisor_client, LeadFactory(phone=PHONE))

    assert row["customer_id"] == str(customer.id)


@pytest.mark.parametrize(
    ("phone", "wa_id"), [(PHONE, "553188550142"), ("+553132550142", "553132550142")]
)
def test_whatsapp_message_after_conversion_joins_the_same_customer(supervisor_client, phone, wa_id):
    lead = supervisor_client.post("/leads", {"name": "Rafael", "phone": phone}).json()
    supervisor_client.post(f"/leads/{lead['id']}/convert")

    post_items(BusinessNumberFactory(), build_text(wa_id=wa_id))

    assert list(Customer.objects.values_list("phone", "wa_id")) == [(phone, wa_id)]


def test_empty_phone_matches_no_customer(supervisor_client):
    CustomerFactory(phone=None)

    convert_lead(supervisor_client, LeadFactory(phone=None))

    assert Customer.objects.count() == 2


def test_web_visitor_who_typed_the_same_phone_is_not_linked(supervisor_client):
    CustomerFactory(phone=PHONE, web_visitor_id="visitor-1")

    convert_lead(supervisor_client, LeadFactory(phone=PHONE))

    assert Customer.objects.count() == 2


def test_second_conversion_changes_nothing(supervisor_client):
    lead = LeadFactory()
    first_row = convert_lead(supervisor_client, lead)

    assert convert_lead(supervisor_client, lead) == first_row


def test_lost_lead_is_not_converted(supervisor_client):
    lead = LeadFactory(stage=LeadStage.LOST)

    assert convert_lead(supervisor_client, lead)["code"] == "lead_closed"


@pytest.mark.django_db(transaction=True)
def test_concurrent_conversions_of_one_phone_create_one_customer(organization, supervisor):
    leads = LeadFactory.create_batch(4, org=organization, phone=PHONE)

    rows = run_concurrently(
        *[partial(convert_lead, create_member_client(supervisor), lead) for lead in leads]
    )

    assert len({row["customer_id"] for row in rows}) == 1
