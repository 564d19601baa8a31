"""Assignments, class exams and assigned lessons, as statements with the same columns."""

from datetime import datetime

from sqlalchemy import (
    ColumnElement,
    DateTime,
    Integer,
    SQLColumnExpression,
    Uuid,
    and_,
    case,
    cast,
    false,
    func,
    literal,
    null,
    select,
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
from rabiang.classes.parameters import NOW, STUDENT_ID
from rabiang.classwork.entered_exams import build_cell_join
from rabiang.classwork.schemas import ClassworkKind
from rabiang.content.models import ContentItem, ContentProgress, LessonAssignment
from rabiang.exams.models import ClassExam, ExamAllowance
from rabiang.exams.scores import build_finished_filter
from rabiang.gradebook.models import EnteredScore

NULL_INTEGER = cast(null(), Integer)
NO_LESSON_ID = cast(null(), Uuid).label("lesson_id")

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
    NO_LESSON_ID,
)
EXAMS = select(
    literal(ClassworkKind.EXAM.value).label("kind"),
    ClassExam.id,
    ClassExam.class_id,
    ClassExam.title,
    ClassExam.unit,
    ClassExam.created_at,
    ClassExam.created_at.label("posted_at"),
    ClassExam.opens_at,
    ClassExam.question_count,
    ClassExam.duration_minutes,
    NO_LESSON_ID,
)
LESSONS = select(
    literal(ClassworkKind.LESSON.value).label("kind"),
    LessonAssignment.id,
    LessonAssignment.class_id,
    ContentItem.title,
    LessonAssignment.unit,
    LessonAssignment.created_at,
    LessonAssignment.created_at.label("posted_at"),
    cast(null(), DateTime(timezone=True)).label("opens_at"),
    NULL_INTEGER.label("max_score"),
    ContentItem.duration_min,
    LessonAssignment.item_id.label("lesson_id"),
).join_from(LessonAssignment, ContentItem, ContentItem.id == LessonAssignment.item_id)

# Everything that a teacher sees, drafts included.
TEACHER_SOURCES = (
    ASSIGNMENTS.add_columns(Assignment.due_at),
    EXAMS.add_columns(ClassExam.closes_at),
    LESSONS.add_columns(LessonAssignment.due_at),
)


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
EXAM_STATUS = case(
    (EnteredScore.is_excused, WorkStatus.EXCUSED.value),
    (EnteredScore.score.is_not(None), WorkStatus.SUBMITTED.value),
    else_=build_completion_status(build_finished_filter(STUDENT_ID), EXAM_CLOSES_AT),
)
LESSON_STATUS = build_completion_status(
    ContentProgress.finished_at.is_not(None), LessonAssignment.due_at
)

# Posted work with one student's due time and standing. They take `student_id` and `now`.
STUDENT_SOURCES = (
    ASSIGNMENTS.add_columns(
        STUDENT_DUE_AT.label("due_at"),
        build_work_status(NOW).label("status"),
        IS_LATE.label("late"),
        Submission.score,
    )
    .outerjoin_from(Assignment, Submission, build_submission_join(STUDENT_ID))
    .where(Assignment.posted_at.is_not(None)),
    EXAMS.add_columns(
        EXAM_CLOSES_AT.label("due_at"),
        EXAM_STATUS.label("status"),
        false().label("late"),
        NULL_INTEGER.label("score"),
    )
    .outerjoin_from(
        ClassExam,
        ExamAllowance,
        and_(ExamAllowance.class_exam_id == ClassExam.id, ExamAllowance.student_id == STUDENT_ID),
    )
    .outerjoin(EnteredScore, build_cell_join(STUDENT_ID)),
    LESSONS.add_columns(
        LessonAssignment.due_at,
        LESSON_STATUS.label("status"),
        false().label("late"),
        NULL_INTEGER.label("score"),
    ).outerjoin(
        ContentProgress,
        and_(ContentProgress.item_id == ContentItem.id, ContentProgress.user_id == STUDENT_ID),
    ),
)
