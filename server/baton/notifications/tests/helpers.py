from uuid import uuid4

from baton.notifications import tasks
from baton.notifications.choices import NotificationKind
from baton.notifications.selectors import (
    get_latest_notification_sequence,
    group_notifications_by_user,
)
from baton.notifications.services.notifications import notify_member
from baton.organizations.context import open_system_context


def list_notifications(member):
    """Process the event log as the worker does, and return what `member` is sent."""
    tasks.process_events(member.org_id)
    with open_system_context(member.org_id):
        by_user = group_notifications_by_user(after=0, until=get_latest_notification_sequence())
    return by_user.get(member.user_id, [])


def notify_task_due(member, text="Call Lucía", **fields):
    with open_system_context(member.org_id):
        notify_member(
            member_id=member.id,
            kind=NotificationKind.TASK_DUE,
            subject_id=uuid4(),
            text=text,
            **fields,
        )
