from dataclasses import replace
from itertools import accumulate

from baton.assistant.choices import ModelFailure
from baton.assistant.generators.base import DraftRequest, GeneratedDraft
from baton.assistant.generators.facts import find_unsupported_facts
from baton.assistant.generators.formatting import convert_markdown
from baton.assistant.generators.model_client import ModelError, request_model_output
from baton.assistant.generators.prompt import build_prompt
from baton.assistant.ranking.ranker import EntryMatch
from baton.conversations.choices import GeneratorKind, HandoffReason
from baton.conversations.models import MAX_BODY_LENGTH

# Keeps a typical prompt within the 4,096-token context that Ollama has by default.
MAX_TOTAL_SOURCE_LENGTH = 5000


def generate_model_draft(request: DraftRequest, ranking: list[EntryMatch]) -> GeneratedDraft:
    """Raises ModelError if the call fails or its output is unusable."""
    matches = _select_matches(ranking)
    output = request_model_output(build_prompt(request, [match.entry for match in matches]))
    fallback = GeneratedDraft(body=request.fallback_reply, generator=GeneratorKind.MODEL)
    if output.outcome != "answered":
        return replace(fallback, handoff_reason=HandoffReason(output.outcome))

    body = _validate_body(convert_markdown(_validate_body(output.reply), request.channel_kind))
    cited = _resolve_citations(output.source_numbers, matches)
    if not cited:
        return fallback
    source_texts = [f"{match.entry.title}\n{match.entry.answer}" for match in cited]
    return GeneratedDraft(
        body=body,
        generator=GeneratorKind.MODEL,
        sources=tuple(match.entry for match in cited),
        confidence=max(match.confidence for match in cited),
        unsupported_facts=find_unsupported_facts(body, [*source_texts, request.instructions]),
    )


def _select_matches(matches: list[EntryMatch]) -> list[EntryMatch]:
    """Keep entries that share no words with the question: it may be in another language."""
    total_lengths = accumulate(len(match.entry.answer) for match in matches)
    return matches[: sum(length <= MAX_TOTAL_SOURCE_LENGTH for length in total_lengths)]


def _validate_body(body: str) -> str:
    body = body.replace("\0", "").strip()
    if not 0 < len(body) <= MAX_BODY_LENGTH:
        message = f"The reply has {len(body)} characters; expected 1 to {MAX_BODY_LENGTH}."
        raise ModelError(ModelFailure.INVALID_OUTPUT, message)
    return body


def _resolve_citations(source_numbers: list[int], matches: list[EntryMatch]) -> list[EntryMatch]:
    if not all(1 <= number <= len(matches) for number in source_numbers):
        message = f"source_numbers has a value outside 1 to {len(matches)}."
        raise ModelError(ModelFailure.INVALID_OUTPUT, message)
    return [matches[number - 1] for number in dict.fromkeys(source_numbers)]
