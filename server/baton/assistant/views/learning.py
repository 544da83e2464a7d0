from http import HTTPStatus
from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from baton.assistant.selectors.knowledge import list_learned_examples, list_proposals
from baton.assistant.serializers.learning import (
    CorrectDraftSourceSerializer,
    KnowledgeProposalSerializer,
    LearnedExampleQuerySerializer,
    LearnedExampleSerializer,
    ProposalQuerySerializer,
    ProposalTextSerializer,
    ProposeAnswerSerializer,
)
from baton.assistant.services import learning, proposals
from baton.organizations.api import OrganizationViewSet


class LearnedExampleViewSet(OrganizationViewSet):
    serializer_class = LearnedExampleSerializer

    @extend_schema(parameters=[LearnedExampleQuerySerializer])
    def list(self, request: Request) -> Response:
        query = LearnedExampleQuerySerializer.parse_input(request.query_params)
        return self.render_page(list_learned_examples().filter(**query))

    @extend_schema(request=CorrectDraftSourceSerializer)
    def create(self, request: Request) -> Response:
        """Name the entry that answers the question of an edited or rejected draft."""
        data = CorrectDraftSourceSerializer.parse_input(request.data)
        example = learning.correct_draft_source(member=self.member, **data)
        return self.render_row(list_learned_examples().get(id=example.id), HTTPStatus.CREATED)

    def destroy(self, request: Request, pk: UUID) -> Response:
        learning.delete_learned_example(example_id=pk, member=self.member)
        return Response(status=HTTPStatus.NO_CONTENT)


class KnowledgeProposalViewSet(OrganizationViewSet):
    serializer_class = KnowledgeProposalSerializer

    @extend_schema(parameters=[ProposalQuerySerializer])
    def list(self, request: Request) -> Response:
        query = ProposalQuerySerializer.parse_input(request.query_params)
        return self.render_page(list_proposals().filter(**query))

    @extend_schema(request=ProposeAnswerSerializer)
    def create(self, request: Request) -> Response:
        """Propose an entry from an edited or rejected draft. `answer` defaults to the sent text."""
        data = ProposeAnswerSerializer.parse_input(request.data)
        proposal = proposals.propose_answer(member=self.member, **data)
        return self.render_row(proposal, HTTPStatus.CREATED)

    @extend_schema(request=ProposalTextSerializer)
    @action(detail=True, methods=["post"], url_path="accept")
    def accept_proposal(self, request: Request, pk: UUID) -> Response:
        """Create the entry, optionally with a rewritten title or answer."""
        data = ProposalTextSerializer.parse_input(request.data)
        proposal = proposals.accept_proposal(proposal_id=pk, member=self.member, **data)
        return self.render_row(proposal)

    @extend_schema(request=None)
    @action(detail=True, methods=["post"], url_path="dismiss")
    def dismiss_proposal(self, request: Request, pk: UUID) -> Response:
        return self.render_row(proposals.dismiss_proposal(proposal_id=pk, member=self.member))
