from datetime import timedelta
from uuid import UUID

from django.db import transaction
from django.db.models import F, Func, Value
from django.utils import timezone

from baton.accounts.models import SessionToken, User
from baton.accounts.selectors import find_valid_session
from baton.common.broadcast import publish_broadcast
from baton.common.identifiers import generate_token, hash_token

TOKEN_REVOKED_TOPIC = "token_revoked"
LAST_USED_RESOLUTION = timedelta(hours=1)


def create_session_token(*, user: User, device_name: str = "") -> str:
    """Return a new token. Only its hash is stored."""
    token = generate_token()
    SessionToken.objects.create(user=user, token_hash=hash_token(token), device_name=device_name)
    User.objects.filter(id=user.id).update(last_login=timezone.now())
    return token


def authenticate_session_token(*, token: str) -> SessionToken | None:
    """Return the valid session for `token`, and restart its idle timeout."""
    session = find_valid_session(token_hash=hash_token(token))
    if session is None:
        return None
    now = timezone.now()
    if now - session.last_used_at > LAST_USED_RESOLUTION:
        SessionToken.objects.filter(id=session.id).update(last_used_at=now)
    return session


def record_organization_use(session: SessionToken, *, org_id: UUID) -> None:
    """Let the admins of `org_id` see and revoke `session`. Only the first use runs a query."""
    if org_id not in session.used_org_ids:
        SessionToken.objects.filter(id=session.id).exclude(used_org_ids__contains=[org_id]).update(
            used_org_ids=Func(F("used_org_ids"), Value(org_id), function="array_append")
        )


@transaction.atomic
def revoke_session_token(*, token_id: UUID) -> None:
    """Delete the session, and close its sockets in every web process."""
    SessionToken.objects.filter(id=token_id).delete()
    publish_broadcast(TOKEN_REVOKED_TOPIC, token_id=str(token_id))
