"""`biz_opaque_callback_data`: matches a status to its send, also if the response was lost."""

import re
from uuid import UUID

from baton.conversations.models import Message

CALLBACK_DATA_PATTERN = re.compile(r"([0-9a-f]{32}):([0-9]{1,9})")


def build_callback_data(message: Message) -> str:
    return f"{message.id.hex}:{message.send_attempt_count}"


def parse_callback_data(callback_data: str) -> tuple[UUID, int] | None:
    """Return the message id and the attempt number, or None if another system wrote the data."""
    match = CALLBACK_DATA_PATTERN.fullmatch(callback_data)
    return (UUID(match[1]), int(match[2])) if match else None
