from typing import TypedDict, Unpack
from uuid import UUID

from django.db import transaction

from baton.customers.events import CustomerEvent
from baton.customers.models import Customer
from baton.customers.selectors import lock_customer
from baton.events.services import record_event
from baton.organizations.context import get_current_org_id


class CustomerFields(TypedDict, total=False):
    name: str
    phone: str | None
    email: str | None
    wa_id: str | None
    wa_user_id: str | None
    web_visitor_id: str | None
    tags: list[str]


@transaction.atomic
def create_customer(**fields: Unpack[CustomerFields]) -> Customer:
    customer = Customer.objects.create(org_id=get_current_org_id(), **fields)
    record_event(CustomerEvent.NEW, customer.id)
    return customer


@transaction.atomic
def update_customer(*, customer_id: UUID, **changes: Unpack[CustomerFields]) -> Customer:
    customer = lock_customer(customer_id=customer_id)
    customer.save_changes(**changes)
    record_event(CustomerEvent.UPDATED, customer.id)
    return customer
