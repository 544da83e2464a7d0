from rest_framework import serializers

from baton.attachments.serializers import AttachmentSerializer
from baton.common.serializers import Serializer
from baton.conversations.choices import AuthorKind, Direction, MessageStatus
from baton.conversations.models import MAX_BODY_LENGTH, MAX_CLIENT_ID_LENGTH, Message
from baton.customers.models import MAX_NAME_LENGTH


class WidgetSerializer(Serializer):
    key = serializers.CharField(source="channel.external_id")
    organization_name = serializers.CharField(source="channel.org.name")
    greeting = serializers.CharField(source="settings.greeting", help_text="Blank for the default.")
    color = serializers.CharField(source="settings.color", help_text="#rrggbb, or blank.")


class CreateVisitorSerializer(Serializer):
    widget_key = serializers.CharField(max_length=64)
    name = serializers.CharField(max_length=MAX_NAME_LENGTH, required=False, allow_blank=True)


class VisitorSessionSerializer(Serializer):
    token = serializers.CharField()


class VisitorProfileSerializer(Serializer):
    """A blank value clears its field."""

    name = serializers.CharField(max_length=MAX_NAME_LENGTH, required=False, allow_blank=True)
    email = serializers.EmailField(max_length=254, required=False, allow_blank=True)
    phone = serializers.CharField(max_length=40, required=False, allow_blank=True)


class VisitorMessageSerializer(Serializer):
    """The part of a message that its visitor may read."""

    id = serializers.UUIDField()
    revision = serializers.IntegerField()
    created_at = serializers.DateTimeField()
    direction = serializers.ChoiceField(Direction.values)
    author_kind = serializers.ChoiceField(AuthorKind.values)
    body = serializers.CharField()
    client_id = serializers.CharField(allow_null=True)
    status = serializers.ChoiceField(MessageStatus.values)
    attachment = AttachmentSerializer(allow_null=True)
    is_automatic = serializers.SerializerMethodField()

    def get_is_automatic(self, message: Message) -> bool:
        """Whether the AI sent the message without a member's review."""
        return message.author_kind == AuthorKind.AI and message.reviewed_by_id is None


class SendVisitorMessageSerializer(Serializer):
    client_id = serializers.CharField(max_length=MAX_CLIENT_ID_LENGTH)
    body = serializers.CharField(max_length=MAX_BODY_LENGTH)


class VisitorReceiptSerializer(Serializer):
    status = serializers.ChoiceField([MessageStatus.DELIVERED.value, MessageStatus.READ.value])
