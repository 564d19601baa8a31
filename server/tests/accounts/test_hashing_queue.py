import asyncio
from threading import Event

import pytest

from rabiang.accounts.passwords import MAX_QUEUED_HASH_COUNT, HashingQueue
from rabiang.core.errors import RateLimitedError


async def test_full_queue_refuses_at_once():
    queue, is_released = HashingQueue(), Event()
    jobs = asyncio.gather(*(queue.run_job(is_released.wait) for _ in range(MAX_QUEUED_HASH_COUNT)))
    await asyncio.sleep(0)

    with pytest.raises(RateLimitedError):
        await queue.run_job(str)

    is_released.set()
    await jobs


async def test_finished_jobs_leave_the_queue():
    queue = HashingQueue()
    for _ in range(MAX_QUEUED_HASH_COUNT):
        await queue.run_job(str)

    assert await queue.run_job(lambda: "hash") == "hash"


async def test_job_that_times_out_in_the_queue_never_runs(monkeypatch):
    queue, is_released, has_run = HashingQueue(), Event(), Event()
    running_job = queue.executor.submit(is_released.wait)
    monkeypatch.setattr("rabiang.accounts.passwords.HASHING_TIMEOUT_SECONDS", 0.01)

    with pytest.raises(RateLimitedError):
        await queue.run_job(has_run.set)

    is_released.set()
    running_job.result()
    queue.executor.shutdown()
    assert not has_run.is_set()
