from uuid import UUID

from django.db.models import QuerySet

from baton.customers.models import Customer


def list_customers() -> QuerySet[Customer]:
    return Customer.objects.all()


def get_customer(*, customer_id: UUID) -> Customer:
    return Customer.objects.get(id=customer_id)


def lock_customer(*, customer_id: UUID) -> Customer:
    return Customer.objects.lock_rows().get(id=customer_id)
