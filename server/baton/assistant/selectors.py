from uuid import UUID

from django.db.models import QuerySet

from baton.assistant.models import AssistantSettings, KnowledgeEntry
from baton.organizations.context import get_current_org_id


def list_knowledge_entries() -> QuerySet[KnowledgeEntry]:
    return KnowledgeEntry.objects.all()


def get_knowledge_entry(*, entry_id: UUID) -> KnowledgeEntry:
    return KnowledgeEntry.objects.get(id=entry_id)


def get_assistant_settings() -> AssistantSettings:
    """Return the stored settings, or unsaved defaults."""
    return AssistantSettings.objects.first() or AssistantSettings(org_id=get_current_org_id())
