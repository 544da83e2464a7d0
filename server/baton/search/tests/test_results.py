import random
from datetime import timedelta

import pytest
from django.utils import timezone

from baton.customers.models import Customer
from baton.search.selectors import search_conversations
from baton.search.tests.helpers import fetch_conversation_ids, fetch_message_ids, fetch_results
from tests.factories import ConversationFactory, MessageFactory


def get_past_time(days):
    return timezone.now() - timedelta(days=days)


def test_message_from_200_days_ago_is_found_without_accents(agent_client):
    message = MessageFactory(
        body="orçamento do balcão", created_at=get_past_time(200), conversation__status="closed"
    )
    MessageFactory()

    [result] = fetch_results(agent_client, "ORCAMENTO")

    assert result["conversation"]["id"] == str(message.conversation_id)
    assert (result["message_id"], result["snippet"]) == (str(message.id), message.body)


def test_conversation_appears_once_with_newest_match(agent_client, conversation):
    _, newest, _ = (
        MessageFactory(conversation=conversation, body="olive", created_at=get_past_time(days))
        for days in (1.01, 1, 100)
    )

    assert fetch_message_ids(agent_client, "olive") == [str(newest.id)]


def test_customer_matches_precede_message_matches(agent_client):
    ConversationFactory(customer__name="Marta Oliveira", last_message_at=get_past_time(9))
    message = MessageFactory(body="olive trees")

    assert fetch_message_ids(agent_client, "oliv") == [None, str(message.id)]


def test_one_result_holds_both_kinds_of_match(agent_client):
    MessageFactory(body="olive trees", conversation__customer__name="Marta Oliveira")

    [result] = fetch_results(agent_client, "oliv")

    assert (result["is_customer_match"], result["snippet"]) == (True, "olive trees")


def test_50_results_are_shared_between_customers_and_messages(agent_client, channel):
    ConversationFactory.create_batch(51, channel=channel, customer__name="Oliveira")
    MessageFactory.create_batch(31, conversation__channel=channel, body="olive")

    results = fetch_results(agent_client, "oliv")

    assert [result["is_customer_match"] for result in results] == [True] * 20 + [False] * 30


@pytest.mark.parametrize("namesake_count", [0, 2000])
def test_customer_matches_are_ordered_by_activity(agent_client, organization, namesake_count):
    Customer.objects.bulk_create(
        Customer(org=organization, name="Maria") for _ in range(namesake_count)
    )
    second, first, third = (
        str(ConversationFactory(customer__name="Maria", last_message_at=get_past_time(days)).id)
        for days in (2, 1, 3)
    )
    ConversationFactory(customer__name="Olga")

    assert fetch_conversation_ids(agent_client, "maria") == [first, second, third]


@pytest.mark.parametrize("query", ["", "a", " a ", "a" * 201, "a\x00b"], ids=len)
def test_invalid_query_gets_400(agent_client, query):
    response = agent_client.get("/search", {"q": query})

    assert (response.status_code, list(response.json()["fields"])) == (400, ["q"])


def test_query_of_200_characters_is_accepted(agent_client):
    message = MessageFactory(body="a" * 200)

    assert fetch_message_ids(agent_client, "a" * 200) == [str(message.id)]


def test_results_equal_plain_substring_matching(channel):
    generator = random.Random(5)
    conversations = ConversationFactory.create_batch(70, channel=channel, customer__name="")
    messages = [
        MessageFactory(
            conversation=generator.choice(conversations),
            body=generate_text(generator, word_count=8),
            created_at=get_past_time(generator.uniform(0, 400)),
        )
        for _ in range(300)
    ]

    for _ in range(100):
        query = generate_text(generator, word_count=generator.randint(1, 2))
        results = search_conversations(query=query)

        assert [result.message.id for result in results] == list_expected_ids(messages, query)


def generate_text(generator, word_count):
    words = (generator.choices("aaabb%_\\", k=generator.randint(2, 4)) for _ in range(word_count))
    return " ".join(map("".join, words))


def list_expected_ids(messages, query):
    pattern = f" {query}" if len(query) == 2 else query
    newest_ids = {}
    for message in sorted(messages, key=lambda message: message.created_at, reverse=True):
        if pattern in f" {message.body}":
            newest_ids.setdefault(message.conversation_id, message.id)
    return list(newest_ids.values())[:50]
