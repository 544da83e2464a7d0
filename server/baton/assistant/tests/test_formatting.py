import pytest

from baton.assistant.generators.formatting import convert_markdown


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
