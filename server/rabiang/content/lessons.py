"""One lesson, as its reader sees it."""

from uuid import UUID

from sqlalchemy import exists, literal, or_, tuple_

from rabiang.content.access import (
    build_catalogue_filter,
    build_listed_filter,
    build_readable_filter,
    can_edit_item,
)
from rabiang.content.models import ContentBookmark, ContentItem, ContentKind
from rabiang.content.schemas import (
    LessonAction,
    LessonContent,
    LessonDetail,
    LessonSummary,
    LessonVideo,
)
from rabiang.content.summaries import (
    CATALOGUE_SORT_KEY,
    build_lesson_summary,
    select_lesson_summaries,
)
from rabiang.content.units import build_same_area_filter, build_same_unit_filter
from rabiang.content.videos import VIDEO_EXTENSIONS_BY_MIME
from rabiang.core.errors import NotFoundError
from rabiang.core.unit_of_work import UnitOfWork
from rabiang.files.models import StoredFile
from rabiang.organisations.caller import Caller
from rabiang.organisations.models import Organisation
from rabiang.organisations.permissions import Permission
from rabiang.rich_text.service import build_rich_text

MAX_UNIT_LESSON_COUNT = 60


def build_lesson_content(
    caller: Caller, item: ContentItem, video_file: StoredFile | None, publisher_name: str
) -> LessonContent:
    video = None
    if video_file:
        video = LessonVideo(
            file_id=video_file.id,
            url=caller.build_file_url(video_file.id),
            size_bytes=video_file.size_bytes,
            extension=VIDEO_EXTENSIONS_BY_MIME[video_file.mime],
        )
    return LessonContent(
        summary=item.summary,
        indicator=item.indicator,
        source=item.source,
        licence=item.licence,
        publisher_name=publisher_name,
        revision=item.revision,
        body=build_rich_text(caller, item.body),
        video=video,
        cover_url=caller.build_file_url(item.cover_file_id) if item.cover_file_id else None,
    )


def list_lesson_actions(
    caller: Caller, item: ContentItem, is_available: bool
) -> list[LessonAction]:
    can_edit = can_edit_item(caller, item)
    is_allowed_by_action = {
        LessonAction.TRACK_PROGRESS: is_available and item.kind is not ContentKind.PAST_EXAM,
        LessonAction.ASSIGN: is_available and caller.has_permission(Permission.TEACH),
        LessonAction.REPORT: is_available and not can_edit,
        LessonAction.EDIT: can_edit,
    }
    return [action for action, is_allowed in is_allowed_by_action.items() if is_allowed]


async def list_unit_lessons(
    uow: UnitOfWork, caller: Caller, item: ContentItem
) -> list[LessonSummary]:
    rows = await uow.session.execute(
        select_lesson_summaries(caller)
        .where(build_catalogue_filter(caller), build_same_unit_filter(item))
        .order_by(*CATALOGUE_SORT_KEY)
        .limit(MAX_UNIT_LESSON_COUNT)
    )
    return [build_lesson_summary(caller, row) for row in rows]


async def find_next_lesson(
    uow: UnitOfWork, caller: Caller, item: ContentItem
) -> LessonSummary | None:
    """The next item of the unit, or else the first of the publisher's next unit in the subject."""
    own_key = [literal(getattr(item, column.key), column.type) for column in CATALOGUE_SORT_KEY]
    result = await uow.session.execute(
        select_lesson_summaries(caller)
        .where(
            build_catalogue_filter(caller),
            build_same_area_filter(item),
            ContentItem.subject == item.subject,
            tuple_(*CATALOGUE_SORT_KEY) > tuple_(*own_key),
        )
        .order_by(*CATALOGUE_SORT_KEY)
        .limit(1)
    )
    row = result.one_or_none()
    return build_lesson_summary(caller, row) if row else None


async def get_lesson_detail(uow: UnitOfWork, caller: Caller, item_id: UUID) -> LessonDetail:
    is_bookmarked = exists().where(
        ContentBookmark.item_id == item_id, ContentBookmark.user_id == caller.user_id
    )
    result = await uow.session.execute(
        select_lesson_summaries(caller)
        .add_columns(
            ContentItem,
            StoredFile,
            Organisation.name.label("publisher_name"),
            is_bookmarked.label("is_bookmarked"),
        )
        .join(Organisation, Organisation.id == ContentItem.org_id)
        .outerjoin(StoredFile, StoredFile.id == ContentItem.video_file_id)
        .where(
            ContentItem.id == item_id,
            or_(build_listed_filter(caller), build_readable_filter(caller)),
        )
    )
    row = result.one_or_none()
    if row is None:
        raise NotFoundError(f"item_id={item_id} not found")
    item: ContentItem = row.ContentItem
    content = None
    if row.is_available or can_edit_item(caller, item):
        content = build_lesson_content(caller, item, row.StoredFile, row.publisher_name)
    return LessonDetail(
        **dict(build_lesson_summary(caller, row)),
        content=content,
        is_bookmarked=row.is_bookmarked,
        unit_lessons=await list_unit_lessons(uow, caller, item) if item.unit else [],
        next_lesson=await find_next_lesson(uow, caller, item) if item.unit else None,
        allowed_actions=list_lesson_actions(caller, item, row.is_available),
    )
