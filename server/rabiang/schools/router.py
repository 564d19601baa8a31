"""Routes that place students are in `rollover`, because they also change class membership."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Form, Path, Query, UploadFile

from rabiang.accounts.schemas import SessionGrant
from rabiang.core.pagination import Page
from rabiang.core.unit_of_work import RequestUnitOfWork
from rabiang.organisations.caller import RequestCaller
from rabiang.organisations.schemas import MemberQuery
from rabiang.schools import activation_codes, homerooms, logins, members, roster_import, terms
from rabiang.schools.access import HomeroomId, UserId
from rabiang.schools.schemas import (
    ActivationSlipBatch,
    ActivationSlipRequest,
    HomeroomDetail,
    HomeroomInput,
    HomeroomListItem,
    MemberListItem,
    RosterPreview,
    SchoolActivationRequest,
    SchoolLoginRequest,
    TermDates,
    TermListItem,
)

router = APIRouter(tags=["schools"])


@router.post("/auth/school-login")
async def sign_in_student(uow: RequestUnitOfWork, body: SchoolLoginRequest) -> SessionGrant:
    return await logins.sign_in_student(uow, body)


@router.post("/auth/school-activation")
async def activate_school_login(
    uow: RequestUnitOfWork, body: SchoolActivationRequest
) -> SessionGrant:
    return await logins.activate_login(uow, body)


@router.get("/orgs/{orgId}/members")
async def list_members(
    uow: RequestUnitOfWork, caller: RequestCaller, query: Annotated[MemberQuery, Query()]
) -> Page[MemberListItem]:
    return await members.list_members(uow, caller, query)


@router.get("/orgs/{orgId}/terms")
async def list_terms(uow: RequestUnitOfWork, caller: RequestCaller) -> list[TermListItem]:
    return await terms.list_terms(uow, caller)


@router.put("/orgs/{orgId}/terms/{termId}", status_code=204)
async def update_term_dates(
    uow: RequestUnitOfWork,
    caller: RequestCaller,
    term_id: Annotated[UUID, Path(alias="termId")],
    body: TermDates,
) -> None:
    await terms.update_term_dates(uow, caller, term_id, body)


@router.get("/orgs/{orgId}/homerooms")
async def list_homerooms(uow: RequestUnitOfWork, caller: RequestCaller) -> list[HomeroomListItem]:
    return await homerooms.list_homerooms(uow, caller)


@router.get("/orgs/{orgId}/homerooms/{homeroomId}")
async def get_homeroom(
    uow: RequestUnitOfWork, caller: RequestCaller, homeroom_id: HomeroomId
) -> HomeroomDetail:
    return await homerooms.get_homeroom_detail(uow, caller, homeroom_id)


@router.put("/orgs/{orgId}/homerooms/{homeroomId}", status_code=204)
async def save_homeroom(
    uow: RequestUnitOfWork, caller: RequestCaller, homeroom_id: HomeroomId, body: HomeroomInput
) -> None:
    await homerooms.save_homeroom(uow, caller, homeroom_id, body)


@router.delete("/orgs/{orgId}/homerooms/{homeroomId}", status_code=204)
async def delete_homeroom(
    uow: RequestUnitOfWork, caller: RequestCaller, homeroom_id: HomeroomId
) -> None:
    await homerooms.delete_homeroom(uow, caller, homeroom_id)


@router.post("/orgs/{orgId}/roster-imports/preview")
async def preview_roster_import(
    uow: RequestUnitOfWork,
    caller: RequestCaller,
    file: UploadFile,
    homeroom_id: Annotated[
        UUID | None, Form(alias="homeroomId", description="For rows that name no homeroom")
    ] = None,
) -> RosterPreview:
    return await roster_import.preview_roster(uow, caller, await file.read(), homeroom_id)


@router.post("/orgs/{orgId}/activation-slips")
async def issue_activation_slips(
    uow: RequestUnitOfWork, caller: RequestCaller, body: ActivationSlipRequest
) -> ActivationSlipBatch:
    return await activation_codes.issue_homeroom_slips(uow, caller, body.homeroom_id)


@router.post("/orgs/{orgId}/school-logins/{userId}/reset")
async def reset_school_login(
    uow: RequestUnitOfWork, caller: RequestCaller, user_id: UserId
) -> ActivationSlipBatch:
    return await activation_codes.reset_school_login(uow, caller, user_id)
