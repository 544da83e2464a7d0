import pytest

from baton.customer_tasks.models import Task
from baton.customer_tasks.tests.factories import TaskFactory
from baton.leads.tests.factories import LeadFactory
from tests.clients import create_member_client, list_event_rows, list_ids
from tests.factories import CustomerFactory, MembershipFactory


def post_task(client, title="Send the quote", **fields):
    return client.post("/tasks", {"title": title} | fields)


def test_new_task_is_open_and_assigned_to_its_author(agent_client, agent):
    task = post_task(agent_client).json()

    assert task["assignee_id"] == task["created_by"] == str(agent.id)
    assert (task["done"], task["due_at"], task["customer_id"]) == (False, None, None)


def test_agent_adds_task_for_colleague_and_customer(agent_client, colleague):
    customer = CustomerFactory(name="Hotel Alameda")

    task = post_task(agent_client, assignee_id=colleague.id, customer_id=customer.id).json()

    assert (task["assignee_id"], task["customer_name"]) == (str(colleague.id), "Hotel Alameda")


@pytest.mark.parametrize(
    ("length", "expected_status"), [(0, 400), (1, 201), (140, 201), (141, 400)]
)
def test_title_has_1_to_140_characters(agent_client, length, expected_status):
    assert post_task(agent_client, "x" * length).status_code == expected_status


@pytest.mark.parametrize("due_at", ["tomorrow", "9999-12-31T23:59:59-12:00", 5])
def test_invalid_due_time_is_refused(agent_client, due_at):
    assert list(post_task(agent_client, due_at=due_at).json()["fields"]) == ["due_at"]


def test_inactive_assignee_is_refused(agent_client):
    response = post_task(agent_client, assignee_id=MembershipFactory(active=False).id)

    assert response.json()["field_codes"] == {"assignee_id": ["inactive_member"]}


def test_customer_of_other_organization_gets_404(agent_client, other_organization):
    customer = CustomerFactory(org=other_organization)

    assert post_task(agent_client, customer_id=customer.id).status_code == 404


def test_lead_of_other_organization_is_not_linked(agent_client, other_organization):
    post_task(agent_client, lead_id=LeadFactory(org=other_organization).id)

    assert Task.objects.get().lead_id is None


def test_task_is_saved_if_its_lead_was_deleted_meanwhile(supervisor_client):
    lead = LeadFactory()
    supervisor_client.delete(f"/leads/{lead.id}")

    assert post_task(supervisor_client, lead_id=lead.id).status_code == 201


def test_task_remains_after_its_lead_is_deleted(supervisor_client):
    task = TaskFactory(lead=LeadFactory())

    supervisor_client.delete(f"/leads/{task.lead_id}")

    assert Task.objects.get().lead_id is None


def test_conversion_links_task_of_lead_to_customer(supervisor_client):
    task = TaskFactory(lead=LeadFactory(), customer=None)

    lead = supervisor_client.post(f"/leads/{task.lead_id}/convert").json()

    rows = list_event_rows(supervisor_client, "task:updated")
    assert [row["customer_id"] for row in rows] == [lead["customer_id"]]


def test_conversion_keeps_customer_that_task_already_has(supervisor_client):
    task = TaskFactory(lead=LeadFactory(), customer=CustomerFactory())

    supervisor_client.post(f"/leads/{task.lead_id}/convert")

    assert Task.objects.get().customer_id == task.customer_id


@pytest.mark.parametrize("done", [True, False])
def test_completion_and_undo_reach_colleagues_as_events(agent_client, done):
    task = TaskFactory(done=not done)

    agent_client.patch(f"/tasks/{task.id}", {"done": done})

    assert [row["done"] for row in list_event_rows(agent_client, "task:updated")] == [done]


def test_list_selects_open_tasks_of_one_assignee(agent_client, agent, colleague):
    expected_task = TaskFactory(assignee=agent)
    TaskFactory(assignee=agent, done=True)
    TaskFactory(assignee=colleague)

    response = agent_client.get("/tasks", {"assignee_id": agent.id, "done": "false"})

    assert list_ids(response) == [str(expected_task.id)]


def test_list_of_one_customer_includes_completed_tasks(agent_client):
    task = TaskFactory(customer=CustomerFactory(), done=True)
    TaskFactory()

    assert list_ids(agent_client.get("/tasks", {"customer_id": task.customer_id})) == [str(task.id)]


def test_agent_deletes_own_task(agent_client, agent, colleague):
    agent_client.delete(f"/tasks/{TaskFactory(created_by=agent, assignee=colleague).id}")

    assert not Task.objects.exists()


def test_assignee_cannot_delete_task_that_a_colleague_wrote(agent_client, agent, colleague):
    task = TaskFactory(created_by=colleague, assignee=agent)

    assert agent_client.delete(f"/tasks/{task.id}").status_code == 403


@pytest.mark.parametrize("role", ["supervisor", "admin"])
def test_supervisor_or_admin_deletes_any_task(request, agent, role):
    client = create_member_client(request.getfixturevalue(role))

    client.delete(f"/tasks/{TaskFactory(created_by=agent).id}")

    assert list_event_rows(client, "task:deleted") == [None]
