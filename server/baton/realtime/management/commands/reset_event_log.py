from typing import Any

from django.core.management import BaseCommand
from django.utils import timezone

from baton.events.models import Event, EventCounter
from baton.notifications.services.notifications import lock_cursor
from baton.organizations.context import open_system_context
from baton.organizations.selectors import list_organization_ids


class Command(BaseCommand):
    help = "Make every phone discard its cache. Run it after restoring a backup."

    def handle(self, *args: Any, **options: Any) -> None:
        # A restored log would reuse sequence numbers that phones have already applied. The time in
        # milliseconds exceeds all of them, also if the same backup is restored twice.
        sequence = int(timezone.now().timestamp() * 1000)
        for org_id in list_organization_ids():
            with open_system_context(org_id):
                lock_cursor().save_changes(
                    event_sequence=sequence, latest_sequence=sequence, relayed_sequence=sequence
                )
                EventCounter.objects.update_or_create(
                    org_id=org_id, defaults={"latest_sequence": sequence}
                )
                Event.objects.all().delete()
        self.stdout.write("Each phone will reload its data when it next connects.")
