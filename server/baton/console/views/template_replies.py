from functools import cached_property
from http import HTTPStatus
from typing import Any

from django.db.models import QuerySet
from django.http import HttpRequest, HttpResponse, HttpResponseBase
from django.shortcuts import redirect

from baton.attachments.services import store_photo
from baton.console.forms.template_replies import TemplateRecipientForm, TemplateValuesForm
from baton.console.template_links.errors import LinkExpiredError, RecipientUnreachableError
from baton.console.template_links.recipients import Recipient, get_link_recipient
from baton.console.template_links.services import authenticate_template_link, consume_template_link
from baton.console.views.base import ConsoleView, FormPageView
from baton.console.views.errors import render_notice_page
from baton.whatsapp import template_rendering
from baton.whatsapp.models import MessageTemplate
from baton.whatsapp.selectors import list_templates
from baton.whatsapp.services.template_sending import send_template


class TemplateFormView(FormPageView):
    """Lists the templates, or shows the form of the one in the query parameter `template`."""

    title = "Send a template"

    def list_allowed_templates(self) -> QuerySet[MessageTemplate]:
        return list_templates()

    @cached_property
    def templates(self) -> list[MessageTemplate]:
        return list(filter(template_rendering.is_template_supported, self.list_allowed_templates()))

    @cached_property
    def selected_template(self) -> MessageTemplate:
        for template in self.templates:
            if str(template.id) == self.request.GET.get("template"):
                return template
        raise MessageTemplate.DoesNotExist

    def get_form_kwargs(self) -> dict[str, Any]:
        return super().get_form_kwargs() | {"template": self.selected_template}

    def get_context_data(self, **kwargs: Any) -> dict[str, Any]:
        if "template" not in self.request.GET:
            previews = [
                (template, template_rendering.render_template_preview(template, {}))
                for template in self.templates
            ]
            return super().get_context_data(form=None, previews=previews, **kwargs)
        preview = template_rendering.render_template_preview(self.selected_template, {})
        return super().get_context_data(template=self.selected_template, preview=preview, **kwargs)

    def send_selected_template(self, form: TemplateValuesForm, recipient: Recipient) -> None:
        # Checked first, because a rollback would not remove the photo's file.
        template_rendering.validate_template_values(self.selected_template, form.get_values())
        customer_id = recipient.resolve_customer_id()
        photo = form.cleaned_data.get("photo")
        send_template(
            member=self.member,
            template_id=self.selected_template.id,
            customer_id=customer_id,
            client_id=str(form.cleaned_data["client_id"]),
            values=form.get_values(),
            attachment_id=store_photo(content=photo, uploader=self.member).id if photo else None,
        )


class TemplateReplyView(TemplateFormView, ConsoleView):
    permission = None
    section = "template-replies"
    template_name = "console/template_replies/page.html"
    form_class = TemplateRecipientForm

    def submit_form(self, form: TemplateRecipientForm) -> HttpResponse:
        recipient = Recipient(form.cleaned_data["name"], form.cleaned_data["phone"])
        self.send_selected_template(form, recipient)
        message = f"The message to {recipient.phone} is on its way. Follow it in the app."
        return self.redirect_to("template-replies", message=message)


class TemplateLinkView(TemplateFormView):
    """Acts as the link's member for this one form, and starts no session."""

    template_name = "console/template_replies/link.html"
    form_class = TemplateValuesForm

    def dispatch(self, request: HttpRequest, *args: Any, **kwargs: Any) -> HttpResponseBase:
        try:
            return super().dispatch(request, *args, **kwargs)
        except (LinkExpiredError, RecipientUnreachableError):
            return render_notice_page(
                request,
                title="This link has expired",
                description="A link lasts 10 minutes. Go back to the app and open a new one.",
                status=HTTPStatus.GONE,
            )

    def authorize_request(self) -> None:
        self.link = authenticate_template_link(**self.kwargs)
        self.enter_member_context(user_id=self.link.member.user_id, org_id=self.link.org_id)
        self.recipient = get_link_recipient(self.link)

    def list_allowed_templates(self) -> QuerySet[MessageTemplate]:
        if self.link.channel_id:
            return list_templates().filter(channel_id=self.link.channel_id)
        return list_templates()

    def get(self, request: HttpRequest) -> HttpResponseBase:
        if self.link.used_at:
            return render_notice_page(
                request,
                title="Your message is on its way",
                description="Go back to the app to follow it in the conversation.",
                status=HTTPStatus.OK,
            )
        return super().get(request)

    def submit_form(self, form: TemplateValuesForm) -> HttpResponse:
        if not consume_template_link(link_id=self.link.id):
            return render_notice_page(
                self.request,
                title="This link was already used",
                description="It sent one message. To send another, open a new link from the app.",
                status=HTTPStatus.GONE,
            )
        self.send_selected_template(form, self.recipient)
        return redirect(self.request.path)
