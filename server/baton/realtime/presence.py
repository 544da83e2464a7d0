"""Who is viewing a thread.

Each web process stores its own sockets' viewers in PostgreSQL, and reads those of all processes.
A broadcast only prompts that read, so a lost one delays the update until the next renewal.
"""

from collections import defaultdict
from dataclasses import dataclass
from uuid import UUID, uuid4

import socketio

from baton.common.broadcast import publish_broadcast
from baton.notifications.selectors import group_viewers_by_conversation
from baton.notifications.services.presence import save_presence
from baton.realtime.database import run_in_organization
from baton.realtime.organization_queue import OrganizationQueue
from baton.realtime.serializers import ThreadViewersSerializer

PRESENCE_SAVED_TOPIC = "presence_saved"


@dataclass
class Viewer:
    org_id: str
    member_id: str
    conversation_id: UUID
    emitted_member_ids: set[UUID] | None = None


class PresenceTracker:
    def __init__(self, server: socketio.AsyncServer) -> None:
        self._server = server
        self._process_id = uuid4()
        self._viewers: dict[str, Viewer] = {}
        self._save_queue = OrganizationQueue()
        self._emit_queue = OrganizationQueue()

    def add_viewer(self, socket_id: str, viewer: Viewer) -> None:
        """A socket views one thread at a time, so this replaces its previous thread."""
        self._viewers[socket_id] = viewer
        self._save_queue.enqueue_id(viewer.org_id)

    def remove_viewer(self, socket_id: str, conversation_id: UUID | None = None) -> None:
        """With `conversation_id`, do nothing if the socket has since opened another thread."""
        viewer = self._viewers.get(socket_id)
        if viewer is not None and conversation_id in (None, viewer.conversation_id):
            del self._viewers[socket_id]
            self._save_queue.enqueue_id(viewer.org_id)

    def poll_organization(self, org_id: str) -> None:
        self._emit_queue.enqueue_id(org_id)

    def renew_presence(self) -> None:
        for viewer in self._viewers.values():
            self._save_queue.enqueue_id(viewer.org_id)

    async def save_continuously(self) -> None:
        while True:
            await self._save_viewers(await self._save_queue.dequeue_id())

    async def emit_continuously(self) -> None:
        while True:
            await self._emit_viewers(await self._emit_queue.dequeue_id())

    async def _save_viewers(self, org_id: str) -> None:
        member_ids: defaultdict[str, list[str]] = defaultdict(list)
        for viewer in self._filter_viewers(org_id).values():
            member_ids[str(viewer.conversation_id)].append(viewer.member_id)

        def save_and_publish() -> None:
            save_presence(process_id=self._process_id, viewers=member_ids)
            publish_broadcast(PRESENCE_SAVED_TOPIC, org_id=org_id)

        await run_in_organization(org_id, save_and_publish)
        self.poll_organization(org_id)

    async def _emit_viewers(self, org_id: str) -> None:
        if not self._filter_viewers(org_id):
            return
        by_conversation = await run_in_organization(org_id, group_viewers_by_conversation)
        for socket_id, viewer in self._filter_viewers(org_id).items():
            member_ids = by_conversation[viewer.conversation_id]
            if member_ids != viewer.emitted_member_ids:
                viewer.emitted_member_ids = member_ids
                payload = ThreadViewersSerializer(
                    {"conversation_id": viewer.conversation_id, "member_ids": sorted(member_ids)}
                )
                await self._server.emit("thread:viewers", payload.data, to=socket_id)

    def _filter_viewers(self, org_id: str) -> dict[str, Viewer]:
        return {
            socket_id: viewer
            for socket_id, viewer in self._viewers.items()
            if viewer.org_id == org_id
        }
