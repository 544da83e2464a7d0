"""Messages from any process to every web process. Redis pub/sub may lose one."""

import asyncio
import threading
from collections.abc import AsyncIterator
from functools import partial
from typing import Any

from channels.layers import get_channel_layer
from django.db import transaction

from baton.common.circuit_breaker import redis_breaker

GROUP_NAME = "broadcast"
PUBLISH_TIMEOUT_SECONDS = 1

Broadcast = dict[str, Any]

# The channel layer holds one Redis connection per event loop. `async_to_sync` would create a loop,
# and so a connection, for every call.
_thread_state = threading.local()


def publish_broadcast(topic: str, **payload: Any) -> None:
    """Publish after commit. `payload` holds JSON types only."""
    send_broadcast = partial(_send_to_group, {"topic": topic, **payload})
    transaction.on_commit(lambda: redis_breaker.call_unless_open(send_broadcast), robust=True)


async def receive_broadcasts() -> AsyncIterator[Broadcast]:
    layer = get_channel_layer()
    channel_name = await layer.new_channel()
    await layer.group_add(GROUP_NAME, channel_name)
    while True:
        yield await layer.receive(channel_name)


def _send_to_group(broadcast: Broadcast) -> None:
    if not hasattr(_thread_state, "loop"):
        _thread_state.loop = asyncio.new_event_loop()
    sending = get_channel_layer().group_send(GROUP_NAME, broadcast)
    _thread_state.loop.run_until_complete(asyncio.wait_for(sending, PUBLISH_TIMEOUT_SECONDS))
