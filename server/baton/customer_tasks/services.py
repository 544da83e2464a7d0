from datetime import datetime
from typing import TypedDict, Unpack
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from baton.customer_tasks.events import TaskEvent
from baton.customer_tasks.models import Task
from baton.customers.selectors import require_customer
from baton.events.creation import create_row_once
from baton.events.services import record_event
from baton.leads.models import Lead
from baton.leads.selectors import find_lead
from baton.notifications.choices import NotificationKind
from baton.notifications.services.notifications import notify_member
from baton.organizations.models import Membership
from baton.organizations.permissions import Permission, require_permission
from baton.organizations.selectors import get_assignable_member


class TaskFields(TypedDict, total=False):
    title: str
    due_at: datetime | None
    assignee_id: UUID
    customer_id: UUID | None
    done: bool


@transaction.atomic
def create_task(
    *,
    member: Membership,
    client_id: UUID | None = None,
    lead_id: UUID | None = None,
    **fields: Unpack[TaskFields],
) -> Task:
    """Create a task once per `client_id`. `assignee_id` defaults to `member`.

    An unknown `lead_id` gives a task without a lead, as deleting the lead later does.
    """
    _validate_references(fields)
    fields.setdefault("assignee_id", member.id)
    values = {"created_by": member, "notification_due_at": fields.get("due_at"), **fields}
    if lead_id:
        values["lead"] = find_lead(lead_id=lead_id)
    return create_row_once(Task, TaskEvent.NEW, client_id=client_id, values=values)


@transaction.atomic
def update_task(*, task_id: UUID, member: Membership, **changes: Unpack[TaskFields]) -> Task:
    """Only a different `due_at` schedules another notification.

    A reopened task goes to `member` if its assignee was deactivated.
    """
    task = Task.objects.lock_rows().get(id=task_id)
    _validate_references(changes)
    if changes.get("done") is False and not task.assignee.active:
        changes.setdefault("assignee_id", member.id)
    due_at = changes.get("due_at", task.due_at)
    notification_due_at = task.notification_due_at if due_at == task.due_at else due_at
    task.save_changes(**changes, notification_due_at=notification_due_at)
    record_event(TaskEvent.UPDATED, task.id)
    return task


@transaction.atomic
def link_tasks_to_lead_customer(*, lead: Lead) -> None:
    """Set `customer_id` on each task of `lead` that has no customer."""
    for task in Task.objects.lock_rows().filter(lead=lead, customer=None).order_by("id"):
        task.save_changes(customer_id=lead.customer_id)
        record_event(TaskEvent.UPDATED, task.id)


@transaction.atomic
def delete_task(*, task_id: UUID, member: Membership) -> None:
    task = Task.objects.lock_rows().get(id=task_id)
    if task.created_by_id != member.id:
        require_permission(member, Permission.DELETE_ANY_NOTE_OR_TASK)
    task.delete()
    record_event(TaskEvent.DELETED, task_id)


@transaction.atomic
def notify_task_due(*, task_id: UUID) -> None:
    """Notify the assignee of an open task that is due. A repeated call does nothing."""
    due_tasks = Task.objects.lock_rows().filter(id=task_id, notification_due_at__lte=timezone.now())
    task = due_tasks.first()
    if task is None:
        return
    # Clients never see this column, so `revision` stays as it is and no event is recorded.
    due_tasks.update(notification_due_at=None)
    if not task.done:
        notify_member(
            member_id=task.assignee_id,
            kind=NotificationKind.TASK_DUE,
            subject_id=task.id,
            text=task.title,
            customer_id=task.customer_id,
        )


def _validate_references(fields: TaskFields) -> None:
    if assignee_id := fields.get("assignee_id"):
        get_assignable_member(member_id=assignee_id, field_name="assignee_id")
    if customer_id := fields.get("customer_id"):
        require_customer(customer_id=customer_id)
