from uuid import UUID

from django.db.models import QuerySet
from django.utils import timezone

from baton.accounts.models import TOKEN_IDLE_TIMEOUT, SessionToken


def list_valid_session_tokens() -> QuerySet[SessionToken]:
    return SessionToken.objects.filter(last_used_at__gt=timezone.now() - TOKEN_IDLE_TIMEOUT)


def list_user_sessions(*, user_id: UUID) -> QuerySet[SessionToken]:
    return list_valid_session_tokens().filter(user_id=user_id).order_by("-last_used_at")
