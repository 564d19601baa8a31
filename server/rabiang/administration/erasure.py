from uuid import UUID

from sqlalchemy import delete, select

from rabiang.accounts.models import User
from rabiang.administration.models import StaffInvitation
from rabiang.core.unit_of_work import UnitOfWork


async def erase_user_data(uow: UnitOfWork, user_id: UUID) -> None:
    email = select(User.email).where(User.id == user_id).scalar_subquery()
    await uow.session.execute(delete(StaffInvitation).where(StaffInvitation.email == email))
