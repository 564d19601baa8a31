from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, BackgroundTasks, Path, Query, UploadFile

from rabiang.accounts.authentication import RequestUser
from rabiang.administration import checklist, directory, invitations, joining, memberships, settings
from rabiang.administration.invitation_mails import send_mails
from rabiang.administration.schemas import (
    DirectoryDetail,
    DirectoryEntry,
    DirectoryQuery,
    OrganisationSettings,
    OrganisationUpdate,
    RoleChange,
    StaffInvitationCreate,
    StaffInvitationItem,
    StaffInvitationPreview,
    StaffInvitationResult,
    StaffInvitationToken,
)
from rabiang.core.pagination import Page, PageQuery
from rabiang.core.unit_of_work import RequestUnitOfWork
from rabiang.organisations.caller import RequestCaller
from rabiang.organisations.schemas import JoinedOrganisation, OrganisationJoin
from rabiang.schools.access import UserId

router = APIRouter(tags=["administration"])


@router.post("/orgs/join")
async def join_organisation(
    uow: RequestUnitOfWork, user: RequestUser, body: OrganisationJoin
) -> JoinedOrganisation:
    return await joining.join_with_invite_code(uow, user.user_id, body.invite_code)


@router.delete("/me/join-requests/{orgId}", status_code=204)
async def cancel_join_request(
    uow: RequestUnitOfWork, user: RequestUser, org_id: Annotated[UUID, Path(alias="orgId")]
) -> None:
    await joining.cancel_join_request(uow, user.user_id, org_id)


@router.post("/invitations/preview")
async def preview_staff_invitation(
    uow: RequestUnitOfWork, _user: RequestUser, body: StaffInvitationToken
) -> StaffInvitationPreview:
    return await invitations.preview_invitation(uow, body.token)


@router.post("/invitations/accept")
async def accept_staff_invitation(
    uow: RequestUnitOfWork, user: RequestUser, body: StaffInvitationToken
) -> JoinedOrganisation:
    return await invitations.accept_invitation(uow, user.user_id, body.token)


@router.get("/orgs/{orgId}/invitations")
async def list_staff_invitations(
    uow: RequestUnitOfWork, caller: RequestCaller, query: Annotated[PageQuery, Query()]
) -> Page[StaffInvitationItem]:
    return await invitations.list_invitations(uow, caller, query)


@router.post("/orgs/{orgId}/invitations", status_code=201)
async def create_staff_invitations(
    uow: RequestUnitOfWork,
    caller: RequestCaller,
    body: StaffInvitationCreate,
    background_tasks: BackgroundTasks,
) -> StaffInvitationResult:
    mails = await invitations.create_invitations(uow, caller, body)
    background_tasks.add_task(send_mails, uow.runtime.adapters.mail_sender, mails)
    return StaffInvitationResult(
        sent_count=len(mails), existing_member_count=len(set(body.emails)) - len(mails)
    )


@router.delete("/orgs/{orgId}/invitations/{invitationId}", status_code=204)
async def cancel_staff_invitation(
    uow: RequestUnitOfWork,
    caller: RequestCaller,
    invitation_id: Annotated[UUID, Path(alias="invitationId")],
) -> None:
    await invitations.cancel_invitation(uow, caller, invitation_id)


@router.get("/orgs/{orgId}/directory")
async def list_directory(
    uow: RequestUnitOfWork, caller: RequestCaller, query: Annotated[DirectoryQuery, Query()]
) -> Page[DirectoryEntry]:
    return await directory.list_directory(uow, caller, query)


@router.get("/orgs/{orgId}/directory/{userId}")
async def get_directory_entry(
    uow: RequestUnitOfWork, caller: RequestCaller, user_id: UserId
) -> DirectoryDetail:
    return await directory.get_directory_detail(uow, caller, user_id)


@router.put("/orgs/{orgId}/members/{userId}/role", status_code=204)
async def change_member_role(
    uow: RequestUnitOfWork, caller: RequestCaller, user_id: UserId, body: RoleChange
) -> None:
    await memberships.change_role(uow, caller, user_id, body.role)


@router.delete("/orgs/{orgId}/members/{userId}", status_code=204)
async def remove_organisation_member(
    uow: RequestUnitOfWork, caller: RequestCaller, user_id: UserId
) -> None:
    await memberships.remove_member(uow, caller, user_id)


@router.get("/orgs/{orgId}/organisation-settings")
async def get_organisation_settings(
    uow: RequestUnitOfWork, caller: RequestCaller
) -> OrganisationSettings:
    return await settings.get_settings(uow, caller)


@router.put("/orgs/{orgId}")
async def update_organisation(
    uow: RequestUnitOfWork, caller: RequestCaller, body: OrganisationUpdate
) -> JoinedOrganisation:
    return await settings.update_organisation(uow, caller, body)


@router.post("/orgs/{orgId}/logo")
async def upload_organisation_logo(
    uow: RequestUnitOfWork, caller: RequestCaller, file: UploadFile
) -> JoinedOrganisation:
    return await settings.replace_logo(uow, caller, file)


@router.delete("/orgs/{orgId}/logo")
async def delete_organisation_logo(
    uow: RequestUnitOfWork, caller: RequestCaller
) -> JoinedOrganisation:
    return await settings.replace_logo(uow, caller, None)


@router.post("/orgs/{orgId}/invite-code")
async def rotate_invite_code(uow: RequestUnitOfWork, caller: RequestCaller) -> JoinedOrganisation:
    return await settings.rotate_invite_code(uow, caller)


@router.delete("/orgs/{orgId}/setup-checklist", status_code=204)
async def dismiss_setup_checklist(uow: RequestUnitOfWork, caller: RequestCaller) -> None:
    await checklist.dismiss_setup_checklist(uow, caller)
