from fastapi import APIRouter, UploadFile

from rabiang.accounts.authentication import RequestUser
from rabiang.core.unit_of_work import RequestUnitOfWork
from rabiang.organisations.caller import RequestCaller
from rabiang.profiles import service
from rabiang.profiles.schemas import AccountUpdate, OwnProfile, PasswordChange

router = APIRouter(tags=["profiles"])


@router.patch("/me", status_code=204)
async def update_account(uow: RequestUnitOfWork, user: RequestUser, body: AccountUpdate) -> None:
    await service.update_account(uow, user.user_id, body)


@router.put("/me/password", status_code=204)
async def change_password(uow: RequestUnitOfWork, user: RequestUser, body: PasswordChange) -> None:
    await service.change_password(uow, user, body)


@router.get("/orgs/{orgId}/profile")
async def get_own_profile(uow: RequestUnitOfWork, caller: RequestCaller) -> OwnProfile:
    return await service.get_own_profile(uow, caller)


@router.post("/orgs/{orgId}/profile/photo")
async def upload_profile_photo(
    uow: RequestUnitOfWork, caller: RequestCaller, file: UploadFile
) -> OwnProfile:
    await service.replace_photo(uow, caller, file)
    return await service.get_own_profile(uow, caller)


@router.delete("/orgs/{orgId}/profile/photo", status_code=204)
async def delete_profile_photo(uow: RequestUnitOfWork, caller: RequestCaller) -> None:
    await service.replace_photo(uow, caller, None)
