from typing import Any

from django.dispatch import receiver

from baton.customer_tasks.services import link_tasks_to_lead_customer
from baton.leads.models import Lead
from baton.leads.signals import lead_converted


@receiver(lead_converted)
def handle_lead_converted(lead: Lead, **kwargs: Any) -> None:
    link_tasks_to_lead_customer(lead=lead)
