"""Querysets whose SQL is built once. Django takes longer to build a query than to execute it.

A decorated function runs once per organization, with a placeholder for each keyword argument. It
may pass those only to lookups, and must read nothing else that changes, such as the time.
It cannot load relations, with either select_related or prefetch_related.
An argument that is None matches no row, and a list must hold ids.
"""

import json
from collections.abc import Callable
from dataclasses import dataclass
from functools import lru_cache
from typing import Any, ParamSpec, TypeVar
from uuid import UUID

from django.db import connection
from django.db.models import JSONField, Model, QuerySet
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


@dataclass(frozen=True)
class Statement:
    sql: str
    parameters: tuple[Any, ...]
    model: type[Any]
    field_names: list[str]
    json_field_names: list[str]
    annotation_names: list[str]

    def fetch_tuples(self, arguments: dict[str, Any]) -> list[Any]:
        values = [
            arguments[item.name] if isinstance(item, Placeholder) else item
            for item in self.parameters
        ]
        with connection.cursor() as cursor:
            cursor.execute(self.sql, values)
            return list(cursor.fetchall())

    def build_row(self, values: tuple[Any, ...]) -> Any:
        """`Manager.raw` would inspect every column again on each call."""
        field_count = len(self.field_names)
        row = self.model.from_db(connection.alias, self.field_names, values[:field_count])
        vars(row).update(zip(self.annotation_names, values[field_count:], strict=True))
        for name in self.json_field_names:
            setattr(row, name, json.loads(getattr(row, name) or "null"))
        return row


def compile_query(build_queryset: Callable[P, QuerySet[ModelT]]) -> Callable[P, list[ModelT]]:
    """The result lists the queryset's rows, with every field and annotation."""

    def select_columns(*args: P.args, **kwargs: P.kwargs) -> QuerySet[ModelT, Any]:
        queryset = build_queryset(*args, **kwargs)
        if queryset.query.select_related:
            raise TypeError(f"{build_queryset.__name__} must not use select_related.")
        names = [field.attname for field in queryset.model._meta.concrete_fields]
        return queryset.values_list(*names, *queryset.query.annotation_select)

    def fetch_rows(*args: P.args, **kwargs: P.kwargs) -> list[ModelT]:
        statement = _get_statement(select_columns, *args, **kwargs)
        return [statement.build_row(values) for values in statement.fetch_tuples(kwargs)]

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
    return _build_statement(build_queryset, get_current_org_id(), *placeholders)


@lru_cache(maxsize=MAX_CACHED_QUERY_COUNT)
def _build_statement(
    build_queryset: QueryBuilder, org_id: UUID, *placeholders: Placeholder
) -> Statement:
    """`org_id` is part of the cache key, because every manager filters by it."""
    queryset = build_queryset(**{item.name: item.build_expression() for item in placeholders})
    fields = queryset.model._meta.concrete_fields
    return Statement(
        *queryset.query.sql_with_params(),
        model=queryset.model,
        field_names=[field.attname for field in fields],
        json_field_names=[field.attname for field in fields if isinstance(field, JSONField)],
        annotation_names=list(queryset.query.annotation_select),
    )
