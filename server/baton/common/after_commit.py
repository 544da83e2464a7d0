"""Side effects that follow a commit. A failure is logged, and never fails the committed write."""

from datetime import datetime
from typing import Any

from celery import current_app
from django.db import transaction
from django.dispatch import Signal


def enqueue_task(
    task_name: str, *args: object, eta: datetime | None = None, queue: str = "default"
) -> None:
    """Enqueue a Celery task after commit. The caller's row must record that the work is due.

    Tasks are addressed by name because `tasks.py` imports the services that enqueue them.
    """
    transaction.on_commit(
        lambda: current_app.send_task(task_name, args, eta=eta, queue=queue), robust=True
    )


def send_signal(signal: Signal, **arguments: Any) -> None:
    """Send `signal` after commit. Receivers open their own organization context."""
    transaction.on_commit(lambda: signal.send_robust(sender=None, **arguments))
