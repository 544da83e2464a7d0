"""Sends notifications to iOS devices. An organization has one relay call in progress at most."""

import logging
from datetime import timedelta
from uuid import UUID

from django.conf import settings
from django.utils import timezone

from baton.common.after_commit import enqueue_task
from baton.notifications.gorush import RelayError, build_relay_item, post_relay_items
from baton.notifications.models import DeviceToken, NotificationCursor
from baton.notifications.selectors import group_notifications_by_user, list_relay_devices
from baton.organizations.context import open_system_context

logger = logging.getLogger(__name__)

# If the call fails or the worker dies, the notifications are due again after this period.
RELAY_LEASE = timedelta(seconds=30)


def schedule_relay(cursor: NotificationCursor) -> None:
    """Schedule the notifications that are not yet relayed. The caller has locked `cursor`."""
    if not settings.PUSH_RELAY_URL:
        cursor.save_changes(relayed_sequence=cursor.latest_sequence, relay_due_at=None)
    elif cursor.relay_due_at is None and cursor.relayed_sequence < cursor.latest_sequence:
        cursor.save_changes(relay_due_at=timezone.now())
        enqueue_task("baton.notifications.tasks.relay_notifications", cursor.org_id)


def relay_notifications(*, org_id: UUID) -> None:
    """Post the due notifications. Holds no transaction during the call."""
    now = timezone.now()
    with open_system_context(org_id):
        cursor = NotificationCursor.objects.lock_rows().filter(relay_due_at__lte=now).first()
        if cursor is None:
            return
        cursor.save_changes(relay_due_at=now + RELAY_LEASE)
        until = cursor.latest_sequence
        by_user = group_notifications_by_user(after=cursor.relayed_sequence, until=until)
        devices = list(list_relay_devices(user_ids=by_user))

    items = [
        build_relay_item(notification, device)
        for device in devices
        for notification in by_user[device.session.user_id]
    ]
    try:
        expired_tokens = post_relay_items(items)
    except RelayError as error:
        logger.warning("Relaying notifications failed for org_id=%s: %s", org_id, error)
        return

    with open_system_context(org_id):
        DeviceToken.objects.filter(token__in=expired_tokens).delete()
        cursor = NotificationCursor.objects.lock_rows().get()
        cursor.save_changes(relayed_sequence=max(until, cursor.relayed_sequence), relay_due_at=None)
        schedule_relay(cursor)
