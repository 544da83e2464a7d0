from functools import cached_property
from typing import Any

from django.contrib import messages
from django.http import HttpRequest, HttpResponse

from baton.assistant.errors import ProposalConflictError
from baton.assistant.models import KnowledgeProposal
from baton.assistant.selectors.knowledge import (
    list_learned_examples,
    list_pending_proposals,
    list_proposals,
)
from baton.assistant.services.learning import delete_learned_example
from baton.assistant.services.proposals import accept_proposal, dismiss_proposal
from baton.console.forms.knowledge import AnswerForm
from baton.console.search import search_rows
from baton.console.views.base import ConsoleActionView, ConsoleFormView
from baton.console.views.knowledge import KnowledgeSectionView


class ProposalListView(KnowledgeSectionView):
    title = "Knowledge"
    template_name = "console/knowledge/proposals.html"

    def get_context_data(self, **kwargs: Any) -> dict[str, Any]:
        page = self.get_page(list_pending_proposals().order_by("created_at", "id"))
        return super().get_context_data(page=page, **kwargs)


class ProposalView(KnowledgeSectionView, ConsoleFormView):
    title = "Review a proposal"
    template_name = "console/knowledge/proposal.html"
    form_class = AnswerForm

    @cached_property
    def proposal(self) -> KnowledgeProposal:
        return list_proposals().get(id=self.kwargs["proposal_id"])

    def get_initial(self) -> dict[str, Any]:
        return {"title": self.proposal.title, "answer": self.proposal.answer}

    def submit_form(self, form: AnswerForm) -> HttpResponse:
        accept_proposal(proposal_id=self.proposal.id, member=self.member, **form.cleaned_data)
        return self.redirect_to(
            "proposals", message="Accepted. The assistant now uses this answer."
        )


class DismissProposalView(KnowledgeSectionView, ConsoleActionView):
    def post(self, request: HttpRequest) -> HttpResponse:
        try:
            dismiss_proposal(proposal_id=self.kwargs["proposal_id"], member=self.member)
        except ProposalConflictError as error:
            messages.error(request, str(error))
        else:
            messages.success(request, "Proposal dismissed.")
        return self.redirect_to("proposals")


class ExampleListView(KnowledgeSectionView):
    title = "Knowledge"
    template_name = "console/knowledge/examples.html"

    def get_context_data(self, **kwargs: Any) -> dict[str, Any]:
        query = self.get_search_query()
        examples = search_rows(list_learned_examples(), query, "text", "entry__title")
        page = self.get_page(examples.order_by("-created_at", "-id"))
        return super().get_context_data(page=page, query=query, **kwargs)


class DeleteExampleView(KnowledgeSectionView, ConsoleActionView):
    def post(self, request: HttpRequest) -> HttpResponse:
        delete_learned_example(example_id=self.kwargs["example_id"], member=self.member)
        return self.redirect_to("examples", message="Example removed.")
