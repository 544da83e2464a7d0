from enum import StrEnum


class LeadEvent(StrEnum):
    NEW = "lead:new"
    UPDATED = "lead:updated"
    DELETED = "lead:deleted"
    IMPORTED = "lead:imported"
    """Replaces a NEW event for each lead of an import. It names the last one."""
