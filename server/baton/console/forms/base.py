from collections.abc import Mapping
from typing import Any

from django import forms
from django.core.exceptions import ValidationError
from django.forms.renderers import DjangoTemplates
from django.utils.html import format_html
from django.utils.text import normalize_newlines


class ConsoleFormRenderer(DjangoTemplates):
    form_template_name = "console/parts/form.html"
    field_template_name = "console/parts/field.html"


class ConsoleForm(forms.Form):
    default_renderer = ConsoleFormRenderer

    def add_service_errors(self, error: ValidationError) -> None:
        """Attach each message to the field of the same name, or to the form if it has none."""
        if not hasattr(error, "error_dict"):
            self.add_error(None, error)
            return
        for field_name, messages in error.message_dict.items():
            for message in messages:
                self.add_error(field_name if field_name in self.fields else None, message)


class MultilineField(forms.CharField):
    """A textarea. Browsers submit each line break as CRLF, which would count twice."""

    def __init__(self, *, rows: int = 4, placeholder: str = "", **options: Any) -> None:
        widget = forms.Textarea({"rows": rows, "placeholder": placeholder})
        super().__init__(widget=widget, **options)

    def to_python(self, value: str | None) -> str | None:
        return super().to_python(normalize_newlines(value or ""))


class SearchForm(forms.Form):
    q = forms.CharField(max_length=200, required=False)


class LinesField(MultilineField):
    """Cleans to the list of its non-blank lines."""

    def prepare_value(self, value: list[str] | str | None) -> str | None:
        return "\n".join(value) if isinstance(value, list) else value

    def clean(self, value: str | None) -> list[str]:
        return [line.strip() for line in super().clean(value).split("\n") if line.strip()]


class DescribedChoiceField(forms.ChoiceField):
    """Radio buttons that show a description under each choice's label."""

    widget = forms.RadioSelect

    def __init__(self, descriptions: Mapping[Any, str], **options: Any) -> None:
        choices = [
            (choice.value, format_html("<strong>{}</strong> <small>{}</small>", choice.label, text))
            for choice, text in descriptions.items()
        ]
        super().__init__(choices=choices, **options)
