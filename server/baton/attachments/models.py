from django.db import models

from baton.organizations.models import Membership, Record

MAX_FILENAME_LENGTH = 255


class Attachment(Record):
    """A stored file of any media type. At most one message refers to it."""

    storage_path = models.CharField(max_length=255)
    mime = models.CharField(max_length=255)
    size_bytes = models.PositiveIntegerField()
    width = models.PositiveIntegerField(null=True)
    height = models.PositiveIntegerField(null=True)
    filename = models.CharField(max_length=MAX_FILENAME_LENGTH, null=True)
    duration_ms = models.PositiveIntegerField(null=True)
    uploader = models.ForeignKey(
        Membership, models.RESTRICT, null=True, related_name="+", db_index=False
    )
    # At this time the attachment is deleted, unless a message refers to it.
    cleanup_due_at = models.DateTimeField(null=True)

    class Meta:
        indexes = [
            models.Index(
                fields=["cleanup_due_at"],
                condition=models.Q(cleanup_due_at__isnull=False),
                name="attachment_cleanup_due",
            )
        ]
