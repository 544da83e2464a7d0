from datetime import UTC, datetime
from typing import Any
from uuid import UUID

from django.utils.http import urlsafe_base64_decode, urlsafe_base64_encode
from rest_framework import serializers
from rest_framework.fields import get_attribute
from rest_framework.pagination import BasePagination
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.utils.urls import replace_query_param

DEFAULT_ORDERING = ("-created_at", "-id")
DEFAULT_PAGE_SIZE = 30
MAX_PAGE_SIZE = 100
PAGE_SIZE_FIELD = serializers.IntegerField(min_value=1, max_value=MAX_PAGE_SIZE)


class CursorPagination(BasePagination):
    """Pages of `{results, next}` from a queryset that is ordered by a timestamp, then an id.

    The cursor holds both values. DRF's own cursor resolves equal timestamps with an offset, which
    skips rows once earlier ones leave the list, and WhatsApp timestamps are often equal.
    """

    next_url: str | None = None

    def paginate_queryset(self, queryset: Any, request: Request, view: Any = None) -> list[Any]:
        ordering = [str(field) for field in queryset.query.order_by or DEFAULT_ORDERING]
        time_field, id_field = (field.removeprefix("-") for field in ordering)
        if cursor := request.query_params.get("cursor"):
            timestamp, row_id = _decode_cursor(cursor)
            forward, backward = ("lte", "gte") if ordering[0].startswith("-") else ("gte", "lte")
            queryset = queryset.filter(**{f"{time_field}__{forward}": timestamp}).exclude(
                **{time_field: timestamp, f"{id_field}__{backward}": row_id}
            )

        page_size = _parse_page_size(request)
        rows = list(queryset.order_by(*ordering)[: page_size + 1])
        if len(rows) > page_size:
            last_row = rows[page_size - 1]
            next_cursor = encode_cursor(
                get_attribute(last_row, [time_field]), get_attribute(last_row, [id_field])
            )
            self.next_url = replace_query_param(request.build_absolute_uri(), "cursor", next_cursor)
        return rows[:page_size]

    def get_paginated_response(self, data: Any) -> Response:
        return Response({"results": data, "next": self.next_url})

    def get_paginated_response_schema(self, schema: dict[str, Any]) -> dict[str, Any]:
        return {
            "type": "object",
            "required": ["results", "next"],
            "properties": {"results": schema, "next": {"type": "string", "nullable": True}},
        }

    def get_schema_operation_parameters(self, view: Any) -> list[dict[str, Any]]:
        size_schema = {"type": "integer", "minimum": 1, "maximum": MAX_PAGE_SIZE}
        return [
            {"name": "cursor", "in": "query", "schema": {"type": "string"}},
            {"name": "page_size", "in": "query", "schema": size_schema},
        ]


def encode_cursor(timestamp: datetime, row_id: UUID) -> str:
    return urlsafe_base64_encode(f"{timestamp.isoformat()} {row_id}".encode())


def _decode_cursor(cursor: str) -> tuple[datetime, UUID]:
    try:
        timestamp, row_id = urlsafe_base64_decode(cursor).decode().split()
        return datetime.fromisoformat(timestamp).astimezone(UTC), UUID(row_id)
    except (ValueError, OverflowError) as error:
        raise serializers.ValidationError({"cursor": "The cursor is invalid."}) from error


def _parse_page_size(request: Request) -> int:
    value = request.query_params.get("page_size") or DEFAULT_PAGE_SIZE
    try:
        return int(PAGE_SIZE_FIELD.run_validation(value))
    except serializers.ValidationError as error:
        raise serializers.ValidationError({"page_size": error.detail}) from error
