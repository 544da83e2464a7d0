import secrets
from datetime import timedelta
from uuid import UUID

from django.core.mail import send_mail
from django.db import transaction
from django.template.loader import render_to_string
from django.utils import timezone, translation
from django.utils.crypto import constant_time_compare, salted_hmac
from django.utils.translation import gettext

from baton.accounts.errors import InvalidCredentialsError
from baton.accounts.models import CODE_LIFETIME, SignInCode, User
from baton.accounts.services.users import normalize_email
from baton.common.after_commit import enqueue_task
from baton.common.rate_limits import consume_rate_limit, reset_rate_limit

MAX_ATTEMPT_COUNT = 5
SEND_RETRY_DELAY = timedelta(minutes=1)


def request_sign_in_code(*, email: str, language: str, client_address: str) -> None:
    """Invalidate any earlier code for `email`, and schedule a new one."""
    email = normalize_email(email)
    consume_rate_limit(scope="sign_in_per_address", key=client_address)
    consume_rate_limit(scope="code_per_email", key=email)
    now = timezone.now()
    sign_in_code, _ = SignInCode.objects.update_or_create(
        email=email,
        defaults={
            "language": language,
            "code_hash": "",
            "attempt_count": 0,
            "expires_at": now + CODE_LIFETIME,
            "send_due_at": now,
        },
    )
    enqueue_task("baton.accounts.tasks.send_sign_in_code", sign_in_code.id)


def send_sign_in_code(*, sign_in_code_id: UUID) -> None:
    """Generate and e-mail a due code. If SMTP fails, it is due again after SEND_RETRY_DELAY."""
    now = timezone.now()
    due_codes = SignInCode.objects.filter(id=sign_in_code_id, send_due_at__lte=now)
    sign_in_code = due_codes.first()
    if sign_in_code is None:
        return
    email = sign_in_code.email
    if sign_in_code.expires_at <= now or not User.objects.filter(email=email).exists():
        due_codes.update(send_due_at=None)
        return

    code = f"{secrets.randbelow(10**6):06d}"
    code_hash = _hash_code(email, code)
    # The conditional update lets only one of two concurrent workers continue.
    if not due_codes.update(code_hash=code_hash, send_due_at=now + SEND_RETRY_DELAY):
        return
    with translation.override(sign_in_code.language):
        send_mail(
            subject=gettext("Your Baton sign-in code"),
            message=render_to_string("accounts/sign_in_code.txt", {"code": code}),
            from_email=None,
            recipient_list=[email],
        )
    SignInCode.objects.filter(id=sign_in_code_id, code_hash=code_hash).update(send_due_at=None)


def verify_sign_in_code(*, email: str, code: str, client_address: str) -> User:
    """Return the user. Call outside a transaction, so that a failed attempt stays counted."""
    email = normalize_email(email)
    consume_rate_limit(scope="sign_in_per_address", key=client_address)
    if not _consume_code(email, code):
        raise InvalidCredentialsError("The code is incorrect, expired or already used.")
    reset_rate_limit(scope="code_per_email", key=email)
    return User.objects.get(email=email)


@transaction.atomic
def _consume_code(email: str, code: str) -> bool:
    sign_in_code = (
        SignInCode.objects.select_for_update()
        .filter(email=email, expires_at__gt=timezone.now(), attempt_count__lt=MAX_ATTEMPT_COUNT)
        .first()
    )
    if sign_in_code is None:
        return False
    if constant_time_compare(sign_in_code.code_hash, _hash_code(email, code)):
        sign_in_code.delete()
        return True
    sign_in_code.attempt_count += 1
    sign_in_code.save(update_fields=["attempt_count"])
    return False


def _hash_code(email: str, code: str) -> str:
    return salted_hmac("sign_in_code", f"{email}:{code}", algorithm="sha256").hexdigest()
