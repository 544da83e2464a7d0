from uuid import UUID

from django.db import transaction

from baton.conversations.choices import Mode
from baton.conversations.models import Channel
from baton.organizations.models import Membership
from baton.organizations.permissions import Permission, require_permission


@transaction.atomic
def update_channel(*, member: Membership, channel_id: UUID, label: str, default_mode: Mode) -> None:
    """`default_mode` applies to conversations that open afterwards."""
    require_permission(member, Permission.MANAGE_ORGANIZATION)
    channel = Channel.objects.lock_rows().get(id=channel_id)
    channel.save_changes(label=label, default_mode=default_mode)
