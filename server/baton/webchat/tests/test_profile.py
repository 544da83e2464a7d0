import pytest

from baton.customers.models import Customer
from baton.customers.selectors import find_customer_by_phone
from baton.webchat.tests.helpers import list_message_values
from tests.factories import ConversationFactory, CustomerFactory, MessageFactory

PHONE = "+525555550142"


def patch_profile(client, **fields):
    return client.patch("/webchat/profile", fields)


def test_profile_is_stored_with_phone_in_e164(visitor_client):
    patch_profile(visitor_client, name="Nara Lima", email="nara@example.com", phone="55 5555 0142")

    stored = Customer.objects.values_list("name", "email", "phone").get()
    assert stored == ("Nara Lima", "nara@example.com", PHONE)


def test_omitted_field_is_unchanged(visitor_client):
    patch_profile(visitor_client, email="nara@example.com")

    assert Customer.objects.get().name == "Nara"


def test_blank_value_clears_field(visitor_client):
    patch_profile(visitor_client, phone=PHONE)
    patch_profile(visitor_client, phone="")

    assert Customer.objects.get().phone is None


@pytest.mark.parametrize("fields", [{"phone": "12"}, {"email": "nara@"}, {"name": "x" * 201}])
def test_invalid_value_is_reported_on_its_field(visitor_client, fields):
    assert patch_profile(visitor_client, **fields).json()["fields"].keys() == fields.keys()


def test_typed_contact_gives_no_access_to_matching_customer(visitor_client, channel):
    owner = CustomerFactory(phone=PHONE, email="nara@example.com")
    MessageFactory(conversation=ConversationFactory(customer=owner, channel=channel))

    patch_profile(visitor_client, phone=owner.phone, email=owner.email)

    assert list_message_values(visitor_client, "body") == []


def test_typed_phone_does_not_identify_customer(visitor_client):
    patch_profile(visitor_client, phone=PHONE)

    assert find_customer_by_phone(phone=PHONE) is None
