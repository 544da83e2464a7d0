"""PostgreSQL backend whose connections are subject to row-level security.

Policies bind neither a superuser nor a table's owner, and the configured login is at least one of
those. Every connection therefore assumes a role that owns no table.
"""

from typing import Any

import psycopg
from django.db.backends.base.base import NO_DB_ALIAS
from django.db.backends.postgresql import base

APPLICATION_ROLE = "pg_database_owner"


class DatabaseWrapper(base.DatabaseWrapper):
    def get_connection_params(self) -> dict[str, Any]:
        params = super().get_connection_params()
        if self.alias != NO_DB_ALIAS:
            params["options"] = f"{params.get('options', '')} -c role={APPLICATION_ROLE}"
        return params

    def get_new_connection(self, conn_params: dict[str, Any]) -> Any:
        """Check the pooled connection. If it is broken, replace every connection in the pool.

        CONN_HEALTH_CHECKS waits twice as long after each broken connection, so the first requests
        after a PostgreSQL restart would time out before they reach a new one.
        """
        connection = super().get_new_connection(conn_params)
        if not self.pool:
            return connection
        try:
            self.pool.check_connection(connection)
        except psycopg.OperationalError:
            self.pool.drain()
            self.pool.putconn(connection)
            return super().get_new_connection(conn_params)
        return connection
