import secrets
from uuid import UUID

from django.db import transaction

from baton.common.identifiers import generate_id, generate_token, hash_token
from baton.common.rate_limits import consume_rate_limit
from baton.conversations.choices import ChannelKind
from baton.conversations.models import Channel, Message
from baton.conversations.services.inbound import InboundMessage, receive_message
from baton.customers.fields import parse_phone_field
from baton.customers.services import CustomerFields, create_customer, update_customer
from baton.organizations.context import open_system_context
from baton.organizations.models import Membership
from baton.organizations.permissions import Permission, require_permission
from baton.webchat.models import Visitor, WidgetSettings
from baton.webchat.selectors import get_widget, get_widget_settings
from baton.webchat.sites import normalize_site, require_allowed_origin


@transaction.atomic
def create_webchat_channel(*, member: Membership, label: str) -> Channel:
    require_permission(member, Permission.MANAGE_ORGANIZATION)
    return Channel.objects.create(
        org_id=member.org_id, kind=ChannelKind.WEB, external_id=secrets.token_hex(12), label=label
    )


@transaction.atomic
def update_widget_settings(
    *, member: Membership, channel_id: UUID, allowed_sites: list[str], greeting: str, color: str
) -> WidgetSettings:
    """Raises ValidationError, keyed by parameter name. Blank `allowed_sites` items are dropped."""
    require_permission(member, Permission.MANAGE_ORGANIZATION)
    channel = Channel.objects.lock_rows().get(id=channel_id, kind=ChannelKind.WEB)
    sites = [normalize_site(address) for address in allowed_sites if address.strip()]

    widget_settings = get_widget_settings(channel=channel)
    widget_settings.allowed_sites = list(dict.fromkeys(sites))
    widget_settings.greeting = greeting.strip()
    widget_settings.color = color.strip().lower()
    widget_settings.clean_fields()
    widget_settings.save()
    return widget_settings


def create_visitor(
    *, widget_key: str, client_address: str, origin: str | None = None, name: str = ""
) -> str:
    """Create a visitor and its customer, and return the visitor's token. Needs no context."""
    widget = get_widget(widget_key=widget_key)
    require_allowed_origin(origin, widget.settings.allowed_sites)
    consume_rate_limit(scope="visitor_per_address", key=f"{widget_key}:{client_address}")

    org_id = widget.channel.org_id
    visitor_id = generate_id()
    token = f"{org_id.hex}.{generate_token()}"
    with open_system_context(org_id):
        Visitor.objects.create(
            id=visitor_id,
            org_id=org_id,
            channel=widget.channel,
            customer=create_customer(name=name, web_visitor_id=str(visitor_id)),
            token_hash=hash_token(token),
        )
    return token


@transaction.atomic
def update_visitor_profile(
    *, visitor: Visitor, name: str | None = None, email: str | None = None, phone: str | None = None
) -> None:
    """Write the given fields to the visitor's own customer. A blank value clears its field.

    The values are unverified, so they never link the visitor to another customer.
    """
    changes = CustomerFields()
    if name is not None:
        changes["name"] = name
    if email is not None:
        changes["email"] = email or None
    if phone is not None:
        changes["phone"] = parse_phone_field(phone) if phone else None
    update_customer(customer_id=visitor.customer_id, **changes)


@transaction.atomic
def receive_visitor_message(*, visitor: Visitor, client_id: str, body: str) -> Message:
    inbound = InboundMessage(
        external_id=f"{visitor.id}:{client_id}", client_id=client_id, body=body
    )
    return receive_message(
        channel=visitor.channel, customer_id=visitor.customer_id, inbound=inbound
    )
