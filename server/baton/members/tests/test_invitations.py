from smtplib import SMTPException
from unittest.mock import patch

import pytest

from baton.common.errors import RateLimitError
from baton.members.models import Invitation
from baton.members.services.invitations import MAX_ATTEMPT_COUNT, invite_member, resend_invitation
from baton.members.tasks import send_invitation
from baton.organizations.context import open_system_context
from baton.organizations.errors import RoleForbiddenError
from baton.organizations.models import Organization, Role
from tests.clients import list_event_rows
from tests.factories import UserFactory

INVITEE = {"email": "nara@example.com", "display_name": "Nara", "role": Role.AGENT}


@pytest.fixture
def invitee(admin):
    with open_system_context(admin.org_id):
        return invite_member(member=admin, **INVITEE)


def test_invitation_gives_server_address(invitee, send_overdue_invitations, mailoutbox):
    send_overdue_invitations()

    assert mailoutbox[0].to == ["nara@example.com"]
    assert "Server address: http://localhost:8000\n" in mailoutbox[0].body


def test_invitation_records_member_event(invitee, agent_client):
    assert [row["id"] for row in list_event_rows(agent_client, "member:new")] == [str(invitee.id)]


def test_repeated_task_sends_one_email(invitee, mailoutbox):
    send_invitation(invitee.org_id, invitee.invitation.id)
    send_invitation(invitee.org_id, invitee.invitation.id)

    assert len(mailoutbox) == 1


def test_invitation_is_retried_after_smtp_failure(invitee, send_overdue_invitations, mailoutbox):
    with (
        patch("django.core.mail.EmailMessage.send", side_effect=SMTPException),
        pytest.raises(SMTPException),
    ):
        send_overdue_invitations()

    send_overdue_invitations()

    assert len(mailoutbox) == 1


def test_retries_stop_at_attempt_limit(invitee, send_overdue_invitations):
    Invitation.objects.update(attempt_count=MAX_ATTEMPT_COUNT)

    send_overdue_invitations()

    assert Invitation.objects.values_list("send_due_at", "sent_at").get() == (None, None)


def test_organization_name_stays_text_in_email(invitee, send_overdue_invitations, mailoutbox):
    Organization.objects.update(name="Sol &\nLuna")

    send_overdue_invitations()

    assert mailoutbox[0].subject == "Join Sol & Luna on Baton"
    assert "Sol & Luna" in mailoutbox[0].body


def test_resend_sends_second_email(admin, invitee, send_overdue_invitations, mailoutbox):
    send_overdue_invitations()

    resend_invitation(member=admin, member_id=invitee.id)
    send_overdue_invitations()

    assert len(mailoutbox) == 2


def test_resend_is_throttled(admin, invitee, settings):
    settings.RATE_LIMITS = settings.RATE_LIMITS | {"invitation_per_member": "1/3600"}
    resend_invitation(member=admin, member_id=invitee.id)

    with pytest.raises(RateLimitError):
        resend_invitation(member=admin, member_id=invitee.id)


def test_supervisor_cannot_invite(supervisor):
    with pytest.raises(RoleForbiddenError):
        invite_member(member=supervisor, **INVITEE)


def test_new_user_is_invited_in_organization_language(admin, send_overdue_invitations, mailoutbox):
    Organization.objects.update(language="es")
    invite_member(member=admin, **INVITEE)

    send_overdue_invitations()

    assert "te invitó" in mailoutbox[0].body


def test_existing_user_is_invited_in_own_language(admin, send_overdue_invitations, mailoutbox):
    UserFactory(email=INVITEE["email"], language="pt-br")
    invite_member(member=admin, **INVITEE)

    send_overdue_invitations()

    assert "convidou você" in mailoutbox[0].body
