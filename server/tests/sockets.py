"""Fixtures that serve Socket.IO on a loopback port. Their tests need `transaction=True`."""

import socket
import threading
from contextlib import contextmanager

import pytest
import socketio
import uvicorn

from baton.realtime.server import create_socket_application
from tests.concurrency import wait_until


class SocketClient:
    def __init__(self, url, auth, namespace):
        self.events = []
        self.refusal = None
        self.namespace = namespace
        self.client = socketio.Client(reconnection=False)
        self.client.on("*", lambda name, data: self.events.append((name, data)), namespace)
        self.client.on("connect_error", self._record_refusal, namespace)
        self.client.connect(
            url, auth=auth, transports=["websocket"], namespaces=[namespace], wait=False
        )
        wait_until(lambda: self.is_connected or self.refusal)

    @property
    def is_connected(self):
        return self.namespace in self.client.namespaces

    def list_payloads(self, event_name):
        return [data for name, data in self.events if name == event_name]

    def wait_for_event(self, event_name):
        return wait_until(lambda: self.list_payloads(event_name))[0]

    def _record_refusal(self, error):
        self.refusal = error["message"]


@contextmanager
def serve_sockets():
    application = create_socket_application(http_application=None)
    server = uvicorn.Server(uvicorn.Config(application, log_config=None, loop="asyncio"))
    with socket.create_server(("127.0.0.1", 0)) as listener:
        thread = threading.Thread(target=server.run, args=([listener],))
        thread.start()
        wait_until(lambda: server.started)
        yield f"http://127.0.0.1:{listener.getsockname()[1]}"
        server.should_exit = True
        thread.join()


@pytest.fixture
def socket_url(settings):
    settings.SOCKET_RECHECK_SECONDS = 0.5
    with serve_sockets() as url:
        yield url


@pytest.fixture
def connect_socket(socket_url):
    """Stopping the server closes the clients."""
    return lambda auth, namespace="/": SocketClient(socket_url, auth, namespace)
