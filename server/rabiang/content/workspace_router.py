from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Query

from rabiang.content import editing, item_reports, workspace
from rabiang.content.access import ItemId, get_editable_item
from rabiang.content.schemas import CatalogueScope
from rabiang.content.workspace_schemas import (
    ContentItemDetail,
    ContentItemMove,
    ContentItemSave,
    ContentReportSummary,
    ContentUnitName,
    WorkspaceItem,
    WorkspaceOverview,
    WorkspaceQuery,
)
from rabiang.core.pagination import Page, PageQuery
from rabiang.core.unit_of_work import RequestUnitOfWork
from rabiang.organisations.caller import RequestCaller

workspace_router = APIRouter()


@workspace_router.get("/content-workspace")
async def get_content_workspace(uow: RequestUnitOfWork, caller: RequestCaller) -> WorkspaceOverview:
    return await workspace.get_overview(uow, caller)


@workspace_router.get("/content-units")
async def list_content_units(
    uow: RequestUnitOfWork, caller: RequestCaller, query: Annotated[CatalogueScope, Query()]
) -> list[ContentUnitName]:
    return await workspace.list_unit_names(uow, caller, query)


@workspace_router.get("/content-items")
async def list_content_items(
    uow: RequestUnitOfWork, caller: RequestCaller, query: Annotated[WorkspaceQuery, Query()]
) -> Page[WorkspaceItem]:
    return await workspace.list_items(uow, caller, query)


@workspace_router.get("/content-items/{itemId}")
async def get_content_item(
    uow: RequestUnitOfWork, caller: RequestCaller, item_id: ItemId
) -> ContentItemDetail:
    return await workspace.build_item_detail(
        uow, caller, await get_editable_item(uow, caller, item_id)
    )


@workspace_router.put("/content-items/{itemId}")
async def save_content_item(
    uow: RequestUnitOfWork, caller: RequestCaller, item_id: ItemId, body: ContentItemSave
) -> ContentItemDetail:
    return await editing.save_item(uow, caller, item_id, body)


@workspace_router.delete("/content-items/{itemId}", status_code=204)
async def delete_content_item(
    uow: RequestUnitOfWork, caller: RequestCaller, item_id: ItemId
) -> None:
    await editing.delete_item(uow, caller, item_id)


@workspace_router.post("/content-items/{itemId}/publish", status_code=204)
async def publish_content_item(
    uow: RequestUnitOfWork, caller: RequestCaller, item_id: ItemId
) -> None:
    await editing.publish_item(uow, caller, item_id)


@workspace_router.post("/content-items/{itemId}/unpublish", status_code=204)
async def unpublish_content_item(
    uow: RequestUnitOfWork, caller: RequestCaller, item_id: ItemId
) -> None:
    await editing.unpublish_item(uow, caller, item_id)


@workspace_router.get("/content-items/{itemId}/unit")
async def list_content_unit_items(
    uow: RequestUnitOfWork, caller: RequestCaller, item_id: ItemId
) -> list[WorkspaceItem]:
    return await workspace.list_unit_items(uow, caller, item_id)


@workspace_router.post("/content-items/{itemId}/move", status_code=204)
async def move_content_item(
    uow: RequestUnitOfWork, caller: RequestCaller, item_id: ItemId, body: ContentItemMove
) -> None:
    await workspace.move_item(uow, caller, item_id, body.index)


@workspace_router.get("/content-reports")
async def list_content_reports(
    uow: RequestUnitOfWork, caller: RequestCaller, query: Annotated[PageQuery, Query()]
) -> Page[ContentReportSummary]:
    return await item_reports.list_open_reports(uow, caller, query)


@workspace_router.post("/content-reports/{reportId}/resolve", status_code=204)
async def resolve_content_report(
    uow: RequestUnitOfWork,
    caller: RequestCaller,
    report_id: Annotated[UUID, Path(alias="reportId")],
) -> None:
    await item_reports.resolve_report(uow, caller, report_id)
