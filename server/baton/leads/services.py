from typing import Any, TypedDict, Unpack
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from baton.customers.selectors import require_customer
from baton.customers.services import find_or_create_customer
from baton.events.creation import create_row_once
from baton.events.services import record_event
from baton.leads.errors import LeadClosedError
from baton.leads.events import LeadEvent
from baton.leads.fields import parse_lead_fields
from baton.leads.models import CLOSED_STAGES, Lead, LeadStage
from baton.leads.signals import lead_converted
from baton.organizations.models import Membership
from baton.organizations.permissions import Permission, require_permission
from baton.organizations.selectors import get_assignable_member, get_current_organization


class LeadFields(TypedDict, total=False):
    name: str
    phone: str | None
    """As typed."""
    email: str | None
    source: str
    stage: str
    value: str | None
    """An amount as typed, in place of `value_cents`."""
    value_cents: int | None
    owner_id: UUID
    customer_id: UUID | None


@transaction.atomic
def create_lead(
    *, member: Membership, client_id: UUID | None = None, **fields: Unpack[LeadFields]
) -> Lead:
    """Create a lead once per `client_id`. `owner_id` defaults to `member`."""
    require_permission(member, Permission.MANAGE_LEADS)
    values = {"owner_id": member.id} | _build_column_values(fields)
    return create_row_once(Lead, LeadEvent.NEW, client_id=client_id, values=values)


@transaction.atomic
def update_lead(*, lead_id: UUID, member: Membership, **changes: Unpack[LeadFields]) -> Lead:
    """Raises LeadClosedError if the lead is won or lost."""
    lead = _lock_open_lead(lead_id, member)
    _save_lead(lead, stage_before_closing=lead.stage, **_build_column_values(changes))
    return lead


@transaction.atomic
def delete_lead(*, lead_id: UUID, member: Membership) -> None:
    """Raises LeadClosedError if the lead is won or lost."""
    _lock_open_lead(lead_id, member).delete()
    record_event(LeadEvent.DELETED, lead_id)


@transaction.atomic
def reopen_lead(*, lead_id: UUID, member: Membership) -> Lead:
    """Return a won or lost lead to its last open stage. An open lead is unchanged.

    `member` replaces an owner who was deactivated.
    """
    lead = _lock_lead(lead_id, member)
    if lead.stage in CLOSED_STAGES:
        owner = lead.owner if lead.owner.active else member
        _save_lead(lead, stage=lead.stage_before_closing, closed_at=None, owner=owner)
    return lead


@transaction.atomic
def convert_lead(*, lead_id: UUID, member: Membership) -> Lead:
    """Link the customer who has the lead's phone, or a new one. A linked lead is unchanged.

    Raises LeadClosedError if the lead is lost.
    """
    lead = _lock_lead(lead_id, member)
    if lead.customer_id is not None:
        return lead
    if lead.stage == LeadStage.LOST:
        raise LeadClosedError(stage=lead.stage)
    customer, _ = find_or_create_customer(name=lead.name, phone=lead.phone, email=lead.email)
    _save_lead(lead, customer=customer)
    lead_converted.send(sender=None, lead=lead)
    return lead


def _lock_lead(lead_id: UUID, member: Membership) -> Lead:
    lead = Lead.objects.lock_rows().get(id=lead_id)
    require_permission(member, Permission.MANAGE_LEADS)
    return lead


def _lock_open_lead(lead_id: UUID, member: Membership) -> Lead:
    lead = _lock_lead(lead_id, member)
    if lead.stage in CLOSED_STAGES:
        raise LeadClosedError(stage=lead.stage)
    return lead


def _save_lead(lead: Lead, **changes: Any) -> None:
    lead.save_changes(**changes)
    record_event(LeadEvent.UPDATED, lead.id)


def _build_column_values(fields: LeadFields) -> dict[str, Any]:
    if owner_id := fields.get("owner_id"):
        get_assignable_member(member_id=owner_id, field_name="owner_id")
    if customer_id := fields.get("customer_id"):
        require_customer(customer_id=customer_id)
    values = parse_lead_fields(fields, get_current_organization())
    if fields.get("stage") in CLOSED_STAGES:
        values["closed_at"] = timezone.now()
    return values
