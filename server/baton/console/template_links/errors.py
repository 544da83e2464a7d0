from http import HTTPStatus

from baton.common.errors import ServiceError


class RecipientUnreachableError(ServiceError):
    code = "recipient_unreachable"


class LinkExpiredError(ServiceError):
    status = HTTPStatus.GONE
    code = "link_expired"
