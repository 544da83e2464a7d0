from enum import StrEnum


class CustomerEvent(StrEnum):
    NEW = "customer:new"
    UPDATED = "customer:updated"
    DELETED = "customer:deleted"
