"""A student's released exam results by curriculum strand, with lessons for the weak standards."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from fractions import Fraction
from itertools import chain, groupby
from uuid import UUID

from sqlalchemy import Row, select

from rabiang.classes.models import ClassMember, SchoolClass
from rabiang.content.schemas import LessonSummary
from rabiang.content.standards import STANDARDS_BY_CODE
from rabiang.content.summaries import find_lessons_for_standards
from rabiang.core.curriculum import Level
from rabiang.core.unit_of_work import UnitOfWork
from rabiang.exams.mastery import StandardMastery, load_mastery_by_class, sum_by_standard
from rabiang.gradebook.arithmetic import FULL_SCORE
from rabiang.organisations.caller import Caller
from rabiang.reports.access import CardAccess, get_card_access
from rabiang.reports.averages import classify_average
from rabiang.reports.schemas import PeriodMastery, ReportMastery, StrandMastery, TermMastery
from rabiang.schools.models import Term

MAX_LESSON_COUNT = 5


def build_strand(results: list[StandardMastery]) -> StrandMastery:
    standard = STANDARDS_BY_CODE[results[0].standard_code]
    correct_count = sum(result.correct_count for result in results)
    question_count = sum(result.question_count for result in results)
    return StrandMastery(
        strand_code=standard.strand_code,
        strand_th=standard.strand_th,
        strand_en=standard.strand_en,
        correct_count=correct_count,
        question_count=question_count,
        standing=classify_average(Fraction(correct_count * FULL_SCORE, question_count)),
    )


def list_strands(results: list[StandardMastery]) -> list[StrandMastery]:
    results_by_strand = defaultdict(list)
    for result in results:
        results_by_strand[STANDARDS_BY_CODE[result.standard_code].strand_code].append(result)
    strands = map(build_strand, results_by_strand.values())
    return sorted(strands, key=lambda strand: Fraction(strand.correct_count, strand.question_count))


@dataclass(frozen=True, slots=True)
class Period:
    """The results of one term or of all terms, and the level of the lessons to suggest."""

    level: Level
    results: list[StandardMastery]

    @property
    def weak_codes(self) -> list[str]:
        weakest_first = sorted(self.results, key=lambda result: result.fraction)
        return [result.standard_code for result in weakest_first if result.is_weak]


async def load_review_lessons(
    uow: UnitOfWork, caller: Caller, periods: list[Period]
) -> dict[Level, dict[str, list[LessonSummary]]]:
    """Return lessons by level and standard code, in one statement for each level."""
    codes_by_level: dict[Level, list[str]] = defaultdict(list)
    for period in periods:
        codes_by_level[period.level] += period.weak_codes
    return {
        level: await find_lessons_for_standards(uow, caller, codes, level)
        for level, codes in codes_by_level.items()
    }


def build_period_mastery(
    period: Period, lessons_by_level: dict[Level, dict[str, list[LessonSummary]]]
) -> PeriodMastery:
    lessons_by_code = lessons_by_level[period.level]
    lessons = {
        lesson.id: lesson for code in period.weak_codes for lesson in lessons_by_code.get(code, [])
    }
    return PeriodMastery(
        strands=list_strands(period.results), lessons=list(lessons.values())[:MAX_LESSON_COUNT]
    )


async def list_visible_classes(
    uow: UnitOfWork, caller: Caller, student_id: UUID, access: CardAccess
) -> Sequence[Row[UUID, Level, UUID]]:
    """The student's classes that `access` covers, oldest term first."""
    result = await uow.session.execute(
        select(SchoolClass.id, SchoolClass.level, SchoolClass.term_id)
        .join(ClassMember, ClassMember.class_id == SchoolClass.id)
        .join(Term, Term.id == SchoolClass.term_id)
        .where(
            SchoolClass.org_id == caller.org_id,
            ClassMember.user_id == student_id,
            access.build_class_filter(SchoolClass.id),
        )
        .order_by(Term.academic_year, Term.number)
    )
    return result.all()


async def get_mastery(uow: UnitOfWork, caller: Caller, student_id: UUID) -> ReportMastery:
    """Every term is returned, so that the app can ask before it knows the card's terms."""
    access = await get_card_access(uow, caller, student_id)
    classes = await list_visible_classes(uow, caller, student_id, access)
    if not classes:
        return ReportMastery(terms=[], all_terms=PeriodMastery(strands=[], lessons=[]))
    results_by_class_id = await load_mastery_by_class(uow, caller.org_id, student_id)

    def build_period(rows: Sequence[Row[UUID, Level, UUID]]) -> Period:
        results = (result for row in rows for result in results_by_class_id.get(row.id, []))
        return Period(rows[-1].level, sum_by_standard(results))

    term_periods = {
        term_id: build_period(list(rows))
        for term_id, rows in groupby(classes, key=lambda row: row.term_id)
    }
    all_terms = build_period(classes)
    # Practice on past exams belongs to no term or class, so only the whole record includes it.
    if access == CardAccess():
        all_results = chain.from_iterable(results_by_class_id.values())
        all_terms = Period(all_terms.level, sum_by_standard(all_results))
    lessons = await load_review_lessons(uow, caller, [*term_periods.values(), all_terms])
    return ReportMastery(
        terms=[
            TermMastery(term_id=term_id, **dict(build_period_mastery(period, lessons)))
            for term_id, period in term_periods.items()
            if period.results
        ],
        all_terms=build_period_mastery(all_terms, lessons),
    )
