"""Starting and resuming attempts."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import and_, bindparam, or_, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import defer

from rabiang.core.errors import ConflictError, CoreErrorCode
from rabiang.core.events import get_member_room
from rabiang.core.unit_of_work import UnitOfWork
from rabiang.exams.access import get_visible_exam
from rabiang.exams.answers import build_attempt_state, finish_attempts, is_past_grace
from rabiang.exams.models import ClassExam, ExamAllowance, ExamAttempt, ExamVersion
from rabiang.exams.rendering import load_rendered_paper
from rabiang.exams.schedule import build_student_schedule
from rabiang.exams.schemas.attempts import ExamAttemptSummary, ExamSitting
from rabiang.exams.schemas.class_exams import ExamDeadlineChanged
from rabiang.exams.scoring import UNANSWERED
from rabiang.exams.shuffling import build_choice_orders, build_question_order
from rabiang.organisations.caller import Caller

INSERT_ATTEMPT = insert(ExamAttempt).on_conflict_do_nothing().returning(ExamAttempt)
SELECT_OWN_ATTEMPTS = (
    select(ExamAttempt)
    .where(
        ExamAttempt.student_id == bindparam("student_id"),
        ExamAttempt.org_id == bindparam("org_id"),
        or_(
            ExamAttempt.class_exam_id == bindparam("exam_id"),
            ExamAttempt.content_item_id == bindparam("exam_id"),
        ),
    )
    .order_by(ExamAttempt.number.desc())
    .with_for_update()
)
SELECT_VERSION_AND_ALLOWANCE = (
    select(ExamVersion, ExamAllowance)
    .outerjoin(
        ExamAllowance,
        and_(
            ExamAllowance.class_exam_id == bindparam("class_exam_id"),
            ExamAllowance.student_id == bindparam("student_id"),
        ),
    )
    .where(ExamVersion.id == bindparam("version_id"))
    .options(defer(ExamVersion.rendered_explanations, raiseload=True))
)


def build_attempt_summary(attempt: ExamAttempt, is_released: bool) -> ExamAttemptSummary:
    return ExamAttemptSummary(
        id=attempt.id,
        number=attempt.number,
        started_at=attempt.started_at,
        finished_at=attempt.finished_at,
        score=attempt.score if is_released else None,
    )


async def list_own_attempts(uow: UnitOfWork, caller: Caller, exam_id: UUID) -> list[ExamAttempt]:
    """Return the attempts at a class exam or a past exam, newest first. Finishes expired ones."""
    parameters = {"student_id": caller.user_id, "org_id": caller.org_id, "exam_id": exam_id}
    attempts = list(await uow.session.scalars(SELECT_OWN_ATTEMPTS, parameters))
    open_attempts = [attempt for attempt in attempts if attempt.finished_at is None]
    await finish_attempts(uow, [item for item in open_attempts if is_past_grace(item, uow.now)])
    return attempts


def find_resumable_attempt(attempts: list[ExamAttempt], attempt_id: UUID) -> ExamAttempt | None:
    """Return the attempt that a repeated start made, or the one that is open."""
    return next((item for item in attempts if item.id == attempt_id or not item.finished_at), None)


async def insert_attempt(
    uow: UnitOfWork,
    caller: Caller,
    version: ExamVersion,
    exam_reference: dict[str, UUID],
    *,
    attempt_id: UUID,
    number: int,
    deadline_at: datetime,
) -> ExamAttempt:
    """`exam_reference` holds either `class_exam_id` or `content_item_id`."""
    question_count = len(version.answer_key)
    identity = {
        **exam_reference,
        "org_id": caller.org_id,
        "student_id": caller.user_id,
        "number": number,
    }
    columns = {
        **identity,
        "id": attempt_id,
        "version_id": version.id,
        "started_at": uow.now,
        "deadline_at": deadline_at,
        "answers": [UNANSWERED] * question_count,
        "answer_sequences": [0] * question_count,
    }
    attempt = await uow.session.scalar(INSERT_ATTEMPT, columns)
    # No row is inserted when a concurrent start took this number.
    attempt = attempt or await uow.session.scalar(select(ExamAttempt).filter_by(**identity))
    if attempt is None:
        raise ConflictError(CoreErrorCode.CONFLICT, f"attempt_id={attempt_id} is in use")
    return attempt


def set_deadline(
    uow: UnitOfWork, caller: Caller, attempt: ExamAttempt, deadline_at: datetime
) -> None:
    """Change the deadline of the locked `attempt`, and notify its student's app."""
    attempt.deadline_at = deadline_at
    room = get_member_room(caller.org_id, attempt.student_id)
    uow.emit_event(ExamDeadlineChanged(attempt_id=attempt.id), [room])


def get_question_order(
    attempt: ExamAttempt, version: ExamVersion, exam: ClassExam | None
) -> list[int]:
    if exam and exam.shuffles_questions:
        return build_question_order(attempt.id, version.is_question_movable)
    return list(range(len(version.answer_key)))


def get_choice_orders(
    attempt: ExamAttempt, version: ExamVersion, exam: ClassExam | None
) -> list[list[int]]:
    if exam and exam.shuffles_choices:
        return build_choice_orders(attempt.id, version.choice_counts, version.movable_choice_counts)
    return [list(range(choice_count)) for choice_count in version.choice_counts]


def build_sitting(
    uow: UnitOfWork,
    caller: Caller,
    attempt: ExamAttempt,
    version: ExamVersion,
    title: str,
    exam: ClassExam | None = None,
) -> ExamSitting:
    return ExamSitting(
        **dict(build_attempt_state(attempt, uow.now)),
        attempt_id=attempt.id,
        title=title,
        started_at=attempt.started_at,
        is_deadline_shared=exam is not None and attempt.deadline_at == exam.closes_at,
        paper=load_rendered_paper(caller, version),
        question_order=get_question_order(attempt, version, exam),
        choice_orders=get_choice_orders(attempt, version, exam),
        answers=attempt.answers,
        answer_sequences=attempt.answer_sequences,
    )


async def start_class_attempt(
    uow: UnitOfWork, caller: Caller, class_exam_id: UUID, attempt_id: UUID
) -> ExamSitting:
    exam, access = await get_visible_exam(uow, caller, class_exam_id)
    access.require_student()
    result = await uow.session.execute(
        SELECT_VERSION_AND_ALLOWANCE,
        {"version_id": exam.version_id, "class_exam_id": exam.id, "student_id": caller.user_id},
    )
    version, allowance = result.one()
    if allowance and allowance.retake_closes_at:
        # Serialises this start with `revoke_retake`.
        await uow.session.refresh(allowance, with_for_update=True)
    attempts = await list_own_attempts(uow, caller, exam.id)
    attempt = find_resumable_attempt(attempts, attempt_id)
    if attempt is None:
        access.require_unarchived()
        schedule = build_student_schedule(exam, allowance)
        if refusal := schedule.find_start_refusal(len(attempts), uow.now):
            raise ConflictError(refusal, f"attempt_count={len(attempts)} with {schedule}")
        attempt = await insert_attempt(
            uow,
            caller,
            version,
            {"class_exam_id": exam.id},
            attempt_id=attempt_id,
            number=len(attempts) + 1,
            deadline_at=schedule.calculate_deadline(uow.now),
        )
    return build_sitting(uow, caller, attempt, version, exam.title, exam)
