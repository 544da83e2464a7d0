from uuid import UUID

from django.db.models import QuerySet

from baton.common.identifiers import hash_token
from baton.conversations.models import Message
from baton.conversations.selectors import list_messages
from baton.organizations.context import open_system_context
from baton.webchat.models import Visitor


def find_visitor(*, token: str) -> Visitor | None:
    """Return the visitor for `token`, which has the form `<org_id>.<secret>`. Needs no context."""
    try:
        org_id = UUID(token.partition(".")[0])
    except ValueError:
        return None
    with open_system_context(org_id):
        visitors = Visitor.objects.select_related("channel")
        return visitors.filter(token_hash=hash_token(token)).first()


def list_visitor_messages(*, visitor: Visitor) -> QuerySet[Message]:
    """Include closed conversations: a visitor sees one continuous history."""
    return list_messages().filter(
        conversation__customer_id=visitor.customer_id, conversation__channel_id=visitor.channel_id
    )
