from datetime import timedelta

from sqlalchemy import delete, update

from rabiang.core.unit_of_work import UnitOfWork
from rabiang.files.service import delete_unreferenced_files
from rabiang.notifications.delivery import NotificationContent, notify_members
from rabiang.notifications.models import NotificationCategory
from rabiang.portal.audience import select_audience_user_ids
from rabiang.portal.items import list_file_ids
from rabiang.portal.models import PortalItem, PortalSection

DELETED_RECORD_RETENTION = timedelta(days=30)


async def notify_audiences(uow: UnitOfWork) -> None:
    items = await uow.session.scalars(
        update(PortalItem)
        .where(PortalItem.notify_at <= uow.now, PortalItem.deleted_at.is_(None))
        .values(notify_at=None)
        .returning(PortalItem)
    )
    for item in items.all():
        content = NotificationContent(
            category=NotificationCategory.PORTAL,
            title_th="รายการแนะนำในพอร์ทัล",
            title_en="Featured in the Portal",
            body=item.title,
            path=f"portal/items/{item.id}",
        )
        user_ids = await uow.session.scalars(select_audience_user_ids(item))
        await notify_members(uow, item.org_id, user_ids, content)


async def purge_deleted_records(uow: UnitOfWork) -> None:
    """Remove what an admin deleted and did not restore, with its files."""
    cutoff = uow.now - DELETED_RECORD_RETENTION
    items = await uow.session.scalars(
        delete(PortalItem).where(PortalItem.deleted_at < cutoff).returning(PortalItem)
    )
    file_ids = {file_id for item in items for file_id in list_file_ids(item)}
    await delete_unreferenced_files(uow, file_ids)
    await uow.session.execute(delete(PortalSection).where(PortalSection.deleted_at < cutoff))


SWEEPS = [notify_audiences, purge_deleted_records]
