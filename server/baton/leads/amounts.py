"""Converts a typed amount of money to cents. Nothing here queries the database."""

import re
from functools import cache

from babel import Locale, UnknownLocaleError
from babel.numbers import get_currency_symbol, get_decimal_symbol
from django.core.exceptions import ValidationError

from baton.leads.models import MAX_VALUE_CENTS

MAX_TYPED_AMOUNT_LENGTH = 40

# The last group has 3 digits and a fraction at most 2, so the digits decide which separator is
# which. Babel's parse_decimal is not used: it drops every group symbol, and reads "12,50" as 1250.
AMOUNT = re.compile(
    r"""
    (?P<units> \d+ | [1-9]\d{0,2} (?P<group>[.,'\u2019\s]) (?:\d{2,3}(?P=group))* \d{3} )
    (?: (?P<decimal>[.,]) (?P<fraction>\d{1,2}) )?
    """,
    re.VERBOSE,
)


def parse_amount(text: str, *, country: str, currency: str) -> int:
    """Return the cents in `text`, as people in `country` type an amount of `currency`.

    Raises ValidationError with the code `amount_invalid`, `amount_ambiguous` or `amount_too_large`.
    """
    number = _remove_currency(text, _list_currency_symbols(country, currency))
    match = AMOUNT.fullmatch(number) if len(text) <= MAX_TYPED_AMOUNT_LENGTH else None
    if match is None or (match["group"] and match["group"] == match["decimal"]):
        raise ValidationError(f"Enter an amount in {currency}, in digits.", code="amount_invalid")

    # Where "." is the decimal symbol, "1.234" can mean about one or about a thousand.
    if match["group"] and re.sub(r"\d", "", number) == get_decimal_symbol(_get_locale(country)):
        raise ValidationError(
            "Enter the amount without a thousands separator, and with at most 2 decimals.",
            code="amount_ambiguous",
        )

    cents = int(re.sub(r"\D", "", match["units"]) + (match["fraction"] or "").ljust(2, "0"))
    if cents > MAX_VALUE_CENTS:
        raise ValidationError("Enter an amount of at most 12 digits.", code="amount_too_large")
    return cents


def _remove_currency(text: str, symbols: tuple[str, ...]) -> str:
    number = text.strip().upper()
    for symbol in symbols:
        number = number.removeprefix(symbol).removesuffix(symbol).strip()
    return number


@cache
def _list_currency_symbols(country: str, currency: str) -> tuple[str, ...]:
    """Return the code and the symbols of `currency`, longest first: MXN, MX$ and $."""
    symbols = [get_currency_symbol(currency, locale) for locale in ("en", _get_locale(country))]
    return tuple(sorted(map(str.upper, [currency, *symbols]), key=len, reverse=True))


@cache
def _get_locale(country: str) -> Locale:
    try:
        return Locale.parse(f"und_{country}")
    except UnknownLocaleError:
        # CLDR has no locale for a few territories, such as Antarctica.
        return Locale("en")
