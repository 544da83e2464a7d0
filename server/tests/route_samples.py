"""One row for each API resource. `test_routes.py` fails on a resource that has no entry here."""

from baton.assistant.tests.factories import (
    KnowledgeEntryFactory,
    KnowledgeProposalFactory,
    LearnedExampleFactory,
)
from baton.attachments.tests.factories import create_attachment
from baton.conversations.tests.helpers import receive_text
from baton.customer_tasks.tests.factories import TaskFactory
from baton.leads.tests.factories import LeadFactory
from baton.notes.tests.factories import NoteFactory
from baton.notifications.tests.factories import DeviceTokenFactory
from baton.saved_replies.tests.factories import SavedReplyFactory
from tests import factories

# Each function creates a row in the current organization, related to `conversation` if it can be.
ROW_FACTORIES = {
    "attachments": lambda conversation: (
        factories.MessageFactory(attachment=create_attachment()).attachment
    ),
    "conversations": lambda conversation: factories.ConversationFactory(),
    "customers": lambda conversation: factories.CustomerFactory(),
    "device-tokens": lambda conversation: DeviceTokenFactory(),
    "drafts": lambda conversation: factories.AiDraftFactory(),
    "events": receive_text,
    "knowledge-entries": lambda conversation: KnowledgeEntryFactory(),
    "knowledge-proposals": lambda conversation: KnowledgeProposalFactory(),
    "learned-examples": lambda conversation: LearnedExampleFactory(),
    "leads": lambda conversation: LeadFactory(),
    "members": lambda conversation: factories.MembershipFactory(),
    "messages": lambda conversation: factories.MessageFactory(conversation=conversation),
    "mode-changes": lambda conversation: factories.ModeChangeFactory(conversation=conversation),
    "notes": lambda conversation: NoteFactory(),
    "review-queue": lambda conversation: factories.AiDraftFactory(),
    "saved-replies": lambda conversation: SavedReplyFactory(),
    "search": lambda conversation: factories.MessageFactory(body="Customer").conversation,
    "tasks": lambda conversation: TaskFactory(),
}

# The resource to which each id in a query or a request body refers.
RESOURCE_BY_FIELD = {
    "assignee_id": "members",
    "conversation_id": "conversations",
    "customer_id": "customers",
    "draft_id": "drafts",
    "entry_id": "knowledge-entries",
}

# Values of other fields and query parameters, where the schema alone gives no useful one.
FIELD_VALUES = {"after": 0}
