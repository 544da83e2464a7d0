from baton.conversations.backends import ChannelBackend
from baton.conversations.choices import Direction, MessageStatus
from baton.conversations.models import Conversation
from baton.webchat.receipts import advance_statuses


class WebchatBackend(ChannelBackend):
    """Visitors read replies from `/webchat/messages`, so there is no provider to call."""

    def mark_messages_read(self, conversation: Conversation) -> None:
        messages = conversation.messages.filter(direction=Direction.INBOUND)
        advance_statuses(messages, MessageStatus.READ)
