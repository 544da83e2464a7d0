from drf_spectacular.utils import (
    PolymorphicProxySerializer,
    extend_schema_serializer,
    inline_serializer,
)
from rest_framework import serializers

from baton.common.serializers import Serializer
from baton.realtime.resources import RESOURCES, EventResource


def _build_event_serializer(resource: EventResource) -> serializers.Serializer[object]:
    row_name = resource.serializer_class.__name__.removesuffix("Serializer")
    return inline_serializer(
        f"{row_name}Event",
        {
            "sequence": serializers.IntegerField(),
            "type": serializers.ChoiceField([item.value for item in resource.event_types]),
            "resource": serializers.ChoiceField([resource.name]),
            "row_id": serializers.UUIDField(),
            "row": resource.serializer_class(allow_null=True),
        },
    )


class EventQuerySerializer(Serializer):
    after = serializers.IntegerField(
        min_value=0,
        max_value=2**53,
        required=False,
        help_text="Omit it to read only `latest_sequence`.",
    )


@extend_schema_serializer(many=False)
class EventPageSerializer(Serializer):
    results = PolymorphicProxySerializer(
        component_name="Event",
        serializers={resource.name: _build_event_serializer(resource) for resource in RESOURCES},
        resource_type_field_name="resource",
        many=True,
    )
    next = serializers.CharField(allow_null=True)
    latest_sequence = serializers.IntegerField()


class TokenHandshakeSerializer(Serializer):
    token = serializers.CharField(max_length=200)


class MemberHandshakeSerializer(TokenHandshakeSerializer):
    org_id = serializers.UUIDField()


class NotificationHandshakeSerializer(TokenHandshakeSerializer):
    cursors = serializers.DictField(child=serializers.IntegerField(min_value=0), default=dict)


class SubscriptionSerializer(Serializer):
    cursors = serializers.DictField(
        child=serializers.IntegerField(),
        help_text="For each of the user's organizations, the sequence after which delivery starts.",
    )


class ThreadSerializer(Serializer):
    conversation_id = serializers.UUIDField()


class ThreadViewersSerializer(ThreadSerializer):
    member_ids = serializers.ListField(child=serializers.UUIDField())
