import pytest
from django.core.files.uploadedfile import SimpleUploadedFile

from baton.attachments.models import Attachment
from baton.console.tests.clients import get_form_errors
from baton.leads.models import Lead
from baton.leads.tests.factories import LeadFactory

LEADS_CSV = "name,phone\n<b>Ana</b>,5555500123\nAna L.,5555500123\nBea,x"


def upload_file(console, text=LEADS_CSV, importer_name="leads"):
    file = SimpleUploadedFile("file.csv", text.encode())
    return console.submit_form("import", importer_name, file=file)


@pytest.mark.parametrize(
    ("tab", "expected"),
    [("new", "&lt;b&gt;Ana"), ("duplicates", "Same as row 2."), ("", "Enter a valid phone")],
)
def test_preview_lists_rows(supervisor_console, tab, expected):
    preview_url = upload_file(supervisor_console).url

    assert expected in supervisor_console.get(preview_url, {"tab": tab}).text


def test_preview_imports_nothing(supervisor_console):
    supervisor_console.get(upload_file(supervisor_console).url)

    assert not Lead.objects.exists()


def test_knowledge_preview_shows_answer(supervisor_console):
    response = upload_file(supervisor_console, "question,answer\nWhen?,Until 19:00", "knowledge")

    assert "Until 19:00" in supervisor_console.get(response.url).text


def test_confirmation_reports_imported_rows(supervisor_console):
    response = supervisor_console.post(upload_file(supervisor_console).url, follow=True)

    assert "1 row was imported." in response.text


def test_repeated_confirmation_imports_once(supervisor_console):
    preview_url = upload_file(supervisor_console).url
    supervisor_console.post(preview_url)

    response = supervisor_console.post(preview_url, follow=True)

    assert "already finished" in response.text
    assert Lead.objects.count() == 1


def test_discarding_deletes_preview(supervisor_console):
    supervisor_console.post(upload_file(supervisor_console).url, {"discard": ""})

    assert (Attachment.objects.count(), Lead.objects.count()) == (0, 0)


def test_unusable_file_is_explained_on_form(supervisor_console):
    errors = get_form_errors(upload_file(supervisor_console, "city\nLima"))

    assert "No column is headed “name”" in errors["file"][0]


def test_export_has_only_own_organization(supervisor_console, other_organization):
    LeadFactory(name="Ours")
    LeadFactory(name="Theirs", org=other_organization)

    content = supervisor_console.get_page("lead-export").getvalue()

    assert b"Ours" in content
    assert b"Theirs" not in content


def test_agent_cannot_import_knowledge(agent_console):
    assert agent_console.get_page("import", "knowledge").status_code == 403
