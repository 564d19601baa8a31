import asyncio

from sqlalchemy import text

from rabiang.core.unit_of_work import open_unit_of_work
from tests.support.processes import wait_until

RUN_DEFERRED_TRIGGERS_AT_ONCE = text("SET CONSTRAINTS ALL IMMEDIATE")
SELECT_IS_BLOCKED = text(
    "SELECT EXISTS (SELECT FROM pg_stat_activity"
    " WHERE datname = current_database() AND wait_event_type = 'Lock')"
)


async def run_during_transaction(runtime, statement, request):
    """Execute `statement`, and commit it only once `request` has ended or waits for a lock."""
    async with open_unit_of_work(runtime) as uow:
        await uow.session.execute(RUN_DEFERRED_TRIGGERS_AT_ONCE)
        await uow.session.execute(statement)
        task = asyncio.create_task(request)

        async def is_done_or_blocked():
            async with runtime.autocommit_engine.connect() as connection:
                return task.done() or await connection.scalar(SELECT_IS_BLOCKED)

        await wait_until(is_done_or_blocked)
    return await task
