from collections.abc import Collection
from uuid import UUID

from sqlalchemy import delete, select, union_all
from sqlalchemy.dialects.postgresql import insert

from rabiang.accounts.models import User
from rabiang.core.errors import ConflictError, NotFoundError
from rabiang.core.pagination import Page, PagedStatement, PageQuery
from rabiang.core.unit_of_work import UnitOfWork
from rabiang.moderation.errors import ModerationErrorCode
from rabiang.moderation.models import MemberBlock
from rabiang.organisations.bound_caller import BoundCaller, get_caller_parameters
from rabiang.organisations.caller import Caller
from rabiang.organisations.models import Membership, Role
from rabiang.organisations.people import PERSON_COLUMNS, build_person
from rabiang.organisations.permissions import Permission
from rabiang.organisations.schemas import Person

IDS_BLOCKED_BY_CALLER = select(MemberBlock.blocked_id).filter_by(
    org_id=BoundCaller.org_id, blocker_id=BoundCaller.user_id
)
IDS_BLOCKING_CALLER = select(MemberBlock.blocker_id).filter_by(
    org_id=BoundCaller.org_id, blocked_id=BoundCaller.user_id
)
# A block applies in both directions.
BLOCKED_IDS = union_all(IDS_BLOCKED_BY_CALLER, IDS_BLOCKING_CALLER)
BLOCKED_MEMBER_PAGES = PagedStatement(
    select(*PERSON_COLUMNS).where(User.id.in_(IDS_BLOCKED_BY_CALLER)), [User.sort_name, User.id]
)


async def is_any_blocked(uow: UnitOfWork, caller: Caller, user_ids: Collection[UUID]) -> bool:
    blocked_ids = await uow.session.scalars(BLOCKED_IDS, get_caller_parameters(caller))
    return not set(blocked_ids).isdisjoint(user_ids)


async def require_unblocked(uow: UnitOfWork, caller: Caller, user_ids: Collection[UUID]) -> None:
    if await is_any_blocked(uow, caller, user_ids):
        raise ConflictError(
            ModerationErrorCode.CONTACT_BLOCKED, "a block exists between the caller and user_ids"
        )


async def has_caller_blocked(uow: UnitOfWork, caller: Caller, user_id: UUID) -> bool:
    return await uow.session.get(MemberBlock, (caller.user_id, user_id, caller.org_id)) is not None


def can_block_role(caller: Caller, role: Role) -> bool:
    """Students can always message their teachers, so those who teach cannot block a student."""
    return not (role is Role.STUDENT and caller.has_permission(Permission.TEACH))


async def block_member(uow: UnitOfWork, caller: Caller, user_id: UUID) -> None:
    role = await uow.session.scalar(
        select(Membership.role).where(
            Membership.org_id == caller.org_id, Membership.user_id == user_id
        )
    )
    if role is None:
        raise NotFoundError(f"user_id={user_id} not found")
    if user_id == caller.user_id:
        raise ConflictError(ModerationErrorCode.CANNOT_BLOCK_SELF, "user_id is the caller's")
    if not can_block_role(caller, role):
        raise ConflictError(
            ModerationErrorCode.CANNOT_BLOCK_STUDENT, f"role={caller.role} cannot block role={role}"
        )
    await uow.session.execute(
        insert(MemberBlock)
        .values(org_id=caller.org_id, blocker_id=caller.user_id, blocked_id=user_id)
        .on_conflict_do_nothing()
    )


async def unblock_member(uow: UnitOfWork, caller: Caller, user_id: UUID) -> None:
    await uow.session.execute(
        delete(MemberBlock).filter_by(
            org_id=caller.org_id, blocker_id=caller.user_id, blocked_id=user_id
        )
    )


async def list_blocked_members(uow: UnitOfWork, caller: Caller, query: PageQuery) -> Page[Person]:
    rows, next_cursor = await BLOCKED_MEMBER_PAGES.fetch_page(
        uow.session, query, **get_caller_parameters(caller)
    )
    return Page(items=[build_person(caller, row) for row in rows], next_cursor=next_cursor)
