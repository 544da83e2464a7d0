from django import forms

from baton.console.forms.base import ConsoleForm, MultilineField
from baton.conversations.models import MAX_BODY_LENGTH
from baton.saved_replies.models import MAX_SHORTCUT_LENGTH, SHORTCUT_PATTERN


class SavedReplyForm(ConsoleForm):
    shortcut = forms.RegexField(
        SHORTCUT_PATTERN,
        max_length=MAX_SHORTCUT_LENGTH,
        strip=True,
        help_text="In the app, type / and this word to insert the reply.",
        error_messages={"invalid": "Use one word, without spaces or slashes."},
        widget=forms.TextInput({"autocapitalize": "none", "autocomplete": "off"}),
    )
    body = MultilineField(
        label="Reply",
        max_length=MAX_BODY_LENGTH,
        rows=6,
        help_text="{name} and {first_name} become the customer’s name.",
    )
