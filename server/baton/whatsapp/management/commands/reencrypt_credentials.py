from typing import Any

from django.core.management import BaseCommand, CommandError

from baton.organizations.context import open_system_context
from baton.organizations.selectors import list_organization_ids
from baton.whatsapp.credentials import decrypt_secret, encrypt_secret
from baton.whatsapp.models import BusinessNumber


class Command(BaseCommand):
    help = "Encrypt all WhatsApp credentials under SECRET_KEY, so that no fallback key is needed."

    def handle(self, *args: Any, **options: Any) -> None:
        failed_channel_ids = []
        for org_id in list_organization_ids():
            with open_system_context(org_id):
                for number in BusinessNumber.objects.lock_rows():
                    if not _reencrypt_number(number):
                        failed_channel_ids.append(str(number.channel_id))
        if failed_channel_ids:
            raise CommandError(
                "No key in SECRET_KEY or SECRET_KEY_FALLBACKS decrypts the credentials of "
                f"these channels: {', '.join(failed_channel_ids)}."
            )
        self.stdout.write("All WhatsApp credentials are encrypted under SECRET_KEY.")


def _reencrypt_number(number: BusinessNumber) -> bool:
    access_token = decrypt_secret(number.encrypted_access_token)
    app_secret = decrypt_secret(number.encrypted_app_secret)
    if access_token is None or app_secret is None:
        return False
    number.save_changes(
        encrypted_access_token=encrypt_secret(access_token),
        encrypted_app_secret=encrypt_secret(app_secret),
    )
    return True
