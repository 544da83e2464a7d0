import pytest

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
