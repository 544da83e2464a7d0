from django.contrib.postgres.fields import ArrayField
from django.core.validators import RegexValidator
from django.db import models
from django.utils.translation import gettext_lazy

from baton.conversations.models import Channel
from baton.customers.models import Customer
from baton.organizations.models import Record

MAX_ALLOWED_SITE_COUNT = 20
MAX_GREETING_LENGTH = 300

validate_color = RegexValidator(
    r"\A#[0-9a-fA-F]{6}\Z", gettext_lazy("Enter a colour as # and six hexadecimal digits.")
)


class Visitor(Record):
    """One browser's session on one web chat channel."""

    channel = models.ForeignKey(Channel, models.CASCADE, related_name="+", db_index=False)
    customer = models.OneToOneField(Customer, models.CASCADE, related_name="+")
    token_hash = models.CharField(max_length=64, unique=True)


class WidgetSettings(Record):
    """A blank `greeting` or `color` selects the widget's translated or themed default."""

    channel = models.OneToOneField(Channel, models.CASCADE, related_name="+")
    allowed_sites = ArrayField(
        models.TextField(), size=MAX_ALLOWED_SITE_COUNT, default=list, blank=True
    )
    greeting = models.CharField(max_length=MAX_GREETING_LENGTH, blank=True)
    color = models.CharField(max_length=7, blank=True, validators=[validate_color])
