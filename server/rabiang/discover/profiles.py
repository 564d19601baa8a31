from uuid import UUID

from sqlalchemy import bindparam, delete, exists, func, select
from sqlalchemy.dialects.postgresql import insert

from rabiang.accounts.models import User
from rabiang.core.errors import ConflictError, NotFoundError
from rabiang.core.unit_of_work import UnitOfWork
from rabiang.discover.access import IS_VISIBLE_THREAD, get_reader_parameters
from rabiang.discover.errors import DiscoverErrorCode
from rabiang.discover.models import Follow, Thread
from rabiang.discover.schemas import DiscoverProfile, DiscoverProfileAction
from rabiang.moderation.blocks import can_block_role, has_caller_blocked, require_unblocked
from rabiang.moderation.student_settings import can_students_chat
from rabiang.organisations.bound_caller import BoundCaller
from rabiang.organisations.caller import Caller
from rabiang.organisations.models import Membership, MembershipStatus, Role
from rabiang.organisations.people import PERSON_COLUMNS, build_person, require_active_members

COUNT_FOLLOWS = select(func.count()).where(Follow.org_id == BoundCaller.org_id)
SELECT_PROFILE = (
    select(
        *PERSON_COLUMNS,
        Membership.role,
        select(func.count())
        .where(Thread.author_id == User.id, IS_VISIBLE_THREAD)
        .label("thread_count"),
        COUNT_FOLLOWS.where(Follow.followee_id == User.id).label("follower_count"),
        COUNT_FOLLOWS.where(Follow.follower_id == User.id).label("following_count"),
        exists()
        .where(
            Follow.org_id == BoundCaller.org_id,
            Follow.follower_id == BoundCaller.user_id,
            Follow.followee_id == User.id,
        )
        .label("is_followed"),
    )
    .join_from(User, Membership, Membership.user_id == User.id)
    .where(
        User.id == bindparam("user_id"),
        Membership.org_id == BoundCaller.org_id,
        Membership.status == MembershipStatus.ACTIVE,
    )
)


async def list_profile_actions(
    uow: UnitOfWork, caller: Caller, user_id: UUID, role: Role, *, is_followed: bool
) -> list[DiscoverProfileAction]:
    if user_id == caller.user_id:
        return []
    if await has_caller_blocked(uow, caller, user_id):
        return [DiscoverProfileAction.UNBLOCK]
    actions = [DiscoverProfileAction.UNFOLLOW if is_followed else DiscoverProfileAction.FOLLOW]
    are_both_students = caller.role is Role.STUDENT and role is Role.STUDENT
    user_ids = [caller.user_id, user_id]
    if not are_both_students or await can_students_chat(uow, caller.org_id, user_ids):
        actions.append(DiscoverProfileAction.MESSAGE)
    return [*actions, DiscoverProfileAction.BLOCK] if can_block_role(caller, role) else actions


async def get_profile(uow: UnitOfWork, caller: Caller, user_id: UUID) -> DiscoverProfile:
    result = await uow.session.execute(
        SELECT_PROFILE, get_reader_parameters(caller, user_id=user_id)
    )
    row = result.one_or_none()
    if row is None:
        raise NotFoundError(f"user_id={user_id} not found")
    return DiscoverProfile(
        **dict(build_person(caller, row)),
        role=row.role,
        thread_count=row.thread_count,
        follower_count=row.follower_count,
        following_count=row.following_count,
        allowed_actions=await list_profile_actions(
            uow, caller, user_id, row.role, is_followed=row.is_followed
        ),
    )


async def follow_member(uow: UnitOfWork, caller: Caller, user_id: UUID) -> None:
    if user_id == caller.user_id:
        raise ConflictError(DiscoverErrorCode.CANNOT_FOLLOW_SELF, "user_id is the caller's")
    await require_active_members(uow, caller.org_id, [user_id])
    await require_unblocked(uow, caller, [user_id])
    await uow.session.execute(
        insert(Follow)
        .values(org_id=caller.org_id, follower_id=caller.user_id, followee_id=user_id)
        .on_conflict_do_nothing()
    )


async def unfollow_member(uow: UnitOfWork, caller: Caller, user_id: UUID) -> None:
    await uow.session.execute(
        delete(Follow).filter_by(
            org_id=caller.org_id, follower_id=caller.user_id, followee_id=user_id
        )
    )
