from uuid import UUID

from celery import shared_task

from baton.customer_tasks import services
from baton.customer_tasks.models import Task
from baton.organizations.context import open_system_context
from baton.organizations.overdue_work import list_overdue_work


@shared_task
def notify_task_due(org_id: UUID, task_id: UUID) -> None:
    with open_system_context(org_id):
        services.notify_task_due(task_id=task_id)


@shared_task
def enqueue_due_notifications() -> None:
    for org_id, task_id in list_overdue_work(Task, due_column="notification_due_at"):
        notify_task_due.delay(org_id, task_id)
