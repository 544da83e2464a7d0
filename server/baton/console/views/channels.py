from typing import Any

from baton.console.views.base import ConsoleView
from baton.conversations.choices import ChannelKind
from baton.conversations.models import Channel
from baton.organizations.permissions import Permission
from baton.webchat.selectors import get_widget_settings
from baton.whatsapp.selectors import list_numbers


class ChannelsSectionView(ConsoleView):
    permission = Permission.MANAGE_ORGANIZATION
    section = "channels"


class ChannelListView(ChannelsSectionView):
    title = "Channels"
    template_name = "console/channels/list.html"

    def get_context_data(self, **kwargs: Any) -> dict[str, Any]:
        web_channels = Channel.objects.filter(kind=ChannelKind.WEB).order_by("created_at")
        widgets = [(channel, get_widget_settings(channel=channel)) for channel in web_channels]
        return super().get_context_data(numbers=list_numbers(), widgets=widgets, **kwargs)
