from uuid import UUID

from sqlalchemy import delete, or_, update

from rabiang.core.unit_of_work import UnitOfWork
from rabiang.moderation.models import MemberBlock, ModerationReport, ModerationStatus


async def erase_user_data(uow: UnitOfWork, user_id: UUID) -> None:
    """An open report keeps its copy of the text until a moderator has decided it."""
    await uow.session.execute(
        delete(MemberBlock).where(
            or_(MemberBlock.blocker_id == user_id, MemberBlock.blocked_id == user_id)
        )
    )
    await uow.session.execute(
        update(ModerationReport)
        .where(
            ModerationReport.author_id == user_id, ModerationReport.status != ModerationStatus.OPEN
        )
        .values(text="", file_ids=[])
    )
