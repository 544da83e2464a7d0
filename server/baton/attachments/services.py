from collections.abc import Iterable
from datetime import timedelta
from io import BytesIO
from typing import IO
from uuid import UUID

from django.core.files import File
from django.core.files.storage import default_storage
from django.db import transaction
from django.utils import timezone

from baton.attachments.models import MAX_FILENAME_LENGTH, Attachment
from baton.attachments.photos import normalize_photo
from baton.organizations.context import get_current_org_id
from baton.organizations.models import Membership

UNSENT_RETENTION = timedelta(hours=24)


def get_storage_directory(org_id: UUID) -> str:
    return f"attachments/{org_id}"


def store_photo(*, content: bytes, uploader: Membership | None = None) -> Attachment:
    """Validate, normalize and store an uploaded JPEG. Raises the Photo errors of `errors.py`."""
    photo = normalize_photo(content)
    return store_file(
        file=BytesIO(photo.content),
        mime="image/jpeg",
        width=photo.width,
        height=photo.height,
        uploader=uploader,
    )


@transaction.atomic
def store_file(
    *,
    file: IO[bytes],
    mime: str,
    filename: str | None = None,
    width: int | None = None,
    height: int | None = None,
    duration_ms: int | None = None,
    uploader: Membership | None = None,
) -> Attachment:
    """Copy a seekable `file` to storage in chunks, without inspecting its content.

    The attachment is deleted after UNSENT_RETENTION unless a message refers to it by then.
    """
    content = File(file)
    attachment = Attachment(
        org_id=get_current_org_id(),
        mime=mime,
        filename=_sanitize_filename(filename or "") or None,
        width=width,
        height=height,
        duration_ms=duration_ms,
        uploader=uploader,
        cleanup_due_at=timezone.now() + UNSENT_RETENTION,
    )
    storage_path = f"{get_storage_directory(attachment.org_id)}/{attachment.id}"
    try:
        attachment.storage_path = default_storage.save(storage_path, content)
        attachment.size_bytes = default_storage.size(attachment.storage_path)
        attachment.save(force_insert=True)
    except Exception:
        default_storage.delete(storage_path)
        raise
    return attachment


@transaction.atomic
def delete_attachments(*, attachment_ids: Iterable[UUID]) -> None:
    """Delete attachments and their files. The caller has already deleted their messages.

    Files are deleted before the commit, so that a storage failure keeps the rows for a retry
    and leaves no file that nothing refers to. Call it as the last write of a transaction.
    """
    attachments = Attachment.objects.filter(id__in=list(attachment_ids))
    storage_paths = list(attachments.values_list("storage_path", flat=True))
    attachments.delete()
    for storage_path in storage_paths:
        default_storage.delete(storage_path)


def _sanitize_filename(filename: str) -> str:
    """Remove directories and control characters. Truncation keeps the extension."""
    base_name = filename.replace("\\", "/").rpartition("/")[2]
    return "".join(filter(str.isprintable, base_name)).strip()[-MAX_FILENAME_LENGTH:]
