from datetime import timedelta

from django.utils import timezone

from baton.conversations.tests.helpers import post_action, post_message, receive_text
from baton.customers.services import create_customer
from baton.events.tasks import delete_expired_events
from baton.organizations.context import open_system_context


def list_all_events(client):
    events, url = [], "/events?after=0"
    while url:
        page = client.get(url).json()
        events += page["results"]
        url = page["next"]
    return events


def test_catch_up_returns_every_event_once_in_order(organization, agent_client):
    with open_system_context(organization.id):
        customer_ids = [str(create_customer().id) for _ in range(300)]

    assert [event["row_id"] for event in list_all_events(agent_client)] == customer_ids


def test_events_carry_rows_equal_to_fresh_load(agent_client, supervisor_client, conversation):
    receive_text(conversation)
    post_action(supervisor_client, conversation, "take-control")
    post_message(supervisor_client, conversation)
    post_action(supervisor_client, conversation, "close")
    expected_rows = {
        row["id"]: row
        for path in ("/conversations", "/messages", "/mode-changes")
        for row in agent_client.get(path, {"conversation_id": conversation.id}).json()["results"]
    }

    rows = {event["row_id"]: event["row"] for event in list_all_events(agent_client)}

    assert rows == expected_rows


def test_event_of_deleted_row_has_null_row(organization, agent_client):
    with open_system_context(organization.id):
        create_customer().delete()

    assert [event["row"] for event in list_all_events(agent_client)] == [None]


def test_request_without_cursor_returns_only_latest_sequence(agent_client, conversation):
    receive_text(conversation)

    page = agent_client.get("/events").json()

    assert page == {"results": [], "next": None, "latest_sequence": 2}


def test_expired_cursor_gets_410(agent_client, conversation, time_machine):
    receive_text(conversation)
    time_machine.move_to(timezone.now() + timedelta(days=8))
    delete_expired_events()

    assert agent_client.get("/events?after=0").status_code == 410


def test_cursor_ahead_of_log_gets_410(agent_client):
    assert agent_client.get("/events?after=5").status_code == 410
