import pytest
from django.db import connection

from baton.conversations.models import Message
from baton.customers.services import update_customer
from baton.organizations.context import open_context, open_user_context
from baton.search.models import CustomerDocument, MessageDocument
from baton.search.tests.helpers import fetch_conversation_ids, fetch_message_ids, fetch_results
from tests.factories import ConversationFactory, MessageFactory


@pytest.fixture
def message(organization):
    return create_matching_message(organization)


def create_matching_message(organization):
    conversation = ConversationFactory(org=organization, customer__name="Marta Oliveira")
    return MessageFactory(conversation=conversation, body="olive trees")


def call_search_functions():
    """Return the ids from the SQL functions, which no policy restricts."""
    with connection.cursor() as cursor:
        cursor.execute(
            "SELECT search_customer_conversations('oliv', 50) || search_messages('oliv', 50)"
        )
        return cursor.fetchone()[0]


def test_queryset_update_replaces_message_text(agent_client, message):
    Message.objects.update(body="fig leaves")

    assert fetch_message_ids(agent_client, "leaves") == [str(message.id)]
    assert fetch_results(agent_client, "trees") == []


def test_bulk_created_message_is_found(agent_client, conversation):
    message = MessageFactory.build(conversation=conversation, body="fig leaves")
    Message.objects.bulk_create([message])

    assert fetch_message_ids(agent_client, "leaves") == [str(message.id)]


def test_customer_is_found_by_whatsapp_spelling_of_phone(agent_client, conversation):
    update_customer(
        customer_id=conversation.customer_id, phone="+5531988550142", wa_id="553188550142"
    )

    assert fetch_conversation_ids(agent_client, "+55 31 8855-0142") == [str(conversation.id)]


def test_renamed_customer_is_found_by_new_name_only(agent_client, message):
    update_customer(customer_id=message.conversation.customer_id, name="Marta Souza")

    assert fetch_conversation_ids(agent_client, "souza") == [str(message.conversation_id)]
    assert fetch_results(agent_client, "oliveira") == []


def test_added_phone_is_found(agent_client, conversation):
    update_customer(customer_id=conversation.customer_id, phone="+5511955500188")

    assert fetch_conversation_ids(agent_client, "95550-0188") == [str(conversation.id)]


def test_deleting_customer_deletes_copies_of_text(message):
    message.conversation.customer.delete()

    assert (CustomerDocument.objects.count(), MessageDocument.objects.count()) == (0, 0)


def test_functions_return_only_current_organization(message, other_organization):
    create_matching_message(other_organization)

    assert call_search_functions() == [message.conversation_id, message.id]


def test_functions_return_nothing_to_member_of_other_organization(agent, other_organization):
    create_matching_message(other_organization)

    with open_user_context(agent.user_id, other_organization.id):
        assert call_search_functions() == []


def test_functions_return_nothing_to_deactivated_member(agent, message):
    agent.save_changes(active=False)

    with open_user_context(agent.user_id, agent.org_id):
        assert call_search_functions() == []


def test_functions_return_nothing_without_context(message):
    with open_context(org_id=None, actor=""):
        assert call_search_functions() == []
