from datetime import timedelta
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from baton.common.broadcast import publish_broadcast
from baton.conversations.models import MAX_PREVIEW_LENGTH
from baton.notifications.choices import NotificationKind
from baton.notifications.models import Notification, NotificationCursor
from baton.notifications.services.relay import schedule_relay
from baton.organizations.context import get_current_org_id

NOTIFICATIONS_SAVED_TOPIC = "notifications_saved"
NOTIFICATION_RETENTION = timedelta(days=1)


@transaction.atomic
def notify_member(
    *,
    member_id: UUID,
    kind: NotificationKind,
    subject_id: UUID,
    text: str,
    customer_id: UUID | None = None,
) -> None:
    """Notify `member_id` about the row `subject_id`, if the caller's transaction commits.

    Erasing the customer `customer_id` deletes the notification, and so its `text`.
    """
    notification = Notification(
        subject_id=subject_id,
        kind=kind,
        recipient_ids=[member_id],
        customer_id=customer_id,
        text=text[:MAX_PREVIEW_LENGTH],
    )
    save_notifications(lock_cursor(), [notification])


def lock_cursor() -> NotificationCursor:
    cursor, _ = NotificationCursor.objects.lock_rows().get_or_create(org_id=get_current_org_id())
    return cursor


def save_notifications(cursor: NotificationCursor, notifications: list[Notification]) -> None:
    """Replace each subject's notification, and deliver it. The caller has locked `cursor`."""
    if not notifications:
        return
    for sequence, notification in enumerate(notifications, start=cursor.latest_sequence + 1):
        notification.org_id = cursor.org_id
        notification.sequence = sequence
    subject_ids = [notification.subject_id for notification in notifications]
    Notification.objects.filter(subject_id__in=subject_ids).delete()
    Notification.objects.bulk_create(notifications)
    cursor.save_changes(latest_sequence=notifications[-1].sequence)
    schedule_relay(cursor)
    publish_broadcast(NOTIFICATIONS_SAVED_TOPIC, org_id=str(cursor.org_id))


def delete_expired_notifications() -> None:
    Notification.objects.filter(created_at__lt=timezone.now() - NOTIFICATION_RETENTION).delete()
