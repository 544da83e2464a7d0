"""The built-in generator. It quotes a knowledge entry, and needs no model and no network."""

from baton.assistant.generators.base import GeneratedDraft
from baton.assistant.ranking.ranker import EntryMatch
from baton.conversations.choices import GeneratorKind

MIN_CONFIDENCE = 0.15
MIN_SIMILARITY = 0.2


def build_knowledge_draft(matches: list[EntryMatch], *, fallback_reply: str) -> GeneratedDraft:
    """Return the answer of the first of `matches`, or the fallback reply if that match is weak."""
    best = matches[0] if matches else None
    if best is None or best.confidence < MIN_CONFIDENCE or best.similarity < MIN_SIMILARITY:
        return GeneratedDraft(body=fallback_reply, generator=GeneratorKind.BUILT_IN)
    return GeneratedDraft(
        body=best.entry.answer,
        generator=GeneratorKind.BUILT_IN,
        sources=(best.entry,),
        confidence=best.confidence,
    )
