from baton.whatsapp import tasks
from baton.whatsapp.tests.factories import ACCESS_TOKEN
from baton.whatsapp.tests.fake_graph import send_reply
from baton.whatsapp.tests.webhooks import post_change
from tests.factories import MembershipFactory


def test_expired_token_fails_reply(agent_client, conversation, graph):
    graph.add_error(190)

    assert send_reply(agent_client, conversation).failure_reason == "credentials_invalid"


def test_expired_token_emails_admins_once(
    number, admin, agent_client, conversation, graph, mailoutbox
):
    for _ in range(2):
        graph.add_error(190)
        send_reply(agent_client, conversation)
        tasks.send_problem_alert(number.org_id, number.channel_id)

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
