from asyncio import to_thread
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Query, Response, UploadFile

from rabiang.accounts.models import Language
from rabiang.classes.access import ClassId, get_editable_class
from rabiang.classes.attendance import list_period_marks
from rabiang.core.pagination import Page, PageQuery
from rabiang.core.unit_of_work import RequestUnitOfWork
from rabiang.files.exports import build_workbook_response
from rabiang.gradebook import columns, import_preview, publishing, scoring, service
from rabiang.gradebook.access import get_taught_class
from rabiang.gradebook.class_results import load_class_results
from rabiang.gradebook.schemas import (
    Gradebook,
    GradebookPeriod,
    GradebookPublication,
    GradebookWithdrawal,
    GradeWeights,
    PastedScores,
    ReportCorrectionItem,
    RunningScores,
    ScoreChangeBatch,
    ScoreColumnInput,
    ScoreImportPreview,
    ScoreImportTarget,
    TermResultInput,
)
from rabiang.gradebook.workbook import build_workbook_rows
from rabiang.organisations.caller import RequestCaller

router = APIRouter(prefix="/orgs/{orgId}/classes/{classId}/gradebook", tags=["gradebook"])

ColumnId = Annotated[UUID, Path(alias="columnId")]
StudentId = Annotated[UUID, Path(alias="studentId")]


@router.get("")
async def get_gradebook(
    uow: RequestUnitOfWork, caller: RequestCaller, class_id: ClassId
) -> Gradebook:
    return await service.get_gradebook(uow, caller, class_id)


@router.get("/mine")
async def get_running_scores(
    uow: RequestUnitOfWork, caller: RequestCaller, class_id: ClassId
) -> RunningScores:
    return await service.get_running_scores(uow, caller, class_id)


@router.put("/weights", status_code=204)
async def save_grade_weights(
    uow: RequestUnitOfWork, caller: RequestCaller, class_id: ClassId, body: GradeWeights
) -> None:
    await columns.save_weights(uow, caller, class_id, body)


@router.put("/columns/{columnId}", status_code=204)
async def save_score_column(
    uow: RequestUnitOfWork,
    caller: RequestCaller,
    class_id: ClassId,
    column_id: ColumnId,
    body: ScoreColumnInput,
) -> None:
    await columns.save_column(uow, caller, class_id, column_id, body)


@router.delete("/columns/{columnId}", status_code=204)
async def delete_score_column(
    uow: RequestUnitOfWork, caller: RequestCaller, class_id: ClassId, column_id: ColumnId
) -> None:
    await columns.delete_column(uow, caller, class_id, column_id)


@router.patch("/scores", status_code=204)
async def save_gradebook_scores(
    uow: RequestUnitOfWork, caller: RequestCaller, class_id: ClassId, body: ScoreChangeBatch
) -> None:
    await scoring.save_scores(uow, caller, class_id, body.changes)


@router.put("/results/{studentId}", status_code=204)
async def save_term_result(
    uow: RequestUnitOfWork,
    caller: RequestCaller,
    class_id: ClassId,
    student_id: StudentId,
    body: TermResultInput,
) -> None:
    await scoring.save_result(uow, caller, class_id, student_id, body)


@router.post("/publication", status_code=204)
async def publish_gradebook(
    uow: RequestUnitOfWork, caller: RequestCaller, class_id: ClassId, body: GradebookPublication
) -> None:
    await publishing.publish_results(uow, caller, class_id, body.reason)


@router.post("/withdrawal", status_code=204)
async def withdraw_gradebook(
    uow: RequestUnitOfWork, caller: RequestCaller, class_id: ClassId, body: GradebookWithdrawal
) -> None:
    await publishing.withdraw_results(uow, caller, class_id, body)


@router.get("/corrections")
async def list_report_corrections(
    uow: RequestUnitOfWork,
    caller: RequestCaller,
    class_id: ClassId,
    query: Annotated[PageQuery, Query()],
) -> Page[ReportCorrectionItem]:
    return await publishing.list_corrections(uow, caller, class_id, query)


@router.get("/periods")
async def list_gradebook_periods(
    uow: RequestUnitOfWork, caller: RequestCaller, class_id: ClassId
) -> list[GradebookPeriod]:
    await get_taught_class(uow, caller, class_id)
    return list(map(GradebookPeriod.model_validate, await list_period_marks(uow, class_id)))


@router.get("/export", response_class=Response)
async def export_gradebook(
    uow: RequestUnitOfWork,
    caller: RequestCaller,
    class_id: ClassId,
    language: Language = Language.THAI,
) -> Response:
    gradebook = await service.get_gradebook(uow, caller, class_id)
    rows = build_workbook_rows(gradebook, language)
    return await to_thread(build_workbook_response, f"{gradebook.class_name}.xlsx", rows)


@router.post("/import-previews/file")
async def preview_score_file(
    uow: RequestUnitOfWork,
    caller: RequestCaller,
    class_id: ClassId,
    target: Annotated[ScoreImportTarget, Query()],
    file: UploadFile,
) -> ScoreImportPreview:
    results = await load_class_results(uow, caller, await get_editable_class(uow, caller, class_id))
    return await to_thread(import_preview.preview_file, results, target, await file.read())


@router.post("/import-previews/text")
async def preview_pasted_scores(
    uow: RequestUnitOfWork, caller: RequestCaller, class_id: ClassId, body: PastedScores
) -> ScoreImportPreview:
    results = await load_class_results(uow, caller, await get_editable_class(uow, caller, class_id))
    return await to_thread(import_preview.preview_text, results, body, body.text)
