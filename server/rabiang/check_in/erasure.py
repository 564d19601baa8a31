from uuid import UUID

from sqlalchemy import select, update

from rabiang.check_in.models import CheckInSession, Correction
from rabiang.core.unit_of_work import UnitOfWork


async def erase_user_data(uow: UnitOfWork, user_id: UUID) -> None:
    """Erase the coordinates and correction reasons. The organisation keeps the hours."""
    is_own = CheckInSession.user_id == user_id
    await uow.session.execute(
        update(CheckInSession)
        .where(is_own)
        .values(start_lat=None, start_lng=None, last_lat=None, last_lng=None)
    )
    await uow.session.execute(
        update(Correction)
        .where(Correction.session_id.in_(select(CheckInSession.id).where(is_own)))
        .values(reason="")
    )
