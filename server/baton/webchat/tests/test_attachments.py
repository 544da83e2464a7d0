from baton.attachments.tests.factories import create_attachment
from tests.factories import MessageFactory


def test_visitor_downloads_photo_of_own_message(visitor_client, visitor_conversation):
    attachment = create_attachment(b"photo bytes")
    MessageFactory(conversation=visitor_conversation, outbound=True, attachment=attachment)

    assert visitor_client.get(f"/webchat/attachments/{attachment.id}").getvalue() == b"photo bytes"


def test_photo_of_other_customer_is_not_found(visitor_client, conversation):
    attachment = create_attachment()
    MessageFactory(conversation=conversation, outbound=True, attachment=attachment)

    assert visitor_client.get(f"/webchat/attachments/{attachment.id}").status_code == 404


def test_unsent_photo_is_not_found(visitor_client):
    assert visitor_client.get(f"/webchat/attachments/{create_attachment().id}").status_code == 404
