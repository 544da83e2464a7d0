"""Applies one item of a webhook's `statuses`."""

from typing import Any

from baton.conversations.choices import FailureReason, MessageStatus
from baton.conversations.models import Channel, Message
from baton.conversations.services.statuses import lock_message
from baton.whatsapp.callback_data import parse_callback_data
from baton.whatsapp.webhooks.items import StatusItem
from baton.whatsapp.webhooks.updates import StatusUpdate, submit_update

STATUS_BY_NAME = {
    "sent": MessageStatus.SENT,
    "delivered": MessageStatus.DELIVERED,
    "read": MessageStatus.READ,
    "played": MessageStatus.READ,
    "failed": MessageStatus.FAILED,
}


def ingest_status(channel: Channel, payload: Any) -> None:
    item = StatusItem.model_validate(payload)
    if item.status not in STATUS_BY_NAME:
        return
    update = StatusUpdate(external_id=item.id, status=STATUS_BY_NAME[item.status])
    if update.status == MessageStatus.FAILED:
        error = item.errors[0] if item.errors else None
        update.failure_reason = error.reason if error else FailureReason.MESSAGE_REFUSED
        update.failure_detail = error.description if error else None

    attempt = parse_callback_data(item.biz_opaque_callback_data)
    if attempt is None:
        submit_update(channel, item.id, update)
        return
    message_id, update.attempt_number = attempt
    try:
        message = lock_message(message_id=message_id)
    except Message.DoesNotExist:
        return
    if message.channel_id == channel.id:
        update.apply_to_message(message)
