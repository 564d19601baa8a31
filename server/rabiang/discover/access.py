from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Row, Select, SQLColumnExpression, and_, select

from rabiang.accounts.models import User
from rabiang.core.errors import ConflictError, NotFoundError
from rabiang.core.unit_of_work import UnitOfWork
from rabiang.discover.errors import DiscoverErrorCode
from rabiang.discover.models import Thread, ThreadComment
from rabiang.discover.schemas import DiscoverPost, DiscoverPostAction
from rabiang.moderation.blocks import can_block_role, select_blocked_ids, select_ids_blocked_by
from rabiang.moderation.student_settings import can_caller_post
from rabiang.organisations.caller import Caller
from rabiang.organisations.models import Membership
from rabiang.organisations.people import PERSON_COLUMNS, build_person
from rabiang.organisations.permissions import Permission
from rabiang.organisations.schemas import Member


def build_visible_author_filter(
    caller: Caller, author_id: SQLColumnExpression[UUID]
) -> ColumnElement[bool]:
    """Blocks hide posts in both directions, but nobody can hide their posts from a moderator."""
    if caller.has_permission(Permission.MODERATE):
        return author_id.not_in(select_ids_blocked_by(caller))
    return author_id.not_in(select_blocked_ids(caller))


def build_visible_thread_filter(caller: Caller) -> ColumnElement[bool]:
    return and_(
        Thread.org_id == caller.org_id, build_visible_author_filter(caller, Thread.author_id)
    )


async def get_visible_thread(uow: UnitOfWork, caller: Caller, thread_id: UUID) -> Thread:
    thread = await uow.session.scalar(
        select(Thread).where(Thread.id == thread_id, build_visible_thread_filter(caller))
    )
    if thread is None:
        raise NotFoundError(f"thread_id={thread_id} not found")
    return thread


async def get_visible_comment(uow: UnitOfWork, caller: Caller, comment_id: UUID) -> ThreadComment:
    comment = await uow.session.scalar(
        select(ThreadComment)
        .join(Thread, Thread.id == ThreadComment.thread_id)
        .where(ThreadComment.id == comment_id, build_visible_thread_filter(caller))
    )
    if comment is None:
        raise NotFoundError(f"comment_id={comment_id} not found")
    return comment


async def require_posting_allowed(uow: UnitOfWork, caller: Caller) -> None:
    if not await can_caller_post(uow, caller):
        raise ConflictError(
            DiscoverErrorCode.STUDENT_POSTS_DISABLED, "the school turned off students' posts"
        )


def can_delete_post(caller: Caller, post: Thread | ThreadComment) -> bool:
    return post.author_id == caller.user_id or caller.has_permission(Permission.MODERATE)


def select_posts(
    caller: Caller, model: type[Thread] | type[ThreadComment]
) -> Select[*tuple[Any, ...]]:
    """`model` with the columns of its author that `build_post` reads."""
    return (
        select(model, *PERSON_COLUMNS, Membership.role)
        .join(User, User.id == model.author_id)
        .join(Membership, and_(Membership.user_id == User.id, Membership.org_id == caller.org_id))
    )


def build_post(caller: Caller, row: Row[*tuple[Any, ...]]) -> DiscoverPost:
    post: Thread | ThreadComment = row[0]
    is_own = post.author_id == caller.user_id
    is_allowed_by_action = {
        DiscoverPostAction.EDIT: is_own and isinstance(post, Thread),
        DiscoverPostAction.DELETE: can_delete_post(caller, post),
        DiscoverPostAction.REPORT: not is_own,
        DiscoverPostAction.BLOCK: not is_own and can_block_role(caller, row.role),
    }
    return DiscoverPost(
        id=post.id,
        author=Member(**dict(build_person(caller, row)), role=row.role),
        text=post.text,
        created_at=post.created_at,
        allowed_actions=[
            action for action, is_allowed in is_allowed_by_action.items() if is_allowed
        ],
    )
