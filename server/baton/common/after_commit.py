"""Side effects that follow a commit. A failure is logged, and never fails the committed write."""

from datetime import datetime, timedelta
from functools import partial
from typing import Any

from celery import current_app
from django.db import transaction
from django.dispatch import Signal

from baton.common.circuit_breaker import redis_breaker

# Celery's timer can fire slightly before a task's eta.
TIMER_TOLERANCE = timedelta(milliseconds=50)


def enqueue_task(
    task_name: str, *args: object, eta: datetime | None = None, queue: str = "default"
) -> None:
    """Enqueue a Celery task after commit. The caller's row must record that the work is due.

    Tasks are addressed by name because `tasks.py` imports the services that enqueue them.
    """
    send_task = partial(current_app.send_task, task_name, args, eta=eta, queue=queue)
    transaction.on_commit(lambda: redis_breaker.call_unless_open(send_task), robust=True)


def send_signal(signal: Signal, **arguments: Any) -> None:
    """Send `signal` after commit. Receivers open their own organization context."""
    transaction.on_commit(lambda: signal.send_robust(sender=None, **arguments))
