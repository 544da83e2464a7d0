"""Querysets whose SQL is built once. Django takes longer to build a query than to execute it.

A decorated function runs once per organization, with a placeholder for each keyword argument. It
may pass those only to lookups, and must read nothing else that changes, such as the time.
An argument that is None matches no row, and a list must hold ids.
"""

from collections.abc import Callable
from dataclasses import dataclass
from functools import lru_cache
from typing import Any, ParamSpec, TypeVar
from uuid import UUID

from django.db import connection
from django.db.models import Model, QuerySet
from django.db.models.expressions import RawSQL

from baton.organizations.context import get_current_org_id

MAX_CACHED_QUERY_COUNT = 4096

P = ParamSpec("P")
ModelT = TypeVar("ModelT", bound=Model)
RowT = TypeVar("RowT")
QueryBuilder = Callable[..., QuerySet[Any, Any]]


@dataclass(frozen=True)
class Placeholder:
    name: str
    is_id_list: bool

    def build_expression(self) -> RawSQL:
        if self.is_id_list:
            return RawSQL("SELECT unnest(%s::uuid[])", [self])
        return RawSQL("%s", [self])


def compile_query(build_queryset: Callable[P, QuerySet[ModelT]]) -> Callable[P, list[ModelT]]:
    """The result lists the queryset's rows, with their annotations."""

    def fetch_rows(*args: P.args, **kwargs: P.kwargs) -> list[ModelT]:
        model, sql, parameters = _bind_arguments(build_queryset, *args, **kwargs)
        return list(model.objects.raw(sql, parameters))

    return fetch_rows


def compile_values_query(
    build_queryset: Callable[P, QuerySet[Any, RowT]],
) -> Callable[P, list[RowT]]:
    """The result lists the tuples of a `values_list` queryset that selects no JSON column."""

    def fetch_tuples(*args: P.args, **kwargs: P.kwargs) -> list[RowT]:
        _, sql, parameters = _bind_arguments(build_queryset, *args, **kwargs)
        with connection.cursor() as cursor:
            cursor.execute(sql, parameters)
            return list(cursor.fetchall())

    return fetch_tuples


def _bind_arguments(build_queryset: QueryBuilder, **arguments: Any) -> tuple[Any, str, list[Any]]:
    placeholders = (Placeholder(name, isinstance(value, list)) for name, value in arguments.items())
    model, sql, parameters = _build_sql(build_queryset, get_current_org_id(), *placeholders)
    values = [
        arguments[item.name] if isinstance(item, Placeholder) else item for item in parameters
    ]
    return model, sql, values


@lru_cache(maxsize=MAX_CACHED_QUERY_COUNT)
def _build_sql(
    build_queryset: QueryBuilder, org_id: UUID, *placeholders: Placeholder
) -> tuple[Any, str, tuple[Any, ...]]:
    """`org_id` is part of the cache key, because every manager filters by it."""
    queryset = build_queryset(**{item.name: item.build_expression() for item in placeholders})
    if queryset.query.select_related:
        raise TypeError(f"{build_queryset.__name__} uses select_related, which raw() cannot load.")
    return queryset.model, *queryset.query.sql_with_params()
