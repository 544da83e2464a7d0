from enum import StrEnum


class NoteEvent(StrEnum):
    NEW = "note:new"
    UPDATED = "note:updated"
    DELETED = "note:deleted"
