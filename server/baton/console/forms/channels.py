from typing import Any

from django import forms

from baton.console.forms.base import ConsoleForm, DescribedChoiceField, LinesField, MultilineField
from baton.conversations.choices import Mode
from baton.webchat.models import MAX_GREETING_LENGTH

MODE_DESCRIPTIONS = {
    Mode.TRAINING: "The assistant drafts each reply, and a person reviews it.",
    Mode.AUTOMATION: "The assistant replies when it is confident, and hands off otherwise.",
    Mode.HUMAN: "Your team writes every reply.",
}
ID_INPUT = forms.TextInput({"inputmode": "numeric", "autocomplete": "off"})
# Meta shows a token only once, so a refused form keeps what was pasted.
SECRET_INPUT = forms.PasswordInput({"autocomplete": "new-password"}, render_value=True)


class ChannelNameForm(ConsoleForm):
    label = forms.CharField(
        label="Channel name", max_length=100, help_text="Only your team sees it."
    )


class ChannelForm(ChannelNameForm):
    default_mode = DescribedChoiceField(MODE_DESCRIPTIONS, label="New conversations start in")


class WebchatForm(ChannelForm):
    allowed_sites = LinesField(
        required=False,
        rows=2,
        placeholder="shop.example.com",
        help_text="One per line. The chat opens only on these. *.example.com allows subdomains.",
    )
    greeting = MultilineField(
        required=False,
        rows=3,
        max_length=MAX_GREETING_LENGTH,
        placeholder="Hi! How can we help?",
        help_text="Leave it empty to greet visitors in their own language.",
    )
    color = forms.CharField(
        label="Colour",
        required=False,
        help_text="Leave it empty for Baton’s blue. Text on it stays readable.",
        widget=forms.TextInput({"placeholder": "#rrggbb", "autocomplete": "off"}),
    )


class WhatsAppCredentialsForm(ChannelNameForm):
    phone_number_id = forms.CharField(
        label="Phone number ID", help_text="Not the phone number itself.", widget=ID_INPUT
    )
    waba_id = forms.CharField(label="WhatsApp Business Account ID", widget=ID_INPUT)
    access_token = forms.CharField(widget=SECRET_INPUT)
    app_secret = forms.CharField(
        help_text="The token and the secret are stored encrypted.", widget=SECRET_INPUT
    )

    def __init__(self, **options: Any) -> None:
        super().__init__(**options)
        # A different id would create a second channel instead of repairing this one.
        self.fields["phone_number_id"].disabled = "phone_number_id" in self.initial
