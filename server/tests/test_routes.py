"""Checks that hold for every operation in openapi.yaml."""

from dataclasses import dataclass
from uuid import uuid4

import pytest
import yaml
from django.conf import settings
from django.db import connection
from django.test.utils import CaptureQueriesContext

from baton.organizations.context import open_system_context
from tests.clients import create_member_client
from tests.factories import ConversationFactory
from tests.route_samples import FIELD_VALUES, RESOURCE_BY_FIELD, ROW_FACTORIES

SCHEMA = yaml.safe_load((settings.BASE_DIR / "openapi.yaml").read_text())
VALUE_BY_TYPE = {"string": "Customer", "array": [], "boolean": True, "integer": 1}
PUBLIC_PATHS = {
    "/auth/code",
    "/auth/password",
    "/auth/verify",
    "/health",
    "/webchat/visitors",
    "/webchat/widgets/{widget_key}",
}


@dataclass
class Operation:
    method: str
    path: str
    definition: dict

    def __str__(self):
        return f"{self.method} {self.path}"

    @property
    def resource(self):
        return self.path.split("/")[1]

    @property
    def is_organization_call(self):
        return any(
            parameter["in"] == "header" for parameter in self.definition.get("parameters", [])
        )

    @property
    def is_list(self):
        return "results" in resolve_body(self.definition["responses"].get("200"))["properties"]

    @property
    def fields(self):
        """The schema of each required query parameter or body field, by name."""
        body = resolve_body(self.definition.get("requestBody"))
        return {name: body["properties"][name] for name in body.get("required", [])} | {
            parameter["name"]: parameter["schema"]
            for parameter in self.definition.get("parameters", [])
            if parameter["in"] == "query"
            and (parameter.get("required") or parameter["name"] in FIELD_VALUES)
        }

    @property
    def takes_ids(self):
        return "{id}" in self.path or any(name in RESOURCE_BY_FIELD for name in self.fields)

    def send_request(self, client, get_row_id=lambda resource: uuid4(), **options):
        data = {name: build_value(name, schema, get_row_id) for name, schema in self.fields.items()}
        path = self.path.format(id=get_row_id(self.resource)) if "{" in self.path else self.path
        return getattr(client, self.method)(path, data, **options)


def resolve_body(body):
    reference = (body or {}).get("content", {}).get("application/json", {}).get("schema", {})
    name = reference.get("$ref", "").rpartition("/")[2]
    return {"properties": {}} | SCHEMA["components"]["schemas"].get(name, {})


def build_value(name, schema, get_row_id):
    if name in RESOURCE_BY_FIELD:
        return get_row_id(RESOURCE_BY_FIELD[name])
    if name in FIELD_VALUES:
        return FIELD_VALUES[name]
    return schema["enum"][0] if "enum" in schema else VALUE_BY_TYPE[schema["type"]]


def parametrize_operations(predicate):
    operations = [
        Operation(method, path, definition)
        for path, methods in SCHEMA["paths"].items()
        for method, definition in methods.items()
    ]
    return pytest.mark.parametrize("operation", list(filter(predicate, operations)), ids=str)


def create_row(organization, resource):
    with open_system_context(organization.id):
        return ROW_FACTORIES[resource](ConversationFactory())


@pytest.fixture
def client(admin):
    return create_member_client(admin)


@parametrize_operations(lambda operation: operation.path not in PUBLIC_PATHS)
def test_request_without_token_gets_401(anonymous_client, organization, operation):
    headers = {"X-Organization-Id": str(organization.id)}

    assert operation.send_request(anonymous_client, headers=headers).status_code == 401


@parametrize_operations(lambda operation: operation.is_organization_call)
def test_other_organization_in_header_gets_403(client, other_organization, operation):
    headers = {"X-Organization-Id": str(other_organization.id)}

    assert operation.send_request(client, headers=headers).status_code == 403


@parametrize_operations(lambda operation: operation.is_organization_call and operation.takes_ids)
def test_row_id_of_other_organization_gets_404(client, other_organization, operation):
    response = operation.send_request(
        client, lambda resource: create_row(other_organization, resource).id
    )

    assert response.status_code == 404


@parametrize_operations(
    lambda operation: (
        operation.is_organization_call and operation.is_list and not operation.takes_ids
    )
)
def test_list_omits_other_organization(client, other_organization, operation):
    row = create_row(other_organization, operation.resource)

    response = operation.send_request(client)

    assert response.status_code == 200
    assert str(row.id) not in response.text


@parametrize_operations(lambda operation: operation.is_organization_call and operation.is_list)
def test_list_query_count_is_independent_of_page_size(client, conversation, operation):
    def measure_page(new_row_count):
        for _ in range(new_row_count):
            ROW_FACTORIES[operation.resource](conversation)
        with CaptureQueriesContext(connection) as queries:
            response = operation.send_request(client, lambda resource: conversation.id)
        return len(response.json()["results"]), len(queries)

    small_row_count, small_query_count = measure_page(1)
    large_row_count, large_query_count = measure_page(10)

    assert large_row_count > small_row_count
    assert large_query_count == small_query_count
