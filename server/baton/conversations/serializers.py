from typing import Any

from rest_framework import serializers

from baton.attachments.serializers import AttachmentSerializer
from baton.common.serializers import Serializer, UtcDateTimeField
from baton.conversations.choices import (
    AuthorKind,
    ChannelKind,
    ConversationStatus,
    Direction,
    DraftState,
    FailureReason,
    HandoffReason,
    InboxFilter,
    MediaState,
    MessageKind,
    MessageStatus,
    Mode,
    ModeChangeReason,
    RejectionReason,
)
from baton.conversations.content_serializers import (
    MessageContentSerializer,
    QuotedMessageSerializer,
    ReactionSerializer,
)
from baton.conversations.models import MAX_BODY_LENGTH, MAX_CLIENT_ID_LENGTH
from baton.conversations.reply_window import get_reply_window_expiry
from baton.organizations.serializers import RecordSerializer


class ReplyWindowExpiryField(UtcDateTimeField):
    def get_attribute(self, instance: Any) -> Any:
        return get_reply_window_expiry(instance, instance.channel_kind)


class ConversationSerializer(RecordSerializer):
    customer_id = serializers.UUIDField()
    customer_name = serializers.CharField()
    customer_phone = serializers.CharField(allow_null=True)
    customer_wa_id = serializers.CharField(allow_null=True)
    channel_id = serializers.UUIDField()
    channel_kind = serializers.ChoiceField(ChannelKind.values)
    mode = serializers.ChoiceField(Mode.values)
    status = serializers.ChoiceField(ConversationStatus.values)
    assignee_id = serializers.UUIDField(allow_null=True)
    unread_count = serializers.IntegerField()
    has_pending_draft = serializers.BooleanField()
    handoff_reason = serializers.ChoiceField(HandoffReason.values, allow_null=True)
    waiting_since = UtcDateTimeField(allow_null=True)
    last_customer_message_at = UtcDateTimeField(allow_null=True)
    last_message_at = UtcDateTimeField()
    last_message_preview = serializers.CharField()
    last_message_kind = serializers.ChoiceField(MessageKind.values)
    last_message_author_kind = serializers.ChoiceField(AuthorKind.values)
    last_message_author_id = serializers.UUIDField(allow_null=True)
    last_message_duration_ms = serializers.IntegerField(allow_null=True)
    last_message_failed = serializers.BooleanField()
    reply_window_expires_at = ReplyWindowExpiryField(
        allow_null=True,
        help_text="After this time only a template can be sent. Null if the channel has no window.",
    )


class CountsQuerySerializer(Serializer):
    mode = serializers.ChoiceField(Mode.values, required=False)


class ConversationQuerySerializer(CountsQuerySerializer):
    filter = serializers.ChoiceField(InboxFilter.values, required=False, source="inbox_filter")
    status = serializers.ChoiceField(
        ConversationStatus.values, required=False, help_text="With `filter`, defaults to open."
    )
    customer_id = serializers.UUIDField(required=False)


class ConversationCountsSerializer(Serializer):
    mine = serializers.IntegerField()
    unassigned = serializers.IntegerField()
    all = serializers.IntegerField()
    pending_drafts = serializers.IntegerField()
    needs_reply = serializers.IntegerField()


class TakeControlSerializer(Serializer):
    from_member_id = serializers.UUIDField(
        required=False, allow_null=True, help_text="The colleague whose control to take."
    )


class ChangeModeSerializer(Serializer):
    mode = serializers.ChoiceField(Mode.values)


class AssignSerializer(Serializer):
    assignee_id = serializers.UUIDField(allow_null=True)


class ThreadQuerySerializer(Serializer):
    conversation_id = serializers.UUIDField()


class MessageQuerySerializer(ThreadQuerySerializer):
    until_id = serializers.UUIDField(required=False, help_text="This message and the older ones.")
    after_id = serializers.UUIDField(
        required=False, help_text="The messages newer than this one, oldest first."
    )


class MessageSerializer(RecordSerializer):
    conversation_id = serializers.UUIDField()
    direction = serializers.ChoiceField(Direction.values)
    author_kind = serializers.ChoiceField(AuthorKind.values)
    author_id = serializers.UUIDField(allow_null=True)
    kind = serializers.ChoiceField(MessageKind.values)
    body = serializers.CharField(help_text="The text, the caption, or `content` as plain text.")
    content = MessageContentSerializer()
    quoted_message = QuotedMessageSerializer(allow_null=True)
    reactions = ReactionSerializer(many=True, source="visible_reactions")
    edited_at = UtcDateTimeField(allow_null=True)
    media_state = serializers.ChoiceField(
        MediaState.values, allow_null=True, help_text="Null unless the file needs a download."
    )
    attachment_id = serializers.UUIDField(allow_null=True)
    attachment = AttachmentSerializer(allow_null=True)
    draft_id = serializers.UUIDField(allow_null=True)
    reviewed_by = serializers.UUIDField(source="reviewed_by_id", allow_null=True)
    client_id = serializers.CharField(allow_null=True)
    external_id = serializers.CharField(allow_null=True)
    status = serializers.ChoiceField(MessageStatus.values)
    failure_reason = serializers.ChoiceField(FailureReason.values, allow_null=True)
    failure_detail = serializers.CharField(
        allow_null=True, help_text="The provider's own code and explanation, in English."
    )


class SendMessageSerializer(Serializer):
    conversation_id = serializers.UUIDField()
    client_id = serializers.CharField(max_length=MAX_CLIENT_ID_LENGTH)
    body = serializers.CharField(max_length=MAX_BODY_LENGTH, allow_blank=True, required=False)
    attachment_id = serializers.UUIDField(required=False, allow_null=True)


class DraftSourceSerializer(Serializer):
    id = serializers.UUIDField()
    title = serializers.CharField()


class DraftSerializer(RecordSerializer):
    conversation_id = serializers.UUIDField()
    body = serializers.CharField()
    state = serializers.ChoiceField(DraftState.values)
    sources = DraftSourceSerializer(many=True)
    is_fallback = serializers.BooleanField()
    unsupported_facts = serializers.ListField(
        child=serializers.CharField(),
        help_text="Prices, numbers and links in `body` that none of its sources contains.",
    )
    rejection_reason = serializers.ChoiceField(RejectionReason.values, allow_null=True)
    reviewed_by = serializers.UUIDField(source="reviewed_by_id", allow_null=True)
    reviewed_at = UtcDateTimeField(allow_null=True)


class DraftQuerySerializer(Serializer):
    conversation_id = serializers.UUIDField(required=False)
    state = serializers.ChoiceField(DraftState.values, required=False)


class EditDraftSerializer(Serializer):
    body = serializers.CharField(max_length=MAX_BODY_LENGTH)


class RejectDraftSerializer(Serializer):
    reason = serializers.ChoiceField(RejectionReason.values, required=False, allow_null=True)


class ModeChangeSerializer(RecordSerializer):
    conversation_id = serializers.UUIDField()
    from_mode = serializers.ChoiceField(Mode.values)
    to_mode = serializers.ChoiceField(Mode.values)
    by_member = serializers.UUIDField(source="by_member_id", allow_null=True)
    reason = serializers.ChoiceField([*ModeChangeReason.values, *HandoffReason.values])
    at = UtcDateTimeField(source="created_at")
