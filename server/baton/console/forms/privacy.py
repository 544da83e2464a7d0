from django import forms

from baton.console.forms.base import ConsoleForm


class ErasureForm(ConsoleForm):
    is_confirmed = forms.BooleanField(
        label="I understand that this cannot be undone.",
        error_messages={"required": "Tick the box to erase this customer."},
    )
