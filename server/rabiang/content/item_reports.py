"""Readers' reports about an item, which go to its publisher's editors."""

from uuid import UUID

from limits import RateLimitItemPerHour
from sqlalchemy import func, select, update
from sqlalchemy.dialects.postgresql import insert

from rabiang.content.access import get_readable_item
from rabiang.content.models import ContentItem, ContentReport
from rabiang.content.schemas import LessonReportCreate
from rabiang.content.workspace_schemas import ContentReportSummary
from rabiang.core.errors import NotFoundError
from rabiang.core.pagination import Page, PageQuery, fetch_page
from rabiang.core.rate_limits import consume_rate_limit
from rabiang.core.unit_of_work import UnitOfWork
from rabiang.notifications.delivery import NotificationContent, notify_members
from rabiang.notifications.models import NotificationCategory
from rabiang.organisations.caller import Caller
from rabiang.organisations.models import Membership
from rabiang.organisations.permissions import PERMISSIONS_BY_ROLE, Permission

REPORT_LIMIT = RateLimitItemPerHour(20)
EDITOR_ROLES = [
    role for role, granted in PERMISSIONS_BY_ROLE.items() if Permission.PUBLISH_CONTENT in granted
]


async def notify_editors(uow: UnitOfWork, item: ContentItem) -> None:
    editor_ids = await uow.session.scalars(
        select(Membership.user_id).where(
            Membership.org_id == item.org_id, Membership.role.in_(EDITOR_ROLES)
        )
    )
    content = NotificationContent(
        category=NotificationCategory.ORGANISATION,
        title_th="มีผู้แจ้งปัญหาบทเรียน",
        title_en="A lesson was reported",
        body=item.title,
        path="content-workspace/reports",
    )
    await notify_members(uow, item.org_id, editor_ids, content)


async def report_item(
    uow: UnitOfWork, caller: Caller, item_id: UUID, request: LessonReportCreate
) -> None:
    """A second report replaces the caller's open one. Only an item's first open report notifies."""
    item = await get_readable_item(uow, caller, item_id)
    await consume_rate_limit(uow.runtime, REPORT_LIMIT, f"lesson-report:{caller.user_id}")
    is_open = ContentReport.resolved_at.is_(None)
    open_count = await uow.session.scalar(
        select(func.count()).where(ContentReport.item_id == item_id, is_open)
    )
    await uow.session.execute(
        insert(ContentReport)
        .values(**dict(request), item_id=item_id, reporter_id=caller.user_id, created_at=uow.now)
        .on_conflict_do_update(
            index_elements=["item_id", "reporter_id"], index_where=is_open, set_=dict(request)
        )
    )
    if not open_count:
        await notify_editors(uow, item)


async def list_open_reports(
    uow: UnitOfWork, caller: Caller, query: PageQuery
) -> Page[ContentReportSummary]:
    caller.require_permission(Permission.PUBLISH_CONTENT)
    statement = (
        select(
            ContentReport.id,
            ContentReport.item_id,
            ContentReport.reason,
            ContentReport.note,
            ContentReport.created_at,
            ContentItem.title.label("item_title"),
        )
        .join(ContentItem, ContentItem.id == ContentReport.item_id)
        .where(ContentItem.org_id == caller.org_id, ContentReport.resolved_at.is_(None))
    )
    sort_key = [ContentReport.created_at, ContentReport.id]
    rows, next_cursor = await fetch_page(uow.session, statement, query, sort_key, descending=True)
    reports = [ContentReportSummary.model_validate(row) for row in rows]
    return Page(items=reports, next_cursor=next_cursor)


async def resolve_report(uow: UnitOfWork, caller: Caller, report_id: UUID) -> None:
    caller.require_permission(Permission.PUBLISH_CONTENT)
    own_item_ids = select(ContentItem.id).where(ContentItem.org_id == caller.org_id)
    resolved_id = await uow.session.scalar(
        update(ContentReport)
        .where(ContentReport.id == report_id, ContentReport.item_id.in_(own_item_ids))
        .values(resolved_at=func.coalesce(ContentReport.resolved_at, uow.now))
        .returning(ContentReport.id)
    )
    if resolved_id is None:
        raise NotFoundError(f"report_id={report_id} not found")
