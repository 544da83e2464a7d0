import re
from datetime import timedelta
from smtplib import SMTPException
from unittest.mock import patch

import pytest
from django.core import mail
from django.utils import timezone

from baton.accounts.models import SignInCode
from baton.accounts.tasks import send_sign_in_code
from tests.factories import UserFactory

EMAIL = "ana@example.com"


@pytest.fixture(autouse=True)
def user(db):
    return UserFactory(email=EMAIL)


@pytest.fixture
def code(anonymous_client):
    return request_code(anonymous_client)


def run_worker():
    for sign_in_code in SignInCode.objects.all():
        send_sign_in_code(sign_in_code.id)


def request_code(client, email=EMAIL):
    client.post("/auth/code", {"email": email})
    run_worker()
    return re.search(r"\b\d{6}\b", mail.outbox[-1].body).group()


def verify_code(client, code, email=EMAIL):
    return client.post("/auth/verify", {"email": email, "code": code})


def build_wrong_code(code):
    return f"{(int(code) + 1) % 10**6:06d}"


def test_emailed_code_returns_token(anonymous_client, code):
    assert verify_code(anonymous_client, code).json()["token"]


def test_email_case_and_outer_spaces_are_ignored(anonymous_client):
    code = request_code(anonymous_client, " Ana@Example.COM ")

    assert verify_code(anonymous_client, code, "ANA@example.com ").status_code == 200


def test_code_works_once(anonymous_client, code):
    verify_code(anonymous_client, code)

    assert verify_code(anonymous_client, code).status_code == 401


def test_code_expires_after_ten_minutes(anonymous_client, code, time_machine):
    time_machine.move_to(timezone.now() + timedelta(minutes=10, seconds=1))

    assert verify_code(anonymous_client, code).status_code == 401


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 401)])
def test_code_allows_five_attempts(anonymous_client, code, failure_count, expected_status):
    for _ in range(failure_count):
        verify_code(anonymous_client, build_wrong_code(code))

    assert verify_code(anonymous_client, code).status_code == expected_status


def test_new_request_invalidates_earlier_code(anonymous_client, code):
    anonymous_client.post("/auth/code", {"email": EMAIL})

    assert verify_code(anonymous_client, code).status_code == 401


def test_unknown_email_gets_same_response(anonymous_client):
    known = anonymous_client.post("/auth/code", {"email": EMAIL})
    unknown = anonymous_client.post("/auth/code", {"email": "nobody@example.com"})

    assert (unknown.status_code, unknown.content) == (known.status_code, known.content)


def test_unknown_email_gets_no_code(anonymous_client):
    anonymous_client.post("/auth/code", {"email": "nobody@example.com"})

    run_worker()

    assert mail.outbox == []


def test_repeated_task_sends_one_email(code):
    run_worker()

    assert len(mail.outbox) == 1


def test_code_is_sent_again_after_smtp_failure(anonymous_client, time_machine):
    anonymous_client.post("/auth/code", {"email": EMAIL})
    failing_smtp = patch("django.core.mail.EmailMessage.send", side_effect=SMTPException)
    with failing_smtp, pytest.raises(SMTPException):
        run_worker()

    time_machine.move_to(timezone.now() + timedelta(seconds=61))
    run_worker()

    assert len(mail.outbox) == 1


def test_code_requests_are_throttled_per_email(anonymous_client):
    responses = [anonymous_client.post("/auth/code", {"email": EMAIL}) for _ in range(6)]

    assert [response.status_code for response in responses] == [204] * 5 + [429]


def test_code_requests_are_throttled_per_client_address(anonymous_client, settings):
    settings.RATE_LIMITS = {**settings.RATE_LIMITS, "sign_in_per_address": "1/60"}
    anonymous_client.post("/auth/code", {"email": "first@example.com"})

    response = anonymous_client.post("/auth/code", {"email": "second@example.com"})

    assert response.status_code == 429


@pytest.mark.parametrize(
    ("header", "expected_subject"),
    [
        ("es-419,en;q=0.8", "Tu código de acceso a Baton"),
        ("pt-BR", "Seu código de acesso ao Baton"),
        ("pt-PT", "Seu código de acesso ao Baton"),
        ("fr", "Your Baton sign-in code"),
        ("not a language", "Your Baton sign-in code"),
    ],
)
def test_email_uses_request_language(anonymous_client, header, expected_subject):
    anonymous_client.post("/auth/code", {"email": EMAIL}, headers={"Accept-Language": header})

    run_worker()

    assert mail.outbox[-1].subject == expected_subject
