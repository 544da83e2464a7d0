from uuid import UUID

from django.core.exceptions import ValidationError
from django.db import connection
from django.db.models import QuerySet

from baton.organizations.compiled_queries import compile_query
from baton.organizations.context import get_current_org_id, open_user_context
from baton.organizations.errors import MembershipRequiredError
from baton.organizations.models import Membership, Organization


def get_current_organization() -> Organization:
    return Organization.objects.get(id=get_current_org_id())


def get_active_membership(*, user_id: UUID) -> Membership:
    memberships = _list_active_memberships(user_id=user_id)
    if not memberships:
        raise MembershipRequiredError(
            f"The user has no active membership in organization {get_current_org_id()}."
        )
    return memberships[0]


def get_assignable_member(*, member_id: UUID, field_name: str) -> Membership:
    """Return the active member. Raises ValidationError on `field_name` if there is none."""
    try:
        return Membership.objects.get(id=member_id, active=True)
    except Membership.DoesNotExist:
        error = ValidationError(f"{member_id} is not an active member.", code="inactive_member")
        raise ValidationError({field_name: error}) from None


def list_members() -> QuerySet[Membership]:
    """Include deactivated members, whose names remain in history."""
    return Membership.objects.all()


def list_user_memberships(*, user_id: UUID) -> list[Membership]:
    """Return the user's active memberships in all organizations."""
    with open_user_context(user_id):
        # Membership.objects would filter by one organization.
        memberships = QuerySet[Membership](Membership).filter(user_id=user_id, active=True)
        return list(memberships.select_related("org").order_by("org__name"))


def list_organization_ids() -> list[UUID]:
    """Return every organization's id, for periodic tasks. Needs no context."""
    with connection.cursor() as cursor:
        cursor.execute("SELECT list_organization_ids()")
        return [org_id for (org_id,) in cursor.fetchall()]


@compile_query
def _list_active_memberships(*, user_id: UUID) -> QuerySet[Membership]:
    return Membership.objects.filter(user_id=user_id, active=True)
