"""Students' class exam scores, for the domains above this one."""

from collections.abc import Collection
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Select,
    SQLColumnExpression,
    bindparam,
    exists,
    func,
    or_,
    select,
)
from sqlalchemy.dialects.postgresql import distinct_on

from rabiang.classes.models import ClassRole
from rabiang.classes.parameters import Parameters
from rabiang.classes.roster import SELECT_MEMBER_IDS
from rabiang.core.unit_of_work import UnitOfWork
from rabiang.exams.models import ClassExam, ExamAttempt, ExamReleaseRule


@dataclass(frozen=True, slots=True)
class ExamScore:
    """A student's counting attempt, whether or not its exam is released."""

    class_exam_id: UUID
    student_id: UUID
    correct_count: int


def build_released_filter(now: datetime) -> ColumnElement[bool]:
    """Condition on `ClassExam`: students may see the results of their finished attempts."""
    return or_(
        ClassExam.release_rule == ExamReleaseRule.ON_FINISH,
        func.coalesce(ClassExam.releases_at <= now, False),
    )


def is_released(class_exam: ClassExam, now: datetime) -> bool:
    """`build_released_filter` for a loaded row."""
    if class_exam.release_rule is ExamReleaseRule.ON_FINISH:
        return True
    return class_exam.releases_at is not None and class_exam.releases_at <= now


def build_finished_filter(student_id: UUID | SQLColumnExpression[UUID]) -> ColumnElement[bool]:
    """Condition on `ClassExam`: the student has finished an attempt."""
    return (
        exists()
        .where(
            ExamAttempt.class_exam_id == ClassExam.id,
            ExamAttempt.student_id == student_id,
            ExamAttempt.finished_at.is_not(None),
        )
        .correlate_except(ExamAttempt)
    )


def select_counting_attempts() -> Select[ExamAttempt]:
    """Each student's best finished attempt of each class exam, joined to `ClassExam`."""
    return (
        select(ExamAttempt)
        .join(ClassExam, ClassExam.id == ExamAttempt.class_exam_id)
        .where(ExamAttempt.finished_at.is_not(None))
        .ext(distinct_on(ExamAttempt.class_exam_id, ExamAttempt.student_id))
        .order_by(
            ExamAttempt.class_exam_id,
            ExamAttempt.student_id,
            ExamAttempt.correct_count.desc(),
            ExamAttempt.number,
        )
    )


# The counting attempts of one exam, without those of students who have left its class.
SELECT_ROSTER_ATTEMPTS = select_counting_attempts().where(
    ClassExam.id == bindparam("class_exam_id"),
    ExamAttempt.student_id.in_(SELECT_MEMBER_IDS[ClassRole.STUDENT]),
)


def get_roster_parameters(org_id: UUID, exam: ClassExam) -> Parameters:
    """Bind `SELECT_ROSTER_ATTEMPTS`."""
    return {"org_id": org_id, "class_id": exam.class_id, "class_exam_id": exam.id}


async def list_exam_scores(
    uow: UnitOfWork, class_ids: Collection[UUID], student_id: UUID | None = None
) -> list[ExamScore]:
    """Return the counting scores of `class_ids` in one statement. The caller checks access."""
    statement = (
        select_counting_attempts()
        .with_only_columns(
            ExamAttempt.class_exam_id, ExamAttempt.student_id, ExamAttempt.correct_count
        )
        .where(ClassExam.class_id.in_(class_ids))
    )
    if student_id:
        statement = statement.where(ExamAttempt.student_id == student_id)
    return [ExamScore(**row) for row in (await uow.session.execute(statement)).mappings()]
