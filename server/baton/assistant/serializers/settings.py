from rest_framework import serializers

from baton.assistant.choices import ModelFailure
from baton.assistant.models import MAX_INSTRUCTIONS_LENGTH, MAX_REPLY_LIMIT
from baton.common.serializers import Serializer
from baton.conversations.models import MAX_BODY_LENGTH
from baton.organizations.serializers import RecordSerializer


class AssistantSettingsFieldsSerializer(Serializer):
    instructions = serializers.CharField(max_length=MAX_INSTRUCTIONS_LENGTH, allow_blank=True)
    fallback_reply = serializers.CharField(max_length=MAX_BODY_LENGTH)
    reply_limit = serializers.IntegerField(
        min_value=1,
        max_value=MAX_REPLY_LIMIT,
        help_text="Automatic replies per conversation in 24 hours.",
    )


class AssistantSettingsSerializer(RecordSerializer, AssistantSettingsFieldsSerializer):
    is_automation_paused = serializers.BooleanField()
    model_failure = serializers.ChoiceField(
        ModelFailure.values, allow_null=True, help_text="Why the latest model call failed."
    )
    model_failing_since = serializers.DateTimeField(allow_null=True)
