"""Builds a webhook item of each message type."""

import secrets
from collections.abc import Callable
from typing import Any

from dev.sample_data.whatsapp.media import FILE_BY_MEDIA_ID

Item = dict[str, Any]

LOCATION = {
    "latitude": 19.3500,
    "longitude": -99.1622,
    "name": "Jardín Centenario",
    "address": "Parque Centenario, Coyoacán, 04000 Ciudad de México",
}
CONTACT_CARD = {
    "name": {"formatted_name": "Irene Campos"},
    "org": {"company": "Edificio Centenario"},
    "phones": [{"phone": "+52 55 5550 0166", "type": "CELL"}],
    "emails": [{"email": "irene@example.com", "type": "WORK"}],
}
ORDER_ITEMS = [
    {"product_retailer_id": "monstera-large", "quantity": 1, "item_price": 890, "currency": "MXN"},
    {"product_retailer_id": "clay-pot-30", "quantity": 2, "item_price": 240, "currency": "MXN"},
]
REFERRAL = {
    "source_type": "ad",
    "source_url": "https://example.com/ads/spring",
    "headline": "Plants for small flats",
    "body": "Free delivery in Mexico City this month.",
}


def generate_message_id() -> str:
    return f"wamid.{secrets.token_urlsafe(30)}"


def build_item(name: str, *, timestamp: float, text: str = "", target_id: str = "") -> Item:
    """`target_id` is the message to change, or else to quote. The caller adds the sender."""
    item = {"id": generate_message_id(), "timestamp": str(int(timestamp))}
    if name in UPDATE_BUILDERS:
        return item | UPDATE_BUILDERS[name](text, target_id)
    return (
        item | MESSAGE_BUILDERS[name](text) | ({"context": {"id": target_id}} if target_id else {})
    )


def _wrap_content(message_type: str, /, **content: Any) -> Item:
    return {"type": message_type, message_type: content}


def _build_text(text: str) -> Item:
    return _wrap_content("text", body=text or "Hello!")


def _build_media(message_type: str, media_id: str, **fields: Any) -> Item:
    mime = FILE_BY_MEDIA_ID[media_id].mime
    return _wrap_content(message_type, id=media_id, mime_type=mime, **fields)


def _build_answer(answer_type: str, **answer: str) -> Item:
    return _wrap_content("interactive", type=answer_type, **{answer_type: {"id": "1", **answer}})


MESSAGE_BUILDERS: dict[str, Callable[[str], Item]] = {
    "text": _build_text,
    "image": lambda text: _build_media("image", "sample-image", caption=text),
    "voice": lambda text: _build_media("audio", "sample-voice", voice=True),
    "audio": lambda text: _build_media("audio", "sample-audio", voice=False),
    "video": lambda text: _build_media("video", "sample-video", caption=text),
    "document": lambda text: _build_media(
        "document", "sample-document", caption=text, filename="Balcony plan.pdf"
    ),
    "sticker": lambda text: _build_media("sticker", "sample-sticker", animated=False),
    "location": lambda text: _wrap_content("location", **LOCATION),
    "contacts": lambda text: {"type": "contacts", "contacts": [CONTACT_CARD]},
    "template_button": lambda text: _wrap_content("button", text=text or "Tell me more"),
    "button_reply": lambda text: _build_answer("button_reply", title=text or "Yes, please"),
    "list_reply": lambda text: _build_answer(
        "list_reply", title=text or "Saturday morning", description="10:00 to 14:00"
    ),
    "order": lambda text: _wrap_content("order", text=text, product_items=ORDER_ITEMS),
    "ad": lambda text: _build_text(text) | {"referral": REFERRAL},
    "forwarded": lambda text: _build_text(text) | {"context": {"forwarded": True}},
    "number_change": lambda text: _wrap_content(
        "system", type="user_changed_number", wa_id=text, body=f"User changed number to {text}"
    ),
    "unsupported": lambda text: _wrap_content("unsupported", type="poll_creation"),
    "echo": _build_text,
}
UPDATE_BUILDERS: dict[str, Callable[[str, str], Item]] = {
    "reaction": lambda text, target_id: _wrap_content("reaction", message_id=target_id, emoji=text),
    "edit": lambda text, target_id: _wrap_content(
        "edit", original_message_id=target_id, message=_build_text(text)
    ),
    "revoke": lambda text, target_id: _wrap_content("revoke", original_message_id=target_id),
}
