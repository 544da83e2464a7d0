import hmac

import pytest
from django.core.exceptions import ValidationError

from baton.conversations.models import Channel
from baton.organizations.errors import RoleForbiddenError
from baton.whatsapp.errors import CredentialsRefusedError, NumberInUseError
from baton.whatsapp.models import BusinessNumber
from baton.whatsapp.services.numbers import connect_number
from baton.whatsapp.tests.factories import BusinessNumberFactory
from baton.whatsapp.tests.fake_graph import run_delivery, send_reply


@pytest.fixture
def submit_credentials(admin, graph):
    def submit_credentials(**overrides):
        graph.add_json(display_phone_number="+52 55 5550 0100", verified_name="Casa Verde")
        graph.add_json(success=True)
        fields = {
            "member": admin,
            "label": "Sales",
            "phone_number_id": "123",
            "waba_id": "456",
            "access_token": "new-access-token",
            "app_secret": "new-app-secret",
        }
        return connect_number(**fields | overrides)

    return submit_credentials


def test_connecting_subscribes_app_to_account(submit_credentials, graph):
    submit_credentials()

    assert graph.requests[-1].url.path.endswith("/456/subscribed_apps")


def test_connecting_proves_app_secret_to_meta(submit_credentials, graph):
    submit_credentials()

    expected = hmac.new(b"new-app-secret", b"new-access-token", "sha256").hexdigest()
    assert {request.url.params["appsecret_proof"] for request in graph.requests} == {expected}


def test_secrets_are_encrypted_at_rest(submit_credentials):
    submit_credentials()

    row = str(BusinessNumber.objects.values().get())
    assert "new-access-token" not in row
    assert "new-app-secret" not in row


def test_refused_token_creates_no_channel(submit_credentials, graph):
    graph.add_error(190)

    with pytest.raises(CredentialsRefusedError):
        submit_credentials()

    assert not Channel.objects.exists()


@pytest.mark.parametrize(
    "overrides", [{"phone_number_id": "../me"}, {"access_token": "two\nlines"}]
)
def test_malformed_credential_is_refused_before_any_call(submit_credentials, graph, overrides):
    with pytest.raises(ValidationError) as error:
        submit_credentials(**overrides)

    assert (set(error.value.message_dict), graph.requests) == (set(overrides), [])


def test_number_of_other_organization_is_refused(submit_credentials, other_organization):
    BusinessNumberFactory(org=other_organization, channel__external_id="123")

    with pytest.raises(NumberInUseError):
        submit_credentials()


def test_supervisor_cannot_connect_number(submit_credentials, supervisor):
    with pytest.raises(RoleForbiddenError):
        submit_credentials(member=supervisor)


def test_reconnecting_clears_problem(number, submit_credentials):
    number.save_changes(problem="credentials_invalid")

    assert submit_credentials(phone_number_id=number.channel.external_id).problem is None


def test_retry_after_repair_delivers_once(
    number, agent_client, conversation, graph, submit_credentials
):
    graph.add_error(190)
    reply = send_reply(agent_client, conversation)
    submit_credentials(phone_number_id=number.channel.external_id)
    graph.requests.clear()

    for _ in range(2):
        agent_client.post(f"/messages/{reply.id}/retry")
        run_delivery(reply)

    assert [item.headers["Authorization"] for item in graph.requests] == ["Bearer new-access-token"]
