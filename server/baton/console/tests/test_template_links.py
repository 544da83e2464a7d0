from datetime import timedelta
from uuid import uuid4

import pytest
from django.utils import timezone

from baton.console.sessions import SESSION_COOKIE
from baton.console.tests.clients import BrowserClient, get_form_errors
from baton.conversations.models import Message
from baton.leads.tests.factories import LeadFactory
from baton.organizations.context import open_system_context
from baton.whatsapp.tests.factories import MessageTemplateFactory
from tests.concurrency import run_concurrently
from tests.factories import ConversationFactory, CustomerFactory

PHONE = "+525555500142"


@pytest.fixture
def template(organization):
    return MessageTemplateFactory(org=organization)


@pytest.fixture
def conversation(organization, template):
    return ConversationFactory(
        org=organization, channel=template.channel, customer__wa_user_id="MX.1"
    )


@pytest.fixture
def url(agent_client, conversation):
    return create_link(agent_client, conversation_id=conversation.id)


def create_link(client, **fields):
    return client.post("/template-links", fields).json()["url"]


def submit_link(url, template, **fields):
    fields = {"client_id": uuid4(), "body_1": "Nara"} | fields
    return BrowserClient().post(f"{url}?template={template.id}", fields)


def test_link_sends_template_to_conversation_as_member(url, template, conversation, agent):
    submit_link(url, template)

    message = Message.objects.get()
    assert (message.conversation, message.author) == (conversation, agent)
    assert message.body == "Hi Nara, your order is ready."


def test_link_allows_one_send(url, template):
    submit_link(url, template)

    assert submit_link(url, template).status_code == 410
    assert Message.objects.count() == 1


@pytest.mark.django_db(transaction=True)
def test_concurrent_submissions_send_once(url, template, organization):
    responses = run_concurrently(*[lambda: submit_link(url, template)] * 2)

    assert sorted(response.status_code for response in responses) == [302, 410]
    with open_system_context(organization.id):
        assert Message.objects.count() == 1


def test_refused_value_leaves_link_usable(url, template):
    assert "body_1" in get_form_errors(submit_link(url, template, body_1="a\tb"))
    assert submit_link(url, template).status_code == 302


def test_link_expires_after_ten_minutes(url, template, time_machine):
    time_machine.move_to(timezone.now() + timedelta(minutes=10, seconds=1))

    assert submit_link(url, template).status_code == 410


def test_link_rechecks_membership(url, template, agent):
    agent.save_changes(active=False)

    assert submit_link(url, template).status_code == 403


def test_link_ends_with_its_session(url, template, agent_client):
    agent_client.post("/auth/sign-out")

    assert submit_link(url, template).status_code == 410


def test_link_page_names_recipient_and_organization(browser, url, conversation, organization):
    expected = f"To <strong>{conversation.customer.name}</strong>, from {organization.name}."

    assert expected in browser.get(url).text


def test_link_starts_no_session(browser, url):
    assert browser.get(url).status_code == 200
    assert SESSION_COOKIE not in browser.cookies


def test_link_ignores_submitted_recipient(url, template, conversation):
    submit_link(url, template, phone=PHONE)

    assert Message.objects.get().conversation == conversation


def test_conversation_link_refuses_template_of_other_number(url):
    assert submit_link(url, MessageTemplateFactory()).status_code == 404


def test_lead_link_creates_customer(agent_client, template):
    lead = LeadFactory(phone=PHONE)

    submit_link(create_link(agent_client, lead_id=lead.id), template)

    customer = Message.objects.get().conversation.customer
    assert (customer.name, customer.phone) == (lead.name, PHONE)


def test_visitor_link_sends_to_separate_customer(agent_client, template):
    visitor = CustomerFactory(phone=PHONE, web_visitor_id=str(uuid4()))

    submit_link(create_link(agent_client, customer_id=visitor.id), template)

    assert Message.objects.get().conversation.customer != visitor


def test_recipient_without_phone_is_refused(agent_client):
    response = agent_client.post("/template-links", {"customer_id": CustomerFactory().id})

    assert response.json()["code"] == "recipient_unreachable"


@pytest.mark.parametrize("field_names", [[], ["customer_id", "lead_id"]])
def test_request_needs_exactly_one_id(agent_client, field_names):
    response = agent_client.post("/template-links", dict.fromkeys(field_names, uuid4()))

    assert response.status_code == 400


@pytest.mark.parametrize(
    ("field_name", "row_factory"),
    [
        ("conversation_id", ConversationFactory),
        ("customer_id", CustomerFactory),
        ("lead_id", LeadFactory),
    ],
)
def test_row_of_other_organization_gets_404(
    agent_client, other_organization, field_name, row_factory
):
    with open_system_context(other_organization.id):
        row = row_factory()

    assert agent_client.post("/template-links", {field_name: row.id}).status_code == 404
