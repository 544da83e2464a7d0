from uuid import UUID

from celery import shared_task

from baton.organizations.context import open_system_context
from baton.organizations.overdue_work import list_overdue_work
from baton.organizations.selectors import list_organization_ids
from baton.whatsapp.models import BusinessNumber, MediaDownload, ReadReceipt
from baton.whatsapp.services import health, media, read_receipts, retention, template_sync


@shared_task
def download_media(org_id: UUID, download_id: UUID) -> None:
    media.download_media(org_id=org_id, download_id=download_id)


@shared_task
def send_read_receipt(org_id: UUID, receipt_id: UUID) -> None:
    read_receipts.send_read_receipt(org_id=org_id, receipt_id=receipt_id)


@shared_task
def send_problem_alert(org_id: UUID, channel_id: UUID) -> None:
    health.send_problem_alert(org_id=org_id, channel_id=channel_id)


@shared_task
def sync_due_templates(org_id: UUID, channel_id: UUID) -> None:
    template_sync.sync_due_templates(org_id=org_id, channel_id=channel_id)


@shared_task
def enqueue_overdue_work() -> None:
    for ids in list_overdue_work(MediaDownload, due_column="due_at"):
        download_media.apply_async(ids, queue="media")
    for ids in list_overdue_work(ReadReceipt, due_column="due_at"):
        send_read_receipt.delay(*ids)
    for ids in _list_overdue_channels("alert_due_at"):
        send_problem_alert.delay(*ids)
    for ids in _list_overdue_channels("template_sync_due_at"):
        sync_due_templates.delay(*ids)


@shared_task
def delete_expired_updates() -> None:
    for org_id in list_organization_ids():
        with open_system_context(org_id):
            retention.delete_expired_updates()


def _list_overdue_channels(due_column: str) -> list[tuple[UUID, UUID]]:
    return list_overdue_work(BusinessNumber, due_column=due_column, id_column="channel_id")
