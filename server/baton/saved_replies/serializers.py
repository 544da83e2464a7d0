from rest_framework import serializers

from baton.common.serializers import Serializer
from baton.conversations.models import MAX_BODY_LENGTH
from baton.organizations.serializers import RecordSerializer
from baton.saved_replies.models import MAX_SHORTCUT_LENGTH, SHORTCUT_PATTERN


class SavedReplyFieldsSerializer(Serializer):
    shortcut = serializers.RegexField(
        SHORTCUT_PATTERN,
        max_length=MAX_SHORTCUT_LENGTH,
        error_messages={"invalid": "A shortcut must contain no whitespace and no slash."},
    )
    body = serializers.CharField(
        max_length=MAX_BODY_LENGTH,
        help_text="The app replaces {name} and {first_name} with the customer's.",
    )


class SavedReplySerializer(RecordSerializer, SavedReplyFieldsSerializer):
    pass
