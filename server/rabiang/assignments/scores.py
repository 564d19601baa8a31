"""Assignment scores that a teacher types into the gradebook. The caller checks access."""

from collections import defaultdict
from collections.abc import Collection
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select

from rabiang.assignments.access import INSERT_EMPTY_SUBMISSION
from rabiang.assignments.clearing import get_ungraded_status, load_return_comments
from rabiang.assignments.grading import apply_feedback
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
    def is_blank(self) -> bool:
        return self.score is None and not self.is_excused

    def get_status(self, returned_ids: Collection[UUID]) -> SubmissionStatus:
        if self.is_blank:
            return get_ungraded_status(self.submission, returned_ids)
        return SubmissionStatus.EXCUSED if self.is_excused else SubmissionStatus.GRADED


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
    cleared_ids = [typed.submission.id for typed in typed_scores if typed.is_blank]
    return_comments = await load_return_comments(uow, cleared_ids)
    for typed in typed_scores:
        submission, status = typed.submission, typed.get_status(return_comments)
        was_excused = submission.status is SubmissionStatus.EXCUSED
        notice = NOTICES.get(status, Notice.EXCUSAL_CLEARED if was_excused else None)
        score = None if typed.is_excused else typed.score
        feedback = SubmissionFeedback(revision=submission.revision)
        if apply_feedback(submission, caller, status, score, feedback) and notice:
            recipient_ids[submission.assignment_id, notice].append(submission.student_id)
    for (assignment_id, notice), student_ids in recipient_ids.items():
        await send_notice(uow, notice, assignments[assignment_id], school_class, student_ids)
