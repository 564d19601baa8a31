"""A student's work across their unarchived classes."""

from sqlalchemy import (
    ARRAY,
    ColumnElement,
    Text,
    and_,
    any_,
    bindparam,
    func,
    or_,
    select,
    true,
    union_all,
)

from rabiang.assignments.models import Assignment, ToDoEntry
from rabiang.assignments.status import WorkStatus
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
from rabiang.classes.parameters import STUDENT_ID
from rabiang.classwork.schemas import ToDoItem, ToDoQuery, ToDoSection
from rabiang.classwork.sources import STUDENT_SOURCES
from rabiang.classwork.to_do_sections import SECTIONS, bind_sections, build_section_filter
from rabiang.content.access import build_catalogue_filter
from rabiang.content.models import LessonAssignment
from rabiang.core.pagination import AnySelect, Page, PagedStatement
from rabiang.exams.models import ClassExam
from rabiang.organisations.bound_caller import BoundCaller, get_caller_parameters
from rabiang.organisations.models import OrganisationType, Role
from rabiang.organisations.reader import Reader

# The `copy_submission_to_entry` trigger sets `ToDoEntry.is_done` for the same statuses.
DONE_STATUSES = [WorkStatus.SUBMITTED.value, WorkStatus.GRADED.value, WorkStatus.EXCUSED.value]

STUDENT = BoundCaller(Role.STUDENT, OrganisationType.SCHOOL)
CLASS_COLUMNS = (
    SchoolClass.name.label("class_name"),
    SchoolClass.level,
    SchoolClass.room_number.label("room_number"),
    SchoolClass.learning_area,
)
CLASSES = (
    select(SchoolClass.id, *CLASS_COLUMNS)
    .where(build_role_filter(ClassRole.STUDENT), SchoolClass.archived_at.is_(None))
    .cte("own_classes")
)
CLASS_IDS = func.array(select(CLASSES.c.id).correlate(None).scalar_subquery())
ENTRY_KEY = (ToDoEntry.due_at, ToDoEntry.assignment_id)
DONE_STATUS = any_(bindparam("done", DONE_STATUSES, ARRAY(Text)))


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
    assignments, exams, lessons = STUDENT_SOURCES
    work = union_all(
        assignments.where(Assignment.id == any_(page_ids)),
        exams.where(ClassExam.class_id == any_(CLASS_IDS)),
        lessons.where(
            LessonAssignment.class_id == any_(CLASS_IDS), build_catalogue_filter(STUDENT)
        ),
    ).subquery("work")
    is_in_section = build_section_filter(
        work.c.status == DONE_STATUS, func.coalesce(work.c.due_at, AFTER_ALL_TIMES)
    )
    items = (
        select(
            work,
            SECTIONS.c.name.label("section"),
            *(CLASSES.c[column.key] for column in CLASS_COLUMNS),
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
    is_history = query.sections == [ToDoSection.DONE]
    pages = HISTORY_PAGES if is_history else UPCOMING_PAGES
    rows, next_cursor = await pages.fetch_page(
        reader.connection,
        query,
        student_id=caller.user_id,
        now=reader.now,
        **get_caller_parameters(caller),
        **bind_sections(query.sections, reader.now, caller.time_zone),
        **bind_first_boundary(AFTER_ALL_TIMES if is_history else BEFORE_ALL_TIMES, ANY_ID),
    )
    items = [{**work, "standing": work} for work in convert_to_dicts(rows)]
    return Page[ToDoItem](items=items, next_cursor=next_cursor)
