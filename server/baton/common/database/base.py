"""PostgreSQL backend whose connections are subject to row-level security.

Policies bind neither a superuser nor a table's owner, and the configured login is at least one of
those. Every connection therefore assumes a role that owns no table.
"""

from typing import Any

from django.db.backends.base.base import NO_DB_ALIAS
from django.db.backends.postgresql import base

APPLICATION_ROLE = "pg_database_owner"


class DatabaseWrapper(base.DatabaseWrapper):
    def get_connection_params(self) -> dict[str, Any]:
        params = super().get_connection_params()
        if self.alias != NO_DB_ALIAS:
            params["options"] = f"{params.get('options', '')} -c role={APPLICATION_ROLE}"
        return params
