import logging
from datetime import timedelta
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from baton.organizations.context import open_system_context
from baton.whatsapp.graph import GraphError, ListedTemplate, create_graph_client
from baton.whatsapp.models import BusinessNumber, MessageTemplate
from baton.whatsapp.selectors import lock_number
from baton.whatsapp.services.health import record_failure

logger = logging.getLogger(__name__)

SYNC_INTERVAL = timedelta(hours=6)
SYNC_RETRY_DELAY = timedelta(minutes=5)


def sync_due_templates(*, org_id: UUID, channel_id: UUID) -> None:
    """The periodic call also finds an expired token before a message fails on it."""
    now = timezone.now()
    retry_at = now + SYNC_RETRY_DELAY
    with open_system_context(org_id):
        number = lock_number(channel_id=channel_id)
        if number.template_sync_due_at is None or number.template_sync_due_at > now:
            return
        number.save_changes(template_sync_due_at=retry_at)
    try:
        templates = list(create_graph_client(number).list_templates())
    except GraphError as error:
        logger.warning("Template sync of %s failed: %s", number.channel, error.reason)
        with open_system_context(org_id):
            record_failure(channel_id=channel_id, reason=error.reason)
        return
    with open_system_context(org_id):
        replace_templates(channel_id=channel_id, templates=templates)
        # A change that Meta reported during the call has overwritten the due time, which stays.
        claimed = BusinessNumber.objects.filter(id=number.id, template_sync_due_at=retry_at)
        claimed.update(template_sync_due_at=now + SYNC_INTERVAL)


@transaction.atomic
def replace_templates(*, channel_id: UUID, templates: list[ListedTemplate]) -> None:
    """Keep exactly the approved `templates`. One that is already stored keeps its id."""
    number = lock_number(channel_id=channel_id)
    approved_ids = [
        MessageTemplate.objects.update_or_create(
            org_id=number.org_id,
            channel_id=channel_id,
            name=template.name,
            language=template.language,
            defaults={"category": template.category, "components": template.components},
        )[0].id
        for template in templates
        if template.status == "APPROVED"
    ]
    MessageTemplate.objects.filter(channel_id=channel_id).exclude(id__in=approved_ids).delete()
    number.save_changes(templates_synced_at=timezone.now())
