from rest_framework import serializers

from baton.assistant.models import MAX_QUESTION_COUNT, MAX_TITLE_LENGTH
from baton.assistant.text import MAX_QUESTION_LENGTH
from baton.common.serializers import Serializer
from baton.conversations.models import MAX_BODY_LENGTH
from baton.organizations.serializers import RecordSerializer


class KnowledgeEntryFieldsSerializer(Serializer):
    title = serializers.CharField(max_length=MAX_TITLE_LENGTH)
    answer = serializers.CharField(max_length=MAX_BODY_LENGTH)
    questions = serializers.ListField(
        child=serializers.CharField(max_length=MAX_QUESTION_LENGTH), max_length=MAX_QUESTION_COUNT
    )


class KnowledgeEntrySerializer(RecordSerializer, KnowledgeEntryFieldsSerializer):
    pass
