"""Replaces parts of valid webhooks with arbitrary JSON. After a 5xx, Meta repeats one for days."""

import copy
import json
import time

import pytest
from hypothesis import given, strategies

from baton.whatsapp.tests.webhooks import (
    WA_ID,
    build_entry,
    build_status,
    build_text,
    post_body,
    post_items,
)
from dev.sample_data.whatsapp.items import MESSAGE_BUILDERS, UPDATE_BUILDERS, build_item
from tests.clients import list_event_rows
from tests.fuzzing import boundary_values, configure_fuzzing, json_values, roll_back_example


@pytest.fixture
def envelopes(number, conversation):
    """One valid webhook of each kind."""
    target_id = conversation.messages.get().external_id
    contacts = [{"wa_id": WA_ID, "user_id": "US.1", "profile": {"name": "Ada", "username": "ada"}}]
    items = [
        build_item(name, timestamp=time.time(), text="16505550199", target_id=target_id)
        | {"id": f"wamid.{name}", "from": WA_ID, "to": WA_ID}
        for name in [*MESSAGE_BUILDERS, *UPDATE_BUILDERS]
    ]
    error = {"code": 131026, "title": "Undeliverable", "error_data": {"details": "No account"}}
    status = build_status(target_id, "failed", errors=[error], biz_opaque_callback_data="")
    entries = [
        *(build_entry(number, contacts=contacts, messages=[item]) for item in items),
        build_entry(number, statuses=[status]),
        build_entry(number, "smb_message_echoes", message_echoes=items[:1]),
        build_entry(number, "account_update", event="ACCOUNT_RESTRICTION", ban_info={}),
    ]
    return [{"entry": [entry]} for entry in entries]


@pytest.fixture
def check_body(agent_client):
    """Require a response below 500, and that the app can still read whatever was stored."""

    def check_body(body):
        with roll_back_example():
            assert post_body(body).status_code in (200, 400)
            assert agent_client.get("/events", {"after": 0}).status_code == 200

    return check_body


def list_nested_keys(container):
    """Yield (container, key) for every value nested in `container`."""
    for key in container if isinstance(container, dict) else range(len(container)):
        if isinstance(container[key], dict | list):
            yield from list_nested_keys(container[key])
        yield container, key


@configure_fuzzing(example_count=150)
@given(data=strategies.data())
def test_mutated_webhook_causes_no_server_error(envelopes, check_body, data):
    envelope = copy.deepcopy(data.draw(strategies.sampled_from(envelopes)))
    nested_keys = list(list_nested_keys(envelope))
    indexes = strategies.lists(strategies.integers(0, len(nested_keys) - 1), min_size=1, max_size=3)
    for index in data.draw(indexes):
        container, key = nested_keys[index]
        container[key] = data.draw(boundary_values | json_values, label=str(key))

    check_body(json.dumps(envelope).encode())


@configure_fuzzing(example_count=30)
@given(body=strategies.binary() | json_values.map(lambda value: json.dumps(value).encode()))
def test_arbitrary_body_causes_no_server_error(check_body, body):
    check_body(body)


@pytest.mark.parametrize("timestamp", ["0001-01-01T00:00:00+14:00", "9999-12-31T23:59:59-14:00"])
def test_message_with_out_of_range_timestamp_is_readable(number, agent_client, timestamp):
    post_items(number, build_text("Hello", timestamp=timestamp))

    assert [row["body"] for row in list_event_rows(agent_client, "message:new")] == ["Hello"]
