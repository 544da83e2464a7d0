"""Normalized copies of searchable text.

Database triggers write and delete these rows (see migrations/sql/), so they follow every way of
writing a message or a customer. They are separate tables so that a message's status updates do not
rewrite its GIN index entries.
"""

from django.db import models

from baton.conversations.models import Message
from baton.customers.models import Customer
from baton.organizations.models import OrganizationModel


class CustomerDocument(OrganizationModel):
    customer = models.OneToOneField(Customer, models.DO_NOTHING, primary_key=True, related_name="+")
    search_text = models.TextField()


class MessageDocument(OrganizationModel):
    message = models.OneToOneField(Message, models.DO_NOTHING, primary_key=True, related_name="+")
    conversation_id = models.UUIDField()
    sent_at = models.DateTimeField()
    period = models.IntegerField(help_text="The index of the time interval that contains sent_at")
    search_text = models.TextField()

    class Meta:
        indexes = [models.Index(fields=["org", "period"], name="message_document_by_period")]
