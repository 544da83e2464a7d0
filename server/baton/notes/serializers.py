from rest_framework import serializers

from baton.common.serializers import Serializer
from baton.notes.models import MAX_NOTE_LENGTH
from baton.organizations.serializers import IdempotentRequestSerializer, RecordSerializer


class NoteSerializer(RecordSerializer):
    customer_id = serializers.UUIDField()
    conversation_id = serializers.UUIDField(allow_null=True)
    author_id = serializers.UUIDField()
    body = serializers.CharField()


class NoteFieldsSerializer(IdempotentRequestSerializer):
    customer_id = serializers.UUIDField()
    conversation_id = serializers.UUIDField(required=False, allow_null=True)
    body = serializers.CharField(max_length=MAX_NOTE_LENGTH)


class NoteQuerySerializer(Serializer):
    customer_id = serializers.UUIDField(required=False)
    conversation_id = serializers.UUIDField(required=False)
