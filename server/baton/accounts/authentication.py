from typing import cast

from django.utils.functional import SimpleLazyObject
from django.utils.translation import get_language_from_request
from rest_framework.authentication import TokenAuthentication
from rest_framework.exceptions import AuthenticationFailed
from rest_framework.permissions import BasePermission
from rest_framework.request import Request

from baton.accounts.models import SessionToken, User
from baton.accounts.services.session_tokens import authenticate_session_token
from baton.accounts.services.users import update_user_language


class SessionTokenAuthentication(TokenAuthentication):
    keyword = "Bearer"

    def authenticate(self, request: Request) -> tuple[User, SessionToken] | None:
        credentials = super().authenticate(request)
        if credentials and "Accept-Language" in request.headers:
            _, session = credentials
            language = get_language_from_request(request)
            if language != session.user_language:
                update_user_language(user_id=session.user_id, language=language)
        return credentials

    def authenticate_credentials(self, key: str) -> tuple[User, SessionToken]:
        session = authenticate_session_token(token=key)
        if session is None:
            raise AuthenticationFailed("The session token is invalid, expired or revoked.")
        # Most requests need only `session.user_id`.
        return cast(User, SimpleLazyObject(lambda: session.user)), session


class HasSessionToken(BasePermission):
    """Unlike IsAuthenticated, does not load the user."""

    def has_permission(self, request: Request, view: object) -> bool:
        return isinstance(request.auth, SessionToken)


def get_session_token(request: Request) -> SessionToken:
    """Return the session of a request that passed the default authentication."""
    return cast(SessionToken, request.auth)
