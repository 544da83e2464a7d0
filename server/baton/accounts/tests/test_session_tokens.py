from datetime import timedelta

import pytest
from django.utils import timezone

from baton.accounts.models import SessionToken
from baton.accounts.services.session_tokens import create_session_token
from tests.clients import create_token_client
from tests.factories import UserFactory


@pytest.fixture
def user(db):
    return UserFactory()


@pytest.fixture
def token(user):
    return create_session_token(user=user)


def get_status(token):
    return create_token_client(token).get("/me/memberships").status_code


def test_token_is_stored_hashed(token):
    assert token not in str(list(SessionToken.objects.values()))


def test_sign_out_revokes_token(token):
    create_token_client(token).post("/auth/sign-out")

    assert get_status(token) == 401


def test_sign_out_keeps_other_devices_signed_in(user, token):
    create_token_client(create_session_token(user=user)).post("/auth/sign-out")

    assert get_status(token) == 200


def test_token_expires_after_thirty_idle_days(token, time_machine):
    time_machine.move_to(timezone.now() + timedelta(days=30, minutes=1))

    assert get_status(token) == 401


def test_use_restarts_idle_timeout(token, time_machine):
    time_machine.move_to(timezone.now() + timedelta(days=29))
    get_status(token)

    time_machine.shift(timedelta(days=29))

    assert get_status(token) == 200
