from enum import StrEnum


class SavedReplyEvent(StrEnum):
    NEW = "saved_reply:new"
    UPDATED = "saved_reply:updated"
    DELETED = "saved_reply:deleted"
