import math
from functools import partial
from uuid import UUID

from sqlalchemy import select

from rabiang.content.access import get_editable_item
from rabiang.content.errors import ContentErrorCode
from rabiang.content.models import ContentItem, ContentKind, ContentStatus
from rabiang.content.search_text import encode_search_text
from rabiang.content.standards import STANDARDS_BY_CODE
from rabiang.content.units import build_unit_sort_key, get_next_position
from rabiang.content.videos import (
    VIDEO_EXTENSIONS_BY_MIME,
    UnplayableVideoError,
    read_video_seconds,
)
from rabiang.content.workspace import build_item_detail
from rabiang.content.workspace_schemas import ContentItemDetail, ContentItemSave, ContentItemTags
from rabiang.core.errors import ConflictError, InvalidInputError
from rabiang.core.unit_of_work import UnitOfWork
from rabiang.files.models import StoredFile
from rabiang.files.service import delete_unreferenced_files, require_attachable_files
from rabiang.organisations.caller import Caller
from rabiang.organisations.permissions import Permission
from rabiang.rich_text.parser import ParsedRichText
from rabiang.rich_text.service import parse_rich_text

# Thai has no spaces between words, so reading time is counted in characters.
READING_CHARACTERS_PER_MINUTE = 400


def build_search_text(tags: ContentItemTags) -> str:
    standards = [f"{code} {STANDARDS_BY_CODE[code].label_th}" for code in tags.standard_codes]
    # The unspaced codes match an indicator typed as "ค2.2".
    unspaced_codes = [code.replace(" ", "") for code in tags.standard_codes]
    parts = [tags.title, tags.summary, tags.subject, tags.unit, tags.indicator]
    return encode_search_text(" | ".join([*parts, *standards, *unspaced_codes]))


def list_media_ids(item: ContentItem | ContentItemSave) -> set[UUID]:
    return {file_id for file_id in (item.video_file_id, item.cover_file_id) if file_id}


def require_publishable(item: ContentItem, body: ParsedRichText) -> None:
    body.require_no_problems("bodyMarkdown")
    codes = ContentErrorCode
    requirements: dict[ContentKind, list[tuple[object, ContentErrorCode, str]]] = {
        ContentKind.ARTICLE: [(body.blocks, codes.LESSON_BODY_REQUIRED, "bodyMarkdown")],
        ContentKind.VIDEO: [(item.video_file_id, codes.LESSON_VIDEO_REQUIRED, "videoFileId")],
        ContentKind.PAST_EXAM: [
            (item.duration_min, codes.LESSON_TIME_LIMIT_REQUIRED, "timeLimitMin"),
            (item.question_count, codes.LESSON_QUESTIONS_REQUIRED, "questions"),
        ],
    }
    for value, code, field in requirements[item.kind]:
        if not value:
            raise ConflictError(code, f"a published {item.kind} needs {field}", field=field)


def require_current_revision(item: ContentItem, request: ContentItemSave) -> None:
    """A retry of a save that succeeded has an old revision but the same values, and passes."""
    if request.base_revision in (None, item.revision):
        return
    names = [*ContentItemTags.model_fields, "body_markdown", "video_file_id", "cover_file_id"]
    if any(getattr(item, name) != getattr(request, name) for name in names):
        raise ConflictError(
            ContentErrorCode.LESSON_EDITED_ELSEWHERE,
            f"base_revision={request.base_revision} is not revision={item.revision}",
        )


async def inspect_video(uow: UnitOfWork, file_id: UUID) -> int | None:
    """Return the video's length in seconds, and refuse a file that phones cannot play."""
    file = await uow.session.get_one(StoredFile, file_id)
    try:
        if file.mime not in VIDEO_EXTENSIONS_BY_MIME:
            raise UnplayableVideoError(f"mime={file.mime} is not MP4 or QuickTime")
        read_range = partial(uow.runtime.adapters.file_storage.read_range, file.key)
        return await read_video_seconds(read_range, file.size_bytes)
    except UnplayableVideoError as error:
        raise InvalidInputError(
            ContentErrorCode.LESSON_VIDEO_UNPLAYABLE, str(error), field="videoFileId"
        ) from error


