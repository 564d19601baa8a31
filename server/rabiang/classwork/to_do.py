"""A student's work across their unarchived classes."""

from datetime import UTC, datetime, timedelta

from sqlalchemy import ColumnElement, case, func, select

from rabiang.assignments.status import WorkStatus, build_overdue_filter
from rabiang.classes.models import ClassMember, ClassRole, SchoolClass
from rabiang.classwork.listing import get_summary_values
from rabiang.classwork.schemas import ClassworkStanding, ToDoItem, ToDoQuery, ToDoSection
from rabiang.classwork.sources import STUDENT_WORK
from rabiang.core.clock import get_day_bounds, get_local_date
from rabiang.core.pagination import Page, fetch_page
from rabiang.core.schemas import MAX_YEAR
from rabiang.core.unit_of_work import UnitOfWork
from rabiang.organisations.caller import Caller
from rabiang.organisations.models import Role

DONE_STATUSES = (WorkStatus.SUBMITTED.value, WorkStatus.GRADED.value)
OPEN_SECTIONS = [section for section in ToDoSection if section is not ToDoSection.DONE]
# Sorts work without a due time after all other work.
AFTER_ALL_DUE_TIMES = datetime(MAX_YEAR + 1, 1, 1, tzinfo=UTC)


def build_section(uow: UnitOfWork, caller: Caller) -> ColumnElement[str]:
    """The value of a `ToDoSection`. The week is the seven days after today."""
    _, end_of_today = get_day_bounds(get_local_date(uow.now, caller.time_zone), caller.time_zone)
    due_at = STUDENT_WORK.c.due_at
    return case(
        (STUDENT_WORK.c.status.in_(DONE_STATUSES), ToDoSection.DONE.value),
        (build_overdue_filter(due_at, uow.now), ToDoSection.MISSING.value),
        (due_at < end_of_today, ToDoSection.TODAY.value),
        (due_at < end_of_today + timedelta(days=7), ToDoSection.THIS_WEEK.value),
        else_=ToDoSection.LATER.value,
    )


async def list_to_do_items(uow: UnitOfWork, caller: Caller, query: ToDoQuery) -> Page[ToDoItem]:
    """Soonest first, except that a list of only finished work has the latest first."""
    if caller.role is not Role.STUDENT:
        return Page(items=[], next_cursor=None)
    class_rows = await uow.session.execute(
        select(SchoolClass.id, SchoolClass.name, SchoolClass.learning_area)
        .join(ClassMember, ClassMember.class_id == SchoolClass.id)
        .where(
            SchoolClass.org_id == caller.org_id,
            SchoolClass.archived_at.is_(None),
            ClassMember.user_id == caller.user_id,
            ClassMember.role == ClassRole.STUDENT,
        )
    )
    classes = {row.id: row for row in class_rows}
    section = build_section(uow, caller)
    work = STUDENT_WORK.c
    statement = (
        select(STUDENT_WORK, section.label("section"))
        .where(work.class_id.in_(classes), section.in_(query.sections or OPEN_SECTIONS))
        .params(student_id=caller.user_id, now=uow.now)
    )
    is_history = query.sections == [ToDoSection.DONE]
    sort_time = func.coalesce(work.due_at, work.created_at if is_history else AFTER_ALL_DUE_TIMES)
    rows, next_cursor = await fetch_page(
        uow.session, statement, query, [sort_time, work.id], descending=is_history
    )
    items = [
        ToDoItem(
            **get_summary_values(row),
            class_name=classes[row.class_id].name,
            learning_area=classes[row.class_id].learning_area,
            section=row.section,
            standing=ClassworkStanding.model_validate(row),
        )
        for row in rows
    ]
    return Page(items=items, next_cursor=next_cursor)
