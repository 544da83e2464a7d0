import factory
from factory.django import DjangoModelFactory

from baton.accounts.models import SessionToken
from baton.notifications.choices import Platform
from baton.notifications.models import DeviceToken
from baton.organizations.models import Membership, Role
from tests.factories import MembershipFactory


class SessionTokenFactory(DjangoModelFactory):
    class Meta:
        model = SessionToken

    token_hash = factory.Sequence(lambda index: f"hash-{index}")


class DeviceTokenFactory(DjangoModelFactory):
    """`member` defaults to an admin of the current organization."""

    class Meta:
        model = DeviceToken

    class Params:
        member = factory.LazyFunction(
            lambda: (
                Membership.objects.filter(role=Role.ADMIN).first()
                or MembershipFactory(role=Role.ADMIN)
            )
        )

    session = factory.LazyAttribute(lambda device: SessionTokenFactory(user=device.member.user))
    active_org_id = factory.SelfAttribute("member.org_id")
    token = factory.Sequence(lambda index: f"{index:064x}")
    platform = Platform.IOS
    language = "en"
