from datetime import UTC, datetime

from django.db import connection

from baton.common.database.base import MAX_BOUND_PARAMETER_COUNT
from baton.customers.models import Customer
from tests.factories import CustomerFactory


def test_query_accepts_more_parameters_than_protocol_binds(organization):
    customer = CustomerFactory(org=organization, name="100% 'quoted'")
    names = [customer.name, *map(str, range(MAX_BOUND_PARAMETER_COUNT))]

    assert list(Customer.objects.filter(name__in=names)) == [customer]


def test_ordered_query_is_planned_for_its_values(organization):
    for _ in range(10):
        list(Customer.objects.filter(name="Ana").order_by("created_at")[:30])

    with connection.cursor() as cursor:
        cursor.execute(
            "SELECT parameter_types::text FROM pg_prepared_statements WHERE statement ~ 'LIMIT 30$'"
        )
        assert set(cursor.fetchall()) == {("{}",)}


def test_timestamp_loads_in_utc(db):
    with connection.cursor() as cursor:
        cursor.execute("SELECT timestamptz '2027-01-10 12:00-06'")
        [timestamp] = cursor.fetchone()

    assert timestamp.isoformat() == datetime(2027, 1, 10, 18, tzinfo=UTC).isoformat()
