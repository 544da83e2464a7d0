from typing import Any
from uuid import UUID

from django.dispatch import receiver

from baton.conversations.models import Conversation
from baton.conversations.signals import conversation_assigned
from baton.events.signals import event_recorded
from baton.notifications.services.conversation_rules import (
    enqueue_event_processing,
    notify_assignee,
)
from baton.organizations.models import Membership


@receiver(event_recorded)
def handle_event_recorded(org_id: UUID, **kwargs: Any) -> None:
    enqueue_event_processing(org_id=org_id)


@receiver(conversation_assigned)
def handle_conversation_assigned(
    conversation: Conversation, assigned_by: Membership, **kwargs: Any
) -> None:
    notify_assignee(conversation=conversation, assigned_by_id=assigned_by.id)
