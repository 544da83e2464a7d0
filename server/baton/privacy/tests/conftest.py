from types import SimpleNamespace

import pytest

from baton.assistant.services.proposals import accept_proposal, propose_answer
from baton.assistant.services.unanswered_questions import record_unanswered_question
from baton.assistant.tests.factories import ReviewedDraftFactory
from baton.attachments.tests.factories import create_attachment
from baton.customer_tasks.tests.factories import TaskFactory
from baton.leads.tests.factories import LeadFactory
from baton.notes.tests.factories import NoteFactory
from baton.notifications.services.conversation_rules import process_events
from baton.whatsapp.models import CustomerAlias
from baton.whatsapp.tests.factories import BusinessNumberFactory
from baton.whatsapp.tests.webhooks import build_text, post_items
from tests.factories import MessageFactory


@pytest.fixture
def subject(organization, admin):
    """A WhatsApp customer with a row of every kind. Each row's text contains "zelmira"."""
    number, item = BusinessNumberFactory(), build_text("Zelmira asks", id="wamid.zelmira")
    conversation = post_items(number, item).conversation
    process_events()
    customer = conversation.customer
    customer.save_changes(name="Zelmira", email="zelmira@example.com", tags=["zelmira"])
    CustomerAlias.objects.create(org=organization, customer=customer, identifier="US.zelmira")
    photo = create_attachment(b"photo", filename="zelmira.jpg")
    MessageFactory(conversation=conversation, kind="image", attachment=photo, body="Zelmira's")
    NoteFactory(customer=customer, body="Zelmira pays late")
    TaskFactory(customer=customer, title="Call Zelmira")
    LeadFactory(customer=customer, name="Zelmira, converted")
    LeadFactory(phone=customer.phone, name="Zelmira, unconverted")
    record_unanswered_question(conversation, "Zelmira wonders")
    draft = ReviewedDraftFactory(
        conversation=conversation, question="Zelmira asks", state="rejected", reviewed_by=admin
    )
    proposal = propose_answer(draft_id=draft.id, member=admin, answer="We deliver on Saturday.")
    accept_proposal(proposal_id=proposal.id, member=admin)
    return SimpleNamespace(
        customer=customer, conversation=conversation, photo=photo, number=number, item=item
    )
