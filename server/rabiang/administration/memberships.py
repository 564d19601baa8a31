"""Role changes and removal. Each keeps at least one admin."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import delete, select, update

from rabiang.accounts.models import LoginSession, User
from rabiang.accounts.sessions import revoke_sessions
from rabiang.administration.errors import AdministrationErrorCode
from rabiang.administration.models import StaffInvitation
from rabiang.core.errors import ConflictError
from rabiang.core.unit_of_work import UnitOfWork
from rabiang.domains import import_domain_modules
from rabiang.organisations.caller import Caller
from rabiang.organisations.members import announce_membership_change
from rabiang.organisations.models import Membership, MembershipStatus, OrganisationType, Role
from rabiang.organisations.people import is_last_admin
from rabiang.organisations.permissions import Permission, list_roles_with
from rabiang.organisations.service import lock_organisation, require_email_account
from rabiang.schools.access import get_supervised_member
from rabiang.schools.activation_codes import cancel_activation_codes
from rabiang.schools.homerooms import unassign_homeroom_teacher

WORK_ROLES = [Role.MEMBER, Role.MANAGER, Role.EDITOR, Role.ADMIN]
ASSIGNABLE_ROLES = {
    OrganisationType.SCHOOL: [Role.TEACHER, Role.STUDENT, *WORK_ROLES],
    OrganisationType.WORK: WORK_ROLES,
}


def require_assignable_role(caller: Caller, role: Role) -> None:
    if role not in ASSIGNABLE_ROLES[caller.org_type]:
        raise ConflictError(
            AdministrationErrorCode.ROLE_NOT_ASSIGNABLE,
            f"role={role} does not exist in org_type={caller.org_type}",
            field="role",
        )


async def require_another_admin(uow: UnitOfWork, org_id: UUID, user_id: UUID) -> None:
    """Refuse when `user_id` is the only admin. The lock stops two admins demoting each other."""
    organisation = await lock_organisation(uow, org_id)
    if await is_last_admin(uow, org_id, user_id):
        raise ConflictError(
            AdministrationErrorCode.LAST_ADMIN,
            f"user_id={user_id} is the last admin of org_id={org_id}",
            params={"name": organisation.name},
        )


async def cancel_invitations_from(uow: UnitOfWork, org_id: UUID, user_id: UUID) -> None:
    """A former admin must not return through a link that they sent to themselves."""
    await uow.session.execute(delete(StaffInvitation).filter_by(org_id=org_id, inviter_id=user_id))


async def assign_role(uow: UnitOfWork, org_id: UUID, user_id: UUID, role: Role) -> None:
    if role is not Role.ADMIN:
        await require_another_admin(uow, org_id, user_id)
        await cancel_invitations_from(uow, org_id, user_id)
    if role not in list_roles_with(Permission.TEACH):
        await unassign_homeroom_teacher(uow, org_id, user_id)
    await uow.session.execute(
        update(Membership)
        .filter_by(org_id=org_id, user_id=user_id)
        .values(role=role, status=MembershipStatus.ACTIVE)
    )
    await announce_membership_change(uow, org_id, [user_id])


async def change_role(uow: UnitOfWork, caller: Caller, user_id: UUID, role: Role) -> None:
    caller.require_permission(Permission.MANAGE_ORGANISATION)
    await get_supervised_member(uow, caller, user_id)
    await require_email_account(uow, user_id)
    require_assignable_role(caller, role)
    await assign_role(uow, caller.org_id, user_id, role)


async def end_memberships(uow: UnitOfWork, org_id: UUID, user_ids: Sequence[UUID]) -> None:
    """School logins exist only in their school, so they are also signed out."""
    await uow.session.execute(
        update(Membership)
        .where(Membership.org_id == org_id, Membership.user_id.in_(user_ids))
        .values(status=MembershipStatus.REMOVED)
    )
    await announce_membership_change(uow, org_id, user_ids)
    await cancel_activation_codes(uow, user_ids)
    school_login_ids = select(User.id).where(User.id.in_(user_ids), User.email.is_(None))
    await revoke_sessions(uow, LoginSession.user_id.in_(school_login_ids))
    for module in import_domain_modules("departure"):
        await module.handle_departures(uow, org_id, user_ids)


async def end_membership(uow: UnitOfWork, org_id: UUID, user_id: UUID) -> None:
    await cancel_invitations_from(uow, org_id, user_id)
    await unassign_homeroom_teacher(uow, org_id, user_id)
    await end_memberships(uow, org_id, [user_id])


async def remove_member(uow: UnitOfWork, caller: Caller, user_id: UUID) -> None:
    """An admin removes anyone. Anyone with an e-mail account removes themselves."""
    if user_id == caller.user_id:
        await require_email_account(uow, user_id)
    else:
        caller.require_permission(Permission.MANAGE_ORGANISATION)
        await get_supervised_member(uow, caller, user_id)
    await require_another_admin(uow, caller.org_id, user_id)
    await end_membership(uow, caller.org_id, user_id)
