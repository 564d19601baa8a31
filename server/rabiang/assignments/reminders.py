from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select

from rabiang.assignments.access import get_editable_assignment, require_posted
from rabiang.assignments.errors import AssignmentErrorCode
from rabiang.assignments.models import Assignment, Submission
from rabiang.assignments.notices import Notice, send_notice
from rabiang.assignments.schemas import AssignmentReminderResult
from rabiang.assignments.status import IS_OUTSTANDING, IS_UNSUBMITTED, STUDENT_DUE_AT
from rabiang.assignments.tracking import list_student_ids
from rabiang.classes.models import SchoolClass
from rabiang.core.errors import ConflictError
from rabiang.core.unit_of_work import UnitOfWork
from rabiang.organisations.caller import Caller

DUE_SOON_INTERVAL = timedelta(hours=24)
MIN_REMINDER_INTERVAL = timedelta(hours=1)
SWEEP_BATCH_SIZE = 100


def get_reminder_time(due_at: datetime, now: datetime) -> datetime | None:
    """Return None when the work is already due soon: its students have just been notified."""
    remind_at = due_at - DUE_SOON_INTERVAL
    return remind_at if remind_at > now else None


async def remind_unsubmitted_students(
    uow: UnitOfWork, caller: Caller, assignment_id: UUID
) -> AssignmentReminderResult:
    assignment, school_class = await get_editable_assignment(uow, caller, assignment_id)
    require_posted(assignment)
    if assignment.reminded_at and uow.now < assignment.reminded_at + MIN_REMINDER_INTERVAL:
        raise ConflictError(
            AssignmentErrorCode.ASSIGNMENT_REMINDED_RECENTLY,
            f"reminded_at={assignment.reminded_at} is within {MIN_REMINDER_INTERVAL}",
        )
    assignment.reminded_at = uow.now
    student_ids = await list_student_ids(uow, school_class, assignment_id, IS_UNSUBMITTED)
    await send_notice(uow, Notice.REMINDER, assignment, school_class, student_ids)
    return AssignmentReminderResult(reminded_count=len(student_ids))


async def send_due_soon_notices(uow: UnitOfWork) -> None:
    """Notify the students who have outstanding work and no extension."""
    rows = await uow.session.execute(
        select(Assignment, SchoolClass)
        .join(SchoolClass, SchoolClass.id == Assignment.class_id)
        .where(Assignment.remind_at <= uow.now)
        .limit(SWEEP_BATCH_SIZE)
        .with_for_update(of=Assignment, key_share=True, skip_locked=True)
    )
    for assignment, school_class in rows.all():
        assignment.remind_at = None
        if school_class.archived_at is None and assignment.due_at > uow.now:
            student_ids = await list_student_ids(
                uow,
                school_class,
                assignment.id,
                IS_OUTSTANDING,
                Assignment.due_at == STUDENT_DUE_AT,
            )
            await send_notice(uow, Notice.DUE_SOON, assignment, school_class, student_ids)


async def send_extension_due_soon_notices(uow: UnitOfWork) -> None:
    rows = await uow.session.execute(
        select(Submission, Assignment, SchoolClass)
        .join(Assignment, Assignment.id == Submission.assignment_id)
        .join(SchoolClass, SchoolClass.id == Assignment.class_id)
        .where(Submission.remind_at <= uow.now)
        .limit(SWEEP_BATCH_SIZE)
        .with_for_update(of=Submission, skip_locked=True)
    )
    for submission, assignment, school_class in rows.all():
        submission.remind_at = None
        if school_class.archived_at is None:
            student_ids = await list_student_ids(
                uow,
                school_class,
                assignment.id,
                Submission.id == submission.id,
                IS_OUTSTANDING,
                Submission.extended_due_at > max(assignment.due_at, uow.now),
            )
            await send_notice(uow, Notice.DUE_SOON, assignment, school_class, student_ids)
