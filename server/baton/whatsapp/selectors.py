from uuid import UUID

from django.conf import settings
from django.db import connection
from django.db.models import QuerySet
from django.urls import reverse

from baton.organizations.context import open_system_context
from baton.whatsapp.models import BusinessNumber, MessageTemplate


def get_webhook_url() -> str:
    return f"{settings.PUBLIC_URL}{reverse('whatsapp-webhook')}"


def list_numbers() -> QuerySet[BusinessNumber]:
    return BusinessNumber.objects.select_related("channel").order_by("created_at")


def get_number(*, channel_id: UUID) -> BusinessNumber:
    return list_numbers().get(channel_id=channel_id)


def lock_number(*, channel_id: UUID) -> BusinessNumber:
    return BusinessNumber.objects.lock_rows().select_related("channel").get(channel_id=channel_id)


def find_numbers(*, phone_number_id: str = "", waba_id: str = "") -> list[BusinessNumber]:
    """Return the numbers of any organization that have one of the ids. Needs no context."""
    with connection.cursor() as cursor:
        cursor.execute("SELECT * FROM find_whatsapp_channels(%s, %s)", [phone_number_id, waba_id])
        rows = cursor.fetchall()
    numbers = []
    for org_id, channel_id in rows:
        with open_system_context(org_id):
            numbers.append(get_number(channel_id=channel_id))
    return numbers


def list_templates() -> QuerySet[MessageTemplate]:
    return MessageTemplate.objects.select_related("channel").order_by("name", "language")
