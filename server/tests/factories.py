"""Factories for the core models. Each opens its row's context, so a test needs none open."""

import factory
from factory.django import DjangoModelFactory

from baton.accounts.models import User
from baton.conversations.choices import AuthorKind, ChannelKind, Direction, MessageStatus, Mode
from baton.conversations.models import AiDraft, Channel, Conversation, Message, ModeChange
from baton.customers.models import Customer
from baton.organizations.context import get_current_context, open_system_context
from baton.organizations.models import Membership, Organization, Role
from baton.organizations.services import create_organization

PARENT_ORG = factory.SelfAttribute("..org")


class OrganizationFactory(factory.Factory):
    class Meta:
        model = create_organization

    name = factory.Sequence(lambda index: f"Shop {index}")
    country = "MX"
    time_zone = "America/Mexico_City"
    currency = "MXN"


class UserFactory(DjangoModelFactory):
    class Meta:
        model = User

    email = factory.Sequence(lambda index: f"user{index}@example.com")
    password = factory.django.Password(None)


class RecordFactory(DjangoModelFactory):
    """`org` defaults to the organization of the open context."""

    org = factory.LazyFunction(lambda: Organization.objects.get(id=get_current_context().org_id))

    @classmethod
    def _create(cls, model_class, *args, **kwargs):
        with open_system_context(kwargs["org"].id):
            return super()._create(model_class, *args, **kwargs)


class MembershipFactory(RecordFactory):
    class Meta:
        model = Membership

    user = factory.SubFactory(UserFactory)
    role = Role.AGENT
    display_name = factory.Sequence(lambda index: f"Member {index}")


class CustomerFactory(RecordFactory):
    class Meta:
        model = Customer

    name = factory.Sequence(lambda index: f"Customer {index}")


class ChannelFactory(RecordFactory):
    class Meta:
        model = Channel

    kind = ChannelKind.WEB
    external_id = factory.Sequence(lambda index: f"channel-{index}")
    label = "Website"


class ConversationFactory(RecordFactory):
    class Meta:
        model = Conversation

    customer = factory.SubFactory(CustomerFactory, org=PARENT_ORG)
    channel = factory.SubFactory(ChannelFactory, org=PARENT_ORG)
    mode = Mode.TRAINING


class ThreadRecordFactory(RecordFactory):
    conversation = factory.SubFactory(ConversationFactory)
    org = factory.LazyAttribute(lambda row: Organization(id=row.conversation.org_id))


class MessageFactory(ThreadRecordFactory):
    class Meta:
        model = Message

    class Params:
        outbound = factory.Trait(
            direction=Direction.OUTBOUND, author_kind=AuthorKind.AI, status=MessageStatus.SENT
        )

    channel = factory.SelfAttribute("conversation.channel")
    direction = Direction.INBOUND
    author_kind = AuthorKind.CUSTOMER
    status = MessageStatus.DELIVERED
    body = "Do you deliver on Saturday?"


class AiDraftFactory(ThreadRecordFactory):
    class Meta:
        model = AiDraft
        skip_postgeneration_save = True

    question = "Do you deliver on Saturday?"
    body = "Yes, between 10:00 and 14:00."

    @factory.post_generation
    def update_conversation(self, create, extracted):
        with open_system_context(self.org_id):
            self.conversation.save_changes(has_pending_draft=self.state == "pending")


class ModeChangeFactory(ThreadRecordFactory):
    class Meta:
        model = ModeChange

    from_mode = Mode.TRAINING
    to_mode = Mode.HUMAN
    reason = "manual"
