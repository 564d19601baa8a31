import secrets
from typing import Annotated
from uuid import UUID
from zoneinfo import ZoneInfo

from fastapi import Depends
from sqlalchemy import and_, func, select, update
from sqlalchemy.dialects.postgresql import insert

from rabiang.accounts.authentication import BearerCredentials, get_bearer_token
from rabiang.accounts.tokens import hash_random_token
from rabiang.core.errors import ConflictError, CoreErrorCode, NotFoundError, UnauthenticatedError
from rabiang.core.unit_of_work import RequestUnitOfWork, UnitOfWork
from rabiang.integrations.models import ApiKey
from rabiang.integrations.schemas import ApiKeyCreate, ApiKeySecret, ApiKeyStatus, ApiKeySummary
from rabiang.organisations.caller import Caller
from rabiang.organisations.models import Membership, MembershipStatus, Organisation, Role
from rabiang.organisations.permissions import Permission

SECRET_PREFIX = "rbk_"
SUFFIX_LENGTH = 4
# The creator saw the secret, so the key works only while they are an admin.
CREATOR_IS_ADMIN = and_(
    Membership.org_id == ApiKey.org_id,
    Membership.user_id == ApiKey.creator_id,
    Membership.role == Role.ADMIN,
    Membership.status == MembershipStatus.ACTIVE,
)


async def create_key(uow: UnitOfWork, caller: Caller, request: ApiKeyCreate) -> ApiKeySecret:
    """Only the hash is stored, so a retry replaces the secret that never arrived."""
    caller.require_permission(Permission.MANAGE_ORGANISATION)
    secret = SECRET_PREFIX + secrets.token_hex(24)
    values = {
        "name": request.name,
        "secret_hash": hash_random_token(secret),
        "secret_suffix": secret[-SUFFIX_LENGTH:],
    }
    is_retry = and_(
        ApiKey.org_id == caller.org_id,
        ApiKey.creator_id == caller.user_id,
        ApiKey.last_used_at.is_(None),
        ApiKey.revoked_at.is_(None),
    )
    key_id = await uow.session.scalar(
        insert(ApiKey)
        .values(
            id=request.id,
            org_id=caller.org_id,
            creator_id=caller.user_id,
            created_at=uow.now,
            **values,
        )
        .on_conflict_do_update(index_elements=[ApiKey.id], set_=values, where=is_retry)
        .returning(ApiKey.id)
    )
    if key_id is None:
        raise ConflictError(CoreErrorCode.CONFLICT, f"key_id={request.id} exists")
    return ApiKeySecret(secret=secret)


def get_key_status(key: ApiKey, is_creator_admin: bool) -> ApiKeyStatus:
    if key.revoked_at:
        return ApiKeyStatus.REVOKED
    return ApiKeyStatus.ACTIVE if is_creator_admin else ApiKeyStatus.SUSPENDED


async def list_keys(uow: UnitOfWork, caller: Caller) -> list[ApiKeySummary]:
    caller.require_permission(Permission.MANAGE_ORGANISATION)
    rows = await uow.session.execute(
        select(ApiKey, Membership.id.is_not(None))
        .outerjoin(Membership, CREATOR_IS_ADMIN)
        .where(ApiKey.org_id == caller.org_id)
        .order_by(ApiKey.revoked_at.is_not(None), ApiKey.created_at.desc())
    )
    return [
        ApiKeySummary(
            id=key.id,
            name=key.name,
            secret_suffix=key.secret_suffix,
            status=get_key_status(key, is_creator_admin),
            last_used_at=key.last_used_at,
        )
        for key, is_creator_admin in rows
    ]


async def revoke_key(uow: UnitOfWork, caller: Caller, key_id: UUID) -> None:
    caller.require_permission(Permission.MANAGE_ORGANISATION)
    revoked_id = await uow.session.scalar(
        update(ApiKey)
        .where(ApiKey.id == key_id, ApiKey.org_id == caller.org_id)
        .values(revoked_at=func.coalesce(ApiKey.revoked_at, uow.now))
        .returning(ApiKey.id)
    )
    if revoked_id is None:
        raise NotFoundError(f"key_id={key_id} not found")


async def provide_key_caller(uow: RequestUnitOfWork, credentials: BearerCredentials) -> Caller:
    """A key acts as the admin who created it, under the key's name."""
    secret_hash = hash_random_token(get_bearer_token(credentials))
    result = await uow.session.execute(
        select(
            ApiKey, Membership.id.label("membership_id"), Organisation.type, Organisation.time_zone
        )
        .join(Membership, CREATOR_IS_ADMIN)
        .join(Organisation, Organisation.id == ApiKey.org_id)
        .where(ApiKey.secret_hash == secret_hash, ApiKey.revoked_at.is_(None))
        .with_for_update(of=ApiKey)
    )
    row = result.one_or_none()
    if row is None:
        raise UnauthenticatedError(
            CoreErrorCode.UNAUTHENTICATED, "the API key is unknown, revoked or suspended"
        )
    row.ApiKey.last_used_at = uow.now
    return Caller(
        user_id=row.ApiKey.creator_id,
        display_name=row.ApiKey.name,
        membership_id=row.membership_id,
        role=Role.ADMIN,
        org_id=row.ApiKey.org_id,
        org_type=row.type,
        time_zone=ZoneInfo(row.time_zone),
        secret_key=uow.runtime.secret_key,
    )


KeyCaller = Annotated[Caller, Depends(provide_key_caller)]
