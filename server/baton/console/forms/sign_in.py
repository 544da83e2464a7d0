from django import forms

from baton.console.forms.base import ConsoleForm


class EmailForm(ConsoleForm):
    email = forms.EmailField(
        label="Work e-mail",
        max_length=254,
        widget=forms.EmailInput({"autocomplete": "username", "autofocus": True}),
    )


class PasswordSignInForm(EmailForm):
    password = forms.CharField(
        max_length=1024,
        strip=False,
        widget=forms.PasswordInput({"autocomplete": "current-password"}),
    )


class CodeSignInForm(ConsoleForm):
    code = forms.RegexField(
        r"^[0-9]{6}$",
        label="6-digit code",
        strip=True,
        error_messages={"invalid": "Enter the 6 digits from the e-mail."},
        widget=forms.TextInput(
            {"autocomplete": "one-time-code", "autofocus": True, "inputmode": "numeric"}
        ),
    )
