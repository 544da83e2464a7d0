"""Converts every failure to the API's error shape, `{code, message, fields?}`."""

from collections.abc import Iterator
from http import HTTPStatus
from typing import Any

from django.core import exceptions as django_exceptions
from django.http import Http404, HttpRequest, JsonResponse
from rest_framework import exceptions
from rest_framework.response import Response
from rest_framework.serializers import as_serializer_error
from rest_framework.views import exception_handler

from baton.common.errors import ConflictError, RateLimitError, ServiceError

NOT_FOUND_BODY = {"code": "not_found", "message": "The resource does not exist."}


def handle_api_exception(error: Exception, context: dict[str, Any]) -> Response | None:
    if isinstance(error, ServiceError):
        return _build_service_error_response(error)
    if isinstance(error, django_exceptions.ObjectDoesNotExist | Http404):
        return Response(NOT_FOUND_BODY, status=HTTPStatus.NOT_FOUND)
    if isinstance(error, exceptions.ValidationError | django_exceptions.ValidationError):
        return _build_validation_response(as_serializer_error(error))
    if isinstance(error, django_exceptions.RequestDataTooBig):
        body = {"code": "too_large", "message": "The request body exceeds 4 MB."}
        return Response(body, status=HTTPStatus.REQUEST_ENTITY_TOO_LARGE)

    response = exception_handler(error, context)
    if response is not None:
        detail = response.data["detail"]
        response.data = {"code": detail.code, "message": str(detail)}
    return response


def render_bad_request(request: HttpRequest, exception: Exception) -> JsonResponse:
    body = {"code": "invalid", "message": "The request is malformed."}
    return JsonResponse(body, status=HTTPStatus.BAD_REQUEST)


def render_not_found(request: HttpRequest, exception: Exception) -> JsonResponse:
    return JsonResponse(NOT_FOUND_BODY, status=HTTPStatus.NOT_FOUND)


def render_server_error(request: HttpRequest) -> JsonResponse:
    body = {"code": "server_error", "message": "The server failed to handle the request."}
    return JsonResponse(body, status=HTTPStatus.INTERNAL_SERVER_ERROR)


def _build_service_error_response(error: ServiceError) -> Response:
    response = Response({"code": error.code, "message": str(error)}, status=error.status)
    if isinstance(error, ConflictError) and error.member_name:
        response.data["member_name"] = error.member_name
    if isinstance(error, RateLimitError):
        response["Retry-After"] = str(error.retry_after_seconds)
    return response


def _build_validation_response(errors: dict[str, Any]) -> Response:
    details = {name: list(flatten_details(value)) for name, value in errors.items()}
    body = {
        "code": "invalid",
        "message": " ".join(f"{name}: {items[0]}" for name, items in details.items()),
        "fields": {name: [str(item) for item in items] for name, items in details.items()},
        "field_codes": {name: [item.code for item in items] for name, items in details.items()},
    }
    return Response(body, status=HTTPStatus.BAD_REQUEST)


def flatten_details(value: Any) -> Iterator[exceptions.ErrorDetail]:
    """Yield the leaves of `value`. List fields and nested serializers nest their errors."""
    if isinstance(value, exceptions.ErrorDetail):
        yield value
        return
    for child in value.values() if isinstance(value, dict) else value:
        yield from flatten_details(child)
