"""The teacher's live view of a class exam, and exceptions for single students."""

from collections import defaultdict
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select

from rabiang.classes.models import ClassMember, ClassRole
from rabiang.classes.roster import build_class_student, select_member_ids, select_students
from rabiang.classes.schemas import ClassStudent
from rabiang.core.errors import ConflictError, NotFoundError
from rabiang.core.unit_of_work import UnitOfWork
from rabiang.exams.access import get_taught_exam, lock_editable_exam
from rabiang.exams.answers import apply_score, finish_expired_attempts
from rabiang.exams.attempts import set_deadline
from rabiang.exams.errors import ExamErrorCode
from rabiang.exams.models import ClassExam, ExamAllowance, ExamAttempt, LateAnswerStatus
from rabiang.exams.schedule import RETAKE_WINDOW, build_student_schedule, reschedule_pending_release
from rabiang.exams.schemas.class_exams import (
    ExamLateAnswers,
    ExamProgress,
    ExamTaker,
    ExamTakerStatus,
)
from rabiang.exams.scoring import count_answered_questions, score_sheet
from rabiang.notifications.delivery import NotificationContent, notify_members
from rabiang.notifications.models import NotificationCategory
from rabiang.organisations.caller import Caller


def build_late_answers(exam: ClassExam, attempts: list[ExamAttempt]) -> ExamLateAnswers | None:
    """Describe the oldest late answers that await a decision, or else the oldest decided."""
    for attempt in sorted(attempts, key=lambda item: item.late_status != LateAnswerStatus.PENDING):
        if attempt.late_answers and attempt.late_status and attempt.late_received_at:
            answer_pairs = zip(attempt.answers, attempt.late_answers, strict=True)
            return ExamLateAnswers(
                attempt_id=attempt.id,
                status=attempt.late_status,
                changed_count=sum(stored != late for stored, late in answer_pairs),
                received_at=attempt.late_received_at,
                is_after_release=attempt.is_late_after_release,
                score_if_accepted=score_sheet(attempt.late_answers, exam.answer_key).score,
            )
    return None


def build_taker(
    exam: ClassExam,
    student: ClassStudent,
    attempts: list[ExamAttempt],
    allowance: ExamAllowance | None,
    now: datetime,
) -> ExamTaker:
    latest = attempts[-1] if attempts else None
    finished_attempts = [attempt for attempt in attempts if attempt.finished_at]
    best = max(finished_attempts, key=lambda attempt: attempt.correct_count or 0, default=None)
    refusal = build_student_schedule(exam, allowance).find_start_refusal(len(attempts), now)
    if latest is None:
        is_closed = refusal is ExamErrorCode.EXAM_CLOSED
        status = ExamTakerStatus.ABSENT if is_closed else ExamTakerStatus.NOT_STARTED
    else:
        status = ExamTakerStatus.FINISHED if latest.finished_at else ExamTakerStatus.IN_PROGRESS
    is_idle = status is not ExamTakerStatus.IN_PROGRESS
    has_retake = allowance is not None and allowance.retake_closes_at is not None
    return ExamTaker(
        student=student,
        status=status,
        attempt_count=len(attempts),
        answered_count=count_answered_questions(latest.answers) if latest else 0,
        deadline_at=latest.deadline_at if latest else None,
        finished_at=latest.finished_at if latest else None,
        counting_attempt_id=best.id if best else None,
        score=best.score if best else None,
        extra_minutes=allowance.extra_minutes if allowance else 0,
        can_allow_retake=is_idle and refusal not in (None, ExamErrorCode.EXAM_NOT_OPEN),
        has_unused_retake=is_idle and has_retake and refusal is None,
        late_answers=build_late_answers(exam, attempts),
    )


async def get_progress(uow: UnitOfWork, caller: Caller, class_exam_id: UUID) -> ExamProgress:
    exam, access = await get_taught_exam(uow, caller, class_exam_id)
    await finish_expired_attempts(uow, ExamAttempt.class_exam_id == exam.id)
    attempts_by_student: dict[UUID, list[ExamAttempt]] = defaultdict(list)
    for attempt in await uow.session.scalars(
        select(ExamAttempt).where(ExamAttempt.class_exam_id == exam.id).order_by(ExamAttempt.number)
    ):
        attempts_by_student[attempt.student_id].append(attempt)
    allowances = await uow.session.scalars(
        select(ExamAllowance).where(ExamAllowance.class_exam_id == exam.id)
    )
    allowances_by_student = {allowance.student_id: allowance for allowance in allowances}
    takers = [
        build_taker(
            exam,
            build_class_student(caller, row),
            attempts_by_student[row.person_id],
            allowances_by_student.get(row.person_id),
            uow.now,
        )
        for row in await uow.session.execute(select_students(access.school_class))
    ]
    return ExamProgress(question_count=len(exam.answer_key), takers=takers)


async def lock_or_add_allowance(
    uow: UnitOfWork, caller: Caller, exam: ClassExam, student_id: UUID
) -> ExamAllowance:
    student_ids = select_member_ids(caller.org_id, exam.class_id, ClassRole.STUDENT)
    if not await uow.session.scalar(student_ids.where(ClassMember.user_id == student_id)):
        raise NotFoundError(f"student_id={student_id} is not in class_id={exam.class_id}")
    allowance = await uow.session.get(ExamAllowance, (exam.id, student_id), with_for_update=True)
    if allowance is None:
        allowance = ExamAllowance(class_exam_id=exam.id, student_id=student_id)
        uow.session.add(allowance)
        await uow.session.flush()
    return allowance


