from uuid import UUID

from django.db.models import QuerySet

from baton.customers.models import Customer
from baton.customers.phones import list_equivalent_phones


def list_customers() -> QuerySet[Customer]:
    return Customer.objects.all()


def get_customer(*, customer_id: UUID) -> Customer:
    return Customer.objects.get(id=customer_id)


def lock_customer(*, customer_id: UUID) -> Customer:
    return Customer.objects.lock_rows().get(id=customer_id)


def find_customer_by_phone(*, phone: str | None) -> Customer | None:
    """Return the customer whose verified phone best matches the E.164 `phone`, oldest first.

    An empty `phone` matches nobody. Neither does the phone that a web visitor typed.
    """
    if not phone:
        return None
    spellings = list_equivalent_phones(phone)
    customers = Customer.objects.filter(phone__in=spellings, web_visitor_id=None).order_by("id")
    return min(customers, key=lambda customer: spellings.index(str(customer.phone)), default=None)
