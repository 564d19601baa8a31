from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Query

from rabiang.core.pagination import Page, PageQuery
from rabiang.core.unit_of_work import RequestUnitOfWork
from rabiang.moderation import blocks, reports, student_settings
from rabiang.moderation.schemas import (
    ModerationReportQuery,
    ModerationReportSummary,
    StudentSocialSettings,
)
from rabiang.organisations.caller import RequestCaller
from rabiang.organisations.schemas import Person

ReportId = Annotated[UUID, Path(alias="reportId")]
UserId = Annotated[UUID, Path(alias="userId")]

router = APIRouter(prefix="/orgs/{orgId}/moderation", tags=["moderation"])


@router.get("/student-settings")
async def get_student_social_settings(
    uow: RequestUnitOfWork, caller: RequestCaller
) -> StudentSocialSettings:
    return await student_settings.load_student_settings(uow, caller.org_id)


@router.put("/student-settings", status_code=204)
async def save_student_social_settings(
    uow: RequestUnitOfWork, caller: RequestCaller, body: StudentSocialSettings
) -> None:
    await student_settings.save_student_settings(uow, caller, body)


@router.get("/reports")
async def list_moderation_reports(
    uow: RequestUnitOfWork, caller: RequestCaller, query: Annotated[ModerationReportQuery, Query()]
) -> Page[ModerationReportSummary]:
    return await reports.list_reports(uow, caller, query)


@router.post("/reports/{reportId}/removal", status_code=204)
async def remove_reported_content(
    uow: RequestUnitOfWork, caller: RequestCaller, report_id: ReportId
) -> None:
    await reports.remove_reported_content(uow, caller, report_id)


@router.post("/reports/{reportId}/dismissal", status_code=204)
async def dismiss_moderation_report(
    uow: RequestUnitOfWork, caller: RequestCaller, report_id: ReportId
) -> None:
    await reports.dismiss_report(uow, caller, report_id)


@router.get("/blocks")
async def list_blocked_members(
    uow: RequestUnitOfWork, caller: RequestCaller, query: Annotated[PageQuery, Query()]
) -> Page[Person]:
    return await blocks.list_blocked_members(uow, caller, query)


@router.put("/blocks/{userId}", status_code=204)
async def block_member(uow: RequestUnitOfWork, caller: RequestCaller, user_id: UserId) -> None:
    await blocks.block_member(uow, caller, user_id)


@router.delete("/blocks/{userId}", status_code=204)
async def unblock_member(uow: RequestUnitOfWork, caller: RequestCaller, user_id: UserId) -> None:
    await blocks.unblock_member(uow, caller, user_id)
