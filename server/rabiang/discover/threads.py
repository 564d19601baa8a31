from collections.abc import Sequence
from functools import cache
from uuid import UUID

from sqlalchemy import any_, bindparam, delete, exists, func, select, union_all
from sqlalchemy.dialects.postgresql import insert

from rabiang.core.errors import InvalidInputError, NotFoundError
from rabiang.core.pagination import AnyRow, Page, PagedStatement
from rabiang.core.unit_of_work import UnitOfWork
from rabiang.discover.access import (
    HIDDEN_AUTHOR_IDS,
    IS_VISIBLE_THREAD,
    build_post_fields,
    get_reader_parameters,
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
from rabiang.organisations.bound_caller import BoundCaller
from rabiang.organisations.caller import Caller

IS_LIKE_OF_THREAD = ThreadLike.thread_id == Thread.id
SELECT_THREADS = (
    select_posts(Thread)
    .add_columns(
        Thread.image_ids,
        select(func.count()).where(IS_LIKE_OF_THREAD).label("like_count"),
        select(func.count())
        .where(
            ThreadComment.thread_id == Thread.id, ThreadComment.author_id.not_in(HIDDEN_AUTHOR_IDS)
        )
        .label("comment_count"),
        exists()
        .where(IS_LIKE_OF_THREAD, ThreadLike.user_id == BoundCaller.user_id)
        .label("is_liked"),
    )
    .where(IS_VISIBLE_THREAD)
)
SELECT_THREAD = SELECT_THREADS.where(Thread.id == bindparam("thread_id"))
FOLLOWED_AUTHOR_IDS = union_all(
    select(Follow.followee_id).filter_by(
        org_id=BoundCaller.org_id, follower_id=BoundCaller.user_id
    ),
    select(BoundCaller.user_id),
)


@cache
def build_feed_pages(*, has_author: bool, is_following_only: bool) -> PagedStatement:
    statement = SELECT_THREADS
    if has_author:
        statement = statement.where(Thread.author_id == bindparam("author_id"))
    if is_following_only:
        # As an array, so that the author index is used and other people's threads are not read.
        author_ids = func.array(FOLLOWED_AUTHOR_IDS.scalar_subquery())
        statement = statement.where(Thread.author_id == any_(author_ids))
    return PagedStatement(statement, [Thread.created_at, Thread.id], descending=True)


async def build_threads(
    uow: UnitOfWork, caller: Caller, rows: Sequence[AnyRow]
) -> list[DiscoverThread]:
    image_ids = [image_id for row in rows for image_id in row.image_ids]
    file_refs = await load_file_refs(uow, caller, image_ids)
    return [
        DiscoverThread(
            **build_post_fields(caller, row, is_editable=True),
            images=pick_file_refs(file_refs, row.image_ids),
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
    pages = build_feed_pages(
        has_author=query.author_id is not None, is_following_only=query.is_following_only
    )
    rows, next_cursor = await pages.fetch_page(
        uow.session, query, **get_reader_parameters(caller, author_id=query.author_id)
    )
    return Page(items=await build_threads(uow, caller, rows), next_cursor=next_cursor)


async def get_thread(uow: UnitOfWork, caller: Caller, thread_id: UUID) -> DiscoverThread:
    parameters = get_reader_parameters(caller, thread_id=thread_id)
    rows = (await uow.session.execute(SELECT_THREAD, parameters)).all()
    if threads := await build_threads(uow, caller, rows):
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
