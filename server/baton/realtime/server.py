import asyncio
import logging
from collections.abc import Awaitable, Callable

import socketio
from django.conf import settings

from baton.accounts.services.session_tokens import TOKEN_REVOKED_TOPIC
from baton.common.broadcast import receive_broadcasts
from baton.notifications.services.notifications import NOTIFICATIONS_SAVED_TOPIC
from baton.realtime.event_reader import EventReader
from baton.realtime.member_namespace import MemberNamespace
from baton.realtime.notification_namespace import NotificationNamespace
from baton.realtime.presence import PRESENCE_SAVED_TOPIC, PresenceTracker
from baton.realtime.receivers import EVENTS_RECORDED_TOPIC
from baton.realtime.visitor_namespace import VisitorNamespace

logger = logging.getLogger(__name__)

MAX_CLIENT_PACKET_BYTES = 10_000
RESTART_DELAY_SECONDS = 1


class RealtimeServer:
    """The Socket.IO server of one web process, with its background loops."""

    def __init__(self) -> None:
        # Any origin may connect, because a handshake authenticates by token and not by cookie.
        self.socket_server = socketio.AsyncServer(
            async_mode="asgi",
            transports=["websocket"],
            cors_allowed_origins="*",
            max_http_buffer_size=MAX_CLIENT_PACKET_BYTES,
        )
        self._event_reader = EventReader()
        self._presence = PresenceTracker(self.socket_server)
        self._members = MemberNamespace(self.socket_server, self._event_reader, self._presence)
        self._notifications = NotificationNamespace(self.socket_server)
        self._visitors = VisitorNamespace(self.socket_server, self._event_reader)
        self._tasks: list[asyncio.Task[None]] = []

    def start_loops(self) -> None:
        loops = [
            self._handle_broadcasts,
            self._recover_lost_broadcasts,
            self._notifications.emit_continuously,
            self._presence.emit_continuously,
            self._presence.save_continuously,
        ]
        self._tasks = [asyncio.create_task(_supervise_loop(loop)) for loop in loops]

    def stop_loops(self) -> None:
        for task in self._tasks:
            task.cancel()

    async def _handle_broadcasts(self) -> None:
        async for broadcast in receive_broadcasts():
            if broadcast["topic"] == EVENTS_RECORDED_TOPIC:
                self._event_reader.poll_organization(broadcast["org_id"])
            elif broadcast["topic"] == NOTIFICATIONS_SAVED_TOPIC:
                self._notifications.poll_organization(broadcast["org_id"])
            elif broadcast["topic"] == PRESENCE_SAVED_TOPIC:
                self._presence.poll_organization(broadcast["org_id"])
            elif broadcast["topic"] == TOKEN_REVOKED_TOPIC:
                await self._members.disconnect_token(broadcast["token_id"])
                await self._notifications.disconnect_token(broadcast["token_id"])

    async def _recover_lost_broadcasts(self) -> None:
        while True:
            await asyncio.sleep(settings.SOCKET_RECHECK_SECONDS)
            await self._members.disconnect_revoked_sessions()
            await self._notifications.disconnect_revoked_sessions()
            self._event_reader.poll_all_organizations()
            self._notifications.poll_all_organizations()
            self._presence.renew_presence()


def create_socket_application(*, http_application: object) -> socketio.ASGIApp:
    """Return an ASGI application that passes all but /socket.io to `http_application`."""
    server = RealtimeServer()
    return socketio.ASGIApp(
        server.socket_server,
        other_asgi_app=http_application,
        on_startup=server.start_loops,
        on_shutdown=server.stop_loops,
    )


async def _supervise_loop(loop: Callable[[], Awaitable[None]]) -> None:
    while True:
        try:
            await loop()
        except Exception:
            logger.exception("%s failed; restarting it", loop.__name__)
        await asyncio.sleep(RESTART_DELAY_SECONDS)
