from datetime import timedelta

import pytest
from django.utils import timezone

from tests.clients import list_ids
from tests.factories import MessageFactory


@pytest.fixture
def message_ids(conversation):
    """Oldest first. The middle three have one timestamp, as WhatsApp messages of one second do."""
    now = timezone.now()
    return [
        str(MessageFactory(conversation=conversation, created_at=now - timedelta(days=days)).id)
        for days in (5, 4, 3, 3, 3, 2, 1)
    ]


def fetch_all_ids(client, **query):
    response = client.get("/messages", {"page_size": 2, **query})
    ids = list_ids(response)
    while next_url := response.json()["next"]:
        response = client.get(next_url)
        ids += list_ids(response)
    return ids


def test_until_id_pages_backwards_from_message(agent_client, conversation, message_ids):
    ids = fetch_all_ids(agent_client, conversation_id=conversation.id, until_id=message_ids[3])

    assert ids == message_ids[3::-1]


def test_after_id_pages_forwards_from_next_message(agent_client, conversation, message_ids):
    ids = fetch_all_ids(agent_client, conversation_id=conversation.id, after_id=message_ids[3])

    assert ids == message_ids[4:]


@pytest.mark.parametrize("name", ["until_id", "after_id"])
def test_message_of_other_conversation_gets_404(agent_client, conversation, name):
    query = {"conversation_id": conversation.id, name: MessageFactory().id}

    assert agent_client.get("/messages", query).status_code == 404
