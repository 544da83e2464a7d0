"""Each check of the fault run detects its own violation, and no other."""

import copy

import pytest

from bench.faults import checks
from bench.faults.ledger import Ledger


def build_message(message_id, **fields):
    return {
        "id": message_id,
        "conversation_id": "conversation",
        "direction": "outbound",
        "author_kind": "member",
        "status": "read",
        "body": f"{message_id} [alpha/1/1]",
    } | fields


def append_event(snapshot, event_type, resource, row):
    event = {"type": event_type, "resource": resource, "row_id": row["id"], "row": row}
    snapshot.events.append(event | {"sequence": len(snapshot.events) + 1})


def list_failed_checks(snapshot):
    return [check for check in checks.CHECKS.values() if check(snapshot)]


@pytest.fixture
def snapshot():
    messages = {message_id: build_message(message_id) for message_id in ["first", "second"]}
    conversation = {"id": "conversation", "channel_kind": "whatsapp"}
    snapshot = checks.Snapshot(
        organization_name="alpha",
        ledger=Ledger(outbound_texts=[message["body"] for message in messages.values()]),
        tables={"messages": messages, "conversations": {"conversation": conversation}},
        events=[],
        delivered_ids=list(messages),
        received_row_ids=set(messages),
        foreign_row_ids={"foreign"},
        client_states=[],
    )
    for message in messages.values():
        append_event(snapshot, "message:new", "messages", message)
    return snapshot


def test_consistent_snapshot_has_no_violation(snapshot):
    assert list_failed_checks(snapshot) == []


def test_acknowledged_text_without_row_is_lost(snapshot):
    snapshot.ledger.inbound_texts.append("Hello")

    assert list_failed_checks(snapshot) == [checks.count_lost_messages]


def test_reply_without_graph_call_is_lost(snapshot):
    snapshot.delivered_ids.pop()

    assert list_failed_checks(snapshot) == [checks.count_lost_messages]


def test_second_graph_call_is_duplicate(snapshot):
    snapshot.delivered_ids.append("second")

    assert list_failed_checks(snapshot) == [checks.count_duplicates]


def test_reversed_graph_calls_are_out_of_order(snapshot):
    snapshot.delivered_ids.reverse()

    assert list_failed_checks(snapshot) == [checks.count_reordered_deliveries]


def test_queued_message_is_stuck(snapshot):
    snapshot.messages[0]["status"] = "queued"

    assert list_failed_checks(snapshot) == [checks.count_queued_messages]


def test_sent_status_after_read_receipt_is_regression(snapshot):
    snapshot.ledger.read_message_ids.add("first")
    snapshot.messages[0]["status"] = "sent"

    assert list_failed_checks(snapshot) == [checks.count_regressed_statuses]


def test_draft_after_change_to_human_mode_is_counted(snapshot):
    row = {"id": "row", "conversation_id": "conversation"}
    append_event(snapshot, "mode:changed", "mode_changes", row | {"to_mode": "human"})
    append_event(snapshot, "draft:pending", "drafts", row)

    assert list_failed_checks(snapshot) == [checks.count_ai_replies_after_takeover]


def test_event_of_other_organization_is_foreign(snapshot):
    snapshot.received_row_ids.add("foreign")

    assert list_failed_checks(snapshot) == [checks.count_foreign_rows]


def test_text_of_other_organization_is_foreign(snapshot):
    snapshot.tables["conversations"]["conversation"]["last_message_preview"] = "[beta/2/1]"

    assert list_failed_checks(snapshot) == [checks.count_foreign_rows]


def test_client_with_stale_row_has_diverged(snapshot):
    client_tables = copy.deepcopy(snapshot.tables)
    client_tables["messages"]["first"]["status"] = "sent"
    snapshot.client_states.append((client_tables, snapshot.tables))

    assert list_failed_checks(snapshot) == [checks.count_diverged_clients]
