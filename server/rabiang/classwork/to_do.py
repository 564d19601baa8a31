"""A student's work across their unarchived classes."""

from datetime import datetime, timedelta

from sqlalchemy import (
    ARRAY,
    Boolean,
    ColumnElement,
    DateTime,
    SQLColumnExpression,
    Text,
    and_,
    any_,
    bindparam,
    cast,
    column,
    false,
    func,
    literal_column,
    or_,
    select,
    true,
    union_all,
    values,
)

from rabiang.assignments.models import Assignment, ToDoEntry
from rabiang.assignments.status import WorkStatus, build_minute_start
from rabiang.classes.access import build_role_filter
from rabiang.classes.models import ClassRole, SchoolClass
from rabiang.classes.paging import (
    AFTER_ALL_TIMES,
    ANY_ID,
    BEFORE_ALL_TIMES,
    bind_first_boundary,
    build_boundary,
    convert_to_dicts,
    sort_and_limit,
)
from rabiang.classes.parameters import NOW, ORG_ID, STUDENT_ID
from rabiang.classwork.schemas import ToDoItem, ToDoQuery, ToDoSection
from rabiang.classwork.sources import STUDENT_SOURCES
from rabiang.core.clock import get_day_bounds, get_local_date
from rabiang.core.pagination import AnySelect, Page, PagedStatement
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
ENTRY_KEY = (ToDoEntry.due_at, ToDoEntry.assignment_id)
DONE_STATUS = any_(bindparam("done", DONE_STATUSES, ARRAY(Text)))

TIME = DateTime(timezone=True)
END_OF_TODAY = bindparam("end_of_today", type_=TIME)
END_OF_WEEK = bindparam("end_of_week", type_=TIME)
NO_START, NO_END = (cast(literal_column(text), TIME) for text in ("'-infinity'", "'infinity'"))
ALL_SECTIONS = values(
    column("name", Text),
    column("is_done", Boolean),
    column("starts_at", TIME),
    column("ends_at", TIME),
    name="all_sections",
).data(
    [
        (ToDoSection.MISSING.value, false(), NO_START, build_minute_start(NOW)),
        (ToDoSection.TODAY.value, false(), build_minute_start(NOW), END_OF_TODAY),
        (ToDoSection.THIS_WEEK.value, false(), END_OF_TODAY, END_OF_WEEK),
        (ToDoSection.LATER.value, false(), END_OF_WEEK, NO_END),
        (ToDoSection.DONE.value, true(), NO_START, NO_END),
    ]
)
SECTIONS = (
    select(ALL_SECTIONS)
    .where(ALL_SECTIONS.c.name == any_(bindparam("sections", type_=ARRAY(Text))))
    .cte("sections")
)


def build_section_filter(
    is_done: SQLColumnExpression[bool], due_at: SQLColumnExpression[datetime]
) -> ColumnElement[bool]:
    return and_(
        is_done == SECTIONS.c.is_done, due_at >= SECTIONS.c.starts_at, due_at < SECTIONS.c.ends_at
    )


def build_cursor_filter(*, descending: bool) -> ColumnElement[bool]:
    """Given a row comparison, the index scan would start at the cursor even before the section."""
    due_at, assignment_id = ENTRY_KEY
    cursor_time, cursor_id = build_boundary(*ENTRY_KEY).clauses
    if descending:
        return and_(due_at <= cursor_time, or_(due_at < cursor_time, assignment_id < cursor_id))
    return and_(due_at >= cursor_time, or_(due_at > cursor_time, assignment_id > cursor_id))


def select_page_assignment_ids(*, descending: bool) -> AnySelect:
    """One page of assignments, merged from one page for each class and section."""
    entries = select(*ENTRY_KEY).where(
        ToDoEntry.student_id == STUDENT_ID,
        ToDoEntry.class_id == CLASSES.c.id,
        build_section_filter(ToDoEntry.is_done, ToDoEntry.due_at),
        build_cursor_filter(descending=descending),
    )
    pages = sort_and_limit(
        entries.correlate(CLASSES, SECTIONS), *ENTRY_KEY, descending=descending
    ).lateral()
    merged = select(pages.c.assignment_id).join_from(CLASSES, SECTIONS, true()).join(pages, true())
    return sort_and_limit(merged, *pages.c, descending=descending).correlate(None)


def build_to_do_pages(*, descending: bool) -> PagedStatement:
    page_ids = func.array(select_page_assignment_ids(descending=descending).scalar_subquery())
    assignments, *other_sources = STUDENT_SOURCES
    work = union_all(
        assignments.where(Assignment.id == any_(page_ids)),
        *(
            source.where(source.selected_columns.class_id == any_(CLASS_IDS))
            for source in other_sources
        ),
    ).subquery("work")
    is_in_section = build_section_filter(
        work.c.status == DONE_STATUS, func.coalesce(work.c.due_at, AFTER_ALL_TIMES)
    )
    items = (
        select(
            work, SECTIONS.c.name.label("section"), CLASSES.c.class_name, CLASSES.c.learning_area
        )
        .join_from(work, CLASSES, CLASSES.c.id == work.c.class_id)
        .join(SECTIONS, is_in_section)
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
