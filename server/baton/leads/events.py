from enum import StrEnum


class LeadEvent(StrEnum):
    NEW = "lead:new"
    UPDATED = "lead:updated"
    DELETED = "lead:deleted"
