from functools import cached_property
from typing import Any

from django.contrib import messages
from django.forms import model_to_dict
from django.http import HttpRequest, HttpResponse

from baton.console.forms.channels import ChannelForm, WhatsAppCredentialsForm
from baton.console.views.base import ConsoleActionView, ConsoleFormView
from baton.console.views.channels import ChannelsSectionView
from baton.conversations.choices import FailureReason
from baton.conversations.services.channels import update_channel
from baton.whatsapp.credentials import build_verify_token
from baton.whatsapp.errors import (
    CredentialsRefusedError,
    NumberInUseError,
    WhatsAppUnavailableError,
)
from baton.whatsapp.models import BusinessNumber
from baton.whatsapp.selectors import get_number, get_webhook_url, list_templates
from baton.whatsapp.services.health import ADVICE_BY_PROBLEM
from baton.whatsapp.services.numbers import check_number, connect_number, sync_templates

REFUSED_TEXT = (
    "Meta refused the credentials. Check both IDs and the app secret, and that the token has not "
    "expired and has both WhatsApp permissions."
)
UNAVAILABLE_TEXT = "WhatsApp could not be reached. Try again in a minute."


class NumberView(ChannelsSectionView):
    @cached_property
    def number(self) -> BusinessNumber:
        return get_number(channel_id=self.kwargs["channel_id"])


class ConnectNumberView(ChannelsSectionView, ConsoleFormView):
    title = "Connect WhatsApp"
    template_name = "console/channels/whatsapp_connect.html"
    form_class = WhatsAppCredentialsForm
    initial = {"label": "WhatsApp"}
    error_messages = {
        CredentialsRefusedError: (None, REFUSED_TEXT),
        WhatsAppUnavailableError: (None, UNAVAILABLE_TEXT),
        NumberInUseError: (
            "phone_number_id",
            "Another organization on this server uses this number.",
        ),
    }

    def submit_form(self, form: WhatsAppCredentialsForm) -> HttpResponse:
        number = connect_number(member=self.member, **form.cleaned_data)
        message = "Meta accepted the credentials, and your app is subscribed to the account."
        return self.redirect_to("whatsapp", number.channel_id, message=message)


class ReconnectNumberView(NumberView, ConnectNumberView):
    title = "Reconnect WhatsApp"

    def get_initial(self) -> dict[str, Any]:
        channel = self.number.channel
        return {
            "label": channel.label,
            "phone_number_id": channel.external_id,
            "waba_id": self.number.waba_id,
        }


class NumberSettingsView(NumberView, ConsoleFormView):
    template_name = "console/channels/whatsapp.html"
    form_class = ChannelForm

    def get_initial(self) -> dict[str, Any]:
        return model_to_dict(self.number.channel)

    def get_context_data(self, **kwargs: Any) -> dict[str, Any]:
        number = self.number
        return super().get_context_data(
            title=number.channel.label,
            number=number,
            advice=number.problem and ADVICE_BY_PROBLEM[FailureReason(number.problem)],
            webhook_url=get_webhook_url(),
            verify_token=build_verify_token(number.channel.external_id),
            template_count=list_templates().filter(channel=number.channel).count(),
            **kwargs,
        )

    def submit_form(self, form: ChannelForm) -> HttpResponse:
        update_channel(member=self.member, channel_id=self.number.channel_id, **form.cleaned_data)
        return self.redirect_to("whatsapp", self.number.channel_id, message="Changes saved.")


class CheckNumberView(NumberView, ConsoleActionView):
    def post(self, request: HttpRequest) -> HttpResponse:
        try:
            messages.success(request, self.call_service())
        except CredentialsRefusedError:
            messages.error(request, REFUSED_TEXT)
        except WhatsAppUnavailableError:
            messages.error(request, UNAVAILABLE_TEXT)
        return self.redirect_to("whatsapp", self.number.channel_id)

    def call_service(self) -> str:
        """Return the text for the member."""
        check_number(member=self.member, channel_id=self.number.channel_id)
        return "Meta accepted the credentials."


class SyncTemplatesView(CheckNumberView):
    def call_service(self) -> str:
        sync_templates(member=self.member, channel_id=self.number.channel_id)
        return "The templates are up to date."
