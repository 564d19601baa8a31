"""Assignments, class exams and assigned lessons as one relation.

The unions are built once, because building one costs more than running it.
"""

from datetime import datetime

from sqlalchemy import (
    ColumnElement,
    DateTime,
    Integer,
    SQLColumnExpression,
    Uuid,
    and_,
    bindparam,
    case,
    cast,
    false,
    func,
    literal,
    null,
    select,
    union_all,
)

from rabiang.assignments.models import Assignment, Submission
from rabiang.assignments.status import (
    IS_LATE,
    STUDENT_DUE_AT,
    WorkStatus,
    build_overdue_filter,
    build_submission_join,
    build_work_status,
)
from rabiang.classwork.schemas import ClassworkKind
from rabiang.content.models import ContentItem, ContentProgress, LessonAssignment
from rabiang.exams.models import ClassExam, ExamAllowance
from rabiang.exams.scores import build_finished_filter

STUDENT_ID = bindparam("student_id", type_=Uuid)
NOW = bindparam("now", type_=DateTime(timezone=True))
NULL_INTEGER = cast(null(), Integer)

ASSIGNMENTS = select(
    literal(ClassworkKind.ASSIGNMENT.value).label("kind"),
    Assignment.id,
    Assignment.class_id,
    Assignment.title,
    Assignment.unit,
    Assignment.created_at,
    Assignment.posted_at,
    Assignment.scheduled_at.label("opens_at"),
    Assignment.max_score,
    NULL_INTEGER.label("duration_minutes"),
)
EXAMS = select(
    literal(ClassworkKind.EXAM.value),
    ClassExam.id,
    ClassExam.class_id,
    ClassExam.title,
    ClassExam.unit,
    ClassExam.created_at,
    ClassExam.created_at.label("posted_at"),
    ClassExam.opens_at,
    ClassExam.question_count,
    ClassExam.duration_minutes,
)
LESSONS = select(
    literal(ClassworkKind.LESSON.value),
    LessonAssignment.id,
    LessonAssignment.class_id,
    ContentItem.title,
    LessonAssignment.unit,
    LessonAssignment.created_at,
    LessonAssignment.created_at.label("posted_at"),
    cast(null(), DateTime(timezone=True)),
    NULL_INTEGER,
    ContentItem.duration_min,
).join_from(LessonAssignment, ContentItem, ContentItem.id == LessonAssignment.item_id)

# Everything that a teacher sees, drafts included.
WORK = union_all(
    ASSIGNMENTS.add_columns(Assignment.due_at),
    EXAMS.add_columns(ClassExam.closes_at),
    LESSONS.add_columns(LessonAssignment.due_at),
).subquery("work")


def build_completion_status(
    is_finished: ColumnElement[bool], due_at: SQLColumnExpression[datetime | None]
) -> ColumnElement[str]:
    return case(
        (is_finished, WorkStatus.SUBMITTED.value),
        (build_overdue_filter(due_at, NOW), WorkStatus.MISSING.value),
        else_=WorkStatus.ASSIGNED.value,
    )


EXAM_CLOSES_AT = func.greatest(
    ClassExam.closes_at, ExamAllowance.retake_closes_at, type_=DateTime(timezone=True)
)

# Posted work with one student's due time and standing. It takes `student_id` and `now`.
STUDENT_WORK = union_all(
    ASSIGNMENTS.add_columns(
        STUDENT_DUE_AT.label("due_at"),
        build_work_status(NOW).label("status"),
        IS_LATE.label("late"),
        Submission.score,
    )
    .outerjoin_from(Assignment, Submission, build_submission_join(STUDENT_ID))
    .where(Assignment.posted_at.is_not(None)),
    EXAMS.add_columns(
        EXAM_CLOSES_AT,
        build_completion_status(build_finished_filter(STUDENT_ID), EXAM_CLOSES_AT),
        false(),
        NULL_INTEGER,
    ).outerjoin_from(
        ClassExam,
        ExamAllowance,
        and_(ExamAllowance.class_exam_id == ClassExam.id, ExamAllowance.student_id == STUDENT_ID),
    ),
    LESSONS.add_columns(
        LessonAssignment.due_at,
        build_completion_status(ContentProgress.finished_at.is_not(None), LessonAssignment.due_at),
        false(),
        NULL_INTEGER.label("score"),
    ).outerjoin(
        ContentProgress,
        and_(ContentProgress.item_id == ContentItem.id, ContentProgress.user_id == STUDENT_ID),
    ),
).subquery("student_work")
