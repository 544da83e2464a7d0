from dataclasses import dataclass
from uuid import UUID

from baton.console.models import TemplateLink
from baton.console.template_links.errors import RecipientUnreachableError
from baton.whatsapp.services.template_sending import get_or_create_recipient


@dataclass(frozen=True)
class Recipient:
    name: str
    phone: str
    customer_id: UUID | None = None
    """None for a lead or a web visitor, who is addressed by `phone` alone."""

    def resolve_customer_id(self) -> UUID:
        return self.customer_id or get_or_create_recipient(phone=self.phone, name=self.name).id


def get_link_recipient(link: TemplateLink) -> Recipient:
    """Raises RecipientUnreachableError if the customer or lead has no WhatsApp address."""
    customer = link.customer
    if customer and (customer.wa_id or customer.wa_user_id):
        return Recipient(customer.name, customer.phone or "", customer.id)
    contact = customer or link.lead
    if contact is None or not contact.phone:
        raise RecipientUnreachableError("The recipient has no phone number.")
    is_verified = customer is not None and not customer.web_visitor_id
    return Recipient(contact.name, contact.phone, contact.id if is_verified else None)
