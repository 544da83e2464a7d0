import pytest

from baton.conversations.models import Message
from baton.whatsapp.credentials import build_verify_token, encrypt_secret, is_signature_valid
from baton.whatsapp.tests.factories import BusinessNumberFactory
from baton.whatsapp.tests.webhooks import build_entry, build_text, post_entries, post_items


def request_handshake(client, verify_token):
    query = {"hub.mode": "subscribe", "hub.verify_token": verify_token, "hub.challenge": "1158"}
    return client.get("/webhooks/whatsapp", query)


def test_handshake_returns_bare_challenge(anonymous_client, number):
    response = request_handshake(anonymous_client, build_verify_token(number.channel.external_id))

    assert (response["Content-Type"], response.text) == ("text/plain", "1158")


@pytest.mark.parametrize("verify_token", ["", "100000.wrong", "é\0"])
def test_handshake_with_wrong_token_gets_403(anonymous_client, verify_token):
    assert request_handshake(anonymous_client, verify_token).status_code == 403


def test_signature_covers_raw_bytes():
    signature = "sha256=2ac59f191b478ad2a891cb81fc04b0734959733bbd43cc8717d12a7dbaa8f8bc"

    assert is_signature_valid(
        body=rb'{"text":"ol\u00e1"}', signature=signature, app_secret="test-secret"
    )


def test_unsigned_webhook_gets_403(anonymous_client):
    assert anonymous_client.post("/webhooks/whatsapp", {"entry": []}).status_code == 403


def test_wrong_signature_stores_nothing(number):
    response = post_entries(build_entry(number, messages=[build_text()]), app_secret="wrong")

    assert (response.status_code, Message.objects.count()) == (403, 0)


def test_secret_of_one_organization_cannot_write_to_another(number, other_organization):
    signer = BusinessNumberFactory(org=other_organization, app_secret="other-secret")
    entries = [build_entry(target, messages=[build_text()]) for target in (signer, number)]

    response = post_entries(*entries, app_secret="other-secret")

    assert (response.status_code, Message.objects.count()) == (200, 0)


def test_replaced_app_secret_is_refused_at_once(number):
    post_items(number, build_text(), build_text())

    number.save_changes(encrypted_app_secret=encrypt_secret("rotated"))

    assert post_entries(build_entry(number, messages=[build_text()])).status_code == 403
