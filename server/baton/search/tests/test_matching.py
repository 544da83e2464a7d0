import json
from pathlib import Path

import pytest

from baton.common.text_matching import build_match_condition
from baton.customers.models import Customer
from baton.search.tests.helpers import fetch_conversation_ids, fetch_results
from tests.factories import ConversationFactory, CustomerFactory, MessageFactory

# The app's offline search and highlighting are tested against the same file.
CASES = json.loads((Path(__file__).parent / "matching_cases.json").read_text("utf-8"))


@pytest.mark.parametrize("case", CASES, ids=lambda case: case["query"])
def test_message_matching(agent_client, case):
    MessageFactory(body=case["text"])

    assert bool(fetch_results(agent_client, case["query"])) == bool(case["match"])


@pytest.mark.parametrize(
    "case", [case for case in CASES if case["match"]], ids=lambda case: case["query"]
)
def test_snippet_of_long_message_contains_match(agent_client, case):
    MessageFactory(body=f"{'ß… 7 7 ' * 200}{case['text']}{' z' * 500}")

    [result] = fetch_results(agent_client, case["query"])

    assert " ".join(case["match"].split()) in result["snippet"]
    assert len(result["snippet"]) < 200


@pytest.mark.parametrize(
    "query",
    [
        "LUCIA",
        "cía fern",
        "fe",
        "+52 (55) 5550-0142",
        "55.5550.0142",
        "0142",
        "\u202a5550‑0142\u202c",
    ],
)
def test_customer_matches_by_name_or_phone(agent_client, query):
    conversation = ConversationFactory(
        customer__name="Lucía Fernández", customer__phone="+525555500142"
    )
    ConversationFactory(customer__name="Rafe Stone", customer__phone="+525555500199")

    assert fetch_conversation_ids(agent_client, query) == [str(conversation.id)]


def test_query_does_not_span_name_and_phone(agent_client):
    ConversationFactory(customer__name="Studio 8", customer__phone="+525555500142")

    assert fetch_results(agent_client, "8525") == []


@pytest.mark.parametrize("query", ["LUCIA", "l", "(55) 5550-0142"])
def test_match_condition_checks_each_field(organization, query):
    customer = CustomerFactory(name="Lucía", phone="+525555500142")
    CustomerFactory(name="Olga")

    assert Customer.objects.get(build_match_condition(query, "search_text")) == customer
