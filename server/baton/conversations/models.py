"""A conversation's row lock also guards its messages, drafts and mode changes."""

from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.db.models import Q
from django.utils import timezone

from baton.attachments.models import Attachment
from baton.conversations.choices import (
    AuthorKind,
    ChannelKind,
    ConversationStatus,
    Direction,
    DraftState,
    GeneratorKind,
    MessageKind,
    MessageStatus,
    Mode,
    RejectionReason,
)
from baton.customers.models import Customer
from baton.organizations.models import Membership, Record

MAX_BODY_LENGTH = 4096
MAX_CLIENT_ID_LENGTH = 64
MAX_PREVIEW_LENGTH = 160
# Marks an echo: a reply that the business sent outside Baton.
ECHO_CONTENT_KEY = "is_from_business_app"

IS_OPEN = Q(status=ConversationStatus.OPEN)


class Channel(Record):
    kind = models.CharField(max_length=16, choices=ChannelKind)
    external_id = models.CharField(max_length=64, help_text="phone_number_id, or the widget key")
    label = models.CharField(max_length=100)
    default_mode = models.CharField(max_length=16, choices=Mode, default=Mode.TRAINING)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["kind", "external_id"], name="channel_unique_address")
        ]


class Conversation(Record):
    customer = models.ForeignKey(Customer, models.CASCADE, related_name="conversations")
    channel = models.ForeignKey(Channel, models.RESTRICT, related_name="+", db_index=False)
    mode = models.CharField(max_length=16, choices=Mode)
    status = models.CharField(
        max_length=16, choices=ConversationStatus, default=ConversationStatus.OPEN
    )
    assignee = models.ForeignKey(
        Membership, models.RESTRICT, null=True, related_name="+", db_index=False
    )
    unread_count = models.PositiveIntegerField(default=0)
    has_pending_draft = models.BooleanField(default=False)
    # A HandoffReason, until a member takes control, replies or changes the mode.
    handoff_reason = models.CharField(max_length=32, null=True)

    last_message_at = models.DateTimeField(default=timezone.now)
    last_customer_message_at = models.DateTimeField(null=True)
    # The time of the oldest customer message that arrived after the last reply.
    waiting_since = models.DateTimeField(null=True)

    # Copied from the newest message, so that the inbox query reads no messages.
    last_message_id = models.UUIDField(null=True)
    last_message_preview = models.CharField(max_length=MAX_PREVIEW_LENGTH, blank=True)
    last_message_kind = models.CharField(max_length=16, default=MessageKind.TEXT)
    last_message_author_kind = models.CharField(
        max_length=16, choices=AuthorKind, default=AuthorKind.CUSTOMER
    )
    last_message_author_id = models.UUIDField(null=True)
    last_message_duration_ms = models.PositiveIntegerField(null=True)
    last_message_failed = models.BooleanField(default=False, db_default=False)

    draft_due_at = models.DateTimeField(null=True)
    # The latest time to which further messages can postpone draft_due_at.
    draft_deadline_at = models.DateTimeField(null=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["customer", "channel"], condition=IS_OPEN, name="conversation_unique_open"
            )
        ]
        indexes = [
            models.Index(fields=["org", "last_message_at", "id"], name="conversation_by_activity"),
            # With `mode` as its last column, an index skips other modes without reading rows.
            models.Index(
                fields=["org", "status", "last_message_at", "id", "mode"],
                name="conversation_by_status",
            ),
            models.Index(
                fields=["assignee", "status", "last_message_at", "id", "mode"],
                condition=Q(assignee__isnull=False),
                name="conversation_assigned",
            ),
            models.Index(
                fields=["org", "status", "mode", "last_message_at", "id"],
                condition=Q(assignee__isnull=True),
                name="conversation_unassigned",
            ),
            models.Index(
                fields=["org", "status", "last_message_at", "id", "mode"],
                condition=Q(has_pending_draft=True),
                name="conversation_pending_draft",
            ),
            models.Index(
                fields=["org", "waiting_since", "id"],
                condition=IS_OPEN & Q(waiting_since__isnull=False),
                name="conversation_waiting",
            ),
            models.Index(
                fields=["draft_due_at"],
                condition=Q(draft_due_at__isnull=False),
                name="conversation_draft_due",
            ),
        ]


