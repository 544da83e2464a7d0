"""Base classes for API views that read or write an organization's rows."""

from contextlib import AbstractContextManager, ExitStack
from typing import Any
from uuid import UUID

from django.db import transaction
from django.db.models import QuerySet
from django.http import HttpRequest, HttpResponseBase
from drf_spectacular.utils import OpenApiParameter
from rest_framework.exceptions import ValidationError
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.routers import SimpleRouter
from rest_framework.viewsets import GenericViewSet

from baton.accounts.authentication import get_session_token
from baton.accounts.services.session_tokens import record_organization_use
from baton.common.schema import ApiSchema
from baton.common.serializers import Serializer
from baton.organizations.context import open_user_context
from baton.organizations.models import Membership
from baton.organizations.selectors import get_active_membership

ORGANIZATION_HEADER = "X-Organization-Id"


def create_router() -> SimpleRouter:
    return SimpleRouter(trailing_slash=False, use_regex_path=False)


class ContextViewSet(GenericViewSet[Any]):
    # Runs the request in one database context. An error response rolls its transaction back.
    # (A docstring here would become the OpenAPI description of every subclass.)

    serializer_class: type[Serializer]
    lookup_value_converter = "uuid"
    _has_context = False

    def dispatch(self, request: HttpRequest, *args: Any, **kwargs: Any) -> HttpResponseBase:
        with ExitStack() as self._exit_stack:
            return super().dispatch(request, *args, **kwargs)

    def enter_context(self, context: AbstractContextManager[None]) -> None:
        self._exit_stack.enter_context(context)
        self._has_context = True

    def handle_exception(self, exc: Exception) -> Response:
        if self._has_context:
            transaction.set_rollback(True)
        return super().handle_exception(exc)

    def render_row(self, row: object, status: int = 200) -> Response:
        return Response(self.serializer_class.serialize_row(row), status=status)

    def render_page(self, queryset: QuerySet[Any]) -> Response:
        page = self.paginate_queryset(queryset) or []
        return self.get_paginated_response(list(map(self.serializer_class.serialize_row, page)))


class OrganizationSchema(ApiSchema):
    def get_override_parameters(self) -> list[Any]:
        header = OpenApiParameter(ORGANIZATION_HEADER, UUID, OpenApiParameter.HEADER, required=True)
        return [header]


class OrganizationViewSet(ContextViewSet):
    # Acts as `self.member`, the caller's active membership in the organization of the header.

    schema = OrganizationSchema()
    member: Membership

    def initial(self, request: Request, *args: Any, **kwargs: Any) -> None:
        super().initial(request, *args, **kwargs)
        session = get_session_token(request)
        self.enter_context(open_user_context(session.user_id, _parse_org_id(request)))
        self.member = get_active_membership(user_id=session.user_id)
        record_organization_use(session, org_id=self.member.org_id)


def _parse_org_id(request: Request) -> UUID:
    try:
        return UUID(request.headers.get(ORGANIZATION_HEADER, ""))
    except ValueError:
        raise ValidationError({ORGANIZATION_HEADER: "The header must be a UUID."}) from None
