from typing import Any

from django.db.models import QuerySet
from rest_framework import exceptions, pagination, serializers
from rest_framework.request import Request
from rest_framework.response import Response

PAGE_SIZE_FIELD = serializers.IntegerField(min_value=1, max_value=100)


class CursorPagination(pagination.CursorPagination):
    """Pages of `{results, next}`, in the order that the selector gave its queryset."""

    page_size = 30
    page_size_query_param = "page_size"

    def get_ordering(self, request: Request, queryset: QuerySet[Any], view: Any) -> tuple[str, ...]:
        return tuple(str(field) for field in queryset.query.order_by) or ("-created_at", "-id")

    def get_page_size(self, request: Request) -> int:
        value = request.query_params.get("page_size") or self.page_size
        try:
            return int(PAGE_SIZE_FIELD.run_validation(value))
        except exceptions.ValidationError as error:
            raise exceptions.ValidationError({"page_size": error.detail}) from error

    def decode_cursor(self, request: Request) -> pagination.Cursor | None:
        try:
            return super().decode_cursor(request)
        except exceptions.NotFound as error:
            raise exceptions.ValidationError({"cursor": "The cursor is invalid."}) from error

    def get_paginated_response(self, data: Any) -> Response:
        return Response({"results": data, "next": self.get_next_link()})

    def get_paginated_response_schema(self, schema: dict[str, Any]) -> dict[str, Any]:
        return {
            "type": "object",
            "required": ["results", "next"],
            "properties": {"results": schema, "next": {"type": "string", "nullable": True}},
        }
