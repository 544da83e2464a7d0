from http import HTTPStatus
from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from baton.customers import selectors, services
from baton.customers.serializers import (
    ContactQuerySerializer,
    CustomerChangesSerializer,
    CustomerFieldsSerializer,
    CustomerSerializer,
    TagListSerializer,
)
from baton.organizations.api import OrganizationViewSet


class CustomerViewSet(OrganizationViewSet):
    serializer_class = CustomerSerializer

    @extend_schema(parameters=[ContactQuerySerializer])
    def list(self, request: Request) -> Response:
        query = ContactQuerySerializer.parse_input(request.query_params)
        return self.render_page(selectors.list_customers(**query))

    def retrieve(self, request: Request, pk: UUID) -> Response:
        return self.render_row(selectors.get_customer(customer_id=pk))

    @extend_schema(responses=TagListSerializer)
    @action(detail=False, url_path="tags")
    def list_tags(self, request: Request) -> Response:
        """List the organization's 200 most used tags, most used first."""
        return Response({"tags": selectors.list_frequent_tags()})

    @extend_schema(request=CustomerFieldsSerializer)
    def create(self, request: Request) -> Response:
        """A phone that another customer has gets 409 `customer_exists`."""
        data = CustomerFieldsSerializer.parse_input(request.data)
        return self.render_row(services.register_customer(**data), HTTPStatus.CREATED)

    @extend_schema(request=CustomerChangesSerializer)
    def partial_update(self, request: Request, pk: UUID) -> Response:
        data = CustomerChangesSerializer.parse_input(request.data, partial=True)
        return self.render_row(services.update_customer(customer_id=pk, **data))
