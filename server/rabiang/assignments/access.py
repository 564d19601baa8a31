from typing import Annotated
from uuid import UUID

from fastapi import Path
from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from rabiang.assignments.errors import AssignmentErrorCode
from rabiang.assignments.models import Assignment, Submission, SubmissionStatus
from rabiang.classes.access import ClassAccess, build_class_access, build_visible_class_filter
from rabiang.classes.models import SchoolClass
from rabiang.core.errors import ConflictError, NotFoundError
from rabiang.core.unit_of_work import UnitOfWork
from rabiang.organisations.caller import Caller
from rabiang.organisations.permissions import Permission

AssignmentId = Annotated[UUID, Path(alias="assignmentId")]
StudentId = Annotated[UUID, Path(alias="studentId")]


async def get_visible_assignment(
    uow: UnitOfWork, caller: Caller, assignment_id: UUID, *, lock: bool = False
) -> tuple[Assignment, ClassAccess]:
    """`lock` holds off teachers' other writes to the assignment until the commit."""
    statement = (
        select(Assignment, SchoolClass)
        .join(SchoolClass, SchoolClass.id == Assignment.class_id)
        .where(Assignment.id == assignment_id, build_visible_class_filter(caller))
    )
    if not caller.has_permission(Permission.TEACH):
        statement = statement.where(Assignment.posted_at.is_not(None))
    if lock:
        statement = statement.with_for_update(of=Assignment, key_share=True)
    row = (await uow.session.execute(statement)).one_or_none()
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
    await uow.session.execute(
        insert(Submission)
        .values(**key, status=SubmissionStatus.UNSUBMITTED)
        .on_conflict_do_nothing()
    )
    return (await uow.session.scalars(select(Submission).filter_by(**key).with_for_update())).one()
