from collections.abc import Sequence
from itertools import takewhile
from operator import attrgetter
from uuid import UUID

from django.db import connection
from django.db.models import Count, Exists, F, Q, QuerySet, prefetch_related_objects

from baton.attachments.models import Attachment
from baton.conversations.choices import (
    ChannelKind,
    ConversationStatus,
    Direction,
    InboxFilter,
    MessageKind,
)
from baton.conversations.models import (
    ECHO_CONTENT_KEY,
    IS_OPEN,
    AiDraft,
    Conversation,
    Message,
    ModeChange,
)
from baton.organizations.compiled_queries import compile_query
from baton.organizations.models import Membership

MESSAGE_RELATIONS = ("attachment", "quoted_message")
MAX_UNANSWERED_MESSAGE_COUNT = 20
KINDS_WITHOUT_QUESTION = [MessageKind.DELETED, MessageKind.NUMBER_CHANGE]


def find_channel_org_id(*, kind: ChannelKind, external_id: str) -> UUID | None:
    """Return the organization that owns a channel. Needs no context."""
    with connection.cursor() as cursor:
        cursor.execute("SELECT find_channel_org_id(%s, %s)", [kind.value, external_id])
        org_id: UUID | None = cursor.fetchone()[0]
    return org_id


def lock_conversation(*, conversation_id: UUID) -> Conversation:
    for conversation in _lock_conversation_row(conversation_id=conversation_id):
        return conversation
    raise Conversation.DoesNotExist(f"No conversation has id {conversation_id}.")


def list_conversations() -> QuerySet[Conversation]:
    """Return conversations with the annotations that ConversationSerializer reads."""
    return Conversation.objects.annotate(
        customer_name=F("customer__name"),
        customer_phone=F("customer__phone"),
        customer_wa_id=F("customer__wa_id"),
        channel_kind=F("channel__kind"),
    ).order_by("-last_message_at", "-id")


def get_conversation(*, conversation_id: UUID) -> Conversation:
    return list_conversations().get(id=conversation_id)


def filter_conversations(
    *, member: Membership, inbox_filter: InboxFilter | None = None, **field_values: object
) -> QuerySet[Conversation]:
    """With an `inbox_filter`, `status` defaults to open."""
    if inbox_filter is None:
        return list_conversations().filter(**field_values)
    field_values.setdefault("status", ConversationStatus.OPEN)
    condition = _build_filter_conditions(member)[inbox_filter]
    conversations = list_conversations().filter(condition, **field_values)
    if inbox_filter == InboxFilter.NEEDS_REPLY:
        return conversations.order_by("waiting_since", "id")
    return conversations


def count_open_conversations(*, member: Membership, **field_values: object) -> dict[str, int]:
    counts = {
        name.value: Count("id", filter=condition)
        for name, condition in _build_filter_conditions(member).items()
    }
    return Conversation.objects.filter(IS_OPEN, **field_values).aggregate(**counts)


def require_conversation(*, conversation_id: UUID) -> None:
    if not Conversation.objects.filter(id=conversation_id).exists():
        raise Conversation.DoesNotExist


def list_messages() -> QuerySet[Message]:
    return Message.objects.select_related(*MESSAGE_RELATIONS)


def load_message_relations(messages: Sequence[Message]) -> None:
    """Most pages have no file or quotation. For those this is faster than compiling the joins."""
    for relation in MESSAGE_RELATIONS:
        referring = [message for message in messages if getattr(message, f"{relation}_id")]
        prefetch_related_objects(referring, relation)


def get_readable_attachment(*, attachment_id: UUID, member: Membership) -> Attachment:
    """Every member reads the file of a message. Only its uploader reads an unsent upload."""
    is_sent = Exists(Message.objects.filter(attachment_id=attachment_id))
    return Attachment.objects.get(Q(is_sent) | Q(uploader=member), id=attachment_id)


def filter_messages(
    *, conversation_id: UUID, until_id: UUID | None = None, after_id: UUID | None = None
) -> QuerySet[Message]:
    """Return a thread's messages, newest first, or oldest first with `after_id`.

    Pass each page to `load_message_relations`.
    """
    thread = Message.objects.filter(conversation_id=conversation_id)
    messages = thread
    if until_id is not None:
        sent_at = thread.get(id=until_id).created_at
        messages = messages.filter(created_at__lte=sent_at)
        messages = messages.exclude(created_at=sent_at, id__gt=until_id)
    if after_id is not None:
        sent_at = thread.get(id=after_id).created_at
        messages = messages.filter(created_at__gte=sent_at).order_by("created_at", "id")
        messages = messages.exclude(created_at=sent_at, id__lte=after_id)
    return messages


def list_drafts() -> QuerySet[AiDraft]:
    return AiDraft.objects.all()


def list_mode_changes() -> QuerySet[ModeChange]:
    return ModeChange.objects.all()


def list_unanswered_messages(*, conversation_id: UUID) -> list[Message]:
    """Return the customer messages that arrived after the last reply, in the order sent."""
    since_last_reply = takewhile(
        lambda message: (
            message.direction == Direction.INBOUND or ECHO_CONTENT_KEY in message.content
        ),
        _list_latest_arrivals(conversation_id=conversation_id),
    )
    # An echo can arrive late, so it answers only the messages that were sent before it.
    newest_first = sorted(since_last_reply, key=attrgetter("created_at", "id"), reverse=True)
    unanswered = takewhile(lambda message: message.direction == Direction.INBOUND, newest_first)
    return list(unanswered)[::-1]


@compile_query
def _lock_conversation_row(*, conversation_id: UUID) -> QuerySet[Conversation]:
    return Conversation.objects.lock_rows().filter(id=conversation_id)


@compile_query
def _list_latest_arrivals(*, conversation_id: UUID) -> QuerySet[Message]:
    return (
        Message.objects.filter(conversation_id=conversation_id)
        .exclude(direction=Direction.INBOUND, kind__in=KINDS_WITHOUT_QUESTION)
        .order_by("-id")[:MAX_UNANSWERED_MESSAGE_COUNT]
    )


def _build_filter_conditions(member: Membership) -> dict[InboxFilter, Q]:
    return {
        InboxFilter.MINE: Q(assignee_id=member.id),
        InboxFilter.UNASSIGNED: Q(assignee_id=None),
        InboxFilter.ALL: Q(),
        InboxFilter.PENDING_DRAFTS: Q(has_pending_draft=True),
        InboxFilter.NEEDS_REPLY: IS_OPEN & Q(waiting_since__isnull=False),
    }
