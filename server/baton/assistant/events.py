from enum import StrEnum


class AssistantEvent(StrEnum):
    UPDATED = "assistant:updated"
