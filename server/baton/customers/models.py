from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.db.models.functions import Concat

from baton.organizations.models import Record

MAX_NAME_LENGTH = 200
MAX_TAG_LENGTH = 40
MAX_TAG_COUNT = 20


def build_contact_search_field(*extra_field_names: str) -> models.GeneratedField:
    """Store the normalized `name`, `phone` and `email`, so that a search normalizes no rows."""
    parts: list[str | models.Value] = ["name"]
    for field_name in ("phone", "email", *extra_field_names):
        parts += [models.Value(" | "), field_name]
    text = Concat(*parts, output_field=models.TextField())
    return models.GeneratedField(
        expression=models.Func(text, function="normalize_search_text"),
        output_field=models.TextField(),
        db_persist=True,
    )


class Customer(Record):
    name = models.CharField(max_length=MAX_NAME_LENGTH, blank=True)
    phone = models.CharField(max_length=20, null=True, help_text="E.164")
    email = models.EmailField(null=True)
    wa_id = models.CharField(max_length=32, null=True)
    wa_user_id = models.CharField(max_length=135, null=True)
    # A customer with this id typed their own phone and e-mail: never match on those values.
    web_visitor_id = models.CharField(max_length=36, null=True)
    tags = ArrayField(models.CharField(max_length=MAX_TAG_LENGTH), default=list)
    # In Brazil and Mexico, WhatsApp spells a number differently from how it is dialled.
    search_text = build_contact_search_field("wa_id")

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["org", "wa_id"], name="customer_unique_wa_id"),
            models.UniqueConstraint(
                fields=["org", "wa_user_id"], name="customer_unique_wa_user_id"
            ),
        ]
        indexes = [
            models.Index(fields=["org", "created_at", "id"], name="customer_by_creation"),
            models.Index(fields=["org", "phone"], name="customer_by_phone"),
            models.Index(fields=["org"], condition=~models.Q(tags=[]), name="customer_tagged"),
        ]
