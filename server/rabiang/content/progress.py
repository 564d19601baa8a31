from collections.abc import Collection
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert

from rabiang.content.models import ContentProgress
from rabiang.core.unit_of_work import UnitOfWork


async def mark_lesson_finished(uow: UnitOfWork, user_id: UUID, item_id: UUID) -> None:
    """A repeat keeps the first `finished_at`."""
    finished_at = func.coalesce(ContentProgress.finished_at, uow.now)
    await uow.session.execute(
        insert(ContentProgress)
        .values(
            user_id=user_id, item_id=item_id, fraction=1, updated_at=uow.now, finished_at=uow.now
        )
        .on_conflict_do_update(
            index_elements=["user_id", "item_id"],
            set_={"fraction": 1, "updated_at": uow.now, "finished_at": finished_at},
        )
    )


async def load_finished_item_ids(
    uow: UnitOfWork, user_ids: Collection[UUID], item_ids: Collection[UUID]
) -> dict[UUID, set[UUID]]:
    """Return, for each of `user_ids`, which of `item_ids` they have finished."""
    finished_ids: dict[UUID, set[UUID]] = {user_id: set() for user_id in user_ids}
    if item_ids:
        rows = await uow.session.execute(
            select(ContentProgress.user_id, ContentProgress.item_id).where(
                ContentProgress.user_id.in_(user_ids),
                ContentProgress.item_id.in_(item_ids),
                ContentProgress.finished_at.is_not(None),
            )
        )
        for row in rows:
            finished_ids[row.user_id].add(row.item_id)
    return finished_ids
