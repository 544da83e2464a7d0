from typing import Any
from uuid import UUID

from django.dispatch import receiver

from baton.common.broadcast import publish_broadcast
from baton.events.signals import event_recorded

EVENTS_RECORDED_TOPIC = "events_recorded"


@receiver(event_recorded)
def handle_event_recorded(org_id: UUID, **kwargs: Any) -> None:
    publish_broadcast(EVENTS_RECORDED_TOPIC, org_id=str(org_id))
