from http import HTTPStatus

from baton.common.errors import ServiceError


class EventsExpiredError(ServiceError):
    status = HTTPStatus.GONE
    code = "events_expired"
