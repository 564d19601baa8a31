import secrets
from uuid import UUID, uuid4

from limits import parse
from sqlalchemy import select

from rabiang.accounts.models import User
from rabiang.core.errors import ConflictError
from rabiang.core.file_urls import build_file_url
from rabiang.core.rate_limits import consume_rate_limit
from rabiang.core.text import fold_for_search
from rabiang.core.unit_of_work import UnitOfWork
from rabiang.organisations.errors import OrganisationErrorCode
from rabiang.organisations.models import (
    Membership,
    MembershipStatus,
    Organisation,
    OrganisationType,
    Role,
)
from rabiang.organisations.permissions import Permission, get_permissions
from rabiang.organisations.schemas import JoinedOrganisation, OrganisationCreate

# Without 0, O, 1, I and L, which are misread on paper.
CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"
INVITE_CODE_LENGTH = 8
JOIN_LIMIT = parse("10 per hour")


def generate_code(length: int) -> str:
    return "".join(secrets.choice(CODE_ALPHABET) for _ in range(length))


def normalise_code(typed_code: str) -> str:
    return fold_for_search(typed_code).upper().replace(" ", "").replace("-", "")


def build_joined_organisation(
    uow: UnitOfWork, organisation: Organisation, membership: Membership
) -> JoinedOrganisation:
    is_active = membership.status is MembershipStatus.ACTIVE
    permissions = get_permissions(membership.role, organisation.type) if is_active else frozenset()
    logo_url = None
    if is_active and organisation.logo_file_id:
        secret_key = uow.runtime.secret_key
        logo_url = build_file_url(
            secret_key, organisation.logo_file_id, membership.id, thumbnail=True
        )
    return JoinedOrganisation(
        id=organisation.id,
        name=organisation.name,
        type=organisation.type,
        time_zone=organisation.time_zone,
        logo_url=logo_url,
        invite_code=organisation.invite_code if Permission.APPROVE_JOINERS in permissions else None,
        created_at=organisation.created_at,
        role=membership.role,
        status=membership.status,
        permissions=sorted(permissions),
    )


async def list_joined_organisations(uow: UnitOfWork, user_id: UUID) -> list[JoinedOrganisation]:
    rows = await uow.session.execute(
        select(Organisation, Membership)
        .join(Membership, Membership.org_id == Organisation.id)
        .where(Membership.user_id == user_id, Membership.status != MembershipStatus.REMOVED)
        .order_by(Membership.created_at, Membership.id)
    )
    return [build_joined_organisation(uow, row.Organisation, row.Membership) for row in rows]


async def lock_organisation(uow: UnitOfWork, org_id: UUID) -> Organisation:
    """Serialise changes to the admins, the roster and the term. Inserts that refer to it go on."""
    return await uow.session.get_one(Organisation, org_id, with_for_update={"key_share": True})


async def require_email_account(uow: UnitOfWork, user_id: UUID) -> None:
    if await uow.session.scalar(select(User.email).where(User.id == user_id)) is None:
        raise ConflictError(
            OrganisationErrorCode.SCHOOL_LOGIN_RESTRICTED,
            f"user_id={user_id} is a school-issued login and belongs to that school alone",
        )


async def create_organisation(
    uow: UnitOfWork, user_id: UUID, request: OrganisationCreate
) -> JoinedOrganisation:
    await require_email_account(uow, user_id)
    for joined in await list_joined_organisations(uow, user_id):
        if joined.id == request.id:
            return joined
    organisation = Organisation(
        id=request.id or uuid4(),
        name=request.name,
        type=request.type,
        invite_code=generate_code(INVITE_CODE_LENGTH),
        created_at=uow.now,
    )
    uow.session.add(organisation)
    await uow.session.flush()
    membership = Membership(
        org_id=organisation.id,
        user_id=user_id,
        role=Role.ADMIN,
        status=MembershipStatus.ACTIVE,
        created_at=uow.now,
    )
    uow.session.add(membership)
    await uow.session.flush()
    return build_joined_organisation(uow, organisation, membership)


async def join_organisation(uow: UnitOfWork, user_id: UUID, invite_code: str) -> JoinedOrganisation:
    await consume_rate_limit(uow.runtime, JOIN_LIMIT, f"join:{user_id}")
    await require_email_account(uow, user_id)
    organisation = await uow.session.scalar(
        select(Organisation).where(Organisation.invite_code == normalise_code(invite_code))
    )
    if organisation is None:
        raise ConflictError(
            OrganisationErrorCode.INVITE_CODE_INVALID, "invite_code is unknown", field="inviteCode"
        )
    is_school = organisation.type is OrganisationType.SCHOOL
    joiner_role = Role.STUDENT if is_school else Role.MEMBER
    membership = await uow.session.scalar(
        select(Membership).where(
            Membership.org_id == organisation.id, Membership.user_id == user_id
        )
    )
    if membership is None:
        membership = Membership(
            org_id=organisation.id,
            user_id=user_id,
            role=joiner_role,
            status=MembershipStatus.INVITED if is_school else MembershipStatus.ACTIVE,
            created_at=uow.now,
        )
        uow.session.add(membership)
    elif membership.status is MembershipStatus.REMOVED:
        # A removed person still knows the code, so their return always needs approval.
        membership.role = joiner_role
        membership.status = MembershipStatus.INVITED
    await uow.session.flush()
    return build_joined_organisation(uow, organisation, membership)
