from typing import TypeVar

from django.db.models import Func, Model, QuerySet, TextField, Value

from baton.common.text_matching import build_match_condition

ModelT = TypeVar("ModelT", bound=Model)


def search_rows(rows: QuerySet[ModelT], query: str, *fields: str) -> QuerySet[ModelT]:
    """Keep the rows in which one of `fields` contains `query`, ignoring case and accents."""
    if not query:
        return rows
    text = Func(Value(" | "), *fields, function="concat_ws", output_field=TextField())
    condition = build_match_condition(query, Func(text, function="normalize_search_text"))
    # Evaluated here, because a paginator's two queries would each normalize every row.
    row_ids = list(rows.filter(condition).values_list("pk", flat=True))
    return rows.filter(pk__in=row_ids)
