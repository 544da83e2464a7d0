from datetime import timedelta

import pytest
from django.utils import timezone

from baton.whatsapp.tests.fake_graph import send_reply
from baton.whatsapp.tests.webhooks import build_item, build_text, post_items

ORDER_ITEM = {"product_retailer_id": "pot-3", "quantity": 2, "item_price": 30, "currency": "USD"}
CONTACT_CARD = {"name": {"first_name": "Eva"}, "phones": [{"phone": "+1 555"}]}
FORM_REPLY = {"response_json": '{"flow_token": "secret", "sizes": ["S", "M"]}'}


@pytest.mark.parametrize(
    ("message_type", "content", "expected_kind", "expected_body"),
    [
        ("text", {"body": "*olá*"}, "text", "*olá*"),
        ("text", {"body": "a\0b\ud83d"}, "text", "ab?"),
        pytest.param("text", {"body": "🌿" * 4096}, "text", "🌿" * 4096, id="4096 emoji"),
        ("image", {"id": "1", "caption": "Cracked"}, "image", "Cracked"),
        ("audio", {"id": "1", "voice": True}, "voice", ""),
        ("audio", {"id": "1", "voice": False}, "audio", ""),
        ("video", {"id": "1"}, "video", ""),
        ("sticker", {"id": "1"}, "sticker", ""),
        ("document", {"id": "1", "filename": "a.pdf"}, "document", ""),
        ("location", {"latitude": 1, "longitude": 2, "name": "Home"}, "location", "Home"),
        ("location", {"latitude": 1, "longitude": 2}, "location", "1.00000, 2.00000"),
        ("contacts", [CONTACT_CARD, {}], "contacts", "Eva\n+1 555"),
        ("button", {"text": "Yes", "payload": "y"}, "choice", "Yes"),
        ("interactive", {"button_reply": {"title": "Cancel"}}, "choice", "Cancel"),
        ("interactive", {"list_reply": {"title": "Express"}}, "choice", "Express"),
        ("interactive", {"nfm_reply": FORM_REPLY}, "choice", "sizes: S, M"),
        ("order", {"product_items": [ORDER_ITEM]}, "order", "2 × pot-3"),
    ],
)
def test_type_has_kind_and_plain_text(
    number, fetch_message, message_type, content, expected_kind, expected_body
):
    message = fetch_message(post_items(number, build_item(message_type, content)))

    assert (message["kind"], message["body"]) == (expected_kind, expected_body)


@pytest.mark.parametrize(
    ("message_type", "content", "expected_type"),
    [
        ("hologram", {}, "hologram"),
        ("unsupported", {"type": "poll_creation"}, "poll_creation"),
        ("interactive", None, "interactive"),
        ("location", {"latitude": float("nan"), "longitude": 2}, "location"),
    ],
)
def test_unknown_or_malformed_content_gets_placeholder(
    number, fetch_message, message_type, content, expected_type
):
    message = fetch_message(post_items(number, build_item(message_type, content)))

    assert message["kind"] == "unsupported"
    assert message["content"] == {"unsupported": {"type": expected_type}}


@pytest.mark.parametrize(
    ("url", "expected_url"), [("https://fb.me/1", "https://fb.me/1"), ("javascript:go()", None)]
)
def test_referral_keeps_only_web_address(number, fetch_message, url, expected_url):
    item = build_text(referral={"source_type": "ad", "headline": "Sale", "source_url": url})

    referral = fetch_message(post_items(number, item))["content"]["referral"]

    assert referral == {"type": "ad", "headline": "Sale", "body": "", "url": expected_url}


def test_forwarded_message_is_marked(number, fetch_message):
    message = post_items(number, build_text(context={"frequently_forwarded": True}))

    assert fetch_message(message)["content"] == {"is_forwarded": True}


def test_document_without_caption_is_previewed_by_filename(number):
    message = post_items(number, build_item("document", {"id": "1", "filename": "plan.pdf"}))

    assert message.conversation.last_message_preview == "plan.pdf"


def test_answer_in_same_second_sorts_after_reply(number, agent_client, conversation, time_machine):
    next_minute = timezone.now() + timedelta(minutes=1)
    time_machine.move_to(next_minute.replace(microsecond=600_000), tick=False)
    send_reply(agent_client, conversation, "Which size?")

    post_items(number, build_text("Large"))

    page = agent_client.get("/messages", {"conversation_id": conversation.id}).json()
    assert [row["body"] for row in page["results"]] == ["Large", "Which size?", "Hello"]
