"""Keeps knowledge in process memory. A draft reads every row's key, and only the changed rows."""

from collections.abc import Callable
from dataclasses import dataclass, field
from functools import lru_cache
from threading import Lock
from typing import TypeVar
from uuid import UUID

from django.db.models import QuerySet, TextField
from django.db.models.functions import Cast

from baton.assistant.choices import ExampleKind
from baton.assistant.models import KnowledgeEntry, LearnedExample
from baton.assistant.snapshots import (
    MAX_EXAMPLE_COUNT,
    EntrySnapshot,
    ExampleSnapshot,
    KnowledgeSnapshot,
)
from baton.organizations.compiled_queries import compile_values_query
from baton.organizations.context import get_current_org_id
from baton.organizations.models import Record

MAX_CACHED_ORGANIZATION_COUNT = 16

RecordT = TypeVar("RecordT", bound=Record)
SnapshotT = TypeVar("SnapshotT")
RowKey = tuple[str, int]
"""A row's id and revision."""
# Ids are read as text, because constructing thousands of UUIDs takes longer than the query.
KEY_COLUMNS = (Cast("id", TextField()), "revision")


@dataclass
class KnowledgeCache:
    entries: dict[RowKey, EntrySnapshot] = field(default_factory=dict)
    examples: dict[RowKey, ExampleSnapshot] = field(default_factory=dict)
    snapshot: KnowledgeSnapshot = field(default_factory=KnowledgeSnapshot)
    lock: Lock = field(default_factory=Lock)


def get_knowledge_snapshot() -> KnowledgeSnapshot:
    """Return all entries and the newest examples: the same object for as long as none changes."""
    cache = _get_cache(get_current_org_id())
    with cache.lock:
        entries = _refresh_rows(cache.entries, _list_entry_keys(), KnowledgeEntry, _copy_entry)
        examples = _refresh_rows(
            cache.examples, _list_example_keys(), LearnedExample, _copy_example
        )
        if entries is not cache.entries or examples is not cache.examples:
            cache.entries, cache.examples = entries, examples
            cache.snapshot = KnowledgeSnapshot(tuple(entries.values()), tuple(examples.values()))
        return cache.snapshot


@lru_cache(maxsize=MAX_CACHED_ORGANIZATION_COUNT)
def _get_cache(org_id: UUID) -> KnowledgeCache:
    return KnowledgeCache()


@compile_values_query
def _list_entry_keys() -> QuerySet[KnowledgeEntry, RowKey]:
    return KnowledgeEntry.objects.order_by("id").values_list(*KEY_COLUMNS)


@compile_values_query
def _list_example_keys() -> QuerySet[LearnedExample, RowKey]:
    newest_first = LearnedExample.objects.order_by("-created_at", "-id")
    return newest_first.values_list(*KEY_COLUMNS)[:MAX_EXAMPLE_COUNT]


def _refresh_rows(
    cached: dict[RowKey, SnapshotT],
    keys: list[RowKey],
    model: type[RecordT],
    copy_row: Callable[[RecordT], SnapshotT],
) -> dict[RowKey, SnapshotT]:
    """Return `cached` itself if no row was added, changed or deleted."""
    if keys == list(cached):
        return cached
    changed_rows = model.objects.in_bulk([key[0] for key in keys if key not in cached])
    refreshed = {}
    for key in keys:
        if key in cached:
            refreshed[key] = cached[key]
        elif row := changed_rows.get(UUID(key[0])):
            refreshed[key] = copy_row(row)
    return refreshed


def _copy_entry(entry: KnowledgeEntry) -> EntrySnapshot:
    return EntrySnapshot(
        id=entry.id,
        title=entry.title,
        answer=entry.answer,
        questions=tuple(entry.questions),
        updated_at=entry.updated_at,
    )


def _copy_example(example: LearnedExample) -> ExampleSnapshot:
    return ExampleSnapshot(
        entry_id=example.entry_id,
        kind=ExampleKind(example.kind),
        text=example.text,
        created_at=example.created_at,
    )
