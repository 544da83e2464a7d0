"""Stores one item of a webhook's `messages` or `message_echoes`."""

from datetime import datetime
from typing import Any
from uuid import UUID

from django.utils import timezone

from baton.conversations.choices import Direction, MediaState, MessageKind
from baton.conversations.models import Channel, Message
from baton.conversations.services.inbound import InboundMessage, store_customer_message, store_echo
from baton.customers.locks import lock_identifiers
from baton.customers.models import Customer
from baton.whatsapp.selectors import get_message_id_state
from baton.whatsapp.services.identities import Identity, change_identity, resolve_customer
from baton.whatsapp.services.media import MEDIA_KINDS, schedule_download
from baton.whatsapp.webhooks import updates
from baton.whatsapp.webhooks.contents import Content, parse_content
from baton.whatsapp.webhooks.items import Contact, MessageItem


def ingest_message(
    channel: Channel, payload: Any, *, contacts: list[Contact], direction: Direction
) -> None:
    item = MessageItem.model_validate(payload)
    identity = _build_identity(item, contacts, direction)
    if item.group_id or not identity.lock_keys:
        return
    sent_at = item.timestamp or timezone.now()
    if targeted_update := _parse_update(item, identity, direction, sent_at):
        updates.submit_update(channel, *targeted_update)
        return

    new_identity = Identity(item.system.wa_id, item.system.user_id) if item.system else None
    new_keys = new_identity.lock_keys if new_identity else []
    lock_identifiers(item.id, _get_quoted_id(item), *identity.lock_keys, *new_keys)
    id_state = get_message_id_state(channel_id=channel.id, external_id=item.id)
    held_updates = updates.list_held_updates(channel, item.id) if id_state.has_held_updates else []
    if id_state.is_stored or updates.ErasureMarker() in held_updates:
        return

    customer = resolve_customer(identity, at=sent_at)
    if new_identity and new_keys:
        content = _build_number_change(item, identity, new_identity)
        change_identity(customer, new_identity, at=sent_at)
    else:
        content = parse_content(item.type, payload.get(item.type))
    message = _store_message(channel, customer, item, content, direction)
    updates.apply_held_updates(message, item.id, held_updates)


def _build_identity(item: MessageItem, contacts: list[Contact], direction: Direction) -> Identity:
    if direction == Direction.OUTBOUND:
        wa_id, user_id = item.to_wa_id, item.to_user_id
    elif item.system and item.system.previous_user_id:
        wa_id, user_id = item.from_wa_id, item.system.previous_user_id
    else:
        wa_id, user_id = item.from_wa_id, item.from_user_id
    for contact in contacts:
        if (user_id and contact.user_id == user_id) or (wa_id and contact.wa_id == wa_id):
            name = contact.name or contact.username
            return Identity(wa_id or contact.wa_id, user_id or contact.user_id, name)
    return Identity(wa_id, user_id)


def _parse_update(
    item: MessageItem, identity: Identity, direction: Direction, at: datetime
) -> tuple[str, updates.MessageUpdate] | None:
    """Return the target's id and the update, if `item` changes another message."""
    if item.reaction:
        reaction = updates.ReactionUpdate(direction=direction, emoji=item.reaction.emoji, at=at)
        return item.reaction.message_id, reaction
    if item.revoke:
        return item.revoke.original_message_id, updates.RevokeUpdate(direction=direction)
    if item.edit:
        message_type = str(item.edit.message.get("type"))
        content = parse_content(message_type, item.edit.message.get(message_type))
        if content.kind != MessageKind.UNSUPPORTED:
            identifiers = [value for value in (identity.wa_id, identity.user_id) if value]
            edit = updates.EditUpdate(
                direction=direction, body=content.body, at=at, customer_identifiers=identifiers
            )
            return item.edit.original_message_id, edit
    return None


def _build_number_change(item: MessageItem, previous: Identity, current: Identity) -> Content:
    change = {"previous_phone": previous.phone, "phone": current.phone}
    body = item.system.body if item.system else ""
    return Content(MessageKind.NUMBER_CHANGE, body, {"number_change": change})


def _store_message(
    channel: Channel, customer: Customer, item: MessageItem, content: Content, direction: Direction
) -> Message:
    quoted_id = _get_quoted_id(item)
    inbound = InboundMessage(
        external_id=item.id,
        kind=content.kind,
        body=content.body,
        content=content.data | _build_origin_data(item),
        media_state=_get_initial_media_state(content),
        quoted_message_id=_find_message_id(channel, customer, quoted_id) if quoted_id else None,
        sent_at=item.timestamp,
    )
    store = store_customer_message if direction == Direction.INBOUND else store_echo
    message = store(channel=channel, customer_id=customer.id, inbound=inbound)
    if content.media_id:
        schedule_download(message, content.media_id)
    if quoted_id and inbound.quoted_message_id is None:
        quotation = updates.QuotationUpdate(reply_id=message.id)
        updates.build_pending_update(channel, quoted_id, quotation).save()
    return message


def _get_quoted_id(item: MessageItem) -> str | None:
    # The context of a product question has an id that names no message.
    return item.context.id if item.context and not item.context.product_id else None


def _get_initial_media_state(content: Content) -> MediaState | None:
    if content.kind not in MEDIA_KINDS:
        return None
    return MediaState.PENDING if content.media_id else MediaState.FAILED


def _find_message_id(channel: Channel, customer: Customer, external_id: str) -> UUID | None:
    messages = Message.objects.filter(
        channel=channel, external_id=external_id, conversation__customer=customer
    )
    return messages.values_list("id", flat=True).first()


def _build_origin_data(item: MessageItem) -> dict[str, Any]:
    data: dict[str, Any] = {}
    if referral := item.referral:
        data["referral"] = {
            "type": "post" if referral.source_type == "post" else "ad",
            "headline": referral.headline,
            "body": referral.body,
            "url": str(referral.source_url) if referral.source_url else None,
        }
    if item.context and item.context.product_id:
        data["product_id"] = item.context.product_id
    if item.context and (item.context.forwarded or item.context.frequently_forwarded):
        data["is_forwarded"] = True
    return data
