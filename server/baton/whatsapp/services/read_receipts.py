from datetime import timedelta
from uuid import UUID

from django.utils import timezone

from baton.common.after_commit import enqueue_task
from baton.conversations.choices import Direction, MessageKind
from baton.conversations.models import Conversation
from baton.organizations.context import open_system_context
from baton.whatsapp.graph import GraphError
from baton.whatsapp.models import ReadReceipt
from baton.whatsapp.services.jobs import claim_job

RETRY_DELAY = timedelta(minutes=1)
MAX_ATTEMPT_COUNT = 5


def schedule_read_receipt(conversation: Conversation) -> None:
    """A receipt for the newest message also marks the earlier ones as read."""
    newest_message = (
        conversation.messages.filter(direction=Direction.INBOUND)
        .exclude(kind=MessageKind.NUMBER_CHANGE)
        .order_by("created_at", "id")
        .last()
    )
    if newest_message is None:
        return
    receipt, _ = ReadReceipt.objects.get_or_create(
        org_id=conversation.org_id, message=newest_message, defaults={"due_at": timezone.now()}
    )
    enqueue_task("baton.whatsapp.tasks.send_read_receipt", receipt.org_id, receipt.id)


def send_read_receipt(*, org_id: UUID, receipt_id: UUID) -> None:
    claim = claim_job(ReadReceipt, org_id=org_id, job_id=receipt_id, lease=RETRY_DELAY)
    if claim is None:
        return
    receipt, client = claim
    try:
        client.send_read_receipt(str(receipt.message.external_id))
    except GraphError as error:
        if error.is_outage and receipt.attempt_count < MAX_ATTEMPT_COUNT:
            return
    with open_system_context(org_id):
        receipt.delete()
