from datetime import timedelta
from unittest.mock import patch

import pytest
from django.utils import timezone

from baton.assistant import tasks
from baton.assistant.models import DEFAULT_FALLBACK_REPLY
from baton.assistant.tests.helpers import (
    KNOWN_QUESTION,
    UNKNOWN_QUESTION,
    interrupt_generation,
    list_ai_replies,
)
from baton.conversations.choices import HandoffReason, Mode
from baton.conversations.services.modes import take_control
from baton.conversations.tests.helpers import receive_text
from tests.factories import ConversationFactory

pytestmark = pytest.mark.usefixtures("entry")


def test_training_mode_drafts_answer_with_source(conversation, entry, run_worker):
    receive_text(conversation, KNOWN_QUESTION)

    run_worker(conversation)

    draft = conversation.drafts.get()
    assert draft.body == entry.answer
    assert draft.sources == [{"id": str(entry.id), "title": entry.title}]


def test_training_mode_sends_nothing(conversation, run_worker):
    receive_text(conversation, KNOWN_QUESTION)

    run_worker(conversation)

    assert list_ai_replies(conversation) == []


def test_training_mode_drafts_fallback_for_unknown_question(conversation, run_worker):
    receive_text(conversation, UNKNOWN_QUESTION)

    run_worker(conversation)

    draft = conversation.drafts.get()
    assert (draft.body, draft.is_fallback) == (DEFAULT_FALLBACK_REPLY, True)


def test_automation_answers_known_question_once(automated_conversation, entry, run_worker):
    receive_text(automated_conversation, KNOWN_QUESTION)

    run_worker(automated_conversation)
    run_worker(automated_conversation, delay_seconds=120)

    assert list_ai_replies(automated_conversation) == [entry.answer]


def test_automation_sends_fallback_for_unknown_question(automated_conversation, send_burst):
    send_burst(automated_conversation, UNKNOWN_QUESTION)

    assert list_ai_replies(automated_conversation) == [DEFAULT_FALLBACK_REPLY]


def test_automation_hands_off_unknown_question(automated_conversation, send_burst):
    send_burst(automated_conversation, UNKNOWN_QUESTION)

    assert automated_conversation.mode == Mode.HUMAN
    assert automated_conversation.handoff_reason == HandoffReason.NO_ANSWER


def test_human_mode_gets_no_draft(run_worker):
    conversation = ConversationFactory(mode=Mode.HUMAN)
    receive_text(conversation, KNOWN_QUESTION)

    run_worker(conversation)

    assert not conversation.drafts.exists()


def test_burst_gets_one_draft_from_all_messages(conversation, run_worker):
    fragments = ["oi", "a mesa", "de carvalho", "160 cm", "quanto?"]
    for fragment in fragments:
        receive_text(conversation, fragment)
        run_worker(conversation, delay_seconds=1)

    run_worker(conversation, delay_seconds=1)

    assert conversation.drafts.get().question.splitlines() == fragments


def test_continuous_burst_is_answered_after_ten_seconds(conversation, run_worker):
    for _ in range(10):
        receive_text(conversation)
        run_worker(conversation, delay_seconds=1)

    assert conversation.drafts.count() == 1


@pytest.mark.parametrize("mode", [Mode.TRAINING, Mode.AUTOMATION])
def test_take_control_during_generation_discards_reply(agent, run_worker, mode):
    conversation = ConversationFactory(mode=mode)
    receive_text(conversation, KNOWN_QUESTION)

    with interrupt_generation(lambda: take_control(conversation_id=conversation.id, member=agent)):
        run_worker(conversation)

    assert conversation.mode == Mode.HUMAN
    assert (list_ai_replies(conversation), conversation.drafts.count()) == ([], 0)


def test_message_during_generation_joins_next_draft(conversation, run_worker):
    receive_text(conversation, "First")
    with interrupt_generation(lambda: receive_text(conversation, "Second")):
        run_worker(conversation)

    run_worker(conversation)

    assert conversation.drafts.get().question == "First\nSecond"


def test_reply_is_due_again_after_worker_failure(conversation, run_worker):
    receive_text(conversation, KNOWN_QUESTION)
    failure = patch("baton.assistant.services.replies.generate_draft", side_effect=SystemExit)
    with failure, pytest.raises(SystemExit):
        run_worker(conversation)

    run_worker(conversation, delay_seconds=600)

    assert conversation.has_pending_draft


def test_scheduler_enqueues_overdue_reply(conversation, time_machine):
    receive_text(conversation)
    time_machine.move_to(timezone.now() + timedelta(seconds=10))

    with patch("baton.assistant.services.replies.enqueue_reply") as enqueue_reply:
        tasks.enqueue_overdue_replies()

    enqueue_reply.assert_called_once_with(
        org_id=conversation.org_id, conversation_id=conversation.id
    )
