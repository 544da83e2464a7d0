from collections.abc import Collection
from functools import lru_cache
from typing import Any, ClassVar, Self, TypeVar
from uuid import UUID

from django.conf import settings
from django.db import models
from django.db.models.base import ModelState
from django.db.models.sql import Query
from django.utils import timezone

from baton.accounts.models import MAX_LANGUAGE_LENGTH, User
from baton.common.identifiers import generate_id
from baton.organizations.context import get_current_context

ModelT = TypeVar("ModelT", bound=models.Model, covariant=True)


class Organization(models.Model):
    id = models.UUIDField(primary_key=True, default=generate_id)
    name = models.CharField(max_length=100)
    country = models.CharField(max_length=2, help_text="ISO 3166-1 alpha-2 code")
    time_zone = models.CharField(max_length=64, help_text="IANA name")
    currency = models.CharField(max_length=3, help_text="ISO 4217 code")
    language = models.CharField(max_length=MAX_LANGUAGE_LENGTH, default=settings.LANGUAGE_CODE)
    created_at = models.DateTimeField(default=timezone.now)

    def __str__(self) -> str:
        return self.name


class OrganizationManager(models.Manager[ModelT]):
    """Filters by the current organization.

    Row-level security enforces the same condition, but PostgreSQL uses no index for a policy.
    """

    def get_queryset(self) -> models.QuerySet[ModelT]:
        org_id = get_current_context().org_id
        if org_id is None:
            return super().get_queryset().none()
        return models.QuerySet(self.model, _build_organization_query(self.model, org_id).chain())

    def lock_rows(self) -> models.QuerySet[ModelT]:
        """Lock the selected rows until commit, without blocking rows that reference them."""
        return self.select_for_update(of=["self"], no_key=True)


@lru_cache(maxsize=1024)
def _build_organization_query(model: type[models.Model], org_id: UUID) -> Query:
    """Copying a query is faster than filtering. Copies of a queryset would share related rows."""
    return models.QuerySet(model).filter(org_id=org_id).query


class OrganizationModel(models.Model):
    """Base of every table that has `org_id`. Its migration needs the IsolateModel operation."""

    org = models.ForeignKey(Organization, models.CASCADE, related_name="+", db_index=False)

    objects: ClassVar[OrganizationManager[Self]] = OrganizationManager()

    class Meta:
        abstract = True

    def __str__(self) -> str:
        # Logs may contain this string, so it holds no customer text.
        return f"{type(self).__name__} {self.pk}"


class Record(OrganizationModel):
    """A row with an id. Of two copies of it, clients keep the one with the higher `revision`."""

    id = models.UUIDField(primary_key=True, default=generate_id)
    revision = models.PositiveIntegerField(default=1)
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        abstract = True

    @classmethod
    def from_db(
        cls, db: str | None, field_names: Collection[str], values: Collection[Any], **options: Any
    ) -> Self:
        """Skip `__init__`, which sends two signals and assigns each column through a descriptor."""
        row = cls.__new__(cls)
        vars(row).update(zip(field_names, values, strict=True))
        row._state = ModelState()
        row._state.adding = False
        row._state.db = db
        return row

    def save_changes(self, **changes: Any) -> None:
        """Write `changes` and increment `revision`. The caller holds the lock for this row."""
        for field_name, value in changes.items():
            setattr(self, field_name, value)
        self.revision += 1
        self.save(update_fields=[*changes, "revision"])


class Role(models.TextChoices):
    AGENT = "agent"
    SUPERVISOR = "supervisor"
    ADMIN = "admin"


class Membership(Record):
    user = models.ForeignKey(User, models.PROTECT, related_name="+")
    role = models.CharField(max_length=16, choices=Role)
    display_name = models.CharField(max_length=100)
    active = models.BooleanField(default=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["org", "user"], name="membership_unique_user")
        ]
