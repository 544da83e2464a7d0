import pytest

from baton.assistant.generators.facts import find_unsupported_facts
from baton.assistant.generators.formatting import convert_markdown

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


@pytest.mark.parametrize(
    ("markdown", "expected_whatsapp", "expected_web"),
    [
        ("**R$ 89**", "*R$ 89*", "R$ 89"),
        ("*new*, ~~old~~, ***now***", "_new_, ~old~, *_now_*", "new, old, now"),
        ("**very *big* pot**", "*very _big_ pot*", "very big pot"),
        ("## Sizes\n* small\n* large", "*Sizes*\n- small\n- large", "Sizes\n- small\n- large"),
        ("[Care](https://a.example/_x_)", *["Care (https://a.example/_x_)"] * 2),
        ("5*6 or 6*3, pot_size_l",) * 3,
    ],
)
def test_markdown_is_converted_per_channel(markdown, expected_whatsapp, expected_web):
    assert convert_markdown(markdown, "whatsapp") == expected_whatsapp
    assert convert_markdown(markdown, "web") == expected_web


def test_run_of_markers_keeps_surrounding_text():
    assert convert_markdown(f"Open {'_' * 4000} today", "web").endswith(" today")
