"""Checking and summarising lessons, for the catalogue and for the domains that link to it."""

from collections.abc import Collection, Iterable
from typing import Any
from uuid import UUID

from sqlalchemy import Row, Select, and_, func, literal, select, union_all

from rabiang.content.access import build_catalogue_filter
from rabiang.content.errors import ContentErrorCode
from rabiang.content.models import ContentItem, ContentKind, ContentProgress
from rabiang.content.schemas import LessonSummary
from rabiang.content.standards import STANDARDS_BY_CODE
from rabiang.core.curriculum import Level
from rabiang.core.errors import ConflictError
from rabiang.core.unit_of_work import UnitOfWork
from rabiang.organisations.caller import Caller

CATALOGUE_SORT_KEY = (
    ContentItem.level,
    ContentItem.learning_area,
    ContentItem.unit_sort_key,
    ContentItem.org_id,
    ContentItem.position,
    ContentItem.id,
)


def select_lesson_summaries(caller: Caller) -> Select[*tuple[Any, ...]]:
    """The columns of `build_lesson_summary`. The statement filters nothing."""
    is_own_progress = and_(
        ContentProgress.item_id == ContentItem.id, ContentProgress.user_id == caller.user_id
    )
    return select(
        ContentItem.id,
        ContentItem.kind,
        ContentItem.title,
        ContentItem.level,
        ContentItem.learning_area,
        ContentItem.subject,
        ContentItem.unit,
        ContentItem.standard_codes,
        ContentItem.duration_min,
        ContentItem.video_seconds,
        ContentItem.question_count,
        ContentItem.cover_file_id,
        build_catalogue_filter(caller).label("is_available"),
        func.coalesce(ContentProgress.fraction, 0).label("progress_fraction"),
        ContentProgress.finished_at.is_not(None).label("is_finished"),
    ).outerjoin_from(ContentItem, ContentProgress, is_own_progress)


def build_lesson_summary(caller: Caller, row: Row[*tuple[Any, ...]]) -> LessonSummary:
    has_thumbnail = row.cover_file_id and row.is_available
    url = caller.build_file_url(row.cover_file_id, thumbnail=True) if has_thumbnail else None
    return LessonSummary.model_validate({**row._mapping, "thumbnail_url": url})


async def load_lesson_summaries(
    uow: UnitOfWork, caller: Caller, item_ids: Iterable[UUID]
) -> dict[UUID, LessonSummary]:
    """Load, in one statement, the lessons linked from records that `caller` may read."""
    distinct_ids = set(item_ids)
    if not distinct_ids:
        return {}
    rows = await uow.session.execute(
        select_lesson_summaries(caller).where(ContentItem.id.in_(distinct_ids))
    )
    return {row.id: build_lesson_summary(caller, row) for row in rows}


async def require_available_lessons(
    uow: UnitOfWork, caller: Caller, item_ids: Iterable[UUID], attached_ids: Collection[UUID] = ()
) -> None:
    """Refuse `item_ids` outside the caller's catalogue, except the record's `attached_ids`."""
    new_ids = set(item_ids) - set(attached_ids)
    if not new_ids:
        return
    available_count = await uow.session.scalar(
        select(func.count()).where(ContentItem.id.in_(new_ids), build_catalogue_filter(caller))
    )
    if available_count != len(new_ids):
        raise ConflictError(
            ContentErrorCode.LESSON_UNAVAILABLE,
            f"only {available_count} of {len(new_ids)} item_ids are in the catalogue",
        )


async def find_lessons_for_standards(
    uow: UnitOfWork,
    caller: Caller,
    standard_codes: Iterable[str],
    level: Level,
    limit_per_standard: int = 1,
) -> dict[str, list[LessonSummary]]:
    """Return published videos and articles by standard code, unfinished first, in one statement.

    A standard without a lesson has no key.
    """
    statements = [
        select_lesson_summaries(caller)
        .add_columns(literal(code).label("matched_code"))
        .where(
            build_catalogue_filter(caller),
            ContentItem.level == level,
            ContentItem.kind != ContentKind.PAST_EXAM,
            ContentItem.standard_codes.contains([code]),
        )
        .order_by(ContentProgress.finished_at.is_not(None), *CATALOGUE_SORT_KEY)
        .limit(limit_per_standard)
        for code in dict.fromkeys(standard_codes)
        if code in STANDARDS_BY_CODE
    ]
    lessons_by_code: dict[str, list[LessonSummary]] = {}
    if statements:
        for row in await uow.session.execute(union_all(*statements)):
            lesson = build_lesson_summary(caller, row)
            lessons_by_code.setdefault(row.matched_code, []).append(lesson)
    return lessons_by_code
