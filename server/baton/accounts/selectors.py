from datetime import datetime
from uuid import UUID

from django.db.models import QuerySet
from django.utils import timezone

from baton.accounts.models import TOKEN_IDLE_TIMEOUT, SessionToken

# Every request runs this query, and compiling a queryset would take longer than executing it.
VALID_SESSION_SQL = """
    SELECT id, user_id, last_used_at, used_org_ids,
        (SELECT language FROM accounts_user WHERE id = user_id) AS user_language
    FROM accounts_sessiontoken WHERE token_hash = %s AND last_used_at > %s
"""


def get_idle_cutoff() -> datetime:
    """Return the time after which a valid session was last used."""
    return timezone.now() - TOKEN_IDLE_TIMEOUT


def find_valid_session(*, token_hash: str) -> SessionToken | None:
    sessions = SessionToken.objects.raw(VALID_SESSION_SQL, [token_hash, get_idle_cutoff()])
    return next(iter(sessions), None)


def list_valid_session_tokens() -> QuerySet[SessionToken]:
    return SessionToken.objects.filter(last_used_at__gt=get_idle_cutoff())


def list_user_sessions(*, user_id: UUID) -> QuerySet[SessionToken]:
    return list_valid_session_tokens().filter(user_id=user_id).order_by("-last_used_at")
