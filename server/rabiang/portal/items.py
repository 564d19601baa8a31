from datetime import datetime
from itertools import islice
from uuid import UUID

from sqlalchemy import delete, select

from rabiang.core.clock import get_day_bounds
from rabiang.core.errors import InvalidInputError, NotFoundError
from rabiang.core.unit_of_work import UnitOfWork
from rabiang.files.service import delete_unreferenced_files
from rabiang.organisations.caller import Caller
from rabiang.portal.access import get_managed_item
from rabiang.portal.addresses import iterate_pasted_links
from rabiang.portal.audience import get_today
from rabiang.portal.errors import PortalErrorCode
from rabiang.portal.item_validation import build_audience_columns, build_item_columns
from rabiang.portal.models import BrokenLinkReport, PortalItem, PortalItemKind, TileIcon, TileTone
from rabiang.portal.ordering import move_record, reserve_positions
from rabiang.portal.schemas import (
    MAX_PASTED_LINK_COUNT,
    PastedLink,
    PastedLinkStatus,
    PortalItemCreate,
    PortalItemInput,
    PortalItemMove,
    PortalLinkBatch,
)
from rabiang.portal.sections import require_live_section

BATCH_TONES = [tone for tone in TileTone if tone is not TileTone.GRAY]


def compute_notify_at(uow: UnitOfWork, caller: Caller, request: PortalItemInput) -> datetime | None:
    """The sweep in `jobs` sends the notification, so that a retried save sends one."""
    today = get_today(uow, caller)
    if not request.notifies_audience or (request.show_until or today) < today:
        return None
    if request.show_from and request.show_from > today:
        return get_day_bounds(request.show_from, caller.time_zone)[0]
    return uow.now


def get_target(item: PortalItem) -> tuple[object, ...]:
    return item.url, item.app_url, item.ios_store_url, item.android_store_url, item.media_file_id


def list_file_ids(item: PortalItem) -> set[UUID]:
    return {file_id for file_id in (item.media_file_id, item.image_file_id) if file_id}


async def create_item(uow: UnitOfWork, caller: Caller, request: PortalItemCreate) -> None:
    if await uow.session.get(PortalItem, request.id):
        await get_managed_item(uow, caller, request.id, allows_deleted=True)
        return
    item = PortalItem(
        **await build_item_columns(uow, caller, request, None),
        id=request.id,
        org_id=caller.org_id,
        position=await reserve_positions(uow, PortalItem, caller.org_id, 1),
        notify_at=compute_notify_at(uow, caller, request),
        created_at=uow.now,
    )
    uow.session.add(item)


async def update_item(
    uow: UnitOfWork, caller: Caller, item_id: UUID, request: PortalItemInput
) -> None:
    item = await get_managed_item(uow, caller, item_id)
    columns = await build_item_columns(uow, caller, request, item)
    if request.section_id != item.section_id:
        columns["position"] = await reserve_positions(uow, PortalItem, caller.org_id, 0)
    previous_target = get_target(item)
    previous_file_ids = list_file_ids(item)
    for name, value in columns.items():
        setattr(item, name, value)
    item.notify_at = compute_notify_at(uow, caller, request)
    if get_target(item) != previous_target:
        await clear_reports(uow, item)
    await delete_unreferenced_files(uow, previous_file_ids - list_file_ids(item))


async def move_item(uow: UnitOfWork, caller: Caller, item_id: UUID, move: PortalItemMove) -> None:
    item = await get_managed_item(uow, caller, item_id)
    await require_live_section(uow, caller, move.section_id)
    item.section_id = move.section_id
    await move_record(uow, item, move.after_id)


async def clear_reports(uow: UnitOfWork, item: PortalItem) -> None:
    await uow.session.execute(delete(BrokenLinkReport).filter_by(item_id=item.id))


async def restore_item(uow: UnitOfWork, caller: Caller, item_id: UUID) -> None:
    item = await get_managed_item(uow, caller, item_id, allows_deleted=True)
    if item.deleted_at:
        await reserve_positions(uow, PortalItem, caller.org_id, 1)
        item.deleted_at = None


async def preview_pasted_links(uow: UnitOfWork, caller: Caller, text: str) -> list[PastedLink]:
    links = list(islice(iterate_pasted_links(text), MAX_PASTED_LINK_COUNT + 1))
    if len(links) > MAX_PASTED_LINK_COUNT:
        raise InvalidInputError(
            PortalErrorCode.PORTAL_TOO_MANY_LINKS,
            f"text exceeds max_link_count={MAX_PASTED_LINK_COUNT}",
            field="text",
            params={"maxCount": str(MAX_PASTED_LINK_COUNT)},
        )
    known_urls = set(
        await uow.session.scalars(
            select(PortalItem.url).filter_by(org_id=caller.org_id, deleted_at=None)
        )
    )
    for link in links:
        if link.url and link.url in known_urls:
            link.status = PastedLinkStatus.DUPLICATE
        known_urls.add(link.url)
    return links


async def create_links(uow: UnitOfWork, caller: Caller, batch: PortalLinkBatch) -> None:
    await require_live_section(uow, caller, batch.section_id)
    audience_columns = await build_audience_columns(uow, caller, batch.audience, [])
    links_by_id = {link.id: link for link in batch.links}
    existing_rows = await uow.session.execute(
        select(PortalItem.id, PortalItem.org_id).where(PortalItem.id.in_(links_by_id))
    )
    for row in existing_rows:
        if row.org_id != caller.org_id:
            raise NotFoundError(f"item_id={row.id} not found")
        del links_by_id[row.id]
    first_position = await reserve_positions(uow, PortalItem, caller.org_id, len(links_by_id))
    uow.session.add_all(
        PortalItem(
            **dict(link),
            **audience_columns,
            org_id=caller.org_id,
            section_id=batch.section_id,
            position=position,
            kind=PortalItemKind.LINK,
            icon=TileIcon.GLOBE,
            tone=BATCH_TONES[position % len(BATCH_TONES)],
            created_at=uow.now,
        )
        for position, link in enumerate(links_by_id.values(), start=first_position)
    )
