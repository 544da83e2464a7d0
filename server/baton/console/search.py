from typing import TypeVar

from django.db.models import Func, Model, QuerySet, TextField, Value

from baton.common.text_matching import build_match_condition

ModelT = TypeVar("ModelT", bound=Model)


def filter_by_text(rows: QuerySet[ModelT], query: str, *fields: str | Func) -> QuerySet[ModelT]:
    """Keep the rows in which one of `fields` contains `query`, ignoring case and accents."""
    if not query:
        return rows
    text = Func(Value(" | "), *fields, function="concat_ws", output_field=TextField())
    searchable_rows = rows.alias(search_text=Func(text, function="normalize_search_text"))
    return searchable_rows.filter(build_match_condition(query, "search_text"))
