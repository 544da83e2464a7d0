from datetime import timedelta
from typing import ClassVar, Self

from django.conf import settings
from django.contrib.auth.base_user import AbstractBaseUser, BaseUserManager
from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.db.models.functions import Lower
from django.utils import timezone

from baton.common.identifiers import generate_id

MAX_LANGUAGE_LENGTH = 16
CODE_LIFETIME = timedelta(minutes=10)
TOKEN_IDLE_TIMEOUT = timedelta(days=30)


class User(AbstractBaseUser):
    id = models.UUIDField(primary_key=True, default=generate_id)
    email = models.EmailField(unique=True)
    language = models.CharField(
        max_length=MAX_LANGUAGE_LENGTH, blank=True, help_text="Blank until the user opens the app"
    )
    created_at = models.DateTimeField(default=timezone.now)

    objects: ClassVar[BaseUserManager[Self]] = BaseUserManager()

    USERNAME_FIELD = "email"

    class Meta:
        constraints = [
            models.CheckConstraint(
                condition=models.Q(email=Lower("email")), name="user_email_is_lowercase"
            )
        ]


class SessionToken(models.Model):
    """One device's session."""

    id = models.UUIDField(primary_key=True, default=generate_id)
    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="session_tokens")
    token_hash = models.CharField(max_length=64, unique=True)
    device_name = models.CharField(max_length=100, blank=True)
    created_at = models.DateTimeField(default=timezone.now)
    last_used_at = models.DateTimeField(default=timezone.now)
    used_org_ids = ArrayField(
        models.UUIDField(), default=list, help_text="The organizations that it has opened"
    )

    user_language: str
    """Set by `find_valid_session`, so that a request need not load the user."""

    def __str__(self) -> str:
        return f"SessionToken {self.id}"


class SignInCode(models.Model):
    """The latest code request for an e-mail address.

    A row is written whether or not the address has an account, so both requests take equally long.
    The worker generates the code, so that it never passes through Redis.
    """

    id = models.UUIDField(primary_key=True, default=generate_id)
    email = models.EmailField(unique=True)
    language = models.CharField(max_length=MAX_LANGUAGE_LENGTH, default=settings.LANGUAGE_CODE)
    code_hash = models.CharField(max_length=64, blank=True)
    attempt_count = models.PositiveSmallIntegerField(default=0)
    expires_at = models.DateTimeField()
    send_due_at = models.DateTimeField(null=True)

    def __str__(self) -> str:
        return f"SignInCode {self.id}"
