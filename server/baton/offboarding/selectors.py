from dataclasses import dataclass
from uuid import UUID

from django.db.models import QuerySet

from baton.conversations.choices import ConversationStatus
from baton.conversations.models import Conversation
from baton.customer_tasks.models import Task
from baton.leads.models import CLOSED_STAGES, Lead


@dataclass(frozen=True)
class OpenWork:
    conversations: QuerySet[Conversation]
    tasks: QuerySet[Task]
    leads: QuerySet[Lead]


def get_open_work(*, member_id: UUID) -> OpenWork:
    return OpenWork(
        conversations=Conversation.objects.filter(
            assignee_id=member_id, status=ConversationStatus.OPEN
        ),
        tasks=Task.objects.filter(assignee_id=member_id, done=False),
        leads=Lead.objects.filter(owner_id=member_id).exclude(stage__in=CLOSED_STAGES),
    )
