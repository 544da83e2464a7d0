from collections.abc import Callable
from typing import ParamSpec, TypeVar
from uuid import UUID

from channels.db import database_sync_to_async

from baton.organizations.context import open_system_context

P = ParamSpec("P")
ResultT = TypeVar("ResultT")


async def run_in_thread(
    function: Callable[P, ResultT], *args: P.args, **kwargs: P.kwargs
) -> ResultT:
    """Run ORM code off the event loop, and return its connection to the pool afterwards."""
    result: ResultT = await database_sync_to_async(function, thread_sensitive=False)(
        *args, **kwargs
    )
    return result


async def run_in_organization(org_id: str, function: Callable[[], ResultT]) -> ResultT:
    def run_function() -> ResultT:
        with open_system_context(UUID(org_id)):
            return function()

    return await run_in_thread(run_function)
