from django.conf import settings
from django.db import transaction

from baton.accounts.services.users import get_or_create_user
from baton.organizations.context import get_current_org_id, open_system_context
from baton.organizations.errors import MemberExistsError
from baton.organizations.models import Membership, Organization, Role
from baton.organizations.permissions import Permission, require_permission


def create_organization(
    *,
    name: str,
    country: str,
    time_zone: str,
    currency: str,
    language: str = settings.LANGUAGE_CODE,
) -> Organization:
    organization = Organization(
        name=name, country=country, time_zone=time_zone, currency=currency, language=language
    )
    with open_system_context(organization.id):
        organization.save(force_insert=True)
    return organization


def update_organization(
    *, member: Membership, name: str, country: str, time_zone: str, currency: str, language: str
) -> None:
    require_permission(member, Permission.MANAGE_ORGANIZATION)
    organizations = Organization.objects.filter(id=member.org_id)
    organizations.update(
        name=name, country=country, time_zone=time_zone, currency=currency, language=language
    )


@transaction.atomic
def create_membership(*, email: str, role: Role, display_name: str) -> Membership:
    """Add a user to the current organization, and create the user if `email` has no account."""
    user = get_or_create_user(email=email)
    membership, is_new = Membership.objects.get_or_create(
        org_id=get_current_org_id(),
        user=user,
        defaults={"role": role, "display_name": display_name},
    )
    if not is_new:
        raise MemberExistsError(f"{user.email} already has a membership in this organization.")
    return membership
