from collections.abc import Sequence
from typing import TypedDict, Unpack
from uuid import UUID

from django.db import transaction

from baton.customers.errors import CustomerExistsError
from baton.customers.events import CustomerEvent
from baton.customers.fields import parse_phone_field
from baton.customers.locks import lock_identifiers
from baton.customers.models import Customer
from baton.customers.phones import list_equivalent_phones
from baton.customers.selectors import find_customer_by_phone, lock_customer
from baton.customers.tags import apply_tag_changes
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
def update_customer(
    *,
    customer_id: UUID,
    added_tags: Sequence[str] = (),
    removed_tags: Sequence[str] = (),
    **changes: Unpack[CustomerFields],
) -> Customer:
    """`added_tags` and `removed_tags` apply to the locked row, so concurrent edits combine."""
    customer = lock_customer(customer_id=customer_id)
    if added_tags or removed_tags:
        changes["tags"] = apply_tag_changes(
            changes.get("tags", customer.tags), added_tags=added_tags, removed_tags=removed_tags
        )
    customer.save_changes(**changes)
    record_event(CustomerEvent.UPDATED, customer.id)
    return customer


@transaction.atomic
def register_customer(**fields: Unpack[CustomerFields]) -> Customer:
    """Create a customer from a typed `phone`. Raises CustomerExistsError if one has that phone."""
    typed_phone = fields.get("phone")
    fields["phone"] = parse_phone_field(typed_phone) if typed_phone else None
    customer, is_created = find_or_create_customer(**fields)
    if not is_created:
        raise CustomerExistsError(f"Customer {customer.id} has the same phone.")
    return customer


@transaction.atomic
def find_or_create_customer(**fields: Unpack[CustomerFields]) -> tuple[Customer, bool]:
    """Return the customer who has the E.164 `phone`, or a new one, and whether it is new."""
    if phone := fields.get("phone"):
        lock_identifiers(*list_equivalent_phones(phone))
        if customer := find_customer_by_phone(phone=phone):
            return customer, False
    return create_customer(**fields), True
