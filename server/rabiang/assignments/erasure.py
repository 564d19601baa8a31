from uuid import UUID

from sqlalchemy import delete

from rabiang.assignments.models import SavedComment
from rabiang.core.unit_of_work import UnitOfWork


async def erase_user_data(uow: UnitOfWork, user_id: UUID) -> None:
    """Work and scores are the school's records, and stay under the anonymised user."""
    await uow.session.execute(delete(SavedComment).where(SavedComment.owner_id == user_id))
