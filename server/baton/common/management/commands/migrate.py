from typing import Any

from django.core.management.commands import migrate

from baton.common.database.roles import assume_login_role, grant_application_privileges


class Command(migrate.Command):
    """Migrate as the tables' owner, then grant privileges, which also repairs a restored dump."""

    def handle(self, *args: Any, **options: Any) -> None:
        with assume_login_role():
            super().handle(*args, **options)
            grant_application_privileges()
