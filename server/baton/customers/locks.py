from django.db import connection

from baton.organizations.context import get_current_org_id


def lock_identifiers(*identifiers: str | None) -> None:
    """Lock phones and WhatsApp ids until commit, whether or not a row has them yet.

    Call it once in a transaction, before locking a customer, conversation or message: that order
    rules out deadlocks.
    """
    keys = sorted(f"{get_current_org_id()}:{value}" for value in identifiers if value)
    with connection.cursor() as cursor:
        cursor.execute(
            "SELECT pg_advisory_xact_lock(hashtextextended(key, 0)) FROM unnest(%s::text[]) AS key",
            [keys],
        )
