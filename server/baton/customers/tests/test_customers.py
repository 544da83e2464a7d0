import pytest

from baton.customers.models import Customer
from tests.clients import list_event_rows, list_ids
from tests.factories import CustomerFactory


@pytest.fixture
def customer(organization):
    return CustomerFactory(name="Lucía Fernández", phone="+525555500142", email="lf@example.com")


def patch_customer(client, customer, **changes):
    return client.patch(f"/customers/{customer.id}", changes)


def test_agent_edits_name_email_and_tags(agent_client, customer):
    changes = {"name": "Lucía F.", "email": "lucia@example.com", "tags": ["indoor"]}

    patch_customer(agent_client, customer, **changes)

    assert Customer.objects.values(*changes).get() == changes


def test_edit_cannot_change_phone_or_channel_identifiers(agent_client, customer):
    row = patch_customer(agent_client, customer, phone="+525555500199", wa_id="52555550").json()

    assert (row["phone"], row["wa_id"]) == ("+525555500142", None)


def test_edit_reaches_colleagues_as_an_event(agent_client, customer):
    row = patch_customer(agent_client, customer, name="Lu").json()

    assert list_event_rows(agent_client, "customer:updated") == [row]


def test_blank_email_is_stored_as_null(agent_client, customer):
    assert patch_customer(agent_client, customer, email=" ").json()["email"] is None


def test_tags_that_differ_in_case_are_stored_once(agent_client, customer):
    response = patch_customer(agent_client, customer, tags=["VIP", " vip ", "indoor"])

    assert response.json()["tags"] == ["VIP", "indoor"]


def test_tag_changes_of_two_members_combine(agent_client, supervisor_client):
    customer = CustomerFactory(tags=["indoor", "wholesale"])

    patch_customer(agent_client, customer, added_tags=["VIP"], removed_tags=["indoor"])
    response = patch_customer(supervisor_client, customer, added_tags=["outdoor"])

    assert response.json()["tags"] == ["wholesale", "VIP", "outdoor"]


@pytest.mark.parametrize(
    ("changes", "expected_tags"),
    [
        ({"added_tags": ["vip"]}, ["VIP"]),
        ({"removed_tags": ["vip"]}, []),
        ({"added_tags": ["vip"], "removed_tags": ["VIP"]}, ["vip"]),
    ],
)
def test_tag_changes_ignore_case(agent_client, changes, expected_tags):
    customer = CustomerFactory(tags=["VIP"])

    assert patch_customer(agent_client, customer, **changes).json()["tags"] == expected_tags


def test_added_tag_beyond_the_limit_is_refused(agent_client):
    customer = CustomerFactory(tags=[str(index) for index in range(20)])

    response = patch_customer(agent_client, customer, added_tags=["VIP"])

    assert response.json()["field_codes"] == {"tags": ["too_many_tags"]}


@pytest.mark.parametrize(
    "changes",
    [
        {"name": "x" * 201},
        {"email": "lucia"},
        {"tags": ["x" * 41]},
        {"tags": [""]},
        {"tags": [str(index) for index in range(21)]},
        {"tags": "vip"},
    ],
)
def test_invalid_edit_names_its_field(agent_client, customer, changes):
    response = patch_customer(agent_client, customer, **changes)

    assert response.json()["fields"].keys() == changes.keys()


def test_tag_suggestions_are_ordered_by_use(agent_client):
    CustomerFactory(tags=["indoor", "wholesale"])
    CustomerFactory(tags=["wholesale"])

    assert agent_client.get("/customers/tags").json() == {"tags": ["wholesale", "indoor"]}


def test_tag_suggestions_omit_other_organization(agent_client, other_organization):
    CustomerFactory(org=other_organization, tags=["gravel"])

    assert agent_client.get("/customers/tags").json() == {"tags": []}


@pytest.mark.parametrize("query", ["LUCIA", "(55) 5550-0142", "lf@example"])
def test_query_matches_name_phone_or_email(agent_client, customer, query):
    CustomerFactory(name="Tom Becker")

    assert list_ids(agent_client.get("/customers", {"q": query})) == [str(customer.id)]


def test_query_matches_whatsapp_spelling_of_phone(agent_client):
    customer = CustomerFactory(phone="+5531988550142", wa_id="553188550142")

    response = agent_client.get("/customers", {"q": "+55 31 8855-0142"})

    assert list_ids(response) == [str(customer.id)]


def test_created_customer_has_an_e164_phone(agent_client):
    response = agent_client.post("/customers", {"name": "Tom", "phone": "(55) 5550-0177"})

    assert response.json()["phone"] == "+525555500177"


def test_second_customer_with_the_same_phone_is_refused(agent_client, customer):
    response = agent_client.post("/customers", {"name": "Lu", "phone": "55 5550 0142"})

    assert (response.status_code, response.json()["code"]) == (409, "customer_exists")
