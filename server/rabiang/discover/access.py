from typing import Any
from uuid import UUID

from sqlalchemy import Boolean, and_, bindparam, select, union_all

from rabiang.accounts.models import User
from rabiang.core.errors import ConflictError, NotFoundError
from rabiang.core.pagination import AnyRow, AnySelect
from rabiang.core.unit_of_work import UnitOfWork
from rabiang.discover.errors import DiscoverErrorCode
from rabiang.discover.models import Thread, ThreadComment
from rabiang.discover.schemas import DiscoverPostAction
from rabiang.moderation.blocks import IDS_BLOCKED_BY_CALLER, IDS_BLOCKING_CALLER, can_block_role
from rabiang.moderation.student_settings import can_caller_post
from rabiang.organisations.bound_caller import BoundCaller, get_caller_parameters
from rabiang.organisations.caller import Caller
from rabiang.organisations.models import Membership
from rabiang.organisations.people import PERSON_COLUMNS, build_person
from rabiang.organisations.permissions import Permission
from rabiang.organisations.schemas import Member

# Blocks hide posts in both directions, but nobody can hide their posts from a moderator.
HIDDEN_AUTHOR_IDS = union_all(
    IDS_BLOCKED_BY_CALLER, IDS_BLOCKING_CALLER.where(~bindparam("is_moderator", type_=Boolean))
)
IS_VISIBLE_THREAD = and_(
    Thread.org_id == BoundCaller.org_id, Thread.author_id.not_in(HIDDEN_AUTHOR_IDS)
)
SELECT_VISIBLE_THREAD = select(Thread).where(Thread.id == bindparam("thread_id"), IS_VISIBLE_THREAD)
SELECT_VISIBLE_COMMENT = (
    select(ThreadComment)
    .join(Thread, Thread.id == ThreadComment.thread_id)
    .where(ThreadComment.id == bindparam("comment_id"), IS_VISIBLE_THREAD)
)


def get_reader_parameters(caller: Caller, **parameters: object) -> dict[str, object]:
    """Add what `HIDDEN_AUTHOR_IDS` and `IS_VISIBLE_THREAD` need to a statement's `parameters`."""
    is_moderator = caller.has_permission(Permission.MODERATE)
    return {**get_caller_parameters(caller), "is_moderator": is_moderator, **parameters}


async def get_visible_thread(uow: UnitOfWork, caller: Caller, thread_id: UUID) -> Thread:
    thread = await uow.session.scalar(
        SELECT_VISIBLE_THREAD, get_reader_parameters(caller, thread_id=thread_id)
    )
    if thread is None:
        raise NotFoundError(f"thread_id={thread_id} not found")
    return thread


async def get_visible_comment(uow: UnitOfWork, caller: Caller, comment_id: UUID) -> ThreadComment:
    comment = await uow.session.scalar(
        SELECT_VISIBLE_COMMENT, get_reader_parameters(caller, comment_id=comment_id)
    )
    if comment is None:
        raise NotFoundError(f"comment_id={comment_id} not found")
    return comment


async def require_posting_allowed(uow: UnitOfWork, caller: Caller) -> None:
    if not await can_caller_post(uow, caller):
        raise ConflictError(
            DiscoverErrorCode.STUDENT_POSTS_DISABLED, "the school turned off students' posts"
        )


def can_delete_post(caller: Caller, author_id: UUID) -> bool:
    return author_id == caller.user_id or caller.has_permission(Permission.MODERATE)


def select_posts(model: type[Thread] | type[ThreadComment]) -> AnySelect:
    """The columns that `build_post_fields` reads."""
    return (
        select(model.id, model.text, model.created_at, *PERSON_COLUMNS, Membership.role)
        .join_from(model, User, User.id == model.author_id)
        .join(
            Membership, and_(Membership.user_id == User.id, Membership.org_id == BoundCaller.org_id)
        )
    )


def build_post_fields(caller: Caller, row: AnyRow, *, is_editable: bool) -> dict[str, Any]:
    """The fields of `DiscoverPost`."""
    is_own = row.person_id == caller.user_id
    is_allowed_by_action = {
        DiscoverPostAction.EDIT: is_own and is_editable,
        DiscoverPostAction.DELETE: can_delete_post(caller, row.person_id),
        DiscoverPostAction.REPORT: not is_own,
        DiscoverPostAction.BLOCK: not is_own and can_block_role(caller, row.role),
    }
    return {
        "id": row.id,
        "author": Member(**vars(build_person(caller, row)), role=row.role),
        "text": row.text,
        "created_at": row.created_at,
        "allowed_actions": [
            action for action, is_allowed in is_allowed_by_action.items() if is_allowed
        ],
    }
