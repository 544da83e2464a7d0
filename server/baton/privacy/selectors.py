from typing import Any

from django.db.models import Q, QuerySet

from baton.assistant.models import UnansweredQuestion
from baton.assistant.selectors.knowledge import list_learned_examples, list_proposals
from baton.attachments.models import Attachment
from baton.conversations.selectors import list_conversations, list_drafts, list_messages
from baton.customer_tasks.selectors import list_tasks
from baton.customers.models import Customer
from baton.customers.phones import list_equivalent_phones
from baton.leads.selectors import list_leads
from baton.notes.selectors import list_notes
from baton.whatsapp.models import CustomerAlias


def list_customer_records(customer: Customer) -> dict[str, QuerySet[Any]]:
    """Return the rows that hold data about `customer`, by resource name."""
    by_customer = Q(customer=customer)
    by_conversation = Q(conversation__customer=customer)
    by_draft = Q(draft__conversation__customer=customer)
    leads = list_leads().filter(by_customer | _build_unconverted_lead_condition(customer))
    return {
        "whatsapp_aliases": CustomerAlias.objects.filter(by_customer),
        "conversations": list_conversations().filter(by_customer),
        "messages": list_messages().filter(by_conversation),
        "files": Attachment.objects.filter(messages__conversation__customer=customer).distinct(),
        "drafts": list_drafts().filter(by_conversation),
        "notes": list_notes().filter(by_customer),
        "tasks": list_tasks().filter(by_customer | Q(customer=None, lead__in=leads)),
        "leads": leads,
        "learned_examples": list_learned_examples().filter(by_draft),
        "proposals": list_proposals().filter(by_draft),
        "unanswered_questions": UnansweredQuestion.objects.filter(by_conversation),
    }


def count_customer_records(customer: Customer) -> dict[str, int]:
    return {name: rows.count() for name, rows in list_customer_records(customer).items()}


def _build_unconverted_lead_condition(customer: Customer) -> Q:
    """A web visitor's phone is unverified, so it could select another person's lead."""
    if not customer.phone or customer.web_visitor_id:
        return Q()
    return Q(customer=None, phone__in=list_equivalent_phones(customer.phone))
