from http import HTTPStatus

from django.utils.translation import get_language_from_request
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from baton.accounts.authentication import get_session_token
from baton.accounts.models import User
from baton.accounts.serializers import (
    CodeSignInSerializer,
    PasswordSerializer,
    PasswordSignInSerializer,
    SessionSerializer,
    SignInCodeSerializer,
)
from baton.accounts.services.passwords import confirm_password, verify_password
from baton.accounts.services.session_tokens import create_session_token, revoke_session_token
from baton.accounts.services.sign_in_codes import request_sign_in_code, verify_sign_in_code
from baton.common.rate_limits import get_client_address
from baton.common.views import PublicView


class SignInCodeView(PublicView):
    @extend_schema(request=SignInCodeSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        """E-mail a sign-in code. The response is the same for an address with no account."""
        data = SignInCodeSerializer.parse_input(request.data)
        request_sign_in_code(
            **data,
            language=get_language_from_request(request),
            client_address=get_client_address(request),
        )
        return Response(status=HTTPStatus.NO_CONTENT)


class CodeSignInView(PublicView):
    @extend_schema(request=CodeSignInSerializer, responses=SessionSerializer)
    def post(self, request: Request) -> Response:
        data = CodeSignInSerializer.parse_input(request.data)
        user = verify_sign_in_code(
            email=data["email"], code=data["code"], client_address=get_client_address(request)
        )
        return _start_session(user, data.get("device_name", ""))


class PasswordSignInView(PublicView):
    @extend_schema(request=PasswordSignInSerializer, responses=SessionSerializer)
    def post(self, request: Request) -> Response:
        data = PasswordSignInSerializer.parse_input(request.data)
        user = verify_password(
            email=data["email"],
            password=data["password"],
            client_address=get_client_address(request),
        )
        return _start_session(user, data.get("device_name", ""))


class PasswordConfirmationView(APIView):
    @extend_schema(request=PasswordSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        """Check the caller's password without creating a session. The app lock falls back to it."""
        confirm_password(
            user=get_session_token(request).user,
            password=PasswordSerializer.parse_input(request.data)["password"],
            client_address=get_client_address(request),
        )
        return Response(status=HTTPStatus.NO_CONTENT)


class SignOutView(APIView):
    @extend_schema(request=None, responses={204: None})
    def post(self, request: Request) -> Response:
        revoke_session_token(token_id=get_session_token(request).id)
        return Response(status=HTTPStatus.NO_CONTENT)


def _start_session(user: User, device_name: str) -> Response:
    token = create_session_token(user=user, device_name=device_name)
    session = {"token": token, "user_id": user.id, "email": user.email}
    return Response(SessionSerializer(session).data)
