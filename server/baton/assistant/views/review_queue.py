from drf_spectacular.utils import extend_schema
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from baton.assistant.selectors.review_queue import list_review_queue, list_reviewable_drafts
from baton.assistant.serializers.review_queue import (
    ReviewItemSerializer,
    ReviewQueueCountSerializer,
)
from baton.organizations.api import OrganizationViewSet


class ReviewQueueViewSet(OrganizationViewSet):
    serializer_class = ReviewItemSerializer

    def list(self, request: Request) -> Response:
        """List the pending drafts that the caller may review, longest wait first."""
        return self.render_page(list_review_queue(member=self.member))

    @extend_schema(responses=ReviewQueueCountSerializer)
    @action(detail=False, url_path="count")
    def get_count(self, request: Request) -> Response:
        return Response({"count": list_reviewable_drafts(member=self.member).count()})
