from typing import Any
from uuid import UUID

from django.db import transaction

from baton.accounts.selectors import list_user_sessions
from baton.accounts.services.session_tokens import revoke_session_token
from baton.events.member_events import MemberEvent
from baton.events.services import record_event
from baton.members.errors import LastAdminError
from baton.members.selectors import list_member_sessions
from baton.organizations.models import Membership, Organization, Role
from baton.organizations.permissions import Permission, require_permission
from baton.organizations.selectors import get_active_membership


@transaction.atomic
def update_member(
    *, member: Membership, member_id: UUID, display_name: str, role: Role
) -> Membership:
    """Raises LastAdminError if `role` would leave the organization without an admin."""
    target = lock_managed_member(member=member, member_id=member_id)
    if role != Role.ADMIN:
        require_other_admin(target)
    save_member(target, display_name=display_name, role=role)
    return target


@transaction.atomic
def reactivate_member(*, member: Membership, member_id: UUID) -> None:
    save_member(lock_managed_member(member=member, member_id=member_id), active=True)


def revoke_member_session(*, member: Membership, member_id: UUID, token_id: UUID) -> None:
    """Sign out one device of `member_id`. Only an admin may do so for another member."""
    if member_id == member.id:
        sessions = list_user_sessions(user_id=member.user_id)
    else:
        require_permission(member, Permission.MANAGE_ORGANIZATION)
        sessions = list_member_sessions(Membership.objects.get(id=member_id))
    revoke_session_token(token_id=sessions.get(id=token_id).id)


def lock_managed_member(*, member: Membership, member_id: UUID) -> Membership:
    """Return the membership `member_id`, once no other change to a membership is in progress.

    The lock is the organization's row, so two admins cannot remove each other at once.
    """
    Organization.objects.select_for_update(no_key=True).filter(id=member.org_id).first()
    # The change that held the lock may have demoted or deactivated `member`.
    require_permission(
        get_active_membership(user_id=member.user_id), Permission.MANAGE_ORGANIZATION
    )
    return Membership.objects.get(id=member_id)


def require_other_admin(target: Membership) -> None:
    if not Membership.objects.filter(role=Role.ADMIN, active=True).exclude(id=target.id).exists():
        raise LastAdminError(f"Member {target.id} is the organization's only active admin.")


def save_member(target: Membership, **changes: Any) -> None:
    target.save_changes(**changes)
    record_event(MemberEvent.UPDATED, target.id)
