from datetime import timedelta
from uuid import uuid4

import pytest
from django.db import IntegrityError
from django.utils import timezone

from baton.conversations.models import Conversation
from baton.customers.events import CustomerEvent
from baton.customers.models import Customer
from baton.customers.services import create_customer
from baton.events.models import Event
from baton.events.services import record_event
from baton.events.tasks import delete_expired_events
from baton.organizations.context import open_system_context
from tests.concurrency import run_concurrently


def record_events(organization, row_ids, error=None):
    with open_system_context(organization.id):
        for row_id in row_ids:
            record_event(CustomerEvent.UPDATED, row_id)
        if error:
            raise error


def list_sequences(organization):
    with open_system_context(organization.id):
        return list(Event.objects.order_by("sequence").values_list("sequence", flat=True))


def test_each_organization_has_its_own_sequence(organization, other_organization):
    record_events(other_organization, [uuid4()])

    record_events(organization, [uuid4(), uuid4()])

    assert list_sequences(organization) == [1, 2]


def test_identical_events_in_one_context_are_merged(organization):
    record_events(organization, [uuid4()] * 3)

    assert list_sequences(organization) == [1]


def test_rolled_back_context_records_nothing(organization):
    with pytest.raises(KeyError):
        record_events(organization, [uuid4()], KeyError())

    assert list_sequences(organization) == []


@pytest.mark.django_db(transaction=True)
def test_concurrent_writers_leave_no_gap(organization):
    run_concurrently(*[lambda: record_events(organization, [uuid4(), uuid4()])] * 8)

    assert list_sequences(organization) == list(range(1, 17))


@pytest.mark.django_db(transaction=True)
def test_deferred_constraint_failure_commits_no_row_or_event(organization, channel):
    @open_system_context(organization.id)
    def create_rows():
        create_customer()
        Conversation.objects.create(org=organization, channel=channel, customer_id=uuid4())

    with pytest.raises(IntegrityError):
        create_rows()

    with open_system_context(organization.id):
        assert (Customer.objects.count(), Event.objects.count()) == (0, 0)


def test_events_are_deleted_after_seven_days(organization, time_machine):
    record_events(organization, [uuid4()])
    time_machine.move_to(timezone.now() + timedelta(days=8))
    record_events(organization, [uuid4()])

    delete_expired_events()

    assert list_sequences(organization) == [2]
