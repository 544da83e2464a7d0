import pytest

from baton.accounts.services.session_tokens import create_session_token
from tests.factories import UserFactory

EMAIL = "ana@example.com"
PASSWORD = "correct horse battery"


@pytest.fixture(autouse=True)
def user(db):
    return UserFactory(email=EMAIL, password=PASSWORD)


def submit_password(client, password, email=EMAIL):
    return client.post("/auth/password", {"email": email, "password": password})


def test_correct_password_returns_token(anonymous_client):
    assert submit_password(anonymous_client, PASSWORD).json()["token"]


def test_wrong_password_is_refused(anonymous_client):
    assert submit_password(anonymous_client, "wrong").json()["code"] == "invalid_credentials"


def test_unknown_email_gets_same_response_as_wrong_password(anonymous_client):
    known = submit_password(anonymous_client, "wrong")
    unknown = submit_password(anonymous_client, "wrong", "nobody@example.com")

    assert (unknown.status_code, unknown.content) == (known.status_code, known.content)


def test_ten_failures_throttle_the_email(anonymous_client):
    for _ in range(10):
        submit_password(anonymous_client, "wrong")

    assert submit_password(anonymous_client, PASSWORD).status_code == 429


def test_successful_sign_ins_do_not_throttle_the_email(anonymous_client):
    for _ in range(10):
        submit_password(anonymous_client, PASSWORD)

    assert submit_password(anonymous_client, PASSWORD).status_code == 200


@pytest.fixture
def confirm_password(anonymous_client, user):
    headers = {"Authorization": f"Bearer {create_session_token(user=user, device_name='')}"}
    return lambda password: anonymous_client.post(
        "/auth/confirm-password", {"password": password}, headers=headers
    )


def test_confirmation_accepts_own_password(confirm_password):
    assert confirm_password(PASSWORD).status_code == 204


def test_confirmation_refuses_wrong_password_without_401(confirm_password):
    response = confirm_password("wrong")

    assert (response.status_code, response.json()["code"]) == (400, "incorrect_password")


def test_confirmation_is_throttled_after_ten_failures(confirm_password):
    for _ in range(10):
        confirm_password("wrong")

    assert confirm_password(PASSWORD).status_code == 429
