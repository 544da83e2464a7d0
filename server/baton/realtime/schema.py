from typing import Any

from drf_spectacular.generators import SchemaGenerator
from drf_spectacular.openapi import AutoSchema
from rest_framework.views import APIView

from baton.notifications.serializers import NotificationSerializer
from baton.realtime.serializers import SubscriptionSerializer, ThreadViewersSerializer

SOCKET_PAYLOADS = [NotificationSerializer, SubscriptionSerializer, ThreadViewersSerializer]


def add_socket_payloads(
    result: dict[str, Any], generator: SchemaGenerator, **kwargs: Any
) -> dict[str, Any]:
    """A drf-spectacular hook that adds the payloads which no HTTP response contains."""
    schema = AutoSchema()
    schema.view = APIView(request=None)
    schema.registry = generator.registry
    for serializer_class in SOCKET_PAYLOADS:
        schema.resolve_serializer(serializer_class(), "response")
    return result | {"components": generator.registry.build({})}
