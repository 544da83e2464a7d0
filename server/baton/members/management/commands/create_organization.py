from typing import Any

from django import forms
from django.conf import settings
from django.core.management.base import BaseCommand, CommandError, CommandParser
from django.db import transaction

from baton.members.services.invitations import invite_first_admin
from baton.organizations.context import open_system_context
from baton.organizations.forms import OrganizationFieldsForm
from baton.organizations.services import create_organization


class ArgumentsForm(OrganizationFieldsForm):
    admin_name = forms.CharField(max_length=100)
    admin_email = forms.EmailField(max_length=254)


class Command(BaseCommand):
    help = "Create an organization, and e-mail an invitation to its first admin."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("--name", required=True)
        parser.add_argument("--country", required=True, type=str.upper, help="such as MX")
        parser.add_argument("--time-zone", required=True, help="such as America/Mexico_City")
        parser.add_argument("--currency", required=True, type=str.upper, help="such as MXN")
        parser.add_argument(
            "--language", default=settings.LANGUAGE_CODE, type=str.lower, help="such as es or pt-BR"
        )
        parser.add_argument("--admin-name", required=True)
        parser.add_argument("--admin-email", required=True)

    def handle(self, *args: Any, **options: Any) -> None:
        fields = _parse_arguments(options)
        admin_name, admin_email = fields.pop("admin_name"), fields.pop("admin_email")
        with transaction.atomic():
            organization = create_organization(**fields)
            with open_system_context(organization.id):
                invite_first_admin(email=admin_email, display_name=admin_name)
        self.stdout.write(f"Created {organization.name}.")
        self.stdout.write(f"{admin_email} can sign in at {settings.PUBLIC_URL}/console/")


def _parse_arguments(options: dict[str, Any]) -> dict[str, Any]:
    form = ArgumentsForm(options)
    if not form.is_valid():
        lines = [f"--{name.replace('_', '-')}: {errors[0]}" for name, errors in form.errors.items()]
        raise CommandError("\n".join(lines))
    return form.cleaned_data
