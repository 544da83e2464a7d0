"""The web process: Socket.IO on the event loop, and Django's WSGI handler on a thread pool."""

import gc
from concurrent.futures import ThreadPoolExecutor
from typing import cast

from a2wsgi import WSGIMiddleware
from a2wsgi.wsgi_typing import WSGIApp
from django.conf import settings
from django.db import connection
from django.urls import get_resolver

from baton.config.wsgi import application as django_application
from baton.organizations.isolation import verify_row_level_security
from baton.realtime.server import create_socket_application


def _verify_database() -> None:
    verify_row_level_security()
    connection.close()


# With --workers, uvicorn imports this module on its event loop, where Django refuses to query.
with ThreadPoolExecutor() as executor:
    executor.submit(_verify_database).result()

application = create_socket_application(
    http_application=WSGIMiddleware(cast(WSGIApp, django_application), workers=settings.WEB_THREADS)
)

# Import every view now, and exempt all that is loaded from garbage collection. A full collection
# would otherwise scan those objects while every request and socket waits.
get_resolver().resolve("/health")
gc.freeze()
