from collections.abc import AsyncIterator, Awaitable, Callable, Iterable
from contextlib import asynccontextmanager
from functools import partial
from typing import Annotated
from uuid import UUID

import structlog
from fastapi import Depends, Request
from sqlalchemy.ext.asyncio import AsyncSession

from rabiang.core.events import ServerEvent
from rabiang.core.runtime import Runtime

logger = structlog.get_logger()


class UnitOfWork:
    """One transaction, its timestamp, and the effects that wait for its commit."""

    def __init__(self, runtime: Runtime, session: AsyncSession) -> None:
        self.runtime = runtime
        self.session = session
        self.now = runtime.adapters.clock.get_time()
        # The member whose request or socket event this is. `load_caller` sets it.
        self.actor_id: UUID | None = None
        self.effects: list[Callable[[], Awaitable[object]]] = []

    def run_after_commit(self, effect: Callable[[], Awaitable[object]]) -> None:
        self.effects.append(effect)

    def emit_event(self, event: ServerEvent, rooms: Iterable[str]) -> None:
        room_names = list(rooms)
        # python-socketio treats an empty recipient list as a broadcast.
        if room_names:
            payload = event.model_dump(mode="json")
            emit = self.runtime.socket_server.emit
            self.run_after_commit(partial(emit, event.event_name, payload, to=room_names))


@asynccontextmanager
async def open_unit_of_work(runtime: Runtime) -> AsyncIterator[UnitOfWork]:
    """Commit on success and then run the effects. An exception rolls back and runs none."""
    async with runtime.create_session() as session:
        uow = UnitOfWork(runtime, session)
        yield uow
        await session.commit()
    for effect in uow.effects:
        try:
            await effect()
        except Exception:
            # The change is committed, so the caller must still see success.
            logger.exception("after_commit_effect_failed")


async def provide_unit_of_work(request: Request) -> AsyncIterator[UnitOfWork]:
    async with open_unit_of_work(request.app.state.runtime) as uow:
        yield uow


# scope="function" commits before the response is sent.
RequestUnitOfWork = Annotated[UnitOfWork, Depends(provide_unit_of_work, scope="function")]
