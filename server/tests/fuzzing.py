"""For tests with generated input. FUZZ_FACTOR multiplies their examples; FUZZ_SEED varies them."""

import os
from contextlib import contextmanager

from django.db import connection, transaction
from hypothesis import HealthCheck, Phase, seed, settings, strategies

FUZZ_FACTOR = int(os.environ.get("FUZZ_FACTOR", "1"))
FUZZ_SEED = int(os.environ.get("FUZZ_SEED", "1"))

# Values that JSON allows, and that Python or PostgreSQL cannot convert or store.
BOUNDARY_TEXTS = [
    "",
    " ",
    "a\0b",
    "\ud800",
    "²",
    "%_\\'",
    "9" * 5000,
    "0001-01-01T00:00:00Z",
    "0001-01-01T00:00:00+14:00",
    "9999-12-31T23:59:59Z",
    "9999-12-31T23:59:59-14:00",
]
BOUNDARY_NUMBERS = [-1, 0, 2**31, 2**63, 10**400, 1e308, float("inf"), float("nan")]

boundary_values = strategies.sampled_from([*BOUNDARY_TEXTS, *BOUNDARY_NUMBERS, None, [], {}])
json_values = strategies.recursive(
    boundary_values | strategies.booleans() | strategies.integers() | strategies.text(),
    lambda children: (
        strategies.lists(children) | strategies.dictionaries(strategies.text(), children)
    ),
    max_leaves=4,
)


def configure_fuzzing(*, example_count):
    options = settings(
        max_examples=example_count * FUZZ_FACTOR,
        deadline=None,
        database=None,
        phases=[Phase.generate],
        suppress_health_check=list(HealthCheck),
    )
    return lambda test: seed(FUZZ_SEED)(options(test))


@contextmanager
def roll_back_example():
    """Give each example the same rows. Deferred constraints are checked, as a commit would."""
    with transaction.atomic():
        yield
        connection.check_constraints()
        transaction.set_rollback(True)
