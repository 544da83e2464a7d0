from http import HTTPStatus

from baton.common.errors import ServiceError


class PhotoTooLargeError(ServiceError):
    status = HTTPStatus.REQUEST_ENTITY_TOO_LARGE
    code = "photo_too_large"


class PhotoFormatError(ServiceError):
    code = "photo_not_jpeg"


class PhotoCorruptError(ServiceError):
    code = "photo_corrupt"


class PhotoDimensionsError(ServiceError):
    code = "photo_dimensions"


class AttachmentNotFoundError(ServiceError):
    status = HTTPStatus.NOT_FOUND
    code = "attachment_not_found"
