from tests.clients import create_member_client, list_ids
from tests.factories import MembershipFactory


def test_memberships_include_every_organization_of_user(agent, agent_client, other_organization):
    second = MembershipFactory(org=other_organization, user=agent.user)

    assert set(list_ids(agent_client.get("/me/memberships"))) == {str(agent.id), str(second.id)}


def test_memberships_exclude_other_users(agent, agent_client, colleague):
    assert list_ids(agent_client.get("/me/memberships")) == [str(agent.id)]


def test_memberships_exclude_inactive_membership(organization):
    client = create_member_client(MembershipFactory(active=False))

    assert list_ids(client.get("/me/memberships")) == []


def test_membership_names_its_organization(organization, agent_client):
    [membership] = agent_client.get("/me/memberships").json()["results"]

    assert membership["org_name"] == organization.name


def test_inactive_member_is_refused(organization):
    response = create_member_client(MembershipFactory(active=False)).get("/members")

    assert (response.status_code, response.json()["code"]) == (403, "membership_required")


def test_members_include_deactivated_colleague(agent_client):
    former = MembershipFactory(active=False)

    assert str(former.id) in list_ids(agent_client.get("/members"))


def test_malformed_organization_header_is_named_in_error(agent_client):
    response = agent_client.get("/members", headers={"X-Organization-Id": "42"})

    assert list(response.json()["fields"]) == ["X-Organization-Id"]
