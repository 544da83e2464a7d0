from baton.whatsapp.template_rendering import (
    build_send_components,
    list_template_variables,
    render_template_preview,
)
from baton.whatsapp.tests.factories import MessageTemplateFactory

COMPONENTS = [
    {"type": "HEADER", "format": "TEXT", "text": "Order {{1}}", "example": {"header_text": ["7"]}},
    {"type": "BODY", "text": "{{2}}, {{1}}!", "example": {"body_text": [["Eva", "Hi"]]}},
    {
        "type": "BUTTONS",
        "buttons": [
            {"type": "QUICK_REPLY", "text": "Thanks"},
            {"type": "URL", "text": "Track", "url": "https://example.com/{{1}}"},
        ],
    },
]
VALUES = {"header_1": "7", "body_1": "Eva", "body_2": "Hi", "button_1_1": "abc"}


def test_variables_are_numbered_per_section(organization):
    variables = list_template_variables(MessageTemplateFactory(components=COMPONENTS))

    examples = {variable.key: variable.example for variable in variables}
    assert examples == {"header_1": "7", "body_1": "Eva", "body_2": "Hi", "button_1_1": ""}


def test_preview_inserts_values_as_text(organization):
    template = MessageTemplateFactory(components=COMPONENTS)

    preview = render_template_preview(template, {"body_1": r"\1", "body_2": "{{1}}"})

    assert preview.text == "Order {{1}}\n\n{{1}}, \\1!"


def test_positional_values_are_sent_in_numeric_order(organization):
    _, body, _ = build_send_components(MessageTemplateFactory(components=COMPONENTS), VALUES)

    assert [parameter["text"] for parameter in body["parameters"]] == ["Eva", "Hi"]


def test_url_value_is_sent_with_index_of_its_button(organization):
    _, _, button = build_send_components(MessageTemplateFactory(components=COMPONENTS), VALUES)

    assert (button["sub_type"], button["index"]) == ("url", "1")


def test_named_value_is_sent_with_its_name(organization):
    template = MessageTemplateFactory(components=[{"type": "BODY", "text": "{{order_no}}"}])

    [body] = build_send_components(template, {"body_order_no": "7"})

    assert body["parameters"] == [{"type": "text", "text": "7", "parameter_name": "order_no"}]
