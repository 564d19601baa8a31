from uuid import UUID

from sqlalchemy import delete

from rabiang.core.unit_of_work import UnitOfWork
from rabiang.schools.models import ActivationCode, StudentRecord


async def erase_user_data(uow: UnitOfWork, user_id: UUID) -> None:
    await uow.session.execute(delete(StudentRecord).where(StudentRecord.student_id == user_id))
    await uow.session.execute(delete(ActivationCode).where(ActivationCode.student_id == user_id))
