from django.conf import settings
from django.db.models import QuerySet
from django.utils import translation

from baton.assistant.models import DEFAULT_FALLBACK_REPLY, AssistantSettings
from baton.organizations.context import get_current_org_id
from baton.organizations.selectors import get_current_organization


def list_assistant_settings() -> QuerySet[AssistantSettings]:
    return AssistantSettings.objects.all()


def get_assistant_settings() -> AssistantSettings:
    """Return the stored settings, or unsaved defaults."""
    org_id = get_current_org_id()
    return list_assistant_settings().first() or AssistantSettings(id=org_id, org_id=org_id)


def get_fallback_reply(assistant_settings: AssistantSettings) -> str:
    """Return the team's own wording, or the default in the organization's language."""
    if assistant_settings.fallback_reply != DEFAULT_FALLBACK_REPLY:
        return assistant_settings.fallback_reply
    with translation.override(get_current_organization().language):
        return translation.gettext(DEFAULT_FALLBACK_REPLY)


def get_model_name() -> str | None:
    """Return the name of the operator's model, or None if the built-in generator works alone."""
    return settings.AI_MODEL or None
