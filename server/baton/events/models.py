from django.db import models

from baton.organizations.models import OrganizationModel


class EventCounter(OrganizationModel):
    """An organization's latest sequence number. Its row lock makes sequence order commit order."""

    latest_sequence = models.BigIntegerField()

    class Meta:
        constraints = [models.UniqueConstraint(fields=["org"], name="event_counter_unique_org")]


class Event(OrganizationModel):
    """Names a row that changed. Readers load the row, so an event holds no customer text."""

    pk = models.CompositePrimaryKey("org", "sequence")
    sequence = models.BigIntegerField()
    type = models.CharField(max_length=40)
    row_id = models.UUIDField()
    created_at = models.DateTimeField()
