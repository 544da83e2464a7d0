from baton.organizations.models import Role
from baton.saved_replies.services import create_saved_reply
from dev.sample_data.organizations import SampleOrganization

BODY_BY_SHORTCUT = {
    "checking": "One moment, {first_name}. I am checking that with the greenhouse.",
    "damaged": "So sorry, {first_name}. Could you send a photo? We will replace it at no charge.",
    "envío": "Hola {first_name}, tu pedido sale hoy. Te avisamos cuando esté cerca.",
    "hello": "Hi {first_name}, thanks for writing to Casa Verde! How can I help?",
    "pickup": "Hello {name}, your order is ready for pickup at the counter.",
    "thanks": "Thank you, {first_name}! Enjoy your new plant 🌿",
}


def seed_saved_replies(shop: SampleOrganization) -> None:
    for shortcut, body in BODY_BY_SHORTCUT.items():
        create_saved_reply(member=shop.members[Role.SUPERVISOR], shortcut=shortcut, body=body)
