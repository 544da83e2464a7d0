from django.db import models

from baton.customers.models import MAX_NAME_LENGTH, Customer, build_contact_search_field
from baton.organizations.models import Membership, Record

MAX_VALUE_CENTS = 10**14 - 1


class LeadSource(models.TextChoices):
    WHATSAPP = "whatsapp"
    WEB = "web"
    MANUAL = "manual"


class LeadStage(models.TextChoices):
    NEW = "new"
    CONTACTED = "contacted"
    QUALIFIED = "qualified"
    WON = "won"
    LOST = "lost"


CLOSED_STAGES = (LeadStage.WON, LeadStage.LOST)


class Lead(Record):
    name = models.CharField(max_length=MAX_NAME_LENGTH)
    phone = models.CharField(max_length=20, null=True, help_text="E.164")
    email = models.EmailField(null=True)
    source = models.CharField(max_length=16, choices=LeadSource, default=LeadSource.MANUAL)
    stage = models.CharField(max_length=16, choices=LeadStage, default=LeadStage.NEW)
    # Hundredths of the organization's currency, whatever its minor unit is.
    value_cents = models.PositiveBigIntegerField(null=True)
    owner = models.ForeignKey(Membership, models.RESTRICT, related_name="+", db_index=False)
    customer = models.ForeignKey(Customer, models.CASCADE, null=True, related_name="+")
    # Set while the stage is won or lost.
    closed_at = models.DateTimeField(null=True)
    stage_before_closing = models.CharField(max_length=16, choices=LeadStage, default=LeadStage.NEW)
    search_text = build_contact_search_field()
    client_id = models.UUIDField(null=True, help_text="The idempotency key of its creation")

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["org", "client_id"], name="lead_unique_client_id")
        ]
        indexes = [
            models.Index(fields=["org", "created_at", "id"], name="lead_by_creation"),
            models.Index(fields=["org", "stage", "created_at", "id"], name="lead_by_stage"),
        ]
