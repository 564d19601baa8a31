"""One attempt's result, for its student or the class's teacher."""

from collections import Counter
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import bindparam, func, select

from rabiang.accounts.models import User
from rabiang.classes.models import SchoolClass
from rabiang.content.models import ContentItem
from rabiang.content.standards import STANDARDS_BY_CODE
from rabiang.content.summaries import find_lessons_for_standards
from rabiang.core.curriculum import Level
from rabiang.core.errors import ConflictError, NotFoundError
from rabiang.core.pagination import AnyRow
from rabiang.core.unit_of_work import UnitOfWork
from rabiang.exams.access import get_visible_exam
from rabiang.exams.answers import finish_expired_attempts
from rabiang.exams.attempts import get_question_order
from rabiang.exams.errors import ExamErrorCode
from rabiang.exams.item_analysis import Sheets
from rabiang.exams.mastery import is_weak_result
from rabiang.exams.models import ClassExam, ExamAttempt, ExamVersion
from rabiang.exams.rendering import load_rendered_paper
from rabiang.exams.schemas.results import ExamItemResult, ExamReport, ExamResult, ExamStandardResult
from rabiang.exams.scores import SELECT_ROSTER_ATTEMPTS, get_roster_parameters, is_released
from rabiang.exams.scoring import (
    UNANSWERED,
    VOIDED,
    calculate_percentage,
    count_answered_questions,
    get_answer_index,
    score_sheet,
)
from rabiang.organisations.caller import Caller
from rabiang.organisations.permissions import Permission
from rabiang.rich_text.service import build_rich_text

# With fewer takers, the mean would reveal another student's score.
MIN_TAKERS_FOR_CLASS_MEAN = 5

SELECT_ATTEMPT = (
    select(
        ExamAttempt,
        ClassExam,
        User.display_name,
        func.coalesce(ClassExam.title, ContentItem.title).label("title"),
        func.coalesce(SchoolClass.level, ContentItem.level).label("level"),
    )
    .select_from(ExamAttempt)
    .join(User, User.id == ExamAttempt.student_id)
    .outerjoin(ClassExam, ClassExam.id == ExamAttempt.class_exam_id)
    .outerjoin(SchoolClass, SchoolClass.id == ClassExam.class_id)
    .outerjoin(ContentItem, ContentItem.id == ExamAttempt.content_item_id)
    .where(ExamAttempt.id == bindparam("attempt_id"), ExamAttempt.org_id == bindparam("org_id"))
)
COUNTING_ATTEMPTS = SELECT_ROSTER_ATTEMPTS.subquery()
SELECT_CLASS_TOTALS = select(func.count(), func.sum(COUNTING_ATTEMPTS.c.correct_count))


def tally_standards(
    sheets: Sheets, answer_key: Sequence[int], standard_codes: Sequence[str]
) -> list[ExamStandardResult]:
    correct_counts: Counter[str] = Counter()
    question_counts: Counter[str] = Counter()
    for sheet in sheets:
        for answer, key, code in zip(sheet, answer_key, standard_codes, strict=True):
            if code and key != VOIDED:
                correct_counts[code] += answer == key
                question_counts[code] += 1
    return [
        ExamStandardResult(
            code=code,
            label_th=STANDARDS_BY_CODE[code].label_th,
            label_en=STANDARDS_BY_CODE[code].strand_en,
            correct_count=correct_counts[code],
            question_count=question_count,
            is_weak=is_weak_result(correct_counts[code], question_count),
        )
        for code, question_count in sorted(question_counts.items())
    ]


async def calculate_class_mean(uow: UnitOfWork, caller: Caller, exam: ClassExam) -> int | None:
    result = await uow.session.execute(
        SELECT_CLASS_TOTALS, get_roster_parameters(caller.org_id, exam)
    )
    taker_count, correct_count = result.one()
    if taker_count < MIN_TAKERS_FOR_CLASS_MEAN:
        return None
    return calculate_percentage(correct_count, taker_count * exam.question_count)


async def build_report(
    uow: UnitOfWork, caller: Caller, attempt: ExamAttempt, exam: ClassExam | None, level: Level
) -> ExamReport:
    version = await uow.session.get_one(ExamVersion, attempt.version_id)
    answer_key = exam.answer_key if exam else version.answer_key
    standards = tally_standards([attempt.answers], answer_key, version.standard_codes)
    weak_codes = [standard.code for standard in standards if standard.is_weak]
    lessons_by_code = await find_lessons_for_standards(uow, caller, weak_codes, level)
    lessons = {lesson.id: lesson for found in lessons_by_code.values() for lesson in found}
    items = [
        ExamItemResult(
            question_index=index,
            chosen_index=None if attempt.answers[index] == UNANSWERED else attempt.answers[index],
            answer_index=get_answer_index(answer_key[index]),
            explanation=build_rich_text(caller, version.rendered_explanations[index]),
            standard_code=version.standard_codes[index],
            indicator=version.indicators[index],
        )
        for index in get_question_order(attempt, version, exam)
    ]
    return ExamReport(
        **score_sheet(attempt.answers, answer_key)._asdict(),
        class_mean=await calculate_class_mean(uow, caller, exam) if exam else None,
        standards=standards,
        lessons=list(lessons.values()),
        paper=load_rendered_paper(caller, version),
        items=items,
    )


async def load_readable_attempt(uow: UnitOfWork, caller: Caller, attempt_id: UUID) -> AnyRow:
    """Return the caller's own attempt, or an attempt in a class that they teach."""
    result = await uow.session.execute(
        SELECT_ATTEMPT, {"attempt_id": attempt_id, "org_id": caller.org_id}
    )
    row = result.one_or_none()
    if row and row.ExamAttempt.student_id == caller.user_id:
        return row
    if row and row.ClassExam and caller.has_permission(Permission.TEACH):
        await get_visible_exam(uow, caller, row.ClassExam.id)
        return row
    raise NotFoundError(f"attempt_id={attempt_id} not found")


async def get_result(uow: UnitOfWork, caller: Caller, attempt_id: UUID) -> ExamResult:
    row = await load_readable_attempt(uow, caller, attempt_id)
    attempt: ExamAttempt = row.ExamAttempt
    exam: ClassExam | None = row.ClassExam
    if attempt.finished_at is None:
        await finish_expired_attempts(uow, ExamAttempt.id == attempt_id)
    if attempt.finished_at is None:
        raise ConflictError(ExamErrorCode.EXAM_ATTEMPT_OPEN, f"attempt_id={attempt_id} is open")
    is_own = attempt.student_id == caller.user_id
    is_visible = not is_own or exam is None or is_released(exam, uow.now)
    return ExamResult(
        title=row.title,
        student_name=row.display_name,
        is_own=is_own,
        started_at=attempt.started_at,
        finished_at=attempt.finished_at,
        answered_count=count_answered_questions(attempt.answers),
        question_count=len(attempt.answers),
        late_status=attempt.late_status,
        releases_at=exam.releases_at if exam else None,
        report=await build_report(uow, caller, attempt, exam, row.level) if is_visible else None,
    )
