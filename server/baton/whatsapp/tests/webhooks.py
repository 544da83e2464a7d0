"""Builds and posts signed webhooks."""

import hmac
import json
from datetime import timedelta
from uuid import uuid4

from django.utils import timezone

from baton.conversations.models import Message
from baton.whatsapp.tests.factories import APP_SECRET
from tests.clients import ApiClient

WA_ID = "16505550123"


def build_item(message_type, content, *, wa_id=WA_ID, age=timedelta(), **fields):
    item = {
        "id": f"wamid.{uuid4().hex}",
        "timestamp": str(int((timezone.now() - age).timestamp())),
        "type": message_type,
        message_type: content,
    }
    return item | ({"from": wa_id} if wa_id else {}) | fields


def build_text(body="Hello", **options):
    return build_item("text", {"body": body}, **options)


def build_reaction(target_id, emoji, **options):
    return build_item("reaction", {"message_id": target_id, "emoji": emoji}, **options)


def build_edit(target_id, body, **options):
    edit = {"original_message_id": target_id, "message": {"type": "text", "text": {"body": body}}}
    return build_item("edit", edit, **options)


def build_revoke(target_id, **options):
    return build_item("revoke", {"original_message_id": target_id}, **options)


def build_echo(body, **options):
    return build_text(body, **{"wa_id": "525555500100", "to": WA_ID} | options)


def build_status(external_id, status, **fields):
    return {"id": external_id, "status": status, "timestamp": "1750000000", **fields}


def build_entry(number, field="messages", **value):
    metadata = {"phone_number_id": number.channel.external_id}
    change = {"field": field, "value": {"metadata": metadata, **value}}
    return {"id": number.waba_id, "changes": [change]}


def post_body(body, *, app_secret=APP_SECRET):
    signature = hmac.new(app_secret.encode(), body, "sha256").hexdigest()
    return ApiClient().post(
        "/webhooks/whatsapp",
        body,
        content_type="application/json",
        headers={"X-Hub-Signature-256": f"sha256={signature}"},
    )


def post_entries(*entries, **options):
    envelope = {"object": "whatsapp_business_account", "entry": entries}
    return post_body(json.dumps(envelope).encode(), **options)


def post_change(number, field="messages", **value):
    assert post_entries(build_entry(number, field, **value)).status_code == 200


def post_items(number, *items, **value):
    """Post each item in its own webhook, and return the first item's message, if it has one."""
    for item in items:
        post_change(number, messages=[item], **value)
    return Message.objects.filter(external_id=items[0]["id"]).first()


def post_echo(number, item):
    post_change(number, "smb_message_echoes", message_echoes=[item])


def post_and_get_sender(number, item, **value):
    return post_items(number, item, **value).conversation.customer
