from enum import StrEnum


class MemberEvent(StrEnum):
    """Declared here because `organizations` is below the event log and cannot import it."""

    NEW = "member:new"
    UPDATED = "member:updated"
