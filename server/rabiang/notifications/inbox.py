from uuid import UUID

from sqlalchemy import ColumnElement, and_, func, select, update

from rabiang.core.pagination import Page, PageQuery, fetch_page
from rabiang.core.unit_of_work import UnitOfWork
from rabiang.notifications.models import Notification
from rabiang.notifications.quotes import load_excerpts
from rabiang.notifications.schemas import InboxItem
from rabiang.organisations.caller import Caller


def build_inbox_filter(caller: Caller) -> ColumnElement[bool]:
    return and_(Notification.user_id == caller.user_id, Notification.org_id == caller.org_id)


def build_inbox_item(notification: Notification, excerpts: dict[UUID, str]) -> InboxItem:
    item = InboxItem.model_validate(notification)
    if notification.quoted_id:
        item.body = excerpts.get(notification.quoted_id, "")
    return item


async def list_notifications(uow: UnitOfWork, caller: Caller, query: PageQuery) -> Page[InboxItem]:
    statement = select(Notification).where(build_inbox_filter(caller))
    sort_key = [Notification.created_at, Notification.id]
    rows, next_cursor = await fetch_page(uow.session, statement, query, sort_key, descending=True)
    notifications = [row.Notification for row in rows]
    excerpts = await load_excerpts(uow, notifications)
    items = [build_inbox_item(notification, excerpts) for notification in notifications]
    return Page(items=items, next_cursor=next_cursor)


async def count_unread(uow: UnitOfWork, caller: Caller) -> int:
    result = await uow.session.execute(
        select(func.count()).where(build_inbox_filter(caller), Notification.read_at.is_(None))
    )
    return result.scalar_one()


async def mark_read(uow: UnitOfWork, caller: Caller, notification_id: UUID | None) -> None:
    """A null `notification_id` marks the whole inbox."""
    statement = update(Notification).where(
        build_inbox_filter(caller), Notification.read_at.is_(None)
    )
    if notification_id:
        statement = statement.where(Notification.id == notification_id)
    await uow.session.execute(statement.values(read_at=uow.now))
