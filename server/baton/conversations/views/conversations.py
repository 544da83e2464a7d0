from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from baton.conversations import selectors
from baton.conversations.serializers import (
    AssignSerializer,
    ChangeModeSerializer,
    ConversationCountsSerializer,
    ConversationQuerySerializer,
    ConversationSerializer,
    CountsQuerySerializer,
    TakeControlSerializer,
)
from baton.conversations.services import assignment, lifecycle, modes
from baton.organizations.api import OrganizationViewSet


class ConversationViewSet(OrganizationViewSet):
    serializer_class = ConversationSerializer

    @extend_schema(parameters=[ConversationQuerySerializer])
    def list(self, request: Request) -> Response:
        """List conversations by last message. `needs_reply` lists the longest wait first."""
        query = ConversationQuerySerializer.parse_input(request.query_params)
        return self.render_page(selectors.filter_conversations(member=self.member, **query))

    def retrieve(self, request: Request, pk: UUID) -> Response:
        return self.render_row(selectors.get_conversation(conversation_id=pk))

    @extend_schema(parameters=[CountsQuerySerializer], responses=ConversationCountsSerializer)
    @action(detail=False, url_path="counts")
    def get_counts(self, request: Request) -> Response:
        """Count the open conversations in each filter."""
        query = CountsQuerySerializer.parse_input(request.query_params)
        counts = selectors.count_open_conversations(member=self.member, **query)
        return Response(ConversationCountsSerializer(counts).data)

    @extend_schema(request=TakeControlSerializer)
    @action(detail=True, methods=["post"], url_path="take-control")
    def take_control(self, request: Request, pk: UUID) -> Response:
        data = TakeControlSerializer.parse_input(request.data)
        modes.take_control(conversation_id=pk, member=self.member, **data)
        return self.retrieve(request, pk)

    @extend_schema(request=ChangeModeSerializer)
    @action(detail=True, methods=["post"], url_path="mode")
    def change_mode(self, request: Request, pk: UUID) -> Response:
        data = ChangeModeSerializer.parse_input(request.data)
        modes.change_mode(conversation_id=pk, member=self.member, **data)
        return self.retrieve(request, pk)

    @extend_schema(request=AssignSerializer)
    @action(detail=True, methods=["post"], url_path="assign")
    def assign_conversation(self, request: Request, pk: UUID) -> Response:
        data = AssignSerializer.parse_input(request.data)
        assignment.assign_conversation(conversation_id=pk, member=self.member, **data)
        return self.retrieve(request, pk)

    @extend_schema(request=None)
    @action(detail=True, methods=["post"], url_path="read")
    def mark_conversation_read(self, request: Request, pk: UUID) -> Response:
        lifecycle.mark_conversation_read(conversation_id=pk)
        return self.retrieve(request, pk)

    @extend_schema(request=None)
    @action(detail=True, methods=["post"], url_path="close")
    def close_conversation(self, request: Request, pk: UUID) -> Response:
        lifecycle.close_conversation(conversation_id=pk)
        return self.retrieve(request, pk)

    @extend_schema(request=None)
    @action(detail=True, methods=["post"], url_path="reopen")
    def reopen_conversation(self, request: Request, pk: UUID) -> Response:
        lifecycle.reopen_conversation(conversation_id=pk)
        return self.retrieve(request, pk)
