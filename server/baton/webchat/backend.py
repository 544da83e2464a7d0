from baton.conversations.backends import ChannelBackend


class WebchatBackend(ChannelBackend):
    """Visitors read replies from `/webchat/messages`, so there is no provider to call."""
