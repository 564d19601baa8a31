"""How far a class has come in each piece of work."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, any_, bindparam, func, literal, select, union_all

from rabiang.assignments.models import Submission, SubmissionStatus
from rabiang.classes.models import ClassRole, SchoolClass
from rabiang.classes.roster import select_member_ids
from rabiang.classwork.schemas import ClassworkProgress
from rabiang.classwork.sources import NULL_INTEGER
from rabiang.content.models import ContentProgress, LessonAssignment
from rabiang.core.unit_of_work import UnitOfWork
from rabiang.exams.models import ExamAttempt

WORK_IDS = bindparam("work_ids", type_=ARRAY(Uuid))
DONE = literal(SubmissionStatus.GRADED.value)
ROSTER = select_member_ids(bindparam("org_id"), bindparam("class_id"), ClassRole.STUDENT).cte()

# One row for each student and piece of work that they have acted on.
RESULTS = union_all(
    select(
        Submission.assignment_id.label("work_id"),
        Submission.student_id,
        Submission.status,
        Submission.score,
    ).where(Submission.assignment_id == any_(WORK_IDS)),
    select(ExamAttempt.class_exam_id, ExamAttempt.student_id, DONE, func.max(ExamAttempt.score))
    .where(ExamAttempt.class_exam_id == any_(WORK_IDS), ExamAttempt.finished_at.is_not(None))
    .group_by(ExamAttempt.class_exam_id, ExamAttempt.student_id),
    select(LessonAssignment.id, ContentProgress.user_id, DONE, NULL_INTEGER)
    .join(ContentProgress, ContentProgress.item_id == LessonAssignment.item_id)
    .where(LessonAssignment.id == any_(WORK_IDS), ContentProgress.finished_at.is_not(None)),
).subquery()
COUNTS = (
    select(
        RESULTS.c.work_id,
        func.count().filter(RESULTS.c.status == SubmissionStatus.GRADED).label("done"),
        func.count().filter(RESULTS.c.status == SubmissionStatus.SUBMITTED).label("waiting"),
        func.count().filter(RESULTS.c.status == SubmissionStatus.RETURNED).label("returned"),
        func.round(func.avg(RESULTS.c.score), 1).label("average_score"),
    )
    .join(ROSTER, ROSTER.c.user_id == RESULTS.c.student_id)
    .group_by(RESULTS.c.work_id)
    .subquery()
)
PAGE = select(func.unnest(WORK_IDS, type_=Uuid).label("work_id")).subquery()
SELECT_PROGRESS = select(
    PAGE.c.work_id,
    select(func.count()).select_from(ROSTER).correlate(None).label("student_count"),
    func.coalesce(COUNTS.c.done, 0).label("done"),
    func.coalesce(COUNTS.c.waiting, 0).label("waiting"),
    func.coalesce(COUNTS.c.returned, 0).label("returned"),
    COUNTS.c.average_score,
).outerjoin_from(PAGE, COUNTS, COUNTS.c.work_id == PAGE.c.work_id)


async def load_classwork_progress(
    uow: UnitOfWork, school_class: SchoolClass, work_ids: Collection[UUID]
) -> dict[UUID, ClassworkProgress]:
    """Count the class's current students only, in one statement."""
    parameters = {"org_id": school_class.org_id, "class_id": school_class.id, "work_ids": work_ids}
    return {
        row.work_id: ClassworkProgress(
            student_count=row.student_count,
            done_count=row.done,
            waiting_count=row.waiting,
            returned_count=row.returned,
            unsubmitted_count=row.student_count - row.done - row.waiting - row.returned,
            average_score=row.average_score,
        )
        for row in await uow.session.execute(SELECT_PROGRESS, parameters)
    }
