from uuid import UUID

from sqlalchemy import bindparam
from sqlalchemy.dialects.postgresql import insert

from rabiang.core.pagination import Page, PagedStatement, PageQuery
from rabiang.core.unit_of_work import UnitOfWork
from rabiang.discover.access import (
    HIDDEN_AUTHOR_IDS,
    build_post_fields,
    get_reader_parameters,
    get_visible_thread,
    require_posting_allowed,
    select_posts,
)
from rabiang.discover.models import ThreadComment
from rabiang.discover.schemas import DiscoverCommentCreate, DiscoverPost
from rabiang.notifications.delivery import NotificationContent, notify_members
from rabiang.notifications.models import NotificationCategory
from rabiang.notifications.quotes import Quote
from rabiang.organisations.caller import Caller

COMMENT_PAGES = PagedStatement(
    select_posts(ThreadComment).where(
        ThreadComment.thread_id == bindparam("thread_id"),
        ThreadComment.author_id.not_in(HIDDEN_AUTHOR_IDS),
    ),
    [ThreadComment.created_at, ThreadComment.id],
)


async def list_comments(
    uow: UnitOfWork, caller: Caller, thread_id: UUID, query: PageQuery
) -> Page[DiscoverPost]:
    """Oldest first."""
    await get_visible_thread(uow, caller, thread_id)
    rows, next_cursor = await COMMENT_PAGES.fetch_page(
        uow.session, query, **get_reader_parameters(caller, thread_id=thread_id)
    )
    comments = [DiscoverPost(**build_post_fields(caller, row, is_editable=False)) for row in rows]
    return Page(items=comments, next_cursor=next_cursor)


async def create_comment(
    uow: UnitOfWork, caller: Caller, thread_id: UUID, request: DiscoverCommentCreate
) -> None:
    thread = await get_visible_thread(uow, caller, thread_id)
    await require_posting_allowed(uow, caller)
    inserted_id = await uow.session.scalar(
        insert(ThreadComment)
        .values(**dict(request), thread_id=thread_id, author_id=caller.user_id, created_at=uow.now)
        .on_conflict_do_nothing()
        .returning(ThreadComment.id)
    )
    if inserted_id and thread.author_id != caller.user_id:
        content = NotificationContent(
            category=NotificationCategory.DISCOVER,
            title_th=f"{caller.display_name} แสดงความคิดเห็นในโพสต์ของคุณ",
            title_en=f"{caller.display_name} commented on your post",
            body=Quote(ThreadComment, request.id, request.text),
            path=f"discover/threads/{thread_id}",
        )
        await notify_members(uow, caller.org_id, [thread.author_id], content)
