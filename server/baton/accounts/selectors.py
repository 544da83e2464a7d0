from django.db.models import QuerySet
from django.utils import timezone

from baton.accounts.models import TOKEN_IDLE_TIMEOUT, SessionToken


def list_valid_session_tokens() -> QuerySet[SessionToken]:
    return SessionToken.objects.filter(last_used_at__gt=timezone.now() - TOKEN_IDLE_TIMEOUT)
