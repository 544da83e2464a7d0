"""The default namespace: members receive every event of their organization."""

from collections.abc import Callable

import socketio

from baton.realtime.database import run_in_thread
from baton.realtime.event_reader import EventReader
from baton.realtime.handshake import parse_handshake
from baton.realtime.payloads import EventPayload
from baton.realtime.presence import PresenceTracker, Viewer
from baton.realtime.serializers import MemberHandshakeSerializer, ThreadSerializer
from baton.realtime.sessions import MemberSession, authenticate_sessions, find_revoked_sessions


class MemberNamespace:
    def __init__(
        self, server: socketio.AsyncServer, event_reader: EventReader, presence: PresenceTracker
    ) -> None:
        self._server = server
        self._event_reader = event_reader
        self._presence = presence
        self.sessions: dict[str, MemberSession] = {}
        server.on("connect", self._handle_connect)
        server.on("disconnect", self._handle_disconnect)
        server.on("thread:open", self._handle_thread_open)
        server.on("thread:close", self._handle_thread_close)
        event_reader.handlers.append(self._emit_events)

    async def disconnect_token(self, token_id: str) -> None:
        await self._disconnect_sessions(lambda session: session.token_id == token_id)

    async def disconnect_member(self, member_id: str) -> None:
        await self._disconnect_sessions(lambda session: session.member_id == member_id)

    async def disconnect_revoked_sessions(self) -> None:
        revoked = await run_in_thread(find_revoked_sessions, set(self.sessions.values()))
        await self._disconnect_sessions(lambda session: session in revoked)

    async def _handle_connect(self, socket_id: str, environ: object, auth: object = None) -> None:
        credentials = parse_handshake(MemberHandshakeSerializer, auth)
        [session] = await run_in_thread(authenticate_sessions, **credentials)
        await self._event_reader.add_socket(session.org_id, socket_id)
        self.sessions[socket_id] = session
        await self._server.enter_room(socket_id, session.org_id)

    def _handle_disconnect(self, socket_id: str, reason: object = None) -> None:
        if session := self.sessions.pop(socket_id, None):
            self._event_reader.remove_socket(session.org_id, socket_id)
            self._presence.remove_viewer(socket_id)

    def _handle_thread_open(self, socket_id: str, data: object = None) -> None:
        thread = ThreadSerializer(data=data)
        session = self.sessions.get(socket_id)
        if session is not None and thread.is_valid():
            viewer = Viewer(session.org_id, session.member_id, **thread.validated_data)
            self._presence.add_viewer(socket_id, viewer)

    def _handle_thread_close(self, socket_id: str, data: object = None) -> None:
        thread = ThreadSerializer(data=data)
        if thread.is_valid():
            self._presence.remove_viewer(socket_id, **thread.validated_data)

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
