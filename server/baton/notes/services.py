from uuid import UUID

from django.core.exceptions import ValidationError
from django.db import transaction

from baton.conversations.selectors import get_conversation
from baton.customers.selectors import get_customer
from baton.events.creation import create_row_once
from baton.events.services import record_event
from baton.notes.events import NoteEvent
from baton.notes.models import Note
from baton.organizations.models import Membership
from baton.organizations.permissions import Permission, require_permission


@transaction.atomic
def create_note(
    *,
    member: Membership,
    customer_id: UUID,
    body: str,
    conversation_id: UUID | None = None,
    client_id: UUID | None = None,
) -> Note:
    """Add a note once per `client_id`, whatever the conversation's mode, status and window."""
    customer = get_customer(customer_id=customer_id)
    conversation = get_conversation(conversation_id=conversation_id) if conversation_id else None
    if conversation is not None and conversation.customer_id != customer_id:
        message = f"Conversation {conversation_id} does not belong to customer {customer_id}."
        raise ValidationError({"conversation_id": message})
    values = {"customer": customer, "conversation": conversation, "author": member, "body": body}
    return create_row_once(Note, NoteEvent.NEW, client_id=client_id, values=values)


@transaction.atomic
def delete_note(*, note_id: UUID, member: Membership) -> None:
    note = Note.objects.lock_rows().get(id=note_id)
    if note.author_id != member.id:
        require_permission(member, Permission.DELETE_ANY_NOTE_OR_TASK)
    note.delete()
    record_event(NoteEvent.DELETED, note_id)
