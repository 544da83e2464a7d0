import pytest

from baton.notifications.models import DeviceToken
from tests.clients import create_member_client, list_ids


def register_device(client, **changes):
    return client.post("/device-tokens", {"token": "a1b2", "platform": "ios"} | changes)


def test_registration_names_user_and_organization(agent_client, agent):
    device = register_device(agent_client).json()

    assert (device["user_id"], device["org_id"]) == (str(agent.user_id), str(agent.org_id))


def test_new_token_replaces_token_of_same_session(agent_client):
    register_device(agent_client, token="old")

    register_device(agent_client, token="new")

    assert DeviceToken.objects.get().token == "new"


def test_token_moves_to_next_user_of_device(agent_client, colleague):
    register_device(agent_client)

    register_device(create_member_client(colleague))

    assert DeviceToken.objects.get().session.user_id == colleague.user_id


def test_sign_out_deletes_only_own_device_token(agent_client, agent):
    register_device(agent_client, token="phone")
    register_device(create_member_client(agent), token="tablet")

    agent_client.post("/auth/sign-out")

    assert DeviceToken.objects.get().token == "tablet"


def test_member_deletes_own_device_token(agent_client):
    device_id = register_device(agent_client).json()["id"]

    agent_client.delete(f"/device-tokens/{device_id}")

    assert not DeviceToken.objects.exists()


def test_deleting_device_token_of_colleague_gets_404(agent_client, supervisor_client):
    device_id = register_device(agent_client).json()["id"]

    assert supervisor_client.delete(f"/device-tokens/{device_id}").status_code == 404


def test_list_omits_device_token_of_colleague(agent_client, supervisor_client):
    register_device(agent_client)

    assert list_ids(supervisor_client.get("/device-tokens")) == []


@pytest.mark.parametrize(
    "changes", [{"token": ""}, {"token": "a" * 513}, {"platform": "web"}, {"language": "../en"}]
)
def test_invalid_field_is_named(agent_client, changes):
    assert register_device(agent_client, **changes).json()["fields"].keys() == changes.keys()
