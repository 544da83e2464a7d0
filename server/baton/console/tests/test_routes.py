"""Checks that hold for every page of an organization."""

from uuid import uuid4

import pytest

from baton.assistant.tests.factories import (
    KnowledgeEntryFactory,
    KnowledgeProposalFactory,
    LearnedExampleFactory,
)
from baton.console.navigation import NAVIGATION_ITEMS
from baton.console.tests.clients import ConsoleClient
from baton.console.urls import organization_patterns
from baton.organizations.context import open_system_context
from baton.organizations.models import Role
from baton.saved_replies.tests.factories import SavedReplyFactory
from baton.whatsapp.tests.factories import BusinessNumberFactory
from tests.factories import ChannelFactory, CustomerFactory, MembershipFactory

AGENT_URL_NAMES = {"account", "home", "session-revoke", "template-replies"}
ADMIN_PATH_PREFIXES = ("channels", "members", "organization", "privacy")
SLUG_BY_PARAMETER = {"importer_name": "leads"}
ID_FACTORY_BY_PATH_SEGMENT = {
    "<uuid:customer_id>": lambda: CustomerFactory().id,
    "<uuid:entry_id>": lambda: KnowledgeEntryFactory().id,
    "<uuid:example_id>": lambda: LearnedExampleFactory().id,
    "<uuid:member_id>": lambda: MembershipFactory().id,
    "<uuid:proposal_id>": lambda: KnowledgeProposalFactory().id,
    "<uuid:reply_id>": lambda: SavedReplyFactory().id,
    "<uuid:token_id>": uuid4,
    "web/<uuid:channel_id>": lambda: ChannelFactory().id,
    "whatsapp/<uuid:channel_id>": lambda: BusinessNumberFactory().channel_id,
}


def parametrize_routes(predicate=lambda route: True):
    routes = list(filter(predicate, organization_patterns))
    return pytest.mark.parametrize("route", routes, ids=lambda route: route.name)


def list_id_factories(route):
    return [
        factory
        for segment, factory in ID_FACTORY_BY_PATH_SEGMENT.items()
        if segment in str(route.pattern)
    ]


def is_page(route):
    view_class = route.callback.view_class
    return "get" in view_class.http_method_names and view_class.template_name


def send_request(client, route, row_ids=None):
    args = row_ids or [SLUG_BY_PARAMETER.get(name, uuid4()) for name in route.pattern.converters]
    is_readable = "get" in route.callback.view_class.http_method_names
    return (client.get_page if is_readable else client.submit_form)(route.name, *args)


@parametrize_routes()
def test_request_without_session_goes_to_sign_in(admin_console, route):
    admin_console.cookies.clear()

    assert send_request(admin_console, route).url.startswith("/console/sign-in")


@parametrize_routes()
def test_other_organization_in_path_gets_403(admin_console, other_organization, route):
    admin_console.org_id = other_organization.id

    assert send_request(admin_console, route).status_code == 403


@parametrize_routes()
def test_deactivated_member_gets_403(admin_console, admin, route):
    admin.save_changes(active=False)

    assert send_request(admin_console, route).status_code == 403


@parametrize_routes(lambda route: route.name not in AGENT_URL_NAMES)
def test_agent_gets_403(agent_console, route):
    assert send_request(agent_console, route).status_code == 403


@parametrize_routes(lambda route: str(route.pattern).startswith(ADMIN_PATH_PREFIXES))
def test_supervisor_gets_403_on_admin_page(supervisor_console, route):
    assert send_request(supervisor_console, route).status_code == 403


@parametrize_routes(list_id_factories)
def test_row_of_other_organization_gets_404(admin_console, other_organization, route):
    with open_system_context(other_organization.id):
        row_ids = [create_id() for create_id in list_id_factories(route)]

    assert send_request(admin_console, route, row_ids).status_code == 404


@parametrize_routes(
    lambda route: is_page(route) and len(list_id_factories(route)) == len(route.pattern.converters)
)
def test_page_renders_with_security_headers(admin_console, route):
    response = send_request(
        admin_console, route, [create_id() for create_id in list_id_factories(route)]
    )

    assert response.status_code == 200
    assert response["Content-Security-Policy"].startswith("default-src 'self';")
    assert "no-store" in response["Cache-Control"]


@pytest.mark.parametrize("role", Role)
def test_navigation_links_exactly_the_pages_that_role_can_open(organization, role):
    client = ConsoleClient(MembershipFactory(role=role))
    home_page = client.get_page("home").text

    for item in NAVIGATION_ITEMS:
        is_linked = f'href="{client.build_url(item.url_name)}"' in home_page
        assert client.get_page(item.url_name).status_code == (200 if is_linked else 403)
