"""Substring matching that ignores case, accents and phone punctuation. See migrations/sql/."""

from django.db.models import Func, Q, TextField, Value
from django.db.models.functions import StrIndex
from django.db.models.lookups import GreaterThan


def build_match_condition(query: str, *field_names: str) -> Q:
    """Match rows where any of `field_names` contains `query`. The condition uses no index.

    A query of one or two characters matches the start of a word.
    """
    pattern = Func(Value(query), function="build_search_pattern", output_field=TextField())
    condition = Q()
    for field_name in field_names:
        text = Func(field_name, function="normalize_search_text", output_field=TextField())
        condition |= Q(GreaterThan(StrIndex(text, pattern), 0))
    return condition
