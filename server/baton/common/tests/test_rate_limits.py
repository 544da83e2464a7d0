import pytest

from baton.common.models import RateCounter
from baton.common.rate_limits import consume_rate_limit, reset_rate_limit
from tests.concurrency import run_concurrently


@pytest.mark.django_db(transaction=True)
def test_reset_does_not_fail_concurrent_request():
    def consume_and_reset():
        for _ in range(50):
            consume_rate_limit(scope="password_per_email", key="ana@example.com")
            reset_rate_limit(scope="password_per_email", key="ana@example.com")

    run_concurrently(*[consume_and_reset] * 4)

    assert not RateCounter.objects.filter(request_count__gt=0).exists()
