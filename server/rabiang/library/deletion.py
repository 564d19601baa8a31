"""Deleting documents for good, and the files that a document no longer uses."""

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import ColumnElement, Text, cast, delete, exists, or_, select

from rabiang.content.models import ContentItem
from rabiang.core.unit_of_work import UnitOfWork
from rabiang.exams.models import ExamPaper, ExamVersion
from rabiang.files.service import delete_unreferenced_files
from rabiang.library.models import LibraryDocument


async def is_image_embedded(uow: UnitOfWork, image_id: UUID) -> bool:
    """An image's Markdown can be pasted into another article, a lesson or an exam question."""
    is_in_source = [
        exists().where(model.image_ids.contains([image_id]))
        for model in (LibraryDocument, ContentItem, ExamPaper)
    ]
    is_in_exam_version = exists().where(
        ExamVersion.has_images,
        or_(
            ExamVersion.rendered_paper_json.contains(str(image_id)),
            cast(ExamVersion.rendered_explanations, Text).contains(str(image_id)),
        ),
    )
    return bool(await uow.session.scalar(select(or_(*is_in_source, is_in_exam_version))))


async def delete_unused_files(
    uow: UnitOfWork, pdf_id: UUID | None, image_ids: Iterable[UUID]
) -> None:
    """Delete the files that a document had before it changed, unless a record still uses them."""
    file_ids = {image_id for image_id in image_ids if not await is_image_embedded(uow, image_id)}
    if pdf_id:
        file_ids.add(pdf_id)
    await delete_unreferenced_files(uow, file_ids)


async def purge_documents(uow: UnitOfWork, condition: ColumnElement[bool]) -> None:
    rows = await uow.session.execute(
        delete(LibraryDocument)
        .where(condition)
        .returning(LibraryDocument.file_id, LibraryDocument.image_ids)
    )
    for pdf_id, image_ids in rows.all():
        await delete_unused_files(uow, pdf_id, image_ids)
