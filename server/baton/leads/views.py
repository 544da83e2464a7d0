from http import HTTPStatus
from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from baton.leads import selectors, services
from baton.leads.serializers import (
    LeadFieldsSerializer,
    LeadQuerySerializer,
    LeadSerializer,
    LeadSummarySerializer,
    NewLeadSerializer,
)
from baton.organizations.api import OrganizationViewSet


class LeadViewSet(OrganizationViewSet):
    serializer_class = LeadSerializer

    @extend_schema(parameters=[LeadQuerySerializer])
    def list(self, request: Request) -> Response:
        query = LeadQuerySerializer.parse_input(request.query_params)
        return self.render_page(selectors.list_leads(**query))

    def retrieve(self, request: Request, pk: UUID) -> Response:
        return self.render_row(selectors.get_lead(lead_id=pk))

    @extend_schema(responses=LeadSummarySerializer)
    @action(detail=False, url_path="summary")
    def get_summary(self, request: Request) -> Response:
        """Count the leads in each stage, and total their values."""
        return Response(LeadSummarySerializer(selectors.summarize_leads()).data)

    @extend_schema(request=NewLeadSerializer)
    def create(self, request: Request) -> Response:
        data = NewLeadSerializer.parse_input(request.data)
        lead = services.create_lead(member=self.member, **data)
        return self.render_row(selectors.get_lead(lead_id=lead.id), HTTPStatus.CREATED)

    @extend_schema(request=LeadFieldsSerializer)
    def partial_update(self, request: Request, pk: UUID) -> Response:
        """A won or lost lead gets 409 `lead_closed`."""
        data = LeadFieldsSerializer.parse_input(request.data, partial=True)
        services.update_lead(lead_id=pk, member=self.member, **data)
        return self.retrieve(request, pk)

    def destroy(self, request: Request, pk: UUID) -> Response:
        """A won or lost lead gets 409 `lead_closed`."""
        services.delete_lead(lead_id=pk, member=self.member)
        return Response(status=HTTPStatus.NO_CONTENT)

    @extend_schema(request=None)
    @action(detail=True, methods=["post"], url_path="convert")
    def convert_lead(self, request: Request, pk: UUID) -> Response:
        """Link the customer who has the lead's phone, or a new one. Idempotent."""
        services.convert_lead(lead_id=pk, member=self.member)
        return self.retrieve(request, pk)

    @extend_schema(request=None)
    @action(detail=True, methods=["post"], url_path="reopen")
    def reopen_lead(self, request: Request, pk: UUID) -> Response:
        """Return a won or lost lead to its last open stage."""
        services.reopen_lead(lead_id=pk, member=self.member)
        return self.retrieve(request, pk)
