from django.conf import settings
from django.db.models import QuerySet

from baton.assistant.models import AssistantSettings
from baton.organizations.context import get_current_org_id


def list_assistant_settings() -> QuerySet[AssistantSettings]:
    return AssistantSettings.objects.all()


def get_assistant_settings() -> AssistantSettings:
    """Return the stored settings, or unsaved defaults."""
    org_id = get_current_org_id()
    return list_assistant_settings().first() or AssistantSettings(id=org_id, org_id=org_id)


def get_model_name() -> str | None:
    """Return the name of the operator's model, or None if the built-in generator works alone."""
    return settings.AI_MODEL or None
