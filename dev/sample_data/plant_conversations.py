from datetime import timedelta

from baton.conversations.choices import Mode
from baton.organizations.models import Role
from dev.sample_data.organizations import SampleOrganization
from dev.sample_data.thread_builder import build_thread


def seed_earlier_conversations(shop: SampleOrganization) -> None:
    ana, dan, channel = shop.members[Role.SUPERVISOR], shop.members[Role.AGENT], shop.web_channel

    with build_thread(channel, timedelta(days=6, hours=3), name="Ben Kowalski") as thread:
        thread.receive_text("Can I return a plant that I bought last week?")
        thread.approve_answer("Returns", dan)
        thread.receive_text("Great, I will come by tomorrow")
        thread.send_reply(dan, "See you then, Ben!")
        thread.close_conversation()

    with build_thread(channel, timedelta(days=5), Mode.AUTOMATION, name="Estudio Ocho") as thread:
        thread.receive_text("Hola, buscamos dos olivos grandes para la entrada")
        thread.hand_off_conversation()
        thread.send_reply(ana, "¡Hola! Tenemos dos de 180 cm. Les envío la cotización hoy.")
        thread.close_conversation()

    with build_thread(channel, timedelta(days=4, hours=2), name="🌻 Nara") as thread:
        thread.receive_text("Which plants are safe for cats? Mine eats everything 🐈")
        thread.approve_answer("Pet-safe plants", ana)

    with build_thread(channel, timedelta(days=3, hours=1), Mode.AUTOMATION) as thread:
        thread.receive_text("Can I pay by card?")
        thread.send_automatic_answer("Payment methods")


def seed_recent_conversations(shop: SampleOrganization) -> None:
    channel = shop.web_channel

    with build_thread(channel, timedelta(minutes=85), name="Hotel Alameda") as thread:
        thread.receive_text("Could you quote 40 lobby planters?")
        thread.draft_answer("Business orders")

    with build_thread(channel, timedelta(minutes=14), Mode.AUTOMATION, name="Tom Becker") as thread:
        thread.receive_text("My invoice has the wrong tax number")
        thread.hand_off_conversation()
        thread.receive_text("I would like to talk to a person, please")
