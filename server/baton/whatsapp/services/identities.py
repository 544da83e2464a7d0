"""Maps the ids by which WhatsApp names a person to one customer."""

from dataclasses import dataclass
from datetime import datetime

from django.db.models import Q, QuerySet

from baton.customers.models import MAX_NAME_LENGTH, Customer
from baton.customers.phones import convert_wa_id_to_phone
from baton.customers.selectors import find_customer_by_phone, lock_customer
from baton.customers.services import CustomerFields, create_customer, update_customer
from baton.organizations.compiled_queries import compile_query
from baton.whatsapp.models import CustomerAlias
from baton.whatsapp.services.merging import merge_customers


@dataclass(frozen=True)
class Identity:
    """A person with a username may have no `wa_id`."""

    wa_id: str | None
    user_id: str | None
    name: str = ""

    @property
    def phone(self) -> str | None:
        return convert_wa_id_to_phone(self.wa_id) if self.wa_id else None

    @property
    def lock_keys(self) -> list[str]:
        """Equal for the spellings of one phone number."""
        return [key for key in (self.phone or self.wa_id, self.user_id) if key]


def resolve_customer(identity: Identity, *, at: datetime) -> Customer:
    """Lock or create the customer who had `identity` at `at`. The caller holds `lock_keys`."""
    name = identity.name[:MAX_NAME_LENGTH]
    owners = _lock_owners(identity)
    customer = (
        owners[0] if owners else _find_by_alias(identity, at) or _link_customer_by_phone(identity)
    )
    if customer is None:
        return create_customer(**_build_id_fields(identity) | {"name": name})

    changes: CustomerFields = {}
    if len(owners) <= 1:
        missing_ids = Identity(
            wa_id=None if customer.wa_id or _is_wa_id_retired(identity, at) else identity.wa_id,
            user_id=None if customer.wa_user_id else identity.user_id,
        )
        changes = _build_id_fields(missing_ids)
    if name and not customer.name:
        changes["name"] = name
    if identity.user_id and customer.wa_user_id not in (None, identity.user_id):
        # A person has a different user id in each of the business's portfolios.
        _save_alias(customer, identity.user_id, retired_at=None)
    return update_customer(customer_id=customer.id, **changes) if changes else customer


def change_identity(customer: Customer, new_identity: Identity, *, at: datetime) -> None:
    """Give `customer` the ids that they have had since `at`."""
    wa_id, user_id = new_identity.wa_id, new_identity.user_id
    for owner in _lock_owners(new_identity):
        if owner == customer:
            continue
        if owner.created_at >= at or (user_id and owner.wa_user_id == user_id):
            # The same person: their first message from the new ids arrived before the notice.
            wa_id, user_id = wa_id or owner.wa_id, user_id or owner.wa_user_id
            merge_customers(source=owner, target=customer)
        else:
            # An earlier holder of the phone number, which the carrier has reassigned.
            _unlink_wa_id(owner, at)

    has_new_user_id = user_id not in (None, customer.wa_user_id)
    # A new user id means a new phone number, also when the notice does not disclose it.
    if wa_id or has_new_user_id:
        _unlink_wa_id(customer, at)
    if has_new_user_id and customer.wa_user_id:
        _save_alias(customer, customer.wa_user_id, retired_at=None)
    update_customer(customer_id=customer.id, **_build_id_fields(Identity(wa_id, user_id)))


def _unlink_wa_id(customer: Customer, at: datetime) -> None:
    if customer.wa_id:
        _save_alias(customer, customer.wa_id, retired_at=at)
        update_customer(customer_id=customer.id, wa_id=None, phone=None)


def _is_wa_id_retired(identity: Identity, at: datetime) -> bool:
    """Whether the person who had `identity.wa_id` at `at` has given it up since."""
    aliases = CustomerAlias.objects.filter(identifier=identity.wa_id, retired_at__gte=at)
    return identity.wa_id is not None and aliases.exists()


def _lock_owners(identity: Identity) -> list[Customer]:
    """Return the customers whose row has one of the ids, the owner of `user_id` first."""
    owners = _lock_customers(wa_id=identity.wa_id, user_id=identity.user_id)
    return sorted(owners, key=lambda customer: customer.wa_user_id != identity.user_id)


@compile_query
def _lock_customers(*, wa_id: str | None, user_id: str | None) -> QuerySet[Customer]:
    return (
        Customer.objects.lock_rows().filter(Q(wa_id=wa_id) | Q(wa_user_id=user_id)).order_by("id")
    )


def _find_by_alias(identity: Identity, at: datetime) -> Customer | None:
    aliases = _list_aliases(wa_id=identity.wa_id, user_id=identity.user_id, at=at)
    return lock_customer(customer_id=aliases[0].customer_id) if aliases else None


@compile_query
def _list_aliases(
    *, wa_id: str | None, user_id: str | None, at: datetime
) -> QuerySet[CustomerAlias]:
    aliases = CustomerAlias.objects.filter(Q(identifier=wa_id) | Q(identifier=user_id))
    return aliases.filter(Q(retired_at=None) | Q(retired_at__gte=at)).order_by("retired_at")


def _link_customer_by_phone(identity: Identity) -> Customer | None:
    """Give `wa_id` to a customer who is known by phone, such as a converted lead."""
    if identity.phone is None:
        return None
    customer = find_customer_by_phone(phone=identity.phone)
    if customer is None:
        return None
    if customer.wa_id and convert_wa_id_to_phone(customer.wa_id) != identity.phone:
        return None
    return update_customer(customer_id=customer.id, wa_id=identity.wa_id)


def _build_id_fields(identity: Identity) -> CustomerFields:
    fields: CustomerFields = {}
    if identity.wa_id:
        fields |= {"wa_id": identity.wa_id, "phone": identity.phone}
    if identity.user_id:
        fields["wa_user_id"] = identity.user_id
    return fields


def _save_alias(customer: Customer, identifier: str, *, retired_at: datetime | None) -> None:
    CustomerAlias.objects.get_or_create(
        org_id=customer.org_id, customer=customer, identifier=identifier, retired_at=retired_at
    )
