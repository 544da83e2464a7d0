"""Each documented limit accepts its maximum, and refuses a value far above it.

The tests of `attachments` and `spreadsheets` try the limits of a photo and of a CSV file.
"""

import json
from uuid import uuid4

import pytest
from django.core.files.uploadedfile import SimpleUploadedFile

from baton.attachments.tests.factories import upload_photo
from baton.console.tests.clients import ConsoleClient, get_form_errors
from baton.conversations.choices import Mode
from baton.webchat.tests.helpers import create_visitor_client, post_message, post_visitor
from baton.whatsapp.tests.factories import BusinessNumberFactory
from baton.whatsapp.tests.webhooks import build_entry, build_text, post_body, post_items
from tests.clients import list_ids
from tests.factories import AiDraftFactory, CustomerFactory

MEGABYTE = 1024 * 1024


def assert_length_limit(send_request, field_name, limit):
    accepted, refused = (send_request({field_name: "é" * count}) for count in (limit, limit * 100))

    assert accepted.status_code in (200, 201)
    assert refused.json()["field_codes"] == {field_name: ["max_length"]}


@pytest.mark.parametrize(
    ("path", "field_name", "limit"),
    [("/messages", "body", 4096), ("/notes", "body", 2000), ("/tasks", "title", 140)],
)
def test_member_text_limit(agent_client, conversation, path, field_name, limit):
    conversation.save_changes(mode=Mode.HUMAN)
    row_ids = {"conversation_id": conversation.id, "customer_id": conversation.customer_id}

    def send_request(fields):
        return agent_client.post(path, {"client_id": uuid4(), **row_ids, **fields})

    assert_length_limit(send_request, field_name, limit)


def test_edited_draft_limit(agent_client):
    path = f"/drafts/{AiDraftFactory().id}/edit"

    assert_length_limit(lambda fields: agent_client.post(path, fields), "body", 4096)


def test_visitor_message_limit(channel):
    client = create_visitor_client(channel)

    def send_request(fields):
        return client.post("/webchat/messages", {"client_id": uuid4(), **fields})

    assert_length_limit(send_request, "body", 4096)


@pytest.mark.parametrize("path", ["/search", "/customers", "/leads"])
def test_search_query_limit(agent_client, path):
    assert_length_limit(lambda query: agent_client.get(path, query), "q", 200)


@pytest.mark.parametrize(("length", "expected_status"), [(1024, 201), (4096, 400)])
def test_whatsapp_caption_limit(agent_client, length, expected_status):
    conversation = post_items(BusinessNumberFactory(), build_text()).conversation
    conversation.save_changes(mode=Mode.HUMAN)
    fields = {
        "conversation_id": conversation.id,
        "client_id": uuid4(),
        "attachment_id": upload_photo(agent_client).json()["id"],
        "body": "é" * length,
    }

    assert agent_client.post("/messages", fields).status_code == expected_status


def test_photo_far_above_5_mb_gets_413(agent_client):
    assert upload_photo(agent_client, bytes(50 * MEGABYTE)).status_code == 413


def test_csv_far_above_10_mb_gets_form_error(supervisor):
    file = SimpleUploadedFile("leads.csv", bytes(50 * MEGABYTE))

    response = ConsoleClient(supervisor).submit_form("import", "leads", file=file)

    assert "larger than 10 MB" in get_form_errors(response)["file"][0]


def test_visitor_message_rate_limit(channel):
    client = create_visitor_client(channel)

    statuses = [post_message(client).status_code for _ in range(90)]

    assert statuses == [201] * 30 + [429] * 60


def test_new_visitor_rate_limit(channel):
    statuses = [post_visitor(channel.external_id).status_code for _ in range(90)]

    assert statuses == [201] * 30 + [429] * 60


@pytest.mark.parametrize(("megabytes", "expected_status"), [(4, 200), (40, 413)])
def test_webhook_body_limit(organization, megabytes, expected_status):
    entry = build_entry(BusinessNumberFactory(), messages=[build_text()])
    body = json.dumps({"entry": [entry]}).encode().ljust(megabytes * MEGABYTE)

    assert post_body(body).status_code == expected_status


def test_page_size_limit(agent_client):
    CustomerFactory.create_batch(101)

    assert len(list_ids(agent_client.get("/customers", {"page_size": 100}))) == 100
    assert agent_client.get("/customers", {"page_size": 10**30}).status_code == 400
