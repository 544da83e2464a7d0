from datetime import UTC, datetime

import pytest

from baton.leads.models import CLOSED_STAGES, Lead, LeadStage
from baton.leads.tests.factories import LeadFactory
from tests.clients import create_member_client, list_event_rows, list_ids
from tests.factories import CustomerFactory, MembershipFactory

WRITE_OPERATIONS = [
    ("post", "/leads"),
    ("patch", "/leads/{id}"),
    ("delete", "/leads/{id}"),
    ("post", "/leads/{id}/convert"),
    ("post", "/leads/{id}/reopen"),
]


def post_lead(client, **fields):
    return client.post("/leads", {"name": "Café Nube"} | fields)


def send_write_request(client, method, path, lead):
    return getattr(client, method)(path.format(id=lead.id), {"name": "Renamed"})


def test_new_lead_defaults_to_stage_new_and_its_creator(supervisor_client, supervisor):
    lead = post_lead(supervisor_client).json()

    assert (lead["stage"], lead["source"], lead["owner_id"]) == (
        "new",
        "manual",
        str(supervisor.id),
    )


def test_typed_phone_and_amount_are_parsed(supervisor_client):
    lead = post_lead(supervisor_client, phone="(55) 5550-0142", value="1.234,50").json()

    assert (lead["phone"], lead["value_cents"]) == ("+525555500142", 123_450)


def test_ambiguous_phone_and_amount_are_both_reported(supervisor_client):
    response = post_lead(supervisor_client, phone="5550-0142", value="1.234")

    expected_codes = {"phone": ["phone_ambiguous"], "value": ["amount_ambiguous"]}
    assert response.json()["field_codes"] == expected_codes


@pytest.mark.parametrize("value_cents", [None, 0, 5_000_000_000])
def test_value_cents_is_writable(supervisor_client, value_cents):
    response = post_lead(supervisor_client, value_cents=value_cents)

    assert response.json()["value_cents"] == value_cents


@pytest.mark.parametrize(
    "fields",
    [
        {"name": " "},
        {"email": "cafe"},
        {"stage": "warm"},
        {"source": "fax"},
        {"value_cents": -1},
        {"value_cents": 10**30},
        {"value": "5", "value_cents": 500},
    ],
)
def test_invalid_lead_names_its_field(supervisor_client, fields):
    assert list(post_lead(supervisor_client, **fields).json()["fields"]) == list(fields)[:1]


def test_inactive_owner_is_refused(supervisor_client):
    response = post_lead(supervisor_client, owner_id=MembershipFactory(active=False).id)

    assert response.json()["field_codes"] == {"owner_id": ["inactive_member"]}


def test_customer_of_other_organization_cannot_be_linked(supervisor_client, other_organization):
    customer = CustomerFactory(org=other_organization)

    assert post_lead(supervisor_client, customer_id=customer.id).status_code == 404


def test_blank_fields_clear_their_values(supervisor_client):
    lead = LeadFactory(phone="+525555500142", email="hola@example.com", value_cents=100)

    supervisor_client.patch(f"/leads/{lead.id}", {"phone": "", "email": "", "value": ""})

    assert Lead.objects.values_list("phone", "email", "value_cents").get() == (None, None, None)


def test_edit_reaches_colleagues_with_omitted_fields_kept(supervisor_client, agent_client):
    lead = LeadFactory(email="hola@example.com", value_cents=100)

    supervisor_client.patch(f"/leads/{lead.id}", {"stage": "contacted"})

    [row] = list_event_rows(agent_client, "lead:updated")
    assert (row["stage"], row["email"], row["value_cents"]) == ("contacted", lead.email, 100)


@pytest.mark.parametrize("stage", CLOSED_STAGES)
@pytest.mark.parametrize("method", ["patch", "delete"])
def test_won_or_lost_lead_is_read_only(supervisor_client, stage, method):
    response = send_write_request(
        supervisor_client, method, "/leads/{id}", LeadFactory(stage=stage)
    )

    assert (response.status_code, response.json()["code"]) == (409, "lead_closed")


@pytest.mark.parametrize("stage", CLOSED_STAGES)
def test_reopening_restores_the_last_open_stage(supervisor_client, stage):
    lead = LeadFactory(stage=LeadStage.QUALIFIED)
    supervisor_client.patch(f"/leads/{lead.id}", {"stage": stage})

    row = supervisor_client.post(f"/leads/{lead.id}/reopen").json()

    assert (row["stage"], row["closed_at"]) == ("qualified", None)


def test_reopening_an_open_lead_changes_nothing(supervisor_client):
    lead = LeadFactory(stage=LeadStage.CONTACTED)

    row = supervisor_client.post(f"/leads/{lead.id}/reopen").json()

    assert (row["stage"], row["revision"]) == ("contacted", 1)


@pytest.mark.parametrize(("method", "path"), WRITE_OPERATIONS)
def test_agent_cannot_write_leads(agent_client, method, path):
    assert send_write_request(agent_client, method, path, LeadFactory()).status_code == 403


@pytest.mark.parametrize("role", ["supervisor", "admin"])
@pytest.mark.parametrize(("method", "path"), WRITE_OPERATIONS)
def test_supervisor_or_admin_writes_leads(request, organization, role, method, path):
    client = create_member_client(request.getfixturevalue(role))

    assert send_write_request(client, method, path, LeadFactory()).status_code in {200, 201, 204}


@pytest.mark.parametrize(
    "query", [{"stage": "won"}, {"q": "CAFE"}, {"q": "5550-0177"}, {"q": "hola@"}]
)
def test_agent_filters_and_searches_leads(agent_client, query):
    lead = LeadFactory(
        name="Café Nube", phone="+525555500177", email="hola@example.com", stage=LeadStage.WON
    )
    LeadFactory(name="Hotel Alameda")

    assert list_ids(agent_client.get("/leads", query)) == [str(lead.id)]


def test_summary_counts_stages_and_totals_values(supervisor_client, other_organization):
    LeadFactory(org=other_organization, value_cents=9)
    for stage, cents in [("new", 100), ("new", None), ("qualified", 20), ("won", 3), ("lost", 4)]:
        post_lead(supervisor_client, stage=stage, value_cents=cents)

    assert supervisor_client.get("/leads/summary").json() == {
        "new": 2,
        "contacted": 0,
        "qualified": 1,
        "won": 1,
        "lost": 1,
        "open_value_cents": 120,
        "won_this_month_cents": 3,
    }


@pytest.mark.time_machine(datetime(2027, 2, 1, 12, tzinfo=UTC))
def test_month_starts_in_the_time_zone_of_the_organization(agent):
    # Midnight in Mexico City is 06:00 UTC.
    for utc_hour, cents in [(5, 100), (6, 20)]:
        closed_at = datetime(2027, 2, 1, utc_hour, tzinfo=UTC)
        LeadFactory(stage=LeadStage.WON, value_cents=cents, closed_at=closed_at)

    assert create_member_client(agent).get("/leads/summary").json()["won_this_month_cents"] == 20
