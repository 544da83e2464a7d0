from uuid import UUID

from celery import shared_task

from baton.members.models import Invitation
from baton.members.services import invitations
from baton.organizations.overdue_work import list_overdue_work


@shared_task
def send_invitation(org_id: UUID, invitation_id: UUID) -> None:
    invitations.send_invitation(org_id=org_id, invitation_id=invitation_id)


@shared_task
def enqueue_overdue_invitations() -> None:
    for org_id, invitation_id in list_overdue_work(Invitation, due_column="send_due_at"):
        send_invitation.delay(org_id, invitation_id)
