from uuid import UUID

from django.db import transaction

from baton.conversations.selectors import lock_conversation
from baton.conversations.services.updates import update_conversation
from baton.conversations.signals import conversation_assigned
from baton.organizations.models import Membership
from baton.organizations.permissions import Permission, require_permission
from baton.organizations.selectors import get_assignable_member


@transaction.atomic
def assign_conversation(
    *, conversation_id: UUID, member: Membership, assignee_id: UUID | None
) -> None:
    """An agent may only claim an unassigned conversation, or release their own."""
    conversation = lock_conversation(conversation_id=conversation_id)
    if conversation.assignee_id == assignee_id:
        return
    is_claim_or_release = {conversation.assignee_id, assignee_id} == {None, member.id}
    if not is_claim_or_release:
        require_permission(member, Permission.ASSIGN_ANYONE)
    if assignee_id is not None:
        get_assignable_member(member_id=assignee_id, field_name="assignee_id")

    update_conversation(conversation, assignee_id=assignee_id)
    conversation_assigned.send(sender=None, conversation=conversation, assigned_by=member)
