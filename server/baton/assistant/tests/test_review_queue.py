from datetime import timedelta

from django.utils import timezone

from baton.assistant.tests.factories import ReviewedDraftFactory
from baton.conversations.models import Conversation
from baton.conversations.services.drafts import approve_draft
from baton.conversations.tests.helpers import receive_text
from tests.factories import AiDraftFactory, ConversationFactory


def create_waiting_draft(minutes):
    conversation = ConversationFactory()
    receive_text(conversation, sent_at=timezone.now() - timedelta(minutes=minutes))
    return AiDraftFactory(conversation=conversation)


def list_draft_ids(page):
    return [item["draft"]["id"] for item in page["results"]]


def list_message_bodies(client):
    (item,) = client.get("/review-queue").json()["results"]
    return [message["body"] for message in item["messages"]]


def test_pages_list_longest_wait_first(agent_client):
    middle, oldest, newest = [str(create_waiting_draft(minutes).id) for minutes in (5, 30, 1)]

    first_page = agent_client.get("/review-queue?page_size=2").json()
    second_page = agent_client.get(first_page["next"]).json()

    assert list_draft_ids(first_page) + list_draft_ids(second_page) == [oldest, middle, newest]


def test_reviews_between_pages_skip_no_draft_with_equal_wait(agent_client):
    draft_ids = {str(create_waiting_draft(5).id) for _ in range(3)}
    Conversation.objects.update(waiting_since=timezone.now())
    first_page = agent_client.get("/review-queue?page_size=2").json()
    agent_client.post(f"/drafts/{list_draft_ids(first_page)[0]}/reject")

    second_page = agent_client.get(first_page["next"]).json()

    assert {*list_draft_ids(first_page), *list_draft_ids(second_page)} == draft_ids


def test_agent_gets_own_and_unassigned_drafts(agent, agent_client, colleague):
    own, unassigned, _ = [
        AiDraftFactory(conversation__assignee=assignee) for assignee in (agent, None, colleague)
    ]

    page = agent_client.get("/review-queue").json()

    assert list_draft_ids(page) == [str(own.id), str(unassigned.id)]


def test_count_depends_on_role(agent_client, supervisor_client, colleague):
    AiDraftFactory()
    AiDraftFactory(conversation__assignee=colleague)
    ReviewedDraftFactory()

    assert agent_client.get("/review-queue/count").json() == {"count": 1}
    assert supervisor_client.get("/review-queue/count").json() == {"count": 2}


def test_item_omits_answered_messages(agent, agent_client, conversation):
    receive_text(conversation, "Answered")
    approve_draft(draft_id=AiDraftFactory(conversation=conversation).id, reviewer=agent)
    receive_text(conversation, "Waiting")
    AiDraftFactory(conversation=conversation)

    assert list_message_bodies(agent_client) == ["Waiting"]


def test_item_has_five_newest_messages(agent_client, conversation):
    for body in "1234567":
        receive_text(conversation, body)
    AiDraftFactory(conversation=conversation)

    assert list_message_bodies(agent_client) == list("76543")
