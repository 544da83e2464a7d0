from drf_spectacular.utils import extend_schema_serializer
from rest_framework import serializers

from baton.common.serializers import Serializer, UtcDateTimeField
from baton.conversations.serializers import ConversationSerializer


class SearchQuerySerializer(Serializer):
    q = serializers.CharField(min_length=2, max_length=200, source="query")


class SearchResultSerializer(Serializer):
    conversation = ConversationSerializer()
    is_customer_match = serializers.BooleanField(help_text="The name or the phone matched.")
    message_id = serializers.UUIDField(
        source="message.id", allow_null=True, help_text="The newest message that matched."
    )
    message_created_at = UtcDateTimeField(source="message.created_at", allow_null=True)
    snippet = serializers.CharField(source="message.snippet", allow_null=True)


@extend_schema_serializer(many=False)
class SearchPageSerializer(Serializer):
    results = SearchResultSerializer(many=True)
    next = serializers.CharField(allow_null=True, help_text="Always null: there is one page.")
