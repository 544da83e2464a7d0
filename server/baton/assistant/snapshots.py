"""Immutable copies of an organization's knowledge, for use outside a transaction."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from baton.assistant.choices import ExampleKind

MAX_EXAMPLE_COUNT = 2000


@dataclass(frozen=True, kw_only=True, slots=True)
class EntrySnapshot:
    id: UUID
    title: str
    answer: str
    questions: tuple[str, ...]
    updated_at: datetime


@dataclass(frozen=True, kw_only=True, slots=True)
class ExampleSnapshot:
    entry_id: UUID | None
    kind: ExampleKind
    text: str
    created_at: datetime


@dataclass(frozen=True, eq=False)
class KnowledgeSnapshot:
    """Hashed by identity, so that looking up its cached index reads no text."""

    entries: tuple[EntrySnapshot, ...] = ()
    examples: tuple[ExampleSnapshot, ...] = ()
