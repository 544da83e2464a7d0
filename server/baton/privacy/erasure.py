from enum import StrEnum
from uuid import UUID

from django.db import transaction

from baton.attachments.models import Attachment
from baton.attachments.services import delete_attachments
from baton.conversations.events import ConversationEvent
from baton.customer_tasks.events import TaskEvent
from baton.customers.events import CustomerEvent
from baton.customers.models import Customer
from baton.events.services import record_event
from baton.leads.events import LeadEvent
from baton.notifications.models import Notification
from baton.organizations.models import Membership
from baton.organizations.permissions import Permission, require_permission
from baton.privacy.selectors import list_customer_records
from baton.spreadsheets.leads import LeadImporter
from baton.spreadsheets.services import list_preview_ids
from baton.whatsapp.services.retention import block_webhook_replays, erase_held_edits

# A phone drops every row that refers to a deleted customer or conversation. These rows need their
# own events, because its files, notifications and totals can exist without the row.
DELETION_EVENTS: dict[str, StrEnum] = {
    "conversations": ConversationEvent.DELETED,
    "tasks": TaskEvent.DELETED,
    "leads": LeadEvent.DELETED,
}


@transaction.atomic
def erase_customer(*, member: Membership, customer_id: UUID) -> None:
    """Delete a customer with all their rows and files. Only hashes of message ids remain."""
    require_permission(member, Permission.MANAGE_ORGANIZATION)
    # Unlike lock_rows, these locks also block new rows that reference the locked ones.
    customer = Customer.objects.select_for_update().get(id=customer_id)
    list(customer.conversations.select_for_update().order_by("id"))

    records = list_customer_records(customer)
    record_event(CustomerEvent.DELETED, customer_id)
    for resource_name, event_type in DELETION_EVENTS.items():
        for row_id in records[resource_name].values_list("id", flat=True):
            record_event(event_type, row_id)

    attachment_ids = list(records["files"].values_list("id", flat=True))
    block_webhook_replays(customer_id=customer_id)
    erase_held_edits(customer)
    # A notification has no `customer_id` if its task was linked after it was due.
    Notification.objects.filter(subject_id__in=records["tasks"].values("id")).delete()
    records["tasks"].delete()
    records["leads"].delete()
    customer.delete()
    unreferenced = Attachment.objects.filter(id__in=attachment_ids, messages=None)
    # A lead preview can name the customer in any spelling, so every one is discarded.
    preview_ids = list_preview_ids(importer_name=LeadImporter.name)
    delete_attachments(attachment_ids=[*unreferenced.values_list("id", flat=True), *preview_ids])
