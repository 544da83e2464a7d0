"""Cuts a long message to the part around a match. The database decides what matches."""

import re
import unicodedata
from bisect import bisect_right
from functools import lru_cache
from itertools import accumulate

SNIPPET_LENGTH = 160
LEADING_CONTEXT_LENGTH = 30
ELLIPSIS = "…"
EQUIVALENT_CHARACTERS = str.maketrans("ØŁĐ‘’“”‐", "OLD''\"\"-")
IGNORED_CATEGORIES = {"Mn", "Cf"}


def build_snippet(body: str, pattern: str) -> str:
    """`pattern` is the value of the SQL function build_search_pattern."""
    text = " ".join(body.split())
    if len(text) <= SNIPPET_LENGTH:
        return text
    match_start, match_end = _locate_match(text, pattern)
    start = max(0, match_start - LEADING_CONTEXT_LENGTH)
    end = max(match_end, start + SNIPPET_LENGTH)
    prefix = ELLIPSIS if start > 0 else ""
    suffix = ELLIPSIS if end < len(text) else ""
    return f"{prefix}{text[start:end].strip()}{suffix}"


def _locate_match(text: str, pattern: str) -> tuple[int, int]:
    """Return the match's offsets in `text`. Normalization changes lengths, so SQL's differ."""
    folded_characters = list(map(_fold_character, text))
    match = _compile_pattern(pattern).search("".join(folded_characters))
    if match is None:
        return 0, 0
    end_offsets = list(accumulate(map(len, folded_characters)))
    return bisect_right(end_offsets, match.start()), bisect_right(end_offsets, match.end())


def _compile_pattern(pattern: str) -> re.Pattern[str]:
    folded_pattern = "".join(map(_fold_character, pattern.lstrip()))
    expression = re.sub(r"(?=[0-9])", "[ ().+-]{0,3}", re.escape(folded_pattern))
    return re.compile(rf"(?<!\S){expression}" if pattern.startswith(" ") else expression)


@lru_cache(maxsize=4096)
def _fold_character(character: str) -> str:
    parts = unicodedata.normalize("NFKD", character)
    letters = (part for part in parts if unicodedata.category(part) not in IGNORED_CATEGORIES)
    return "".join(letters).upper().translate(EQUIVALENT_CHARACTERS)
