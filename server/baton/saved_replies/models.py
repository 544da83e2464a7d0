from django.db import models

from baton.organizations.models import Record

MAX_SHORTCUT_LENGTH = 40
SHORTCUT_PATTERN = r"^[^\s/]+$"


class SavedReply(Record):
    """Text that a member inserts by typing "/" and its shortcut in the composer."""

    shortcut = models.CharField(max_length=MAX_SHORTCUT_LENGTH, help_text="In lower case")
    body = models.TextField()

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["org", "shortcut"], name="saved_reply_unique_shortcut")
        ]
