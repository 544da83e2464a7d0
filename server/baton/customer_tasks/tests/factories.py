import factory

from baton.customer_tasks.models import Task
from tests.factories import PARENT_ORG, MembershipFactory, RecordFactory


class TaskFactory(RecordFactory):
    class Meta:
        model = Task

    title = "Send the quote"
    created_by = factory.SubFactory(MembershipFactory, org=PARENT_ORG)
    assignee = factory.SelfAttribute("created_by")
