from django.db import models

from baton.conversations.models import Channel
from baton.customers.models import Customer
from baton.organizations.models import Record


class Visitor(Record):
    """One browser's session on one web chat channel."""

    channel = models.ForeignKey(Channel, models.CASCADE, related_name="+", db_index=False)
    customer = models.OneToOneField(Customer, models.CASCADE, related_name="+")
    token_hash = models.CharField(max_length=64, unique=True)
