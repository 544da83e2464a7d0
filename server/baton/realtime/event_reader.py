"""Reads each organization's event log in order, for the sockets of this process.

A broadcast only says that an organization has new events. A lost broadcast therefore delays them
until the next broadcast or poll, and never skips or reorders one.
"""

import asyncio
import logging
from collections.abc import Awaitable, Callable
from dataclasses import dataclass, field

from baton.events.selectors import EVENT_PAGE_SIZE, get_latest_sequence, list_next_events
from baton.realtime.database import run_in_organization
from baton.realtime.payloads import EventPayload, build_event_payloads

logger = logging.getLogger(__name__)

# A read has a fixed cost of several round trips, so under load each must serve several writes.
READ_INTERVAL_SECONDS = 0.03

EventHandler = Callable[[str, list[EventPayload]], Awaitable[None]]


@dataclass
class Subscription:
    sequence: int
    has_new_events: asyncio.Event = field(default_factory=asyncio.Event)
    socket_ids: set[str] = field(default_factory=set)
    task: asyncio.Task[None] | None = None


class EventReader:
    def __init__(self) -> None:
        self.handlers: list[EventHandler] = []
        self._subscriptions: dict[str, Subscription] = {}

    async def add_socket(self, org_id: str, socket_id: str) -> None:
        """Pass every event that `org_id` records from now on to the handlers."""
        if org_id not in self._subscriptions:
            sequence = await run_in_organization(org_id, get_latest_sequence)
            self._subscriptions.setdefault(org_id, Subscription(sequence))
        subscription = self._subscriptions[org_id]
        subscription.socket_ids.add(socket_id)
        if subscription.task is None:
            subscription.task = asyncio.create_task(self._read_continuously(org_id, subscription))
            subscription.has_new_events.set()

    def remove_socket(self, org_id: str, socket_id: str) -> None:
        subscription = self._subscriptions[org_id]
        subscription.socket_ids.discard(socket_id)
        if not subscription.socket_ids and subscription.task is not None:
            subscription.task.cancel()
            del self._subscriptions[org_id]

    def poll_organization(self, org_id: str) -> None:
        if org_id in self._subscriptions:
            self._subscriptions[org_id].has_new_events.set()

    def poll_all_organizations(self) -> None:
        for org_id in self._subscriptions:
            self.poll_organization(org_id)

    async def _read_continuously(self, org_id: str, subscription: Subscription) -> None:
        while True:
            await subscription.has_new_events.wait()
            subscription.has_new_events.clear()
            try:
                await self._dispatch_next_page(org_id, subscription)
            except Exception:
                logger.exception("Reading events failed for org_id=%s", org_id)
            await asyncio.sleep(READ_INTERVAL_SECONDS)

    async def _dispatch_next_page(self, org_id: str, subscription: Subscription) -> None:
        payloads, sequence = await run_in_organization(
            org_id, lambda: _read_page(subscription.sequence)
        )
        # If a handler fails, the next poll repeats the page. A visitor cannot detect a gap.
        for handler in self.handlers:
            await handler(org_id, payloads)
        subscription.sequence = sequence
        if len(payloads) == EVENT_PAGE_SIZE:
            subscription.has_new_events.set()


def _read_page(after: int) -> tuple[list[EventPayload], int]:
    """Return the next payloads and cursor. If events are missing, clients see the gap."""
    if events := list_next_events(after=after):
        return build_event_payloads(events), events[-1].sequence
    # The counter is behind the cursor if the database was restored to an earlier state.
    return [], min(after, get_latest_sequence())
