from http import HTTPStatus
from typing import Any

from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from baton.accounts.authentication import get_session_token
from baton.common.serializers import Serializer
from baton.console.template_links.services import create_template_link
from baton.organizations.api import OrganizationViewSet


class NewTemplateLinkSerializer(Serializer):
    conversation_id = serializers.UUIDField(required=False)
    customer_id = serializers.UUIDField(required=False)
    lead_id = serializers.UUIDField(required=False)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if len(attrs) != 1:
            raise serializers.ValidationError(
                "Give exactly one of conversation_id, customer_id and lead_id."
            )
        return attrs


class TemplateLinkSerializer(Serializer):
    url = serializers.URLField()


class TemplateLinkViewSet(OrganizationViewSet):
    serializer_class = TemplateLinkSerializer

    @extend_schema(request=NewTemplateLinkSerializer, responses={201: TemplateLinkSerializer})
    def create(self, request: Request) -> Response:
        """Create a link to the console's template form. It allows one send within ten minutes."""
        url = create_template_link(
            member=self.member,
            session_token_id=get_session_token(request).id,
            **NewTemplateLinkSerializer.parse_input(request.data),
        )
        return self.render_row({"url": url}, HTTPStatus.CREATED)
