from enum import StrEnum


class ConversationEvent(StrEnum):
    NEW = "conversation:new"
    UPDATED = "conversation:updated"
    DELETED = "conversation:deleted"


class MessageEvent(StrEnum):
    NEW = "message:new"
    STATUS = "message:status"
    UPDATED = "message:updated"
    DELETED = "message:deleted"


class DraftEvent(StrEnum):
    PENDING = "draft:pending"
    EXPIRED = "draft:expired"
    REVIEWED = "draft:reviewed"


class ModeEvent(StrEnum):
    CHANGED = "mode:changed"
