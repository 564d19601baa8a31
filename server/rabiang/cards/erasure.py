from uuid import UUID

from sqlalchemy import delete

from rabiang.cards.models import Card
from rabiang.core.unit_of_work import UnitOfWork


async def erase_user_data(uow: UnitOfWork, user_id: UUID) -> None:
    await uow.session.execute(delete(Card).where(Card.owner_id == user_id))
