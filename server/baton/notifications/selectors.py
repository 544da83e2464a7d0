from collections import defaultdict
from collections.abc import Iterable
from uuid import UUID

from django.db import connection
from django.db.models import F, Q, QuerySet
from django.utils import timezone

from baton.accounts.selectors import list_valid_session_tokens
from baton.notifications.choices import NotificationKind, Platform
from baton.notifications.models import DeviceToken, Notification, NotificationCursor, ThreadPresence
from baton.organizations.selectors import list_members

# Android shows at most 50 notifications per app, and fewer on some devices.
MAX_NOTIFICATIONS_PER_DELIVERY = 20

IS_OBSOLETE = (
    Q(kind=NotificationKind.MESSAGE, conversation__waiting_since=None)
    | Q(kind=NotificationKind.DRAFT, conversation__has_pending_draft=False)
    | Q(kind=NotificationKind.HANDOFF, conversation__handoff_reason=None)
)


def list_device_tokens(*, user_id: UUID, org_id: UUID) -> QuerySet[DeviceToken]:
    devices = DeviceToken.objects.select_related("session")
    return devices.filter(session__user_id=user_id, active_org_id=org_id)


def list_relay_devices(*, user_ids: Iterable[UUID]) -> QuerySet[DeviceToken]:
    sessions = list_valid_session_tokens().filter(user_id__in=user_ids)
    devices = DeviceToken.objects.select_related("session")
    return devices.filter(platform=Platform.IOS, session__in=sessions)


def get_latest_notification_sequence() -> int:
    return NotificationCursor.objects.values_list("latest_sequence", flat=True).first() or 0


def group_notifications_by_user(*, after: int, until: int) -> dict[UUID, list[Notification]]:
    """Return each active member's newest notifications in (`after`, `until`], oldest first."""
    user_ids = dict(list_members().filter(active=True).values_list("id", "user_id"))
    notifications = (
        Notification.objects.filter(sequence__gt=after, sequence__lte=until)
        .exclude(IS_OBSOLETE)
        .annotate(customer_name=F("customer__name"), channel_kind=F("conversation__channel__kind"))
        .order_by("sequence")
    )
    by_member: defaultdict[UUID, list[Notification]] = defaultdict(list)
    for notification in notifications:
        for member_id in notification.recipient_ids:
            by_member[member_id].append(notification)
    return {
        user_ids[member_id]: member_notifications[-MAX_NOTIFICATIONS_PER_DELIVERY:]
        for member_id, member_notifications in by_member.items()
        if member_id in user_ids
    }


def group_viewers_by_conversation() -> defaultdict[UUID, set[UUID]]:
    """Return the ids of the members who have each thread open, in any web process."""
    viewers: defaultdict[UUID, set[UUID]] = defaultdict(set)
    for presence in ThreadPresence.objects.filter(expires_at__gt=timezone.now()):
        for conversation_id, member_ids in presence.viewers.items():
            viewers[UUID(conversation_id)].update(map(UUID, member_ids))
    return viewers


def list_org_ids_with_unprocessed_events() -> list[UUID]:
    """Return the organizations whose event log is ahead of their cursor. Needs no context."""
    with connection.cursor() as cursor:
        cursor.execute("SELECT list_org_ids_with_unprocessed_events()")
        return [org_id for (org_id,) in cursor.fetchall()]
