from typing import Annotated
from uuid import UUID

from fastapi import Depends, Path
from sqlalchemy import func, select

from rabiang.core.errors import NotFoundError
from rabiang.core.unit_of_work import RequestUnitOfWork, UnitOfWork
from rabiang.organisations.caller import Caller, RequestCaller
from rabiang.organisations.permissions import Permission
from rabiang.portal.audience import build_caller_filter, build_schedule_filter, get_today
from rabiang.portal.models import PortalItem, PortalSection

PortalItemId = Annotated[UUID, Path(alias="itemId")]
PortalSectionId = Annotated[UUID, Path(alias="sectionId")]


async def provide_portal_admin(caller: RequestCaller) -> Caller:
    caller.require_permission(Permission.MANAGE_PORTAL)
    return caller


PortalAdmin = Annotated[Caller, Depends(provide_portal_admin)]


async def provide_portal_writer(uow: RequestUnitOfWork, caller: PortalAdmin) -> Caller:
    """Serialise an organisation's edits, so that positions and limits hold under concurrency."""
    lock_key = func.hashtextextended(f"portal:{caller.org_id}", 0)
    await uow.session.execute(select(func.pg_advisory_xact_lock(lock_key)))
    return caller


PortalWriter = Annotated[Caller, Depends(provide_portal_writer)]


async def get_visible_item(uow: UnitOfWork, caller: Caller, item_id: UUID) -> PortalItem:
    item = await uow.session.scalar(
        select(PortalItem).where(
            PortalItem.id == item_id,
            PortalItem.org_id == caller.org_id,
            build_schedule_filter(get_today(uow, caller)),
            build_caller_filter(caller),
        )
    )
    if item is None:
        raise NotFoundError(f"item_id={item_id} not found")
    return item


async def get_managed_item(
    uow: UnitOfWork, caller: Caller, item_id: UUID, *, allows_deleted: bool = False
) -> PortalItem:
    item = await uow.session.get(PortalItem, item_id)
    if item is None or item.org_id != caller.org_id or (item.deleted_at and not allows_deleted):
        raise NotFoundError(f"item_id={item_id} not found")
    return item


async def get_managed_section(
    uow: UnitOfWork, caller: Caller, section_id: UUID, *, allows_deleted: bool = False
) -> PortalSection:
    section = await uow.session.get(PortalSection, section_id)
    is_hidden = section is not None and section.deleted_at is not None and not allows_deleted
    if section is None or section.org_id != caller.org_id or is_hidden:
        raise NotFoundError(f"section_id={section_id} not found")
    return section
