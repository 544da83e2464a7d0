"""The role table. An action that is not listed here is open to every active member."""

from enum import StrEnum, auto

from baton.organizations.errors import RoleForbiddenError
from baton.organizations.models import Membership, Role


class Permission(StrEnum):
    REVIEW_ANY_DRAFT = auto()
    ASSIGN_ANYONE = auto()
    CHANGE_MODE = auto()
    DELETE_ANY_NOTE_OR_TASK = auto()
    MANAGE_LEADS = auto()
    MANAGE_KNOWLEDGE = auto()
    PAUSE_AUTOMATION = auto()
    MANAGE_SAVED_REPLIES = auto()
    MANAGE_ORGANIZATION = auto()
    """Members, channels, organization settings, and exporting or erasing a customer."""


ROLE_PERMISSIONS: dict[str, frozenset[Permission]] = {
    Role.AGENT: frozenset(),
    Role.SUPERVISOR: frozenset(Permission) - {Permission.MANAGE_ORGANIZATION},
    Role.ADMIN: frozenset(Permission),
}


def has_permission(member: Membership, permission: Permission) -> bool:
    return permission in ROLE_PERMISSIONS[member.role]


def require_permission(member: Membership, permission: Permission) -> None:
    if not has_permission(member, permission):
        raise RoleForbiddenError(f"Role '{member.role}' lacks the permission '{permission}'.")
