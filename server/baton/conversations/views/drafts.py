from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from baton.conversations.selectors import list_drafts, require_conversation
from baton.conversations.serializers import (
    DraftQuerySerializer,
    DraftSerializer,
    EditDraftSerializer,
    RejectDraftSerializer,
)
from baton.conversations.services import drafts
from baton.organizations.api import OrganizationViewSet


class DraftViewSet(OrganizationViewSet):
    serializer_class = DraftSerializer

    @extend_schema(parameters=[DraftQuerySerializer])
    def list(self, request: Request) -> Response:
        query = DraftQuerySerializer.parse_input(request.query_params)
        if "conversation_id" in query:
            require_conversation(conversation_id=query["conversation_id"])
        return self.render_page(list_drafts().filter(**query))

    @extend_schema(request=None)
    @action(detail=True, methods=["post"], url_path="approve")
    def approve_draft(self, request: Request, pk: UUID) -> Response:
        return self.render_row(drafts.approve_draft(draft_id=pk, reviewer=self.member))

    @extend_schema(request=EditDraftSerializer)
    @action(detail=True, methods=["post"], url_path="edit")
    def edit_draft(self, request: Request, pk: UUID) -> Response:
        data = EditDraftSerializer.parse_input(request.data)
        return self.render_row(drafts.edit_draft(draft_id=pk, reviewer=self.member, **data))

    @extend_schema(request=RejectDraftSerializer)
    @action(detail=True, methods=["post"], url_path="reject")
    def reject_draft(self, request: Request, pk: UUID) -> Response:
        data = RejectDraftSerializer.parse_input(request.data)
        return self.render_row(drafts.reject_draft(draft_id=pk, reviewer=self.member, **data))
