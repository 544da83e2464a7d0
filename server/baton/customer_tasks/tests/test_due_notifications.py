from datetime import timedelta

import pytest
from django.utils import timezone

from baton.customer_tasks import tasks
from baton.customer_tasks.services import create_task, delete_task, update_task
from baton.notifications.models import Notification
from baton.notifications.tests.helpers import list_notifications

HOUR = timedelta(hours=1)


@pytest.fixture
def task(agent, supervisor):
    due_at = timezone.now() + HOUR
    return create_task(member=supervisor, title="Call Tom", assignee_id=agent.id, due_at=due_at)


@pytest.fixture
def run_scheduler_after(time_machine, monkeypatch):
    monkeypatch.setattr(tasks.notify_task_due, "delay", tasks.notify_task_due)

    def run_scheduler(delay):
        time_machine.move_to(timezone.now() + delay)
        tasks.enqueue_due_notifications()

    return run_scheduler


def list_notified_titles(member):
    return [notification.text for notification in list_notifications(member)]


def test_only_the_assignee_is_notified(task, run_scheduler_after, agent, supervisor):
    run_scheduler_after(2 * HOUR)

    assert (list_notified_titles(agent), list_notified_titles(supervisor)) == (["Call Tom"], [])


def test_nobody_is_notified_before_the_due_time(task, agent):
    tasks.notify_task_due(task.org_id, task.id)

    assert list_notified_titles(agent) == []


def test_repeated_job_sends_no_second_notification(task, run_scheduler_after):
    run_scheduler_after(2 * HOUR)

    tasks.notify_task_due(task.org_id, task.id)

    assert Notification.objects.get().sequence == 1


def test_edit_that_keeps_the_due_time_sends_no_second_notification(task, run_scheduler_after):
    run_scheduler_after(2 * HOUR)

    update_task(task_id=task.id, member=task.assignee, title="Call Tom again", due_at=task.due_at)
    run_scheduler_after(HOUR)

    assert Notification.objects.get().sequence == 1


def test_rescheduled_task_notifies_at_its_new_time(task, run_scheduler_after):
    run_scheduler_after(2 * HOUR)

    update_task(task_id=task.id, member=task.assignee, due_at=timezone.now() + HOUR)
    run_scheduler_after(2 * HOUR)

    assert Notification.objects.get().sequence == 2


@pytest.mark.parametrize("changes", [{"done": True}, {"due_at": None}])
def test_completed_or_undated_task_sends_no_notification(task, run_scheduler_after, agent, changes):
    update_task(task_id=task.id, member=task.assignee, **changes)

    run_scheduler_after(2 * HOUR)

    assert list_notified_titles(agent) == []


def test_undone_completion_keeps_the_notification(task, run_scheduler_after, agent):
    update_task(task_id=task.id, member=task.assignee, done=True)
    update_task(task_id=task.id, member=task.assignee, done=False)

    run_scheduler_after(2 * HOUR)

    assert list_notified_titles(agent) == ["Call Tom"]


def test_job_for_a_deleted_task_does_nothing(task, agent, supervisor):
    delete_task(task_id=task.id, member=supervisor)

    tasks.notify_task_due(task.org_id, task.id)

    assert list_notified_titles(agent) == []
