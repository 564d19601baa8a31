import asyncio
from functools import cached_property

from sqlalchemy import exc
from sqlalchemy.pool import AsyncAdaptedQueuePool, ConnectionPoolEntry
from sqlalchemy.util import await_


class FairConnectionPool(AsyncAdaptedQueuePool):
    """Hands out connections in the order of the requests, through `Pool`'s subclass hooks.

    In the base class's `asyncio.Queue`, a new request can take a returned connection, and the
    longest waiter then goes to the back. Under load, it can wait there until it times out.
    """

    @cached_property
    def semaphore(self) -> asyncio.Semaphore:
        return asyncio.Semaphore(self.size())

    async def acquire_semaphore(self) -> None:
        try:
            async with asyncio.timeout(self.timeout()):
                await self.semaphore.acquire()
        except TimeoutError as error:
            raise exc.TimeoutError(f"no connection within timeout={self.timeout()} s") from error

    def _do_get(self) -> ConnectionPoolEntry:
        await_(self.acquire_semaphore())
        try:
            return super()._do_get()
        except BaseException:
            self.semaphore.release()
            raise

    def _do_return_conn(self, record: ConnectionPoolEntry) -> None:
        try:
            super()._do_return_conn(record)
        finally:
            self.semaphore.release()
