from baton.conversations.tests.helpers import post_action
from baton.whatsapp import tasks
from baton.whatsapp.models import ReadReceipt
from baton.whatsapp.tests.webhooks import build_text, post_items


def test_opening_thread_sends_one_receipt_for_newest_message(
    number, agent_client, conversation, graph
):
    newest = post_items(number, build_text())
    post_action(agent_client, conversation, "read")
    receipt = ReadReceipt.objects.get()

    for _ in range(2):
        tasks.send_read_receipt(receipt.org_id, receipt.id)

    expected = {"messaging_product": "whatsapp", "status": "read", "message_id": newest.external_id}
    assert graph.message_bodies == [expected]
