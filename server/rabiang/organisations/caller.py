from dataclasses import dataclass, field
from datetime import datetime
from typing import Annotated
from uuid import UUID
from zoneinfo import ZoneInfo

from fastapi import Depends, Path, Request
from sqlalchemy import and_, bindparam
from sqlalchemy.ext.asyncio import AsyncConnection

from rabiang.accounts.authentication import (
    SELECT_LIVE_SESSION,
    BearerCredentials,
    build_session_ended_error,
    get_bearer_token,
)
from rabiang.accounts.models import LoginSession, User
from rabiang.accounts.tokens import decode_access_token
from rabiang.core.errors import ForbiddenError, NotFoundError
from rabiang.core.file_urls import build_file_url
from rabiang.core.runtime import Runtime
from rabiang.core.unit_of_work import RequestUnitOfWork, UnitOfWork
from rabiang.organisations.models import (
    Membership,
    MembershipStatus,
    Organisation,
    OrganisationType,
    Role,
)
from rabiang.organisations.permissions import Permission, get_permissions

SELECT_CALLER = (
    SELECT_LIVE_SESSION.add_columns(
        User.display_name,
        Membership.id.label("membership_id"),
        Membership.role,
        Membership.status,
        Organisation.type.label("org_type"),
        Organisation.time_zone,
    )
    .select_from(LoginSession)
    .join(User, User.id == LoginSession.user_id)
    .outerjoin(
        Membership, and_(Membership.user_id == User.id, Membership.org_id == bindparam("org_id"))
    )
    .outerjoin(Organisation, Organisation.id == Membership.org_id)
)
# `load_caller`'s check as a subquery. Binds `login_session_id`, `caller_org_id` and `now`.
SELECT_ACTIVE_USER_ID = SELECT_LIVE_SESSION.join(
    Membership, Membership.user_id == LoginSession.user_id
).where(
    Membership.org_id == bindparam("caller_org_id"), Membership.status == MembershipStatus.ACTIVE
)


@dataclass(frozen=True, slots=True)
class CallerClaim:
    """A request's signed token and organisation, not yet checked against the database."""

    login_session_id: UUID
    org_id: UUID


@dataclass(frozen=True, slots=True)
class Caller:
    """The active member on whose behalf a request or socket event runs."""

    user_id: UUID
    display_name: str
    membership_id: UUID
    role: Role
    org_id: UUID
    org_type: OrganisationType
    time_zone: ZoneInfo
    secret_key: str = field(repr=False)

    def has_permission(self, permission: Permission) -> bool:
        return permission in get_permissions(self.role, self.org_type)

    def require_permission(self, permission: Permission) -> None:
        if not self.has_permission(permission):
            raise ForbiddenError(f"role={self.role} lacks permission={permission}")

    def build_file_url(self, file_id: UUID, *, thumbnail: bool = False) -> str:
        """Grant this caller access to `file_id`. Call only for files of records they may read."""
        return build_file_url(self.secret_key, file_id, self.membership_id, thumbnail=thumbnail)


async def check_claim(
    runtime: Runtime, connection: AsyncConnection, claim: CallerClaim, now: datetime
) -> Caller:
    """Check the login session and the membership in one statement."""
    org_id = claim.org_id
    parameters = {"login_session_id": claim.login_session_id, "org_id": org_id, "now": now}
    row = (await connection.execute(SELECT_CALLER, parameters)).one_or_none()
    if row is None:
        raise build_session_ended_error()
    if row.membership_id is None:
        raise NotFoundError(f"org_id={org_id} not found")
    if row.status is not MembershipStatus.ACTIVE:
        raise ForbiddenError(f"membership status={row.status} in org_id={org_id}")
    return Caller(
        user_id=row.user_id,
        display_name=row.display_name,
        membership_id=row.membership_id,
        role=row.role,
        org_id=org_id,
        org_type=row.org_type,
        time_zone=ZoneInfo(row.time_zone),
        secret_key=runtime.secret_key,
    )


async def load_caller(uow: UnitOfWork, login_session_id: UUID, org_id: UUID) -> Caller:
    """Also records the caller as `uow`'s actor."""
    claim = CallerClaim(login_session_id, org_id)
    caller = await check_claim(uow.runtime, await uow.session.connection(), claim, uow.now)
    uow.actor_id = caller.user_id
    return caller


async def provide_claim(
    request: Request, credentials: BearerCredentials, org_id: Annotated[UUID, Path(alias="orgId")]
) -> CallerClaim:
    secret_key = request.app.state.runtime.secret_key
    return CallerClaim(decode_access_token(secret_key, get_bearer_token(credentials)), org_id)


async def provide_caller(
    uow: RequestUnitOfWork,
    credentials: BearerCredentials,
    org_id: Annotated[UUID, Path(alias="orgId")],
) -> Caller:
    login_session_id = decode_access_token(uow.runtime.secret_key, get_bearer_token(credentials))
    return await load_caller(uow, login_session_id, org_id)


RequestClaim = Annotated[CallerClaim, Depends(provide_claim)]
RequestCaller = Annotated[Caller, Depends(provide_caller)]
