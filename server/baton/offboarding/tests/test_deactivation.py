import pytest
from django.core.exceptions import ValidationError

from baton.accounts.services.session_tokens import create_session_token
from baton.common.errors import ServiceError
from baton.conversations.choices import ConversationStatus
from baton.conversations.tests.helpers import receive_text
from baton.customer_tasks.tests.factories import TaskFactory
from baton.leads.models import LeadStage
from baton.leads.tests.factories import LeadFactory
from baton.members.errors import LastAdminError
from baton.members.services.memberships import update_member
from baton.notifications.tests.helpers import list_notifications
from baton.offboarding.services import deactivate_member
from baton.organizations.context import open_system_context, open_user_context
from baton.organizations.errors import RoleForbiddenError
from baton.organizations.models import Membership, Role
from tests.clients import create_member_client, list_event_rows
from tests.concurrency import run_concurrently, wait_until
from tests.factories import ConversationFactory, MembershipFactory
from tests.sockets import SocketClient, serve_sockets


def run_deactivation(actor, target, successor):
    with open_user_context(actor.user_id, actor.org_id):
        deactivate_member(member=actor, member_id=target.id, successor_id=successor.id)


def run_demotion(actor, target, successor):
    with open_user_context(actor.user_id, actor.org_id):
        update_member(member=actor, member_id=target.id, display_name="Demoted", role=Role.AGENT)


@pytest.mark.parametrize(
    ("row_factory", "member_field", "event_type"),
    [
        (ConversationFactory, "assignee", "conversation:updated"),
        (TaskFactory, "assignee", "task:updated"),
        (LeadFactory, "owner", "lead:updated"),
    ],
)
def test_open_work_goes_to_successor(
    admin, agent, colleague, row_factory, member_field, event_type
):
    row_factory(**{member_field: agent})

    run_deactivation(admin, agent, colleague)

    [row] = list_event_rows(create_member_client(admin), event_type)
    assert (row[f"{member_field}_id"], row["revision"]) == (str(colleague.id), 2)


def test_reopened_conversation_is_unassigned(admin, agent, supervisor_client):
    conversation = ConversationFactory(assignee=agent, status=ConversationStatus.CLOSED)
    run_deactivation(admin, agent, admin)

    response = supervisor_client.post(f"/conversations/{conversation.id}/reopen")

    assert response.json()["assignee_id"] is None


def test_reopened_task_goes_to_caller(admin, agent, supervisor, supervisor_client):
    task = TaskFactory(assignee=agent, done=True)
    run_deactivation(admin, agent, admin)

    response = supervisor_client.patch(f"/tasks/{task.id}", {"done": False})

    assert response.json()["assignee_id"] == str(supervisor.id)


def test_reopened_lead_goes_to_caller(admin, agent, supervisor, supervisor_client):
    lead = LeadFactory(owner=agent)
    supervisor_client.patch(f"/leads/{lead.id}", {"stage": LeadStage.WON})
    run_deactivation(admin, agent, admin)

    response = supervisor_client.post(f"/leads/{lead.id}/reopen")

    assert response.json()["owner_id"] == str(supervisor.id)


def test_finished_work_keeps_its_member(admin, agent, colleague):
    conversation = ConversationFactory(assignee=agent, status=ConversationStatus.CLOSED)
    task = TaskFactory(assignee=agent, done=True)
    lead = LeadFactory(owner=agent, stage=LeadStage.WON)

    run_deactivation(admin, agent, colleague)

    for row in (conversation, task, lead):
        row.refresh_from_db()
    assert {conversation.assignee, task.assignee, lead.owner} == {agent}


def test_history_keeps_name(admin, agent, supervisor_client):
    run_deactivation(admin, agent, admin)

    members = supervisor_client.get("/members").json()["results"]
    assert [row["display_name"] for row in members if not row["active"]] == ["Dan Kim"]


def test_deactivated_member_loses_api_access(admin, agent, agent_client):
    run_deactivation(admin, agent, admin)

    assert agent_client.get("/conversations").json()["code"] == "membership_required"


def test_deactivated_member_gets_no_notification(admin, agent, colleague):
    conversation = ConversationFactory(assignee=agent)

    run_deactivation(admin, agent, colleague)
    receive_text(conversation)

    assert list_notifications(agent) == []
    assert len(list_notifications(colleague)) == 1


@pytest.mark.django_db(transaction=True)
def test_socket_closes_before_any_further_event(admin, agent, organization, settings):
    settings.SOCKET_RECHECK_SECONDS = 3600
    ConversationFactory(org=organization, assignee=agent)
    auth = {"token": create_session_token(user=agent.user), "org_id": str(agent.org_id)}

    with serve_sockets() as url:
        socket = SocketClient(url, auth, "/")
        assert socket.is_connected
        run_deactivation(admin, agent, admin)
        wait_until(lambda: not socket.is_connected)

    assert socket.list_payloads("conversation:updated") == []


def test_inactive_successor_is_refused(admin, agent):
    with pytest.raises(ValidationError):
        run_deactivation(admin, agent, MembershipFactory(active=False))


def test_admin_can_leave_when_another_remains(admin):
    run_deactivation(admin, admin, MembershipFactory(role=Role.ADMIN))

    admin.refresh_from_db()
    assert not admin.active


@pytest.mark.parametrize("run_change", [run_deactivation, run_demotion])
def test_supervisor_cannot_change_member(supervisor, agent, run_change):
    with pytest.raises(RoleForbiddenError):
        run_change(supervisor, agent, supervisor)


@pytest.mark.parametrize("run_change", [run_deactivation, run_demotion])
def test_last_admin_cannot_be_removed(admin, agent, run_change):
    MembershipFactory(role=Role.ADMIN, active=False)

    with pytest.raises(LastAdminError):
        run_change(admin, admin, agent)


@pytest.mark.django_db(transaction=True)
@pytest.mark.parametrize("run_change", [run_deactivation, run_demotion])
@pytest.mark.parametrize("targets_self", [True, False])
def test_concurrent_removals_leave_one_admin(organization, admin, agent, run_change, targets_self):
    second_admin = MembershipFactory(org=organization, role=Role.ADMIN)

    def attempt_change(actor, other):
        try:
            run_change(actor, actor if targets_self else other, agent)
        except ServiceError:
            return False
        return True

    results = run_concurrently(
        lambda: attempt_change(admin, second_admin), lambda: attempt_change(second_admin, admin)
    )

    assert sorted(results) == [False, True]
    with open_system_context(organization.id):
        assert Membership.objects.filter(role=Role.ADMIN, active=True).count() == 1
