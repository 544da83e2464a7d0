"""Substring matching that ignores case, accents and phone punctuation. See migrations/sql/."""

from django.db.models import Func, Q, TextField, Value
from django.db.models.functions import StrIndex
from django.db.models.lookups import GreaterThan


def build_match_condition(query: str, text: str | Func) -> Q:
    """Match rows where `text`, a column or expression of normalized text, contains `query`.

    A query of one or two characters matches the start of a word. The condition uses no index.
    """
    pattern = Func(Value(query), function="build_search_pattern", output_field=TextField())
    return Q(GreaterThan(StrIndex(text, pattern), 0))
