from fastapi import APIRouter

from rabiang.account_deletion import service
from rabiang.account_deletion.schemas import AccountDeletionPreview, AccountDeletionRequest
from rabiang.accounts.authentication import RequestUser
from rabiang.core.unit_of_work import RequestUnitOfWork
from rabiang.organisations.caller import RequestCaller
from rabiang.schools.access import UserId

router = APIRouter(tags=["account_deletion"])


@router.get("/me/deletion")
async def preview_account_deletion(
    uow: RequestUnitOfWork, user: RequestUser
) -> AccountDeletionPreview:
    return await service.preview_deletion(uow, user.user_id)


@router.post("/me/deletion", status_code=204)
async def delete_account(
    uow: RequestUnitOfWork, user: RequestUser, body: AccountDeletionRequest
) -> None:
    await service.delete_own_account(uow, user.user_id, body.current_password)


@router.delete("/orgs/{orgId}/school-logins/{userId}", status_code=204)
async def delete_school_login(
    uow: RequestUnitOfWork, caller: RequestCaller, user_id: UserId
) -> None:
    await service.delete_school_login(uow, caller, user_id)
