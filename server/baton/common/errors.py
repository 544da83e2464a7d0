"""Errors that services raise. Clients branch on `code`, and choose their own wording from it."""

from http import HTTPStatus
from typing import ClassVar


class ServiceError(Exception):
    status: ClassVar[HTTPStatus] = HTTPStatus.BAD_REQUEST
    code: ClassVar[str] = "invalid"


class ForbiddenError(ServiceError):
    status = HTTPStatus.FORBIDDEN
    code = "forbidden"


class ConflictError(ServiceError):
    """The row's current state does not allow the write. `member_name` is who changed it first."""

    status = HTTPStatus.CONFLICT
    code = "conflict"

    def __init__(self, message: str, *, member_name: str | None = None) -> None:
        super().__init__(message)
        self.member_name = member_name


class RateLimitError(ServiceError):
    status = HTTPStatus.TOO_MANY_REQUESTS
    code = "throttled"

    def __init__(self, *, retry_after_seconds: int) -> None:
        super().__init__(f"Too many requests. Retry in {retry_after_seconds} seconds.")
        self.retry_after_seconds = retry_after_seconds
