from uuid import UUID

from django.db.models import QuerySet

from baton.accounts.models import SessionToken
from baton.accounts.selectors import list_user_sessions
from baton.organizations.models import Membership
from baton.organizations.selectors import list_members


def list_member_details() -> QuerySet[Membership]:
    members = list_members().select_related("user", "invitation")
    return members.order_by("-active", "display_name", "id")


def get_member_details(*, member_id: UUID) -> Membership:
    return list_member_details().get(id=member_id)


def list_member_sessions(member: Membership) -> QuerySet[SessionToken]:
    """Return the sessions that have opened the organization. A deactivated member has none."""
    sessions = list_user_sessions(user_id=member.user_id)
    return (
        sessions.filter(used_org_ids__contains=[member.org_id])
        if member.active
        else sessions.none()
    )
