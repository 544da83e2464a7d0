from uuid import uuid4

from baton.conversations.services.inbound import InboundMessage, receive_message
from baton.organizations.context import open_system_context


def receive_text(conversation, body="Hello", *, external_id=None, sent_at=None):
    """Deliver a customer message, and refresh `conversation`."""
    inbound = InboundMessage(external_id=external_id or str(uuid4()), body=body, sent_at=sent_at)
    with open_system_context(conversation.org_id):
        message = receive_message(
            channel=conversation.channel, customer_id=conversation.customer_id, inbound=inbound
        )
        conversation.refresh_from_db()
    return message


def post_message(client, conversation, body="Hello", *, client_id=None, **fields):
    data = {"conversation_id": conversation.id, "client_id": client_id or uuid4(), "body": body}
    return client.post("/messages", data | fields)


def post_action(client, conversation, action, **data):
    return client.post(f"/conversations/{conversation.id}/{action}", data)
