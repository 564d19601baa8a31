from uuid import UUID

from rabiang.core.errors import ConflictError
from rabiang.core.unit_of_work import UnitOfWork
from rabiang.organisations.caller import Caller
from rabiang.portal.access import get_managed_section
from rabiang.portal.errors import PortalErrorCode
from rabiang.portal.models import PortalSection
from rabiang.portal.ordering import reserve_positions
from rabiang.portal.schemas import PortalSectionCreate


async def create_section(uow: UnitOfWork, caller: Caller, request: PortalSectionCreate) -> None:
    if await uow.session.get(PortalSection, request.id):
        await get_managed_section(uow, caller, request.id, allows_deleted=True)
        return
    position = await reserve_positions(uow, PortalSection, caller.org_id, 1)
    uow.session.add(PortalSection(**dict(request), org_id=caller.org_id, position=position))


async def restore_section(uow: UnitOfWork, caller: Caller, section_id: UUID) -> None:
    section = await get_managed_section(uow, caller, section_id, allows_deleted=True)
    if section.deleted_at:
        await reserve_positions(uow, PortalSection, caller.org_id, 1)
        section.deleted_at = None


async def require_live_section(uow: UnitOfWork, caller: Caller, section_id: UUID | None) -> None:
    if section_id is None:
        return
    section = await uow.session.get(PortalSection, section_id)
    if section is None or section.org_id != caller.org_id or section.deleted_at:
        raise ConflictError(
            PortalErrorCode.PORTAL_SECTION_GONE,
            f"section_id={section_id} not found",
            field="sectionId",
        )
