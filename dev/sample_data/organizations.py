from dataclasses import dataclass
from functools import cache

from django.contrib.auth.hashers import make_password

from baton.conversations.models import Channel
from baton.organizations.context import open_system_context
from baton.organizations.models import Membership, Organization, Role
from baton.organizations.services import create_membership, create_organization
from baton.webchat.services import create_webchat_channel, update_widget_settings
from dev.sample_data.logins import PASSWORD, WIDGET_KEYS
from dev.sample_data.whatsapp.channels import create_sample_number


@dataclass(frozen=True)
class SampleOrganization:
    organization: Organization
    members: dict[Role, Membership]
    web_channel: Channel
    whatsapp_channel: Channel


def create_sample_organization(
    name: str, members: dict[Role, tuple[str, str]]
) -> SampleOrganization:
    """Create an organization with its channels. `members` holds (email, display_name) by role."""
    organization = create_organization(
        name=name, country="MX", time_zone="America/Mexico_City", currency="MXN"
    )
    with open_system_context(organization.id):
        memberships = {role: _create_member(role, *member) for role, member in members.items()}
        web_channel = create_webchat_channel(member=memberships[Role.ADMIN], label="Website")
        update_widget_settings(
            member=memberships[Role.ADMIN],
            channel_id=web_channel.id,
            allowed_sites=["http://localhost:*", "http://127.0.0.1:*"],
            greeting="",
            color="",
        )
        if name in WIDGET_KEYS:
            web_channel.save_changes(external_id=WIDGET_KEYS[name])
        whatsapp_channel = create_sample_number(name)
    return SampleOrganization(organization, memberships, web_channel, whatsapp_channel)


def _create_member(role: Role, email: str, display_name: str) -> Membership:
    member = create_membership(email=email, role=role, display_name=display_name)
    if not member.user.has_usable_password():
        member.user.password = _hash_test_password()
        member.user.save()
    return member


@cache
def _hash_test_password() -> str:
    return make_password(PASSWORD)
