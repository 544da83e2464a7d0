from datetime import timedelta

import pytest
from django.utils import timezone

from baton.assistant.models import DEFAULT_FALLBACK_REPLY, UnansweredQuestion
from baton.assistant.services.settings import set_automation_paused, update_assistant_settings
from baton.assistant.tests.factories import KnowledgeEntryFactory, ReviewedDraftFactory
from baton.assistant.tests.helpers import (
    KNOWN_QUESTION,
    PERSON_REQUEST,
    REWORDED_QUESTION,
    UNKNOWN_QUESTION,
    interrupt_generation,
    list_ai_replies,
)
from baton.conversations.choices import ChannelKind, HandoffReason, MessageKind, Mode
from baton.conversations.services.modes import change_mode
from baton.conversations.tests.helpers import receive_text
from baton.notifications.tests.helpers import list_notifications
from tests.factories import ConversationFactory

pytestmark = pytest.mark.usefixtures("entry")


@pytest.fixture
def conversation(automated_conversation):
    return automated_conversation


@pytest.fixture
def return_to_automation(conversation, supervisor, run_worker):
    def change_mode_and_run_worker():
        change_mode(conversation_id=conversation.id, member=supervisor, mode=Mode.AUTOMATION)
        run_worker(conversation)

    return change_mode_and_run_worker


def test_greeting_before_known_question_is_answered(conversation, entry, send_burst):
    send_burst(conversation, "hi", KNOWN_QUESTION)

    assert list_ai_replies(conversation) == [entry.answer]


def test_reworded_question_is_handed_off_before_calibration(conversation, send_burst):
    send_burst(conversation, REWORDED_QUESTION)

    assert conversation.handoff_reason == HandoffReason.NO_ANSWER


def test_reworded_question_is_answered_after_calibration(conversation, entry, send_burst):
    ReviewedDraftFactory.create_batch(30, confidence=0.3)

    send_burst(conversation, REWORDED_QUESTION)

    assert list_ai_replies(conversation) == [entry.answer]


def test_unanswered_question_is_recorded(conversation, send_burst):
    send_burst(conversation, UNKNOWN_QUESTION)

    assert UnansweredQuestion.objects.get().text == UNKNOWN_QUESTION


def test_request_for_person_is_acknowledged_once(conversation, send_burst):
    send_burst(conversation, PERSON_REQUEST)
    send_burst(conversation, PERSON_REQUEST)

    assert list_ai_replies(conversation) == [DEFAULT_FALLBACK_REPLY]


def test_request_for_person_changes_mode_with_reason(conversation, send_burst):
    send_burst(conversation, PERSON_REQUEST)

    change = conversation.mode_changes.get()
    assert (conversation.mode, change.reason, change.by_member) == (
        "human",
        "person_requested",
        None,
    )


def test_request_for_person_notifies_team(agent, conversation, send_burst):
    send_burst(conversation, PERSON_REQUEST)

    assert [notification.kind for notification in list_notifications(agent)] == ["handoff"]


def test_complaint_beside_known_question_is_handed_off(conversation, send_burst):
    send_burst(conversation, "Pésimo servicio", KNOWN_QUESTION)

    assert conversation.handoff_reason == HandoffReason.COMPLAINT


@pytest.mark.parametrize("kind", [MessageKind.IMAGE, MessageKind.VOICE, MessageKind.UNSUPPORTED])
def test_media_is_handed_off_despite_caption(conversation, run_worker, kind):
    receive_text(conversation, KNOWN_QUESTION).save_changes(kind=kind)

    run_worker(conversation)

    assert conversation.handoff_reason == HandoffReason.UNREADABLE_MEDIA


def test_answer_is_not_repeated(conversation, entry, send_burst):
    send_burst(conversation, KNOWN_QUESTION)
    send_burst(conversation, "When are you open?")

    assert list_ai_replies(conversation) == [entry.answer, DEFAULT_FALLBACK_REPLY]
    assert conversation.handoff_reason == HandoffReason.REPEATED_ANSWER


def test_answer_is_repeated_on_next_day(conversation, entry, send_burst, time_machine):
    send_burst(conversation, KNOWN_QUESTION)
    time_machine.shift(timedelta(hours=25))
    send_burst(conversation, KNOWN_QUESTION)

    assert list_ai_replies(conversation) == [entry.answer] * 2


def test_reply_limit_is_handed_off(conversation, send_burst, supervisor):
    KnowledgeEntryFactory(title="Payment", answer="Cards only.", questions=["How can I pay?"])
    update_assistant_settings(member=supervisor, reply_limit=1)

    send_burst(conversation, KNOWN_QUESTION)
    send_burst(conversation, "How can I pay?")

    assert conversation.handoff_reason == HandoffReason.REPLY_LIMIT


def test_closed_window_is_handed_off_without_message(run_worker):
    conversation = ConversationFactory(mode=Mode.AUTOMATION, channel__kind=ChannelKind.WHATSAPP)
    receive_text(conversation, KNOWN_QUESTION, sent_at=timezone.now() - timedelta(hours=26))

    run_worker(conversation)

    assert (conversation.handoff_reason, list_ai_replies(conversation)) == ("channel_refused", [])


@pytest.mark.parametrize("waiting_texts", [[], [PERSON_REQUEST], ["hello?"]])
def test_return_to_automation_answers_next_question(
    conversation, entry, send_burst, return_to_automation, waiting_texts
):
    send_burst(conversation, PERSON_REQUEST)
    send_burst(conversation, *waiting_texts)
    return_to_automation()

    send_burst(conversation, KNOWN_QUESTION)

    assert list_ai_replies(conversation) == [DEFAULT_FALLBACK_REPLY, entry.answer]
    assert conversation.mode == Mode.AUTOMATION


def test_return_to_automation_answers_waiting_question(
    conversation, entry, send_burst, return_to_automation
):
    conversation.save_changes(mode=Mode.HUMAN)
    send_burst(conversation, KNOWN_QUESTION)

    return_to_automation()

    assert list_ai_replies(conversation) == [entry.answer]


@pytest.mark.parametrize("text", [KNOWN_QUESTION, UNKNOWN_QUESTION, PERSON_REQUEST])
def test_pause_makes_every_reply_wait_for_review(conversation, send_burst, supervisor, text):
    set_automation_paused(member=supervisor, is_paused=True)

    send_burst(conversation, text)

    assert (list_ai_replies(conversation), conversation.has_pending_draft) == ([], True)


def test_pause_during_generation_holds_reply(conversation, send_burst, supervisor):
    with interrupt_generation(lambda: set_automation_paused(member=supervisor, is_paused=True)):
        send_burst(conversation, KNOWN_QUESTION)

    assert (list_ai_replies(conversation), conversation.has_pending_draft) == ([], True)
