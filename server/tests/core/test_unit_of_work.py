from contextlib import suppress
from unittest.mock import AsyncMock

from rabiang.core.unit_of_work import open_unit_of_work


async def test_effect_waits_for_the_commit(runtime):
    effect = AsyncMock()

    async with open_unit_of_work(runtime) as uow:
        uow.run_after_commit(effect)
        effect.assert_not_awaited()

    effect.assert_awaited_once()


async def test_rollback_runs_no_effect(runtime):
    effect = AsyncMock()

    with suppress(LookupError):
        async with open_unit_of_work(runtime) as uow:
            uow.run_after_commit(effect)
            raise LookupError

    effect.assert_not_awaited()


async def test_failed_effect_does_not_stop_the_next(runtime):
    next_effect = AsyncMock()

    async with open_unit_of_work(runtime) as uow:
        uow.run_after_commit(AsyncMock(side_effect=ConnectionError))
        uow.run_after_commit(next_effect)

    next_effect.assert_awaited_once()
