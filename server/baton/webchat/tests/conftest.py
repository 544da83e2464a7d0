import pytest

from baton.conversations.models import Message
from baton.webchat.tests.helpers import create_visitor_client, post_message


@pytest.fixture
def visitor_client(channel):
    return create_visitor_client(channel)


@pytest.fixture
def visitor_conversation(visitor_client):
    message_id = post_message(visitor_client, "Question").json()["id"]
    return Message.objects.get(id=message_id).conversation
