from unittest.mock import patch

import pytest

from baton.accounts.services.session_tokens import create_session_token
from baton.conversations.tests.helpers import receive_text
from baton.notifications.tasks import process_events
from baton.notifications.tests.helpers import notify_task_due
from baton.organizations.context import open_system_context
from tests.clients import create_token_client
from tests.concurrency import wait_until
from tests.factories import ConversationFactory, MembershipFactory, UserFactory

pytestmark = pytest.mark.django_db(transaction=True)


@pytest.fixture
def token(agent):
    return create_session_token(user=agent.user)


@pytest.fixture
def connect_subscriber(connect_socket, token):
    return lambda **auth: connect_socket({"token": token} | auth, "/notifications")


def test_user_receives_customer_name_and_text(connect_subscriber, organization):
    conversation = ConversationFactory(org=organization, customer__name="Lucía")
    socket = connect_subscriber()

    receive_text(conversation, "Hola")
    process_events(conversation.org_id)

    payload = socket.wait_for_event("notification")
    assert (payload["customer_name"], payload["text"]) == ("Lucía", "Hola")


def test_notification_names_channel_kind(connect_subscriber, organization):
    conversation = ConversationFactory(org=organization, channel__kind="whatsapp")
    socket = connect_subscriber()

    receive_text(conversation)
    process_events(conversation.org_id)

    assert socket.wait_for_event("notification")["channel_kind"] == "whatsapp"


def test_user_receives_notification_of_second_organization(
    connect_subscriber, agent, other_organization
):
    other_membership = MembershipFactory(org=other_organization, user=agent.user)
    socket = connect_subscriber()

    notify_task_due(other_membership)

    assert socket.wait_for_event("notification")["org_id"] == str(other_organization.id)


def test_user_receives_no_notification_of_colleague(connect_subscriber, agent, colleague):
    socket = connect_subscriber()

    notify_task_due(colleague, "Theirs")
    notify_task_due(agent, "Mine")

    assert socket.wait_for_event("notification")["text"] == "Mine"


def test_cursor_of_foreign_organization_is_ignored(connect_subscriber, agent, other_organization):
    socket = connect_subscriber(cursors={str(other_organization.id): 0})

    assert socket.wait_for_event("subscribed") == {"cursors": {str(agent.org_id): 0}}


def test_first_connection_skips_earlier_notifications(connect_subscriber, agent):
    notify_task_due(agent, "Earlier")
    socket = connect_subscriber()

    notify_task_due(agent, "Later")

    assert socket.wait_for_event("notification")["text"] == "Later"


def test_reconnection_resumes_after_cursor(connect_subscriber, agent):
    notify_task_due(agent, "Received")
    notify_task_due(agent, "Missed")

    socket = connect_subscriber(cursors={str(agent.org_id): 1})

    assert socket.wait_for_event("notification")["text"] == "Missed"


def test_notification_arrives_although_broadcast_is_lost(connect_subscriber, agent):
    socket = connect_subscriber()

    with patch("baton.notifications.services.notifications.publish_broadcast"):
        notify_task_due(agent)

    assert socket.wait_for_event("notification")["kind"] == "task_due"


@pytest.mark.parametrize("auth", [{"token": "wrong"}, {"cursors": {"a": "b"}}])
def test_invalid_handshake_is_refused(connect_subscriber, auth):
    assert connect_subscriber(**auth).refusal == "authentication_failed"


def test_user_without_membership_is_refused(connect_subscriber):
    socket = connect_subscriber(token=create_session_token(user=UserFactory()))

    assert socket.refusal == "membership_required"


def test_sign_out_closes_socket(connect_subscriber, token):
    socket = connect_subscriber()

    create_token_client(token).post("/auth/sign-out")

    assert wait_until(lambda: not socket.is_connected)


def test_deactivated_member_is_disconnected_without_notification(connect_subscriber, agent):
    socket = connect_subscriber()

    with open_system_context(agent.org_id):
        agent.save_changes(active=False)
    notify_task_due(agent)

    wait_until(lambda: not socket.is_connected)
    assert socket.list_payloads("notification") == []
