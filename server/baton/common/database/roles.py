from collections.abc import Iterator
from contextlib import contextmanager

from django.db import connection

from baton.common.database.base import APPLICATION_ROLE


@contextmanager
def assume_login_role() -> Iterator[None]:
    """Run as the login that owns the tables. Row-level security does not apply to it."""
    with connection.cursor() as cursor:
        cursor.execute("SET ROLE NONE")
    try:
        yield
    finally:
        with connection.cursor() as cursor:
            cursor.execute(f"SET ROLE {APPLICATION_ROLE}")


def grant_application_privileges() -> None:
    with connection.cursor() as cursor:
        cursor.execute(f"""
            GRANT SELECT, INSERT, UPDATE, DELETE ON ALL TABLES IN SCHEMA public
                TO {APPLICATION_ROLE};
            GRANT USAGE ON ALL SEQUENCES IN SCHEMA public TO {APPLICATION_ROLE};
            GRANT EXECUTE ON ALL FUNCTIONS IN SCHEMA public TO {APPLICATION_ROLE};
        """)
