from unittest.mock import patch

from baton.assistant.generators.base import generate_draft
from baton.conversations.choices import AuthorKind
from baton.organizations.context import get_current_org_id, open_system_context

KNOWN_QUESTION = "What time do you close?"
REWORDED_QUESTION = "At what time does the shop close today?"
PERSON_REQUEST = "quero falar com uma pessoa"
UNKNOWN_QUESTION = "My invoice has the wrong tax number"


def interrupt_generation(callback):
    """Return a patch that runs `callback` while the generator is working."""
    org_id = get_current_org_id()

    def generate_after_callback(request):
        with open_system_context(org_id):
            callback()
        return generate_draft(request)

    return patch("baton.assistant.services.replies.generate_draft", generate_after_callback)


def list_ai_replies(conversation):
    replies = conversation.messages.filter(author_kind=AuthorKind.AI).order_by("id")
    return [message.body for message in replies]
