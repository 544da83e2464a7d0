import logging
from dataclasses import replace

from baton.assistant.generators.base import DraftRequest, GeneratedDraft
from baton.assistant.generators.knowledge import build_knowledge_draft
from baton.assistant.generators.model import generate_model_draft
from baton.assistant.generators.model_client import ModelError
from baton.assistant.ranking.ranker import rank_entries
from baton.assistant.selectors.settings import get_model_name

MAX_MATCH_COUNT = 12

logger = logging.getLogger(__name__)


def generate_default_draft(request: DraftRequest) -> GeneratedDraft:
    """Use the operator's model if there is one and it works, and else the built-in generator."""
    matches = rank_entries(request.knowledge, request.question, limit=MAX_MATCH_COUNT)
    knowledge_draft = build_knowledge_draft(matches, fallback_reply=request.fallback_reply)
    if get_model_name() is None:
        return knowledge_draft
    try:
        return generate_model_draft(request, matches)
    except ModelError as error:
        logger.warning("The model call failed (%s): %s", error.failure, error)
        return replace(knowledge_draft, model_failure=error.failure)
