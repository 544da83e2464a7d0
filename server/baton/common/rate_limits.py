import math
from datetime import timedelta

from django.conf import settings
from django.db import transaction
from django.http import HttpRequest
from django.utils import timezone
from django.utils.crypto import salted_hmac

from baton.common.errors import RateLimitError
from baton.common.models import RateCounter


@transaction.atomic
def consume_rate_limit(*, scope: str, key: str) -> None:
    """Count one request for `key`. Raises RateLimitError above `settings.RATE_LIMITS[scope]`."""
    limit, window_seconds = map(int, settings.RATE_LIMITS[scope].split("/"))
    now = timezone.now()
    counter, _ = RateCounter.objects.select_for_update().get_or_create(
        key_hash=_hash_key(scope, key), defaults={"expires_at": now}
    )
    if counter.expires_at <= now:
        counter.request_count = 0
        counter.expires_at = now + timedelta(seconds=window_seconds)
    if counter.request_count >= limit:
        remaining = counter.expires_at - now
        raise RateLimitError(retry_after_seconds=math.ceil(remaining.total_seconds()))
    counter.request_count += 1
    counter.save()


def reset_rate_limit(*, scope: str, key: str) -> None:
    # Deleting the row could fail the get_or_create of a concurrent consume_rate_limit.
    RateCounter.objects.filter(key_hash=_hash_key(scope, key)).update(request_count=0)


def get_client_address(request: HttpRequest) -> str:
    """Return the client's IP address. uvicorn resolves it from a trusted proxy's headers."""
    return str(request.META.get("REMOTE_ADDR", ""))


def _hash_key(scope: str, key: str) -> str:
    return salted_hmac(scope, key, algorithm="sha256").hexdigest()
