"""When a student may sit a class exam, and when its results are released."""

from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import func, select

from rabiang.core.unit_of_work import UnitOfWork
from rabiang.exams.errors import ExamErrorCode
from rabiang.exams.models import ClassExam, ExamAllowance, ExamAttempt, ExamReleaseRule
from rabiang.exams.scores import is_released

# Answers that arrive this long after the deadline still count.
GRACE_PERIOD = timedelta(seconds=60)
RETAKE_WINDOW = timedelta(hours=24)


@dataclass(frozen=True, slots=True)
class StudentSchedule:
    """A class exam's limits with one student's allowance applied."""

    opens_at: datetime
    closes_at: datetime | None
    duration_minutes: int
    attempt_limit: int

    def find_start_refusal(self, attempt_count: int, now: datetime) -> ExamErrorCode | None:
        if now < self.opens_at:
            return ExamErrorCode.EXAM_NOT_OPEN
        if attempt_count >= self.attempt_limit:
            return ExamErrorCode.EXAM_NO_ATTEMPTS_LEFT
        if self.closes_at and now >= self.closes_at:
            return ExamErrorCode.EXAM_CLOSED
        return None

    def calculate_deadline(self, started_at: datetime) -> datetime:
        deadline_at = started_at + timedelta(minutes=self.duration_minutes)
        return min(deadline_at, self.closes_at or deadline_at)


def build_student_schedule(exam: ClassExam, allowance: ExamAllowance | None) -> StudentSchedule:
    if allowance is None:
        return StudentSchedule(
            exam.opens_at, exam.closes_at, exam.duration_minutes, exam.attempt_limit
        )
    closes_at = exam.closes_at
    if closes_at:
        closes_at = max(closes_at, allowance.retake_closes_at or closes_at)
        closes_at += timedelta(minutes=allowance.extra_minutes)
    return StudentSchedule(
        exam.opens_at,
        closes_at,
        exam.duration_minutes + allowance.extra_minutes,
        exam.attempt_limit + allowance.extra_attempt_count,
    )


async def calculate_release_time(uow: UnitOfWork, exam: ClassExam) -> datetime | None:
    """Under `AFTER_CLOSE`, return the end of the last student's grace period."""
    if exam.release_rule is not ExamReleaseRule.AFTER_CLOSE:
        return None
    allowances = await uow.session.scalars(
        select(ExamAllowance).where(ExamAllowance.class_exam_id == exam.id)
    )
    closing_times = [build_student_schedule(exam, allowance).closes_at for allowance in allowances]
    last_deadline = await uow.session.scalar(
        select(func.max(ExamAttempt.deadline_at)).where(
            ExamAttempt.class_exam_id == exam.id, ExamAttempt.finished_at.is_(None)
        )
    )
    return max(filter(None, [exam.closes_at, last_deadline, *closing_times])) + GRACE_PERIOD


async def reschedule_pending_release(uow: UnitOfWork, exam: ClassExam) -> None:
    """A release that a removed allowance was delaying happens now, not in the past."""
    if not is_released(exam, uow.now):
        releases_at = await calculate_release_time(uow, exam)
        exam.releases_at = max(releases_at, uow.now) if releases_at else None
