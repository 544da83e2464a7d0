from datetime import timedelta

import pytest
from django.utils import timezone

from baton.members.models import Invitation
from baton.members.tasks import send_invitation
from baton.organizations.overdue_work import list_overdue_work


@pytest.fixture
def send_overdue_invitations(time_machine):
    def send_overdue_invitations():
        time_machine.move_to(timezone.now() + timedelta(minutes=2))
        for org_id, invitation_id in list_overdue_work(Invitation, due_column="send_due_at"):
            send_invitation(org_id, invitation_id)

    return send_overdue_invitations
