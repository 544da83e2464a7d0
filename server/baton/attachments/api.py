"""Parts for the views that receive or serve files. Those views check access."""

from collections.abc import Iterable

from rest_framework.negotiation import DefaultContentNegotiation
from rest_framework.renderers import BaseRenderer
from rest_framework.request import Request

from baton.attachments.errors import PhotoTooLargeError
from baton.attachments.photos import MAX_PHOTO_BYTES, SIZE_ERROR_MESSAGE
from baton.attachments.serializers import PhotoUploadSerializer

MULTIPART_OVERHEAD_BYTES = 16 * 1024


class FileContentNegotiation(DefaultContentNegotiation):
    """Ignores `Accept`, so that a client that asks for `image/*` gets the file and not a 406."""

    def select_renderer(
        self, request: Request, renderers: Iterable[BaseRenderer], format_suffix: str | None = None
    ) -> tuple[BaseRenderer, str]:
        renderer = next(iter(renderers))
        return renderer, renderer.media_type


def read_photo_upload(request: Request) -> bytes:
    """Return the multipart field `file`. An oversized request is refused before it is read."""
    content_length = request.headers.get("Content-Length", "")
    max_content_length = MAX_PHOTO_BYTES + MULTIPART_OVERHEAD_BYTES
    if content_length.isdecimal() and int(content_length) > max_content_length:
        raise PhotoTooLargeError(SIZE_ERROR_MESSAGE)
    content: bytes = PhotoUploadSerializer.parse_input(request.data)["file"].read()
    return content
