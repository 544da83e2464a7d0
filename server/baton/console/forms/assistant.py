from django import forms

from baton.assistant.models import MAX_INSTRUCTIONS_LENGTH, MAX_REPLY_LIMIT
from baton.assistant.text import MAX_QUESTION_LENGTH
from baton.console.forms.base import ConsoleForm, MultilineField
from baton.conversations.models import MAX_BODY_LENGTH


class AssistantSettingsForm(ConsoleForm):
    instructions = MultilineField(
        required=False,
        max_length=MAX_INSTRUCTIONS_LENGTH,
        placeholder="Be warm and brief. Never promise a delivery date.",
        help_text="Tone and rules for a language model. The built-in generator does not use them.",
    )
    fallback_reply = MultilineField(
        max_length=MAX_BODY_LENGTH,
        rows=3,
        help_text=(
            "For when there is no confident answer. Automation sends it, then hands off. "
            "Until you reword it, it is sent in your organization’s language."
        ),
    )
    reply_limit = forms.IntegerField(
        min_value=1,
        max_value=MAX_REPLY_LIMIT,
        help_text="Automatic replies per conversation in 24 hours, before a person takes over.",
    )


class QuestionForm(ConsoleForm):
    question = forms.CharField(
        label="A customer asks",
        max_length=MAX_QUESTION_LENGTH,
        widget=forms.TextInput({"autocomplete": "off", "autofocus": True}),
    )
