from uuid import uuid4

import pytest

from baton.accounts.services.session_tokens import create_session_token
from baton.notifications.services.presence import save_presence
from baton.organizations.context import open_system_context
from tests.concurrency import wait_until
from tests.factories import MembershipFactory
from tests.sockets import SocketClient, serve_sockets

pytestmark = pytest.mark.django_db(transaction=True)

THREAD = {"conversation_id": str(uuid4())}


def open_thread(url, member):
    auth = {"token": create_session_token(user=member.user), "org_id": str(member.org_id)}
    socket = SocketClient(url, auth, "/")
    socket.client.emit("thread:open", THREAD)
    wait_until(lambda: str(member.id) in get_viewer_ids(socket))
    return socket


def get_viewer_ids(socket):
    payloads = socket.list_payloads("thread:viewers")
    return set(payloads[-1]["member_ids"]) if payloads else set()


def wait_for_viewers(socket, *members):
    return wait_until(lambda: get_viewer_ids(socket) == {str(member.id) for member in members})


@pytest.fixture
def agent_socket(socket_url, agent):
    return open_thread(socket_url, agent)


@pytest.fixture
def colleague_socket(socket_url, agent_socket, agent, colleague):
    socket = open_thread(socket_url, colleague)
    wait_for_viewers(agent_socket, agent, colleague)
    return socket


def test_viewer_on_other_server_is_reported(agent_socket, agent, colleague):
    with serve_sockets() as other_url:
        open_thread(other_url, colleague)

        assert wait_for_viewers(agent_socket, agent, colleague)


def test_closing_thread_removes_viewer(agent_socket, colleague_socket, agent):
    colleague_socket.client.emit("thread:close", THREAD)

    assert wait_for_viewers(agent_socket, agent)


def test_opening_other_thread_removes_viewer(agent_socket, colleague_socket, agent):
    colleague_socket.client.emit("thread:open", {"conversation_id": str(uuid4())})

    assert wait_for_viewers(agent_socket, agent)


def test_disconnection_removes_viewer(agent_socket, colleague_socket, agent):
    colleague_socket.client.disconnect()

    assert wait_for_viewers(agent_socket, agent)


def test_viewer_of_stopped_process_expires(agent_socket, agent, colleague):
    with open_system_context(agent.org_id):
        save_presence(process_id=uuid4(), viewers={THREAD["conversation_id"]: [str(colleague.id)]})
    wait_for_viewers(agent_socket, agent, colleague)

    assert wait_for_viewers(agent_socket, agent)


def test_other_organization_sees_no_viewer(socket_url, agent_socket, other_organization):
    foreign_member = MembershipFactory(org=other_organization)

    assert get_viewer_ids(open_thread(socket_url, foreign_member)) == {str(foreign_member.id)}


@pytest.mark.parametrize("data", [None, "text", {"conversation_id": "x"}])
def test_invalid_payload_is_ignored(agent_socket, data):
    assert agent_socket.client.call("thread:open", data, timeout=10) is None
