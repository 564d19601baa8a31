"""Parse Markdown when it is saved, store `ParsedRichText.stored`, and sign it for each response."""

import asyncio
from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import and_, or_, select

from rabiang.core.unit_of_work import UnitOfWork
from rabiang.files.models import StoredFile
from rabiang.organisations.caller import Caller
from rabiang.rich_text.markup import find_image_ids
from rabiang.rich_text.parser import ImageSizes, ParsedRichText, StoredRichText, parse_markdown
from rabiang.rich_text.schemas import (
    RichText,
    RichTextImage,
    RichTextPreview,
    RichTextPreviewRequest,
)


async def load_image_sizes(
    uow: UnitOfWork, caller: Caller, file_ids: set[UUID], attached_ids: Collection[UUID]
) -> ImageSizes:
    if not file_ids:
        return {}
    is_owned = and_(StoredFile.owner_id == caller.user_id, StoredFile.org_id == caller.org_id)
    rows = await uow.session.execute(
        select(StoredFile.id, StoredFile.width, StoredFile.height).where(
            StoredFile.id.in_(file_ids), or_(is_owned, StoredFile.id.in_(attached_ids))
        )
    )
    return {row.id: (row.width, row.height) for row in rows if row.width and row.height}


async def parse_rich_texts(
    uow: UnitOfWork, caller: Caller, sources: Sequence[str], attached_ids: Collection[UUID] = ()
) -> list[ParsedRichText]:
    """Parse `sources` with at most one statement.

    An image must be the caller's own, or one of the record's `attached_ids`.
    """
    image_ids = find_image_ids("\n".join(sources))
    image_sizes = await load_image_sizes(uow, caller, image_ids, attached_ids)
    return await asyncio.to_thread(lambda: [parse_markdown(text, image_sizes) for text in sources])


async def parse_rich_text(
    uow: UnitOfWork, caller: Caller, markdown: str, attached_ids: Collection[UUID] = ()
) -> ParsedRichText:
    return (await parse_rich_texts(uow, caller, [markdown], attached_ids))[0]


def build_rich_text(caller: Caller, stored: StoredRichText) -> RichText:
    """Sign the images of a record that `caller` may read. Runs no statement."""
    rich_text = RichText.model_validate(stored)
    for block in rich_text.blocks:
        if isinstance(block, RichTextImage):
            block.url = caller.build_file_url(block.file_id)
    return rich_text


async def build_preview(
    uow: UnitOfWork, caller: Caller, request: RichTextPreviewRequest
) -> RichTextPreview:
    granted_ids = [
        file_id
        for file_id in find_image_ids(request.markdown)
        if caller.build_file_url(file_id) in request.image_urls
    ]
    parsed = await parse_rich_text(uow, caller, request.markdown, granted_ids)
    return RichTextPreview(content=build_rich_text(caller, parsed.stored), problems=parsed.problems)
