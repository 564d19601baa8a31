from datetime import timedelta
from uuid import UUID

from sqlalchemy import case, delete, func, select
from sqlalchemy.dialects.postgresql import insert

from rabiang.content.access import build_listed_filter
from rabiang.content.models import ContentBookmark, ContentItem, ContentKind, ContentProgress
from rabiang.content.schemas import LessonProgressSave
from rabiang.content.summaries import require_available_lessons
from rabiang.core.errors import NotFoundError
from rabiang.core.unit_of_work import UnitOfWork
from rabiang.organisations.caller import Caller

# Viewers rarely sit through the closing credits.
VIDEO_FINISHED_FRACTION = 0.9


async def write_progress(
    uow: UnitOfWork, user_id: UUID, item_id: UUID, request: LessonProgressSave
) -> None:
    """A delayed save never moves a newer resume point, and the first `finished_at` stays."""
    statement = insert(ContentProgress).values(
        user_id=user_id,
        item_id=item_id,
        fraction=request.fraction,
        updated_at=uow.now - timedelta(seconds=request.age_seconds),
        finished_at=uow.now if request.is_finished else None,
    )
    incoming = statement.excluded
    is_newer = incoming.updated_at >= ContentProgress.updated_at
    await uow.session.execute(
        statement.on_conflict_do_update(
            index_elements=["user_id", "item_id"],
            set_={
                "fraction": case((is_newer, incoming.fraction), else_=ContentProgress.fraction),
                "updated_at": func.greatest(incoming.updated_at, ContentProgress.updated_at),
                "finished_at": func.coalesce(ContentProgress.finished_at, incoming.finished_at),
            },
        )
    )


async def mark_lesson_finished(uow: UnitOfWork, user_id: UUID, item_id: UUID) -> None:
    await write_progress(uow, user_id, item_id, LessonProgressSave(fraction=1, is_finished=True))


async def save_progress(
    uow: UnitOfWork, caller: Caller, item_id: UUID, request: LessonProgressSave
) -> None:
    """Accepts a withdrawn item too: it may have been studied offline before the withdrawal."""
    kind = await uow.session.scalar(
        select(ContentItem.kind).where(ContentItem.id == item_id, build_listed_filter(caller))
    )
    # Only a finished attempt finishes a past exam.
    if kind is None or kind is ContentKind.PAST_EXAM:
        raise NotFoundError(f"item_id={item_id} is not a video or article of the catalogue")
    if kind is ContentKind.VIDEO:
        request.is_finished |= request.fraction >= VIDEO_FINISHED_FRACTION
    await write_progress(uow, caller.user_id, item_id, request)


async def add_bookmark(uow: UnitOfWork, caller: Caller, item_id: UUID) -> None:
    await require_available_lessons(uow, caller, [item_id])
    await uow.session.execute(
        insert(ContentBookmark)
        .values(user_id=caller.user_id, item_id=item_id, created_at=uow.now)
        .on_conflict_do_nothing()
    )


async def remove_bookmark(uow: UnitOfWork, caller: Caller, item_id: UUID) -> None:
    await uow.session.execute(
        delete(ContentBookmark).where(
            ContentBookmark.user_id == caller.user_id, ContentBookmark.item_id == item_id
        )
    )
