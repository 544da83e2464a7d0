from datetime import timedelta

from baton.assistant.services.knowledge import create_knowledge_entry
from baton.organizations.context import open_system_context
from baton.organizations.models import Role
from dev.sample_data.organizations import create_sample_organization
from dev.sample_data.thread_builder import build_thread


def seed_bike_shop() -> None:
    shop = create_sample_organization(
        "Norte Bikes",
        {
            Role.ADMIN: ("olga@example.com", "Olga Ruiz"),
            Role.AGENT: ("ana@example.com", "Ana Morales"),
        },
    )
    with open_system_context(shop.organization.id):
        create_knowledge_entry(
            member=shop.members[Role.ADMIN],
            title="Tune-up price",
            answer="A full tune-up costs $650 and takes two working days.",
            questions=["How much is a tune-up?", "How long does a service take?"],
        )

        with build_thread(shop.web_channel, timedelta(hours=26), name="Iker Salas") as thread:
            thread.receive_text("Is my gravel bike ready? Ticket 218")
            thread.send_reply(shop.members[Role.AGENT], "It is! Pick it up any time before 18:00.")

        with build_thread(shop.web_channel, timedelta(minutes=20), name="Mei Tanaka") as thread:
            thread.receive_text("How much is a tune-up for a city bike?")
            thread.draft_answer("Tune-up price")
