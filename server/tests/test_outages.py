"""Recovery from outages. A test stops or suspends only a server that it started."""

import asyncio
import os
import signal
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from pathlib import Path
from tempfile import TemporaryDirectory
from unittest.mock import Mock

import pytest
import redis
from celery import Celery
from django.db import connection
from django.utils import timezone
from psycopg_pool import ConnectionPool

from baton.common import after_commit
from baton.common.broadcast import publish_broadcast, receive_broadcasts
from baton.common.circuit_breaker import CircuitBreaker
from baton.common.database.roles import assume_login_role
from bench.faults.data_stores import create_postgres_server, create_redis_server
from bench.processes import ServiceProcess, build_worker_command
from tests.concurrency import wait_until

TASK_NAME = "baton.common.tasks.delete_expired_rate_counters"

pytestmark = pytest.mark.django_db(transaction=True)


@pytest.fixture
def redis_server(tmp_path, settings, monkeypatch):
    server = create_redis_server(tmp_path)
    layer = settings.CHANNEL_LAYERS["default"]
    settings.CHANNEL_LAYERS = {"default": layer | {"CONFIG": {"hosts": [server.url]}}}
    settings.CELERY_BROKER_URL = server.url
    with server.process, Celery(set_as_current=False) as application:
        application.config_from_object("django.conf:settings", namespace="CELERY")
        monkeypatch.setattr(after_commit, "current_app", application)
        monkeypatch.setattr(after_commit, "redis_breaker", CircuitBreaker())
        server.process.wait_until_ready(server.is_ready)
        yield server


@pytest.fixture
def worker(redis_server, tmp_path, settings):
    environment = os.environ | {
        "DJANGO_SETTINGS_MODULE": "baton.config.settings",
        "PYTHONPATH": str(settings.BASE_DIR),
        "REDIS_URL": redis_server.url,
        "TMPDIR": str(tmp_path),
    }
    with ServiceProcess("worker", build_worker_command(), tmp_path, environment) as process:
        yield process


def restart_server(server):
    server.process.stop()
    server.process.start()
    server.process.wait_until_ready(server.is_ready)


def test_worker_with_delayed_task_consumes_after_redis_restarts(redis_server, worker, settings):
    def assert_task_reaches_worker():
        after_commit.enqueue_task(TASK_NAME, eta=timezone.now() + timedelta(hours=1))
        with redis.Redis.from_url(redis_server.url) as client:
            assert "cmdstat_lpush" in client.info("commandstats")
            worker.wait_until_ready(lambda: client.llen(f"{settings.REDIS_PREFIX}:default") == 0)

    assert_task_reaches_worker()
    # Whether the worker survives depends on which of its sockets reports the outage first.
    for _ in range(3):
        restart_server(redis_server)
        assert_task_reaches_worker()


def test_broadcasts_resume_after_redis_restarts(redis_server):
    async def publish_until_received(broadcasts, topic):
        async def receive_topic():
            return await anext(item["topic"] async for item in broadcasts if item["topic"] == topic)

        receive_task = asyncio.create_task(receive_topic())
        while not receive_task.done():
            await asyncio.to_thread(publish_and_close, topic)
            await asyncio.wait([receive_task], timeout=0.1)
        return receive_task.result()

    def publish_and_close(topic):
        publish_broadcast(topic)
        connection.close()

    async def receive_across_restart():
        broadcasts = receive_broadcasts()
        await publish_until_received(broadcasts, "before")
        await asyncio.to_thread(restart_server, redis_server)
        return await publish_until_received(broadcasts, "after")

    assert asyncio.run(asyncio.wait_for(receive_across_restart(), timeout=60)) == "after"


def test_unresponsive_redis_is_skipped_after_first_timeout(redis_server, caplog):
    after_commit.enqueue_task(TASK_NAME)
    redis_server.process.send_signal(signal.SIGSTOP)

    for _ in range(10):
        after_commit.enqueue_task(TASK_NAME)
    redis_server.process.send_signal(signal.SIGCONT)

    assert sum("on_commit" in message for message in caplog.messages) == 1


def test_quick_failure_leaves_circuit_closed():
    breaker, function = CircuitBreaker(), Mock(side_effect=[ConnectionRefusedError, None])
    with pytest.raises(ConnectionRefusedError):
        breaker.call_unless_open(function)

    breaker.call_unless_open(function)

    assert function.call_count == 2


def test_first_query_succeeds_after_every_pooled_connection_is_terminated():
    connection.close()
    pool = connection.pool
    idle_connections = [pool.getconn() for _ in range(8)]
    process_ids = [idle_connection.info.backend_pid for idle_connection in idle_connections]
    with assume_login_role(), connection.cursor() as cursor:
        for idle_connection in idle_connections:
            pool.putconn(idle_connection)
        cursor.execute("SELECT pg_terminate_backend(unnest(%s::int[]), 10000)", [process_ids])
    connection.close()

    with connection.cursor() as cursor:
        cursor.execute("SELECT pg_backend_pid()")

        assert cursor.fetchone()[0] not in process_ids


def test_waiting_request_gets_connection_when_postgres_returns(settings, caplog):
    options = settings.DATABASES["default"]["OPTIONS"]["pool"] | {"timeout": 60}
    # Under root, PostgreSQL runs as a user who cannot enter pytest's directories.
    with TemporaryDirectory() as directory, ThreadPoolExecutor() as executor:
        server = create_postgres_server(Path(directory))
        with ConnectionPool(server.url, open=False, **options) as pool:
            request = executor.submit(pool.getconn)
            wait_until(lambda: "reconnection attempt in pool" in caplog.text)

            with server.process, request.result() as new_connection:
                assert new_connection.execute("SELECT 1").fetchone() == (1,)
