from django.db import models

from baton.conversations.models import Conversation
from baton.customers.models import Customer
from baton.organizations.models import Membership, Record

MAX_NOTE_LENGTH = 2000


class Note(Record):
    """Visible to members only. It is not a Message, so no channel or prompt can select it."""

    customer = models.ForeignKey(Customer, models.CASCADE, related_name="+", db_index=False)
    conversation = models.ForeignKey(Conversation, models.CASCADE, null=True, related_name="+")
    author = models.ForeignKey(Membership, models.RESTRICT, related_name="+", db_index=False)
    body = models.CharField(max_length=MAX_NOTE_LENGTH)
    client_id = models.UUIDField(null=True, help_text="The idempotency key of its creation")

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["org", "client_id"], name="note_unique_client_id")
        ]
        indexes = [
            models.Index(fields=["org", "created_at", "id"], name="note_by_creation"),
            models.Index(fields=["customer", "created_at", "id"], name="note_by_customer"),
        ]
