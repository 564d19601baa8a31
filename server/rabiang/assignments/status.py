"""SQL expressions for a student's standing, over `Assignment` outer-joined to `Submission`."""

from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ColumnElement, DateTime, SQLColumnExpression, and_, case, func, or_, select

from rabiang.assignments.models import Assignment, Submission, SubmissionStatus


class WorkStatus(StrEnum):
    ASSIGNED = "assigned"
    MISSING = "missing"
    SUBMITTED = "submitted"
    GRADED = "graded"
    RETURNED = "returned"
    EXCUSED = "excused"


# GREATEST ignores a null, and an extension never makes work due earlier.
STUDENT_DUE_AT = func.greatest(
    Assignment.due_at, Submission.extended_due_at, type_=DateTime(timezone=True)
)
IS_UNSUBMITTED = or_(Submission.id.is_(None), Submission.status == SubmissionStatus.UNSUBMITTED)
SETTLED_STATUSES = (SubmissionStatus.GRADED, SubmissionStatus.EXCUSED)
IS_SETTLED = or_(*(Submission.status == status for status in SETTLED_STATUSES))
IS_OUTSTANDING = or_(IS_UNSUBMITTED, Submission.status == SubmissionStatus.RETURNED)


def build_minute_start(at: SQLColumnExpression[datetime | None]) -> ColumnElement[datetime]:
    """A due time includes its whole minute: it has passed once a later minute has started."""
    return func.date_trunc("minute", at, type_=DateTime(timezone=True))


def build_overdue_filter(
    due_at: SQLColumnExpression[datetime | None], now: SQLColumnExpression[datetime]
) -> ColumnElement[bool]:
    # As a subquery, the minute is computed once instead of for each row.
    return due_at < select(build_minute_start(now)).scalar_subquery()


IS_LATE = func.coalesce(build_minute_start(Submission.first_submitted_at) > STUDENT_DUE_AT, False)


def build_submission_join(student_id: UUID | SQLColumnExpression[UUID]) -> ColumnElement[bool]:
    return and_(Submission.assignment_id == Assignment.id, Submission.student_id == student_id)


def build_work_status(now: SQLColumnExpression[datetime]) -> ColumnElement[str]:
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
