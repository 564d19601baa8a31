from typing import Annotated

from fastapi import APIRouter, Body, Request

from rabiang.core.unit_of_work import RequestUnitOfWork, open_unit_of_work
from rabiang.exams import answers, attempts, past_exams, results
from rabiang.exams.access import AttemptId, ClassExamId, PastExamId
from rabiang.exams.schemas.attempts import (
    ExamAnswersSave,
    ExamAttemptFinish,
    ExamAttemptStart,
    ExamAttemptState,
    ExamSitting,
    PastExamDetail,
)
from rabiang.exams.schemas.results import ExamResult
from rabiang.exams.single_answer import try_save_answer
from rabiang.organisations.caller import RequestCaller, RequestClaim, load_caller

router = APIRouter(prefix="/orgs/{orgId}", tags=["exams"])


@router.post("/exam-attempts/{attemptId}/answers")
async def save_exam_answers(
    request: Request,
    claim: RequestClaim,
    attempt_id: AttemptId,
    body: Annotated[ExamAnswersSave, Body(default_factory=ExamAnswersSave)],
) -> ExamAttemptState:
    """Without changes, this only returns the server's time and the deadline."""
    runtime = request.app.state.runtime
    if len(body.changes) == 1 and (
        state := await try_save_answer(runtime, claim, attempt_id, body.changes[0])
    ):
        return state
    async with open_unit_of_work(runtime) as uow:
        caller = await load_caller(uow, claim.login_session_id, claim.org_id)
        return await answers.save_answers(uow, caller, attempt_id, body.changes)


@router.post("/exam-attempts/{attemptId}/finish")
async def finish_exam_attempt(
    uow: RequestUnitOfWork, caller: RequestCaller, attempt_id: AttemptId, body: ExamAttemptFinish
) -> ExamAttemptState:
    return await answers.submit_attempt(uow, caller, attempt_id, body)


@router.get("/exam-attempts/{attemptId}/result")
async def get_exam_result(
    uow: RequestUnitOfWork, caller: RequestCaller, attempt_id: AttemptId
) -> ExamResult:
    return await results.get_result(uow, caller, attempt_id)


@router.post("/class-exams/{classExamId}/attempts")
async def start_class_exam(
    uow: RequestUnitOfWork, caller: RequestCaller, exam_id: ClassExamId, body: ExamAttemptStart
) -> ExamSitting:
    """Starts an attempt, or returns the one that is open."""
    return await attempts.start_class_attempt(uow, caller, exam_id, body.id)


@router.get("/past-exams/{itemId}")
async def get_past_exam(
    uow: RequestUnitOfWork, caller: RequestCaller, item_id: PastExamId
) -> PastExamDetail:
    return await past_exams.get_past_exam_detail(uow, caller, item_id)


@router.post("/past-exams/{itemId}/attempts")
async def start_past_exam(
    uow: RequestUnitOfWork, caller: RequestCaller, item_id: PastExamId, body: ExamAttemptStart
) -> ExamSitting:
    """Starts an attempt, or returns the one that is open."""
    return await past_exams.start_practice_attempt(uow, caller, item_id, body.id)
