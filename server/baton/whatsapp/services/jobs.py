from datetime import timedelta
from typing import TypeVar
from uuid import UUID

from django.utils import timezone

from baton.common.after_commit import TIMER_TOLERANCE
from baton.organizations.context import open_system_context
from baton.whatsapp.graph import GraphClient, create_graph_client
from baton.whatsapp.models import MessageJob
from baton.whatsapp.selectors import get_number

JobT = TypeVar("JobT", bound=MessageJob)


def claim_job(
    model: type[JobT], *, org_id: UUID, job_id: UUID, lease: timedelta
) -> tuple[JobT, GraphClient] | None:
    """Return a due job and its channel's client. The job is due again after `lease`."""
    now = timezone.now()
    with open_system_context(org_id):
        due_jobs = model.objects.lock_rows().filter(id=job_id, due_at__lte=now + TIMER_TOLERANCE)
        job = due_jobs.select_related("message").first()
        if job is None:
            return None
        job.save_changes(due_at=now + lease, attempt_count=job.attempt_count + 1)
        return job, create_graph_client(get_number(channel_id=job.message.channel_id))
