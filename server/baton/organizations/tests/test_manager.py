from baton.conversations.models import Conversation, Message
from tests.factories import MessageFactory


def test_combined_querysets_leave_no_cached_relation_in_later_queries(conversation):
    MessageFactory(conversation=conversation)
    list(Message.objects.filter(body="Hello") | conversation.messages.all())
    Conversation.objects.update(unread_count=7)

    assert Message.objects.get().conversation.unread_count == 7
