from datetime import timedelta

from baton.conversations.choices import FailureReason, Mode
from baton.organizations.models import Role
from dev.sample_data.organizations import SampleOrganization
from dev.sample_data.whatsapp.thread_builder import build_whatsapp_thread


def seed_whatsapp_conversations(shop: SampleOrganization) -> None:
    ana = shop.members[Role.SUPERVISOR]

    age = timedelta(days=2)
    with build_whatsapp_thread(
        shop, age, "James Whitfield", "14155550134", Mode.AUTOMATION
    ) as thread:
        thread.receive_item("text", "Do you sell olive trees for a terrace?")
        thread.send_automatic_answer("Olive trees")
        thread.receive_item("text", "Let me know when the 180 is back")
        thread.take_control(ana)

    age = timedelta(hours=23, minutes=20)
    with build_whatsapp_thread(shop, age, "Marta Oliveira", "351912555018") as thread:
        thread.receive_item("text", "How often should I water the fern I bought?")
        thread.approve_answer("Watering", ana)
        thread.receive_item("image", "The tips are turning brown though")
        thread.send_reply(ana, "That is usually dry air. Is it close to a heater or a window?")
        thread.receive_item("voice")

    age = timedelta(minutes=47)
    with build_whatsapp_thread(shop, age, "Priya Nair", "5215555500151", Mode.AUTOMATION) as thread:
        thread.receive_item("text", "What time do you close today?")
        thread.send_automatic_answer("Opening hours")

    with build_whatsapp_thread(
        shop, timedelta(minutes=38), "Rafael Souza", "553188550199"
    ) as thread:
        thread.receive_item("text", "Order 4821 arrived with a cracked pot")
        thread.receive_item("voice")
        thread.send_reply(ana, "So sorry, Rafael. A new pot ships today at no charge.")
        thread.send_reply(ana, "Your tracking number is 77 3104 2290.")
        thread.fail_last_reply(FailureReason.CHANNEL_UNAVAILABLE)
        thread.send_reply(ana, "It should arrive on Tuesday.")

    age = timedelta(minutes=9)
    with build_whatsapp_thread(shop, age, "Lucía Fernández", "5215555500142") as thread:
        thread.receive_item("text", "Hi! Do you have monsteras in stock? 🌿")
        thread.approve_answer("Monstera prices", ana)
        thread.receive_item("text", "The large one, please. I live in Coyoacán.")
        thread.receive_item("text", "And can you deliver on Saturday?")
        thread.draft_answer("Delivery zones")

    _seed_other_message_types(shop)


def _seed_other_message_types(shop: SampleOrganization) -> None:
    dan = shop.members[Role.AGENT]

    with build_whatsapp_thread(shop, timedelta(hours=3), "Camila Reyes", "5215555500163") as thread:
        thread.receive_item("ad", "Hi! I need *low-light* plants for a _very_ small balcony")
        thread.send_reply(dan, "Hi Camila! These all do well in shade: https://example.com/shade")
        thread.receive_item("reaction", "❤️", targets_last_message=True)
        thread.receive_item("video", "This is the only one that has survived")
        thread.receive_item("document")
        thread.receive_item("order", "Can you repot it before delivery?")
        thread.send_reply(dan, "Of course. Where and when should we bring it?")
        thread.receive_item("list_reply", targets_last_message=True)
        thread.receive_item("location")
        thread.receive_item("text", "Flat 3. If I am out, call Irene")
        thread.receive_item("edit", "Flat 4B. If I am out, call Irene", targets_last_message=True)
        thread.receive_item("contacts")
        thread.send_reply(dan, "Booked for Saturday. See you then!")
        thread.receive_item("sticker")

    with build_whatsapp_thread(shop, timedelta(hours=7), "Óscar Peña", "5215555500170") as thread:
        thread.receive_item("forwarded", "Terrarium workshop, Sunday 11:00 at Casa Verde")
        thread.receive_item("text", "Mum, do you want to come?")
        thread.receive_item("revoke", targets_last_message=True)
        thread.receive_item("unsupported")
        thread.receive_item("number_change", "5215555500171")
        thread.receive_item("text", "This is my new number. Are there two places left?")
        thread.take_control(dan)
        thread.receive_item("echo", "There are. I have put you both on the list.")
