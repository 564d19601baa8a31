"""A student's released exam results by curriculum strand, with lessons for the weak standards."""

from collections import defaultdict
from fractions import Fraction
from uuid import UUID

from sqlalchemy import select

from rabiang.classes.models import ClassMember, SchoolClass
from rabiang.content.schemas import LessonSummary
from rabiang.content.standards import STANDARDS_BY_CODE
from rabiang.content.summaries import find_lessons_for_standards
from rabiang.core.curriculum import Level
from rabiang.core.unit_of_work import UnitOfWork
from rabiang.exams.mastery import StandardMastery, list_standard_mastery
from rabiang.gradebook.arithmetic import FULL_SCORE
from rabiang.organisations.caller import Caller
from rabiang.reports.access import CardAccess, get_card_access
from rabiang.reports.averages import classify_average
from rabiang.reports.schemas import ReportMastery, StrandMastery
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


async def list_review_lessons(
    uow: UnitOfWork, caller: Caller, results: list[StandardMastery], level: Level
) -> list[LessonSummary]:
    weakest_first = sorted(results, key=lambda result: result.fraction)
    codes = [result.standard_code for result in weakest_first if result.is_weak]
    lessons_by_code = await find_lessons_for_standards(uow, caller, codes, level)
    lessons = {lesson.id: lesson for code in codes for lesson in lessons_by_code.get(code, [])}
    return list(lessons.values())[:MAX_LESSON_COUNT]


async def get_mastery(
    uow: UnitOfWork, caller: Caller, student_id: UUID, term_id: UUID | None
) -> ReportMastery:
    access = await get_card_access(uow, caller, student_id)
    statement = (
        select(SchoolClass.id, SchoolClass.level)
        .join(ClassMember, ClassMember.class_id == SchoolClass.id)
        .join(Term, Term.id == SchoolClass.term_id)
        .where(
            SchoolClass.org_id == caller.org_id,
            ClassMember.user_id == student_id,
            access.build_class_filter(SchoolClass.id),
        )
        .order_by(Term.academic_year, Term.number)
    )
    if term_id:
        statement = statement.where(Term.id == term_id)
    classes = (await uow.session.execute(statement)).all()
    if not classes:
        return ReportMastery(strands=[], lessons=[])
    # Practice on past exams belongs to no term or class, so only the whole record includes it.
    is_whole_record = term_id is None and access == CardAccess()
    class_ids = None if is_whole_record else [row.id for row in classes]
    results = await list_standard_mastery(uow, caller.org_id, [student_id], class_ids)
    return ReportMastery(
        strands=list_strands(results),
        lessons=await list_review_lessons(uow, caller, results, classes[-1].level),
    )
