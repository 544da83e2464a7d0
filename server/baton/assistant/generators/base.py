"""The interface that `settings.DRAFT_GENERATOR` implements."""

from dataclasses import dataclass
from typing import Protocol
from uuid import UUID

from django.conf import settings
from django.utils.module_loading import import_string


@dataclass(frozen=True, kw_only=True)
class EntrySnapshot:
    id: UUID
    title: str
    answer: str
    questions: tuple[str, ...]


@dataclass(frozen=True, kw_only=True)
class DraftRequest:
    question: str
    entries: tuple[EntrySnapshot, ...]


@dataclass(frozen=True, kw_only=True)
class GeneratedDraft:
    body: str
    sources: tuple[EntrySnapshot, ...]
    confidence: float
    """From 0 to 1."""


class DraftGenerator(Protocol):
    def generate_draft(self, request: DraftRequest) -> GeneratedDraft | None:
        """Return None if no entry answers the question. Called with no transaction open."""


def get_draft_generator() -> DraftGenerator:
    generator_class: type[DraftGenerator] = import_string(settings.DRAFT_GENERATOR)
    return generator_class()
