from abc import ABC, abstractmethod
from collections.abc import Iterable
from typing import Any, ClassVar

from baton.organizations.models import Membership
from baton.organizations.permissions import Permission, require_permission
from baton.spreadsheets.reader import TableSchema

BATCH_SIZE = 5000

RowValues = dict[str, Any]
"""A validated row's column values. They are stored as JSON between the preview and the import."""
DuplicateKey = tuple[str, str]
"""A field's name and its normalized value."""


class Importer(ABC):
    """The rules for importing one model. Creating one checks the member's permission."""

    name: ClassVar[str]
    permission: ClassVar[Permission]
    schema: ClassVar[TableSchema]

    def __init__(self, member: Membership) -> None:
        require_permission(member, self.permission)
        self.member = member

    @abstractmethod
    def parse_cells(self, cells: dict[str, str]) -> RowValues:
        """Raises Django's or DRF's ValidationError, keyed by field name."""

    def merge_rows(self, rows: dict[int, RowValues]) -> dict[int, RowValues]:
        """Combine the rows that describe one record. Keys are row numbers."""
        return rows

    @abstractmethod
    def list_stored_values(self) -> Iterable[RowValues]:
        """Return the existing records, with the columns that `list_keys` reads."""

    @abstractmethod
    def list_keys(self, values: RowValues) -> list[DuplicateKey]:
        """Two records that share a key are duplicates."""

    @abstractmethod
    def create_records(self, rows: list[RowValues]) -> None:
        """`rows` is not empty."""
