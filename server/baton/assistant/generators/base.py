from collections.abc import Callable
from dataclasses import dataclass

from django.conf import settings
from django.utils.module_loading import import_string

from baton.assistant.choices import ModelFailure
from baton.assistant.snapshots import EntrySnapshot, KnowledgeSnapshot
from baton.conversations.choices import ChannelKind, GeneratorKind, HandoffReason


@dataclass(frozen=True)
class EarlierMessage:
    is_from_customer: bool
    body: str


@dataclass(frozen=True, kw_only=True)
class DraftRequest:
    question: str
    knowledge: KnowledgeSnapshot
    fallback_reply: str
    instructions: str = ""
    earlier_messages: tuple[EarlierMessage, ...] = ()
    """Of the same conversation, oldest first."""
    channel_kind: str = ChannelKind.WEB


@dataclass(frozen=True, kw_only=True)
class GeneratedDraft:
    body: str
    generator: GeneratorKind
    sources: tuple[EntrySnapshot, ...] = ()
    confidence: float = 0
    """From 0 to 1. Comparable only between drafts of one generator and one organization."""
    unsupported_facts: tuple[str, ...] = ()
    handoff_reason: HandoffReason | None = None
    """Why the model declined to answer."""
    model_failure: ModelFailure | None = None
    """Why the built-in generator answered instead of the model."""

    @property
    def is_fallback(self) -> bool:
        return not self.sources


def generate_draft(request: DraftRequest) -> GeneratedDraft:
    """Run `settings.DRAFT_GENERATOR`. It may call a model, so no transaction may be open.

    It is imported on first use, so that a process which drafts nothing does not load NumPy.
    """
    generator: Callable[[DraftRequest], GeneratedDraft] = import_string(settings.DRAFT_GENERATOR)
    return generator(request)
