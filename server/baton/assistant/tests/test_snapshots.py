from baton.assistant.selectors.snapshots import get_knowledge_snapshot
from baton.assistant.tests.helpers import KNOWN_QUESTION
from baton.organizations.context import open_system_context


def test_changed_answer_is_used_at_once(supervisor_client, entry, request_draft):
    request_draft(KNOWN_QUESTION)

    supervisor_client.patch(f"/knowledge-entries/{entry.id}", {"answer": "Until 20:00."})

    assert request_draft(KNOWN_QUESTION).body == "Until 20:00."


def test_unchanged_knowledge_reuses_snapshot(entry):
    assert get_knowledge_snapshot() is get_knowledge_snapshot()


def test_snapshot_omits_other_organization(entry, other_organization):
    get_knowledge_snapshot()

    with open_system_context(other_organization.id):
        assert get_knowledge_snapshot().entries == ()