class AiDraft(Record):
    conversation = models.ForeignKey(Conversation, models.CASCADE, related_name="drafts")
    body = models.TextField()
    state = models.CharField(max_length=16, choices=DraftState, default=DraftState.PENDING)
    question = models.TextField(help_text="The customer text that the draft answers")
    sources = models.JSONField(default=list, help_text="[{id, title}] of knowledge entries")
    confidence = models.FloatField(default=0)
    is_fallback = models.BooleanField(default=False)
    generator = models.CharField(
        max_length=16, choices=GeneratorKind, default=GeneratorKind.BUILT_IN
    )
    unsupported_facts = ArrayField(
        models.TextField(), default=list, help_text="Numbers and links that no source contains"
    )
    rejection_reason = models.CharField(max_length=16, choices=RejectionReason, null=True)
    reviewed_by = models.ForeignKey(
        Membership, models.RESTRICT, null=True, related_name="+", db_index=False
    )
    reviewed_at = models.DateTimeField(null=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["conversation"],
                condition=Q(state=DraftState.PENDING),
                name="draft_unique_pending",
            )
        ]
        indexes = [
            models.Index(fields=["org", "state", "created_at", "id"], name="draft_by_state"),
            models.Index(fields=["org", "reviewed_at"], name="draft_by_review"),
        ]


class Message(Record):
    """`created_at` is when the author sent the message; `id` order is when it arrived."""

    conversation = models.ForeignKey(
        Conversation, models.CASCADE, related_name="messages", db_index=False
    )
    channel = models.ForeignKey(Channel, models.RESTRICT, related_name="+", db_index=False)
    direction = models.CharField(max_length=16, choices=Direction)
    author_kind = models.CharField(max_length=16, choices=AuthorKind)
    author = models.ForeignKey(
        Membership, models.RESTRICT, null=True, related_name="+", db_index=False
    )
    kind = models.CharField(max_length=16, default=MessageKind.TEXT, help_text="A MessageKind")
    body = models.TextField(blank=True)
    content = models.JSONField(default=dict, db_default={}, help_text="MessageContentSerializer")
    reactions = models.JSONField(default=dict, db_default={}, help_text="{direction: {emoji, at}}")
    quoted_message = models.ForeignKey(
        "self", models.SET_NULL, null=True, related_name="+", db_index=False
    )
    edited_at = models.DateTimeField(null=True)
    media_state = models.CharField(max_length=16, null=True, help_text="A MediaState")
    attachment = models.ForeignKey(Attachment, models.RESTRICT, null=True, related_name="messages")
    draft = models.OneToOneField(AiDraft, models.SET_NULL, null=True, related_name="message")
    # Copied from the draft, so that the thread query reads no drafts.
    reviewed_by = models.ForeignKey(
        Membership, models.RESTRICT, null=True, related_name="+", db_index=False
    )
    client_id = models.CharField(max_length=MAX_CLIENT_ID_LENGTH, null=True)
    external_id = models.CharField(max_length=512, null=True)

    status = models.CharField(max_length=16, choices=MessageStatus)
    failure_reason = models.CharField(max_length=32, null=True, help_text="A FailureReason")
    failure_detail = models.TextField(null=True, help_text="The provider's own explanation")
    send_due_at = models.DateTimeField(null=True)
    send_started_at = models.DateTimeField(null=True)
    send_attempt_count = models.PositiveIntegerField(default=0)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["author", "client_id"],
                condition=Q(author__isnull=False),
                name="message_unique_client_id",
            ),
            models.UniqueConstraint(
                fields=["channel", "external_id"], name="message_unique_external_id"
            ),
        ]
        indexes = [
            models.Index(fields=["conversation", "created_at", "id"], name="message_by_thread"),
            models.Index(fields=["conversation", "id"], name="message_by_arrival"),
            models.Index(
                fields=["conversation", "send_due_at"],
                condition=Q(send_due_at__isnull=False),
                name="message_send_due",
            ),
            models.Index(
                fields=["quoted_message"],
                condition=Q(quoted_message__isnull=False),
                name="message_by_quotation",
            ),
        ]

    @property
    def preview(self) -> str:
        text = self.body or self.content.get("filename", "")
        return " ".join(text.split())[:MAX_PREVIEW_LENGTH]

    @property
    def visible_reactions(self) -> list[dict[str, str]]:
        """`reactions` also holds removals, so that a late webhook cannot restore a reaction."""
        return [
            {"direction": direction, "emoji": reaction["emoji"]}
            for direction, reaction in self.reactions.items()
            if reaction["emoji"]
        ]


class ModeChange(Record):
    conversation = models.ForeignKey(Conversation, models.CASCADE, related_name="mode_changes")
    from_mode = models.CharField(max_length=16, choices=Mode)
    to_mode = models.CharField(max_length=16, choices=Mode)
    by_member = models.ForeignKey(
        Membership, models.RESTRICT, null=True, related_name="+", db_index=False
    )
    reason = models.CharField(max_length=32, help_text="A ModeChangeReason or a HandoffReason")
