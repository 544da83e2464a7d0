"""Joins two customers who turn out to be one person."""

from enum import StrEnum

from baton.conversations.choices import ConversationStatus
from baton.conversations.models import Conversation
from baton.conversations.services.lifecycle import close_conversation
from baton.conversations.services.updates import update_conversation
from baton.customer_tasks.events import TaskEvent
from baton.customer_tasks.models import Task
from baton.customers.events import CustomerEvent
from baton.customers.models import Customer
from baton.customers.services import update_customer
from baton.events.services import record_event
from baton.leads.events import LeadEvent
from baton.leads.models import Lead
from baton.notes.events import NoteEvent
from baton.notes.models import Note
from baton.notifications.models import Notification
from baton.whatsapp.models import CustomerAlias

UPDATE_EVENT_BY_MODEL: dict[type[Note | Task | Lead], StrEnum] = {
    Note: NoteEvent.UPDATED,
    Task: TaskEvent.UPDATED,
    Lead: LeadEvent.UPDATED,
}


def merge_customers(*, source: Customer, target: Customer) -> None:
    """Move the rows of `source` to `target`, and delete `source`. The caller has locked both."""
    _move_conversations(source, target)
    for model, event_type in UPDATE_EVENT_BY_MODEL.items():
        for row in model.objects.lock_rows().filter(customer=source):
            row.save_changes(customer=target)
            record_event(event_type, row.id)
    CustomerAlias.objects.filter(customer=source).update(customer=target)
    Notification.objects.filter(customer=source).update(customer=target)
    update_customer(
        customer_id=target.id,
        name=target.name or source.name,
        email=target.email or source.email,
        tags=list(dict.fromkeys([*target.tags, *source.tags])),
    )
    record_event(CustomerEvent.DELETED, source.id)
    source.delete()


def _move_conversations(source: Customer, target: Customer) -> None:
    """Where both have an open conversation on one channel, that of `source` stays open."""
    conversations = Conversation.objects.lock_rows().filter(customer=source)
    open_channel_ids = [
        conversation.channel_id
        for conversation in conversations
        if conversation.status == ConversationStatus.OPEN
    ]
    for superseded in target.conversations.filter(
        status=ConversationStatus.OPEN, channel_id__in=open_channel_ids
    ):
        close_conversation(conversation_id=superseded.id)
    for conversation in conversations:
        update_conversation(conversation, customer=target)
