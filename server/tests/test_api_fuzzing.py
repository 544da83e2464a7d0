"""Schemathesis against openapi.yaml: no 5xx, and no response that breaks the schema."""

import json
from contextlib import contextmanager

import pytest
import schemathesis
from django.conf import settings
from django.core.handlers.wsgi import WSGIHandler
from django.core.signals import request_finished, request_started
from django.db import close_old_connections
from django.utils.http import urlsafe_base64_encode
from hypothesis import given, strategies
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi import checks

from baton.accounts.services.session_tokens import create_session_token
from baton.common.pagination import encode_cursor
from baton.conversations.choices import Mode
from baton.webchat.tests.helpers import post_message, post_visitor
from tests.clients import create_token_client, suspend_context
from tests.fuzzing import boundary_values, configure_fuzzing, roll_back_example
from tests.route_samples import RESOURCE_BY_FIELD, ROW_FACTORIES

SCHEMA = schemathesis.openapi.from_path(settings.BASE_DIR / "openapi.yaml")
SCHEMA.app = WSGIHandler()
OPERATIONS = [result.ok() for result in SCHEMA.get_all_operations()]
CHECKS = [
    not_a_server_error,
    checks.status_code_conformance,
    checks.content_type_conformance,
    checks.response_schema_conformance,
]

cursors = strategies.builds(
    encode_cursor,
    strategies.datetimes(timezones=strategies.none() | strategies.timezones()),
    strategies.uuids(),
) | strategies.binary(max_size=40).map(urlsafe_base64_encode)


@contextmanager
def keep_connection_open():
    """As Django's test client does: closing the connection would end the test's transaction."""
    for signal in (request_started, request_finished):
        signal.disconnect(close_old_connections)
    try:
        yield
    finally:
        for signal in (request_started, request_finished):
            signal.connect(close_old_connections)


def create_session(operation, member, conversation):
    """Return a token for `operation`, and the id of an existing row for each parameter name."""
    if operation.path.startswith("/webchat"):
        widget_key = conversation.channel.external_id
        token = post_visitor(widget_key).json()["token"]
        message = post_message(create_token_client(token)).json()
        return token, {"id": message["id"], "widget_key": widget_key}

    conversation.save_changes(mode=Mode.HUMAN)
    resources = RESOURCE_BY_FIELD | {"id": operation.path.split("/")[1], "owner_id": "members"}
    row_ids = {
        name: ROW_FACTORIES[resource](conversation).id
        for name, resource in resources.items()
        if resource in ROW_FACTORIES
    }
    row_ids |= {"conversation_id": conversation.id, "customer_id": conversation.customer_id}
    return create_session_token(user=member.user), row_ids


def insert_row_ids(case, row_ids):
    """A generated id would end every request at a 404."""
    for values in (case.path_parameters, case.query, case.body):
        if isinstance(values, dict):
            values.update({name: str(row_ids[name]) for name in values if name in row_ids})


def draw_overrides(case, data):
    """Return request options with values that the schema's generators do not reach."""
    if "cursor" in (case.query or {}):
        return {"params": {"cursor": data.draw(cursors)}}
    is_json_object = case.media_type == "application/json" and isinstance(case.body, dict)
    if is_json_object and case.body and data.draw(strategies.booleans()):
        name = data.draw(strategies.sampled_from(sorted(case.body)))
        return {"data": json.dumps(case.body | {name: data.draw(boundary_values)})}
    return {}


@pytest.mark.parametrize("operation", OPERATIONS, ids=lambda operation: operation.label)
def test_generated_request_gets_documented_response(operation, admin, conversation):
    token, row_ids = create_session(operation, admin, conversation)
    headers = {"Authorization": f"Bearer {token}", "X-Organization-Id": str(admin.org_id)}

    @configure_fuzzing(example_count=6)
    @given(
        strategies.one_of(map(operation.as_strategy, schemathesis.GenerationMode)),
        strategies.data(),
    )
    def check_case(case, data):
        insert_row_ids(case, row_ids)
        overrides = draw_overrides(case, data)
        with roll_back_example(), suspend_context():
            case.call_and_validate(headers=headers, checks=CHECKS, **overrides)

    with keep_connection_open():
        check_case()
