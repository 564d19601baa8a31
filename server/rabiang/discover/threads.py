from typing import Any
from uuid import UUID

from sqlalchemy import Row, Select, delete, exists, func, or_, select
from sqlalchemy.dialects.postgresql import insert

from rabiang.core.errors import InvalidInputError, NotFoundError
from rabiang.core.pagination import Page, fetch_page
from rabiang.core.unit_of_work import UnitOfWork
from rabiang.discover.access import (
    build_post,
    build_visible_author_filter,
    build_visible_thread_filter,
    get_visible_thread,
    require_posting_allowed,
    select_posts,
)
from rabiang.discover.errors import DiscoverErrorCode
from rabiang.discover.models import Follow, Thread, ThreadComment, ThreadLike
from rabiang.discover.schemas import (
    DiscoverThread,
    DiscoverThreadCreate,
    DiscoverThreadQuery,
    DiscoverThreadSave,
)
from rabiang.files.service import load_file_refs, pick_file_refs, require_attachable_files
from rabiang.organisations.caller import Caller


def select_threads(caller: Caller) -> Select[*tuple[Any, ...]]:
    is_like_of_thread = ThreadLike.thread_id == Thread.id
    comment_count = select(func.count()).where(
        ThreadComment.thread_id == Thread.id,
        build_visible_author_filter(caller, ThreadComment.author_id),
    )
    return (
        select_posts(caller, Thread)
        .add_columns(
            select(func.count()).where(is_like_of_thread).label("like_count"),
            comment_count.label("comment_count"),
            exists()
            .where(is_like_of_thread, ThreadLike.user_id == caller.user_id)
            .label("is_liked"),
        )
        .where(build_visible_thread_filter(caller))
    )


async def build_threads(
    uow: UnitOfWork, caller: Caller, rows: list[Row[*tuple[Any, ...]]]
) -> list[DiscoverThread]:
    image_ids = [image_id for row in rows for image_id in row.Thread.image_ids]
    file_refs = await load_file_refs(uow, caller, image_ids)
    return [
        DiscoverThread(
            **dict(build_post(caller, row)),
            images=pick_file_refs(file_refs, row.Thread.image_ids),
            like_count=row.like_count,
            comment_count=row.comment_count,
            is_liked=row.is_liked,
        )
        for row in rows
    ]


async def list_threads(
    uow: UnitOfWork, caller: Caller, query: DiscoverThreadQuery
) -> Page[DiscoverThread]:
    """Newest first. The Following feed includes the caller's own threads."""
    statement = select_threads(caller)
    if query.author_id:
        statement = statement.where(Thread.author_id == query.author_id)
    if query.is_following_only:
        followee_ids = select(Follow.followee_id).filter_by(
            org_id=caller.org_id, follower_id=caller.user_id
        )
        statement = statement.where(
            or_(Thread.author_id.in_(followee_ids), Thread.author_id == caller.user_id)
        )
    sort_key = [Thread.created_at, Thread.id]
    rows, next_cursor = await fetch_page(uow.session, statement, query, sort_key, descending=True)
    return Page(items=await build_threads(uow, caller, list(rows)), next_cursor=next_cursor)


async def get_thread(uow: UnitOfWork, caller: Caller, thread_id: UUID) -> DiscoverThread:
    rows = await uow.session.execute(select_threads(caller).where(Thread.id == thread_id))
    if threads := await build_threads(uow, caller, list(rows)):
        return threads[0]
    raise NotFoundError(f"thread_id={thread_id} not found")


async def validate_thread(uow: UnitOfWork, caller: Caller, request: DiscoverThreadSave) -> None:
    await require_posting_allowed(uow, caller)
    if not request.text and not request.image_ids:
        raise InvalidInputError(
            DiscoverErrorCode.THREAD_EMPTY, "text or image_ids is required", field="text"
        )
    await require_attachable_files(uow, caller, request.image_ids)
    file_refs = await load_file_refs(uow, caller, request.image_ids)
    if sum(file.thumbnail_url is not None for file in file_refs.values()) != len(request.image_ids):
        raise InvalidInputError(
            DiscoverErrorCode.THREAD_IMAGE_INVALID,
            "image_ids must name distinct images",
            field="imageIds",
        )


async def create_thread(uow: UnitOfWork, caller: Caller, request: DiscoverThreadCreate) -> None:
    await validate_thread(uow, caller, request)
    await uow.session.execute(
        insert(Thread)
        .values(**dict(request), org_id=caller.org_id, author_id=caller.user_id, created_at=uow.now)
        .on_conflict_do_nothing()
    )


async def update_thread(
    uow: UnitOfWork, caller: Caller, thread_id: UUID, request: DiscoverThreadSave
) -> None:
    thread = await get_visible_thread(uow, caller, thread_id)
    if thread.author_id != caller.user_id:
        raise NotFoundError(f"thread_id={thread_id} is not the caller's")
    await validate_thread(uow, caller, request)
    thread.text = request.text
    thread.image_ids = request.image_ids


async def set_liked(uow: UnitOfWork, caller: Caller, thread_id: UUID, *, is_liked: bool) -> None:
    await get_visible_thread(uow, caller, thread_id)
    key = {"thread_id": thread_id, "user_id": caller.user_id}
    if is_liked:
        await uow.session.execute(insert(ThreadLike).values(key).on_conflict_do_nothing())
    else:
        await uow.session.execute(delete(ThreadLike).filter_by(**key))
