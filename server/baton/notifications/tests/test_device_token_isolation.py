import pytest
from django.db import ProgrammingError

from baton.accounts.services.session_tokens import revoke_session_token
from baton.notifications.models import DeviceToken
from baton.notifications.tests.factories import DeviceTokenFactory
from baton.organizations.context import open_context, open_system_context, open_user_context


@pytest.fixture
def device(agent):
    return DeviceTokenFactory(member=agent)


def test_colleague_cannot_read_row(device, colleague):
    with open_user_context(colleague.user_id, colleague.org_id):
        assert not DeviceToken.objects.exists()


def test_colleague_cannot_update_row(device, colleague):
    with open_user_context(colleague.user_id, colleague.org_id):
        assert DeviceToken.objects.update(token="other") == 0


def test_colleague_cannot_insert_row_for_other_user(agent, colleague):
    with (
        pytest.raises(ProgrammingError, match="row-level security"),
        open_user_context(colleague.user_id, colleague.org_id),
    ):
        DeviceTokenFactory(member=agent)


def test_task_of_other_organization_cannot_read_row(device, other_organization):
    with open_system_context(other_organization.id):
        assert not DeviceToken.objects.exists()


def test_query_without_context_cannot_read_row(device):
    with open_context(org_id=None, actor=""):
        assert not DeviceToken.objects.exists()


def test_revocation_without_context_deletes_row(device):
    with open_context(org_id=None, actor=""):
        revoke_session_token(token_id=device.session_id)

    assert not DeviceToken.objects.exists()
