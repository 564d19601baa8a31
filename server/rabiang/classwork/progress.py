"""How far a class has come in each piece of work."""

from uuid import UUID

from sqlalchemy import ARRAY, Uuid, any_, bindparam, func, literal, select, union_all

from rabiang.assignments.models import Submission, SubmissionStatus
from rabiang.assignments.status import IS_SETTLED
from rabiang.classes.models import ClassRole, SchoolClass
from rabiang.classes.parameters import get_class_parameters
from rabiang.classes.roster import SELECT_MEMBER_IDS
from rabiang.classwork.schemas import ClassworkProgress
from rabiang.classwork.sources import NULL_INTEGER
from rabiang.content.models import ContentProgress, LessonAssignment
from rabiang.core.unit_of_work import UnitOfWork
from rabiang.exams.models import ExamAttempt

WORK_IDS = any_(bindparam("work_ids", type_=ARRAY(Uuid)))
ROSTER = SELECT_MEMBER_IDS[ClassRole.STUDENT].cte("roster")
ROSTER_IDS = select(ROSTER.c.user_id)
STUDENT_COUNT = select(func.count()).select_from(ROSTER)

ASSIGNMENT_COUNTS = (
    select(
        Submission.assignment_id.label("work_id"),
        func.count().filter(IS_SETTLED).label("done"),
        func.count().filter(Submission.status == SubmissionStatus.SUBMITTED).label("waiting"),
        func.count().filter(Submission.status == SubmissionStatus.RETURNED).label("returned"),
        func.round(func.avg(Submission.score), 1).label("average_score"),
    )
    .where(Submission.assignment_id == WORK_IDS, Submission.student_id.in_(ROSTER_IDS))
    .group_by(Submission.assignment_id)
)
BEST_ATTEMPTS = (
    select(ExamAttempt.class_exam_id, func.max(ExamAttempt.score).label("score"))
    .where(
        ExamAttempt.class_exam_id == WORK_IDS,
        ExamAttempt.finished_at.is_not(None),
        ExamAttempt.student_id.in_(ROSTER_IDS),
    )
    .group_by(ExamAttempt.class_exam_id, ExamAttempt.student_id)
    .subquery()
)
EXAM_COUNTS = select(
    BEST_ATTEMPTS.c.class_exam_id,
    func.count(),
    literal(0),
    literal(0),
    func.round(func.avg(BEST_ATTEMPTS.c.score), 1),
).group_by(BEST_ATTEMPTS.c.class_exam_id)
LESSON_COUNTS = (
    select(LessonAssignment.id, func.count(), literal(0), literal(0), NULL_INTEGER)
    .join(ContentProgress, ContentProgress.item_id == LessonAssignment.item_id)
    .where(
        LessonAssignment.id == WORK_IDS,
        ContentProgress.finished_at.is_not(None),
        ContentProgress.user_id.in_(ROSTER_IDS),
    )
    .group_by(LessonAssignment.id)
)
COUNTS = union_all(ASSIGNMENT_COUNTS, EXAM_COUNTS, LESSON_COUNTS).subquery()
PAGE = select(
    func.unnest(bindparam("work_ids", type_=ARRAY(Uuid)), type_=Uuid).label("work_id")
).subquery()
SELECT_PROGRESS = select(
    PAGE.c.work_id,
    STUDENT_COUNT.correlate(None).label("student_count"),
    func.coalesce(COUNTS.c.done, 0),
    func.coalesce(COUNTS.c.waiting, 0),
    func.coalesce(COUNTS.c.returned, 0),
    COUNTS.c.average_score,
).outerjoin_from(PAGE, COUNTS, COUNTS.c.work_id == PAGE.c.work_id)


async def load_classwork_progress(
    uow: UnitOfWork, school_class: SchoolClass, work_ids: list[UUID]
) -> dict[UUID, ClassworkProgress]:
    """Count the class's current students only, in one statement."""
    parameters = {**get_class_parameters(school_class), "work_ids": work_ids}
    rows = await uow.session.execute(SELECT_PROGRESS, parameters)
    return {
        work_id: ClassworkProgress(
            student_count=student_count,
            done_count=done,
            waiting_count=waiting,
            returned_count=returned,
            unsubmitted_count=student_count - done - waiting - returned,
            average_score=average_score,
        )
        for work_id, student_count, done, waiting, returned, average_score in rows
    }
