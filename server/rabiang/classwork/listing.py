"""A class's work by unit: the newest unit first, and the newest work first within it."""

from typing import Any
from uuid import UUID

from sqlalchemy import Subquery, bindparam, func, select

from rabiang.classes.access import get_class_access
from rabiang.classwork.progress import load_classwork_progress
from rabiang.classwork.schemas import ClassworkItem, ClassworkStanding, ClassworkSummary
from rabiang.classwork.sources import STUDENT_WORK, WORK
from rabiang.core.pagination import Page, PageQuery, fetch_page
from rabiang.core.unit_of_work import UnitOfWork
from rabiang.organisations.caller import Caller

MAX_UNIT_COUNT = 30


def select_with_unit_start(work: Subquery) -> Subquery:
    unit_started_at = func.min(work.c.created_at).over(partition_by=work.c.unit)
    return (
        select(work, unit_started_at.label("unit_started_at"))
        .where(work.c.class_id == bindparam("class_id"))
        .subquery()
    )


TEACHER_CLASSWORK = select_with_unit_start(WORK)
STUDENT_CLASSWORK = select_with_unit_start(STUDENT_WORK)


def get_summary_values(row: Any) -> dict[str, Any]:
    return {name: getattr(row, name) for name in ClassworkSummary.model_fields}


async def list_classwork(
    uow: UnitOfWork, caller: Caller, class_id: UUID, query: PageQuery
) -> Page[ClassworkItem]:
    access = await get_class_access(uow, caller, class_id)
    work = TEACHER_CLASSWORK if access.is_teacher else STUDENT_CLASSWORK
    statement = select(work).params(class_id=class_id, student_id=caller.user_id, now=uow.now)
    sort_key = [work.c.unit_started_at, work.c.unit, work.c.created_at, work.c.id]
    rows, next_cursor = await fetch_page(uow.session, statement, query, sort_key, descending=True)
    progress = {}
    if access.is_teacher:
        progress = await load_classwork_progress(uow, access.school_class, [row.id for row in rows])
    items = [
        ClassworkItem(
            **get_summary_values(row),
            standing=None if access.is_teacher else ClassworkStanding.model_validate(row),
            progress=progress.get(row.id),
        )
        for row in rows
    ]
    return Page(items=items, next_cursor=next_cursor)


async def list_units(uow: UnitOfWork, caller: Caller, class_id: UUID) -> list[str]:
    """The unit names in use, most recently used first."""
    (await get_class_access(uow, caller, class_id)).require_teacher()
    units = await uow.session.scalars(
        select(WORK.c.unit)
        .where(WORK.c.class_id == class_id, WORK.c.unit != "")
        .group_by(WORK.c.unit)
        .order_by(func.max(WORK.c.created_at).desc())
        .limit(MAX_UNIT_COUNT)
    )
    return list(units)
