"""Copies a customer's file from Meta, where it needs the access token and lasts only 7 days."""

import logging
from datetime import datetime, timedelta
from pathlib import Path
from tempfile import TemporaryDirectory
from uuid import UUID

from django.utils import timezone

from baton.attachments.services import store_file
from baton.common.after_commit import enqueue_task
from baton.conversations.choices import FailureReason, MediaState, MessageKind
from baton.conversations.models import Message
from baton.conversations.services.amendments import update_message
from baton.conversations.services.statuses import lock_message
from baton.organizations.context import open_system_context
from baton.whatsapp.graph import GraphError
from baton.whatsapp.media_files import MediaFile, prepare_media_file
from baton.whatsapp.models import MediaDownload
from baton.whatsapp.services.health import record_failure
from baton.whatsapp.services.jobs import claim_job

logger = logging.getLogger(__name__)

MEDIA_KINDS = {
    MessageKind.IMAGE,
    MessageKind.VOICE,
    MessageKind.AUDIO,
    MessageKind.VIDEO,
    MessageKind.DOCUMENT,
    MessageKind.STICKER,
}
DOWNLOAD_LEASE = timedelta(minutes=10)
MEDIA_RETENTION = timedelta(days=7)
MAX_RETRY_DELAY_SECONDS = 3600
PERMANENT_REASONS = {FailureReason.MEDIA_REFUSED, FailureReason.MESSAGE_REFUSED}


def schedule_download(message: Message, media_id: str) -> None:
    download = MediaDownload.objects.create(
        org_id=message.org_id, message=message, media_id=media_id, due_at=timezone.now()
    )
    _enqueue_download(download)


def download_media(*, org_id: UUID, download_id: UUID) -> None:
    """Make one attempt. Holds no transaction while it downloads or transcodes."""
    claim = claim_job(MediaDownload, org_id=org_id, job_id=download_id, lease=DOWNLOAD_LEASE)
    if claim is None:
        return
    download, client = claim
    with TemporaryDirectory(prefix="baton-media-") as directory:
        path = Path(directory, "original")
        try:
            with path.open("wb") as file:
                mime = client.download_media(download.media_id, file)
        except GraphError as error:
            with open_system_context(org_id):
                _retry_or_fail(download, error)
                record_failure(channel_id=download.message.channel_id, reason=error.reason)
            return
        media_file = prepare_media_file(path, mime=mime, kind=download.message.kind)
        with open_system_context(org_id):
            finish_download(download, media_file)


def finish_download(download: MediaDownload, media_file: MediaFile | None) -> None:
    """Attach `media_file`, or record a failure, unless the message was deleted meanwhile."""
    try:
        message = lock_message(message_id=download.message_id)
    except Message.DoesNotExist:
        return
    download.delete()
    if message.media_state != MediaState.PENDING:
        return
    if media_file is None:
        update_message(message, media_state=MediaState.FAILED)
        return
    with media_file.path.open("rb") as file:
        attachment = store_file(
            file=file,
            mime=media_file.mime,
            filename=message.content.get("filename"),
            width=media_file.width,
            height=media_file.height,
            duration_ms=media_file.duration_ms,
        )
    update_message(message, attachment=attachment, media_state=MediaState.READY)


def _retry_or_fail(download: MediaDownload, error: GraphError) -> None:
    logger.warning("Attempt %d of %s failed: %s", download.attempt_count, download, error.reason)
    now = timezone.now()
    if error.reason in PERMANENT_REASONS or now - download.created_at > MEDIA_RETENTION:
        finish_download(download, None)
        return
    delay_seconds = min(2 ** (download.attempt_count - 1), MAX_RETRY_DELAY_SECONDS)
    due_at = now + timedelta(seconds=delay_seconds)
    MediaDownload.objects.filter(id=download.id).update(due_at=due_at)
    _enqueue_download(download, eta=due_at)


def _enqueue_download(download: MediaDownload, *, eta: datetime | None = None) -> None:
    enqueue_task(
        "baton.whatsapp.tasks.download_media", download.org_id, download.id, eta=eta, queue="media"
    )
