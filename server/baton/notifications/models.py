from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.utils import timezone

from baton.accounts.models import MAX_LANGUAGE_LENGTH, SessionToken
from baton.common.identifiers import generate_id
from baton.conversations.models import MAX_PREVIEW_LENGTH, Conversation
from baton.customers.models import Customer
from baton.notifications.choices import NotificationKind, Platform
from baton.organizations.models import Organization, OrganizationModel, Record

MAX_TOKEN_LENGTH = 512


class DeviceToken(models.Model):
    """A device's push address. Like its session, it serves all of the user's organizations."""

    id = models.UUIDField(primary_key=True, default=generate_id)
    session = models.OneToOneField(SessionToken, models.CASCADE, related_name="+")
    active_org = models.ForeignKey(Organization, models.CASCADE, related_name="+")
    token = models.CharField(max_length=MAX_TOKEN_LENGTH, unique=True)
    platform = models.CharField(max_length=16, choices=Platform)
    language = models.CharField(max_length=MAX_LANGUAGE_LENGTH)
    created_at = models.DateTimeField(default=timezone.now)

    def __str__(self) -> str:
        return f"DeviceToken {self.id}"


class Notification(OrganizationModel):
    """The latest notification about a conversation or a task. A newer one replaces the row."""

    subject_id = models.UUIDField(help_text="The id of the conversation or task")
    sequence = models.BigIntegerField()
    kind = models.CharField(max_length=16, choices=NotificationKind)
    recipient_ids = ArrayField(models.UUIDField(), help_text="Membership ids")
    conversation = models.ForeignKey(Conversation, models.CASCADE, null=True, related_name="+")
    customer = models.ForeignKey(Customer, models.CASCADE, null=True, related_name="+")
    message_id = models.UUIDField(null=True, help_text="The conversation's last message")
    text = models.CharField(max_length=MAX_PREVIEW_LENGTH, blank=True)
    is_silent = models.BooleanField(default=False)
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["org", "subject_id"], name="notification_unique_subject"
            )
        ]
        indexes = [models.Index(fields=["org", "sequence"], name="notification_by_sequence")]


class NotificationCursor(Record):
    """An organization's progress. Its row lock makes notification sequence order commit order."""

    event_sequence = models.BigIntegerField(default=0, help_text="The last event processed")
    latest_sequence = models.BigIntegerField(default=0, help_text="The last notification saved")
    relayed_sequence = models.BigIntegerField(default=0, help_text="The last notification relayed")
    relay_due_at = models.DateTimeField(null=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["org"], name="notification_cursor_unique_org")
        ]


class ThreadPresence(OrganizationModel):
    """The threads that are open on the sockets of one web process, which renews the row."""

    process_id = models.UUIDField()
    viewers = models.JSONField(help_text="{conversation id: [membership id]}")
    expires_at = models.DateTimeField()

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["org", "process_id"], name="presence_unique_process")
        ]
