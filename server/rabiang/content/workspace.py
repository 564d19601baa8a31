"""The lists that a publisher's editors work from."""

from typing import Any
from uuid import UUID

from sqlalchemy import Row, Select, exists, func, select, update

from rabiang.content.access import get_editable_item
from rabiang.content.catalogue import build_query_filters
from rabiang.content.models import ContentItem, ContentPublisher, ContentReport, ContentStatus
from rabiang.content.schemas import CatalogueQuery, CatalogueScope
from rabiang.content.summaries import build_lesson_summary, select_lesson_summaries
from rabiang.content.units import build_same_unit_filter
from rabiang.content.workspace_schemas import (
    ContentItemAction,
    ContentItemDetail,
    ContentItemTags,
    ContentUnitName,
    WorkspaceItem,
    WorkspaceOverview,
    WorkspaceQuery,
)
from rabiang.core.pagination import Page, fetch_page
from rabiang.core.unit_of_work import UnitOfWork
from rabiang.files.service import load_file_refs
from rabiang.organisations.caller import Caller
from rabiang.organisations.permissions import Permission
from rabiang.rich_text.service import build_rich_text

MAX_UNIT_NAME_COUNT = 100
ACTIONS_BY_STATUS = {
    ContentStatus.DRAFT: [ContentItemAction.PUBLISH, ContentItemAction.DELETE],
    ContentStatus.PUBLISHED: [ContentItemAction.UNPUBLISH],
    ContentStatus.UNPUBLISHED: [ContentItemAction.PUBLISH],
}


async def build_item_detail(
    uow: UnitOfWork, caller: Caller, item: ContentItem
) -> ContentItemDetail:
    files = await load_file_refs(
        uow, caller, filter(None, [item.video_file_id, item.cover_file_id])
    )
    scope = CatalogueScope(level=item.level, learning_area=item.learning_area)
    return ContentItemDetail(
        **dict(ContentItemTags.model_validate(item)),
        id=item.id,
        kind=item.kind,
        status=item.status,
        revision=item.revision,
        body_markdown=item.body_markdown,
        body=build_rich_text(caller, item.body),
        video=files[item.video_file_id] if item.video_file_id else None,
        cover=files[item.cover_file_id] if item.cover_file_id else None,
        duration_min=item.duration_min,
        question_count=item.question_count,
        unit_names=await list_unit_names(uow, caller, scope),
        allowed_actions=ACTIONS_BY_STATUS[item.status],
    )


def select_workspace_items(caller: Caller) -> Select[*tuple[Any, ...]]:
    caller.require_permission(Permission.PUBLISH_CONTENT)
    return (
        select_lesson_summaries(caller)
        .add_columns(ContentItem.status)
        .where(ContentItem.org_id == caller.org_id)
    )


def build_workspace_item(caller: Caller, row: Row[*tuple[Any, ...]]) -> WorkspaceItem:
    summary = build_lesson_summary(caller, row)
    if row.cover_file_id:
        summary.thumbnail_url = caller.build_file_url(row.cover_file_id, thumbnail=True)
    actions = ACTIONS_BY_STATUS[row.status]
    return WorkspaceItem(**dict(summary), status=row.status, allowed_actions=actions)


async def list_items(uow: UnitOfWork, caller: Caller, query: WorkspaceQuery) -> Page[WorkspaceItem]:
    filters = build_query_filters(CatalogueQuery(search=query.search))
    if query.status:
        filters.append(ContentItem.status == query.status)
    statement = select_workspace_items(caller).where(*filters)
    sort_key = [ContentItem.updated_at, ContentItem.id]
    rows, next_cursor = await fetch_page(uow.session, statement, query, sort_key, descending=True)
    return Page(items=[build_workspace_item(caller, row) for row in rows], next_cursor=next_cursor)


async def get_overview(uow: UnitOfWork, caller: Caller) -> WorkspaceOverview:
    caller.require_permission(Permission.PUBLISH_CONTENT)
    is_own_item = ContentItem.org_id == caller.org_id
    open_report_count = (
        select(func.count())
        .select_from(ContentReport)
        .join(ContentItem, ContentItem.id == ContentReport.item_id)
        .where(is_own_item, ContentReport.resolved_at.is_(None))
        .correlate(None)
    )
    status_counts = [
        func.count().filter(ContentItem.status == status).label(f"{status}_count")
        for status in ContentStatus
    ]
    result = await uow.session.execute(
        select(
            *status_counts,
            open_report_count.label("open_report_count"),
            exists().where(ContentPublisher.org_id == caller.org_id).label("is_approved_publisher"),
        ).where(is_own_item)
    )
    return WorkspaceOverview.model_validate(result.one())


async def list_unit_names(
    uow: UnitOfWork, caller: Caller, scope: CatalogueScope
) -> list[ContentUnitName]:
    caller.require_permission(Permission.PUBLISH_CONTENT)
    rows = await uow.session.execute(
        select(func.min(ContentItem.subject), func.min(ContentItem.unit))
        .where(
            ContentItem.org_id == caller.org_id, *build_query_filters(CatalogueQuery(**dict(scope)))
        )
        .group_by(ContentItem.unit_sort_key)
        .order_by(ContentItem.unit_sort_key)
        .limit(MAX_UNIT_NAME_COUNT)
    )
    return [ContentUnitName(subject=subject, unit=unit) for subject, unit in rows]


async def list_unit_items(uow: UnitOfWork, caller: Caller, item_id: UUID) -> list[WorkspaceItem]:
    item = await get_editable_item(uow, caller, item_id)
    rows = await uow.session.execute(
        select_workspace_items(caller)
        .where(build_same_unit_filter(item))
        .order_by(ContentItem.position, ContentItem.id)
    )
    return [build_workspace_item(caller, row) for row in rows]


async def move_item(uow: UnitOfWork, caller: Caller, item_id: UUID, index: int) -> None:
    item = await get_editable_item(uow, caller, item_id)
    # Locked in id order, so that two editors' moves cannot deadlock.
    rows = await uow.session.execute(
        select(ContentItem.position, ContentItem.id)
        .where(build_same_unit_filter(item))
        .order_by(ContentItem.id)
        .with_for_update(key_share=True)
    )
    ordered_ids = [row.id for row in sorted(rows) if row.id != item_id]
    ordered_ids.insert(min(index, len(ordered_ids)), item_id)
    await uow.session.execute(
        update(ContentItem),
        [{"id": moved_id, "position": position} for position, moved_id in enumerate(ordered_ids)],
    )
