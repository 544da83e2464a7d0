from rest_framework import serializers

from baton.common.serializers import Serializer
from baton.conversations.serializers import (
    ConversationSerializer,
    DraftSerializer,
    MessageSerializer,
)


class ReviewItemSerializer(Serializer):
    draft = DraftSerializer(source="*")
    conversation = ConversationSerializer()
    messages = MessageSerializer(
        source="conversation.waiting_messages",
        many=True,
        help_text="The customer's last unanswered messages, newest first.",
    )


class ReviewQueueCountSerializer(Serializer):
    count = serializers.IntegerField()
