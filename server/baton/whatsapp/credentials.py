"""Channel secrets, encrypted under a key that is derived from SECRET_KEY."""

import hashlib
import hmac
from base64 import urlsafe_b64encode

from cryptography.fernet import Fernet, InvalidToken, MultiFernet
from django.conf import settings
from django.core.signing import BadSignature, Signer
from django.utils.crypto import constant_time_compare, salted_hmac

VERIFY_TOKEN_SALT = "baton.whatsapp.verify_token"


def encrypt_secret(secret: str) -> str:
    return _create_cipher().encrypt(secret.encode()).decode()


def decrypt_secret(ciphertext: str) -> str | None:
    """Return None if neither SECRET_KEY nor a fallback key decrypts `ciphertext`."""
    try:
        return _create_cipher().decrypt(ciphertext).decode()
    except InvalidToken:
        return None


def is_signature_valid(*, body: bytes, signature: str, app_secret: str | None) -> bool:
    if not app_secret:
        return False
    digest = hmac.new(app_secret.encode(), body, hashlib.sha256).hexdigest()
    return constant_time_compare(signature, f"sha256={digest}")


def build_verify_token(phone_number_id: str) -> str:
    """Return the token that an admin enters at Meta beside the webhook's URL."""
    return Signer(salt=VERIFY_TOKEN_SALT, sep=".").sign(phone_number_id)


def parse_verify_token(token: str) -> str | None:
    """Return the token's `phone_number_id`, or None if this server did not issue the token."""
    try:
        return Signer(salt=VERIFY_TOKEN_SALT, sep=".").unsign(token)
    except BadSignature:
        return None


def _create_cipher() -> MultiFernet:
    secret_keys = [settings.SECRET_KEY, *settings.SECRET_KEY_FALLBACKS]
    return MultiFernet(Fernet(_derive_key(secret_key)) for secret_key in secret_keys)


def _derive_key(secret_key: str | bytes) -> bytes:
    key = salted_hmac("baton.whatsapp.credentials", "encryption", secret_key, algorithm="sha256")
    return urlsafe_b64encode(key.digest())
