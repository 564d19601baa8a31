"""A student's work across their unarchived classes."""

from datetime import timedelta

from sqlalchemy import ARRAY, Text, Uuid, any_, bindparam, case, func, select, union_all

from rabiang.assignments.status import WorkStatus, build_overdue_filter
from rabiang.classes.access import build_role_filter
from rabiang.classes.models import ClassRole, SchoolClass
from rabiang.classes.parameters import NOW
from rabiang.classwork.paging import AFTER_ALL_TIMES
from rabiang.classwork.schemas import ToDoItem, ToDoQuery, ToDoSection
from rabiang.classwork.sources import STUDENT_SOURCES
from rabiang.core.clock import get_day_bounds, get_local_date
from rabiang.core.pagination import Page, PagedStatement
from rabiang.core.unit_of_work import UnitOfWork
from rabiang.organisations.bound_caller import get_caller_parameters
from rabiang.organisations.caller import Caller
from rabiang.organisations.models import Role

DONE_STATUSES = [WorkStatus.SUBMITTED.value, WorkStatus.GRADED.value, WorkStatus.EXCUSED.value]
OPEN_SECTIONS = [section for section in ToDoSection if section is not ToDoSection.DONE]
# The days after today that count as this week.
WEEK = timedelta(days=7)

SELECT_CLASSES = select(SchoolClass.id, SchoolClass.name, SchoolClass.learning_area).where(
    build_role_filter(ClassRole.STUDENT), SchoolClass.archived_at.is_(None)
)
WORK = union_all(*STUDENT_SOURCES).subquery("work")
SECTION = case(
    (WORK.c.status == any_(bindparam("done", DONE_STATUSES, ARRAY(Text))), ToDoSection.DONE.value),
    (build_overdue_filter(WORK.c.due_at, NOW), ToDoSection.MISSING.value),
    (WORK.c.due_at < bindparam("end_of_today"), ToDoSection.TODAY.value),
    (WORK.c.due_at < bindparam("end_of_week"), ToDoSection.THIS_WEEK.value),
    else_=ToDoSection.LATER.value,
)
SELECT_ITEMS = select(WORK, SECTION.label("section")).where(
    WORK.c.class_id == any_(bindparam("class_ids", type_=ARRAY(Uuid))),
    any_(bindparam("sections", type_=ARRAY(Text))) == SECTION,
)
UPCOMING_PAGES = PagedStatement(
    SELECT_ITEMS, [func.coalesce(WORK.c.due_at, AFTER_ALL_TIMES), WORK.c.id]
)
HISTORY_PAGES = PagedStatement(
    SELECT_ITEMS, [func.coalesce(WORK.c.due_at, WORK.c.created_at), WORK.c.id], descending=True
)


async def list_to_do_items(uow: UnitOfWork, caller: Caller, query: ToDoQuery) -> Page[ToDoItem]:
    """Soonest first, except that a list of only finished work has the latest first."""
    if caller.role is not Role.STUDENT:
        return Page(items=[], next_cursor=None)
    class_rows = await uow.session.execute(SELECT_CLASSES, get_caller_parameters(caller))
    classes = {row.id: row for row in class_rows}
    _, end_of_today = get_day_bounds(get_local_date(uow.now, caller.time_zone), caller.time_zone)
    pages = HISTORY_PAGES if query.sections == [ToDoSection.DONE] else UPCOMING_PAGES
    rows, next_cursor = await pages.fetch_page(
        uow.session,
        query,
        class_ids=list(classes),
        sections=query.sections or OPEN_SECTIONS,
        student_id=caller.user_id,
        now=uow.now,
        end_of_today=end_of_today,
        end_of_week=end_of_today + WEEK,
    )
    items = [
        ToDoItem(
            **work,
            class_name=classes[work["class_id"]].name,
            learning_area=classes[work["class_id"]].learning_area,
            standing=work,
        )
        for work in (row._asdict() for row in rows)
    ]
    return Page(items=items, next_cursor=next_cursor)
