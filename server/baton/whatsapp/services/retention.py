from uuid import UUID

from django.utils import timezone

from baton.conversations.choices import ChannelKind
from baton.conversations.models import Message
from baton.whatsapp.models import PendingUpdate
from baton.whatsapp.webhooks.updates import ErasureMarker, build_pending_update


def block_webhook_replays(*, customer_id: UUID) -> None:
    """Make webhooks of the customer's stored messages ineffective. Call it before erasing them."""
    messages = Message.objects.select_related("channel").filter(
        conversation__customer_id=customer_id, channel__kind=ChannelKind.WHATSAPP
    )
    markers = [
        build_pending_update(message.channel, message.external_id, ErasureMarker())
        for message in messages.iterator()
        if message.external_id
    ]
    PendingUpdate.objects.bulk_create(markers, batch_size=1000)


def delete_expired_updates() -> None:
    PendingUpdate.objects.filter(expires_at__lt=timezone.now()).delete()
