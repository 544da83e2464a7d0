from http import HTTPStatus

from baton.common.errors import ServiceError


class InvalidCredentialsError(ServiceError):
    status = HTTPStatus.UNAUTHORIZED
    code = "invalid_credentials"