async def lock_latest_attempt(
    uow: UnitOfWork, exam: ClassExam, student_id: UUID
) -> ExamAttempt | None:
    conditions = (ExamAttempt.class_exam_id == exam.id, ExamAttempt.student_id == student_id)
    await finish_expired_attempts(uow, *conditions)
    statement = select(ExamAttempt).where(*conditions).order_by(ExamAttempt.number.desc())
    return await uow.session.scalar(statement.limit(1).with_for_update())


async def set_extra_time(
    uow: UnitOfWork, caller: Caller, class_exam_id: UUID, student_id: UUID, extra_minutes: int
) -> None:
    """Set the student's total extra time. An open attempt gains time, and never loses any."""
    exam = await lock_editable_exam(uow, caller, class_exam_id)
    allowance = await lock_or_add_allowance(uow, caller, exam, student_id)
    added_minutes = extra_minutes - allowance.extra_minutes
    allowance.extra_minutes = extra_minutes
    attempt = await lock_latest_attempt(uow, exam, student_id)
    if attempt and attempt.finished_at is None and added_minutes > 0:
        set_deadline(uow, caller, attempt, attempt.deadline_at + timedelta(minutes=added_minutes))
    await reschedule_pending_release(uow, exam)


async def allow_retake(
    uow: UnitOfWork, caller: Caller, class_exam_id: UUID, student_id: UUID
) -> None:
    """Let the student start once more, even after closing. A repeat grants no further attempt."""
    exam = await lock_editable_exam(uow, caller, class_exam_id)
    allowance = await lock_or_add_allowance(uow, caller, exam, student_id)
    attempt = await lock_latest_attempt(uow, exam, student_id)
    if attempt and attempt.finished_at is None:
        raise ConflictError(ExamErrorCode.EXAM_ATTEMPT_OPEN, f"attempt_id={attempt.id} is open")
    attempt_count = attempt.number if attempt else 0
    could_start = not build_student_schedule(exam, allowance).find_start_refusal(
        attempt_count, uow.now
    )
    allowance.extra_attempt_count = max(0, attempt_count + 1 - exam.attempt_limit)
    allowance.retake_closes_at = uow.now + RETAKE_WINDOW
    await reschedule_pending_release(uow, exam)
    if not could_start:
        content = NotificationContent(
            category=NotificationCategory.EXAMS,
            title_th="ครูอนุญาตให้สอบใหม่",
            title_en="You can retake an exam",
            body=exam.title,
            path=f"class-exams/{exam.id}",
        )
        await notify_members(uow, caller.org_id, [student_id], content)


async def revoke_retake(
    uow: UnitOfWork, caller: Caller, class_exam_id: UUID, student_id: UUID
) -> None:
    """Undo `allow_retake` before the student starts. Extra time stays. A repeat changes nothing."""
    exam = await lock_editable_exam(uow, caller, class_exam_id)
    allowance = await lock_or_add_allowance(uow, caller, exam, student_id)
    if allowance.retake_closes_at is None:
        return
    attempt = await lock_latest_attempt(uow, exam, student_id)
    attempt_count = attempt.number if attempt else 0
    is_open = attempt is not None and attempt.finished_at is None
    if is_open or attempt_count >= build_student_schedule(exam, allowance).attempt_limit:
        raise ConflictError(
            ExamErrorCode.EXAM_RETAKE_STARTED, f"student_id={student_id} has started the retake"
        )
    allowance.extra_attempt_count = max(0, attempt_count - exam.attempt_limit)
    allowance.retake_closes_at = None
    await reschedule_pending_release(uow, exam)
    content = NotificationContent(
        category=NotificationCategory.EXAMS,
        title_th="ครูยกเลิกการสอบใหม่",
        title_en="Your retake was cancelled",
        body=exam.title,
        path=f"class-exams/{exam.id}",
    )
    await notify_members(uow, caller.org_id, [student_id], content)


async def decide_late_answers(
    uow: UnitOfWork, caller: Caller, class_exam_id: UUID, attempt_id: UUID, is_accepted: bool
) -> None:
    exam = await lock_editable_exam(uow, caller, class_exam_id)
    attempt = await uow.session.get(ExamAttempt, attempt_id, with_for_update=True)
    if attempt is None or attempt.class_exam_id != exam.id:
        raise NotFoundError(f"attempt_id={attempt_id} not found")
    was_accepted = attempt.late_status is LateAnswerStatus.ACCEPTED
    if attempt.late_answers is None or (was_accepted and not is_accepted):
        raise ConflictError(
            ExamErrorCode.EXAM_NO_LATE_ANSWERS,
            f"attempt_id={attempt_id} has late_status={attempt.late_status}",
        )
    attempt.late_status = LateAnswerStatus.ACCEPTED if is_accepted else LateAnswerStatus.DECLINED
    if is_accepted:
        attempt.answers = attempt.late_answers
        apply_score(attempt, exam.answer_key)
