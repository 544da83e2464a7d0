from datetime import timedelta
from uuid import UUID

from django.db import connection
from django.utils import timezone

from baton.organizations.models import Record

# The task that was enqueued after commit normally runs within this period.
GRACE_PERIOD = timedelta(seconds=5)


def list_overdue_work(
    model: type[Record], *, due_column: str, id_column: str = "id"
) -> list[tuple[UUID, UUID]]:
    """Return distinct (org_id, `id_column`) pairs whose `due_column` has passed, oldest first.

    It covers every organization, needs no context, and returns at most 500 pairs.
    """
    with connection.cursor() as cursor:
        cursor.execute(
            "SELECT * FROM list_overdue_work(%s, %s, %s, %s)",
            [model._meta.db_table, id_column, due_column, timezone.now() - GRACE_PERIOD],
        )
        return list(cursor.fetchall())
