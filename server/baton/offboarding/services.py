from enum import StrEnum
from uuid import UUID

from django.core.exceptions import ValidationError
from django.db import transaction
from django.db.models import F, QuerySet

from baton.conversations.events import ConversationEvent
from baton.customer_tasks.events import TaskEvent
from baton.events.services import record_event
from baton.leads.events import LeadEvent
from baton.members.services.memberships import lock_managed_member, require_other_admin, save_member
from baton.offboarding.selectors import get_open_work
from baton.organizations.context import open_system_context
from baton.organizations.models import Membership, Record
from baton.organizations.selectors import get_assignable_member


@transaction.atomic
def deactivate_member(*, member: Membership, member_id: UUID, successor_id: UUID) -> None:
    """End the access of `member_id`, and give their open work to `successor_id`.

    Finished work keeps its member. Raises LastAdminError for the only active admin.
    """
    target = lock_managed_member(member=member, member_id=member_id)
    require_other_admin(target)
    if successor_id == member_id:
        raise ValidationError({"successor_id": "successor_id must differ from member_id."})
    get_assignable_member(member_id=successor_id, field_name="successor_id")

    # An admin who deactivates themselves could no longer write the events in their own context.
    with open_system_context(member.org_id):
        # The member's event comes first: it closes their sockets before any other is emitted.
        save_member(target, active=False)
        work = get_open_work(member_id=member_id)
        _reassign_rows(work.conversations, ConversationEvent.UPDATED, assignee_id=successor_id)
        _reassign_rows(work.tasks, TaskEvent.UPDATED, assignee_id=successor_id)
        _reassign_rows(work.leads, LeadEvent.UPDATED, owner_id=successor_id)


def _reassign_rows(rows: QuerySet[Record], event_type: StrEnum, **changes: UUID) -> None:
    row_ids = list(rows.select_for_update(no_key=True).order_by("id").values_list("id", flat=True))
    rows.filter(id__in=row_ids).update(revision=F("revision") + 1, **changes)
    for row_id in row_ids:
        record_event(event_type, row_id)
