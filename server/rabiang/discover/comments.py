from uuid import UUID

from sqlalchemy.dialects.postgresql import insert

from rabiang.core.pagination import Page, PageQuery, fetch_page
from rabiang.core.unit_of_work import UnitOfWork
from rabiang.discover.access import (
    build_post,
    build_visible_author_filter,
    get_visible_thread,
    require_posting_allowed,
    select_posts,
)
from rabiang.discover.models import ThreadComment
from rabiang.discover.schemas import DiscoverCommentCreate, DiscoverPost
from rabiang.notifications.delivery import NotificationContent, notify_members
from rabiang.notifications.models import NotificationCategory
from rabiang.organisations.caller import Caller

NOTIFICATION_BODY_LENGTH = 120


async def list_comments(
    uow: UnitOfWork, caller: Caller, thread_id: UUID, query: PageQuery
) -> Page[DiscoverPost]:
    """Oldest first."""
    await get_visible_thread(uow, caller, thread_id)
    statement = select_posts(caller, ThreadComment).where(
        ThreadComment.thread_id == thread_id,
        build_visible_author_filter(caller, ThreadComment.author_id),
    )
    sort_key = [ThreadComment.created_at, ThreadComment.id]
    rows, next_cursor = await fetch_page(uow.session, statement, query, sort_key)
    return Page(items=[build_post(caller, row) for row in rows], next_cursor=next_cursor)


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
            body=request.text[:NOTIFICATION_BODY_LENGTH],
            path=f"discover/threads/{thread_id}",
        )
        await notify_members(uow, caller.org_id, [thread.author_id], content)
