from django.db import connection
from django.test.utils import CaptureQueriesContext

from baton.attachments.tests.factories import create_attachment
from tests.factories import MessageFactory


def list_thread_queries(client, conversation):
    with CaptureQueriesContext(connection) as queries:
        assert client.get("/messages", {"conversation_id": conversation.id}).status_code == 200
    return [query["sql"] for query in queries]


def create_photo_with_quotation(conversation):
    quoted_message = MessageFactory(conversation=conversation)
    MessageFactory(
        conversation=conversation, attachment=create_attachment(), quoted_message=quoted_message
    )


def test_query_count_does_not_grow_with_files_and_quotations(agent_client, conversation):
    create_photo_with_quotation(conversation)
    expected_count = len(list_thread_queries(agent_client, conversation))

    create_photo_with_quotation(conversation)

    assert len(list_thread_queries(agent_client, conversation)) == expected_count


def test_thread_without_files_reads_no_attachments(agent_client, conversation):
    MessageFactory(conversation=conversation)

    queries = list_thread_queries(agent_client, conversation)

    assert not any("attachments_attachment" in sql for sql in queries)
