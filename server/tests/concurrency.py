import threading
import time
from concurrent.futures import ThreadPoolExecutor

from django.db import connection


def run_concurrently(*functions):
    """Start `functions` together, each on its own thread and connection. Returns their results."""
    barrier = threading.Barrier(len(functions))

    def run_function(function):
        barrier.wait()
        try:
            return function()
        finally:
            connection.close()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(run_function, functions))


def wait_until(predicate, timeout=30):
    """Return the first truthy result of `predicate`."""
    deadline = time.monotonic() + timeout
    while not (result := predicate()):
        assert time.monotonic() < deadline, f"The predicate stayed false for {timeout} seconds."
        time.sleep(0.01)
    return result
