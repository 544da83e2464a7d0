from functools import cached_property
from typing import Any

from django.forms import model_to_dict
from django.http import HttpRequest, HttpResponse

from baton.console.forms.saved_replies import SavedReplyForm
from baton.console.search import search_rows
from baton.console.views.base import ConsoleActionView, ConsoleFormView, ConsoleView
from baton.organizations.permissions import Permission
from baton.saved_replies.errors import ShortcutExistsError
from baton.saved_replies.models import SavedReply
from baton.saved_replies.selectors import get_saved_reply, list_saved_replies
from baton.saved_replies.services import create_saved_reply, delete_saved_reply, update_saved_reply


class SavedRepliesSectionView(ConsoleView):
    permission = Permission.MANAGE_SAVED_REPLIES
    section = "saved-replies"


class ReplyListView(SavedRepliesSectionView):
    title = "Saved replies"
    template_name = "console/saved_replies/list.html"

    def get_context_data(self, **kwargs: Any) -> dict[str, Any]:
        query = self.get_search_query()
        replies = search_rows(list_saved_replies(), query, "shortcut", "body")
        page = self.get_page(replies.order_by("shortcut"))
        return super().get_context_data(page=page, query=query, **kwargs)


class ReplyFormView(SavedRepliesSectionView, ConsoleFormView):
    template_name = "console/saved_replies/form.html"
    form_class = SavedReplyForm
    error_messages = {ShortcutExistsError: ("shortcut", "Another saved reply has this shortcut.")}


class NewReplyView(ReplyFormView):
    title = "New saved reply"

    def submit_form(self, form: SavedReplyForm) -> HttpResponse:
        create_saved_reply(member=self.member, **form.cleaned_data)
        return self.redirect_to("saved-replies", message="Saved reply added.")


class ReplyView(ReplyFormView):
    title = "Edit saved reply"

    @cached_property
    def reply(self) -> SavedReply:
        return get_saved_reply(reply_id=self.kwargs["reply_id"])

    def get_initial(self) -> dict[str, Any]:
        return model_to_dict(self.reply)

    def submit_form(self, form: SavedReplyForm) -> HttpResponse:
        update_saved_reply(reply_id=self.reply.id, member=self.member, **form.cleaned_data)
        return self.redirect_to("saved-replies", message="Changes saved.")


class DeleteReplyView(SavedRepliesSectionView, ConsoleActionView):
    def post(self, request: HttpRequest) -> HttpResponse:
        delete_saved_reply(reply_id=self.kwargs["reply_id"], member=self.member)
        return self.redirect_to("saved-replies", message="Saved reply deleted.")
