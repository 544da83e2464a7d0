"""The /webchat namespace: a visitor receives the message events of their own conversations."""

from typing import Any

import socketio
from socketio.exceptions import ConnectionRefusedError as HandshakeError

from baton.conversations.choices import ChannelKind
from baton.conversations.models import Conversation
from baton.conversations.selectors import list_messages
from baton.customers.events import CustomerEvent
from baton.realtime.database import run_in_organization, run_in_thread
from baton.realtime.event_reader import EventReader
from baton.realtime.handshake import AUTHENTICATION_FAILED, parse_handshake
from baton.realtime.payloads import EventPayload
from baton.realtime.serializers import TokenHandshakeSerializer
from baton.webchat.models import Visitor
from baton.webchat.selectors import find_visitor
from baton.webchat.serializers import VisitorMessageSerializer

NAMESPACE = "/webchat"


class VisitorNamespace:
    def __init__(self, server: socketio.AsyncServer, event_reader: EventReader) -> None:
        self._server = server
        self._event_reader = event_reader
        self._org_ids: dict[str, str] = {}
        server.on("connect", self._handle_connect, namespace=NAMESPACE)
        server.on("disconnect", self._handle_disconnect, namespace=NAMESPACE)
        event_reader.handlers += [self._emit_events, self._disconnect_erased_customers]

    async def _handle_connect(self, socket_id: str, environ: object, auth: object = None) -> None:
        credentials = parse_handshake(TokenHandshakeSerializer, auth)
        visitor = await run_in_thread(find_visitor, **credentials)
        if visitor is None:
            raise HandshakeError(AUTHENTICATION_FAILED)
        await self._event_reader.add_socket(str(visitor.org_id), socket_id)
        self._org_ids[socket_id] = str(visitor.org_id)
        for room in (_get_room(visitor), str(visitor.customer_id)):
            await self._server.enter_room(socket_id, room, namespace=NAMESPACE)

    def _handle_disconnect(self, socket_id: str, reason: object = None) -> None:
        if org_id := self._org_ids.pop(socket_id, None):
            self._event_reader.remove_socket(org_id, socket_id)

    async def _emit_events(self, org_id: str, payloads: list[EventPayload]) -> None:
        events = [payload for payload in payloads if payload["resource"] == "messages"]
        if not events or org_id not in self._org_ids.values():
            return
        message_ids = {event["row_id"] for event in events}
        messages = await run_in_organization(org_id, lambda: _load_visitor_messages(message_ids))
        for event in events:
            if event["row_id"] in messages:
                room, row = messages[event["row_id"]]
                await self._server.emit(event["type"], {"row": row}, room=room, namespace=NAMESPACE)

    async def _disconnect_erased_customers(self, org_id: str, payloads: list[EventPayload]) -> None:
        for payload in payloads:
            if payload["type"] == CustomerEvent.DELETED:
                participants = self._server.manager.get_participants(NAMESPACE, payload["row_id"])
                for socket_id, _ in list(participants):
                    await self._server.disconnect(socket_id, namespace=NAMESPACE)


def _load_visitor_messages(message_ids: set[str]) -> dict[str, tuple[str, dict[str, Any]]]:
    """Return the room and the visitor's shape of each web chat message, by message id."""
    messages = list_messages().filter(id__in=message_ids, channel__kind=ChannelKind.WEB)
    return {
        str(message.id): (
            _get_room(message.conversation),
            VisitorMessageSerializer.serialize_row(message),
        )
        for message in messages.select_related("conversation")
    }


def _get_room(row: Visitor | Conversation) -> str:
    return f"{row.channel_id}:{row.customer_id}"
