import pytest
from django.core.exceptions import ValidationError

from baton.leads.amounts import parse_amount

CURRENCY_BY_COUNTRY = {
    "AQ": "USD",
    "BR": "BRL",
    "CH": "CHF",
    "FR": "EUR",
    "IN": "INR",
    "MX": "MXN",
}


def parse_in_country(text, country):
    return parse_amount(text, country=country, currency=CURRENCY_BY_COUNTRY[country])


@pytest.mark.parametrize(
    ("text", "country", "expected_cents"),
    [
        ("1.234,50", "BR", 123_450),
        ("R$ 1.234", "BR", 123_400),
        ("12.50", "BR", 1_250),
        ("1,234.50", "MX", 123_450),
        ("$1,234 mxn", "MX", 123_400),
        ("MX$ 1234.5", "MX", 123_450),
        ("1.234,50", "MX", 123_450),
        ("1.234.567", "MX", 123_456_700),
        ("12,50", "MX", 1_250),
        ("0", "MX", 0),
        ("1\u202f234,50 €", "FR", 123_450),
        ("1'234.50", "CH", 123_450),
        ("₹12,34,567", "IN", 123_456_700),
        ("1,234", "AQ", 123_400),
    ],
)
def test_typed_amount_is_converted_to_cents(text, country, expected_cents):
    assert parse_in_country(text, country) == expected_cents


@pytest.mark.parametrize(
    ("text", "country", "expected_code"),
    [
        ("1.234", "MX", "amount_ambiguous"),
        ("1,234", "BR", "amount_ambiguous"),
        ("-5", "MX", "amount_invalid"),
        ("1e5", "MX", "amount_invalid"),
        ("NaN", "MX", "amount_invalid"),
        ("€50", "MX", "amount_invalid"),
        ("1,234,56", "MX", "amount_invalid"),
        ("1.2345", "MX", "amount_invalid"),
        ("9" * 5000, "MX", "amount_invalid"),
        ("1" + "0" * 12, "MX", "amount_too_large"),
    ],
    ids=lambda value: value[:20],
)
def test_unusable_amount_is_refused_with_its_reason(text, country, expected_code):
    with pytest.raises(ValidationError) as error:
        parse_in_country(text, country)

    assert error.value.code == expected_code
