"""Reads a template's variables, and fills them in for people and for the Graph API."""

import re
from collections.abc import Mapping
from dataclasses import dataclass
from typing import Any

from django.core.exceptions import ValidationError
from django.utils.translation import gettext

from baton.whatsapp.models import MessageTemplate

PLACEHOLDER_PATTERN = re.compile(r"\{\{(\w+)\}\}")
FORBIDDEN_WHITESPACE_PATTERN = re.compile(r"[\r\n\t]| {5}")
MAX_LENGTH_BY_SECTION = {"header": 60, "body": 1024}
SUPPORTED_COMPONENT_TYPES = {"HEADER", "BODY", "FOOTER", "BUTTONS"}
SUPPORTED_HEADER_FORMATS = {"TEXT", "IMAGE"}
SUPPORTED_BUTTON_TYPES = {"QUICK_REPLY", "URL", "PHONE_NUMBER"}

Values = Mapping[str, str]


@dataclass(frozen=True)
class TemplateVariable:
    section: str
    """`header`, `body`, or `button_<index>`. Each section numbers its variables separately."""
    name: str
    """`1` for `{{1}}`, and `order_no` for `{{order_no}}`."""
    example: str

    @property
    def key(self) -> str:
        """The variable's key in `values`. It is also a valid form field name."""
        return f"{self.section}_{self.name}"


@dataclass(frozen=True)
class TemplatePreview:
    header: str
    body: str
    footer: str
    buttons: list[str]

    @property
    def text(self) -> str:
        return "\n\n".join(filter(None, [self.header, self.body, self.footer]))


def is_template_supported(template: MessageTemplate) -> bool:
    return (
        {component["type"] for component in template.components} <= SUPPORTED_COMPONENT_TYPES
        and _get_component(template, "header").get("format", "TEXT") in SUPPORTED_HEADER_FORMATS
        and {button["type"] for button in _list_buttons(template)} <= SUPPORTED_BUTTON_TYPES
    )


def has_photo_header(template: MessageTemplate) -> bool:
    return _get_component(template, "header").get("format") == "IMAGE"


def list_template_variables(template: MessageTemplate) -> list[TemplateVariable]:
    variables = []
    for section in ("header", "body"):
        component = _get_component(template, section)
        examples = _read_examples(component.get("example", {}), section)
        for name in _list_placeholders(component.get("text", "")):
            variables.append(TemplateVariable(section, name, examples.get(name, "")))
    for index, button in enumerate(_list_buttons(template)):
        for name in _list_placeholders(button.get("url", "")):
            variables.append(TemplateVariable(f"button_{index}", name, example=""))
    return variables


def render_template_preview(template: MessageTemplate, values: Values) -> TemplatePreview:
    """A variable that has no value stays as its placeholder."""
    return TemplatePreview(
        header=_render_section(template, "header", values),
        body=_render_section(template, "body", values),
        footer=_render_section(template, "footer", values),
        buttons=[button.get("text", "") for button in _list_buttons(template)],
    )


def validate_template_values(template: MessageTemplate, values: Values) -> None:
    """Raise ValidationError, by variable key, for each value that Meta would refuse."""
    errors = {}
    for variable in list_template_variables(template):
        value = values.get(variable.key, "")
        max_length = MAX_LENGTH_BY_SECTION.get(variable.section)
        if not value.strip():
            errors[variable.key] = ValidationError(gettext("Enter a value."), code="required")
        elif FORBIDDEN_WHITESPACE_PATTERN.search(value):
            message = gettext("Remove line breaks, tabs and long runs of spaces.")
            errors[variable.key] = ValidationError(message, code="invalid")
        elif max_length and len(_render_section(template, variable.section, values)) > max_length:
            message = gettext("With this value, the text is over %(count)d characters.")
            errors[variable.key] = ValidationError(
                message % {"count": max_length}, code="max_length"
            )
    if errors:
        raise ValidationError(errors)


def build_send_components(template: MessageTemplate, values: Values) -> list[dict[str, Any]]:
    """Return the text `components` of the Graph API's send call."""
    components: dict[str, dict[str, Any]] = {}
    for variable in list_template_variables(template):
        parameter = {"type": "text", "text": values[variable.key]}
        if not variable.name.isdecimal():
            parameter["parameter_name"] = variable.name
        component = components.setdefault(variable.section, _build_component(variable.section))
        component["parameters"].append(parameter)
    return list(components.values())


def _build_component(section: str) -> dict[str, Any]:
    component_type, _, button_index = section.partition("_")
    button_fields = {"sub_type": "url", "index": button_index} if button_index else {}
    return {"type": component_type, **button_fields, "parameters": []}


def _get_component(template: MessageTemplate, section: str) -> dict[str, Any]:
    return next((item for item in template.components if item["type"] == section.upper()), {})


def _list_buttons(template: MessageTemplate) -> list[dict[str, Any]]:
    return list(_get_component(template, "buttons").get("buttons", []))


def _list_placeholders(text: str) -> list[str]:
    """Positional parameters are sent in numeric order, whatever their order in `text`."""
    names = list(dict.fromkeys(PLACEHOLDER_PATTERN.findall(text)))
    return sorted(names, key=int) if all(map(str.isdecimal, names)) else names


def _read_examples(example: dict[str, Any], section: str) -> dict[str, str]:
    if named_examples := example.get(f"{section}_text_named_params"):
        return {item["param_name"]: item["example"] for item in named_examples}
    examples = example.get(f"{section}_text", [])
    # The body has a list of sample rows, and the header has one flat row.
    row = examples[0] if section == "body" and examples else examples
    return {str(position): value for position, value in enumerate(row, start=1)}


def _render_section(template: MessageTemplate, section: str, values: Values) -> str:
    text = _get_component(template, section).get("text", "")
    return PLACEHOLDER_PATTERN.sub(
        lambda match: values.get(f"{section}_{match[1]}") or match[0], text
    )
