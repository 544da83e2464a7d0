"""The bodies that `POST /{phone_number_id}/messages` accepts."""

import re
from typing import Any, Literal, Self

from pydantic import BaseModel, Field, model_validator

from dev.sample_data.whatsapp.templates import TEMPLATES
from dev.stand_in.whatsapp.refusals import refuse_request

PLACEHOLDER_PATTERN = re.compile(r"\{\{(\w+)\}\}")


class StrictModel(BaseModel, extra="forbid", strict=True):
    pass


class Text(StrictModel):
    body: str = Field(min_length=1, max_length=4096)
    preview_url: bool = False


class Photo(StrictModel):
    id: str
    caption: str = Field("", max_length=1024)


class Parameter(StrictModel):
    type: Literal["text", "image"]
    text: str = ""
    parameter_name: str | None = None
    image: Photo | None = None


class Component(StrictModel):
    type: Literal["header", "body", "button"]
    sub_type: Literal["url"] | None = None
    index: int | str = ""
    parameters: list[Parameter]


class Template(StrictModel):
    name: str
    language: dict[Literal["code"], str]
    components: list[Component] = []


class ReadRequest(StrictModel):
    messaging_product: Literal["whatsapp"]
    status: Literal["read"]
    message_id: str = Field(pattern=r"^wamid\.")


class MessageRequest(StrictModel):
    messaging_product: Literal["whatsapp"]
    recipient_type: Literal["individual"] = "individual"
    to: str = Field("", pattern=r"^\+?[0-9]{7,15}$")
    recipient: str = Field("", pattern=r"^[A-Z]{2}\.(ENT\.)?[A-Za-z0-9]{1,128}$")
    type: Literal["text", "image", "template"]
    text: Text | None = None
    image: Photo | None = None
    template: Template | None = None
    biz_opaque_callback_data: str | None = Field(None, max_length=512)

    @model_validator(mode="after")
    def require_address_and_content(self) -> Self:
        if not self.customer or getattr(self, self.type) is None:
            raise ValueError(f"`{self.type}`, and `to` or `recipient`, are required")
        return self

    @property
    def customer(self) -> str:
        return self.to.removeprefix("+") or self.recipient


def render_message(message: MessageRequest, uploaded_media_ids: set[str]) -> str:
    """Return the text that the customer sees. Refuses unknown media and wrong template values."""
    components = message.template.components if message.template else []
    photos = [
        message.image,
        *(parameter.image for component in components for parameter in component.parameters),
    ]
    if any(photo and photo.id not in uploaded_media_ids for photo in photos):
        refuse_request(100, "image.id is not a media id of this number.")
    if message.template:
        return _render_template(message.template)
    if message.image:
        return f"[photo] {message.image.caption}"
    return message.text.body if message.text else ""


def _render_template(template: Template) -> str:
    parameters = {
        f"{component.type}{component.index}": component.parameters
        for component in template.components
    }
    lines = []
    for component in _find_approved_template(template)["components"]:
        section_parameters = parameters.pop(component["type"].lower(), [])
        if component.get("format") == "IMAGE":
            if [bool(parameter.image) for parameter in section_parameters] != [True]:
                refuse_request(132000, "The header needs one image parameter.")
            lines.append("[photo]")
        elif "text" in component:
            lines.append(_fill_placeholders(component["text"], section_parameters))
        for index, button in enumerate(component.get("buttons", [])):
            url = _fill_placeholders(button.get("url", ""), parameters.pop(f"button{index}", []))
            lines.append(f"[{button['text']}] {url}")
    if parameters:
        refuse_request(132000, f"The template has no component {', '.join(parameters)}.")
    return "\n".join(lines)


def _find_approved_template(template: Template) -> dict[str, Any]:
    key = (template.name, template.language.get("code"), "APPROVED")
    for definition in TEMPLATES:
        if (definition["name"], definition["language"], definition["status"]) == key:
            return definition
    return refuse_request(132001)


def _fill_placeholders(text: str, parameters: list[Parameter]) -> str:
    values = {
        parameter.parameter_name or str(number): parameter.text
        for number, parameter in enumerate(parameters, start=1)
    }
    if set(values) != set(PLACEHOLDER_PATTERN.findall(text)):
        refuse_request(132000)
    if any(not value or re.search(r"[\n\t]| {5}", value) for value in values.values()):
        refuse_request(132018)
    return PLACEHOLDER_PATTERN.sub(lambda match: values[match[1]], text)
