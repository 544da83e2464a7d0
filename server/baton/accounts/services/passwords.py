from django.contrib.auth import authenticate
from django.contrib.auth.password_validation import validate_password
from django.core.exceptions import ValidationError

from baton.accounts.errors import IncorrectPasswordError, InvalidCredentialsError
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


def confirm_password(*, user: User, password: str, client_address: str) -> None:
    """Check the password of a signed-in user, under the rate limits of password sign-in."""
    try:
        verify_password(email=user.email, password=password, client_address=client_address)
    except InvalidCredentialsError as error:
        raise IncorrectPasswordError("The password is incorrect.") from error


def set_password(*, user: User, password: str) -> None:
    """Raises ValidationError on `password` if AUTH_PASSWORD_VALIDATORS refuse it."""
    try:
        validate_password(password, user)
    except ValidationError as error:
        raise ValidationError({"password": error}) from None
    user.set_password(password)
    user.save(update_fields=["password"])
