from datetime import timedelta
from uuid import UUID

from django.conf import settings
from django.core.mail import EmailMessage
from django.db import transaction
from django.template.loader import render_to_string
from django.utils import timezone, translation
from django.utils.translation import gettext

from baton.common.after_commit import enqueue_task
from baton.common.rate_limits import consume_rate_limit
from baton.events.member_events import MemberEvent
from baton.events.services import record_event
from baton.members.models import Invitation
from baton.organizations.context import open_system_context
from baton.organizations.models import Membership, Role
from baton.organizations.permissions import Permission, require_permission
from baton.organizations.services import create_membership

FIRST_RETRY_DELAY = timedelta(minutes=1)
MAX_ATTEMPT_COUNT = 10


@transaction.atomic
def invite_member(*, member: Membership, email: str, display_name: str, role: Role) -> Membership:
    """Raises MemberExistsError if `email` has a membership, active or not."""
    require_permission(member, Permission.MANAGE_ORGANIZATION)
    invitee = create_membership(email=email, role=role, display_name=display_name)
    record_event(MemberEvent.NEW, invitee.id)
    _schedule_invitation(invitee, inviter_name=member.display_name)
    return invitee


@transaction.atomic
def invite_first_admin(*, email: str, display_name: str) -> Membership:
    admin = create_membership(email=email, role=Role.ADMIN, display_name=display_name)
    _schedule_invitation(admin, inviter_name="")
    return admin


@transaction.atomic
def resend_invitation(*, member: Membership, member_id: UUID) -> None:
    require_permission(member, Permission.MANAGE_ORGANIZATION)
    invitee = Membership.objects.get(id=member_id, active=True)
    consume_rate_limit(scope="invitation_per_member", key=str(member_id))
    _schedule_invitation(invitee, inviter_name=member.display_name)


def send_invitation(*, org_id: UUID, invitation_id: UUID) -> None:
    """E-mail a due invitation. If SMTP fails, it is due again after a delay that doubles."""
    now = timezone.now()
    with open_system_context(org_id):
        due_invitations = Invitation.objects.lock_rows().filter(send_due_at__lte=now)
        invitation = due_invitations.filter(id=invitation_id).first()
        if invitation is None:
            return
        if not invitation.member.active or invitation.attempt_count >= MAX_ATTEMPT_COUNT:
            invitation.save_changes(send_due_at=None)
            return
        invitation.save_changes(
            send_due_at=now + FIRST_RETRY_DELAY * 2**invitation.attempt_count,
            attempt_count=invitation.attempt_count + 1,
        )
        with translation.override(invitation.member.user.language or invitation.org.language):
            email = _build_email(invitation)
    email.send()
    with open_system_context(org_id):
        # A resend during the SMTP call changes `send_due_at`, and stays due.
        Invitation.objects.filter(id=invitation_id, send_due_at=invitation.send_due_at).update(
            send_due_at=None, sent_at=now
        )


def _schedule_invitation(invitee: Membership, *, inviter_name: str) -> None:
    invitation, _ = Invitation.objects.update_or_create(
        org_id=invitee.org_id,
        member=invitee,
        defaults={
            "inviter_name": inviter_name,
            "send_due_at": timezone.now(),
            "attempt_count": 0,
            "sent_at": None,
        },
    )
    enqueue_task("baton.members.tasks.send_invitation", invitee.org_id, invitation.id)


def _build_email(invitation: Invitation) -> EmailMessage:
    organization_name = " ".join(invitation.org.name.split())
    address = invitation.member.user.email
    context = {
        "organization": organization_name,
        "inviter": invitation.inviter_name,
        "email": address,
        "server_url": settings.PUBLIC_URL,
    }
    return EmailMessage(
        subject=gettext("Join %(organization)s on Baton") % {"organization": organization_name},
        body=render_to_string("members/invitation.txt", context),
        to=[address],
    )
