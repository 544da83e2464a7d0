"""The rows that events carry. An app adds one entry here for each of its event enums."""

from collections.abc import Callable
from dataclasses import dataclass
from enum import StrEnum
from functools import cached_property
from typing import Any
from uuid import UUID

from django.db.models import QuerySet

from baton.assistant.events import AssistantEvent
from baton.assistant.selectors.settings import list_assistant_settings
from baton.assistant.serializers.settings import AssistantSettingsSerializer
from baton.common.serializers import Serializer
from baton.conversations.events import ConversationEvent, DraftEvent, MessageEvent, ModeEvent
from baton.conversations.models import Message
from baton.conversations.selectors import (
    list_conversations,
    list_drafts,
    list_mode_changes,
    load_message_relations,
)
from baton.conversations.serializers import (
    ConversationSerializer,
    DraftSerializer,
    MessageSerializer,
    ModeChangeSerializer,
)
from baton.customer_tasks.events import TaskEvent
from baton.customer_tasks.selectors import list_tasks
from baton.customer_tasks.serializers import TaskSerializer
from baton.customers.events import CustomerEvent
from baton.customers.selectors import list_customers
from baton.customers.serializers import CustomerSerializer
from baton.events.member_events import MemberEvent
from baton.leads.events import LeadEvent
from baton.leads.selectors import list_leads
from baton.leads.serializers import LeadSerializer
from baton.notes.events import NoteEvent
from baton.notes.selectors import list_notes
from baton.notes.serializers import NoteSerializer
from baton.organizations.compiled_queries import compile_query
from baton.organizations.selectors import list_members
from baton.organizations.serializers import MemberSerializer
from baton.saved_replies.events import SavedReplyEvent
from baton.saved_replies.selectors import list_saved_replies
from baton.saved_replies.serializers import SavedReplySerializer


@dataclass(frozen=True)
class EventResource:
    name: str
    event_types: type[StrEnum]
    list_rows: Callable[[], QuerySet[Any]]
    serializer_class: type[Serializer]
    load_relations: Callable[[list[Any]], None] | None = None

    def load_rows(self, row_ids: list[UUID]) -> list[Any]:
        rows = self._query(row_ids=row_ids)
        if self.load_relations:
            self.load_relations(rows)
        return rows

    @cached_property
    def _query(self) -> Callable[..., list[Any]]:
        return compile_query(lambda *, row_ids: self.list_rows().filter(id__in=row_ids).order_by())


RESOURCES = [
    EventResource(
        "assistant_settings", AssistantEvent, list_assistant_settings, AssistantSettingsSerializer
    ),
    EventResource("conversations", ConversationEvent, list_conversations, ConversationSerializer),
    EventResource("customers", CustomerEvent, list_customers, CustomerSerializer),
    EventResource("drafts", DraftEvent, list_drafts, DraftSerializer),
    EventResource("leads", LeadEvent, list_leads, LeadSerializer),
    EventResource("members", MemberEvent, list_members, MemberSerializer),
    EventResource(
        "messages", MessageEvent, Message.objects.all, MessageSerializer, load_message_relations
    ),
    EventResource("mode_changes", ModeEvent, list_mode_changes, ModeChangeSerializer),
    EventResource("notes", NoteEvent, list_notes, NoteSerializer),
    EventResource("saved_replies", SavedReplyEvent, list_saved_replies, SavedReplySerializer),
    EventResource("tasks", TaskEvent, list_tasks, TaskSerializer),
]

RESOURCE_BY_EVENT_TYPE = {
    event_type.value: resource for resource in RESOURCES for event_type in resource.event_types
}
