import time
from collections.abc import Callable

SLOW_FAILURE_SECONDS = 0.5
OPEN_SECONDS = 5


class CircuitBreaker:
    """Skips optional calls after one has timed out, so that requests do not each wait as well."""

    def __init__(self) -> None:
        self._open_until = 0.0

    def call_unless_open(self, function: Callable[[], object]) -> None:
        started_at = time.monotonic()
        if started_at < self._open_until:
            return
        try:
            function()
        except Exception:
            # A quick failure, such as a refused connection, delays nobody.
            if time.monotonic() - started_at >= SLOW_FAILURE_SECONDS:
                self._open_until = time.monotonic() + OPEN_SECONDS
            raise


# The scheduler recovers a skipped task, and each web process polls for a skipped broadcast.
redis_breaker = CircuitBreaker()
