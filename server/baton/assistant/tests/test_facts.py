import pytest

from baton.assistant.generators.facts import find_unsupported_facts

SOURCE = (
    "Large: $1,200. Small: R$ 89,90. Returns within 14 days, two per order. Open 9:00 to 19:00. "
    "See https://shop.example/care or write to help@shop.example."
)


@pytest.mark.parametrize(
    "reply",
    [
        "The large one is $1200.00.",
        "Cuesta 1.200 pesos.",
        "Custa *R$89.90*",
        "You have fourteen days, for 2 plants.",
        "We open at 09:00 and close at 19h.",
        "See shop.example/care, or (https://shop.example/care/).",
        "Write to help@shop.example!",
        "1. Pack it\n3. Bring it, e.g. by 9 a.m.",
    ],
)
def test_restated_fact_is_supported(reply):
    assert find_unsupported_facts(reply, [SOURCE]) == ()


@pytest.mark.parametrize(
    "fact",
    [
        "$120",
        "$14",
        "€1,200",
        "R$ 8990",
        "14%",
        "30",
        "thirty",
        "19:30",
        "https://shop.example/care?coupon=1",
        "https://shop.example.test/care",
        "pay.io",
        "sales@shop.example",
    ],
)
def test_new_fact_is_unsupported(fact):
    assert find_unsupported_facts(f"It is {fact}. Yes, {fact}!", [SOURCE]) == (fact,)
