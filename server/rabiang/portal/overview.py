"""The whole Portal in one response, for a member and for the admin."""

from collections.abc import Collection
from datetime import date, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Text, Uuid, and_, false, func, literal, select, true

from rabiang.core.clock import get_day_bounds
from rabiang.core.errors import NotFoundError
from rabiang.core.pagination import AnySelect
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
    PortalItemContent,
    PortalItemStatus,
    PortalOverview,
    PortalSectionSummary,
    PortalViewerQuery,
)
from rabiang.schools.models import Homeroom

NEW_ITEM_PERIOD = timedelta(days=7)
RECENT_OPEN_PERIOD = timedelta(days=30)

CONTENT_COLUMNS = [
    *(column for column in PortalItem.__table__.c if column.name in PortalItemContent.model_fields),
    PortalItem.media_file_id,
    PortalItem.image_file_id,
]

ItemFields = dict[str, Any]


async def list_sections(uow: UnitOfWork, caller: Caller) -> list[PortalSectionSummary]:
    rows = await uow.session.execute(
        select(PortalSection.id, PortalSection.title)
        .where(PortalSection.org_id == caller.org_id, PortalSection.deleted_at.is_(None))
        .order_by(PortalSection.position, PortalSection.id)
    )
    return [PortalSectionSummary.model_validate(row) for row in rows]


async def fetch_item_fields(uow: UnitOfWork, statement: AnySelect) -> list[ItemFields]:
    result = await uow.session.execute(statement.order_by(PortalItem.position, PortalItem.id))
    names = list(result.keys())
    return [dict(zip(names, row, strict=True)) for row in result.all()]


def derive_content_fields(
    caller: Caller, fields: ItemFields, section_ids: Collection[UUID], files: dict[UUID, FileRef]
) -> ItemFields:
    """Return the fields of `PortalItemContent` that are not columns."""
    media_file = files.get(fields["media_file_id"])
    thumbnail_url = media_file.thumbnail_url if media_file else None
    if fields["image_file_id"]:
        thumbnail_url = caller.build_file_url(fields["image_file_id"], thumbnail=True)
    return {
        "section_id": fields["section_id"] if fields["section_id"] in section_ids else None,
        "host": format_host(fields["url"]) if fields["url"] else None,
        "media_file": media_file,
        "thumbnail_url": thumbnail_url,
    }


def build_new_item_filter(caller: Caller, today: date) -> ColumnElement[bool]:
    """Unopened, and created or first shown within `NEW_ITEM_PERIOD`."""
    last_old_day = today - NEW_ITEM_PERIOD
    return and_(
        PortalItemUsage.last_opened_at.is_(None),
        (PortalItem.created_at >= get_day_bounds(last_old_day, caller.time_zone)[1])
        | func.coalesce(PortalItem.show_from > last_old_day, False),
    )


async def build_overview(
    uow: UnitOfWork,
    caller: Caller,
    audience_filter: ColumnElement[bool],
    usage_filter: ColumnElement[bool],
) -> PortalOverview:
    today = audience.get_today(uow, caller)
    sections = await list_sections(uow, caller)
    rows = await fetch_item_fields(
        uow,
        select(
            *CONTENT_COLUMNS,
            PortalItemUsage.favourited_at,
            PortalItemUsage.last_opened_at,
            build_new_item_filter(caller, today).label("is_new"),
        )
        .outerjoin(PortalItemUsage, and_(PortalItemUsage.item_id == PortalItem.id, usage_filter))
        .where(
            PortalItem.org_id == caller.org_id,
            audience.build_schedule_filter(today),
            audience_filter,
        ),
    )
    files = await load_file_refs(uow, caller, filter(None, (row["media_file_id"] for row in rows)))
    section_ids = {section.id for section in sections}
    items = [
        PortalEntry.model_validate(row | derive_content_fields(caller, row, section_ids, files))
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


def get_item_status(fields: ItemFields, today: date) -> PortalItemStatus:
    if fields["show_from"] and today < fields["show_from"]:
        return PortalItemStatus.SCHEDULED
    if fields["show_until"] and today > fields["show_until"]:
        return PortalItemStatus.EXPIRED
    return PortalItemStatus.SHOWN


async def get_managed_portal(uow: UnitOfWork, caller: Caller) -> ManagedPortal:
    today = audience.get_today(uow, caller)
    sections = await list_sections(uow, caller)
    total = func.sum(PortalOpenCount.open_count)
    is_recent = PortalOpenCount.day > today - RECENT_OPEN_PERIOD
    is_managed = and_(PortalItem.org_id == caller.org_id, PortalItem.deleted_at.is_(None))
    sums = (
        select(
            PortalOpenCount.item_id, total.label("total"), total.filter(is_recent).label("recent")
        )
        .join(PortalItem)
        .where(is_managed)
        .group_by(PortalOpenCount.item_id)
        .cte()
        .prefix_with("MATERIALIZED")
    )
    report_count = select(func.count()).where(BrokenLinkReport.item_id == PortalItem.id)
    rows = await fetch_item_fields(
        uow,
        select(
            PortalItem.__table__,
            func.coalesce(sums.c.total, 0).label("open_count"),
            func.coalesce(sums.c.recent, 0).label("recent_open_count"),
            report_count.label("report_count"),
        )
        .outerjoin_from(PortalItem, sums, sums.c.item_id == PortalItem.id)
        .where(is_managed),
    )
    file_ids = (row[name] for row in rows for name in ("media_file_id", "image_file_id"))
    files = await load_file_refs(uow, caller, filter(None, file_ids))
    section_ids = {section.id for section in sections}
    items = [
        ManagedPortalItem(
            **(row | derive_content_fields(caller, row, section_ids, files)),
            image_file=files.get(row["image_file_id"]),
            audience=PortalAudience(
                roles=row["audience_roles"],
                levels=row["audience_levels"],
                homeroom_ids=row["audience_homeroom_ids"],
            ),
            status=get_item_status(row, today),
            has_pending_notification=row["notify_at"] is not None,
        )
        for row in rows
    ]
    return ManagedPortal(sections=sections, items=items)
