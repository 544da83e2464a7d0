from collections.abc import Iterable
from typing import Any
from uuid import UUID

from django import forms

from baton.console.forms.base import ConsoleForm, DescribedChoiceField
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
