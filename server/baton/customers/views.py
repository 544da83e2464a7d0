from uuid import UUID

from rest_framework.request import Request
from rest_framework.response import Response

from baton.customers.selectors import get_customer, list_customers
from baton.customers.serializers import CustomerSerializer
from baton.organizations.api import OrganizationViewSet


class CustomerViewSet(OrganizationViewSet):
    serializer_class = CustomerSerializer

    def list(self, request: Request) -> Response:
        return self.render_page(list_customers())

    def retrieve(self, request: Request, pk: UUID) -> Response:
        return self.render_row(get_customer(customer_id=pk))
