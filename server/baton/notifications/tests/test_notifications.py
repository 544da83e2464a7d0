from datetime import timedelta

from django.utils import timezone

from baton.notifications import tasks
from baton.notifications.models import Notification
from baton.notifications.tests.helpers import list_notifications, notify_task_due
from tests.factories import CustomerFactory


def test_delivery_is_limited_to_newest_notifications(agent):
    for index in range(25):
        notify_task_due(agent, str(index))

    assert [int(item.text) for item in list_notifications(agent)] == list(range(5, 25))


def test_deleting_customer_deletes_notification(agent):
    customer = CustomerFactory()
    notify_task_due(agent, customer_id=customer.id)

    customer.delete()

    assert not Notification.objects.exists()


def test_notification_is_deleted_after_one_day(agent, time_machine):
    notify_task_due(agent)
    time_machine.move_to(timezone.now() + timedelta(hours=25))

    tasks.delete_expired_rows()

    assert not Notification.objects.exists()
