from rest_framework import serializers

from baton.common.serializers import Serializer
from baton.conversations.models import MAX_BODY_LENGTH
from baton.organizations.serializers import RecordSerializer


class KnowledgeEntryFieldsSerializer(Serializer):
    title = serializers.CharField(max_length=140)
    answer = serializers.CharField(max_length=MAX_BODY_LENGTH)
    questions = serializers.ListField(child=serializers.CharField(max_length=1000), max_length=500)


class KnowledgeEntrySerializer(RecordSerializer, KnowledgeEntryFieldsSerializer):
    pass
