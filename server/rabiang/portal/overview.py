"""The whole Portal in one response, for a member and for the admin."""

from collections.abc import Collection
from datetime import date, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Row, Text, Uuid, and_, false, func, literal, select, true

from rabiang.core.clock import get_local_date
from rabiang.core.errors import NotFoundError
from rabiang.core.unit_of_work import UnitOfWork
from rabiang.files.schemas import FileRef
from rabiang.files.service import load_file_refs
from rabiang.organisations.caller import Caller
from rabiang.organisations.models import Role
from rabiang.portal import audience
from rabiang.portal.addresses import format_host
from rabiang.portal.models import (
    BrokenLinkReport,
    PortalItem,
    PortalItemUsage,
    PortalOpenCount,
    PortalSection,
)
from rabiang.portal.schemas import (
    ManagedPortal,
    ManagedPortalItem,
    PortalAudience,
    PortalEntry,
    PortalItemStatus,
    PortalOverview,
    PortalSectionSummary,
    PortalViewerQuery,
)
from rabiang.schools.models import Homeroom

NEW_ITEM_PERIOD = timedelta(days=7)
RECENT_OPEN_PERIOD = timedelta(days=30)

ItemRow = Row[*tuple[Any, ...]]


async def list_sections(uow: UnitOfWork, caller: Caller) -> list[PortalSectionSummary]:
    rows = await uow.session.execute(
        select(PortalSection.id, PortalSection.title)
        .where(PortalSection.org_id == caller.org_id, PortalSection.deleted_at.is_(None))
        .order_by(PortalSection.position, PortalSection.id)
    )
    return [PortalSectionSummary.model_validate(row) for row in rows]


def build_content_fields(
    caller: Caller, row: ItemRow, section_ids: Collection[UUID], files: dict[UUID, FileRef]
) -> dict[str, Any]:
    """Return the row's columns, with the fields of `PortalItemContent` that are derived."""
    media_file = files.get(row.media_file_id)
    thumbnail_url = media_file.thumbnail_url if media_file else None
    if row.image_file_id:
        thumbnail_url = caller.build_file_url(row.image_file_id, thumbnail=True)
    return {
        **row._asdict(),
        "section_id": row.section_id if row.section_id in section_ids else None,
        "host": format_host(row.url) if row.url else None,
        "media_file": media_file,
        "thumbnail_url": thumbnail_url,
    }


def is_new_item(caller: Caller, row: ItemRow, today: date) -> bool:
    shown_since = max(get_local_date(row.created_at, caller.time_zone), row.show_from or date.min)
    return row.last_opened_at is None and today - shown_since < NEW_ITEM_PERIOD


async def build_overview(
    uow: UnitOfWork,
    caller: Caller,
    audience_filter: ColumnElement[bool],
    usage_filter: ColumnElement[bool],
) -> PortalOverview:
    today = audience.get_today(uow, caller)
    sections = await list_sections(uow, caller)
    result = await uow.session.execute(
        select(PortalItem.__table__, PortalItemUsage.favourited_at, PortalItemUsage.last_opened_at)
        .outerjoin(PortalItemUsage, and_(PortalItemUsage.item_id == PortalItem.id, usage_filter))
        .where(
            PortalItem.org_id == caller.org_id,
            audience.build_schedule_filter(today),
            audience_filter,
        )
        .order_by(PortalItem.position, PortalItem.id)
    )
    rows = result.all()
    files = await load_file_refs(uow, caller, filter(None, (row.media_file_id for row in rows)))
    section_ids = {section.id for section in sections}
    items = [
        PortalEntry(
            **build_content_fields(caller, row, section_ids, files),
            is_new=is_new_item(caller, row, today),
        )
        for row in rows
    ]
    # The title of a section is hidden from those who can see none of its items.
    used_section_ids = {item.section_id for item in items}
    used_sections = [section for section in sections if section.id in used_section_ids]
    return PortalOverview(sections=used_sections, items=items)


async def get_own_overview(uow: UnitOfWork, caller: Caller) -> PortalOverview:
    usage_filter = PortalItemUsage.user_id == caller.user_id
    return await build_overview(uow, caller, audience.build_caller_filter(caller), usage_filter)


async def get_viewer_overview(
    uow: UnitOfWork, caller: Caller, viewer: PortalViewerQuery
) -> PortalOverview:
    level = viewer.level
    if viewer.homeroom_id:
        homeroom = await uow.session.get(Homeroom, viewer.homeroom_id)
        if homeroom is None or homeroom.org_id != caller.org_id:
            raise NotFoundError(f"homeroom_id={viewer.homeroom_id} not found")
        level = homeroom.level
    audience_filter = audience.build_audience_filter(
        literal(viewer.role.value), literal(level, Text), literal(viewer.homeroom_id, Uuid)
    )
    is_admin = viewer.role is Role.ADMIN
    return await build_overview(uow, caller, true() if is_admin else audience_filter, false())


def get_item_status(row: ItemRow, today: date) -> PortalItemStatus:
    if row.show_from and today < row.show_from:
        return PortalItemStatus.SCHEDULED
    if row.show_until and today > row.show_until:
        return PortalItemStatus.EXPIRED
    return PortalItemStatus.SHOWN


async def get_managed_portal(uow: UnitOfWork, caller: Caller) -> ManagedPortal:
    today = audience.get_today(uow, caller)
    sections = await list_sections(uow, caller)
    open_count = select(func.coalesce(func.sum(PortalOpenCount.open_count), 0)).where(
        PortalOpenCount.item_id == PortalItem.id
    )
    recent_open_count = open_count.where(PortalOpenCount.day > today - RECENT_OPEN_PERIOD)
    report_count = select(func.count()).where(BrokenLinkReport.item_id == PortalItem.id)
    result = await uow.session.execute(
        select(
            PortalItem.__table__,
            open_count.label("open_count"),
            recent_open_count.label("recent_open_count"),
            report_count.label("report_count"),
        )
        .where(PortalItem.org_id == caller.org_id, PortalItem.deleted_at.is_(None))
        .order_by(PortalItem.position, PortalItem.id)
    )
    rows = result.all()
    file_ids = (file_id for row in rows for file_id in (row.media_file_id, row.image_file_id))
    files = await load_file_refs(uow, caller, filter(None, file_ids))
    section_ids = {section.id for section in sections}
    items = [
        ManagedPortalItem(
            **build_content_fields(caller, row, section_ids, files),
            image_file=files.get(row.image_file_id),
            audience=PortalAudience(
                roles=row.audience_roles,
                levels=row.audience_levels,
                homeroom_ids=row.audience_homeroom_ids,
            ),
            status=get_item_status(row, today),
            has_pending_notification=row.notify_at is not None,
        )
        for row in rows
    ]
    return ManagedPortal(sections=sections, items=items)
