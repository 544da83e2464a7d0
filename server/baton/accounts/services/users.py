from uuid import UUID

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


def update_user_language(*, user_id: UUID, language: str) -> None:
    User.objects.filter(id=user_id).update(language=language)
