from uuid import UUID

from sqlalchemy import delete, select, update

from rabiang.account_deletion.schemas import AccountDeletionPreview
from rabiang.accounts.models import Language, LoginSession, PasswordReset, User, build_name_columns
from rabiang.accounts.sessions import revoke_sessions
from rabiang.administration.memberships import end_membership, require_another_admin
from rabiang.core.errors import ConflictError
from rabiang.core.unit_of_work import UnitOfWork
from rabiang.domains import import_domain_modules
from rabiang.files.service import delete_files
from rabiang.organisations.caller import Caller
from rabiang.organisations.models import Membership, MembershipStatus, Organisation, Role
from rabiang.organisations.people import is_last_admin
from rabiang.organisations.permissions import Permission
from rabiang.organisations.service import (
    INVITE_CODE_LENGTH,
    generate_code,
    lock_organisation,
    require_email_account,
)
from rabiang.profiles.service import require_current_password
from rabiang.schools.access import get_supervised_member
from rabiang.schools.errors import SchoolErrorCode

ERASURE_MODULES = import_domain_modules("erasure")
ANONYMOUS_NAMES = {Language.THAI: "บัญชีที่ถูกลบ", Language.ENGLISH: "Deleted account"}


async def has_other_members(uow: UnitOfWork, org_id: UUID, user_id: UUID) -> bool:
    other_member_id = await uow.session.scalar(
        select(Membership.id)
        .filter_by(org_id=org_id, status=MembershipStatus.ACTIVE)
        .where(Membership.user_id != user_id)
        .limit(1)
    )
    return other_member_id is not None


async def preview_deletion(uow: UnitOfWork, user_id: UUID) -> AccountDeletionPreview:
    """Name every organisation for which `leave_organisation` would refuse."""
    organisations = await uow.session.execute(
        select(Organisation.id, Organisation.name)
        .join(Membership, Membership.org_id == Organisation.id)
        .filter_by(user_id=user_id, role=Role.ADMIN, status=MembershipStatus.ACTIVE)
        .order_by(Organisation.name)
    )
    names = [
        name
        for org_id, name in organisations.all()
        if await is_last_admin(uow, org_id, user_id)
        and await has_other_members(uow, org_id, user_id)
    ]
    return AccountDeletionPreview(blocking_organisation_names=names)


async def leave_organisation(uow: UnitOfWork, membership: Membership) -> None:
    """The last admin may go only when nobody else is left. Then nobody can join either."""
    if (membership.role, membership.status) == (Role.ADMIN, MembershipStatus.ACTIVE):
        organisation = await lock_organisation(uow, membership.org_id)
        if await has_other_members(uow, membership.org_id, membership.user_id):
            await require_another_admin(uow, membership.org_id, membership.user_id)
        else:
            organisation.invite_code = generate_code(INVITE_CODE_LENGTH)
    await end_membership(uow, membership.org_id, membership.user_id)


async def erase_account(uow: UnitOfWork, user_id: UUID) -> None:
    """The user's row stays without a name, because scores, messages and tasks refer to it."""
    memberships = await uow.session.scalars(
        select(Membership)
        .where(Membership.user_id == user_id, Membership.status != MembershipStatus.REMOVED)
        .order_by(Membership.org_id)
    )
    for membership in memberships.all():
        await leave_organisation(uow, membership)
    for module in ERASURE_MODULES:
        await module.erase_user_data(uow, user_id)
    user = await uow.session.get_one(User, user_id)
    if user.photo_file_id:
        await delete_files(uow, [user.photo_file_id])
    names = build_name_columns(ANONYMOUS_NAMES[user.language])
    await uow.session.execute(
        update(User)
        .where(User.id == user_id)
        .values(email=None, password_hash=None, photo_file_id=None, **names)
    )
    await uow.session.execute(delete(PasswordReset).where(PasswordReset.user_id == user_id))
    await revoke_sessions(uow, LoginSession.user_id == user_id)
    await uow.session.execute(
        update(LoginSession).where(LoginSession.user_id == user_id).values(device_id=None)
    )


async def delete_own_account(uow: UnitOfWork, user_id: UUID, password: str) -> None:
    await require_email_account(uow, user_id)
    await require_current_password(uow, user_id, password)
    await erase_account(uow, user_id)


async def delete_school_login(uow: UnitOfWork, caller: Caller, user_id: UUID) -> None:
    caller.require_permission(Permission.MANAGE_ORGANISATION)
    member = await get_supervised_member(uow, caller, user_id, include_former=True)
    if member.email is not None:
        raise ConflictError(
            SchoolErrorCode.SCHOOL_LOGIN_REQUIRED, f"user_id={user_id} has an e-mail account"
        )
    await erase_account(uow, user_id)
