"""The organization and actor of the current transaction, as row-level security reads them."""

from collections.abc import Callable, Iterator
from contextlib import AbstractContextManager, contextmanager
from contextvars import ContextVar
from dataclasses import dataclass
from uuid import UUID

from django.db import connection, transaction

SYSTEM_ACTOR = "system"


@dataclass
class DatabaseContext:
    org_id: UUID | None = None
    actor: str = ""
    """A user id, SYSTEM_ACTOR, or empty for nobody."""
    is_nested: bool = False
    """Whether an enclosing block owns the transaction."""
    exit_callback: Callable[[], None] | None = None
    """Runs as the context's last statement, unless it rolls back. It may commit, if not nested."""


_current_context: ContextVar[DatabaseContext | None] = ContextVar("database_context", default=None)


def get_current_context() -> DatabaseContext:
    return _current_context.get() or DatabaseContext()


def get_current_org_id() -> UUID:
    org_id = get_current_context().org_id
    if org_id is None:
        raise RuntimeError("No organization context is open; call open_system_context(org_id).")
    return org_id


def open_system_context(org_id: UUID) -> AbstractContextManager[None]:
    """Open a transaction on `org_id` for work that no member performs: tasks and channels."""
    return open_context(org_id=org_id, actor=SYSTEM_ACTOR)


def open_user_context(user_id: UUID, org_id: UUID | None = None) -> AbstractContextManager[None]:
    """Open a transaction that sees `org_id` only if the user is an active member of it.

    Without `org_id`, it sees only the user's own memberships and their organizations.
    """
    return open_context(org_id=org_id, actor=str(user_id))


@contextmanager
def open_context(*, org_id: UUID | None, actor: str) -> Iterator[None]:
    context = DatabaseContext(org_id=org_id, actor=actor, is_nested=connection.in_atomic_block)
    with transaction.atomic():
        _configure_transaction(context)
        reset_token = _current_context.set(context)
        try:
            yield
            if transaction.get_rollback():
                return
            if context.exit_callback:
                context.exit_callback()
        finally:
            _current_context.reset(reset_token)
        # A transaction-local setting outlives a released savepoint.
        if context.is_nested:
            _configure_transaction(get_current_context())


def _configure_transaction(context: DatabaseContext) -> None:
    with connection.cursor() as cursor:
        cursor.execute(
            "SELECT set_config('baton.org_id', %s, true), set_config('baton.actor', %s, true)",
            [str(context.org_id or ""), context.actor],
        )
