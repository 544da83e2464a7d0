from datetime import UTC, datetime
from io import BytesIO
from zipfile import ZipFile

import pytest

from baton.console.tests.clients import get_form_errors, list_rows
from baton.customers.models import Customer
from tests.factories import CustomerFactory


@pytest.fixture
def customer(organization):
    return CustomerFactory(name="Lucía Fernández", phone="+525555500123")


def read_list_text(console):
    return console.get_page("privacy").text.replace("\N{NO-BREAK SPACE}", " ")


def test_search_finds_customer(admin_console, customer):
    CustomerFactory()

    assert list_rows(admin_console.get_page("privacy", q="lucia")) == [customer]


@pytest.mark.parametrize(
    ("phone", "expected"), [("+525555500123", "+52 55 5550 0123"), ("+9991234567", "+9991234567")]
)
def test_list_formats_phone(admin_console, phone, expected):
    CustomerFactory(phone=phone)

    assert expected in read_list_text(admin_console)


def test_export_downloads_archive(admin_console, customer):
    response = admin_console.get_page("customer-export", customer.id)

    assert ZipFile(BytesIO(response.getvalue())).namelist() == ["customer.json"]


def test_erasure_needs_confirmation(admin_console, customer):
    response = admin_console.submit_form("customer-data", customer.id)

    assert "is_confirmed" in get_form_errors(response)
    assert Customer.objects.exists()


def test_confirmed_erasure_deletes_customer(admin_console, customer):
    admin_console.submit_form("customer-data", customer.id, is_confirmed="on")

    assert admin_console.get_page("customer-data", customer.id).status_code == 404


def test_date_is_in_organization_time_zone(admin_console, customer, organization):
    organization.time_zone = "America/Mexico_City"
    organization.save()
    Customer.objects.update(created_at=datetime(2026, 3, 2, 3, tzinfo=UTC))

    assert "Since 1 Mar 2026" in read_list_text(admin_console)
