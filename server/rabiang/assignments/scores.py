"""Assignment scores that a teacher types into the gradebook. The caller checks access."""

from collections import defaultdict
from collections.abc import Collection
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select

from rabiang.assignments.access import INSERT_EMPTY_SUBMISSION
from rabiang.assignments.grading import apply_feedback, get_ungraded_status
from rabiang.assignments.models import Assignment, Submission, SubmissionStatus
from rabiang.assignments.notices import Notice, send_notice
from rabiang.assignments.schemas import SubmissionFeedback
from rabiang.classes.models import SchoolClass
from rabiang.core.unit_of_work import UnitOfWork
from rabiang.organisations.caller import Caller

NOTICES = {SubmissionStatus.GRADED: Notice.GRADED, SubmissionStatus.EXCUSED: Notice.EXCUSED}


@dataclass(frozen=True, slots=True)
class TypedScore:
    """A null `score` without `is_excused` clears the grade."""

    submission: Submission
    score: int | None
    is_excused: bool

    @property
    def status(self) -> SubmissionStatus:
        if self.is_excused:
            return SubmissionStatus.EXCUSED
        if self.score is None:
            return get_ungraded_status(self.submission)
        return SubmissionStatus.GRADED


async def lock_posted_assignments(
    uow: UnitOfWork, class_id: UUID, item_ids: Collection[UUID | None]
) -> dict[UUID, Assignment]:
    """Return the class's posted assignments among `item_ids`, by id."""
    assignments = await uow.session.scalars(
        select(Assignment)
        .where(
            Assignment.class_id == class_id,
            Assignment.id.in_(item_ids),
            Assignment.posted_at.is_not(None),
        )
        .order_by(Assignment.id)
        .with_for_update(key_share=True)
    )
    return {assignment.id: assignment for assignment in assignments}


async def lock_submissions(
    uow: UnitOfWork, keys: Collection[tuple[UUID, UUID]]
) -> dict[tuple[UUID, UUID], Submission]:
    """Return the locked row of each (assignment_id, student_id), creating it if needed."""
    if not keys:
        return {}
    await uow.session.execute(
        INSERT_EMPTY_SUBMISSION,
        [{"assignment_id": key[0], "student_id": key[1]} for key in keys],
    )
    submissions = await uow.session.scalars(
        select(Submission)
        .where(
            Submission.assignment_id.in_({key[0] for key in keys}),
            Submission.student_id.in_({key[1] for key in keys}),
        )
        .with_for_update()
    )
    return {(row.assignment_id, row.student_id): row for row in submissions}


async def save_typed_scores(
    uow: UnitOfWork,
    caller: Caller,
    school_class: SchoolClass,
    assignments: dict[UUID, Assignment],
    typed_scores: list[TypedScore],
) -> None:
    """Grade or excuse each locked submission, keeping its comment, and notify its student."""
    recipient_ids = defaultdict(list)
    for typed in typed_scores:
        submission, status = typed.submission, typed.status
        score = None if typed.is_excused else typed.score
        feedback = SubmissionFeedback(revision=submission.revision)
        if apply_feedback(submission, caller, status, score, feedback) and status in NOTICES:
            recipient_ids[submission.assignment_id, NOTICES[status]].append(submission.student_id)
    for (assignment_id, notice), student_ids in recipient_ids.items():
        await send_notice(uow, notice, assignments[assignment_id], school_class, student_ids)
