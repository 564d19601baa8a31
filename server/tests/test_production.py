"""The production adapters, against the real Redis at REDIS_URL."""

import asyncio
import os
from unittest.mock import AsyncMock
from uuid import uuid4

import pytest

from rabiang.app import create_app
from rabiang.production import create_production_adapters
from rabiang.sweeps import create_celery
from rabiang.tasks import jobs as task_jobs
from tests.support.members import create_client


@pytest.fixture
def settings(runtime):
    redis_url = os.environ.get("REDIS_URL", "redis://localhost")
    return runtime.settings.model_copy(update={"redis_url": redis_url})


async def test_rate_limits_count_in_redis(settings):
    app = create_app(settings, create_production_adapters(settings))
    body = {"email": f"{uuid4().hex}@example.com"}

    responses = [await create_client(app).post("/auth/reset-request", json=body) for _ in range(6)]

    await app.state.runtime.engine.dispose()
    assert [response.status_code for response in responses] == [204] * 5 + [429]


async def test_scheduled_task_runs_the_sweeps(settings, monkeypatch):
    sweep = AsyncMock()
    monkeypatch.setattr(task_jobs, "SWEEPS", [sweep])
    celery = create_celery(settings, create_production_adapters(settings))
    task = celery.tasks[celery.conf.beat_schedule["run_sweeps"]["task"]]

    await asyncio.to_thread(task.apply, throw=True)

    sweep.assert_awaited_once()
