import httpx
import pytest

from baton.conversations.choices import Mode
from baton.whatsapp import graph as graph_module
from baton.whatsapp.tests.factories import BusinessNumberFactory
from baton.whatsapp.tests.fake_graph import FakeGraph
from baton.whatsapp.tests.webhooks import build_text, post_items


@pytest.fixture(autouse=True)
def graph(monkeypatch):
    fake_graph = FakeGraph()
    client = httpx.Client(transport=httpx.MockTransport(fake_graph.handle_request))
    monkeypatch.setattr(graph_module, "get_http_client", lambda: client)
    return fake_graph


@pytest.fixture
def number(organization):
    return BusinessNumberFactory(org=organization)


@pytest.fixture
def conversation(number):
    """A conversation in human mode, whose customer has just written."""
    conversation = post_items(number, build_text()).conversation
    conversation.save_changes(mode=Mode.HUMAN)
    return conversation


@pytest.fixture
def fetch_message(agent_client):
    """Return a message as the app reads it."""

    def fetch_message(message):
        page = agent_client.get("/messages", {"conversation_id": message.conversation_id}).json()
        return next(row for row in page["results"] if row["id"] == str(message.id))

    return fetch_message
