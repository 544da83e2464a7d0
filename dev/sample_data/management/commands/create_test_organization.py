import json
import secrets
from typing import Any

from django.core.management.base import BaseCommand, CommandParser

from baton.organizations.models import Role
from dev.sample_data.logins import PASSWORD
from dev.sample_data.organizations import create_sample_organization
from dev.sample_data.whatsapp.accounts import Account

DISPLAY_NAMES = {Role.ADMIN: "Olga Ruiz", Role.SUPERVISOR: "Ana Morales", Role.AGENT: "Dan Kim"}


class Command(BaseCommand):
    help = "Create an empty organization with one member per role, and print its logins as JSON."
    requires_system_checks = []

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("--agent-email", help="Make this existing user the agent.")
        parser.add_argument("--count", type=int, default=1, help="Create this many, one a line.")

    def handle(self, *args: Any, agent_email: str | None, count: int, **options: Any) -> str:
        return "\n".join(json.dumps(_create_organization(agent_email)) for _ in range(count))


def _create_organization(agent_email: str | None) -> dict[str, object]:
    suffix = secrets.token_hex(4)
    emails = {role: f"{role}-{suffix}@example.com" for role in DISPLAY_NAMES}
    if agent_email:
        emails[Role.AGENT] = agent_email
    sample = create_sample_organization(
        f"Shop {suffix}", {role: (emails[role], DISPLAY_NAMES[role]) for role in emails}
    )
    account = Account(sample.whatsapp_channel.external_id)
    return {
        "org_id": str(sample.organization.id),
        "org_name": sample.organization.name,
        "password": PASSWORD,
        "emails": emails,
        "widget_key": sample.web_channel.external_id,
        "whatsapp": {
            "phone_number_id": account.phone_number_id,
            "waba_id": account.waba_id,
            "access_token": account.access_token,
            "app_secret": account.app_secret,
        },
    }
