from functools import cached_property
from typing import Any

from django.forms import model_to_dict
from django.http import HttpResponse

from baton.console.forms.channels import ChannelNameForm, WebchatForm
from baton.console.views.base import ConsoleFormView
from baton.console.views.channels import ChannelsSectionView
from baton.conversations.choices import ChannelKind
from baton.conversations.models import Channel
from baton.conversations.services.channels import update_channel
from baton.webchat.embedding import build_chat_page_path, build_widget_snippet
from baton.webchat.selectors import get_widget_settings
from baton.webchat.services import create_webchat_channel, update_widget_settings


class NewWebchatView(ChannelsSectionView, ConsoleFormView):
    title = "Add a web chat"
    template_name = "console/channels/webchat_new.html"
    form_class = ChannelNameForm
    initial = {"label": "Website"}

    def submit_form(self, form: ChannelNameForm) -> HttpResponse:
        channel = create_webchat_channel(member=self.member, **form.cleaned_data)
        return self.redirect_to("webchat", channel.id)


class WebchatView(ChannelsSectionView, ConsoleFormView):
    template_name = "console/channels/webchat.html"
    form_class = WebchatForm

    @cached_property
    def channel(self) -> Channel:
        return Channel.objects.get(id=self.kwargs["channel_id"], kind=ChannelKind.WEB)

    def get_initial(self) -> dict[str, Any]:
        return model_to_dict(self.channel) | model_to_dict(
            get_widget_settings(channel=self.channel)
        )

    def get_context_data(self, **kwargs: Any) -> dict[str, Any]:
        return super().get_context_data(
            title=self.channel.label,
            snippet=build_widget_snippet(self.channel),
            preview_path=build_chat_page_path(self.channel),
            **kwargs,
        )

    def submit_form(self, form: WebchatForm) -> HttpResponse:
        fields = dict(form.cleaned_data)
        update_channel(
            member=self.member,
            channel_id=self.channel.id,
            label=fields.pop("label"),
            default_mode=fields.pop("default_mode"),
        )
        update_widget_settings(member=self.member, channel_id=self.channel.id, **fields)
        return self.redirect_to("webchat", self.channel.id, message="Changes saved.")
