from baton.conversations.tests.helpers import post_action
from tests.factories import ConversationFactory, MembershipFactory


def assign_member(client, conversation, member):
    return post_action(client, conversation, "assign", assignee_id=member and member.id).json()


def test_agent_claims_unassigned_conversation(agent, agent_client, conversation):
    assert assign_member(agent_client, conversation, agent)["assignee_id"] == str(agent.id)


def test_agent_releases_own_conversation(agent, agent_client):
    conversation = ConversationFactory(assignee=agent)

    assert assign_member(agent_client, conversation, None)["assignee_id"] is None


def test_agent_cannot_assign_colleague(agent_client, colleague, conversation):
    assert assign_member(agent_client, conversation, colleague)["code"] == "role_forbidden"


def test_agent_cannot_claim_conversation_of_colleague(agent, agent_client, colleague):
    conversation = ConversationFactory(assignee=colleague)

    assert assign_member(agent_client, conversation, agent)["code"] == "role_forbidden"


def test_supervisor_reassigns_conversation(supervisor_client, agent, colleague):
    conversation = ConversationFactory(assignee=colleague)

    assert assign_member(supervisor_client, conversation, agent)["assignee_id"] == str(agent.id)


def test_inactive_member_cannot_be_assigned(supervisor_client, conversation):
    error = assign_member(supervisor_client, conversation, MembershipFactory(active=False))

    assert error["field_codes"] == {"assignee_id": ["inactive_member"]}
