from tempfile import TemporaryFile
from typing import Any

from django.http import FileResponse, HttpRequest, HttpResponse

from baton.console.forms.privacy import ErasureForm
from baton.console.views.base import ConsoleFormView, ConsoleView
from baton.customers.selectors import get_customer, list_customers
from baton.organizations.permissions import Permission
from baton.privacy.erasure import erase_customer
from baton.privacy.export import export_customer
from baton.privacy.selectors import count_customer_records


class PrivacySectionView(ConsoleView):
    permission = Permission.MANAGE_ORGANIZATION
    section = "privacy"


class CustomerSearchView(PrivacySectionView):
    title = "Customer privacy"
    template_name = "console/privacy/search.html"

    def get_context_data(self, **kwargs: Any) -> dict[str, Any]:
        query = self.get_search_query()
        customers = list_customers(query=query).order_by("-created_at", "-id")
        return super().get_context_data(query=query, page=self.get_page(customers), **kwargs)


class CustomerDataView(PrivacySectionView, ConsoleFormView):
    title = "Customer data"
    template_name = "console/privacy/customer.html"
    form_class = ErasureForm

    def get_context_data(self, **kwargs: Any) -> dict[str, Any]:
        customer = get_customer(customer_id=self.kwargs["customer_id"])
        counts = count_customer_records(customer)
        return super().get_context_data(customer=customer, counts=counts, **kwargs)

    def submit_form(self, form: ErasureForm) -> HttpResponse:
        erase_customer(member=self.member, customer_id=self.kwargs["customer_id"])
        return self.redirect_to("privacy", message="The customer and their data were erased.")


class CustomerExportView(PrivacySectionView):
    def get(self, request: HttpRequest) -> FileResponse:
        customer_id = self.kwargs["customer_id"]
        archive = TemporaryFile()  # noqa: SIM115 (FileResponse closes it)
        export_customer(member=self.member, customer_id=customer_id, output=archive)
        archive.seek(0)
        return FileResponse(archive, as_attachment=True, filename=f"customer-{customer_id}.zip")
