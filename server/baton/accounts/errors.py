from http import HTTPStatus

from baton.common.errors import ServiceError


class InvalidCredentialsError(ServiceError):
    status = HTTPStatus.UNAUTHORIZED
    code = "invalid_credentials"


class IncorrectPasswordError(ServiceError):
    """Not a 401, which would tell the client that its session has ended."""

    status = HTTPStatus.BAD_REQUEST
    code = "incorrect_password"
