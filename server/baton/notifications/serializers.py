from django.conf import settings
from rest_framework import serializers

from baton.accounts.models import MAX_LANGUAGE_LENGTH
from baton.common.serializers import Serializer
from baton.conversations.choices import ChannelKind
from baton.notifications.choices import NotificationKind, Platform
from baton.notifications.models import MAX_TOKEN_LENGTH


class RegisterDeviceSerializer(Serializer):
    token = serializers.CharField(
        max_length=MAX_TOKEN_LENGTH,
        help_text="The APNs device token on iOS, and a random identifier on Android.",
    )
    platform = serializers.ChoiceField(Platform.choices)
    language = serializers.RegexField(
        r"^[a-z]{2,3}(-[A-Za-z0-9]+)*$",
        max_length=MAX_LANGUAGE_LENGTH,
        default=settings.LANGUAGE_CODE,
        help_text="The BCP 47 language of relayed notifications.",
    )


class DeviceTokenSerializer(Serializer):
    id = serializers.UUIDField()
    user_id = serializers.UUIDField(source="session.user_id")
    org_id = serializers.UUIDField(source="active_org_id")
    token = serializers.CharField()
    platform = serializers.ChoiceField(Platform.choices)
    language = serializers.CharField()
    created_at = serializers.DateTimeField()


class NotificationSerializer(Serializer):
    subject_id = serializers.UUIDField(help_text="Replaces any notification with the same value.")
    org_id = serializers.UUIDField()
    sequence = serializers.IntegerField()
    kind = serializers.ChoiceField(NotificationKind.choices)
    conversation_id = serializers.UUIDField(allow_null=True)
    channel_kind = serializers.ChoiceField(ChannelKind.values, allow_null=True)
    customer_name = serializers.CharField(allow_null=True)
    text = serializers.CharField()
    is_silent = serializers.BooleanField()
    created_at = serializers.DateTimeField()
