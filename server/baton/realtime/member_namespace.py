"""The default namespace: members receive every event of their organization."""

from collections.abc import Callable
from dataclasses import dataclass
from uuid import UUID

import socketio
from socketio.exceptions import ConnectionRefusedError as HandshakeError

from baton.accounts.selectors import list_valid_session_tokens
from baton.accounts.services.session_tokens import authenticate_session_token
from baton.organizations.context import open_system_context, open_user_context
from baton.organizations.errors import MembershipRequiredError
from baton.organizations.selectors import get_active_membership, list_members
from baton.realtime.database import run_in_thread
from baton.realtime.event_reader import EventReader
from baton.realtime.handshake import AUTHENTICATION_FAILED, parse_handshake
from baton.realtime.payloads import EventPayload
from baton.realtime.serializers import MemberHandshakeSerializer


@dataclass(frozen=True)
class MemberSession:
    org_id: str
    member_id: str
    token_id: str


class MemberNamespace:
    def __init__(self, server: socketio.AsyncServer, event_reader: EventReader) -> None:
        self._server = server
        self._event_reader = event_reader
        self.sessions: dict[str, MemberSession] = {}
        server.on("connect", self._handle_connect)
        server.on("disconnect", self._handle_disconnect)
        event_reader.handlers.append(self._emit_events)

    async def disconnect_token(self, token_id: str) -> None:
        await self._disconnect_sessions(lambda session: session.token_id == token_id)

    async def disconnect_member(self, member_id: str) -> None:
        await self._disconnect_sessions(lambda session: session.member_id == member_id)

    async def disconnect_revoked_sessions(self) -> None:
        revoked = await run_in_thread(_find_revoked_sessions, set(self.sessions.values()))
        await self._disconnect_sessions(lambda session: session in revoked)

    async def _handle_connect(self, socket_id: str, environ: object, auth: object = None) -> None:
        credentials = parse_handshake(MemberHandshakeSerializer, auth)
        session = await run_in_thread(_authenticate_member, **credentials)
        await self._event_reader.add_socket(session.org_id, socket_id)
        self.sessions[socket_id] = session
        await self._server.enter_room(socket_id, session.org_id)

    def _handle_disconnect(self, socket_id: str, reason: object = None) -> None:
        if session := self.sessions.pop(socket_id, None):
            self._event_reader.remove_socket(session.org_id, socket_id)

    async def _emit_events(self, org_id: str, payloads: list[EventPayload]) -> None:
        # Rows are read after their events, so any payload in this page may be newer than a
        # deactivation in it.
        for payload in payloads:
            if payload["resource"] == "members" and not (payload["row"] or {}).get("active"):
                await self.disconnect_member(payload["row_id"])
        for payload in payloads:
            await self._server.emit(payload["type"], payload, room=org_id)

    async def _disconnect_sessions(self, predicate: Callable[[MemberSession], bool]) -> None:
        for socket_id, session in list(self.sessions.items()):
            if predicate(session):
                await self._server.disconnect(socket_id)


def _authenticate_member(*, token: str, org_id: UUID) -> MemberSession:
    session_token = authenticate_session_token(token=token)
    if session_token is None:
        raise HandshakeError(AUTHENTICATION_FAILED)
    try:
        with open_user_context(session_token.user_id, org_id):
            member = get_active_membership(user_id=session_token.user_id)
    except MembershipRequiredError as error:
        raise HandshakeError(error.code) from None
    return MemberSession(str(org_id), str(member.id), str(session_token.id))


def _find_revoked_sessions(sessions: set[MemberSession]) -> set[MemberSession]:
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
