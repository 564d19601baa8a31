from uuid import UUID

from fastapi import UploadFile
from limits import parse
from sqlalchemy import delete, select, update

from rabiang.accounts.authentication import AuthenticatedUser
from rabiang.accounts.models import LoginSession, PasswordReset, User, build_name_columns
from rabiang.accounts.passwords import hash_password, verify_password
from rabiang.accounts.sessions import revoke_sessions
from rabiang.core.errors import ConflictError
from rabiang.core.rate_limits import consume_rate_limit
from rabiang.core.unit_of_work import UnitOfWork
from rabiang.organisations.caller import Caller
from rabiang.organisations.models import Role
from rabiang.organisations.people import build_person, is_last_admin
from rabiang.profiles.errors import ProfileErrorCode
from rabiang.profiles.pictures import replace_picture
from rabiang.profiles.schemas import AccountUpdate, OwnProfile, PasswordChange
from rabiang.schools.access import select_member_records
from rabiang.schools.activation_codes import get_school_code

PASSWORD_CHECK_LIMIT = parse("10 per 15 minutes")


async def get_own_profile(uow: UnitOfWork, caller: Caller) -> OwnProfile:
    statement = select_member_records(caller.org_id).where(User.id == caller.user_id)
    row = (await uow.session.execute(statement)).one()
    is_admin = caller.role is Role.ADMIN
    return OwnProfile(
        photo_url=build_person(caller, row).photo_url,
        student_code=row.student_code,
        school_code=None if row.email else await get_school_code(uow, caller.org_id),
        homeroom=row.Homeroom,
        roll_number=row.roll_number,
        is_last_admin=is_admin and await is_last_admin(uow, caller.org_id, caller.user_id),
    )


async def update_account(uow: UnitOfWork, user_id: UUID, request: AccountUpdate) -> None:
    user = await uow.session.get_one(User, user_id)
    if request.language:
        user.language = request.language
    if request.display_name is None:
        return
    if user.email is None:
        raise ConflictError(
            ProfileErrorCode.NAME_SET_BY_SCHOOL,
            f"user_id={user_id} is a school login",
            field="displayName",
        )
    await uow.session.execute(
        update(User).where(User.id == user_id).values(build_name_columns(request.display_name))
    )


async def replace_photo(uow: UnitOfWork, caller: Caller, upload: UploadFile | None) -> None:
    user = await uow.session.get_one(User, caller.user_id)
    user.photo_file_id = await replace_picture(uow, caller, user.photo_file_id, upload)


async def require_current_password(uow: UnitOfWork, user_id: UUID, password: str) -> None:
    """Ends the transaction, so call it before any write."""
    await consume_rate_limit(uow.runtime, PASSWORD_CHECK_LIMIT, f"password-check:{user_id}")
    password_hash = await uow.session.scalar(select(User.password_hash).where(User.id == user_id))
    if not await verify_password(uow, password, password_hash):
        raise ConflictError(
            ProfileErrorCode.CURRENT_PASSWORD_WRONG,
            "current_password does not match",
            field="currentPassword",
        )


async def change_password(uow: UnitOfWork, user: AuthenticatedUser, change: PasswordChange) -> None:
    """Ends every other session, and cancels any reset link."""
    await require_current_password(uow, user.user_id, change.current_password)
    password_hash = await hash_password(uow, change.new_password)
    await uow.session.execute(
        update(User).where(User.id == user.user_id).values(password_hash=password_hash)
    )
    await uow.session.execute(delete(PasswordReset).where(PasswordReset.user_id == user.user_id))
    await revoke_sessions(
        uow, LoginSession.user_id == user.user_id, LoginSession.id != user.login_session_id
    )
