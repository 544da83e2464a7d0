from functools import cached_property
from typing import Any

from django.db.models.functions import Lower
from django.forms import model_to_dict
from django.http import HttpRequest, HttpResponse

from baton.assistant.models import KnowledgeEntry
from baton.assistant.selectors.knowledge import (
    get_knowledge_entry,
    list_knowledge_entries,
    list_pending_proposals,
)
from baton.assistant.services.knowledge import (
    create_knowledge_entry,
    delete_knowledge_entry,
    update_knowledge_entry,
)
from baton.console.forms.knowledge import KnowledgeEntryForm
from baton.console.views.base import ConsoleActionView, ConsoleFormView, ConsoleView
from baton.organizations.permissions import Permission


class KnowledgeSectionView(ConsoleView):
    permission = Permission.MANAGE_KNOWLEDGE
    section = "knowledge"

    def get_context_data(self, **kwargs: Any) -> dict[str, Any]:
        return super().get_context_data(proposal_count=list_pending_proposals().count(), **kwargs)


class EntryListView(KnowledgeSectionView):
    title = "Knowledge"
    template_name = "console/knowledge/entries.html"

    def get_context_data(self, **kwargs: Any) -> dict[str, Any]:
        query = self.get_search_query()
        page = self.get_page(list_knowledge_entries(query=query).order_by(Lower("title"), "id"))
        return super().get_context_data(page=page, query=query, **kwargs)


class NewEntryView(KnowledgeSectionView, ConsoleFormView):
    title = "New entry"
    template_name = "console/knowledge/entry.html"
    form_class = KnowledgeEntryForm

    def submit_form(self, form: KnowledgeEntryForm) -> HttpResponse:
        create_knowledge_entry(member=self.member, **form.cleaned_data)
        return self.redirect_to("knowledge", message="Entry added.")


class EntryView(KnowledgeSectionView, ConsoleFormView):
    title = "Edit entry"
    template_name = "console/knowledge/entry.html"
    form_class = KnowledgeEntryForm

    @cached_property
    def entry(self) -> KnowledgeEntry:
        return get_knowledge_entry(entry_id=self.kwargs["entry_id"])

    def get_initial(self) -> dict[str, Any]:
        return model_to_dict(self.entry)

    def submit_form(self, form: KnowledgeEntryForm) -> HttpResponse:
        update_knowledge_entry(entry_id=self.entry.id, member=self.member, **form.cleaned_data)
        return self.redirect_to("knowledge", message="Changes saved.")


class DeleteEntryView(KnowledgeSectionView, ConsoleActionView):
    def post(self, request: HttpRequest) -> HttpResponse:
        delete_knowledge_entry(entry_id=self.kwargs["entry_id"], member=self.member)
        return self.redirect_to("knowledge", message="Entry deleted.")
