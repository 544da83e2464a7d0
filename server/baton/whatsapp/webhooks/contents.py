"""Converts the content of each WhatsApp message type to a kind, plain text and structured data."""

from collections.abc import Callable
from dataclasses import dataclass, field
from functools import partial
from typing import Any

from pydantic import BaseModel, Field, FiniteFloat, Json, TypeAdapter, ValidationError

from baton.conversations.choices import MessageKind
from baton.whatsapp.payloads import GraphId, Text, declare_nested_field


@dataclass(frozen=True)
class Content:
    kind: MessageKind
    body: str = ""
    data: dict[str, Any] = field(default_factory=dict)
    media_id: str | None = None


class TextPayload(BaseModel):
    body: Text = Field(min_length=1)


class MediaPayload(BaseModel):
    id: GraphId | None = None
    caption: Text = ""
    filename: Text = ""
    voice: bool = False


class LocationPayload(BaseModel):
    latitude: FiniteFloat
    longitude: FiniteFloat
    name: Text = ""
    address: Text = ""


class ContactDetail(BaseModel):
    phone: Text = ""
    email: Text = ""


class ContactCard(BaseModel):
    formatted_name: Text = declare_nested_field("name", "formatted_name")
    first_name: Text = declare_nested_field("name", "first_name")
    last_name: Text = declare_nested_field("name", "last_name")
    company: Text = declare_nested_field("org", "company")
    phones: list[ContactDetail] = []
    emails: list[ContactDetail] = []


class ButtonPayload(BaseModel):
    text: Text


class Option(BaseModel):
    title: Text
    description: Text = ""


class FormReply(BaseModel):
    body: Text = ""
    response_json: Json[dict[str, Any]] = {}


class InteractivePayload(BaseModel):
    type: Text = ""
    button_reply: Option | None = None
    list_reply: Option | None = None
    nfm_reply: FormReply | None = None


class OrderItem(BaseModel):
    product_id: Text = Field(validation_alias="product_retailer_id")
    quantity: int
    unit_price: FiniteFloat = Field(validation_alias="item_price")
    currency: Text


class OrderPayload(BaseModel):
    note: Text = Field("", validation_alias="text")
    items: list[OrderItem] = Field(validation_alias="product_items")


class UnsupportedPayload(BaseModel):
    type: Text


TEXT_ADAPTER = TypeAdapter(Text)
CONTACT_CARDS_ADAPTER = TypeAdapter(list[ContactCard])


def parse_content(message_type: str, payload: Any) -> Content:
    """Return a placeholder if `message_type` is unknown or `payload` is malformed."""
    if message_type not in CONTENT_PARSERS:
        return build_placeholder(message_type)
    try:
        return CONTENT_PARSERS[message_type](payload)
    except ValidationError:
        return build_placeholder(message_type)


def build_placeholder(message_type: str) -> Content:
    return Content(MessageKind.UNSUPPORTED, data={"unsupported": {"type": message_type}})


def _parse_text(payload: Any) -> Content:
    return Content(MessageKind.TEXT, TextPayload.model_validate(payload).body)


def _parse_media(kind: MessageKind, payload: Any) -> Content:
    media = MediaPayload.model_validate(payload)
    data = {"filename": media.filename} if media.filename else {}
    return Content(MessageKind.VOICE if media.voice else kind, media.caption, data, media.id)


def _parse_location(payload: Any) -> Content:
    location = LocationPayload.model_validate(payload)
    coordinates = f"{location.latitude:.5f}, {location.longitude:.5f}"
    body = _join_lines(location.name, location.address) or coordinates
    return Content(MessageKind.LOCATION, body, {"location": location.model_dump()})


def _parse_contacts(payload: Any) -> Content:
    cards, lines = [], []
    for card in CONTACT_CARDS_ADAPTER.validate_python(payload):
        name = card.formatted_name or f"{card.first_name} {card.last_name}".strip()
        phones = [detail.phone for detail in card.phones if detail.phone]
        emails = [detail.email for detail in card.emails if detail.email]
        cards.append({"name": name, "company": card.company, "phones": phones, "emails": emails})
        lines += [name, card.company, *phones, *emails]
    return Content(MessageKind.CONTACTS, _join_lines(*lines), {"contacts": cards})


def _parse_button(payload: Any) -> Content:
    return _build_choice("button", ButtonPayload.model_validate(payload).text)


def _parse_interactive(payload: Any) -> Content:
    interactive = InteractivePayload.model_validate(payload)
    if option := interactive.button_reply:
        return _build_choice("button", option.title)
    if option := interactive.list_reply:
        return _build_choice("list", option.title, option.description)
    if form := interactive.nfm_reply:
        answers = [
            f"{name}: {', '.join(map(str, value)) if isinstance(value, list) else value}"
            for name, value in form.response_json.items()
            if name != "flow_token"
        ]
        body = TEXT_ADAPTER.validate_python(_join_lines(*answers))
        return _build_choice("form", body or form.body)
    return build_placeholder(interactive.type)


def _parse_order(payload: Any) -> Content:
    order = OrderPayload.model_validate(payload)
    lines = [f"{item.quantity} × {item.product_id}" for item in order.items]
    return Content(
        MessageKind.ORDER, _join_lines(*lines, order.note), {"order": order.model_dump()}
    )


def _parse_unsupported(payload: Any) -> Content:
    return build_placeholder(UnsupportedPayload.model_validate(payload).type)


def _build_choice(choice_type: str, body: str, description: str = "") -> Content:
    choice = {"type": choice_type, "description": description}
    return Content(MessageKind.CHOICE, body, {"choice": choice})


def _join_lines(*lines: str) -> str:
    return "\n".join(filter(None, lines))


CONTENT_PARSERS: dict[str, Callable[[Any], Content]] = {
    "text": _parse_text,
    "image": partial(_parse_media, MessageKind.IMAGE),
    "audio": partial(_parse_media, MessageKind.AUDIO),
    "video": partial(_parse_media, MessageKind.VIDEO),
    "document": partial(_parse_media, MessageKind.DOCUMENT),
    "sticker": partial(_parse_media, MessageKind.STICKER),
    "location": _parse_location,
    "contacts": _parse_contacts,
    "button": _parse_button,
    "interactive": _parse_interactive,
    "order": _parse_order,
    "unsupported": _parse_unsupported,
}
