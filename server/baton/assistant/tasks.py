from contextlib import suppress
from uuid import UUID

from celery import shared_task

from baton.assistant.services import replies, unanswered_questions
from baton.conversations.models import Conversation
from baton.organizations.context import open_system_context
from baton.organizations.overdue_work import list_overdue_work
from baton.organizations.selectors import list_organization_ids


@shared_task
def reply_to_conversation(org_id: UUID, conversation_id: UUID) -> None:
    # The customer can be erased while the task waits or runs.
    with suppress(Conversation.DoesNotExist):
        replies.reply_to_conversation(org_id=org_id, conversation_id=conversation_id)


@shared_task
def enqueue_overdue_replies() -> None:
    for org_id, conversation_id in list_overdue_work(Conversation, due_column="draft_due_at"):
        replies.enqueue_reply(org_id=org_id, conversation_id=conversation_id)


@shared_task
def delete_expired_unanswered_questions() -> None:
    for org_id in list_organization_ids():
        with open_system_context(org_id):
            unanswered_questions.delete_expired_unanswered_questions()
