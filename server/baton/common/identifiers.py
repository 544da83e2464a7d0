import hashlib
import secrets
from uuid import UUID

from uuid_utils.compat import uuid7


def generate_id() -> UUID:
    """Return a UUID that sorts by creation time, so `id` order is arrival order."""
    return uuid7()


def generate_token() -> str:
    return secrets.token_urlsafe(32)


def hash_token(token: str) -> str:
    return hashlib.sha256(token.encode()).hexdigest()
