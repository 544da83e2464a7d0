from rest_framework import serializers

from baton.common.serializers import Serializer
from baton.conversations.choices import AuthorKind, Direction, MessageStatus
from baton.conversations.models import MAX_BODY_LENGTH, MAX_CLIENT_ID_LENGTH
from baton.customers.models import MAX_NAME_LENGTH


class CreateVisitorSerializer(Serializer):
    widget_key = serializers.CharField(max_length=64)
    name = serializers.CharField(max_length=MAX_NAME_LENGTH, required=False, allow_blank=True)


class VisitorSessionSerializer(Serializer):
    token = serializers.CharField()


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


class SendVisitorMessageSerializer(Serializer):
    client_id = serializers.CharField(max_length=MAX_CLIENT_ID_LENGTH)
    body = serializers.CharField(max_length=MAX_BODY_LENGTH)
