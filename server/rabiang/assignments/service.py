from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import Select, bindparam, select, true

from rabiang.assignments.access import get_visible_assignment
from rabiang.assignments.lessons import list_attached_lessons
from rabiang.assignments.models import Assignment
from rabiang.assignments.schemas import (
    AssignmentAction,
    AssignmentCopy,
    AssignmentDetail,
    ReusableAssignment,
    StudentSubmission,
)
from rabiang.assignments.status import WorkStatus
from rabiang.assignments.submissions import is_zero_for_missing_work
from rabiang.assignments.tracking import load_progress, load_student_submission
from rabiang.classes.access import ClassAccess, build_role_filter, get_required_role
from rabiang.classes.models import ClassRole, SchoolClass
from rabiang.classes.paging import AFTER_ALL_TIMES, ANY_ID, bind_first_boundary, limit_to_page
from rabiang.classes.parameters import CLASS_ID
from rabiang.core.pagination import Page, PagedStatement, PageQuery
from rabiang.core.unit_of_work import UnitOfWork
from rabiang.files.service import load_file_refs, pick_file_refs
from rabiang.organisations.bound_caller import get_caller_parameters
from rabiang.organisations.caller import Caller
from rabiang.organisations.permissions import Permission

CLASS_LABEL_COLUMNS = (
    SchoolClass.name.label("class_name"),
    SchoolClass.level,
    SchoolClass.room_number,
)
STUDENT_ACTIONS = {
    WorkStatus.ASSIGNED: [AssignmentAction.SUBMIT],
    WorkStatus.MISSING: [AssignmentAction.SUBMIT],
    WorkStatus.RETURNED: [AssignmentAction.SUBMIT],
    WorkStatus.SUBMITTED: [AssignmentAction.WITHDRAW],
    WorkStatus.GRADED: [],
    WorkStatus.EXCUSED: [],
}


def list_allowed_actions(
    assignment: Assignment, access: ClassAccess, own_submission: StudentSubmission | None
) -> list[AssignmentAction]:
    if access.school_class.archived_at:
        return []
    if own_submission and is_zero_for_missing_work(own_submission):
        return [AssignmentAction.SUBMIT, AssignmentAction.ASK]
    if own_submission:
        return [*STUDENT_ACTIONS[own_submission.status], AssignmentAction.ASK]
    if assignment.posted_at:
        return [AssignmentAction.EDIT, AssignmentAction.GRADE, AssignmentAction.ASK]
    return [AssignmentAction.EDIT]


@cache
def select_copies(role: ClassRole | None) -> Select[*tuple[Any, ...]]:
    return (
        select(Assignment.class_id, *CLASS_LABEL_COLUMNS)
        .join(SchoolClass, SchoolClass.id == Assignment.class_id)
        .where(
            Assignment.group_id == bindparam("group_id"),
            Assignment.class_id != CLASS_ID,
            SchoolClass.archived_at.is_(None),
            build_role_filter(role),
        )
        .order_by(SchoolClass.name, SchoolClass.room_number)
    )


async def list_copies(
    uow: UnitOfWork, caller: Caller, assignment: Assignment
) -> list[AssignmentCopy]:
    key = {"group_id": assignment.group_id, "class_id": assignment.class_id}
    statement = select_copies(get_required_role(caller))
    rows = await uow.session.execute(statement, {**get_caller_parameters(caller), **key})
    return list(map(AssignmentCopy.model_validate, rows))


async def get_assignment_detail(
    uow: UnitOfWork, caller: Caller, assignment_id: UUID
) -> AssignmentDetail:
    assignment, access = await get_visible_assignment(uow, caller, assignment_id)
    school_class = access.school_class
    own_submission = progress = None
    if access.is_teacher:
        progress = await load_progress(uow, school_class, assignment_id)
    else:
        own_submission = await load_student_submission(
            uow, caller, school_class, assignment_id, caller.user_id
        )
    file_refs = await load_file_refs(uow, caller, assignment.file_ids)
    return AssignmentDetail(
        id=assignment.id,
        class_id=assignment.class_id,
        class_name=school_class.name,
        level=school_class.level,
        room_number=school_class.room_number,
        learning_area=school_class.learning_area,
        title=assignment.title,
        unit=assignment.unit,
        brief=assignment.brief,
        links=assignment.links,
        files=pick_file_refs(file_refs, assignment.file_ids),
        lessons=await list_attached_lessons(uow, caller, assignment, access),
        due_at=assignment.due_at,
        max_score=assignment.max_score,
        grade_part=assignment.grade_part,
        posted_at=assignment.posted_at,
        scheduled_at=assignment.scheduled_at,
        own_submission=own_submission,
        progress=progress,
        copies=await list_copies(uow, caller, assignment) if access.is_teacher else [],
        is_class_archived=school_class.archived_at is not None,
        allowed_actions=list_allowed_actions(assignment, access, own_submission),
    )


CLASS_PAGE = limit_to_page(
    select(Assignment.id, Assignment.title, Assignment.due_at).where(
        Assignment.class_id == SchoolClass.id
    ),
    Assignment.due_at,
    Assignment.id,
).lateral()
REUSABLE_PAGES = PagedStatement(
    select(CLASS_PAGE, *CLASS_LABEL_COLUMNS, SchoolClass.learning_area)
    .join_from(SchoolClass, CLASS_PAGE, true())
    .where(build_role_filter(ClassRole.TEACHER)),
    [CLASS_PAGE.c.due_at, CLASS_PAGE.c.id],
    descending=True,
)


async def list_reusable_assignments(
    uow: UnitOfWork, caller: Caller, query: PageQuery
) -> Page[ReusableAssignment]:
    """The assignments of the classes that the caller teaches or taught, newest first."""
    caller.require_permission(Permission.TEACH)
    parameters = {**get_caller_parameters(caller), **bind_first_boundary(AFTER_ALL_TIMES, ANY_ID)}
    rows, next_cursor = await REUSABLE_PAGES.fetch_page(uow.session, query, **parameters)
    return Page(items=list(map(ReusableAssignment.model_validate, rows)), next_cursor=next_cursor)
