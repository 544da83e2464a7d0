from datetime import timedelta

from baton.organizations.models import Role
from dev.sample_data.organizations import SampleOrganization
from dev.sample_data.thread_builder import build_thread


def seed_archived_conversation(shop: SampleOrganization) -> None:
    """Add an old thread of several pages. A search for "orcamento" opens it at its start."""
    ana = shop.members[Role.SUPERVISOR]
    with build_thread(
        shop.web_channel, timedelta(days=200), name="João Araújo", phone="+5511955500173"
    ) as thread:
        thread.receive_text("Bom dia! Vamos abrir um café na Roma Norte.")
        thread.send_reply(ana, "Bom dia, João! Como podemos ajudar?")
        thread.receive_text("Pode mandar o orçamento do balcão com samambaias?")
        thread.send_reply(ana, "Claro. São 40 vasos, e envio um de cada vez para você aprovar.")
        for number in range(1, 41):
            thread.send_reply(ana, f"Vaso {number}: samambaia de {20 + number} cm.")
            thread.receive_text(f"Vaso {number} aprovado")
        thread.close_conversation()
