import factory

from baton.notes.models import Note
from tests.factories import PARENT_ORG, CustomerFactory, MembershipFactory, RecordFactory


class NoteFactory(RecordFactory):
    class Meta:
        model = Note

    customer = factory.SubFactory(CustomerFactory, org=PARENT_ORG)
    author = factory.SubFactory(MembershipFactory, org=PARENT_ORG)
    body = "Prefers deliveries before noon."
