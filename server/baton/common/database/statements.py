"""A queryset's SQL, kept so that it can run again with other values."""

import json
from dataclasses import dataclass
from typing import Any

from django.db import connection
from django.db.models import JSONField, QuerySet
from django.db.models.expressions import RawSQL


@dataclass(frozen=True)
class Placeholder:
    name: str
    is_id_list: bool = False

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

    def fetch_rows(self, arguments: dict[str, Any]) -> list[Any]:
        """Requires a statement that was built from the result of `select_all_columns`."""
        return [self._build_row(values) for values in self.fetch_tuples(arguments)]

    def _build_row(self, values: tuple[Any, ...]) -> Any:
        """`Manager.raw` would inspect every column again on each call."""
        field_count = len(self.field_names)
        row = self.model.from_db(connection.alias, self.field_names, values[:field_count])
        vars(row).update(zip(self.annotation_names, values[field_count:], strict=True))
        for name in self.json_field_names:
            setattr(row, name, json.loads(getattr(row, name) or "null"))
        return row


def select_all_columns(queryset: QuerySet[Any]) -> QuerySet[Any, Any]:
    if queryset.query.select_related:
        raise TypeError(f"A statement for {queryset.model.__name__} must not use select_related.")
    names = [field.attname for field in queryset.model._meta.concrete_fields]
    return queryset.values_list(*names, *queryset.query.annotation_select)


def build_statement(queryset: QuerySet[Any, Any]) -> Statement:
    fields = queryset.model._meta.concrete_fields
    return Statement(
        *queryset.query.sql_with_params(),
        model=queryset.model,
        field_names=[field.attname for field in fields],
        json_field_names=[field.attname for field in fields if isinstance(field, JSONField)],
        annotation_names=list(queryset.query.annotation_select),
    )
