from typing import TypedDict, Unpack
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from baton.assistant.models import KnowledgeEntry
from baton.assistant.services.unanswered_questions import resolve_unanswered_questions
from baton.organizations.models import Membership
from baton.organizations.permissions import Permission, require_permission


class EntryFields(TypedDict, total=False):
    title: str
    answer: str
    questions: list[str]


@transaction.atomic
def create_knowledge_entry(*, member: Membership, **fields: Unpack[EntryFields]) -> KnowledgeEntry:
    require_permission(member, Permission.MANAGE_KNOWLEDGE)
    entry = KnowledgeEntry.objects.create(org_id=member.org_id, **fields)
    resolve_unanswered_questions(entry.questions)
    return entry


@transaction.atomic
def update_knowledge_entry(
    *, entry_id: UUID, member: Membership, **changes: Unpack[EntryFields]
) -> KnowledgeEntry:
    entry = _lock_entry(entry_id, member)
    entry.save_changes(updated_at=timezone.now(), **changes)
    resolve_unanswered_questions(entry.questions)
    return entry


@transaction.atomic
def delete_knowledge_entry(*, entry_id: UUID, member: Membership) -> None:
    _lock_entry(entry_id, member).delete()


def _lock_entry(entry_id: UUID, member: Membership) -> KnowledgeEntry:
    entry = KnowledgeEntry.objects.lock_rows().get(id=entry_id)
    require_permission(member, Permission.MANAGE_KNOWLEDGE)
    return entry
