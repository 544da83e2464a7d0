import secrets

from baton.conversations.models import Channel
from baton.whatsapp.graph import ListedTemplate, NumberProfile
from baton.whatsapp.services.numbers import save_number
from baton.whatsapp.services.template_sync import replace_templates
from dev.sample_data.whatsapp.accounts import PHONE_NUMBER_IDS, Account
from dev.sample_data.whatsapp.templates import TEMPLATES


def create_sample_number(organization_name: str) -> Channel:
    """Create the current organization's WhatsApp channel. The stand-in need not be running."""
    account = Account(PHONE_NUMBER_IDS.get(organization_name, f"2{secrets.randbelow(10**14):014d}"))
    number = save_number(
        label="WhatsApp",
        phone_number_id=account.phone_number_id,
        waba_id=account.waba_id,
        access_token=account.access_token,
        app_secret=account.app_secret,
        profile=NumberProfile(**account.profile),
    )
    number.save_changes(webhook_verified_at=number.created_at)
    templates = [ListedTemplate(**template) for template in TEMPLATES]
    replace_templates(channel_id=number.channel_id, templates=templates)
    return number.channel
