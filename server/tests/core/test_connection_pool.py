import asyncio

import pytest
from sqlalchemy import exc, select

from rabiang.core.database import create_database_engine
from rabiang.core.errors import ServiceUnavailableError


@pytest.fixture
async def engine(runtime):
    engine = create_database_engine(runtime.settings.database_url, pool_size=1)
    yield engine
    await engine.dispose()


async def test_waiting_request_is_served_before_a_new_one(engine):
    served_names = []

    async def use_connection(name):
        async with engine.connect():
            served_names.append(name)

    connection = await engine.connect()
    waiting_request = asyncio.create_task(use_connection("waiting"))
    await asyncio.sleep(0.01)

    await connection.close()
    await use_connection("new")

    await waiting_request
    assert served_names == ["waiting", "new"]


async def test_wait_ends_at_the_timeout(engine, monkeypatch):
    monkeypatch.setattr(engine.pool, "timeout", lambda: 0.01)

    async with engine.connect():
        with pytest.raises(exc.TimeoutError):
            await engine.connect()


async def test_invalidated_connection_is_replaced(engine):
    async with engine.connect() as connection:
        await connection.invalidate()

    async with engine.connect() as connection:
        assert await connection.scalar(select(1)) == 1


async def test_failed_connection_does_not_use_up_the_pool(tmp_path):
    engine = create_database_engine(f"postgresql:///missing?host={tmp_path}", pool_size=1)

    for _ in range(2):
        with pytest.raises(ServiceUnavailableError):
            await engine.connect()
