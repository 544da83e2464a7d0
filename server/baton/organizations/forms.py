from django import forms
from django.conf import settings

from baton.organizations import locales


class OrganizationFieldsForm(forms.Form):
    """The rules that the console and the `create_organization` command share."""

    name = forms.CharField(max_length=100, help_text="Customers see it in the website chat.")
    country = forms.ChoiceField(
        choices=locales.get_country_choices,
        help_text="Used for phone numbers that are typed without a country code.",
    )
    time_zone = forms.ChoiceField(
        choices=locales.get_time_zone_choices,
        help_text="Used for dates in reports and on these pages.",
    )
    currency = forms.ChoiceField(
        choices=locales.get_currency_choices,
        help_text="Used for the value of leads. Changing it does not convert existing amounts.",
    )
    language = forms.ChoiceField(
        choices=settings.LANGUAGES,
        help_text="Used for invitations and for the assistant’s default fallback reply.",
    )
