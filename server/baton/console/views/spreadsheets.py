from contextlib import suppress
from decimal import Decimal
from io import BytesIO
from typing import Any

from django.contrib import messages
from django.core.exceptions import ValidationError
from django.core.paginator import Paginator
from django.http import FileResponse, Http404, HttpRequest, HttpResponse
from django.utils import timezone

from baton.attachments.models import Attachment
from baton.console.forms.spreadsheets import UploadForm
from baton.console.views.base import PAGE_SIZE, ConsoleFormView, ConsoleView
from baton.organizations.permissions import Permission
from baton.spreadsheets import services
from baton.spreadsheets.export import export_leads
from baton.spreadsheets.importer import Importer, RowValues
from baton.spreadsheets.knowledge import KnowledgeImporter
from baton.spreadsheets.leads import LeadImporter

IMPORTER_BY_NAME: dict[str, type[Importer]] = {
    LeadImporter.name: LeadImporter,
    KnowledgeImporter.name: KnowledgeImporter,
}


class ImportView(ConsoleView):
    # Each importer requires its own permission.
    permission = None
    section = "import-export"

    def authorize_request(self) -> None:
        super().authorize_request()
        if self.kwargs["importer_name"] not in IMPORTER_BY_NAME:
            raise Http404
        self.importer = IMPORTER_BY_NAME[self.kwargs["importer_name"]](self.member)


class ImportExportView(ConsoleView):
    permission = Permission.MANAGE_LEADS
    section = "import-export"
    title = "Import and export"
    template_name = "console/spreadsheets/overview.html"


class LeadExportView(ConsoleView):
    permission = Permission.MANAGE_LEADS

    def get(self, request: HttpRequest) -> FileResponse:
        content = BytesIO(export_leads(member=self.member))
        filename = f"leads-{timezone.localdate()}.csv"
        return FileResponse(content, as_attachment=True, filename=filename)


class UploadView(ImportView, ConsoleFormView):
    template_name = "console/spreadsheets/upload.html"
    form_class = UploadForm

    def get_context_data(self, **kwargs: Any) -> dict[str, Any]:
        return super().get_context_data(title=f"Import {self.importer.name}", **kwargs)

    def submit_form(self, form: UploadForm) -> HttpResponse:
        file = form.cleaned_data["file"]
        try:
            preview_id = services.create_preview(
                importer=self.importer, file=file, filename=file.name
            )
        except ValidationError as error:
            raise ValidationError({"file": error}) from error
        return self.redirect_to("import-preview", self.importer.name, preview_id)


class PreviewView(ImportView):
    title = "Check your import"
    template_name = "console/spreadsheets/preview.html"

    def get(self, request: HttpRequest) -> HttpResponse:
        preview_id = self.kwargs["preview_id"]
        try:
            preview = services.load_preview(importer=self.importer, preview_id=preview_id)
        except Attachment.DoesNotExist:
            return self._report_missing_preview()
        rows_by_tab: dict[str, list[Any]] = {
            "errors": preview.errors,
            "new": [_build_display_row(*item) for item in preview.new_rows.items()],
            "duplicates": preview.duplicates,
        }
        tabs = [name for name, rows in rows_by_tab.items() if rows]
        tab = request.GET["tab"] if request.GET.get("tab") in tabs else tabs[0]
        page = Paginator(rows_by_tab[tab], PAGE_SIZE).get_page(request.GET.get("page"))
        return self.render_to_response(self.get_context_data(preview=preview, tab=tab, page=page))

    def post(self, request: HttpRequest) -> HttpResponse:
        preview_id = self.kwargs["preview_id"]
        if "discard" in request.POST:
            with suppress(Attachment.DoesNotExist):
                services.discard_preview(importer=self.importer, preview_id=preview_id)
            return self.redirect_to("import", self.importer.name)
        try:
            row_count = services.import_preview(importer=self.importer, preview_id=preview_id)
        except Attachment.DoesNotExist:
            return self._report_missing_preview()
        message = "1 row was imported." if row_count == 1 else f"{row_count:,} rows were imported."
        return self.redirect_to("import-export", message=message)

    def _report_missing_preview(self) -> HttpResponse:
        messages.error(self.request, "This import has already finished, or it has expired.")
        return self.redirect_to("import", self.importer.name)


def _build_display_row(row_number: int, values: RowValues) -> RowValues:
    cents = values.get("value_cents")
    amount = "" if cents is None else f"{Decimal(cents).scaleb(-2):,}"
    return values | {"row_number": row_number, "amount": amount}
