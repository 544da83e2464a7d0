from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from django.db import connection
from django.db.models import QuerySet

from baton.conversations.models import Conversation, Message
from baton.conversations.selectors import list_conversations
from baton.organizations.compiled_queries import compile_query, compile_values_query
from baton.search.snippets import build_snippet

MAX_RESULT_COUNT = 50
# When more conversations match than fit, this many results are reserved for customer matches.
RESERVED_CUSTOMER_COUNT = 20

SEARCH_SQL = """
    SELECT
        build_search_pattern(%(query)s),
        search_customer_conversations(%(query)s, %(max_count)s),
        search_messages(%(query)s, %(max_count)s)
"""


@dataclass(frozen=True)
class MessageMatch:
    id: UUID
    created_at: datetime
    snippet: str


@dataclass(frozen=True)
class SearchResult:
    conversation: Conversation
    is_customer_match: bool
    message: MessageMatch | None


def search_conversations(*, query: str) -> list[SearchResult]:
    """Return one result per conversation: customer matches, then message matches, newest first."""
    with connection.cursor() as cursor:
        cursor.execute(SEARCH_SQL, {"query": query, "max_count": MAX_RESULT_COUNT})
        pattern, customer_match_ids, message_ids = cursor.fetchone()
    message_matches = _load_message_matches(message_ids, pattern)
    conversation_ids = _merge_conversation_ids(customer_match_ids, list(message_matches))
    conversations = {row.id: row for row in _list_conversations(ids=conversation_ids)}
    return [
        SearchResult(
            conversation=conversations[conversation_id],
            is_customer_match=conversation_id in customer_match_ids,
            message=message_matches.get(conversation_id),
        )
        for conversation_id in conversation_ids
        # Another transaction can delete a conversation between the queries.
        if conversation_id in conversations
    ]


def _load_message_matches(message_ids: list[UUID], pattern: str) -> dict[UUID, MessageMatch]:
    """Return the matches by conversation id, newest first."""
    rows = sorted(_read_messages(ids=message_ids), reverse=True)
    return {
        conversation_id: MessageMatch(message_id, created_at, build_snippet(body, pattern))
        for created_at, message_id, conversation_id, body in rows
    }


@compile_values_query
def _read_messages(*, ids: list[UUID]) -> QuerySet[Message, tuple[datetime, UUID, UUID, str]]:
    messages = Message.objects.filter(id__in=ids)
    return messages.values_list("created_at", "id", "conversation_id", "body")


@compile_query
def _list_conversations(*, ids: list[UUID]) -> QuerySet[Conversation]:
    return list_conversations().filter(id__in=ids).order_by()


def _merge_conversation_ids(
    customer_match_ids: list[UUID], message_match_ids: list[UUID]
) -> list[UUID]:
    message_only_count = len(set(message_match_ids) - set(customer_match_ids))
    customer_count = max(RESERVED_CUSTOMER_COUNT, MAX_RESULT_COUNT - message_only_count)
    distinct_ids = dict.fromkeys([*customer_match_ids[:customer_count], *message_match_ids])
    return list(distinct_ids)[:MAX_RESULT_COUNT]
