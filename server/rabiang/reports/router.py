from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Query

from rabiang.core.pagination import Page
from rabiang.core.unit_of_work import RequestUnitOfWork
from rabiang.organisations.caller import RequestCaller
from rabiang.reports import assessments, cards, mastery, overview, students
from rabiang.reports.schemas import (
    AssessmentInput,
    HomeroomAssessments,
    ReportCard,
    ReportDirectory,
    ReportMastery,
    ReportOverview,
    ReportStudent,
    ReportStudentQuery,
    RoomAssessmentValues,
)

router = APIRouter(prefix="/orgs/{orgId}/reports", tags=["reports"])

HomeroomId = Annotated[UUID, Path(alias="homeroomId")]
StudentId = Annotated[UUID, Path(alias="studentId")]
TermId = Annotated[UUID, Path(alias="termId")]
TermFilter = Annotated[UUID | None, Query(alias="termId")]


@router.get("/directory")
async def get_report_directory(
    uow: RequestUnitOfWork, caller: RequestCaller, term_id: TermFilter = None
) -> ReportDirectory:
    return await overview.get_directory(uow, caller, term_id)


@router.get("/students")
async def list_report_students(
    uow: RequestUnitOfWork, caller: RequestCaller, query: Annotated[ReportStudentQuery, Query()]
) -> Page[ReportStudent]:
    return await students.list_students(uow, caller, query)


@router.get("/students/{studentId}")
async def get_report_card(
    uow: RequestUnitOfWork, caller: RequestCaller, student_id: StudentId
) -> ReportCard:
    return await cards.get_report_card(uow, caller, student_id)


@router.get("/students/{studentId}/mastery")
async def get_report_mastery(
    uow: RequestUnitOfWork, caller: RequestCaller, student_id: StudentId
) -> ReportMastery:
    return await mastery.get_mastery(uow, caller, student_id)


@router.get("/terms/{termId}/homerooms/{homeroomId}")
async def get_room_overview(
    uow: RequestUnitOfWork, caller: RequestCaller, term_id: TermId, homeroom_id: HomeroomId
) -> ReportOverview:
    return await overview.get_room_overview(uow, caller, homeroom_id, term_id)


@router.get("/terms/{termId}/homerooms/{homeroomId}/cards")
async def list_room_report_cards(
    uow: RequestUnitOfWork, caller: RequestCaller, term_id: TermId, homeroom_id: HomeroomId
) -> list[ReportCard]:
    return await cards.list_room_cards(uow, caller, homeroom_id, term_id)


@router.get("/terms/{termId}/homerooms/{homeroomId}/assessments")
async def list_homeroom_assessments(
    uow: RequestUnitOfWork, caller: RequestCaller, term_id: TermId, homeroom_id: HomeroomId
) -> HomeroomAssessments:
    return await assessments.list_assessments(uow, caller, homeroom_id, term_id)


@router.patch("/terms/{termId}/homerooms/{homeroomId}/assessments", status_code=204)
async def save_room_assessments(
    uow: RequestUnitOfWork,
    caller: RequestCaller,
    term_id: TermId,
    homeroom_id: HomeroomId,
    body: RoomAssessmentValues,
) -> None:
    await assessments.save_room_assessments(uow, caller, homeroom_id, term_id, body)


@router.put("/terms/{termId}/homerooms/{homeroomId}/assessments/{studentId}", status_code=204)
async def save_student_assessment(
    uow: RequestUnitOfWork,
    caller: RequestCaller,
    term_id: TermId,
    homeroom_id: HomeroomId,
    student_id: StudentId,
    body: AssessmentInput,
) -> None:
    await assessments.save_assessment(uow, caller, homeroom_id, term_id, student_id, body)
