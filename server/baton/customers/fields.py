from django.core.exceptions import ValidationError

from baton.customers.phones import parse_phone
from baton.organizations.selectors import get_current_organization


def parse_phone_field(text: str) -> str:
    """Parse `text` in the current organization's country. Raises ValidationError on `phone`."""
    try:
        return parse_phone(text, country=get_current_organization().country)
    except ValidationError as error:
        raise ValidationError({"phone": error}) from error
