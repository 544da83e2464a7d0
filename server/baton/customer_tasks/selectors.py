from uuid import UUID

from django.db.models import F, QuerySet

from baton.customer_tasks.models import Task


def list_tasks(**field_values: object) -> QuerySet[Task]:
    """Return tasks with the annotation that TaskSerializer reads."""
    return Task.objects.filter(**field_values).annotate(customer_name=F("customer__name"))


def get_task(*, task_id: UUID) -> Task:
    return list_tasks().get(id=task_id)
