"""Finds the prices, numbers and links that a model wrote and that no source contains."""

import re
from collections.abc import Iterable, Iterator

from baton.assistant.text import normalize_text

UNIT_PATTERNS = {
    "$": r"(?:R|US|MX)?\$|USD|MXN|BRL|d[oó]l+ar(?:e?s)?|pesos?|reais",
    "€": r"€|EUR|euros?",
    "£": r"£|GBP",
    "₹": r"₹|INR|Rs\.?|rupees?",
    "%": r"%|percent|por ci?ento",
}
# Words with a second common meaning are left out: "one", "un", "um", "dos" and "once".
NUMBER_WORDS = {
    "2": "two dois duas",
    "3": "three tres",
    "4": "four cuatro quatro",
    "5": "five cinco",
    "6": "six seis",
    "7": "seven siete sete",
    "8": "eight ocho oito",
    "9": "nine nueve nove",
    "10": "ten diez dez",
    "12": "twelve doze",
    "14": "fourteen catorce catorze",
    "15": "fifteen quince quinze",
    "20": "twenty veinte vinte",
    "30": "thirty treinta trinta",
    "40": "forty cuarenta quarenta",
    "50": "fifty cincuenta cinquenta",
    "60": "sixty sesenta sessenta",
    "70": "seventy setenta",
    "80": "eighty ochenta oitenta",
    "90": "ninety noventa",
    "100": "hundred cien cem",
    "1000": "thousand mil",
}
VALUE_BY_WORD = {word: value for value, words in NUMBER_WORDS.items() for word in words.split()}

ANY_UNIT = "|".join(UNIT_PATTERNS.values())
FACT_PATTERN = re.compile(
    rf"""
    ^\ *\d{{1,2}}[.)]\ (?=\S)  # The marker of a numbered list states no fact.
    | (?P<link>
        (?:\b[a-z]+://|(?<![\w.+-])(?:[\w.+-]+@)?(?:[\w-]+\.)+[a-z](?=[a-z]))
        [^\s<>()]*[^\s<>().,;:!?*_~`'"]
    )
    | (?:(?<![^\W_])(?P<prefix>{ANY_UNIT})[^\S\n]?)?
        (?P<number>\d+(?:[.,:]\d+)*)
        (?:[^\S\n]?(?P<suffix>{ANY_UNIT})(?![^\W_]|\ \d))?
    | (?P<word>[^\W\d_]+)
    """,
    re.IGNORECASE | re.MULTILINE | re.VERBOSE,
)


def find_unsupported_facts(reply: str, sources: Iterable[str]) -> tuple[str, ...]:
    """Return facts as `reply` spells them. An amount needs the same unit in its source."""
    supported = {
        (value, accepted_unit)
        for source in sources
        for _, value, unit in _extract_facts(source)
        for accepted_unit in (unit, None)
    }
    facts = _extract_facts(reply)
    return tuple({text: None for text, value, unit in facts if (value, unit) not in supported})


def _extract_facts(text: str) -> Iterator[tuple[str, str, str | None]]:
    """Yield each fact's spelling, normalized value and unit."""
    for match in FACT_PATTERN.finditer(text):
        if match["link"]:
            yield match[0], re.sub(r"^(https?://)?(www\.)?|/$", "", match[0].lower()), None
        elif match["number"]:
            unit = _normalize_unit(match["prefix"] or match["suffix"] or "")
            yield match[0], _normalize_number(match["number"]), unit
        elif value := VALUE_BY_WORD.get(normalize_text(match["word"] or "")):
            yield match[0], value, None


def _normalize_number(number: str) -> str:
    """Return one spelling for 1,200.00, 1.200,00 and 1200, and another for 09:00 and 9."""
    ungrouped = re.sub(r"(?<!^0)[.,](?=\d{3}(?!\d))", "", number)
    return re.sub(r"^0(?=\d)|[.:]00$", "", ungrouped.replace(",", "."))


def _normalize_unit(text: str) -> str | None:
    for unit, pattern in UNIT_PATTERNS.items():
        if re.fullmatch(pattern, text, re.IGNORECASE):
            return unit
    return None
