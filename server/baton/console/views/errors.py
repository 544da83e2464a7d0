from http import HTTPStatus

from django.http import HttpRequest, HttpResponse, HttpResponseBase
from django.shortcuts import render

from baton.common import error_responses
from baton.console.sessions import CONSOLE_PATH

CONTENT_SECURITY_POLICY = (
    "default-src 'self'; object-src 'none'; base-uri 'none'; form-action 'self'; "
    "frame-ancestors 'none'"
)
TEXT_BY_STATUS = {
    HTTPStatus.BAD_REQUEST: (
        "That form could not be sent",
        "It may have expired or be too large. Go back, reload the page and try again.",
    ),
    HTTPStatus.FORBIDDEN: (
        "You don’t have access to this page",
        "Ask an admin of the organization if you need it.",
    ),
    HTTPStatus.NOT_FOUND: (
        "Page not found",
        "The address may be wrong, or what it pointed to was deleted.",
    ),
    HTTPStatus.INTERNAL_SERVER_ERROR: (
        "Something went wrong",
        "Try again. If it keeps happening, tell the person who runs this server.",
    ),
}


def set_content_security_policy(response: HttpResponseBase) -> None:
    response.setdefault("Content-Security-Policy", CONTENT_SECURITY_POLICY)


def render_notice_page(
    request: HttpRequest,
    *,
    title: str,
    description: str,
    status: HTTPStatus,
    has_console_link: bool = False,
) -> HttpResponse:
    context = {"title": title, "description": description, "has_console_link": has_console_link}
    response = render(request, "console/notice.html", context, status=status)
    set_content_security_policy(response)
    return response


def render_error_page(request: HttpRequest, status: HTTPStatus) -> HttpResponse:
    title, description = TEXT_BY_STATUS[status]
    return render_notice_page(
        request, title=title, description=description, status=status, has_console_link=True
    )


def render_csrf_failure(request: HttpRequest, reason: str = "") -> HttpResponse:
    response = render_error_page(request, HTTPStatus.BAD_REQUEST)
    response.status_code = HTTPStatus.FORBIDDEN
    return response


# Django has one handler per status for all URLs, so these choose between a page and JSON.


def render_bad_request(request: HttpRequest, exception: Exception) -> HttpResponse:
    if request.path.startswith(CONSOLE_PATH):
        return render_error_page(request, HTTPStatus.BAD_REQUEST)
    return error_responses.render_bad_request(request, exception)


def render_not_found(request: HttpRequest, exception: Exception) -> HttpResponse:
    if request.path.startswith(CONSOLE_PATH):
        return render_error_page(request, HTTPStatus.NOT_FOUND)
    return error_responses.render_not_found(request, exception)


def render_server_error(request: HttpRequest) -> HttpResponse:
    if request.path.startswith(CONSOLE_PATH):
        return render_error_page(request, HTTPStatus.INTERNAL_SERVER_ERROR)
    return error_responses.render_server_error(request)
