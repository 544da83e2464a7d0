import pytest
from django.core.management import CommandError, call_command

from baton.organizations.context import open_system_context
from baton.organizations.models import Membership, Role
from baton.organizations.selectors import list_organization_ids

COMMAND_OPTIONS = {
    "name": "Sol & Luna",
    "country": "BR",
    "time_zone": "America/Sao_Paulo",
    "currency": "BRL",
    "admin_name": "Olga",
    "admin_email": "Olga@example.com",
}


def test_command_creates_organization_with_admin(db):
    call_command("create_organization", **COMMAND_OPTIONS)

    [org_id] = list_organization_ids()
    with open_system_context(org_id):
        assert Membership.objects.get().role == Role.ADMIN


def test_first_admin_is_invited(db, send_overdue_invitations, mailoutbox):
    call_command("create_organization", **COMMAND_OPTIONS)

    send_overdue_invitations()

    assert mailoutbox[0].to == ["olga@example.com"]


@pytest.mark.parametrize("option", ["country", "time_zone", "currency", "admin_email"])
def test_command_names_invalid_option(db, option):
    with pytest.raises(CommandError, match=f"--{option.replace('_', '-')}: "):
        call_command("create_organization", **COMMAND_OPTIONS | {option: "unknown"})

    assert list_organization_ids() == []
