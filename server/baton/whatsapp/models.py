from django.db import models

from baton.conversations.models import Channel, Message
from baton.customers.models import Customer
from baton.organizations.models import Record

MAX_CUSTOMER_ID_LENGTH = 135


class BusinessNumber(Record):
    """The credentials and health of a WhatsApp channel, whose `external_id` is the number's id."""

    channel = models.OneToOneField(Channel, models.CASCADE, related_name="+")
    waba_id = models.CharField(max_length=64, db_index=True)
    encrypted_access_token = models.TextField()
    encrypted_app_secret = models.TextField()
    display_phone_number = models.TextField(blank=True)
    verified_name = models.TextField(blank=True)
    quality_rating = models.TextField(blank=True)

    problem = models.CharField(max_length=32, null=True, help_text="A FailureReason")
    alert_due_at = models.DateTimeField(null=True)
    webhook_verified_at = models.DateTimeField(null=True)
    last_webhook_at = models.DateTimeField(null=True)
    templates_synced_at = models.DateTimeField(null=True)
    template_sync_due_at = models.DateTimeField(null=True)

    @property
    def is_webhook_configured(self) -> bool:
        return self.webhook_verified_at is not None or self.last_webhook_at is not None


class MessageTemplate(Record):
    """A template that Meta approved."""

    channel = models.ForeignKey(Channel, models.CASCADE, related_name="+", db_index=False)
    name = models.CharField(max_length=512)
    language = models.CharField(max_length=16)
    category = models.CharField(max_length=32)
    components = models.JSONField(help_text="As the Graph API lists them")

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["channel", "name", "language"], name="template_unique_name"
            )
        ]


class CustomerAlias(Record):
    """A `wa_id` or user id of a customer, other than the two in the customer's own row."""

    customer = models.ForeignKey(Customer, models.CASCADE, related_name="+")
    identifier = models.CharField(max_length=MAX_CUSTOMER_ID_LENGTH, db_index=True)
    # Carriers reassign phone numbers, so a later message from a retired one is someone else's.
    retired_at = models.DateTimeField(null=True)


class PendingUpdate(Record):
    """A status, reaction, edit, deletion or quotation that arrived before its message."""

    channel = models.ForeignKey(Channel, models.CASCADE, related_name="+", db_index=False)
    # Hashed, because a WhatsApp message id encodes the customer's phone number.
    target_hash = models.CharField(max_length=64, db_index=True)
    payload = models.JSONField(help_text="A MessageUpdate")
    expires_at = models.DateTimeField(null=True)


class MessageJob(Record):
    """A Graph API call that is due for a message. The row is deleted when the work ends."""

    message = models.OneToOneField(Message, models.CASCADE, related_name="+")
    due_at = models.DateTimeField()
    attempt_count = models.PositiveIntegerField(default=0)

    class Meta:
        abstract = True


class MediaDownload(MessageJob):
    media_id = models.CharField(max_length=64)


class ReadReceipt(MessageJob):
    pass
