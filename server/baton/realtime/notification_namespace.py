"""The /notifications namespace: a user receives the notifications of all their organizations."""

from collections.abc import Callable
from dataclasses import dataclass
from uuid import UUID

import socketio

from baton.notifications.models import Notification
from baton.notifications.selectors import (
    get_latest_notification_sequence,
    group_notifications_by_user,
)
from baton.notifications.serializers import NotificationSerializer
from baton.realtime.database import run_in_organization, run_in_thread
from baton.realtime.handshake import parse_handshake
from baton.realtime.organization_queue import OrganizationQueue
from baton.realtime.serializers import NotificationHandshakeSerializer, SubscriptionSerializer
from baton.realtime.sessions import MemberSession, authenticate_sessions, find_revoked_sessions

NAMESPACE = "/notifications"


@dataclass
class Subscriber:
    user_id: UUID
    sessions: list[MemberSession]
    cursors: dict[str, int]
    """The last notification sequence read for this socket, by organization id."""


class NotificationNamespace:
    def __init__(self, server: socketio.AsyncServer) -> None:
        self._server = server
        self._subscribers: dict[str, Subscriber] = {}
        self._emit_queue = OrganizationQueue()
        server.on("connect", self._handle_connect, namespace=NAMESPACE)
        server.on("disconnect", self._handle_disconnect, namespace=NAMESPACE)

    def poll_organization(self, org_id: str) -> None:
        self._emit_queue.enqueue_id(org_id)

    def poll_all_organizations(self) -> None:
        for session in self._collect_sessions():
            self.poll_organization(session.org_id)

    async def emit_continuously(self) -> None:
        while True:
            await self._emit_notifications(await self._emit_queue.dequeue_id())

    async def disconnect_token(self, token_id: str) -> None:
        await self._disconnect_subscribers(lambda session: session.token_id == token_id)

    async def disconnect_revoked_sessions(self) -> None:
        """A user who is still a member of another organization can connect again."""
        revoked = await run_in_thread(find_revoked_sessions, self._collect_sessions())
        await self._disconnect_subscribers(lambda session: session in revoked)

    async def _handle_connect(self, socket_id: str, environ: object, auth: object = None) -> None:
        handshake = parse_handshake(NotificationHandshakeSerializer, auth)
        sessions = await run_in_thread(authenticate_sessions, token=handshake["token"])
        subscriber = Subscriber(UUID(sessions[0].user_id), sessions, cursors={})
        for org_id in (session.org_id for session in sessions):
            latest = await run_in_organization(org_id, get_latest_notification_sequence)
            subscriber.cursors[org_id] = min(latest, handshake["cursors"].get(org_id, latest))

        subscription = SubscriptionSerializer(subscriber).data
        await self._server.emit("subscribed", subscription, to=socket_id, namespace=NAMESPACE)
        self._subscribers[socket_id] = subscriber
        for org_id in subscriber.cursors:
            self.poll_organization(org_id)

    def _handle_disconnect(self, socket_id: str, reason: object = None) -> None:
        self._subscribers.pop(socket_id, None)

    async def _emit_notifications(self, org_id: str) -> None:
        subscribers = {
            socket_id: subscriber
            for socket_id, subscriber in self._subscribers.items()
            if org_id in subscriber.cursors
        }
        if not subscribers:
            return
        after = min(subscriber.cursors[org_id] for subscriber in subscribers.values())
        by_user, until = await run_in_organization(org_id, lambda: _read_notifications(after))

        socket_ids: dict[Notification, list[str]] = {}
        for socket_id, subscriber in subscribers.items():
            for notification in by_user.get(subscriber.user_id, []):
                if notification.sequence > subscriber.cursors[org_id]:
                    socket_ids.setdefault(notification, []).append(socket_id)
            subscriber.cursors[org_id] = until
        for notification in sorted(socket_ids, key=lambda item: item.sequence):
            payload = NotificationSerializer(notification).data
            await self._server.emit(
                "notification", payload, to=socket_ids[notification], namespace=NAMESPACE
            )

    def _collect_sessions(self) -> set[MemberSession]:
        subscribers = self._subscribers.values()
        return {session for subscriber in subscribers for session in subscriber.sessions}

    async def _disconnect_subscribers(self, predicate: Callable[[MemberSession], bool]) -> None:
        for socket_id, subscriber in list(self._subscribers.items()):
            if any(map(predicate, subscriber.sessions)):
                await self._server.disconnect(socket_id, namespace=NAMESPACE)


def _read_notifications(after: int) -> tuple[dict[UUID, list[Notification]], int]:
    until = get_latest_notification_sequence()
    return (group_notifications_by_user(after=after, until=until) if until > after else {}), until
