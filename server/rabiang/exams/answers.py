"""Saving answers and finishing attempts. Every change holds the attempt's row lock."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ARRAY, ColumnElement, Uuid, any_, bindparam, func, select

from rabiang.content.progress import mark_lesson_finished
from rabiang.core.errors import CoreErrorCode, InvalidInputError, NotFoundError
from rabiang.core.unit_of_work import UnitOfWork
from rabiang.exams.models import ClassExam, ExamAttempt, ExamVersion, LateAnswerStatus
from rabiang.exams.schedule import GRACE_PERIOD
from rabiang.exams.schemas.attempts import ExamAnswerChange, ExamAttemptFinish, ExamAttemptState
from rabiang.exams.scores import is_released
from rabiang.exams.scoring import score_sheet
from rabiang.organisations.caller import Caller

# The app's countdown leads the server's clock by up to one request's latency.
TIMEOUT_TOLERANCE = timedelta(seconds=20)

SELECT_OWN_ATTEMPT = (
    select(ExamAttempt, ExamVersion.choice_counts)
    .join(ExamVersion, ExamVersion.id == ExamAttempt.version_id)
    .where(
        ExamAttempt.id == bindparam("attempt_id"),
        ExamAttempt.student_id == bindparam("student_id"),
        ExamAttempt.org_id == bindparam("org_id"),
    )
    .with_for_update(of=ExamAttempt)
)
SELECT_ANSWER_KEYS = (
    select(ExamAttempt.id, func.coalesce(ClassExam.answer_key, ExamVersion.answer_key))
    .join(ExamVersion, ExamVersion.id == ExamAttempt.version_id)
    .outerjoin(ClassExam, ClassExam.id == ExamAttempt.class_exam_id)
    .where(ExamAttempt.id == any_(bindparam("attempt_ids", type_=ARRAY(Uuid))))
)


def build_attempt_state(attempt: ExamAttempt, now: datetime) -> ExamAttemptState:
    return ExamAttemptState(
        server_time=now, deadline_at=attempt.deadline_at, is_finished=bool(attempt.finished_at)
    )


def is_past_grace(attempt: ExamAttempt, now: datetime) -> bool:
    return now > attempt.deadline_at + GRACE_PERIOD


def apply_score(attempt: ExamAttempt, answer_key: Sequence[int]) -> None:
    sheet_score = score_sheet(attempt.answers, answer_key)
    attempt.correct_count, attempt.question_count, attempt.score = sheet_score


async def finish_attempts(uow: UnitOfWork, attempts: Sequence[ExamAttempt]) -> None:
    """Finish and score the locked `attempts`.

    The keys are read after the lock is taken, so a concurrent key correction is never missed.
    """
    if not attempts:
        return
    connection = await uow.session.connection()
    attempts_by_id = {attempt.id: attempt for attempt in attempts}
    rows = await connection.execute(SELECT_ANSWER_KEYS, {"attempt_ids": list(attempts_by_id)})
    for attempt_id, answer_key in rows:
        attempt = attempts_by_id[attempt_id]
        attempt.finished_at = attempt.finished_at or min(uow.now, attempt.deadline_at)
        apply_score(attempt, answer_key)
        if attempt.content_item_id:
            await mark_lesson_finished(uow, attempt.student_id, attempt.content_item_id)


async def finish_expired_attempts(uow: UnitOfWork, *conditions: ColumnElement[bool]) -> None:
    attempts = await uow.session.scalars(
        select(ExamAttempt)
        .where(
            ExamAttempt.finished_at.is_(None),
            ExamAttempt.deadline_at < uow.now - GRACE_PERIOD,
            *conditions,
        )
        .with_for_update(skip_locked=True)
        .execution_options(populate_existing=True)
    )
    await finish_attempts(uow, attempts.all())


def require_valid_changes(changes: list[ExamAnswerChange], choice_counts: list[int]) -> None:
    for change in changes:
        index = change.question_index
        if index >= len(choice_counts) or change.choice_index >= choice_counts[index]:
            raise InvalidInputError(
                CoreErrorCode.INVALID_INPUT,
                f"question_index={index} has no choice_index={change.choice_index}",
                field="changes",
            )


def merge_changes(
    answers: list[int], sequences: list[int], changes: list[ExamAnswerChange]
) -> tuple[list[int], list[int]]:
    """Return copies of `answers` and `sequences` with each change that is newer applied."""
    answers, sequences = answers.copy(), sequences.copy()
    for change in changes:
        if change.sequence > sequences[change.question_index]:
            answers[change.question_index] = change.choice_index
            sequences[change.question_index] = change.sequence
    return answers, sequences


async def hold_late_changes(
    uow: UnitOfWork, attempt: ExamAttempt, changes: list[ExamAnswerChange]
) -> None:
    previous_answers = attempt.late_answers or attempt.answers
    late_answers, attempt.answer_sequences = merge_changes(
        previous_answers, attempt.answer_sequences, changes
    )
    if late_answers != previous_answers:
        exam = await uow.session.get_one(ClassExam, attempt.class_exam_id)
        attempt.late_answers = late_answers
        attempt.late_status = LateAnswerStatus.PENDING
        attempt.late_received_at = uow.now
        attempt.is_late_after_release = is_released(exam, uow.now)


async def record_changes(
    uow: UnitOfWork, caller: Caller, attempt_id: UUID, changes: list[ExamAnswerChange]
) -> ExamAttempt:
    """Lock the caller's attempt and store `changes`. A submitted attempt ignores them."""
    parameters = {"attempt_id": attempt_id, "student_id": caller.user_id, "org_id": caller.org_id}
    row = (await uow.session.execute(SELECT_OWN_ATTEMPT, parameters)).one_or_none()
    if row is None:
        raise NotFoundError(f"attempt_id={attempt_id} not found")
    attempt, choice_counts = row
    require_valid_changes(changes, choice_counts)
    if attempt.is_submitted:
        return attempt
    if attempt.class_exam_id and (attempt.finished_at or is_past_grace(attempt, uow.now)):
        await hold_late_changes(uow, attempt, changes)
    else:
        attempt.answers, attempt.answer_sequences = merge_changes(
            attempt.answers, attempt.answer_sequences, changes
        )
    return attempt


async def save_answers(
    uow: UnitOfWork, caller: Caller, attempt_id: UUID, changes: list[ExamAnswerChange]
) -> ExamAttemptState:
    attempt = await record_changes(uow, caller, attempt_id, changes)
    if attempt.finished_at or is_past_grace(attempt, uow.now):
        await finish_attempts(uow, [attempt])
    return build_attempt_state(attempt, uow.now)


async def submit_attempt(
    uow: UnitOfWork, caller: Caller, attempt_id: UUID, request: ExamAttemptFinish
) -> ExamAttemptState:
    attempt = await record_changes(uow, caller, attempt_id, request.changes)
    has_time_left = attempt.deadline_at - uow.now > TIMEOUT_TOLERANCE
    # After a timeout with time left, the app had an old deadline or a fast clock, and continues.
    if not (request.is_timeout and has_time_left):
        attempt.is_submitted = True
        await finish_attempts(uow, [attempt])
    return build_attempt_state(attempt, uow.now)
