from uuid import UUID

from django.db.models import QuerySet

from baton.accounts.models import SessionToken
from baton.accounts.selectors import list_valid_session_tokens
from baton.organizations.models import Membership
from baton.organizations.selectors import list_members


def list_member_details() -> QuerySet[Membership]:
    members = list_members().select_related("user", "invitation")
    return members.order_by("-active", "display_name", "id")


def get_member_details(*, member_id: UUID) -> Membership:
    return list_member_details().get(id=member_id)


def list_member_sessions(member: Membership) -> QuerySet[SessionToken]:
    """Return the sessions that can open the organization. A deactivated member has none."""
    sessions = list_valid_session_tokens().filter(user_id=member.user_id).order_by("-last_used_at")
    return sessions if member.active else sessions.none()
