from django.db import models

from baton.customers.models import Customer
from baton.leads.models import Lead
from baton.organizations.models import Membership, Record

MAX_TITLE_LENGTH = 140


class Task(Record):
    customer = models.ForeignKey(Customer, models.CASCADE, null=True, related_name="+")
    # Export and erasure find a task without a customer through the lead that it was added from.
    lead = models.ForeignKey(Lead, models.SET_NULL, null=True, related_name="+")
    title = models.CharField(max_length=MAX_TITLE_LENGTH)
    due_at = models.DateTimeField(null=True)
    assignee = models.ForeignKey(Membership, models.RESTRICT, related_name="+", db_index=False)
    done = models.BooleanField(default=False)
    created_by = models.ForeignKey(Membership, models.RESTRICT, related_name="+", db_index=False)
    # Equals `due_at` until that time has been handled, and is null afterwards.
    notification_due_at = models.DateTimeField(null=True)
    client_id = models.UUIDField(null=True, help_text="The idempotency key of its creation")

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["org", "client_id"], name="task_unique_client_id")
        ]
        indexes = [
            models.Index(fields=["org", "created_at", "id"], name="task_by_creation"),
            models.Index(fields=["assignee", "done", "created_at", "id"], name="task_by_assignee"),
            models.Index(
                fields=["notification_due_at"],
                condition=models.Q(notification_due_at__isnull=False),
                name="task_notification_due",
            ),
        ]
