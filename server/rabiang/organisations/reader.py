"""A cheaper `UnitOfWork` and `Caller` for the most frequent reads: no ORM, BEGIN or COMMIT."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncConnection

from rabiang.core.runtime import Runtime
from rabiang.organisations.caller import Caller, CallerClaim, check_claim


@dataclass(frozen=True, slots=True)
class Reader:
    connection: AsyncConnection
    caller: Caller
    now: datetime


@asynccontextmanager
async def open_reader(runtime: Runtime, claim: CallerClaim) -> AsyncIterator[Reader]:
    now = runtime.adapters.clock.get_time()
    async with runtime.autocommit_engine.connect() as connection:
        yield Reader(connection, await check_claim(runtime, connection, claim, now), now)
