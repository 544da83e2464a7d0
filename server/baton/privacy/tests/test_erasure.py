import pytest
from django.core.files.storage import default_storage
from django.db import connection
from django.utils import timezone

from baton.assistant.tasks import reply_to_conversation
from baton.attachments.models import Attachment
from baton.conversations.tasks import deliver_queued_messages
from baton.customer_tasks.services import create_task, notify_task_due, update_task
from baton.customers.models import Customer
from baton.events.selectors import get_latest_sequence
from baton.leads.models import Lead
from baton.leads.services import convert_lead
from baton.leads.tests.factories import LeadFactory
from baton.organizations.context import open_system_context, open_user_context
from baton.organizations.errors import RoleForbiddenError
from baton.privacy.erasure import erase_customer
from baton.privacy.selectors import count_customer_records
from baton.search.tests.helpers import fetch_results
from baton.spreadsheets.leads import LeadImporter
from baton.spreadsheets.tests.helpers import upload_text
from baton.webchat.tests.helpers import create_visitor_client, post_message
from baton.whatsapp.tests.webhooks import build_edit, build_text, post_items
from tests.factories import CustomerFactory


def erase_as_member(member, customer):
    with open_user_context(member.user_id, member.org_id):
        erase_customer(member=member, customer_id=customer.id)


def find_tables_matching(pattern):
    """Return the tables in which any column of any row matches the regular expression."""
    tables = set()
    with connection.cursor() as cursor:
        for table in connection.introspection.table_names():
            cursor.execute(f"SELECT 1 FROM {table} AS item WHERE item::text ~* %s", [pattern])
            if cursor.rowcount:
                tables.add(table)
    return tables


def test_no_column_of_any_table_keeps_customer_text(subject, admin):
    pattern = f"zelmira|{subject.customer.wa_id}"
    assert find_tables_matching(pattern) >= {
        "assistant_learnedexample",
        "notifications_notification",
        "search_customerdocument",
        "search_messagedocument",
    }

    erase_as_member(admin, subject.customer)

    assert find_tables_matching(pattern) == set()


def test_files_are_deleted(subject, admin):
    erase_as_member(admin, subject.customer)

    assert not default_storage.exists(subject.photo.storage_path)


def test_replayed_webhook_restores_nothing(subject, admin, agent_client):
    erase_as_member(admin, subject.customer)

    post_items(subject.number, subject.item)

    assert not Customer.objects.exists()
    assert fetch_results(agent_client, "zelmira") == []


def test_edit_without_message_is_erased(subject, admin):
    post_items(subject.number, build_edit("wamid.missing", "Zelmira corrects"))
    assert find_tables_matching("corrects") == {"whatsapp_pendingupdate"}

    erase_as_member(admin, subject.customer)

    assert find_tables_matching("corrects") == set()


def test_late_message_of_erased_edit_restores_nothing(subject, admin):
    post_items(subject.number, build_edit("wamid.late", "Zelmira corrects"))
    erase_as_member(admin, subject.customer)

    post_items(subject.number, build_text("Zelmira writes", id="wamid.late"))

    assert not Customer.objects.exists()


def test_notification_from_before_task_was_linked_is_erased(admin):
    customer = CustomerFactory()
    task = create_task(member=admin, title="Call Zelmira", due_at=timezone.now())
    notify_task_due(task_id=task.id)
    update_task(task_id=task.id, member=admin, customer_id=customer.id)

    erase_as_member(admin, customer)

    assert find_tables_matching("zelmira") == set()


def test_task_added_before_lead_was_converted_is_erased(admin, agent_client):
    lead = LeadFactory(name="Zelmira")
    agent_client.post("/tasks", {"title": "Follow up with Zelmira", "lead_id": lead.id})
    customer = convert_lead(lead_id=lead.id, member=admin).customer
    assert "customer_tasks_task" in find_tables_matching("zelmira")

    erase_as_member(admin, customer)

    assert find_tables_matching("zelmira") == set()


def test_task_without_customer_is_erased_through_its_lead(admin):
    customer = CustomerFactory()
    lead = LeadFactory(customer=customer)
    create_task(member=admin, title="Call Zelmira", lead_id=lead.id)

    erase_as_member(admin, customer)

    assert find_tables_matching("zelmira") == set()


def test_lead_import_preview_is_deleted(subject, admin, supervisor):
    preview_id = upload_text(LeadImporter(supervisor), "name\nZelmira R.")
    storage_path = Attachment.objects.get(id=preview_id).storage_path

    erase_as_member(admin, subject.customer)

    assert not default_storage.exists(storage_path)


def test_phones_receive_deletion_events(subject, admin, agent_client):
    sequence = get_latest_sequence()

    erase_as_member(admin, subject.customer)

    events = agent_client.get("/events", {"after": sequence}).json()["results"]
    assert {(event["type"], event["row"]) for event in events} == {
        (f"{name}:deleted", None) for name in ("customer", "conversation", "task", "lead")
    }


def test_other_customer_is_unchanged(subject, admin):
    expected = count_customer_records(subject.customer)

    erase_as_member(admin, CustomerFactory())

    assert count_customer_records(subject.customer) == expected


def test_unverified_phone_selects_no_lead(admin):
    lead = LeadFactory(phone="+525555500123")

    erase_as_member(admin, CustomerFactory(phone=lead.phone, web_visitor_id="visitor"))

    assert Lead.objects.get() == lead


def test_visitor_token_stops_working(admin, channel):
    client = create_visitor_client(channel)

    erase_as_member(admin, Customer.objects.get())

    assert post_message(client).status_code == 401


@pytest.mark.parametrize("task", [deliver_queued_messages, reply_to_conversation])
def test_enqueued_task_tolerates_erasure(subject, admin, task):
    erase_as_member(admin, subject.customer)

    assert task(admin.org_id, subject.conversation.id) is None


def test_supervisor_cannot_erase(supervisor):
    with pytest.raises(RoleForbiddenError):
        erase_as_member(supervisor, CustomerFactory())


def test_customer_of_other_organization_is_not_found(admin, other_organization):
    with open_system_context(other_organization.id):
        customer = CustomerFactory()

    with pytest.raises(Customer.DoesNotExist):
        erase_as_member(admin, customer)
