import pytest
from django.core.management import CommandError, call_command

from baton.whatsapp.credentials import decrypt_secret
from baton.whatsapp.tests.factories import ACCESS_TOKEN
from baton.whatsapp.tests.webhooks import build_text, post_items


@pytest.fixture(autouse=True)
def replace_secret_key(number, settings):
    settings.SECRET_KEY_FALLBACKS = [settings.SECRET_KEY]
    settings.SECRET_KEY = "next-" * 10


def test_fallback_key_keeps_number_connected(number):
    assert post_items(number, build_text("Hello")).body == "Hello"


def test_reencrypted_credentials_need_no_fallback_key(number, settings):
    call_command("reencrypt_credentials")
    settings.SECRET_KEY_FALLBACKS = []

    number.refresh_from_db()
    assert decrypt_secret(number.encrypted_access_token) == ACCESS_TOKEN


def test_command_names_channel_that_no_key_decrypts(number, settings):
    settings.SECRET_KEY_FALLBACKS = []

    with pytest.raises(CommandError, match=str(number.channel_id)):
        call_command("reencrypt_credentials")
