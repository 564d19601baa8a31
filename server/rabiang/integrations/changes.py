"""Change feeds that miss nothing, whatever the order in which transactions commit.

A timestamp or sequence taken by the writer can commit after a later one that a reader has already
passed. Here the reader numbers the committed changes, under a lock for each organisation.
"""

from collections.abc import Callable
from typing import TypeVar
from uuid import UUID

from sqlalchemy import ColumnElement, func, select, true, update

from rabiang.check_in.hours import DayRange
from rabiang.check_in.models import CheckInSession
from rabiang.core.clock import get_local_date
from rabiang.core.unit_of_work import UnitOfWork
from rabiang.forms.models import FormResponse, FormResponseStatus
from rabiang.integrations.schemas import (
    ChangePage,
    ChangeQuery,
    Record,
    SyncedFormResponse,
    SyncedHours,
    SyncedTask,
)
from rabiang.organisations.caller import Caller
from rabiang.tasks.models import Task

Tracked = TypeVar("Tracked", Task, FormResponse, CheckInSession)


async def lock_organisation_sync(uow: UnitOfWork, org_id: UUID) -> None:
    """Held until the transaction ends."""
    lock_key = func.hashtextextended(f"integration:{org_id}", 0)
    await uow.session.execute(select(func.pg_advisory_xact_lock(lock_key)))


async def number_changes(
    uow: UnitOfWork,
    org_id: UUID,
    model: type[Tracked],
    is_published: ColumnElement[bool],
    limit: int,
) -> None:
    """Number up to `limit` changed rows. A row that is being written waits for the next call."""
    await lock_organisation_sync(uow, org_id)
    last_number = await uow.session.scalar(
        select(func.max(model.change_number)).where(model.org_id == org_id)
    )
    row_ids = await uow.session.scalars(
        select(model.id)
        .where(model.org_id == org_id, model.has_unnumbered_change, is_published)
        .limit(limit)
        .with_for_update(skip_locked=True)
    )
    numbered_rows = [
        {"id": row_id, "change_number": number, "has_unnumbered_change": False}
        for number, row_id in enumerate(row_ids, start=(last_number or 0) + 1)
    ]
    if numbered_rows:
        await uow.session.execute(update(model), numbered_rows)


async def read_changes(
    uow: UnitOfWork,
    caller: Caller,
    query: ChangeQuery,
    model: type[Tracked],
    is_published: ColumnElement[bool],
    build_record: Callable[[Tracked], Record],
) -> ChangePage[Record]:
    await number_changes(uow, caller.org_id, model, is_published, query.limit + 1)
    result = await uow.session.scalars(
        select(model)
        .where(model.org_id == caller.org_id, model.change_number > query.cursor)
        .order_by(model.change_number)
        .limit(query.limit + 1)
    )
    rows = result.all()
    page_rows = rows[: query.limit]
    return ChangePage(
        items=[build_record(row) for row in page_rows],
        cursor=page_rows[-1].change_number if page_rows else query.cursor,
        has_more=len(rows) > query.limit,
    )


async def read_task_changes(
    uow: UnitOfWork, caller: Caller, query: ChangeQuery
) -> ChangePage[SyncedTask]:
    return await read_changes(uow, caller, query, Task, true(), SyncedTask.model_validate)


async def read_form_changes(
    uow: UnitOfWork, caller: Caller, query: ChangeQuery
) -> ChangePage[SyncedFormResponse]:
    is_approved = FormResponse.status == FormResponseStatus.APPROVED
    return await read_changes(
        uow, caller, query, FormResponse, is_approved, SyncedFormResponse.model_validate
    )


async def read_hour_changes(
    uow: UnitOfWork, caller: Caller, query: ChangeQuery
) -> ChangePage[SyncedHours]:
    def build_hours(session: CheckInSession) -> SyncedHours:
        start_at, end_at = session.start_at, session.end_at or uow.now
        first_day = get_local_date(start_at, caller.time_zone)
        day_count = (get_local_date(end_at, caller.time_zone) - first_day).days + 1
        day_range = DayRange(first_day, day_count, caller.time_zone)
        seconds = day_range.sum_seconds_by_day([(start_at, end_at)])
        return SyncedHours(
            id=session.id,
            user_id=session.user_id,
            kind=session.kind,
            status=session.status,
            start_at=start_at,
            end_at=end_at,
            seconds_by_day=dict(zip(day_range.days, seconds, strict=True)),
        )

    has_ended = CheckInSession.end_at.is_not(None)
    return await read_changes(uow, caller, query, CheckInSession, has_ended, build_hours)
