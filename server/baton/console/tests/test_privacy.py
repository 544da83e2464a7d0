from io import BytesIO
from zipfile import ZipFile

import pytest

from baton.console.tests.clients import get_form_errors
from baton.customers.models import Customer
from tests.factories import CustomerFactory


@pytest.fixture
def customer(organization):
    return CustomerFactory(name="Lucía Fernández", phone="+525555500123")


def test_search_finds_customer(admin_console, customer):
    CustomerFactory()

    assert list(admin_console.get_page("privacy", q="lucia").context_data["page"]) == [customer]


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


@pytest.mark.parametrize("url_name", ["customer-data", "customer-export"])
def test_supervisor_is_refused(supervisor_console, customer, url_name):
    assert supervisor_console.get_page(url_name, customer.id).status_code == 403
