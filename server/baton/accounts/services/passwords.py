from django.contrib.auth import authenticate

from baton.accounts.errors import InvalidCredentialsError
from baton.accounts.models import User
from baton.accounts.services.users import normalize_email
from baton.common.rate_limits import consume_rate_limit, reset_rate_limit


def verify_password(*, email: str, password: str, client_address: str) -> User:
    """Return the user. Call outside a transaction, so that a failed attempt stays counted."""
    email = normalize_email(email)
    consume_rate_limit(scope="sign_in_per_address", key=client_address)
    consume_rate_limit(scope="password_per_email", key=email)
    user = authenticate(username=email, password=password)
    if user is None:
        raise InvalidCredentialsError("The email or password is incorrect.")
    reset_rate_limit(scope="password_per_email", key=email)
    return user
