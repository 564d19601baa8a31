from uuid import UUID

from sqlalchemy import update

from rabiang.check_in.models import CheckInSession, Correction
from rabiang.core.unit_of_work import UnitOfWork


async def erase_user_data(uow: UnitOfWork, user_id: UUID) -> None:
    """Erase the coordinates and correction reasons. The organisation keeps the hours."""
    await uow.session.execute(
        update(CheckInSession)
        .where(CheckInSession.user_id == user_id)
        .values(start_lat=None, start_lng=None, last_lat=None, last_lng=None)
    )
    await uow.session.execute(
        update(Correction).where(Correction.user_id == user_id).values(reason="")
    )
