from django.contrib.auth.hashers import make_password

from baton.accounts.models import User


def normalize_email(email: str) -> str:
    return email.strip().lower()


def get_or_create_user(*, email: str) -> User:
    """Return the user with `email`. A new user has no password, and signs in by code."""
    user, _ = User.objects.get_or_create(
        email=normalize_email(email), defaults={"password": make_password(None)}
    )
    return user


def update_user_language(*, user: User, language: str) -> None:
    if user.language != language:
        User.objects.filter(id=user.id).update(language=language)
