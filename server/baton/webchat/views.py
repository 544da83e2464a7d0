from http import HTTPStatus

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from baton.common.rate_limits import get_client_address
from baton.common.views import PublicView
from baton.webchat.authentication import VisitorViewSet
from baton.webchat.selectors import list_visitor_messages
from baton.webchat.serializers import (
    CreateVisitorSerializer,
    SendVisitorMessageSerializer,
    VisitorMessageSerializer,
    VisitorSessionSerializer,
)
from baton.webchat.services import create_visitor, receive_visitor_message


class CreateVisitorView(PublicView):
    @extend_schema(request=CreateVisitorSerializer, responses={201: VisitorSessionSerializer})
    def post(self, request: Request) -> Response:
        data = CreateVisitorSerializer.parse_input(request.data)
        token = create_visitor(client_address=get_client_address(request), **data)
        return Response({"token": token}, status=HTTPStatus.CREATED)


class VisitorMessageViewSet(VisitorViewSet):
    serializer_class = VisitorMessageSerializer

    def list(self, request: Request) -> Response:
        return self.render_page(list_visitor_messages(visitor=self.visitor))

    @extend_schema(request=SendVisitorMessageSerializer)
    def create(self, request: Request) -> Response:
        data = SendVisitorMessageSerializer.parse_input(request.data)
        message = receive_visitor_message(visitor=self.visitor, **data)
        return self.render_row(message, HTTPStatus.CREATED)
