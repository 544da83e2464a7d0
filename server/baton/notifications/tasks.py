from uuid import UUID

from celery import shared_task

from baton.notifications.models import NotificationCursor
from baton.notifications.selectors import list_org_ids_with_unprocessed_events
from baton.notifications.services import conversation_rules, notifications, presence, relay
from baton.organizations.context import open_system_context
from baton.organizations.overdue_work import list_overdue_work
from baton.organizations.selectors import list_organization_ids


@shared_task
def process_events(org_id: UUID) -> None:
    with open_system_context(org_id):
        conversation_rules.process_events()


@shared_task
def relay_notifications(org_id: UUID) -> None:
    relay.relay_notifications(org_id=org_id)


@shared_task
def enqueue_overdue_notifications() -> None:
    for org_id in list_org_ids_with_unprocessed_events():
        process_events.delay(org_id)
    for org_id, _ in list_overdue_work(NotificationCursor, due_column="relay_due_at"):
        relay_notifications.delay(org_id)


@shared_task
def delete_expired_rows() -> None:
    for org_id in list_organization_ids():
        with open_system_context(org_id):
            notifications.delete_expired_notifications()
            presence.delete_expired_presence()
