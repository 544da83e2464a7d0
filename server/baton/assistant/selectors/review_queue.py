from django.db.models import F, Prefetch, Q, QuerySet
from django.db.models.functions import Coalesce

from baton.conversations.choices import Direction, DraftState
from baton.conversations.models import AiDraft
from baton.conversations.selectors import list_conversations, list_drafts, list_messages
from baton.organizations.models import Membership
from baton.organizations.permissions import Permission, has_permission

MAX_MESSAGE_COUNT = 5


def list_reviewable_drafts(*, member: Membership) -> QuerySet[AiDraft]:
    drafts = list_drafts().filter(state=DraftState.PENDING)
    if has_permission(member, Permission.REVIEW_ANY_DRAFT):
        return drafts
    return drafts.filter(Q(conversation__assignee=None) | Q(conversation__assignee=member))


def list_review_queue(*, member: Membership) -> QuerySet[AiDraft]:
    """Return drafts by longest wait, with the relations that ReviewItemSerializer reads."""
    waiting_messages = (
        list_messages()
        .filter(direction=Direction.INBOUND, created_at__gte=F("conversation__waiting_since"))
        .order_by("-created_at", "-id")
    )
    return (
        list_reviewable_drafts(member=member)
        # True for every pending draft. It lets the join use a partial index.
        .filter(conversation__has_pending_draft=True)
        .annotate(waiting_since=Coalesce("conversation__waiting_since", "created_at"))
        .prefetch_related(
            Prefetch("conversation", list_conversations()),
            Prefetch(
                "conversation__messages",
                waiting_messages[:MAX_MESSAGE_COUNT],
                to_attr="waiting_messages",
            ),
        )
        .order_by("waiting_since", "conversation_id")
    )
