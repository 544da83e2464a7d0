from typing import Any

from django.core.management.base import BaseCommand
from django.db import transaction

from baton.accounts.models import User
from baton.organizations.models import Role
from dev.sample_data.bike_shop import seed_bike_shop
from dev.sample_data.logins import LOGINS, PASSWORD
from dev.sample_data.organizations import create_sample_organization
from dev.sample_data.plant_shop import seed_plant_shop

UNINVITED_EMAIL = "guest@example.com"


class Command(BaseCommand):
    help = "Create the sample organizations unless they exist, and print the test logins."
    requires_system_checks = []

    def handle(self, *args: Any, **options: Any) -> str:
        if not User.objects.filter(email=UNINVITED_EMAIL).exists():
            seed_database()
        lines = [f"  {email:<19}{description}" for email, description in LOGINS.items()]
        return "\n".join([f"Test logins (password: {PASSWORD})\n", *lines])


@transaction.atomic
def seed_database() -> None:
    seed_plant_shop()
    seed_bike_shop()
    create_sample_organization("Estudio Sol", {Role.ADMIN: ("new@example.com", "Noa Vidal")})
    uninvited_user = User(email=UNINVITED_EMAIL)
    uninvited_user.set_password(PASSWORD)
    uninvited_user.save()
