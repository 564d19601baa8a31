from typing import Annotated

from fastapi import APIRouter, Query

from rabiang.core.pagination import Page, PageQuery
from rabiang.core.unit_of_work import RequestUnitOfWork
from rabiang.exams import papers, past_exams
from rabiang.exams.access import PaperId, PastExamId, get_own_paper
from rabiang.exams.schemas.papers import (
    ExamPaperDetail,
    ExamPaperPreview,
    ExamPaperPreviewRequest,
    ExamPaperSave,
    ExamPaperSummary,
    ExamQuestionsSave,
)
from rabiang.organisations.caller import RequestCaller

router = APIRouter(prefix="/orgs/{orgId}", tags=["exams"])


@router.get("/exam-papers")
async def list_exam_papers(
    uow: RequestUnitOfWork, caller: RequestCaller, query: Annotated[PageQuery, Query()]
) -> Page[ExamPaperSummary]:
    return await papers.list_own_papers(uow, caller, query)


@router.post("/exam-papers/preview")
async def preview_exam_paper(
    uow: RequestUnitOfWork, caller: RequestCaller, body: ExamPaperPreviewRequest
) -> ExamPaperPreview:
    return await papers.preview_paper(uow, caller, body)


@router.get("/exam-papers/{paperId}")
async def get_exam_paper(
    uow: RequestUnitOfWork, caller: RequestCaller, paper_id: PaperId
) -> ExamPaperDetail:
    return papers.build_paper_detail(caller, await get_own_paper(uow, caller, paper_id))


@router.put("/exam-papers/{paperId}")
async def save_exam_paper(
    uow: RequestUnitOfWork, caller: RequestCaller, paper_id: PaperId, body: ExamPaperSave
) -> ExamPaperDetail:
    return await papers.save_own_paper(uow, caller, paper_id, body)


@router.delete("/exam-papers/{paperId}", status_code=204)
async def delete_exam_paper(
    uow: RequestUnitOfWork, caller: RequestCaller, paper_id: PaperId
) -> None:
    await uow.session.delete(await get_own_paper(uow, caller, paper_id))


@router.get("/past-exams/{itemId}/questions")
async def get_past_exam_questions(
    uow: RequestUnitOfWork, caller: RequestCaller, item_id: PastExamId
) -> ExamPaperDetail:
    return await past_exams.get_questions(uow, caller, item_id)


@router.put("/past-exams/{itemId}/questions")
async def save_past_exam_questions(
    uow: RequestUnitOfWork, caller: RequestCaller, item_id: PastExamId, body: ExamQuestionsSave
) -> ExamPaperDetail:
    return await past_exams.save_questions(uow, caller, item_id, body)
