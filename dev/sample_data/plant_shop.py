from baton.assistant.services.knowledge import create_knowledge_entry
from baton.organizations.context import open_system_context
from baton.organizations.models import Role
from dev.sample_data.organizations import create_sample_organization
from dev.sample_data.plant_archive import seed_archived_conversation
from dev.sample_data.plant_conversations import (
    seed_earlier_conversations,
    seed_recent_conversations,
)
from dev.sample_data.plant_customers import seed_customer_records
from dev.sample_data.plant_knowledge import PLANT_KNOWLEDGE
from dev.sample_data.plant_reviews import seed_review_history
from dev.sample_data.plant_saved_replies import seed_saved_replies
from dev.sample_data.plant_whatsapp_conversations import seed_whatsapp_conversations


def seed_plant_shop() -> None:
    shop = create_sample_organization(
        "Casa Verde Plants",
        {
            Role.ADMIN: ("olga@example.com", "Olga Ruiz"),
            Role.SUPERVISOR: ("ana@example.com", "Ana Morales"),
            Role.AGENT: ("dan@example.com", "Dan Kim"),
        },
    )
    with open_system_context(shop.organization.id):
        for fields in PLANT_KNOWLEDGE:
            create_knowledge_entry(member=shop.members[Role.SUPERVISOR], **fields)
        seed_saved_replies(shop)
        seed_archived_conversation(shop)
        seed_review_history(shop)
        seed_earlier_conversations(shop)
        seed_recent_conversations(shop)
        seed_whatsapp_conversations(shop)
        seed_customer_records(shop)
