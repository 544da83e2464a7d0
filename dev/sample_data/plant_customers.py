"""Profiles, notes, tasks and leads for the customers of the sample conversations."""

from datetime import timedelta

import time_machine
from django.utils import timezone

from baton.conversations.models import Conversation
from baton.customer_tasks.services import create_task
from baton.customers.services import update_customer
from baton.leads.models import LeadSource, LeadStage
from baton.leads.services import create_lead
from baton.notes.services import create_note
from baton.organizations.models import Role
from dev.sample_data.organizations import SampleOrganization

OLGA, ANA, DAN = Role.ADMIN, Role.SUPERVISOR, Role.AGENT

PROFILES = [
    ("Lucía Fernández", "lucia@example.com", ["repeat buyer", "indoor"]),
    ("Hotel Alameda", "compras@alameda.example.com", ["wholesale"]),
    ("Estudio Ocho", "ocho@example.com", ["wholesale", "outdoor"]),
    ("James Whitfield", "james@example.com", ["outdoor"]),
    ("Marta Oliveira", None, ["repeat buyer", "indoor"]),
]

NOTES = [
    ("Lucía Fernández", ANA, "Third order this year. Her building has no lift: send two people."),
    ("Rafael Souza", DAN, "Second breakage with this courier. Replace it for free."),
    ("Hotel Alameda", ANA, "Floor price is 740 a planter. Their purchasing lead is Irene."),
]

# Title, assignee, customer name, hours until it is due.
TASKS = [
    ("Send the planter quote", ANA, "Hotel Alameda", -24),
    ("Confirm Saturday delivery", ANA, "Lucía Fernández", 1),
    ("Ship replacement pot", ANA, "Rafael Souza", 3),
    ("Call the courier", ANA, None, 4),
    ("Olive tree back in stock", ANA, "James Whitfield", 72),
    ("Ask for a review", ANA, "Priya Nair", 288),
    ("Photograph the spring catalogue", ANA, None, None),
    ("Correct the tax number on the invoice", DAN, "Tom Becker", 2),
    ("Ask how the fern is doing", DAN, "Marta Oliveira", 168),
    ("Renew the greenhouse lease", OLGA, None, 96),
]

# Name, owner, stage, amount, age in days.
LEADS = [
    ("Ben Kowalski", DAN, LeadStage.LOST, "950", 6),
    ("Estudio Ocho", ANA, LeadStage.QUALIFIED, "12,000", 4),
    ("James Whitfield", ANA, LeadStage.CONTACTED, "7,300", 2),
    ("Lucía Fernández", ANA, LeadStage.QUALIFIED, "4,200", 0),
    ("Hotel Alameda", DAN, LeadStage.NEW, "38,000", 0),
]


def seed_customer_records(shop: SampleOrganization) -> None:
    for name, email, tags in PROFILES:
        update_customer(customer_id=_get_conversation(name).customer_id, email=email, tags=tags)
    _seed_notes(shop)
    _seed_tasks(shop)
    _seed_leads(shop)


def _seed_notes(shop: SampleOrganization) -> None:
    for name, role, body in NOTES:
        conversation = _get_conversation(name)
        with time_machine.travel(conversation.last_message_at - timedelta(seconds=30)):
            create_note(
                member=shop.members[role],
                customer_id=conversation.customer_id,
                conversation_id=conversation.id,
                body=body,
            )


def _seed_tasks(shop: SampleOrganization) -> None:
    current_hour = timezone.now().replace(minute=0, second=0, microsecond=0)
    for title, role, name, hour_count in TASKS:
        create_task(
            member=shop.members[role],
            title=title,
            customer_id=_get_conversation(name).customer_id if name else None,
            due_at=current_hour + timedelta(hours=hour_count) if hour_count else None,
        )


def _seed_leads(shop: SampleOrganization) -> None:
    create_lead(
        member=shop.members[ANA],
        name="Café Nube",
        phone="55 5550 0177",
        email="hola@example.com",
        stage=LeadStage.WON,
        value="18,900",
        owner_id=shop.members[DAN].id,
    )
    for name, role, stage, value, age_in_days in LEADS:
        conversation = _get_conversation(name)
        with time_machine.travel(timezone.now() - timedelta(days=age_in_days)):
            create_lead(
                member=shop.members[ANA],
                name=name,
                phone=conversation.customer.phone,
                email=conversation.customer.email,
                source=LeadSource(conversation.channel.kind),
                stage=stage,
                value=value,
                owner_id=shop.members[role].id,
                customer_id=conversation.customer_id,
            )


def _get_conversation(customer_name: str) -> Conversation:
    return Conversation.objects.filter(customer__name=customer_name).latest("last_message_at")
