from django.db import models

from baton.conversations.models import Channel
from baton.customers.models import Customer
from baton.leads.models import Lead
from baton.organizations.models import Membership, Record


class TemplateLink(Record):
    """Lets a browser without a session send one template to one recipient, as `member`."""

    token_hash = models.CharField(max_length=64, unique=True)
    member = models.ForeignKey(Membership, models.CASCADE, related_name="+", db_index=False)
    # Not a foreign key: sessions are deleted outside any organization context.
    session_token_id = models.UUIDField()
    customer = models.ForeignKey(Customer, models.CASCADE, null=True, related_name="+")
    lead = models.ForeignKey(Lead, models.CASCADE, null=True, related_name="+")
    # If set, only this channel's templates can be sent.
    channel = models.ForeignKey(
        Channel, models.CASCADE, null=True, related_name="+", db_index=False
    )
    expires_at = models.DateTimeField()
    used_at = models.DateTimeField(null=True)

    class Meta:
        constraints = [
            models.CheckConstraint(
                condition=models.Q(customer__isnull=True) ^ models.Q(lead__isnull=True),
                name="template_link_one_recipient",
            )
        ]
