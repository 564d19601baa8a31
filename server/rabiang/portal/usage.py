"""What members do with an item: open it, favourite it, and report it as broken."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.dialects.postgresql import insert

from rabiang.core.unit_of_work import UnitOfWork
from rabiang.notifications.delivery import NotificationContent, notify_members
from rabiang.notifications.models import NotificationCategory
from rabiang.organisations.caller import Caller
from rabiang.organisations.models import Membership, Role
from rabiang.portal.access import get_visible_item
from rabiang.portal.audience import get_today
from rabiang.portal.models import BrokenLinkReport, PortalItemUsage, PortalOpenCount


async def save_usage(
    uow: UnitOfWork, caller: Caller, item_id: UUID, **times: datetime | None
) -> None:
    await get_visible_item(uow, caller, item_id)
    await uow.session.execute(
        insert(PortalItemUsage)
        .values(item_id=item_id, user_id=caller.user_id, **times)
        .on_conflict_do_update(index_elements=["item_id", "user_id"], set_=times)
    )


async def record_open(uow: UnitOfWork, caller: Caller, item_id: UUID) -> None:
    await save_usage(uow, caller, item_id, last_opened_at=uow.now)
    await uow.session.execute(
        insert(PortalOpenCount)
        .values(item_id=item_id, day=get_today(uow, caller), open_count=1)
        .on_conflict_do_update(
            index_elements=["item_id", "day"], set_={"open_count": PortalOpenCount.open_count + 1}
        )
    )


async def report_broken_link(uow: UnitOfWork, caller: Caller, item_id: UUID) -> None:
    """Count each member once, and notify the admins of an item's first report only."""
    item = await get_visible_item(uow, caller, item_id)
    was_reported = await uow.session.scalar(
        select(exists().where(BrokenLinkReport.item_id == item_id))
    )
    await uow.session.execute(
        insert(BrokenLinkReport)
        .values(item_id=item_id, user_id=caller.user_id)
        .on_conflict_do_nothing()
    )
    if was_reported:
        return
    admin_ids = await uow.session.scalars(
        select(Membership.user_id).filter_by(org_id=caller.org_id, role=Role.ADMIN)
    )
    content = NotificationContent(
        category=NotificationCategory.PORTAL,
        title_th="มีผู้แจ้งว่าลิงก์ในพอร์ทัลเปิดไม่ได้",
        title_en="A Portal link was reported as broken",
        body=item.title,
        path=f"portal/manage/items/{item_id}",
    )
    await notify_members(uow, caller.org_id, admin_ids, content)
