"""Authenticates members' sockets, and finds those whose access has ended."""

from dataclasses import dataclass
from uuid import UUID

from socketio.exceptions import ConnectionRefusedError as HandshakeError

from baton.accounts.selectors import list_valid_session_tokens
from baton.accounts.services.session_tokens import (
    authenticate_session_token,
    record_organization_use,
)
from baton.organizations.context import open_system_context
from baton.organizations.errors import MembershipRequiredError
from baton.organizations.selectors import list_members, list_user_memberships
from baton.realtime.handshake import AUTHENTICATION_FAILED


@dataclass(frozen=True)
class MemberSession:
    org_id: str
    member_id: str
    user_id: str
    token_id: str


def authenticate_sessions(*, token: str, org_id: UUID | None = None) -> list[MemberSession]:
    """Return a session for each active membership, or only for `org_id`. Raises HandshakeError."""
    session_token = authenticate_session_token(token=token)
    if session_token is None:
        raise HandshakeError(AUTHENTICATION_FAILED)
    sessions = [
        MemberSession(
            str(member.org_id), str(member.id), str(member.user_id), str(session_token.id)
        )
        for member in list_user_memberships(user_id=session_token.user_id)
        if org_id in (None, member.org_id)
    ]
    if not sessions:
        raise HandshakeError(MembershipRequiredError.code)
    if org_id:
        record_organization_use(session_token, org_id=org_id)
    return sessions


def find_revoked_sessions(sessions: set[MemberSession]) -> set[MemberSession]:
    tokens = list_valid_session_tokens().filter(id__in={session.token_id for session in sessions})
    valid_ids = set(tokens.values_list("id", flat=True))
    for org_id in {session.org_id for session in sessions}:
        with open_system_context(UUID(org_id)):
            valid_ids.update(list_members().filter(active=True).values_list("id", flat=True))
    return {
        session
        for session in sessions
        if not {UUID(session.token_id), UUID(session.member_id)} <= valid_ids
    }
