from uuid import UUID

from sqlalchemy import select

from rabiang.assignments.access import get_visible_assignment
from rabiang.assignments.lessons import list_attached_lessons
from rabiang.assignments.models import Assignment
from rabiang.assignments.schemas import (
    AssignmentAction,
    AssignmentDetail,
    ReusableAssignment,
    StudentSubmission,
)
from rabiang.assignments.status import WorkStatus
from rabiang.assignments.tracking import load_progress, load_student_submission
from rabiang.classes.access import ClassAccess, build_visible_class_filter
from rabiang.classes.models import SchoolClass
from rabiang.core.pagination import Page, PageQuery, fetch_page
from rabiang.core.unit_of_work import UnitOfWork
from rabiang.files.service import load_file_refs, pick_file_refs
from rabiang.organisations.caller import Caller
from rabiang.organisations.permissions import Permission

STUDENT_ACTIONS = {
    WorkStatus.ASSIGNED: [AssignmentAction.SUBMIT],
    WorkStatus.MISSING: [AssignmentAction.SUBMIT],
    WorkStatus.RETURNED: [AssignmentAction.SUBMIT],
    WorkStatus.SUBMITTED: [AssignmentAction.WITHDRAW],
    WorkStatus.GRADED: [],
}


def list_allowed_actions(
    assignment: Assignment, access: ClassAccess, own_submission: StudentSubmission | None
) -> list[AssignmentAction]:
    if access.school_class.archived_at:
        return []
    if own_submission:
        return [*STUDENT_ACTIONS[own_submission.status], AssignmentAction.ASK]
    if assignment.posted_at:
        return [AssignmentAction.EDIT, AssignmentAction.GRADE, AssignmentAction.ASK]
    return [AssignmentAction.EDIT]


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
        class_name=school_class.name_with_room,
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
        allowed_actions=list_allowed_actions(assignment, access, own_submission),
    )


async def list_reusable_assignments(
    uow: UnitOfWork, caller: Caller, query: PageQuery
) -> Page[ReusableAssignment]:
    """The assignments of the caller's classes, archived ones included, newest first."""
    caller.require_permission(Permission.TEACH)
    statement = (
        select(
            Assignment.id,
            Assignment.title,
            Assignment.due_at,
            SchoolClass.name_with_room.label("class_name"),
            SchoolClass.learning_area,
        )
        .join(SchoolClass, SchoolClass.id == Assignment.class_id)
        .where(build_visible_class_filter(caller))
    )
    sort_key = [Assignment.due_at, Assignment.id]
    rows, next_cursor = await fetch_page(uow.session, statement, query, sort_key, descending=True)
    return Page(items=list(map(ReusableAssignment.model_validate, rows)), next_cursor=next_cursor)
