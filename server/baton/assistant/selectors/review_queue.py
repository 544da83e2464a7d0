from django.db.models import F, Func, Prefetch, Q, QuerySet, TextField, Value
from django.db.models.functions import Coalesce, Collate, Concat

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
        .annotate(sort_key=_build_sort_key())
        .prefetch_related(
            Prefetch("conversation", list_conversations()),
            Prefetch(
                "conversation__messages",
                waiting_messages[:MAX_MESSAGE_COUNT],
                to_attr="waiting_messages",
            ),
        )
        .order_by("sort_key")
    )


def _build_sort_key() -> Collate:
    """Return a unique key in the order of waiting time, then conversation id.

    The page cursor resolves ties with an offset, which skips rows once earlier ones are reviewed.
    WhatsApp timestamps are whole seconds, so waiting times do tie.
    """
    timestamp = Func(
        Coalesce("conversation__waiting_since", "created_at"),
        Value("YYYYMMDDHH24MISSUS"),
        function="to_char",
        output_field=TextField(),
    )
    return Collate(Concat(timestamp, "conversation_id", output_field=TextField()), "C")
