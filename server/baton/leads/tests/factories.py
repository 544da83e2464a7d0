import factory

from baton.leads.models import Lead
from tests.factories import PARENT_ORG, MembershipFactory, RecordFactory


class LeadFactory(RecordFactory):
    class Meta:
        model = Lead

    name = factory.Sequence(lambda index: f"Lead {index}")
    owner = factory.SubFactory(MembershipFactory, org=PARENT_ORG)
