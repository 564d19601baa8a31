"""SQL expressions for a student's standing, over `Assignment` outer-joined to `Submission`."""

from datetime import datetime, timedelta
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ColumnElement, DateTime, SQLColumnExpression, and_, case, func, or_

from rabiang.assignments.models import Assignment, Submission, SubmissionStatus


class WorkStatus(StrEnum):
    ASSIGNED = "assigned"
    MISSING = "missing"
    SUBMITTED = "submitted"
    GRADED = "graded"
    RETURNED = "returned"


# GREATEST ignores a null, and an extension never makes work due earlier.
STUDENT_DUE_AT = func.greatest(
    Assignment.due_at, Submission.extended_due_at, type_=DateTime(timezone=True)
)
IS_UNSUBMITTED = or_(Submission.id.is_(None), Submission.status == SubmissionStatus.UNSUBMITTED)
IS_OUTSTANDING = or_(IS_UNSUBMITTED, Submission.status == SubmissionStatus.RETURNED)


def build_overdue_filter(
    due_at: SQLColumnExpression[datetime | None],
    at: datetime | SQLColumnExpression[datetime | None],
) -> ColumnElement[bool]:
    """A due time includes its whole minute."""
    minute = func.date_trunc("minute", due_at, type_=DateTime(timezone=True))
    return minute + timedelta(minutes=1) <= at


IS_LATE = func.coalesce(build_overdue_filter(STUDENT_DUE_AT, Submission.first_submitted_at), False)


def build_submission_join(student_id: UUID | SQLColumnExpression[UUID]) -> ColumnElement[bool]:
    return and_(Submission.assignment_id == Assignment.id, Submission.student_id == student_id)


def build_work_status(now: datetime | SQLColumnExpression[datetime]) -> ColumnElement[str]:
    """The value of a `WorkStatus`."""
    return case(
        *(
            (Submission.status == status, status.value)
            for status in SubmissionStatus
            if status is not SubmissionStatus.UNSUBMITTED
        ),
        (build_overdue_filter(STUDENT_DUE_AT, now), WorkStatus.MISSING.value),
        else_=WorkStatus.ASSIGNED.value,
    )
