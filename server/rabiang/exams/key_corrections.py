"""Correcting a key or voiding a question after an exam is set."""

from uuid import UUID

from sqlalchemy import Select, select

from rabiang.classes.access import build_visible_class_filter
from rabiang.classes.models import ClassRole, SchoolClass
from rabiang.classes.roster import select_member_ids
from rabiang.core.errors import ConflictError, CoreErrorCode, InvalidInputError
from rabiang.core.unit_of_work import UnitOfWork
from rabiang.exams.access import get_taught_exam
from rabiang.exams.answers import apply_score
from rabiang.exams.errors import ExamErrorCode
from rabiang.exams.models import ClassExam, ExamAttempt, ExamKeyChange, ExamVersion
from rabiang.exams.schemas.analysis import ExamKeyCorrection
from rabiang.exams.scoring import VOIDED, count_scored_questions, get_answer_index
from rabiang.organisations.caller import Caller


def select_group_exams(caller: Caller, exam: ClassExam) -> Select[ClassExam]:
    """`exam` and those set together with it, in the caller's unarchived classes."""
    return (
        select(ClassExam)
        .join(SchoolClass, SchoolClass.id == ClassExam.class_id)
        .where(
            ClassExam.group_id == exam.group_id,
            ClassExam.version_id == exam.version_id,
            SchoolClass.archived_at.is_(None),
            build_visible_class_filter(caller),
        )
        .order_by(ClassExam.id)
    )


async def rescore_attempts(uow: UnitOfWork, caller: Caller, exam: ClassExam) -> int:
    """Return how many scores changed, without those of students who have left the class.

    Open attempts are locked too, so none finishes meanwhile.
    """
    student_ids = set(
        await uow.session.scalars(
            select_member_ids(caller.org_id, exam.class_id, ClassRole.STUDENT)
        )
    )
    attempts = await uow.session.scalars(
        select(ExamAttempt)
        .where(ExamAttempt.class_exam_id == exam.id)
        .order_by(ExamAttempt.id)
        .with_for_update()
    )
    changed_count = 0
    for attempt in attempts:
        if attempt.finished_at:
            previous_score = attempt.score
            apply_score(attempt, exam.answer_key)
            changed_count += attempt.student_id in student_ids and attempt.score != previous_score
    return changed_count


async def apply_correction(
    uow: UnitOfWork, caller: Caller, exam: ClassExam, correction: ExamKeyCorrection
) -> None:
    index = correction.question_index
    old_answer_index = get_answer_index(exam.answer_key[index])
    if old_answer_index == correction.answer_index:
        return
    answer_key = exam.answer_key.copy()
    answer_key[index] = VOIDED if correction.answer_index is None else correction.answer_index
    if count_scored_questions(answer_key) == 0:
        raise ConflictError(
            ExamErrorCode.EXAM_LAST_QUESTION, f"question_index={index} is the last scored question"
        )
    exam.answer_key = answer_key
    exam.question_count = count_scored_questions(answer_key)
    uow.session.add(
        ExamKeyChange(
            class_exam_id=exam.id,
            question_index=index,
            old_answer_index=old_answer_index,
            new_answer_index=correction.answer_index,
            changed_score_count=await rescore_attempts(uow, caller, exam),
            changed_by_id=caller.user_id,
            changed_at=uow.now,
        )
    )


async def correct_key(
    uow: UnitOfWork, caller: Caller, class_exam_id: UUID, correction: ExamKeyCorrection
) -> None:
    exam, access = await get_taught_exam(uow, caller, class_exam_id)
    access.require_unarchived()
    choice_counts = (await uow.session.get_one(ExamVersion, exam.version_id)).choice_counts
    index = correction.question_index
    if index >= len(choice_counts) or (correction.answer_index or 0) >= choice_counts[index]:
        raise InvalidInputError(
            CoreErrorCode.INVALID_INPUT,
            f"question_index={index} has no answer_index={correction.answer_index}",
            field="answerIndex",
        )
    statement = select_group_exams(caller, exam)
    if not correction.applies_to_group:
        statement = statement.where(ClassExam.id == exam.id)
    locked_exams = await uow.session.scalars(
        statement.with_for_update(of=ClassExam, key_share=True).execution_options(
            populate_existing=True
        )
    )
    for locked_exam in locked_exams.all():
        await apply_correction(uow, caller, locked_exam, correction)
