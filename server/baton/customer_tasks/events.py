from enum import StrEnum


class TaskEvent(StrEnum):
    NEW = "task:new"
    UPDATED = "task:updated"
    DELETED = "task:deleted"
