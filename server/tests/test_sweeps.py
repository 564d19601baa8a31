from unittest.mock import AsyncMock

import pytest

from rabiang.sweeps import run_sweeps
from rabiang.tasks import jobs as task_jobs


async def test_failed_sweep_does_not_stop_the_next(runtime, monkeypatch):
    next_sweep = AsyncMock()
    monkeypatch.setattr(task_jobs, "SWEEPS", [AsyncMock(side_effect=LookupError), next_sweep])

    with pytest.raises(ExceptionGroup):
        await run_sweeps(runtime)

    next_sweep.assert_awaited_once()
