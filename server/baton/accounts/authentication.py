from typing import cast

from rest_framework.authentication import TokenAuthentication
from rest_framework.exceptions import AuthenticationFailed
from rest_framework.request import Request

from baton.accounts.models import SessionToken, User
from baton.accounts.services.session_tokens import authenticate_session_token


class SessionTokenAuthentication(TokenAuthentication):
    keyword = "Bearer"

    def authenticate_credentials(self, key: str) -> tuple[User, SessionToken]:
        session = authenticate_session_token(token=key)
        if session is None:
            raise AuthenticationFailed("The session token is invalid, expired or revoked.")
        return session.user, session


def get_session_token(request: Request) -> SessionToken:
    """Return the session of a request that passed the default authentication."""
    return cast(SessionToken, request.auth)
