"""Querysets whose SQL is built once. Django takes longer to build a query than to execute it.

A decorated function runs once per organization, with a placeholder for each keyword argument. It
may pass those only to lookups, and must read nothing else that changes, such as the time.
It cannot load relations, with either select_related or prefetch_related.
An argument that is None matches no row, and a list must hold ids.
"""

from collections.abc import Callable
from functools import lru_cache
from typing import Any, ParamSpec, TypeVar
from uuid import UUID

from django.db.models import Model, QuerySet

from baton.common.database.statements import (
    Placeholder,
    Statement,
    build_statement,
    select_all_columns,
)
from baton.organizations.context import get_current_org_id

MAX_CACHED_QUERY_COUNT = 4096

P = ParamSpec("P")
ModelT = TypeVar("ModelT", bound=Model)
RowT = TypeVar("RowT")
QueryBuilder = Callable[..., QuerySet[Any, Any]]


def compile_query(build_queryset: Callable[P, QuerySet[ModelT]]) -> Callable[P, list[ModelT]]:
    """The result lists the queryset's rows, with every field and annotation."""

    def select_columns(*args: P.args, **kwargs: P.kwargs) -> QuerySet[ModelT, Any]:
        return select_all_columns(build_queryset(*args, **kwargs))

    def fetch_rows(*args: P.args, **kwargs: P.kwargs) -> list[ModelT]:
        return _get_statement(select_columns, *args, **kwargs).fetch_rows(kwargs)

    return fetch_rows


def compile_values_query(
    build_queryset: Callable[P, QuerySet[Any, RowT]],
) -> Callable[P, list[RowT]]:
    """The result lists the tuples of a `values_list` queryset that selects no JSON column."""

    def fetch_tuples(*args: P.args, **kwargs: P.kwargs) -> list[RowT]:
        return _get_statement(build_queryset, *args, **kwargs).fetch_tuples(kwargs)

    return fetch_tuples


def _get_statement(build_queryset: QueryBuilder, **arguments: Any) -> Statement:
    placeholders = (Placeholder(name, isinstance(value, list)) for name, value in arguments.items())
    return _build_organization_statement(build_queryset, get_current_org_id(), *placeholders)


@lru_cache(maxsize=MAX_CACHED_QUERY_COUNT)
def _build_organization_statement(
    build_queryset: QueryBuilder, org_id: UUID, *placeholders: Placeholder
) -> Statement:
    """`org_id` is part of the cache key, because every manager filters by it."""
    queryset = build_queryset(**{item.name: item.build_expression() for item in placeholders})
    return build_statement(queryset)
