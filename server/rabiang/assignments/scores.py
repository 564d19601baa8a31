"""What the gradebook reads from assignments. The functions here do not check access."""

from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from sqlalchemy import Select, select

from rabiang.assignments.models import Assignment, Submission, SubmissionStatus
from rabiang.core.curriculum import GradePart


def select_posted_assignments(
    class_ids: Collection[UUID],
) -> Select[UUID, UUID, str, int, datetime, GradePart | None]:
    """Drafts and scheduled assignments are left out."""
    return select(
        Assignment.id,
        Assignment.class_id,
        Assignment.title,
        Assignment.max_score,
        Assignment.due_at,
        Assignment.grade_part,
    ).where(Assignment.class_id.in_(class_ids), Assignment.posted_at.is_not(None))


def select_counted_scores(class_ids: Collection[UUID]) -> Select[UUID, UUID, int | None]:
    """Scores of graded work, none of them null. Work that is missing or returned has no row."""
    return (
        select(Submission.assignment_id, Submission.student_id, Submission.score)
        .join(Assignment, Assignment.id == Submission.assignment_id)
        .where(Assignment.class_id.in_(class_ids), Submission.status == SubmissionStatus.GRADED)
    )
