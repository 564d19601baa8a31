"""An exam's most frequent request, one new answer in time, as one round trip to the database."""

from uuid import UUID

from sqlalchemy import Integer, bindparam, update

from rabiang.core.runtime import Runtime
from rabiang.exams.models import ExamAttempt, ExamVersion
from rabiang.exams.schedule import GRACE_PERIOD
from rabiang.exams.schemas.attempts import ExamAnswerChange, ExamAttemptState
from rabiang.organisations.caller import SELECT_ACTIVE_USER_ID, CallerClaim

# PostgreSQL's subscripts start at 1.
SUBSCRIPT = bindparam("subscript", type_=Integer)
UPDATE_ANSWER = (
    update(ExamAttempt)
    .values(
        {
            ExamAttempt.answers[SUBSCRIPT]: bindparam("choice_index"),
            ExamAttempt.answer_sequences[SUBSCRIPT]: bindparam("sequence"),
        }
    )
    .where(
        ExamAttempt.id == bindparam("attempt_id"),
        ExamAttempt.org_id == bindparam("caller_org_id"),
        ExamAttempt.student_id == SELECT_ACTIVE_USER_ID.scalar_subquery(),
        ExamAttempt.finished_at.is_(None),
        ExamAttempt.deadline_at >= bindparam("min_deadline"),
        ExamAttempt.answer_sequences[SUBSCRIPT] < bindparam("sequence"),
        ExamVersion.id == ExamAttempt.version_id,
        ExamVersion.choice_counts[SUBSCRIPT] > bindparam("choice_index"),
    )
    .returning(ExamAttempt.deadline_at)
)


async def try_save_answer(
    runtime: Runtime, claim: CallerClaim, attempt_id: UUID, change: ExamAnswerChange
) -> ExamAttemptState | None:
    """Return None, with nothing changed, in any case that `answers.save_answers` must decide."""
    now = runtime.adapters.clock.get_time()
    parameters = {
        "login_session_id": claim.login_session_id,
        "caller_org_id": claim.org_id,
        "now": now,
        "attempt_id": attempt_id,
        "min_deadline": now - GRACE_PERIOD,
        "subscript": change.question_index + 1,
        "choice_index": change.choice_index,
        "sequence": change.sequence,
    }
    async with runtime.autocommit_engine.connect() as connection:
        deadline_at = await connection.scalar(UPDATE_ANSWER, parameters)
    if deadline_at is None:
        return None
    return ExamAttemptState(server_time=now, deadline_at=deadline_at, is_finished=False)
