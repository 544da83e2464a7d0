from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from baton.conversations.selectors import list_mode_changes, require_conversation
from baton.conversations.serializers import ModeChangeSerializer, ThreadQuerySerializer
from baton.organizations.api import OrganizationViewSet


class ModeChangeViewSet(OrganizationViewSet):
    serializer_class = ModeChangeSerializer

    @extend_schema(parameters=[ThreadQuerySerializer])
    def list(self, request: Request) -> Response:
        query = ThreadQuerySerializer.parse_input(request.query_params)
        require_conversation(**query)
        return self.render_page(list_mode_changes().filter(**query))
