import asyncio


class OrganizationQueue:
    """A FIFO queue of organization ids that holds each id once, so a burst is handled once."""

    def __init__(self) -> None:
        self._queue: asyncio.Queue[str] = asyncio.Queue()
        self._queued_ids: set[str] = set()

    def enqueue_id(self, org_id: str) -> None:
        if org_id not in self._queued_ids:
            self._queued_ids.add(org_id)
            self._queue.put_nowait(org_id)

    async def dequeue_id(self) -> str:
        org_id = await self._queue.get()
        self._queued_ids.remove(org_id)
        return org_id
