from datetime import timedelta
from unittest.mock import patch

import pytest
from django.utils import timezone

from baton.assistant import tasks
from baton.assistant.generators.knowledge import KnowledgeDraftGenerator
from baton.assistant.models import DEFAULT_FALLBACK_REPLY
from baton.assistant.tests.factories import KnowledgeEntryFactory
from baton.conversations.choices import AuthorKind, HandoffReason, Mode
from baton.conversations.services.modes import take_control
from baton.conversations.tests.helpers import receive_text
from tests.factories import ConversationFactory

KNOWN_QUESTION = "What time do you close?"
UNKNOWN_QUESTION = "My invoice has the wrong tax number"


@pytest.fixture(autouse=True)
def entry(organization):
    return KnowledgeEntryFactory()


@pytest.fixture
def run_worker(time_machine):
    """Advances the stopped clock by `delay_seconds`, then runs the reply task."""
    time_machine.move_to(timezone.now(), tick=False)

    def run_task(conversation, delay_seconds=2):
        time_machine.shift(timedelta(seconds=delay_seconds))
        tasks.reply_to_conversation(conversation.org_id, conversation.id)
        conversation.refresh_from_db()

    return run_task


def interrupt_generation(callback):
    """Return a patch that runs `callback` while the generator is working."""
    generate_draft = KnowledgeDraftGenerator.generate_draft

    def generate_after_callback(generator, request):
        callback()
        return generate_draft(generator, request)

    return patch.object(KnowledgeDraftGenerator, "generate_draft", generate_after_callback)


def list_ai_replies(conversation):
    return [message.body for message in conversation.messages.filter(author_kind=AuthorKind.AI)]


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


def test_automation_answers_known_question_once(entry, run_worker):
    conversation = ConversationFactory(mode=Mode.AUTOMATION)
    receive_text(conversation, KNOWN_QUESTION)

    run_worker(conversation)
    run_worker(conversation, delay_seconds=120)

    assert list_ai_replies(conversation) == [entry.answer]


def test_automation_hands_off_unknown_question(run_worker):
    conversation = ConversationFactory(mode=Mode.AUTOMATION)
    receive_text(conversation, UNKNOWN_QUESTION)

    run_worker(conversation)

    assert list_ai_replies(conversation) == [DEFAULT_FALLBACK_REPLY]
    assert (conversation.mode, conversation.handoff_reason) == (Mode.HUMAN, HandoffReason.NO_ANSWER)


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
    failure = patch.object(KnowledgeDraftGenerator, "generate_draft", side_effect=SystemExit)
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
