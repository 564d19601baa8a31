from functools import cache
from typing import Annotated
from uuid import UUID

from fastapi import Path
from sqlalchemy import Select, Uuid, bindparam, select
from sqlalchemy.dialects.postgresql import insert

from rabiang.assignments.errors import AssignmentErrorCode
from rabiang.assignments.models import Assignment, Submission, SubmissionStatus
from rabiang.classes.access import (
    ClassAccess,
    build_class_access,
    build_role_filter,
    get_required_role,
)
from rabiang.classes.models import ClassRole, SchoolClass
from rabiang.classes.parameters import STUDENT_ID
from rabiang.core.errors import ConflictError, NotFoundError
from rabiang.core.unit_of_work import UnitOfWork
from rabiang.organisations.bound_caller import get_caller_parameters
from rabiang.organisations.caller import Caller

AssignmentId = Annotated[UUID, Path(alias="assignmentId")]
StudentId = Annotated[UUID, Path(alias="studentId")]

ASSIGNMENT_ID = bindparam("assignment_id", type_=Uuid)
INSERT_EMPTY_SUBMISSION = (
    insert(Submission).values(status=SubmissionStatus.UNSUBMITTED).on_conflict_do_nothing()
)
LOCK_SUBMISSION = (
    select(Submission)
    .where(Submission.assignment_id == ASSIGNMENT_ID, Submission.student_id == STUDENT_ID)
    .with_for_update()
)


@cache
def select_visible_assignment(
    role: ClassRole | None, lock: bool
) -> Select[Assignment, SchoolClass]:
    statement = (
        select(Assignment, SchoolClass)
        .join(SchoolClass, SchoolClass.id == Assignment.class_id)
        .where(Assignment.id == ASSIGNMENT_ID, build_role_filter(role))
    )
    is_student = role is ClassRole.STUDENT
    if is_student:
        statement = statement.where(Assignment.posted_at.is_not(None))
    if lock:
        statement = statement.with_for_update(of=Assignment, key_share=True, read=is_student)
    return statement


async def get_visible_assignment(
    uow: UnitOfWork, caller: Caller, assignment_id: UUID, *, lock: bool = False
) -> tuple[Assignment, ClassAccess]:
    """Until the commit, `lock` blocks the deletion, and a teacher's blocks all teachers' writes."""
    statement = select_visible_assignment(get_required_role(caller), lock)
    parameters = {**get_caller_parameters(caller), "assignment_id": assignment_id}
    row = (await uow.session.execute(statement, parameters)).one_or_none()
    if row is None:
        raise NotFoundError(f"assignment_id={assignment_id} not found")
    return row.Assignment, build_class_access(caller, row.SchoolClass)


async def get_editable_assignment(
    uow: UnitOfWork, caller: Caller, assignment_id: UUID
) -> tuple[Assignment, SchoolClass]:
    """Return the locked assignment of an unarchived class that the caller teaches."""
    assignment, access = await get_visible_assignment(uow, caller, assignment_id, lock=True)
    access.require_teacher()
    access.require_unarchived()
    return assignment, access.school_class


def require_posted(assignment: Assignment) -> None:
    if assignment.posted_at is None:
        raise ConflictError(
            AssignmentErrorCode.ASSIGNMENT_NOT_POSTED,
            f"assignment_id={assignment.id} is not posted",
        )


async def lock_submission(uow: UnitOfWork, assignment_id: UUID, student_id: UUID) -> Submission:
    """Return the student's row, locked. It is created if needed, so that there is one to lock."""
    key = {"assignment_id": assignment_id, "student_id": student_id}
    await uow.session.execute(INSERT_EMPTY_SUBMISSION, [key])
    return (await uow.session.scalars(LOCK_SUBMISSION, key)).one()
