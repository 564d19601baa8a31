import asyncio
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Query, Response

from rabiang.check_in import attendance, corrections, history, service, zones
from rabiang.check_in.schemas import (
    CheckInCreate,
    CheckInRules,
    CheckInSessionDetail,
    CheckInState,
    CheckInWeek,
    CheckInWeekQuery,
    CheckInZone,
    CorrectionCreate,
    CorrectionDecision,
    GeoPoint,
    WorkHoursExportQuery,
    WorkHoursQuery,
    WorkHoursReport,
)
from rabiang.core.unit_of_work import RequestUnitOfWork
from rabiang.files.exports import build_workbook_response
from rabiang.organisations.caller import RequestCaller

SessionId = Annotated[UUID, Path(alias="sessionId")]

router = APIRouter(prefix="/orgs/{orgId}/check-in", tags=["check-in"])


@router.get("")
async def get_check_in_state(uow: RequestUnitOfWork, caller: RequestCaller) -> CheckInState:
    return await service.load_check_in_state(uow, caller)


@router.post("/sessions", status_code=201)
async def start_check_in(
    uow: RequestUnitOfWork, caller: RequestCaller, body: CheckInCreate
) -> CheckInState:
    return await service.open_session(uow, caller, body)


@router.put("/position")
async def record_check_in_position(
    uow: RequestUnitOfWork, caller: RequestCaller, body: GeoPoint
) -> CheckInState:
    return await service.record_position(uow, caller, body)


@router.post("/check-out")
async def end_check_in(uow: RequestUnitOfWork, caller: RequestCaller) -> CheckInState:
    return await service.close_session(uow, caller)


@router.get("/rules")
async def get_check_in_rules(uow: RequestUnitOfWork, caller: RequestCaller) -> CheckInRules:
    return await zones.load_rules(uow, caller)


@router.put("/zone", status_code=204)
async def save_check_in_zone(
    uow: RequestUnitOfWork, caller: RequestCaller, body: CheckInZone
) -> None:
    await zones.save_zone(uow, caller, body)


@router.delete("/zone", status_code=204)
async def delete_check_in_zone(uow: RequestUnitOfWork, caller: RequestCaller) -> None:
    await zones.delete_zone(uow, caller)


@router.get("/week")
async def get_check_in_week(
    uow: RequestUnitOfWork, caller: RequestCaller, query: Annotated[CheckInWeekQuery, Query()]
) -> CheckInWeek:
    return await history.load_week(uow, caller, query)


@router.get("/sessions/{sessionId}")
async def get_check_in_session(
    uow: RequestUnitOfWork, caller: RequestCaller, session_id: SessionId
) -> CheckInSessionDetail:
    return await corrections.load_session_detail(uow, caller, session_id)


@router.put("/sessions/{sessionId}/correction", status_code=204)
async def request_check_in_correction(
    uow: RequestUnitOfWork, caller: RequestCaller, session_id: SessionId, body: CorrectionCreate
) -> None:
    await corrections.request_correction(uow, caller, session_id, body)


@router.delete("/sessions/{sessionId}/correction", status_code=204)
async def withdraw_check_in_correction(
    uow: RequestUnitOfWork, caller: RequestCaller, session_id: SessionId
) -> None:
    await corrections.withdraw_correction(uow, caller, session_id)


@router.post("/sessions/{sessionId}/correction/decision", status_code=204)
async def decide_check_in_correction(
    uow: RequestUnitOfWork, caller: RequestCaller, session_id: SessionId, body: CorrectionDecision
) -> None:
    await corrections.decide_correction(uow, caller, session_id, body)


@router.get("/attendance")
async def get_work_hours(
    uow: RequestUnitOfWork, caller: RequestCaller, query: Annotated[WorkHoursQuery, Query()]
) -> WorkHoursReport:
    return await attendance.load_attendance(uow, caller, query)


@router.get("/attendance/export", response_class=Response)
async def export_work_hours(
    uow: RequestUnitOfWork, caller: RequestCaller, query: Annotated[WorkHoursExportQuery, Query()]
) -> Response:
    report = await attendance.load_attendance(uow, caller, query)
    sheet_name = report.days[0].isoformat()
    rows = attendance.generate_export_rows(report, query.language)
    return await asyncio.to_thread(build_workbook_response, "attendance.xlsx", {sheet_name: rows})
