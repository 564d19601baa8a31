"""A student's released exam results by curriculum standard."""

from collections import Counter, defaultdict
from collections.abc import Iterable
from dataclasses import dataclass
from fractions import Fraction
from itertools import chain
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
    standard_code: str
    correct_count: int
    question_count: int

    @property
    def fraction(self) -> Fraction:
        return Fraction(self.correct_count, self.question_count)

    @property
    def is_weak(self) -> bool:
        return is_weak_result(self.correct_count, self.question_count)


def sum_by_standard(results: Iterable[StandardMastery]) -> list[StandardMastery]:
    correct_counts, question_counts = Counter[str](), Counter[str]()
    for result in results:
        correct_counts[result.standard_code] += result.correct_count
        question_counts[result.standard_code] += result.question_count
    return [
        StandardMastery(code, correct_counts[code], question_counts[code])
        for code in sorted(question_counts)
    ]


async def load_mastery_by_class(
    uow: UnitOfWork, org_id: UUID, student_id: UUID
) -> dict[UUID | None, list[StandardMastery]]:
    """Tally the latest released attempt of each exam. The key None holds the past exams."""
    exam_key = (ExamAttempt.class_exam_id, ExamAttempt.content_item_id)
    latest_attempts = (
        select(
            ClassExam.class_id,
            ExamAttempt.answers,
            func.coalesce(ClassExam.answer_key, ExamVersion.answer_key).label("answer_key"),
            ExamVersion.standard_codes,
        )
        .join(ExamVersion, ExamVersion.id == ExamAttempt.version_id)
        .outerjoin(ClassExam, ClassExam.id == ExamAttempt.class_exam_id)
        .where(
            ExamAttempt.org_id == org_id,
            ExamAttempt.student_id == student_id,
            ExamAttempt.finished_at.is_not(None),
            or_(ExamAttempt.class_exam_id.is_(None), build_released_filter(uow.now)),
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
            attempt.class_id,
            items.c.standard_code,
            func.count().filter(items.c.answer == items.c.key_index),
            func.count(),
        )
        .select_from(latest_attempts)
        .join(items, true())
        .where(items.c.standard_code != "", items.c.key_index != VOIDED)
        .group_by(attempt.class_id, items.c.standard_code)
    )
    results_by_class_id = defaultdict(list)
    for class_id, code, correct_count, question_count in rows:
        results_by_class_id[class_id].append(StandardMastery(code, correct_count, question_count))
    return dict(results_by_class_id)


async def list_standard_mastery(
    uow: UnitOfWork, org_id: UUID, student_id: UUID
) -> list[StandardMastery]:
    results_by_class_id = await load_mastery_by_class(uow, org_id, student_id)
    return sum_by_standard(chain.from_iterable(results_by_class_id.values()))
