import asyncio
import runpy

import pytest


@pytest.mark.django_db(transaction=True)
def test_application_loads_on_running_event_loop():
    async def load_module():
        return runpy.run_module("baton.config.asgi")

    assert callable(asyncio.run(load_module())["application"])
