"""Students' released exam results by curriculum standard."""

from collections.abc import Collection
from dataclasses import dataclass
from fractions import Fraction
from uuid import UUID

from sqlalchemy import func, or_, select, true
from sqlalchemy.dialects.postgresql import distinct_on

from rabiang.core.unit_of_work import UnitOfWork
from rabiang.exams.models import ClassExam, ExamAttempt, ExamVersion
from rabiang.exams.scores import build_released_filter
from rabiang.exams.scoring import VOIDED

WEAK_FRACTION = Fraction(1, 2)


def is_weak_result(correct_count: int, question_count: int) -> bool:
    return Fraction(correct_count, question_count) < WEAK_FRACTION


@dataclass(frozen=True, slots=True)
class StandardMastery:
    student_id: UUID
    standard_code: str
    correct_count: int
    question_count: int

    @property
    def fraction(self) -> Fraction:
        return Fraction(self.correct_count, self.question_count)

    @property
    def is_weak(self) -> bool:
        return is_weak_result(self.correct_count, self.question_count)


async def list_standard_mastery(
    uow: UnitOfWork,
    org_id: UUID,
    student_ids: Collection[UUID],
    class_ids: Collection[UUID] | None = None,
) -> list[StandardMastery]:
    """Tally each student's latest released attempt of each exam, in one statement.

    With `class_ids`, only those classes' exams count. Without it, past exams count too.
    """
    exam_key = (ExamAttempt.student_id, ExamAttempt.class_exam_id, ExamAttempt.content_item_id)
    latest_attempts = (
        select(
            ExamAttempt.student_id,
            ExamAttempt.answers,
            func.coalesce(ClassExam.answer_key, ExamVersion.answer_key).label("answer_key"),
            ExamVersion.standard_codes,
        )
        .join(ExamVersion, ExamVersion.id == ExamAttempt.version_id)
        .outerjoin(ClassExam, ClassExam.id == ExamAttempt.class_exam_id)
        .where(
            ExamAttempt.org_id == org_id,
            ExamAttempt.student_id.in_(student_ids),
            ExamAttempt.finished_at.is_not(None),
            or_(ExamAttempt.class_exam_id.is_(None), build_released_filter(uow.now)),
            true() if class_ids is None else ClassExam.class_id.in_(class_ids),
        )
        .ext(distinct_on(*exam_key))
        .order_by(*exam_key, ExamAttempt.number.desc())
        .subquery()
    )
    attempt = latest_attempts.c
    items = (
        func.unnest(attempt.answers, attempt.answer_key, attempt.standard_codes)
        .table_valued("answer", "key_index", "standard_code")
        .render_derived()
    )
    rows = await uow.session.execute(
        select(
            attempt.student_id,
            items.c.standard_code,
            func.count().filter(items.c.answer == items.c.key_index).label("correct_count"),
            func.count().label("question_count"),
        )
        .select_from(latest_attempts)
        .join(items, true())
        .where(items.c.standard_code != "", items.c.key_index != VOIDED)
        .group_by(attempt.student_id, items.c.standard_code)
        .order_by(items.c.standard_code)
    )
    return [StandardMastery(**row) for row in rows.mappings()]
