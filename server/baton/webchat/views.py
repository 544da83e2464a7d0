from http import HTTPStatus
from uuid import UUID

from django.http import HttpResponseBase
from drf_spectacular.utils import extend_schema
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from baton.attachments.api import FileContentNegotiation
from baton.attachments.responses import build_file_response
from baton.common.rate_limits import get_client_address
from baton.common.views import PublicView
from baton.webchat.authentication import VisitorViewSet
from baton.webchat.receipts import record_visitor_receipt
from baton.webchat.selectors import get_visitor_attachment, get_widget, list_visitor_messages
from baton.webchat.serializers import (
    CreateVisitorSerializer,
    SendVisitorMessageSerializer,
    VisitorMessageSerializer,
    VisitorProfileSerializer,
    VisitorReceiptSerializer,
    VisitorSessionSerializer,
    WidgetSerializer,
)
from baton.webchat.services import create_visitor, receive_visitor_message, update_visitor_profile
from baton.webchat.sites import require_allowed_origin


class WidgetView(PublicView):
    @property
    def default_response_headers(self) -> dict[str, str]:
        # Every site may read a refusal, so that the loader can log its reason.
        cors_headers = {"Access-Control-Allow-Origin": "*", "Vary": "Origin"}
        return super().default_response_headers | cors_headers

    @extend_schema(responses=WidgetSerializer)
    def get(self, request: Request, widget_key: str) -> Response:
        """Return the widget's appearance, if the requesting site is allowed to show it."""
        widget = get_widget(widget_key=widget_key)
        require_allowed_origin(_get_cross_site_origin(request), widget.settings.allowed_sites)
        return Response(WidgetSerializer(widget).data)


class CreateVisitorView(PublicView):
    @extend_schema(request=CreateVisitorSerializer, responses={201: VisitorSessionSerializer})
    def post(self, request: Request) -> Response:
        token = create_visitor(
            client_address=get_client_address(request),
            origin=_get_cross_site_origin(request),
            **CreateVisitorSerializer.parse_input(request.data),
        )
        return Response({"token": token}, status=HTTPStatus.CREATED)


class VisitorMessageViewSet(VisitorViewSet):
    serializer_class = VisitorMessageSerializer

    def get_rate_limit_scope(self) -> str:
        return "message_per_visitor" if self.action == "create" else super().get_rate_limit_scope()

    def list(self, request: Request) -> Response:
        return self.render_page(list_visitor_messages(visitor=self.visitor))

    @extend_schema(request=SendVisitorMessageSerializer)
    def create(self, request: Request) -> Response:
        data = SendVisitorMessageSerializer.parse_input(request.data)
        message = receive_visitor_message(visitor=self.visitor, **data)
        return self.render_row(message, HTTPStatus.CREATED)

    @extend_schema(request=VisitorReceiptSerializer, responses={204: None})
    @action(detail=True, methods=["post"], url_path="receipt")
    def record_receipt(self, request: Request, pk: UUID) -> Response:
        """Mark this reply and every earlier one as delivered or read."""
        data = VisitorReceiptSerializer.parse_input(request.data)
        record_visitor_receipt(visitor=self.visitor, message_id=pk, **data)
        return Response(status=HTTPStatus.NO_CONTENT)


class VisitorProfileViewSet(VisitorViewSet):
    # There is no GET: members edit the same fields, and their edits are internal.

    @extend_schema(request=VisitorProfileSerializer, responses={204: None})
    def partial_update(self, request: Request) -> Response:
        data = VisitorProfileSerializer.parse_input(request.data)
        update_visitor_profile(visitor=self.visitor, **data)
        return Response(status=HTTPStatus.NO_CONTENT)


class VisitorAttachmentViewSet(VisitorViewSet):
    content_negotiation_class = FileContentNegotiation

    @extend_schema(responses={(200, "*/*"): bytes, (206, "*/*"): bytes})
    def retrieve(self, request: Request, pk: UUID) -> HttpResponseBase:
        """Download a file that belongs to one of the visitor's messages."""
        attachment = get_visitor_attachment(visitor=self.visitor, attachment_id=pk)
        return build_file_response(request, attachment)


def _get_cross_site_origin(request: Request) -> str | None:
    origin = request.headers.get("Origin")
    return None if origin == f"{request.scheme}://{request.get_host()}" else origin
