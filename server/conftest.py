import shutil

import pytest
import redis
from celery import Task
from django.conf import settings

from baton.organizations.context import open_system_context
from baton.organizations.models import Role
from tests.clients import ApiClient, create_member_client, suspend_context
from tests.factories import (
    ChannelFactory,
    ConversationFactory,
    MembershipFactory,
    OrganizationFactory,
)

pytest_plugins = ["tests.sockets"]


@pytest.fixture(scope="session")
def django_db_setup(django_db_setup):
    yield
    shutil.rmtree(settings.MEDIA_ROOT, ignore_errors=True)
    with redis.Redis.from_url(settings.REDIS_URL) as client:
        for key in client.scan_iter(f"{settings.REDIS_PREFIX}:*"):
            client.delete(key)


@pytest.fixture(autouse=True)
def suspend_context_in_tasks(monkeypatch):
    """A task that a test calls has to open its own context, as it does in a worker."""
    monkeypatch.setattr(Task, "__call__", suspend_context()(Task.__call__))


@pytest.fixture
def organization(db, request):
    """An organization whose system context stays open during the test.

    A test marked `django_db(transaction=True)` commits its writes, and opens its own contexts.
    """
    organization = OrganizationFactory()
    marker = request.node.get_closest_marker("django_db")
    if marker and marker.kwargs.get("transaction"):
        yield organization
        return
    with open_system_context(organization.id):
        yield organization


@pytest.fixture
def other_organization(db):
    return OrganizationFactory()


@pytest.fixture
def agent(organization):
    return MembershipFactory(org=organization, role=Role.AGENT, display_name="Dan Kim")


@pytest.fixture
def colleague(organization):
    return MembershipFactory(org=organization, role=Role.AGENT, display_name="Bea Ortiz")


@pytest.fixture
def supervisor(organization):
    return MembershipFactory(org=organization, role=Role.SUPERVISOR, display_name="Ana Morales")


@pytest.fixture
def admin(organization):
    return MembershipFactory(org=organization, role=Role.ADMIN, display_name="Olga Ruiz")


@pytest.fixture
def anonymous_client(db):
    return ApiClient()


@pytest.fixture
def agent_client(agent):
    return create_member_client(agent)


@pytest.fixture
def supervisor_client(supervisor):
    return create_member_client(supervisor)


@pytest.fixture
def channel(organization):
    return ChannelFactory(org=organization)


@pytest.fixture
def conversation(organization, channel):
    return ConversationFactory(org=organization, channel=channel)
