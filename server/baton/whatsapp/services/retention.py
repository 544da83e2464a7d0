from uuid import UUID

from django.utils import timezone

from baton.conversations.choices import ChannelKind
from baton.conversations.models import Message
from baton.customers.models import Customer
from baton.whatsapp.models import CustomerAlias, PendingUpdate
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


def erase_held_edits(customer: Customer) -> None:
    """Replace each edit whose message never arrived with a marker that blocks the message."""
    aliases = CustomerAlias.objects.filter(customer=customer).values_list("identifier", flat=True)
    identifiers = [value for value in (customer.wa_id, customer.wa_user_id, *aliases) if value]
    edits = PendingUpdate.objects.filter(payload__customer_identifiers__has_any_keys=identifiers)
    edits.update(payload=ErasureMarker().model_dump(), expires_at=None)


def delete_expired_updates() -> None:
    PendingUpdate.objects.filter(expires_at__lt=timezone.now()).delete()
