from collections.abc import Iterable
from typing import Any
from uuid import UUID

from django import forms

from baton.console.forms.base import ConsoleForm, DescribedChoiceField
from baton.organizations.forms import OrganizationFieldsForm
from baton.organizations.models import Membership, Role

ROLE_DESCRIPTIONS = {
    Role.AGENT: "Answers customers, and reviews drafts in their own and unassigned conversations.",
    Role.SUPERVISOR: "Also assigns work, changes modes, and manages leads and the assistant.",
    Role.ADMIN: "Also manages members, channels, settings and customers’ data.",
}


class MemberForm(ConsoleForm):
    display_name = forms.CharField(
        label="Name", max_length=100, widget=forms.TextInput({"autocomplete": "off"})
    )
    role = DescribedChoiceField(ROLE_DESCRIPTIONS, initial=Role.AGENT)


class InvitationForm(MemberForm):
    field_order = ["display_name", "email"]

    email = forms.EmailField(
        label="Work e-mail", max_length=254, widget=forms.EmailInput({"autocomplete": "off"})
    )


class DeactivationForm(ConsoleForm):
    def __init__(self, *, successors: Iterable[Membership], **options: Any) -> None:
        super().__init__(**options)
        self.fields["successor_id"] = forms.TypedChoiceField(
            label="Give their open work to",
            coerce=UUID,
            choices=[
                (member.id, f"{member.display_name} ({member.user.email})") for member in successors
            ],
        )


class OrganizationForm(ConsoleForm, OrganizationFieldsForm):
    pass


class NewPasswordForm(ConsoleForm):
    password = forms.CharField(
        label="New password",
        max_length=1024,
        strip=False,
        help_text="At least 10 characters.",
        widget=forms.PasswordInput({"autocomplete": "new-password"}),
    )
    confirmation = forms.CharField(
        label="Repeat the password",
        strip=False,
        widget=forms.PasswordInput({"autocomplete": "new-password"}),
    )

    def clean_confirmation(self) -> str:
        confirmation: str = self.cleaned_data["confirmation"]
        if confirmation != self.data.get("password"):
            raise forms.ValidationError("The two passwords are different.")
        return confirmation
