"""The console's cookies. A browser holds a SessionToken, as a phone does."""

from datetime import timedelta
from typing import Any

from django.conf import settings
from django.http import HttpRequest, HttpResponse
from django.middleware.csrf import rotate_token

from baton.accounts.models import CODE_LIFETIME, TOKEN_IDLE_TIMEOUT, SessionToken, User
from baton.accounts.services.session_tokens import (
    authenticate_session_token,
    create_session_token,
    revoke_session_token,
)
from baton.common.identifiers import hash_token

CONSOLE_PATH = "/console/"
DEVICE_NAME = "Web console"
CODE_VERIFICATION_LIFETIME = timedelta(minutes=30)

SESSION_COOKIE = "baton_session"
PENDING_EMAIL_COOKIE = "baton_pending_email"
CODE_VERIFICATION_COOKIE = "baton_code_verification"


def find_session(request: HttpRequest) -> SessionToken | None:
    token = request.COOKIES.get(SESSION_COOKIE)
    return authenticate_session_token(token=token) if token else None


def start_session(
    request: HttpRequest, response: HttpResponse, *, user: User, is_code_verified: bool
) -> None:
    """Replace the browser's session, if it has one, with a new session for `user`."""
    _revoke_session(request)
    rotate_token(request)
    token = create_session_token(user=user, device_name=DEVICE_NAME)
    response.set_cookie(SESSION_COOKIE, token, **_build_cookie_options(TOKEN_IDLE_TIMEOUT))
    response.delete_cookie(PENDING_EMAIL_COOKIE, path=CONSOLE_PATH)
    if is_code_verified:
        options = _build_cookie_options(CODE_VERIFICATION_LIFETIME)
        response.set_signed_cookie(CODE_VERIFICATION_COOKIE, hash_token(token), **options)


def end_session(request: HttpRequest, response: HttpResponse) -> None:
    _revoke_session(request)
    response.delete_cookie(SESSION_COOKIE, path=CONSOLE_PATH)


def is_recently_code_verified(request: HttpRequest, session: SessionToken) -> bool:
    """Whether an e-mailed code started `session` within CODE_VERIFICATION_LIFETIME."""
    token_hash = request.get_signed_cookie(
        CODE_VERIFICATION_COOKIE, default=None, max_age=CODE_VERIFICATION_LIFETIME
    )
    return token_hash == session.token_hash


def set_pending_email(response: HttpResponse, email: str) -> None:
    """Remember where the code went. A query parameter would put `email` in access logs."""
    response.set_signed_cookie(PENDING_EMAIL_COOKIE, email, **_build_cookie_options(CODE_LIFETIME))


def get_pending_email(request: HttpRequest) -> str | None:
    return request.get_signed_cookie(PENDING_EMAIL_COOKIE, default=None)


def _revoke_session(request: HttpRequest) -> None:
    if session := find_session(request):
        revoke_session_token(token_id=session.id)


def _build_cookie_options(max_age: timedelta) -> dict[str, Any]:
    return {
        "max_age": max_age,
        "path": CONSOLE_PATH,
        "secure": settings.SESSION_COOKIE_SECURE,
        "httponly": True,
        "samesite": "Lax",
    }
