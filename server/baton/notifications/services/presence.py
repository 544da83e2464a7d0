from datetime import timedelta
from uuid import UUID

from django.conf import settings
from django.utils import timezone

from baton.notifications.models import ThreadPresence
from baton.organizations.context import get_current_org_id

RENEWALS_PER_LEASE = 3


def save_presence(*, process_id: UUID, viewers: dict[str, list[str]]) -> None:
    """Replace the `viewers` of `process_id`. They expire unless the process saves them again."""
    lease = timedelta(seconds=settings.SOCKET_RECHECK_SECONDS * RENEWALS_PER_LEASE)
    presence = ThreadPresence(
        org_id=get_current_org_id(),
        process_id=process_id,
        viewers=viewers,
        expires_at=timezone.now() + lease,
    )
    ThreadPresence.objects.bulk_create(
        [presence],
        update_conflicts=True,
        unique_fields=["org", "process_id"],
        update_fields=["viewers", "expires_at"],
    )


def delete_expired_presence() -> None:
    ThreadPresence.objects.filter(expires_at__lt=timezone.now()).delete()
