from uuid import UUID

from django.db.models import CharField, Count, Func, QuerySet

from baton.common.text_matching import build_match_condition
from baton.customers.models import Customer
from baton.customers.phones import list_equivalent_phones

MAX_FREQUENT_TAG_COUNT = 200


def list_customers(*, query: str = "") -> QuerySet[Customer]:
    if query:
        return Customer.objects.filter(build_match_condition(query, "search_text"))
    return Customer.objects.all()


def list_frequent_tags() -> list[str]:
    tagged_customers = Customer.objects.exclude(tags=[])
    tags = tagged_customers.annotate(tag=Func("tags", function="unnest", output_field=CharField()))
    by_frequency = tags.values("tag").annotate(row_count=Count("*")).order_by("-row_count", "tag")
    return [row["tag"] for row in by_frequency[:MAX_FREQUENT_TAG_COUNT]]


def require_customer(*, customer_id: UUID) -> None:
    if not Customer.objects.filter(id=customer_id).exists():
        raise Customer.DoesNotExist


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