async def apply_media(
    uow: UnitOfWork, caller: Caller, item: ContentItem, request: ContentItemSave
) -> None:
    await require_attachable_files(uow, caller, list_media_ids(request), list_media_ids(item))
    cover_id = request.cover_file_id
    if cover_id and not (await uow.session.get_one(StoredFile, cover_id)).is_image:
        raise InvalidInputError(
            ContentErrorCode.LESSON_COVER_NOT_IMAGE,
            f"cover_file_id={cover_id} is not an image",
            field="coverFileId",
        )
    item.cover_file_id = cover_id
    video_id = request.video_file_id if item.kind is ContentKind.VIDEO else None
    if video_id != item.video_file_id:
        item.video_seconds = await inspect_video(uow, video_id) if video_id else None
        item.video_file_id = video_id


def get_duration_min(
    item: ContentItem, request: ContentItemSave, body: ParsedRichText
) -> int | None:
    match item.kind:
        case ContentKind.VIDEO:
            return math.ceil(item.video_seconds / 60) if item.video_seconds else None
        case ContentKind.ARTICLE:
            return math.ceil(len(body.plain_text) / READING_CHARACTERS_PER_MINUTE) or None
        case ContentKind.PAST_EXAM:
            return request.time_limit_min


async def apply_tags(uow: UnitOfWork, item: ContentItem, request: ContentItemSave) -> None:
    previous_unit = (item.level, item.learning_area, item.unit_sort_key)
    for name in ContentItemTags.model_fields:
        setattr(item, name, getattr(request, name))
    item.search_text = build_search_text(request)
    item.unit_sort_key = build_unit_sort_key(request.subject, request.unit)
    if (item.level, item.learning_area, item.unit_sort_key) != previous_unit:
        item.position = await get_next_position(uow, item)


async def save_item(
    uow: UnitOfWork, caller: Caller, item_id: UUID, request: ContentItemSave
) -> ContentItemDetail:
    """Create a draft, or update an item. A published item changes at once, so must stay valid."""
    caller.require_permission(Permission.PUBLISH_CONTENT)
    if await uow.session.scalar(select(ContentItem.id).where(ContentItem.id == item_id)):
        item = await get_editable_item(uow, caller, item_id, lock=True)
        require_current_revision(item, request)
    else:
        item = ContentItem(
            id=item_id, org_id=caller.org_id, kind=request.kind, image_ids=[], revision=0
        )
    previous_media_ids = list_media_ids(item)
    body = await parse_rich_text(uow, caller, request.body_markdown, item.image_ids)
    await apply_media(uow, caller, item, request)
    await apply_tags(uow, item, request)
    item.body_markdown = request.body_markdown
    item.body = body.stored
    item.image_ids = body.image_ids
    item.duration_min = get_duration_min(item, request, body)
    item.revision += 1
    item.updated_at = uow.now
    if item.status is ContentStatus.PUBLISHED:
        require_publishable(item, body)
    uow.session.add(item)
    await uow.session.flush()
    await delete_unreferenced_files(uow, previous_media_ids - list_media_ids(item))
    return await build_item_detail(uow, caller, item)


async def publish_item(uow: UnitOfWork, caller: Caller, item_id: UUID) -> None:
    item = await get_editable_item(uow, caller, item_id, lock=True)
    require_publishable(
        item, await parse_rich_text(uow, caller, item.body_markdown, item.image_ids)
    )
    item.status = ContentStatus.PUBLISHED
    item.published_at = item.published_at or uow.now
    item.updated_at = uow.now


async def unpublish_item(uow: UnitOfWork, caller: Caller, item_id: UUID) -> None:
    item = await get_editable_item(uow, caller, item_id, lock=True)
    if item.status is ContentStatus.PUBLISHED:
        item.status = ContentStatus.UNPUBLISHED
        item.updated_at = uow.now


async def delete_item(uow: UnitOfWork, caller: Caller, item_id: UUID) -> None:
    """Students' progress and teachers' assignments may point at any item that is not a draft."""
    item = await get_editable_item(uow, caller, item_id, lock=True)
    if item.status is not ContentStatus.DRAFT:
        raise ConflictError(ContentErrorCode.LESSON_WAS_PUBLISHED, f"status={item.status}")
    await uow.session.delete(item)
    await delete_unreferenced_files(uow, list_media_ids(item))
