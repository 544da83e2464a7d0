from io import BytesIO
from typing import Any
from uuid import uuid4

from django import forms
from django.core.exceptions import ValidationError
from PIL import Image, ImageOps

from baton.attachments.photos import MAX_PHOTO_BYTES, MAX_PHOTO_SIDE, MAX_SOURCE_PIXEL_COUNT
from baton.console.forms.base import ConsoleForm
from baton.customers.models import MAX_NAME_LENGTH
from baton.whatsapp.models import MessageTemplate
from baton.whatsapp.template_rendering import (
    MAX_LENGTH_BY_SECTION,
    TemplateVariable,
    has_photo_header,
    list_template_variables,
)


class TemplateValuesForm(ConsoleForm):
    """Has one field for each variable of `template`, and `photo` if its header is one."""

    client_id = forms.UUIDField(initial=uuid4, widget=forms.HiddenInput({"autocomplete": "off"}))

    def __init__(self, *, template: MessageTemplate, **options: Any) -> None:
        super().__init__(**options)
        self.variables = list_template_variables(template)
        if has_photo_header(template):
            self.fields["photo"] = forms.FileField(
                help_text="A JPEG or PNG of up to 5 MB.",
                widget=forms.FileInput({"accept": "image/jpeg,image/png"}),
            )
        for variable in self.variables:
            self.fields[variable.key] = _build_variable_field(variable)

    def clean_photo(self) -> bytes:
        """Return an upright JPEG within the limits that the app applies before it uploads."""
        upload = self.cleaned_data["photo"]
        output = BytesIO()
        try:
            image = Image.open(upload, formats=["JPEG", "PNG"])
            if upload.size > MAX_PHOTO_BYTES or image.width * image.height > MAX_SOURCE_PIXEL_COUNT:
                raise ValidationError("This photo is too large. Choose a smaller one.")
            photo = ImageOps.exif_transpose(image).convert("RGBA")
            photo.thumbnail((MAX_PHOTO_SIDE, MAX_PHOTO_SIDE))
            background = Image.new("RGB", photo.size, "white")
            background.paste(photo, mask=photo)
            background.save(output, "JPEG", quality=85)
        except (OSError, SyntaxError, ValueError, Image.DecompressionBombError) as error:
            raise ValidationError("This file could not be read as a JPEG or PNG.") from error
        return output.getvalue()

    def get_values(self) -> dict[str, str]:
        return {variable.key: self.cleaned_data[variable.key] for variable in self.variables}


class TemplateRecipientForm(TemplateValuesForm):
    phone = forms.CharField(
        label="Customer’s phone",
        max_length=40,
        help_text="Start with + and the country code for a number in another country.",
        widget=forms.TelInput({"autocomplete": "off"}),
    )
    name = forms.CharField(
        label="Customer’s name (optional)",
        max_length=MAX_NAME_LENGTH,
        required=False,
        help_text="Saved only if this is a new customer.",
        widget=forms.TextInput({"autocomplete": "off"}),
    )


def _build_variable_field(variable: TemplateVariable) -> forms.CharField:
    part = {"header": "Heading", "body": "Message"}.get(variable.section, "Button link")
    placeholder = f"For example: {variable.example}" if variable.example else ""
    return forms.CharField(
        label=f"{part} value {{{{{variable.name}}}}}",
        max_length=MAX_LENGTH_BY_SECTION["body"],
        widget=forms.TextInput({"autocomplete": "off", "placeholder": placeholder}),
    )
