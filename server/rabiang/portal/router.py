from typing import Annotated

from fastapi import APIRouter, Query

from rabiang.core.unit_of_work import RequestUnitOfWork
from rabiang.organisations.caller import RequestCaller
from rabiang.portal import items, overview, sections, usage
from rabiang.portal.access import (
    PortalAdmin,
    PortalItemId,
    PortalSectionId,
    PortalWriter,
    get_managed_item,
    get_managed_section,
)
from rabiang.portal.ordering import move_record
from rabiang.portal.schemas import (
    ManagedPortal,
    PastedLink,
    PastedLinksText,
    PortalItemCreate,
    PortalItemInput,
    PortalItemMove,
    PortalLinkBatch,
    PortalMove,
    PortalOverview,
    PortalSectionCreate,
    PortalSectionInput,
    PortalViewerQuery,
)

router = APIRouter(prefix="/orgs/{orgId}/portal", tags=["portal"])


@router.get("")
async def get_portal(uow: RequestUnitOfWork, caller: RequestCaller) -> PortalOverview:
    return await overview.get_own_overview(uow, caller)


@router.post("/items/{itemId}/opens", status_code=204)
async def record_portal_item_open(
    uow: RequestUnitOfWork, caller: RequestCaller, item_id: PortalItemId
) -> None:
    await usage.record_open(uow, caller, item_id)


@router.put("/items/{itemId}/favourite", status_code=204)
async def add_portal_favourite(
    uow: RequestUnitOfWork, caller: RequestCaller, item_id: PortalItemId
) -> None:
    await usage.save_usage(uow, caller, item_id, favourited_at=uow.now)


@router.delete("/items/{itemId}/favourite", status_code=204)
async def remove_portal_favourite(
    uow: RequestUnitOfWork, caller: RequestCaller, item_id: PortalItemId
) -> None:
    await usage.save_usage(uow, caller, item_id, favourited_at=None)


@router.post("/items/{itemId}/reports", status_code=204)
async def report_broken_portal_link(
    uow: RequestUnitOfWork, caller: RequestCaller, item_id: PortalItemId
) -> None:
    await usage.report_broken_link(uow, caller, item_id)


@router.get("/management")
async def get_managed_portal(uow: RequestUnitOfWork, caller: PortalAdmin) -> ManagedPortal:
    return await overview.get_managed_portal(uow, caller)


@router.get("/preview")
async def preview_portal(
    uow: RequestUnitOfWork, caller: PortalAdmin, viewer: Annotated[PortalViewerQuery, Query()]
) -> PortalOverview:
    return await overview.get_viewer_overview(uow, caller, viewer)


@router.post("/items", status_code=204)
async def create_portal_item(
    uow: RequestUnitOfWork, caller: PortalWriter, body: PortalItemCreate
) -> None:
    await items.create_item(uow, caller, body)


@router.put("/items/{itemId}", status_code=204)
async def update_portal_item(
    uow: RequestUnitOfWork, caller: PortalWriter, item_id: PortalItemId, body: PortalItemInput
) -> None:
    await items.update_item(uow, caller, item_id, body)


@router.delete("/items/{itemId}", status_code=204)
async def delete_portal_item(
    uow: RequestUnitOfWork, caller: PortalWriter, item_id: PortalItemId
) -> None:
    item = await get_managed_item(uow, caller, item_id, allows_deleted=True)
    item.deleted_at = uow.now


@router.post("/items/{itemId}/restore", status_code=204)
async def restore_portal_item(
    uow: RequestUnitOfWork, caller: PortalWriter, item_id: PortalItemId
) -> None:
    await items.restore_item(uow, caller, item_id)


@router.post("/items/{itemId}/move", status_code=204)
async def move_portal_item(
    uow: RequestUnitOfWork, caller: PortalWriter, item_id: PortalItemId, body: PortalItemMove
) -> None:
    await items.move_item(uow, caller, item_id, body)


@router.delete("/items/{itemId}/reports", status_code=204)
async def dismiss_portal_link_reports(
    uow: RequestUnitOfWork, caller: PortalAdmin, item_id: PortalItemId
) -> None:
    await items.clear_reports(uow, await get_managed_item(uow, caller, item_id))


@router.post("/links/preview")
async def preview_portal_links(
    uow: RequestUnitOfWork, caller: PortalAdmin, body: PastedLinksText
) -> list[PastedLink]:
    return await items.preview_pasted_links(uow, caller, body.text)


@router.post("/links", status_code=204)
async def create_portal_links(
    uow: RequestUnitOfWork, caller: PortalWriter, body: PortalLinkBatch
) -> None:
    await items.create_links(uow, caller, body)


@router.post("/sections", status_code=204)
async def create_portal_section(
    uow: RequestUnitOfWork, caller: PortalWriter, body: PortalSectionCreate
) -> None:
    await sections.create_section(uow, caller, body)


@router.put("/sections/{sectionId}", status_code=204)
async def rename_portal_section(
    uow: RequestUnitOfWork,
    caller: PortalWriter,
    section_id: PortalSectionId,
    body: PortalSectionInput,
) -> None:
    section = await get_managed_section(uow, caller, section_id)
    section.title = body.title


@router.delete("/sections/{sectionId}", status_code=204)
async def delete_portal_section(
    uow: RequestUnitOfWork, caller: PortalWriter, section_id: PortalSectionId
) -> None:
    section = await get_managed_section(uow, caller, section_id, allows_deleted=True)
    section.deleted_at = uow.now


@router.post("/sections/{sectionId}/restore", status_code=204)
async def restore_portal_section(
    uow: RequestUnitOfWork, caller: PortalWriter, section_id: PortalSectionId
) -> None:
    await sections.restore_section(uow, caller, section_id)


@router.post("/sections/{sectionId}/move", status_code=204)
async def move_portal_section(
    uow: RequestUnitOfWork, caller: PortalWriter, section_id: PortalSectionId, body: PortalMove
) -> None:
    await move_record(uow, await get_managed_section(uow, caller, section_id), body.after_id)
