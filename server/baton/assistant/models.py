from django.contrib.postgres.fields import ArrayField
from django.db import models

from baton.organizations.models import Record

DEFAULT_FALLBACK_REPLY = "Thanks for your message. Someone from our team will reply shortly."


class KnowledgeEntry(Record):
    """An answer, with examples of the questions that it answers."""

    title = models.CharField(max_length=140)
    answer = models.TextField()
    questions = ArrayField(models.TextField(), default=list)

    class Meta:
        indexes = [models.Index(fields=["org", "created_at", "id"], name="entry_by_creation")]


class AssistantSettings(Record):
    fallback_reply = models.TextField(default=DEFAULT_FALLBACK_REPLY)

    class Meta:
        constraints = [models.UniqueConstraint(fields=["org"], name="assistant_unique_org")]
