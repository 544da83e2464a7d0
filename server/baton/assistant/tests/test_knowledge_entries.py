import pytest

from baton.assistant.models import KnowledgeEntry
from baton.assistant.tests.factories import KnowledgeEntryFactory

FIELDS = {"title": "Returns", "answer": "Within 30 days.", "questions": ["Can I return it?"]}


@pytest.fixture
def entry(organization):
    return KnowledgeEntryFactory()


def test_supervisor_creates_entry(supervisor_client):
    supervisor_client.post("/knowledge-entries", FIELDS)

    assert KnowledgeEntry.objects.values(*FIELDS).get() == FIELDS


def test_update_keeps_omitted_fields(supervisor_client, entry):
    updated = supervisor_client.patch(f"/knowledge-entries/{entry.id}", {"answer": "No."}).json()

    assert (updated["title"], updated["answer"]) == (entry.title, "No.")


def test_supervisor_deletes_entry(supervisor_client, entry):
    supervisor_client.delete(f"/knowledge-entries/{entry.id}")

    assert not KnowledgeEntry.objects.exists()


def test_agent_cannot_create_entry(agent_client):
    assert agent_client.post("/knowledge-entries", FIELDS).status_code == 403


@pytest.mark.parametrize("method", ["patch", "delete"])
def test_agent_cannot_change_entry(agent_client, entry, method):
    response = getattr(agent_client, method)(f"/knowledge-entries/{entry.id}", FIELDS)

    assert response.status_code == 403
