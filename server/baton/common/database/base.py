"""PostgreSQL backend whose connections are subject to row-level security.

Policies bind neither a superuser nor a table's owner, and the configured login is at least one of
those. Every connection therefore assumes a role that owns no table.
"""

import select
from collections.abc import Callable
from typing import Any

import psycopg
from django.db.backends.base.base import NO_DB_ALIAS
from django.db.backends.postgresql import base

APPLICATION_ROLE = "pg_database_owner"
MAX_BOUND_PARAMETER_COUNT = 65_535
C_TIMESTAMP_LOADER = psycopg.adapters.get_loader(
    psycopg.adapters.types["timestamptz"].oid, psycopg.pq.Format.TEXT
)


class DatabaseWrapper(base.DatabaseWrapper):
    def __init__(self, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        self.execute_wrappers.append(_inline_parameters_if_needed)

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
        if self.pool and _is_closed_by_server(connection):
            connection.close()
            self.pool.drain()
            self.pool.putconn(connection)
            return super().get_new_connection(conn_params)
        return connection

    def create_cursor(self, name: str | None = None) -> Any:
        """Django's own timestamp loader is Python code, and changes nothing in a UTC session."""
        cursor = super().create_cursor(name)
        cursor.adapters.register_loader("timestamptz", C_TIMESTAMP_LOADER)
        return cursor


def _inline_parameters_if_needed(
    execute: Callable[..., Any], sql: str, params: Any, many: bool, context: dict[str, Any]
) -> Any:
    """Have psycopg quote `params` into `sql`, as it does without `server_side_binding`.

    - With ORDER BY: a bound statement reuses one plan for all values, and a plan that suits the
      average organization can sort every row of the largest.
    - Above the protocol's parameter limit, which a bulk insert or a cascading delete can exceed.
    """
    if params and not many and ("ORDER BY" in sql or len(params) > MAX_BOUND_PARAMETER_COUNT):
        sql, params = context["connection"].ops.compose_sql(sql, params), None
    return execute(sql, params, many, context)


def _is_closed_by_server(idle_connection: psycopg.Connection) -> bool:
    """An idle connection is readable only after that, so the check needs no round trip."""
    poller = select.poll()
    poller.register(idle_connection, select.POLLIN)
    return bool(poller.poll(0))
