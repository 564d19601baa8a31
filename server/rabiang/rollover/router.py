"""Routes that move students between homerooms, terms and years, and so change classes too."""

from fastapi import APIRouter

from rabiang.core.unit_of_work import RequestUnitOfWork
from rabiang.organisations.caller import RequestCaller
from rabiang.rollover import service
from rabiang.rollover.class_membership import join_homeroom_classes
from rabiang.rollover.schemas import RolloverPreview, RolloverRequest
from rabiang.schools import roster_import, students
from rabiang.schools.access import UserId
from rabiang.schools.schemas import (
    RosterImport,
    RosterImportResult,
    SchoolStudentInput,
    TermSummary,
)

router = APIRouter(prefix="/orgs/{orgId}", tags=["rollover"])


@router.post("/roster-imports")
async def import_roster(
    uow: RequestUnitOfWork, caller: RequestCaller, body: RosterImport
) -> RosterImportResult:
    result, arrivals = await roster_import.import_roster(uow, caller, body.students)
    await join_homeroom_classes(uow, caller.org_id, arrivals)
    return result


@router.put("/student-records/{userId}", status_code=204)
async def save_student_record(
    uow: RequestUnitOfWork, caller: RequestCaller, user_id: UserId, body: SchoolStudentInput
) -> None:
    arrivals = await students.save_student(uow, caller, user_id, body)
    if body.joins_classes:
        await join_homeroom_classes(uow, caller.org_id, arrivals)


@router.get("/rollover")
async def preview_rollover(uow: RequestUnitOfWork, caller: RequestCaller) -> RolloverPreview:
    return await service.preview_rollover(uow, caller)


@router.post("/rollover")
async def start_next_term(
    uow: RequestUnitOfWork, caller: RequestCaller, body: RolloverRequest
) -> TermSummary:
    return await service.start_next_term(uow, caller, body)
