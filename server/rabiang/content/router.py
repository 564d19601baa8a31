from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Query

from rabiang.content import catalogue, item_reports, lesson_assignments, lessons, progress
from rabiang.content.access import ItemId
from rabiang.content.schemas import (
    CatalogueOverview,
    CatalogueQuery,
    CatalogueScope,
    LessonAssignmentCreate,
    LessonAssignmentDetail,
    LessonAssignmentUpdate,
    LessonDetail,
    LessonProgressSave,
    LessonReportCreate,
    LessonSummary,
    StudyListQuery,
)
from rabiang.content.standards import STANDARDS_BY_CODE, CurriculumStandard
from rabiang.content.workspace_router import workspace_router
from rabiang.core.pagination import Page
from rabiang.core.unit_of_work import RequestUnitOfWork
from rabiang.organisations.caller import RequestCaller

LessonAssignmentId = Annotated[UUID, Path(alias="lessonAssignmentId")]

router = APIRouter(prefix="/orgs/{orgId}", tags=["content"])
router.include_router(workspace_router)


@router.get("/curriculum-standards")
async def list_curriculum_standards(_caller: RequestCaller) -> list[CurriculumStandard]:
    return list(STANDARDS_BY_CODE.values())


@router.get("/lesson-catalogue")
async def get_catalogue_overview(
    uow: RequestUnitOfWork, caller: RequestCaller
) -> CatalogueOverview:
    return await catalogue.get_overview(uow, caller)


@router.get("/lesson-subjects")
async def list_lesson_subjects(
    uow: RequestUnitOfWork, caller: RequestCaller, query: Annotated[CatalogueScope, Query()]
) -> list[str]:
    return await catalogue.list_subjects(uow, caller, query)


@router.get("/my-lessons")
async def list_study_lessons(
    uow: RequestUnitOfWork, caller: RequestCaller, query: Annotated[StudyListQuery, Query()]
) -> Page[LessonSummary]:
    return await catalogue.list_study_lessons(uow, caller, query)


@router.get("/lessons")
async def list_lessons(
    uow: RequestUnitOfWork, caller: RequestCaller, query: Annotated[CatalogueQuery, Query()]
) -> Page[LessonSummary]:
    return await catalogue.list_lessons(uow, caller, query)


@router.get("/lessons/{itemId}")
async def get_lesson(
    uow: RequestUnitOfWork, caller: RequestCaller, item_id: ItemId
) -> LessonDetail:
    return await lessons.get_lesson_detail(uow, caller, item_id)


@router.put("/lessons/{itemId}/progress", status_code=204)
async def save_lesson_progress(
    uow: RequestUnitOfWork, caller: RequestCaller, item_id: ItemId, body: LessonProgressSave
) -> None:
    await progress.save_progress(uow, caller, item_id, body)


@router.put("/lessons/{itemId}/bookmark", status_code=204)
async def add_lesson_bookmark(
    uow: RequestUnitOfWork, caller: RequestCaller, item_id: ItemId
) -> None:
    await progress.add_bookmark(uow, caller, item_id)


@router.delete("/lessons/{itemId}/bookmark", status_code=204)
async def remove_lesson_bookmark(
    uow: RequestUnitOfWork, caller: RequestCaller, item_id: ItemId
) -> None:
    await progress.remove_bookmark(uow, caller, item_id)


@router.post("/lessons/{itemId}/reports", status_code=204)
async def report_lesson(
    uow: RequestUnitOfWork, caller: RequestCaller, item_id: ItemId, body: LessonReportCreate
) -> None:
    await item_reports.report_item(uow, caller, item_id, body)


@router.post("/lesson-assignments", status_code=204)
async def assign_lessons(
    uow: RequestUnitOfWork, caller: RequestCaller, body: LessonAssignmentCreate
) -> None:
    await lesson_assignments.assign_lessons(uow, caller, body)


@router.get("/lesson-assignments/{lessonAssignmentId}")
async def get_lesson_assignment(
    uow: RequestUnitOfWork, caller: RequestCaller, assignment_id: LessonAssignmentId
) -> LessonAssignmentDetail:
    return await lesson_assignments.get_assignment_detail(uow, caller, assignment_id)


@router.put("/lesson-assignments/{lessonAssignmentId}", status_code=204)
async def update_lesson_assignment(
    uow: RequestUnitOfWork,
    caller: RequestCaller,
    assignment_id: LessonAssignmentId,
    body: LessonAssignmentUpdate,
) -> None:
    await lesson_assignments.update_assignment(uow, caller, assignment_id, body)


@router.delete("/lesson-assignments/{lessonAssignmentId}", status_code=204)
async def delete_lesson_assignment(
    uow: RequestUnitOfWork, caller: RequestCaller, assignment_id: LessonAssignmentId
) -> None:
    await lesson_assignments.delete_assignment(uow, caller, assignment_id)
