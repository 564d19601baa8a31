"""A class's work by unit: the newest unit first, and the newest work first within it."""

from collections.abc import Sequence
from datetime import datetime
from functools import cache
from uuid import UUID

from sqlalchemy import CTE, Subquery, select, true, tuple_, union_all
from sqlalchemy.orm import QueryableAttribute

from rabiang.classes.access import (
    build_role_filter,
    get_class_access,
    get_required_role,
    select_visible_class,
)
from rabiang.classes.models import ClassRole, SchoolClass
from rabiang.classes.paging import (
    AFTER_ALL_TIMES,
    ANY_ID,
    ROW_LIMIT,
    bind_first_boundary,
    build_boundary,
    convert_to_dicts,
    limit_to_page,
)
from rabiang.classes.parameters import CLASS_ID
from rabiang.classwork.models import ClassUnit
from rabiang.classwork.progress import select_with_progress
from rabiang.classwork.schemas import ClassworkItem
from rabiang.classwork.sources import STUDENT_SOURCES, TEACHER_SOURCES
from rabiang.core.errors import NotFoundError
from rabiang.core.pagination import AnyRow, AnySelect, Page, PagedStatement, PageQuery
from rabiang.core.runtime import Runtime
from rabiang.core.unit_of_work import UnitOfWork
from rabiang.organisations.bound_caller import get_caller_parameters
from rabiang.organisations.caller import SELECT_ACTIVE_USER_ID, Caller, CallerClaim
from rabiang.organisations.models import Membership, Role
from rabiang.organisations.reader import Reader

MAX_UNIT_COUNT = 30
UNSENT_COLUMN_NAMES = ("class_id", "created_at", "started_at")
FIRST_BOUNDARY = bind_first_boundary(AFTER_ALL_TIMES, "", AFTER_ALL_TIMES, ANY_ID)


def select_page_units(started_at: QueryableAttribute[datetime | None]) -> Subquery:
    """The cursor's unit, which may have no work left, and enough older ones to fill a page."""
    sort_key = (started_at, ClassUnit.name)
    return (
        select(ClassUnit.name.label("unit"), started_at.label("started_at"))
        .where(ClassUnit.class_id == CLASS_ID, tuple_(*sort_key) <= build_boundary(*sort_key))
        .order_by(*(column.desc() for column in sort_key))
        .limit(ROW_LIMIT + 1)
        .subquery("units")
    )


def select_unit_work(source: AnySelect, units: Subquery) -> AnySelect:
    work = source.selected_columns
    in_unit = source.where(work.class_id == CLASS_ID, work.unit == units.c.unit).correlate(units)
    sort_key = (units.c.started_at, units.c.unit, work.created_at, work.id)
    return limit_to_page(in_unit, *sort_key, constant_count=2)


def select_page(sources: Sequence[AnySelect], units: Subquery) -> CTE:
    work = union_all(*(select_unit_work(source, units) for source in sources)).lateral("work")
    rows = select(work, units.c.started_at).join_from(units, work, true())
    sort_key = (units.c.started_at, units.c.unit, work.c.created_at, work.c.id)
    return rows.order_by(*(column.desc() for column in sort_key)).limit(ROW_LIMIT).cte("page")


def build_guarded_pages(statement: AnySelect, visible_class: AnySelect) -> PagedStatement:
    """The pages are empty unless `visible_class` has a row."""
    work = statement.selected_columns
    sort_key = [work.started_at, work.unit, work.created_at, work.id]
    fields = [column for column in work if column.name not in UNSENT_COLUMN_NAMES]
    guarded = statement.with_only_columns(*fields).where(visible_class.exists())
    return PagedStatement(guarded, sort_key, descending=True)


@cache
def build_classwork_pages(role: ClassRole | None) -> PagedStatement:
    statement = SELECT_STUDENT_WORK if role is ClassRole.STUDENT else SELECT_TEACHER_WORK
    return build_guarded_pages(statement, select_visible_class(role))


STUDENT_UNITS = select_page_units(ClassUnit.first_visible_created_at)
TEACHER_UNITS = select_page_units(ClassUnit.first_created_at)
SELECT_STUDENT_WORK = select(select_page(STUDENT_SOURCES, STUDENT_UNITS))
SELECT_TEACHER_WORK = select_with_progress(select_page(TEACHER_SOURCES, TEACHER_UNITS))
CLAIMED_TEACHER_ID = SELECT_ACTIVE_USER_ID.where(Membership.role == Role.TEACHER).scalar_subquery()
CLAIMED_TEACHER_PAGES = build_guarded_pages(
    SELECT_TEACHER_WORK,
    select(SchoolClass.id).where(
        SchoolClass.id == CLASS_ID, build_role_filter(ClassRole.TEACHER, user_id=CLAIMED_TEACHER_ID)
    ),
)
SELECT_UNIT_NAMES = (
    select(ClassUnit.name)
    .where(ClassUnit.class_id == CLASS_ID, ClassUnit.name != "")
    .order_by(ClassUnit.last_created_at.desc())
    .limit(MAX_UNIT_COUNT)
)


def build_page(
    rows: Sequence[AnyRow], next_cursor: str | None, detail_field: str
) -> Page[ClassworkItem]:
    items = [{**work, detail_field: work} for work in convert_to_dicts(rows)]
    return Page[ClassworkItem](items=items, next_cursor=next_cursor)


async def try_list_as_teacher(
    runtime: Runtime, claim: CallerClaim, class_id: UUID, query: PageQuery
) -> Page[ClassworkItem] | None:
    """Check `claim` inside the page's statement. Return None if `list_classwork` must decide."""
    async with runtime.autocommit_engine.connect() as connection:
        rows, next_cursor = await CLAIMED_TEACHER_PAGES.fetch_page(
            connection,
            query,
            login_session_id=claim.login_session_id,
            caller_org_id=claim.org_id,
            org_id=claim.org_id,
            class_id=class_id,
            now=runtime.adapters.clock.get_time(),
            **FIRST_BOUNDARY,
        )
    return build_page(rows, next_cursor, "progress") if rows else None


async def list_classwork(reader: Reader, class_id: UUID, query: PageQuery) -> Page[ClassworkItem]:
    caller = reader.caller
    role = get_required_role(caller)
    parameters = {**get_caller_parameters(caller), "class_id": class_id}
    rows, next_cursor = await build_classwork_pages(role).fetch_page(
        reader.connection,
        query,
        org_id=caller.org_id,
        student_id=caller.user_id,
        now=reader.now,
        **parameters,
        **FIRST_BOUNDARY,
    )
    if not rows:
        visible_classes = await reader.connection.execute(select_visible_class(role), parameters)
        if visible_classes.first() is None:
            raise NotFoundError(f"class_id={class_id} not found")
    return build_page(rows, next_cursor, "standing" if role is ClassRole.STUDENT else "progress")


async def list_units(uow: UnitOfWork, caller: Caller, class_id: UUID) -> list[str]:
    """The unit names in use, most recently used first."""
    (await get_class_access(uow, caller, class_id)).require_teacher()
    return list(await uow.session.scalars(SELECT_UNIT_NAMES, {"class_id": class_id}))
