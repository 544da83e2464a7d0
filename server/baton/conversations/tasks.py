from contextlib import suppress
from uuid import UUID

from celery import shared_task

from baton.attachments.models import Attachment
from baton.conversations.models import Conversation, Message
from baton.conversations.services import delivery
from baton.conversations.services.attachments import delete_attachment_if_unsent
from baton.organizations.context import open_system_context
from baton.organizations.overdue_work import list_overdue_work


@shared_task
def deliver_queued_messages(org_id: UUID, conversation_id: UUID) -> None:
    # The customer can be erased while the task waits or runs.
    with suppress(Conversation.DoesNotExist, Message.DoesNotExist):
        delivery.deliver_queued_messages(org_id=org_id, conversation_id=conversation_id)


@shared_task
def enqueue_overdue_deliveries() -> None:
    overdue = list_overdue_work(Message, due_column="send_due_at", id_column="conversation_id")
    for org_id, conversation_id in overdue:
        deliver_queued_messages.delay(org_id, conversation_id)


@shared_task
def delete_unsent_attachments() -> None:
    for org_id, attachment_id in list_overdue_work(Attachment, due_column="cleanup_due_at"):
        with open_system_context(org_id):
            delete_attachment_if_unsent(attachment_id=attachment_id)
