from uuid import UUID

from sqlalchemy import delete

from rabiang.content.models import ContentBookmark, ContentProgress, ContentReport
from rabiang.core.unit_of_work import UnitOfWork


async def erase_user_data(uow: UnitOfWork, user_id: UUID) -> None:
    await uow.session.execute(delete(ContentProgress).where(ContentProgress.user_id == user_id))
    await uow.session.execute(delete(ContentBookmark).where(ContentBookmark.user_id == user_id))
    await uow.session.execute(delete(ContentReport).where(ContentReport.reporter_id == user_id))
