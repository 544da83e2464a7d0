import pytest

from baton.console.tests.clients import BrowserClient, ConsoleClient


@pytest.fixture
def browser(db):
    return BrowserClient()


@pytest.fixture
def admin_console(admin):
    return ConsoleClient(admin)


@pytest.fixture
def supervisor_console(supervisor):
    return ConsoleClient(supervisor)


@pytest.fixture
def agent_console(agent):
    return ConsoleClient(agent)
