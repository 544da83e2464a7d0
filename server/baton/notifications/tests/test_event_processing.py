from unittest.mock import patch

from django.db import connection
from django.test.utils import CaptureQueriesContext
from django.utils import timezone

from baton.conversations.tests.helpers import receive_text
from baton.notifications import tasks
from baton.notifications.services.conversation_rules import enqueue_event_processing
from tests.factories import ConversationFactory


def test_scheduler_enqueues_unprocessed_events_once(conversation):
    receive_text(conversation)

    with patch.object(tasks.process_events, "delay", side_effect=tasks.process_events) as delay:
        tasks.enqueue_overdue_notifications()
        tasks.enqueue_overdue_notifications()

    delay.assert_called_once_with(conversation.org_id)


def test_burst_of_events_enqueues_one_task(
    organization, django_capture_on_commit_callbacks, time_machine
):
    time_machine.move_to(timezone.now(), tick=False)

    with django_capture_on_commit_callbacks() as callbacks:
        for _ in range(10):
            enqueue_event_processing(org_id=organization.id)

    assert len(callbacks) == 1


def test_query_count_is_independent_of_batch_size(agent):
    def count_queries(conversation_count):
        for conversation in ConversationFactory.create_batch(conversation_count):
            receive_text(conversation)
        with CaptureQueriesContext(connection) as queries:
            tasks.process_events(agent.org_id)
        return len(queries)

    tasks.process_events(agent.org_id)

    assert count_queries(1) == count_queries(10)
