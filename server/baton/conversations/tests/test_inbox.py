from datetime import timedelta

import pytest
from django.utils import timezone

from tests.clients import list_ids
from tests.factories import ConversationFactory


@pytest.fixture
def inbox(agent, colleague):
    """Creates conversations oldest first. Each customer's name states its distinguishing field."""
    now = timezone.now()
    for name, fields in {
        "long wait": {"waiting_since": now - timedelta(hours=2)},
        "short wait": {"waiting_since": now - timedelta(hours=1)},
        "own": {"assignee": agent},
        "unassigned": {"assignee": None},
        "draft": {"has_pending_draft": True},
        "human": {"mode": "human"},
        "closed": {"status": "closed", "assignee": agent, "waiting_since": now},
    }.items():
        ConversationFactory(customer__name=name, **{"assignee": colleague} | fields)


@pytest.mark.usefixtures("inbox")
@pytest.mark.parametrize(
    ("query", "expected_names"),
    [
        ("filter=all", ["human", "draft", "unassigned", "own", "short wait", "long wait"]),
        ("filter=mine", ["own"]),
        ("filter=unassigned", ["unassigned"]),
        ("filter=pending_drafts", ["draft"]),
        ("filter=needs_reply", ["long wait", "short wait"]),
        ("filter=all&mode=human", ["human"]),
        ("filter=mine&status=closed", ["closed"]),
        ("filter=mine&mode=&status=&customer_id=", ["own"]),
    ],
)
def test_query_selects_conversations(agent_client, query, expected_names):
    rows = agent_client.get(f"/conversations?{query}").json()["results"]

    assert [row["customer_name"] for row in rows] == expected_names


@pytest.mark.usefixtures("inbox")
def test_counts_cover_open_conversations(agent_client):
    counts = agent_client.get("/conversations/counts").json()

    assert counts == {"mine": 1, "unassigned": 1, "all": 6, "pending_drafts": 1, "needs_reply": 2}


def test_customer_history_includes_closed_conversations(agent_client, conversation):
    closed = ConversationFactory(status="closed")

    response = agent_client.get("/conversations", {"customer_id": closed.customer_id})

    assert list_ids(response) == [str(closed.id)]


def test_pages_cover_rows_with_equal_timestamps(agent_client):
    conversations = ConversationFactory.create_batch(5, last_message_at=timezone.now())

    listed_ids, url = [], "/conversations?page_size=2"
    while url:
        response = agent_client.get(url)
        listed_ids += list_ids(response)
        url = response.json()["next"]

    assert listed_ids == [str(conversation.id) for conversation in reversed(conversations)]


@pytest.mark.parametrize(
    ("name", "value"),
    [("filter", "x"), ("customer_id", "x"), ("page_size", "101"), ("cursor", "x")],
)
def test_invalid_parameter_is_named_in_error(agent_client, name, value):
    assert list(agent_client.get("/conversations", {name: value}).json()["fields"]) == [name]


def test_next_page_skips_nothing_after_earlier_row_leaves_list(agent_client):
    older, newer = ConversationFactory.create_batch(2, last_message_at=timezone.now())
    next_url = agent_client.get("/conversations?filter=all&page_size=1").json()["next"]

    newer.save_changes(status="closed")

    assert list_ids(agent_client.get(next_url)) == [str(older.id)]
