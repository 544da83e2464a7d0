import hmac

import pytest
from django.core.exceptions import ValidationError

from baton.conversations.models import Channel
from baton.organizations.errors import RoleForbiddenError
from baton.whatsapp import tasks
from baton.whatsapp.errors import CredentialsRefusedError, NumberInUseError
from baton.whatsapp.models import BusinessNumber
from baton.whatsapp.services.numbers import connect_number
from baton.whatsapp.tests.factories import ACCESS_TOKEN, BusinessNumberFactory
from baton.whatsapp.tests.fake_graph import run_delivery, send_reply
from baton.whatsapp.tests.webhooks import post_change
from tests.factories import MembershipFactory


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


@pytest.mark.parametrize("field", [{"phone_number_id": "../me"}, {"access_token": "two\nlines"}])
def test_malformed_credential_is_refused_before_any_call(submit_credentials, graph, field):
    with pytest.raises(ValidationError) as error:
        submit_credentials(**field)

    assert (set(error.value.message_dict), graph.requests) == (set(field), [])


def test_number_of_other_organization_is_refused(submit_credentials, other_organization):
    BusinessNumberFactory(org=other_organization, channel__external_id="123")

    with pytest.raises(NumberInUseError):
        submit_credentials()


def test_supervisor_cannot_connect_number(submit_credentials, supervisor):
    with pytest.raises(RoleForbiddenError):
        submit_credentials(member=supervisor)


def test_expired_token_emails_admins_once(
    number, admin, agent_client, conversation, graph, mailoutbox
):
    for _ in range(2):
        graph.add_error(190)
        reply = send_reply(agent_client, conversation)
        tasks.send_problem_alert(number.org_id, number.channel_id)

    assert reply.failure_reason == "credentials_invalid"
    assert [email.to for email in mailoutbox] == [[admin.user.email]]


def test_alert_uses_language_of_each_admin(
    number, admin, agent_client, conversation, graph, mailoutbox
):
    spanish_admin = MembershipFactory(role=admin.role, user__language="es")
    graph.add_error(190)
    send_reply(agent_client, conversation)

    tasks.send_problem_alert(number.org_id, number.channel_id)

    body_by_address = {address: email.body for email in mailoutbox for address in email.to}
    assert "The access token" in body_by_address[admin.user.email]
    assert "El token de acceso" in body_by_address[spanish_admin.user.email]


def test_retry_after_repair_delivers_once(
    number, agent_client, conversation, graph, submit_credentials
):
    graph.add_error(190)
    reply = send_reply(agent_client, conversation)
    repaired = submit_credentials(phone_number_id=number.channel.external_id)
    graph.requests.clear()

    for _ in range(2):
        agent_client.post(f"/messages/{reply.id}/retry")
        run_delivery(reply)

    assert (repaired.problem, reply.status) == (None, "sent")
    assert [item.headers["Authorization"] for item in graph.requests] == ["Bearer new-access-token"]


def test_failure_detail_omits_access_token(agent_client, conversation, graph):
    graph.add_error(190, f"Malformed access token {ACCESS_TOKEN}")

    assert ACCESS_TOKEN not in send_reply(agent_client, conversation).failure_detail


def test_undecryptable_token_fails_without_call(number, agent_client, conversation, graph):
    number.save_changes(encrypted_access_token="written-under-another-key")

    reply = send_reply(agent_client, conversation)

    assert (reply.failure_reason, graph.requests) == ("credentials_invalid", [])


def test_account_restriction_is_routed_by_entry_id(number):
    post_change(number, "account_update", metadata=None, event="ACCOUNT_RESTRICTION")

    number.refresh_from_db()
    assert number.problem == "account_restricted"
