from datetime import datetime
from functools import cache
from uuid import UUID

from django.db.models import Expression, F, QuerySet
from django.utils import timezone

from baton.accounts.models import TOKEN_IDLE_TIMEOUT, SessionToken
from baton.common.database.statements import (
    Placeholder,
    Statement,
    build_statement,
    select_all_columns,
)


def get_idle_cutoff() -> datetime:
    """Return the time after which a valid session was last used."""
    return timezone.now() - TOKEN_IDLE_TIMEOUT


def find_valid_session(*, token_hash: str) -> SessionToken | None:
    arguments = {"token_hash": token_hash, "idle_cutoff": get_idle_cutoff()}
    sessions = _build_session_statement().fetch_rows(arguments)
    return sessions[0] if sessions else None


def list_valid_session_tokens() -> QuerySet[SessionToken]:
    return _filter_valid_sessions(get_idle_cutoff())


def list_user_sessions(*, user_id: UUID) -> QuerySet[SessionToken]:
    return list_valid_session_tokens().filter(user_id=user_id).order_by("-last_used_at")


def _filter_valid_sessions(idle_cutoff: datetime | Expression) -> QuerySet[SessionToken]:
    return SessionToken.objects.filter(last_used_at__gt=idle_cutoff)


@cache
def _build_session_statement() -> Statement:
    """Every request runs this query before it has the organization that `compile_query` needs."""
    sessions = (
        _filter_valid_sessions(Placeholder("idle_cutoff").build_expression())
        .filter(token_hash=Placeholder("token_hash").build_expression())
        .annotate(user_language=F("user__language"))  # type: ignore[no-redef]  # The model declares it.
    )
    return build_statement(select_all_columns(sessions))
