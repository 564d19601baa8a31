"""A class exam's results for its teacher."""

from collections import Counter
from collections.abc import Sequence
from statistics import fmean, median, pstdev
from uuid import UUID

from sqlalchemy import func, select

from rabiang.accounts.models import User
from rabiang.core.unit_of_work import UnitOfWork
from rabiang.exams.access import get_taught_exam
from rabiang.exams.answers import finish_expired_attempts
from rabiang.exams.item_analysis import (
    MIN_RELIABLE_TAKER_COUNT,
    Sheets,
    analyse_items,
    calculate_kr20,
)
from rabiang.exams.key_corrections import select_group_exams
from rabiang.exams.models import ClassExam, ExamAttempt, ExamKeyChange, ExamVersion
from rabiang.exams.rendering import load_rendered_paper
from rabiang.exams.results import tally_standards
from rabiang.exams.schemas.analysis import ExamAnalysis, ExamKeyChangeRecord, ExamScoreStatistics
from rabiang.exams.scores import SELECT_ROSTER_ATTEMPTS, get_roster_parameters
from rabiang.exams.scoring import score_sheet
from rabiang.organisations.caller import Caller

BAND_COUNT = 10
BAND_WIDTH = 10


def summarise_scores(sheets: Sheets, answer_key: Sequence[int]) -> ExamScoreStatistics | None:
    if not sheets:
        return None
    results = [score_sheet(sheet, answer_key) for sheet in sheets]
    exact_scores = [100 * result.correct_count / result.question_count for result in results]
    bands = Counter(min(result.score // BAND_WIDTH, BAND_COUNT - 1) for result in results)
    return ExamScoreStatistics(
        mean=fmean(exact_scores),
        median=median(exact_scores),
        standard_deviation=pstdev(exact_scores),
        minimum=min(result.score for result in results),
        maximum=max(result.score for result in results),
        kr20=calculate_kr20(sheets, answer_key),
        distribution=[bands[index] for index in range(BAND_COUNT)],
    )


async def list_counting_attempts(
    uow: UnitOfWork, caller: Caller, exam: ClassExam
) -> Sequence[ExamAttempt]:
    """In student id order, which breaks ties between equal totals repeatably."""
    await finish_expired_attempts(uow, ExamAttempt.class_exam_id == exam.id)
    parameters = get_roster_parameters(caller.org_id, exam)
    return (await uow.session.scalars(SELECT_ROSTER_ATTEMPTS, parameters)).all()


async def list_key_changes(uow: UnitOfWork, exam: ClassExam) -> list[ExamKeyChangeRecord]:
    rows = await uow.session.execute(
        select(*ExamKeyChange.__table__.columns, User.display_name.label("changed_by_name"))
        .join(User, User.id == ExamKeyChange.changed_by_id)
        .where(ExamKeyChange.class_exam_id == exam.id)
        .order_by(ExamKeyChange.changed_at.desc())
    )
    return [ExamKeyChangeRecord.model_validate(row) for row in rows]


async def analyse_attempts(
    uow: UnitOfWork, caller: Caller, exam: ClassExam, attempts: Sequence[ExamAttempt]
) -> ExamAnalysis:
    version = await uow.session.get_one(ExamVersion, exam.version_id)
    sheets = [attempt.answers for attempt in attempts]
    other_exams = select_group_exams(caller, exam).where(ClassExam.id != exam.id).subquery()
    other_class_count = await uow.session.scalar(select(func.count()).select_from(other_exams))
    return ExamAnalysis(
        taker_count=len(sheets),
        is_small_sample=len(sheets) < MIN_RELIABLE_TAKER_COUNT,
        statistics=summarise_scores(sheets, exam.answer_key),
        standards=tally_standards(sheets, exam.answer_key, version.standard_codes),
        paper=load_rendered_paper(caller, version),
        items=analyse_items(sheets, exam.answer_key, version.choice_counts),
        key_changes=await list_key_changes(uow, exam),
        other_class_count=other_class_count or 0,
    )


async def get_analysis(uow: UnitOfWork, caller: Caller, class_exam_id: UUID) -> ExamAnalysis:
    exam, _ = await get_taught_exam(uow, caller, class_exam_id)
    attempts = await list_counting_attempts(uow, caller, exam)
    return await analyse_attempts(uow, caller, exam, attempts)
