import pytest

from baton.attachments.models import Attachment
from baton.conversations.tests.helpers import post_message
from baton.events.models import Event
from baton.leads.models import Lead
from baton.organizations.context import open_system_context
from baton.organizations.models import Organization
from baton.spreadsheets.leads import LeadImporter
from baton.spreadsheets.services import import_preview, load_preview
from baton.spreadsheets.tests.helpers import import_text, list_locations, upload_text
from tests.concurrency import run_concurrently
from tests.factories import ConversationFactory


@pytest.fixture
def importer(supervisor, agent):
    with open_system_context(supervisor.org_id):
        return LeadImporter(supervisor)


def test_phone_is_parsed_for_country_of_organization(supervisor):
    Organization.objects.update(country="BR")

    import_text(LeadImporter(supervisor), "\ufeffphone;name\r\n(11) 95550-0188;João Conceição\r\n")

    assert Lead.objects.values_list("name", "phone").get() == ("João Conceição", "+5511955500188")


def test_repeated_import_creates_no_second_lead(importer):
    import_text(importer, "name,phone\nAna,5555500123")

    preview = import_text(importer, "name,phone\nAna,5555500123")

    assert (list_locations(preview.duplicates), Lead.objects.count()) == ([(2, "phone")], 1)


def test_all_columns_are_imported(importer, agent):
    import_text(
        importer, "First name;Last name;Value;Stage;Source;Owner\nAna;Lima;1.250,5;Won;Web;dan kim"
    )

    lead = Lead.objects.get(closed_at__isnull=False)
    assert (lead.name, lead.value_cents, lead.owner) == ("Ana Lima", 125_050, agent)
    assert (lead.stage, lead.source) == ("won", "web")


@pytest.mark.parametrize(
    ("field_name", "text"),
    [
        ("phone", "5.25556E+11"),
        ("email", "ana@"),
        ("value", "1.234"),
        ("stage", "hot"),
        ("owner", "Nobody"),
    ],
)
def test_invalid_cell_skips_only_its_row(importer, field_name, text):
    preview = import_text(importer, f"name,{field_name}\nAna,{text}\nBea,")

    assert list_locations(preview.errors) == [(2, field_name)]
    assert Lead.objects.get().name == "Bea"


def test_every_invalid_cell_of_row_is_reported(importer):
    header = "name,phone,email,value,stage,source,owner"

    preview = import_text(importer, f"{header}\n,12,ana@,1.234,hot,fax,Nobody")

    assert list_locations(preview.errors) == [(2, name) for name in header.split(",")]


def test_invalid_choice_lists_valid_ones(importer):
    [error] = import_text(importer, "name,source\nAna,fax").errors

    assert error.message == "Enter one of: whatsapp, web, manual."


@pytest.mark.parametrize("line", ["Ana,12,50", "Total,1200", "-----,", ",12", "A\0na,12"])
def test_malformed_row_is_not_imported(importer, line):
    preview = import_text(importer, f"name,value\n{line}")

    assert (preview.invalid_row_count, Lead.objects.count()) == (1, 0)


@pytest.mark.parametrize(
    "lines",
    [
        "Ana,55 5550 0123,\nAna L.,+52 1 55 5550 0123,",
        "Ana,,ana@example.com\nAna L.,,ANA@example.com",
        "Ana,,\nANA,,",
    ],
)
def test_duplicate_within_file_names_first_row(importer, lines):
    preview = import_text(importer, f"name,phone,email\n{lines}")

    assert [duplicate.message for duplicate in preview.duplicates] == ["Same as row 2."]


def test_equal_names_with_different_phones_are_both_imported(importer):
    import_text(importer, "name,phone\nAna,5555500123\nAna,5555500124")

    assert Lead.objects.count() == 2


def test_owner_deactivated_after_preview_is_replaced(importer, agent):
    preview_id = upload_text(importer, f"name,owner\nAna,{agent.user.email}")
    agent.save_changes(active=False)

    import_preview(importer=LeadImporter(importer.member), preview_id=preview_id)

    assert Lead.objects.get().owner == importer.member


def test_import_records_one_event(importer, organization):
    with open_system_context(organization.id):
        import_text(importer, "name\nAna\nBea\nCris")

    assert list(Event.objects.values_list("type", flat=True)) == ["lead:imported"]


@pytest.mark.django_db(transaction=True)
def test_concurrent_imports_create_no_duplicate(importer, organization):
    def import_file():
        with open_system_context(organization.id):
            import_text(importer, "name\nAna")

    run_concurrently(import_file, import_file)

    with open_system_context(organization.id):
        assert Lead.objects.count() == 1


def test_preview_is_private_to_its_uploader(importer, admin):
    preview_id = upload_text(importer, "name\nAna")

    with pytest.raises(Attachment.DoesNotExist):
        load_preview(importer=LeadImporter(admin), preview_id=preview_id)


def test_preview_cannot_be_sent_to_customer(importer, supervisor_client):
    conversation = ConversationFactory(mode="human")
    preview_id = upload_text(importer, "name\nAna")

    response = post_message(supervisor_client, conversation, attachment_id=preview_id)

    assert response.json()["code"] == "attachment_not_found"
