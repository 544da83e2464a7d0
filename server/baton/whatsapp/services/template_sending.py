from uuid import UUID

from django.core.exceptions import ValidationError
from django.db import transaction
from django.utils.translation import gettext

from baton.attachments.models import Attachment
from baton.conversations.choices import AuthorKind, MessageKind
from baton.conversations.models import Message
from baton.conversations.services.attachments import lock_unsent_upload
from baton.conversations.services.inbound import lock_or_create_open_conversation
from baton.conversations.services.outbound import create_outbound_message
from baton.conversations.services.updates import update_conversation_and_expire_draft
from baton.customers.fields import parse_phone_field
from baton.customers.models import Customer
from baton.customers.selectors import lock_customer
from baton.customers.services import find_or_create_customer
from baton.organizations.models import Membership
from baton.whatsapp import template_rendering
from baton.whatsapp.errors import TemplateUnsupportedError
from baton.whatsapp.models import MessageTemplate
from baton.whatsapp.selectors import list_templates


@transaction.atomic
def get_or_create_recipient(*, phone: str, name: str = "") -> Customer:
    """Return the customer for a typed `phone`. Raises ValidationError on `phone`."""
    customer, _ = find_or_create_customer(name=name, phone=parse_phone_field(phone))
    return customer


@transaction.atomic
def send_template(
    *,
    member: Membership,
    template_id: UUID,
    customer_id: UUID,
    client_id: str,
    values: template_rendering.Values,
    attachment_id: UUID | None = None,
) -> Message:
    """Send a template once per `client_id`, in any mode and whether or not the window is open.

    `attachment_id` is the member's upload, for a template that has a photo header.
    """
    template = list_templates().get(id=template_id)
    if not template_rendering.is_template_supported(template):
        raise TemplateUnsupportedError(f"Template {template.name!r} has an unsupported component.")
    template_rendering.validate_template_values(template, values)

    customer = lock_customer(customer_id=customer_id)
    if duplicate := Message.objects.filter(author=member, client_id=client_id).first():
        return duplicate
    _require_whatsapp_address(customer)
    conversation = lock_or_create_open_conversation(
        channel=template.channel, customer_id=customer.id
    )
    update_conversation_and_expire_draft(conversation)
    preview = template_rendering.render_template_preview(template, values)
    content = {
        "name": template.name,
        "language": template.language,
        "buttons": preview.buttons,
        "components": template_rendering.build_send_components(template, values),
    }
    return create_outbound_message(
        conversation,
        author_kind=AuthorKind.MEMBER,
        author=member,
        client_id=client_id,
        kind=MessageKind.TEMPLATE,
        body=preview.text,
        content={"template": content},
        attachment=_lock_header_photo(template, member, attachment_id),
    )


def _require_whatsapp_address(customer: Customer) -> None:
    has_verified_phone = customer.phone and not customer.web_visitor_id
    if not (customer.wa_id or customer.wa_user_id or has_verified_phone):
        message = gettext("This customer has no confirmed WhatsApp number. Enter their phone.")
        raise ValidationError({"phone": ValidationError(message, code="required")})


def _lock_header_photo(
    template: MessageTemplate, member: Membership, attachment_id: UUID | None
) -> Attachment | None:
    if not template_rendering.has_photo_header(template):
        return None
    if attachment_id is None:
        error = ValidationError(gettext("This template needs a photo."), code="required")
        raise ValidationError({"attachment_id": error})
    return lock_unsent_upload(attachment_id=attachment_id, uploader=member)
