from enum import StrEnum


class NoteEvent(StrEnum):
    NEW = "note:new"
    DELETED = "note:deleted"
