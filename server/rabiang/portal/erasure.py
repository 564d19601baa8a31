from uuid import UUID

from sqlalchemy import delete

from rabiang.core.unit_of_work import UnitOfWork
from rabiang.portal.models import BrokenLinkReport, PortalItemUsage


async def erase_user_data(uow: UnitOfWork, user_id: UUID) -> None:
    await uow.session.execute(delete(PortalItemUsage).filter_by(user_id=user_id))
    await uow.session.execute(delete(BrokenLinkReport).filter_by(user_id=user_id))
