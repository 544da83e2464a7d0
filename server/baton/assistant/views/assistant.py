from drf_spectacular.utils import extend_schema
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from baton.assistant.selectors.readiness import count_recent_reviews, get_readiness
from baton.assistant.selectors.settings import get_assistant_settings
from baton.assistant.serializers.readiness import (
    ReadinessQuerySerializer,
    ReadinessSerializer,
    ReadinessSummarySerializer,
)
from baton.assistant.serializers.settings import (
    AssistantSettingsFieldsSerializer,
    AssistantSettingsSerializer,
)
from baton.assistant.services.settings import set_automation_paused, update_assistant_settings
from baton.organizations.api import OrganizationViewSet


class AssistantViewSet(OrganizationViewSet):
    serializer_class = AssistantSettingsSerializer

    @action(detail=False, url_path="settings")
    def get_settings(self, request: Request) -> Response:
        return self.render_row(get_assistant_settings())

    @extend_schema(request=AssistantSettingsFieldsSerializer)
    @get_settings.mapping.patch
    def update_settings(self, request: Request) -> Response:
        data = AssistantSettingsFieldsSerializer.parse_input(request.data, partial=True)
        return self.render_row(update_assistant_settings(member=self.member, **data))

    @extend_schema(request=None)
    @action(detail=False, methods=["post"], url_path="pause")
    def pause_automation(self, request: Request) -> Response:
        """Make every reply wait for review, in every conversation."""
        return self.render_row(set_automation_paused(member=self.member, is_paused=True))

    @extend_schema(request=None)
    @action(detail=False, methods=["post"], url_path="resume")
    def resume_automation(self, request: Request) -> Response:
        return self.render_row(set_automation_paused(member=self.member, is_paused=False))

    @extend_schema(parameters=[ReadinessQuerySerializer], responses=ReadinessSerializer)
    @action(detail=False, url_path="readiness")
    def get_readiness(self, request: Request) -> Response:
        query = ReadinessQuerySerializer.parse_input(request.query_params)
        return Response(ReadinessSerializer(get_readiness(**query)).data)

    @extend_schema(responses=ReadinessSummarySerializer)
    @action(detail=False, url_path="readiness/summary")
    def get_readiness_summary(self, request: Request) -> Response:
        """Summarize the last 100 reviews. Drafts of the fallback reply are not counted."""
        return Response(ReadinessSummarySerializer(count_recent_reviews()).data)
