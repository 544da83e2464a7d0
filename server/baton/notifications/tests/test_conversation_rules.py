from datetime import timedelta
from uuid import uuid4

import pytest
from django.utils import timezone

from baton.conversations.choices import AuthorKind, HandoffReason, Mode
from baton.conversations.services.drafts import create_pending_draft
from baton.conversations.services.modes import hand_off_conversation
from baton.conversations.services.outbound import create_outbound_message
from baton.conversations.tests.helpers import post_action, receive_text
from baton.notifications import tasks
from baton.notifications.services.presence import save_presence
from baton.notifications.tests.helpers import list_notifications
from baton.organizations.context import open_system_context
from tests.factories import ConversationFactory, MembershipFactory


def list_kinds(member):
    return [notification.kind for notification in list_notifications(member)]


def open_thread(member, conversation):
    save_presence(process_id=uuid4(), viewers={str(conversation.id): [str(member.id)]})


def create_draft(conversation):
    with open_system_context(conversation.org_id):
        create_pending_draft(conversation, question="Hello", body="Hi!")


def send_ai_reply(conversation):
    create_outbound_message(conversation, author_kind=AuthorKind.AI, body="Hi!")


@pytest.fixture
def assign_member(supervisor_client, conversation):
    """Runs no after-commit callback, as if the process crashed once it had committed."""

    def post_assignment(member):
        post_action(supervisor_client, conversation, "assign", assignee_id=member.id)

    return post_assignment


def test_unassigned_message_notifies_team(conversation, agent, supervisor):
    receive_text(conversation)

    assert list_kinds(agent) == list_kinds(supervisor) == ["message"]


def test_assigned_message_notifies_only_assignee(agent, colleague):
    receive_text(ConversationFactory(assignee=agent))

    assert (list_kinds(agent), list_kinds(colleague)) == (["message"], [])


def test_message_for_deactivated_assignee_notifies_team(agent):
    receive_text(ConversationFactory(assignee=MembershipFactory(active=False)))

    assert list_kinds(agent) == ["message"]


def test_deactivation_withholds_saved_notification(conversation, agent):
    receive_text(conversation)
    tasks.process_events(agent.org_id)

    agent.save_changes(active=False)

    assert list_kinds(agent) == []


def test_member_with_thread_open_is_skipped(conversation, agent, colleague):
    open_thread(agent, conversation)

    receive_text(conversation)

    assert (list_kinds(agent), list_kinds(colleague)) == ([], ["message"])


def test_viewer_of_stopped_process_is_notified(conversation, agent, time_machine):
    open_thread(agent, conversation)
    time_machine.move_to(timezone.now() + timedelta(seconds=31))

    receive_text(conversation)

    assert list_kinds(agent) == ["message"]


def test_new_message_replaces_notification(conversation, agent):
    receive_text(conversation, "First")
    tasks.process_events(agent.org_id)

    receive_text(conversation, "Second")

    assert [(item.text, item.sequence) for item in list_notifications(agent)] == [("Second", 2)]


def test_repeated_delivery_notifies_once(conversation, agent):
    for _ in range(3):
        receive_text(conversation, external_id="same")
        tasks.process_events(agent.org_id)

    assert [item.sequence for item in list_notifications(agent)] == [1]


def test_draft_silently_updates_message_notification(conversation, agent):
    receive_text(conversation)
    tasks.process_events(agent.org_id)

    create_draft(conversation)

    assert [(item.kind, item.is_silent) for item in list_notifications(agent)] == [("draft", True)]


def test_draft_silently_updates_handoff_notification(conversation, agent):
    conversation.save_changes(handoff_reason=HandoffReason.NO_ANSWER)
    receive_text(conversation)
    tasks.process_events(agent.org_id)

    create_draft(conversation)

    assert [(item.kind, item.is_silent) for item in list_notifications(agent)] == [("draft", True)]


def test_draft_is_audible_if_its_message_was_not_notified(agent):
    conversation = ConversationFactory(mode=Mode.AUTOMATION)
    receive_text(conversation)
    tasks.process_events(agent.org_id)

    create_draft(conversation)

    assert [(item.kind, item.is_silent) for item in list_notifications(agent)] == [("draft", False)]


def test_message_that_automation_is_answering_is_skipped(agent):
    receive_text(ConversationFactory(mode=Mode.AUTOMATION))

    assert list_kinds(agent) == []


def test_message_that_automation_answered_is_skipped(agent):
    conversation = ConversationFactory(mode=Mode.AUTOMATION)
    receive_text(conversation)

    send_ai_reply(conversation)

    assert list_kinds(agent) == []


def test_handoff_notifies_team(agent):
    conversation = ConversationFactory(mode=Mode.AUTOMATION)
    receive_text(conversation)
    tasks.process_events(agent.org_id)

    send_ai_reply(conversation)
    with open_system_context(conversation.org_id):
        hand_off_conversation(conversation, reason=HandoffReason.NO_ANSWER)

    assert list_kinds(agent) == ["handoff"]


def test_answered_message_is_not_delivered_late(conversation, agent):
    receive_text(conversation)
    tasks.process_events(agent.org_id)

    send_ai_reply(conversation)

    assert list_kinds(agent) == []


def test_assignment_notifies_assignee(assign_member, agent, colleague):
    assign_member(agent)

    assert (list_kinds(agent), list_kinds(colleague)) == (["assignment"], [])


def test_self_assignment_notifies_nobody(assign_member, supervisor):
    assign_member(supervisor)

    assert list_kinds(supervisor) == []


def test_assignee_with_thread_open_is_skipped(assign_member, conversation, agent):
    open_thread(agent, conversation)

    assign_member(agent)

    assert list_kinds(agent) == []
