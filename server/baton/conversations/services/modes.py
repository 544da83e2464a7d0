from uuid import UUID

from django.db import transaction

from baton.common.after_commit import send_signal
from baton.conversations.choices import DraftState, HandoffReason, Mode, ModeChangeReason
from baton.conversations.errors import ControlConflictError
from baton.conversations.events import ModeEvent
from baton.conversations.models import Conversation, ModeChange
from baton.conversations.selectors import lock_conversation
from baton.conversations.services.updates import (
    NO_DRAFT_SCHEDULE,
    build_draft_schedule,
    require_open_status,
    update_conversation,
    update_conversation_and_expire_draft,
)
from baton.conversations.signals import mode_changed
from baton.events.services import record_event
from baton.organizations.models import Membership
from baton.organizations.permissions import Permission, require_permission


@transaction.atomic
def take_control(
    *, conversation_id: UUID, member: Membership, from_member_id: UUID | None = None
) -> None:
    """Set the mode to human and assign `member`.

    Raises ControlConflictError if a colleague has control, unless `from_member_id` names them.
    """
    conversation = lock_conversation(conversation_id=conversation_id)
    require_open_status(conversation)
    controller = conversation.assignee if conversation.mode == Mode.HUMAN else None
    if controller == member:
        return
    if controller is not None and controller.id != from_member_id:
        name = controller.display_name
        raise ControlConflictError(f"{name} has control of the conversation.", member_name=name)

    _apply_mode(conversation, Mode.HUMAN, by_member=member, reason=ModeChangeReason.TAKE_CONTROL)
    update_conversation(conversation, assignee=member)


@transaction.atomic
def change_mode(*, conversation_id: UUID, member: Membership, mode: Mode) -> None:
    conversation = lock_conversation(conversation_id=conversation_id)
    require_permission(member, Permission.CHANGE_MODE)
    require_open_status(conversation)
    if conversation.mode == mode:
        return
    _apply_mode(conversation, mode, by_member=member, reason=ModeChangeReason.MANUAL)
    schedule_missing_draft(conversation)


def hand_off_conversation(conversation: Conversation, *, reason: HandoffReason) -> None:
    """Pass a conversation from the assistant to the team. The caller has locked it."""
    _apply_mode(conversation, Mode.HUMAN, by_member=None, reason=reason)


def schedule_missing_draft(conversation: Conversation) -> None:
    """Schedule a reply to a waiting customer, unless members already saw one for that message."""
    if conversation.mode == Mode.HUMAN or conversation.waiting_since is None:
        return
    current_drafts = conversation.drafts.filter(
        state__in=[DraftState.PENDING, DraftState.REJECTED],
        created_at__gte=conversation.last_message_at,
    )
    if not current_drafts.exists():
        update_conversation(conversation, **build_draft_schedule(conversation))


def _apply_mode(
    conversation: Conversation,
    mode: Mode,
    *,
    by_member: Membership | None,
    reason: ModeChangeReason | HandoffReason,
) -> None:
    mode_change = ModeChange.objects.create(
        org_id=conversation.org_id,
        conversation=conversation,
        from_mode=conversation.mode,
        to_mode=mode,
        by_member=by_member,
        reason=reason,
    )
    record_event(ModeEvent.CHANGED, mode_change.id)
    handoff_reason = reason if isinstance(reason, HandoffReason) else None
    changes = {"mode": mode, "handoff_reason": handoff_reason, **NO_DRAFT_SCHEDULE}
    if mode == Mode.HUMAN:
        update_conversation_and_expire_draft(conversation, **changes)
    else:
        update_conversation(conversation, **changes)
    send_signal(mode_changed, mode_change=mode_change)
