from django.conf import settings
from django.db.models import QuerySet
from django.utils import translation

from baton.assistant.models import DEFAULT_FALLBACK_REPLY, AssistantSettings
from baton.organizations.compiled_queries import compile_query, compile_values_query
from baton.organizations.context import get_current_org_id
from baton.organizations.models import Organization


def list_assistant_settings() -> QuerySet[AssistantSettings]:
    return AssistantSettings.objects.all()


_load_settings = compile_query(list_assistant_settings)


def get_assistant_settings() -> AssistantSettings:
    """Return the stored settings, or unsaved defaults."""
    org_id = get_current_org_id()
    stored = _load_settings()
    return stored[0] if stored else AssistantSettings(id=org_id, org_id=org_id)


def get_fallback_reply(assistant_settings: AssistantSettings) -> str:
    """Return the team's own wording, or the default in the organization's language."""
    if assistant_settings.fallback_reply != DEFAULT_FALLBACK_REPLY:
        return assistant_settings.fallback_reply
    [(language,)] = _read_language()
    with translation.override(language):
        return translation.gettext(DEFAULT_FALLBACK_REPLY)


def get_model_name() -> str | None:
    """Return the name of the operator's model, or None if the built-in generator works alone."""
    return settings.AI_MODEL or None


@compile_values_query
def _read_language() -> QuerySet[Organization, tuple[str]]:
    return Organization.objects.filter(id=get_current_org_id()).values_list("language")
