import re
from collections.abc import Iterator
from http import HTTPStatus

from django.core.files.storage import default_storage
from django.http import Http404, HttpRequest, HttpResponseBase, JsonResponse, StreamingHttpResponse
from django.utils.http import content_disposition_header

from baton.attachments.models import Attachment

CHUNK_BYTES = 256 * 1024
RANGE_PATTERN = re.compile(r"bytes=(?:([0-9]{1,18})-([0-9]{0,18})|-([0-9]{1,18}))")

# Types that no browser runs as a page. Every other type is served as an opaque download.
INLINE_MIME_TYPES = {
    *("image/gif", "image/jpeg", "image/png", "image/webp"),
    *("audio/aac", "audio/amr", "audio/mp4", "audio/mpeg", "audio/ogg"),
    *("video/3gpp", "video/mp4"),
}


def build_file_response(request: HttpRequest, attachment: Attachment) -> HttpResponseBase:
    """Stream the file, or the byte range that `request` names. The caller has checked access."""
    if not default_storage.exists(attachment.storage_path):
        raise Http404
    size_bytes = attachment.size_bytes
    requested_range = _parse_range(request.headers.get("Range", ""), size_bytes)
    if requested_range is not None and len(requested_range) == 0:
        return JsonResponse(
            {"code": "invalid_range", "message": f"Range is outside the {size_bytes}-byte file."},
            status=HTTPStatus.REQUESTED_RANGE_NOT_SATISFIABLE,
            headers={"Content-Range": f"bytes */{size_bytes}"},
        )

    byte_range = requested_range or range(size_bytes)
    response = StreamingHttpResponse(
        _read_chunks(attachment.storage_path, byte_range), headers=_build_headers(attachment)
    )
    response["Content-Length"] = len(byte_range)
    if requested_range:
        response.status_code = HTTPStatus.PARTIAL_CONTENT
        response["Content-Range"] = f"bytes {byte_range[0]}-{byte_range[-1]}/{size_bytes}"
    return response


def _build_headers(attachment: Attachment) -> dict[str, str]:
    mime = attachment.mime.partition(";")[0].strip().lower()
    is_inline = mime in INLINE_MIME_TYPES
    disposition = content_disposition_header(not is_inline, attachment.filename or "")
    return {
        "Accept-Ranges": "bytes",
        # A copy in an HTTP cache would outlive sign-out and erasure.
        "Cache-Control": "private, no-store",
        "Content-Disposition": disposition or "inline",
        "Content-Security-Policy": "default-src 'none'; sandbox",
        "Content-Type": mime if is_inline else "application/octet-stream",
        "X-Content-Type-Options": "nosniff",
    }


def _parse_range(header: str, size_bytes: int) -> range | None:
    """Return the requested offsets that exist, or None unless `header` is one byte range."""
    match = RANGE_PATTERN.fullmatch(header)
    if match is None:
        return None
    first, last, suffix_length = match.groups()
    if suffix_length:
        return range(max(size_bytes - int(suffix_length), 0), size_bytes)
    return range(int(first), min(int(last) + 1, size_bytes) if last else size_bytes)


def _read_chunks(storage_path: str, byte_range: range) -> Iterator[bytes]:
    with default_storage.open(storage_path) as file:
        file.seek(byte_range.start)
        for offset in byte_range[::CHUNK_BYTES]:
            yield file.read(min(CHUNK_BYTES, byte_range.stop - offset))
