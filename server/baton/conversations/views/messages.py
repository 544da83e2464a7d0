from http import HTTPStatus
from typing import Any
from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from baton.conversations.selectors import (
    filter_messages,
    load_message_relations,
    require_conversation,
)
from baton.conversations.serializers import (
    MessageQuerySerializer,
    MessageSerializer,
    SendMessageSerializer,
)
from baton.conversations.services import outbound
from baton.conversations.services.discarding import discard_message
from baton.organizations.api import OrganizationViewSet


class MessageViewSet(OrganizationViewSet):
    serializer_class = MessageSerializer

    def paginate_queryset(self, queryset: Any) -> list[Any]:
        page = super().paginate_queryset(queryset) or []
        load_message_relations(page)
        return page

    @extend_schema(parameters=[MessageQuerySerializer])
    def list(self, request: Request) -> Response:
        query = MessageQuerySerializer.parse_input(request.query_params)
        response = self.render_page(filter_messages(**query))
        if not response.data["results"]:
            require_conversation(conversation_id=query["conversation_id"])
        return response

    @extend_schema(request=SendMessageSerializer)
    def create(self, request: Request) -> Response:
        """Send a message. Repeating a request with the same `client_id` sends nothing more."""
        data = SendMessageSerializer.parse_input(request.data)
        message = outbound.send_member_message(member=self.member, **data)
        return self.render_row(message, HTTPStatus.CREATED)

    def destroy(self, request: Request, pk: UUID) -> Response:
        """Delete a message that its channel refused."""
        discard_message(message_id=pk)
        return Response(status=HTTPStatus.NO_CONTENT)

    @extend_schema(request=None)
    @action(detail=True, methods=["post"], url_path="retry")
    def retry_message(self, request: Request, pk: UUID) -> Response:
        return self.render_row(outbound.retry_message(message_id=pk))
