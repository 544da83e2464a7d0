"""Converts a lead's typed fields to column values. Nothing here queries the database."""

from collections.abc import Callable, Mapping
from functools import partial
from typing import Any

from django.core.exceptions import ValidationError

from baton.customers.phones import parse_phone
from baton.leads.amounts import parse_amount
from baton.organizations.models import Organization


def parse_lead_fields(fields: Mapping[str, Any], organization: Organization) -> dict[str, Any]:
    """Blank text becomes None. Raises one ValidationError that names every invalid field."""
    if "value" in fields and "value_cents" in fields:
        raise ValidationError({"value": "Send either value or value_cents, not both."})

    country, currency = organization.country, organization.currency
    parsers: list[tuple[str, str, Callable[[str], object]]] = [
        ("phone", "phone", partial(parse_phone, country=country)),
        ("value", "value_cents", partial(parse_amount, country=country, currency=currency)),
    ]
    values: dict[str, Any] = dict(fields)
    errors = {}
    for field_name, column_name, parse_text in parsers:
        if field_name not in values:
            continue
        text = values.pop(field_name)
        try:
            values[column_name] = parse_text(text) if text else None
        except ValidationError as error:
            errors[field_name] = error
    if errors:
        raise ValidationError(errors)
    return values
