import pytest

from baton.conversations.choices import Mode
from baton.conversations.tests.helpers import post_action, post_message, receive_text
from tests.clients import create_member_client
from tests.concurrency import run_concurrently
from tests.factories import ConversationFactory


@pytest.fixture
def conversation(organization):
    return ConversationFactory(org=organization, mode=Mode.HUMAN)


def test_message_names_its_author(agent, agent_client, conversation):
    message = post_message(agent_client, conversation).json()

    assert (message["author_kind"], message["author_id"]) == ("member", str(agent.id))


def test_web_message_is_sent_at_once(agent_client, conversation):
    assert post_message(agent_client, conversation).json()["status"] == "sent"


def test_reply_ends_customer_wait(agent_client, conversation):
    receive_text(conversation)

    post_message(agent_client, conversation)

    conversation.refresh_from_db()
    assert conversation.waiting_since is None


def test_repeated_client_id_stores_one_message(agent_client, conversation):
    post_message(agent_client, conversation, client_id="same")
    post_message(agent_client, conversation, client_id="same")

    assert conversation.messages.count() == 1


def test_repeat_succeeds_after_conversation_closes(agent_client, conversation):
    first = post_message(agent_client, conversation, client_id="same")
    post_action(agent_client, conversation, "close")

    assert post_message(agent_client, conversation, client_id="same").json() == first.json()


@pytest.mark.django_db(transaction=True)
def test_concurrent_repeats_return_same_message(agent_client, conversation):
    responses = run_concurrently(
        *[lambda: post_message(agent_client, conversation, client_id="same")] * 4
    )

    assert len({response.json()["id"] for response in responses}) == 1


def test_client_id_is_unique_per_sender(agent_client, colleague, conversation):
    post_message(agent_client, conversation, client_id="same")
    post_message(create_member_client(colleague), conversation, client_id="same")

    assert conversation.messages.count() == 2


def test_client_id_reused_for_other_text_is_refused(agent_client, conversation):
    post_message(agent_client, conversation, "First", client_id="same")

    response = post_message(agent_client, conversation, "Second", client_id="same")

    assert response.json()["code"] == "client_id_conflict"


@pytest.mark.parametrize("mode", [Mode.TRAINING, Mode.AUTOMATION])
def test_sending_requires_human_mode(agent_client, mode):
    response = post_message(agent_client, ConversationFactory(mode=mode))

    assert response.json()["code"] == "human_mode_required"


def test_closed_conversation_refuses_message(agent_client, conversation):
    post_action(agent_client, conversation, "close")

    assert post_message(agent_client, conversation).json()["code"] == "conversation_closed"


@pytest.mark.parametrize(("length", "expected_status"), [(4096, 201), (4097, 400)])
def test_body_limit_is_4096_characters(agent_client, conversation, length, expected_status):
    assert post_message(agent_client, conversation, "a" * length).status_code == expected_status


@pytest.mark.parametrize("body", ["", "  \n", "a\x00b"])
def test_invalid_body_gets_field_error(agent_client, conversation, body):
    assert list(post_message(agent_client, conversation, body).json()["fields"]) == ["body"]
