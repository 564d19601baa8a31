"""Comments under an announcement, which the whole class reads."""

from typing import Any
from uuid import UUID

from sqlalchemy import select

from rabiang.accounts.models import User
from rabiang.classes.access import ClassAccess
from rabiang.classes.announcements import get_announcement_path, get_visible_announcement
from rabiang.classes.models import AnnouncementComment
from rabiang.classes.schemas import ClassComment, ClassCommentCreate
from rabiang.core.errors import NotFoundError
from rabiang.core.pagination import Page, PageQuery, fetch_page
from rabiang.core.unit_of_work import UnitOfWork
from rabiang.notifications.delivery import NotificationContent, notify_members
from rabiang.notifications.models import NotificationCategory
from rabiang.notifications.quotes import Quote
from rabiang.organisations.caller import Caller
from rabiang.organisations.people import PERSON_COLUMNS, build_person


def can_delete_comment(caller: Caller, access: ClassAccess, author_id: UUID) -> bool:
    is_archived = access.school_class.archived_at is not None
    return not is_archived and (access.is_teacher or author_id == caller.user_id)


def build_class_comment(caller: Caller, access: ClassAccess, row: Any) -> ClassComment:
    """`row` has `id`, `text`, `created_at` and `PERSON_COLUMNS`."""
    return ClassComment(
        id=row.id,
        author=build_person(caller, row),
        text=row.text,
        created_at=row.created_at,
        can_delete=can_delete_comment(caller, access, row.person_id),
    )


async def list_comments(
    uow: UnitOfWork, caller: Caller, announcement_id: UUID, query: PageQuery
) -> Page[ClassComment]:
    _, access = await get_visible_announcement(uow, caller, announcement_id)
    sort_key = [AnnouncementComment.created_at, AnnouncementComment.id]
    statement = (
        select(*sort_key, AnnouncementComment.text, *PERSON_COLUMNS)
        .join(User, User.id == AnnouncementComment.author_id)
        .where(AnnouncementComment.announcement_id == announcement_id)
    )
    rows, next_cursor = await fetch_page(uow.session, statement, query, sort_key)
    comments = [build_class_comment(caller, access, row) for row in rows]
    return Page(items=comments, next_cursor=next_cursor)


async def create_comment(
    uow: UnitOfWork, caller: Caller, announcement_id: UUID, request: ClassCommentCreate
) -> None:
    announcement, access = await get_visible_announcement(uow, caller, announcement_id)
    access.require_unarchived()
    if await uow.session.get(AnnouncementComment, request.id):
        return
    uow.session.add(
        AnnouncementComment(
            **dict(request),
            announcement_id=announcement_id,
            author_id=caller.user_id,
            created_at=uow.now,
        )
    )
    if announcement.author_id != caller.user_id:
        content = NotificationContent(
            category=NotificationCategory.CLASSES,
            title_th=f"{caller.display_name} แสดงความคิดเห็นในประกาศของคุณ",
            title_en=f"{caller.display_name} commented on your announcement",
            body=Quote(AnnouncementComment, request.id, request.text),
            path=get_announcement_path(announcement_id),
        )
        await notify_members(uow, caller.org_id, [announcement.author_id], content)


async def delete_comment(
    uow: UnitOfWork, caller: Caller, announcement_id: UUID, comment_id: UUID
) -> None:
    _, access = await get_visible_announcement(uow, caller, announcement_id)
    access.require_unarchived()
    comment = await uow.session.get(AnnouncementComment, comment_id)
    if (
        comment is None
        or comment.announcement_id != announcement_id
        or not can_delete_comment(caller, access, comment.author_id)
    ):
        raise NotFoundError(f"comment_id={comment_id} not found")
    await uow.session.delete(comment)
