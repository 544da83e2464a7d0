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

    with build_thread(channel, timedelta(days=2), name="James Whitfield") as thread:
        thread.receive_text("Do you sell olive trees for a terrace?")
        thread.approve_answer("Olive trees", dan)
        thread.receive_text("Let me know when the 180 is back")
        thread.send_reply(dan, "Will do. We expect the next batch on Thursday.")

    with build_thread(channel, timedelta(days=1), name="Marta Oliveira") as thread:
        thread.receive_text("How often should I water the fern I bought?")
        thread.approve_answer("Watering", ana)
        thread.receive_text("The tips are turning brown though")
        thread.send_reply(ana, "That is usually dry air. Is it close to a heater or a window?")
        thread.receive_text("Right next to the window. Should I move it?")


def seed_recent_conversations(shop: SampleOrganization) -> None:
    ana, channel = shop.members[Role.SUPERVISOR], shop.web_channel

    with build_thread(channel, timedelta(minutes=85), name="Hotel Alameda") as thread:
        thread.receive_text("Could you quote 40 lobby planters?")
        thread.draft_answer("Business orders")

    with build_thread(channel, timedelta(minutes=47), Mode.AUTOMATION, name="Priya Nair") as thread:
        thread.receive_text("What time do you close today?")
        thread.send_automatic_answer("Opening hours")

    with build_thread(channel, timedelta(minutes=35), name="Rafael Souza") as thread:
        thread.receive_text("Order 4821 arrived with a cracked pot")
        thread.send_reply(ana, "So sorry, Rafael. A new pot ships today at no charge.")

    with build_thread(channel, timedelta(minutes=14), Mode.AUTOMATION, name="Tom Becker") as thread:
        thread.receive_text("My invoice has the wrong tax number")
        thread.hand_off_conversation()
        thread.receive_text("I would like to talk to a person, please")

    with build_thread(channel, timedelta(minutes=9), name="Lucía Fernández") as thread:
        thread.receive_text("Hi! Do you have monsteras in stock? 🌿")
        thread.approve_answer("Monstera prices", ana)
        thread.receive_text("The large one, please. I live in Coyoacán.")
        thread.receive_text("And can you deliver on Saturday?")
        thread.draft_answer("Delivery zones")
