"""A student's work across their unarchived classes."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    ColumnElement,
    CompoundSelect,
    SQLColumnExpression,
    Text,
    any_,
    bindparam,
    case,
    func,
    select,
    true,
    union_all,
)

from rabiang.assignments.models import Assignment, Submission
from rabiang.assignments.status import WorkStatus, build_overdue_filter
from rabiang.classes.access import build_role_filter
from rabiang.classes.models import ClassRole, SchoolClass
from rabiang.classes.parameters import NOW, ORG_ID, STUDENT_ID
from rabiang.classwork.paging import (
    AFTER_ALL_TIMES,
    ANY_ID,
    BEFORE_ALL_TIMES,
    bind_first_boundary,
    convert_to_dicts,
    limit_to_page,
)
from rabiang.classwork.schemas import ToDoItem, ToDoQuery, ToDoSection
from rabiang.classwork.sources import STUDENT_SOURCES
from rabiang.core.clock import get_day_bounds, get_local_date
from rabiang.core.pagination import Page, PagedStatement
from rabiang.organisations.models import Role
from rabiang.organisations.reader import Reader

DONE_STATUSES = [WorkStatus.SUBMITTED.value, WorkStatus.GRADED.value, WorkStatus.EXCUSED.value]
OPEN_SECTIONS = [section for section in ToDoSection if section is not ToDoSection.DONE]
# The days after today that count as this week.
WEEK = timedelta(days=7)

CLASSES = (
    select(SchoolClass.id, SchoolClass.name.label("class_name"), SchoolClass.learning_area)
    .where(
        build_role_filter(ClassRole.STUDENT, ORG_ID, STUDENT_ID), SchoolClass.archived_at.is_(None)
    )
    .cte("own_classes")
)
CLASS_IDS = func.array(select(CLASSES.c.id).correlate(None).scalar_subquery())
SECTIONS = bindparam("sections", type_=ARRAY(Text))
DONE_STATUS = any_(bindparam("done", DONE_STATUSES, ARRAY(Text)))
OWN_ASSIGNMENT_IDS = select(Submission.assignment_id).where(Submission.student_id == STUDENT_ID)
DONE_IDS = OWN_ASSIGNMENT_IDS.where(Submission.status == DONE_STATUS)
EXTENDED_IDS = OWN_ASSIGNMENT_IDS.where(Submission.extended_due_at.is_not(None))


def build_section(
    is_done: ColumnElement[bool], due_at: SQLColumnExpression[datetime | None]
) -> ColumnElement[str]:
    return case(
        (is_done, ToDoSection.DONE.value),
        (build_overdue_filter(due_at, NOW), ToDoSection.MISSING.value),
        (due_at < bindparam("end_of_today"), ToDoSection.TODAY.value),
        (due_at < bindparam("end_of_week"), ToDoSection.THIS_WEEK.value),
        else_=ToDoSection.LATER.value,
    )


def select_candidate_ids(*, descending: bool) -> CompoundSelect[UUID]:
    """Every assignment that can be on the page, found from indexes alone.

    That is one page of those at their class's due time, and all of those with an extension.
    """
    section = build_section(Assignment.id.in_(DONE_IDS), Assignment.due_at)
    in_class = select(Assignment.due_at, Assignment.id).where(
        Assignment.class_id == CLASSES.c.id,
        Assignment.posted_at.is_not(None),
        section == any_(SECTIONS),
        Assignment.id.not_in(EXTENDED_IDS),
    )
    class_page = limit_to_page(
        in_class.correlate(CLASSES), Assignment.due_at, Assignment.id, descending=descending
    ).lateral()
    page = limit_to_page(
        select(class_page.c.id).join_from(CLASSES, class_page, true()),
        *class_page.c,
        descending=descending,
    )
    return union_all(page, EXTENDED_IDS)


def build_to_do_pages(*, descending: bool) -> PagedStatement:
    candidate_ids = func.array(select_candidate_ids(descending=descending).scalar_subquery())
    assignments, *other_sources = STUDENT_SOURCES
    work = union_all(
        assignments.where(Assignment.id == any_(candidate_ids)), *other_sources
    ).subquery("work")
    section = build_section(work.c.status == DONE_STATUS, work.c.due_at)
    items = (
        select(work, section.label("section"), CLASSES.c.class_name, CLASSES.c.learning_area)
        .join(CLASSES, CLASSES.c.id == work.c.class_id)
        .where(work.c.class_id == any_(CLASS_IDS), section == any_(SECTIONS))
    )
    sort_time = func.coalesce(work.c.due_at, work.c.created_at if descending else AFTER_ALL_TIMES)
    return PagedStatement(items, [sort_time, work.c.id], descending=descending)


UPCOMING_PAGES = build_to_do_pages(descending=False)
HISTORY_PAGES = build_to_do_pages(descending=True)


async def list_to_do_items(reader: Reader, query: ToDoQuery) -> Page[ToDoItem]:
    """Soonest first, except that a list of only finished work has the latest first."""
    caller = reader.caller
    if caller.role is not Role.STUDENT:
        return Page(items=[], next_cursor=None)
    _, end_of_today = get_day_bounds(get_local_date(reader.now, caller.time_zone), caller.time_zone)
    is_history = query.sections == [ToDoSection.DONE]
    pages = HISTORY_PAGES if is_history else UPCOMING_PAGES
    rows, next_cursor = await pages.fetch_page(
        reader.connection,
        query,
        org_id=caller.org_id,
        sections=query.sections or OPEN_SECTIONS,
        student_id=caller.user_id,
        now=reader.now,
        end_of_today=end_of_today,
        end_of_week=end_of_today + WEEK,
        **bind_first_boundary(AFTER_ALL_TIMES if is_history else BEFORE_ALL_TIMES, ANY_ID),
    )
    items = [{**work, "standing": work} for work in convert_to_dicts(rows)]
    return Page[ToDoItem](items=items, next_cursor=next_cursor)
