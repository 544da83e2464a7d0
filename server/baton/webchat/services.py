import secrets

from django.db import transaction

from baton.common.identifiers import generate_id, generate_token, hash_token
from baton.common.rate_limits import consume_rate_limit
from baton.conversations.choices import ChannelKind
from baton.conversations.models import Channel, Message
from baton.conversations.selectors import find_channel_org_id
from baton.conversations.services.inbound import InboundMessage, receive_message
from baton.customers.services import create_customer
from baton.organizations.context import open_system_context
from baton.organizations.models import Membership
from baton.organizations.permissions import Permission, require_permission
from baton.webchat.models import Visitor


@transaction.atomic
def create_webchat_channel(*, member: Membership, label: str) -> Channel:
    require_permission(member, Permission.MANAGE_ORGANIZATION)
    return Channel.objects.create(
        org_id=member.org_id, kind=ChannelKind.WEB, external_id=secrets.token_hex(12), label=label
    )


def create_visitor(*, widget_key: str, client_address: str, name: str = "") -> str:
    """Create a visitor and its customer, and return the visitor's token. Needs no context."""
    org_id = find_channel_org_id(kind=ChannelKind.WEB, external_id=widget_key)
    if org_id is None:
        raise Channel.DoesNotExist
    consume_rate_limit(scope="visitor_per_address", key=f"{widget_key}:{client_address}")

    visitor_id = generate_id()
    token = f"{org_id.hex}.{generate_token()}"
    with open_system_context(org_id):
        Visitor.objects.create(
            id=visitor_id,
            org_id=org_id,
            channel=Channel.objects.get(kind=ChannelKind.WEB, external_id=widget_key),
            customer=create_customer(name=name, web_visitor_id=str(visitor_id)),
            token_hash=hash_token(token),
        )
    return token


@transaction.atomic
def receive_visitor_message(*, visitor: Visitor, client_id: str, body: str) -> Message:
    consume_rate_limit(scope="message_per_visitor", key=str(visitor.id))
    inbound = InboundMessage(
        external_id=f"{visitor.id}:{client_id}", client_id=client_id, body=body
    )
    return receive_message(
        channel=visitor.channel, customer_id=visitor.customer_id, inbound=inbound
    )
