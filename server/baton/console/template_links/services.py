from datetime import timedelta
from uuid import UUID

from django.conf import settings
from django.urls import reverse
from django.utils import timezone

from baton.accounts.selectors import list_valid_session_tokens
from baton.common.identifiers import generate_token, hash_token
from baton.console.models import TemplateLink
from baton.console.template_links.errors import LinkExpiredError
from baton.console.template_links.recipients import get_link_recipient
from baton.conversations.choices import ChannelKind
from baton.conversations.selectors import get_conversation
from baton.customers.selectors import get_customer
from baton.leads.models import Lead
from baton.organizations.context import open_system_context
from baton.organizations.models import Membership

LINK_LIFETIME = timedelta(minutes=10)


def create_template_link(
    *,
    member: Membership,
    session_token_id: UUID,
    conversation_id: UUID | None = None,
    customer_id: UUID | None = None,
    lead_id: UUID | None = None,
) -> str:
    """Return the URL of a new link for one of the three ids. Only its token's hash is stored."""
    token = generate_token()
    link = TemplateLink(
        org_id=member.org_id,
        token_hash=hash_token(token),
        member=member,
        session_token_id=session_token_id,
        expires_at=timezone.now() + LINK_LIFETIME,
    )
    if conversation_id:
        conversation = get_conversation(conversation_id=conversation_id)
        link.customer = conversation.customer
        if conversation.channel.kind == ChannelKind.WHATSAPP:
            link.channel = conversation.channel
    elif customer_id:
        link.customer = get_customer(customer_id=customer_id)
    elif lead_id:
        link.lead = Lead.objects.get(id=lead_id)
    get_link_recipient(link)  # Raises RecipientUnreachableError before a useless link is stored.
    link.save(force_insert=True)
    return settings.PUBLIC_URL + reverse("console:template-link", args=[member.org_id, token])


def authenticate_template_link(*, org_id: UUID, token: str) -> TemplateLink:
    """Raises LinkExpiredError unless the link and its session are valid. Needs no context."""
    with open_system_context(org_id):
        links = TemplateLink.objects.select_related("member").filter(
            token_hash=hash_token(token),
            expires_at__gt=timezone.now(),
            session_token_id__in=list_valid_session_tokens().values("id"),
        )
        link = links.first()
    if link is None:
        raise LinkExpiredError("The link's token is unknown or expired.")
    return link


def consume_template_link(*, link_id: UUID) -> bool:
    """Return False if the link is already used. A concurrent call waits for this transaction."""
    unused_links = TemplateLink.objects.filter(id=link_id, used_at=None)
    return unused_links.update(used_at=timezone.now()) == 1


def delete_expired_template_links() -> None:
    TemplateLink.objects.filter(expires_at__lt=timezone.now()).delete()
