from typing import Any
from uuid import UUID

from sqlalchemy import select

from rabiang.core.errors import ConflictError, InvalidInputError, NotFoundError
from rabiang.core.unit_of_work import UnitOfWork
from rabiang.files.models import StoredFile
from rabiang.files.service import build_file_ref, require_attachable_files
from rabiang.library.access import lock_document
from rabiang.library.categories import require_category
from rabiang.library.deletion import delete_unused_files
from rabiang.library.errors import LibraryErrorCode
from rabiang.library.models import LibraryCategory, LibraryDocument, LibraryDocumentKind
from rabiang.library.schemas import (
    LibraryDocumentCreate,
    LibraryDocumentDetail,
    LibraryDocumentInput,
    LibraryDocumentUpdate,
)
from rabiang.library.search_columns import build_search_columns
from rabiang.organisations.caller import Caller
from rabiang.rich_text.service import build_rich_text, parse_rich_text

PDF_MIME = "application/pdf"


async def get_document_detail(
    uow: UnitOfWork, caller: Caller, document_id: UUID
) -> LibraryDocumentDetail:
    result = await uow.session.execute(
        select(LibraryDocument, LibraryCategory.name, StoredFile)
        .join(LibraryCategory, LibraryCategory.id == LibraryDocument.category_id)
        .outerjoin(StoredFile, StoredFile.id == LibraryDocument.file_id)
        .where(
            LibraryDocument.id == document_id,
            LibraryDocument.org_id == caller.org_id,
            LibraryDocument.deleted_at.is_(None),
        )
    )
    row = result.one_or_none()
    if row is None:
        raise NotFoundError(f"document_id={document_id} not found")
    document, category_name, file = row
    return LibraryDocumentDetail(
        id=document.id,
        kind=document.kind,
        title=document.title,
        category_id=document.category_id,
        category=category_name,
        updated_at=document.updated_at,
        revision=document.revision,
        file=build_file_ref(caller, file) if file else None,
        body=document.body,
        content=build_rich_text(caller, document.content) if document.content else None,
    )


async def build_pdf_columns(
    uow: UnitOfWork, caller: Caller, file_id: UUID | None, attached_ids: list[UUID]
) -> dict[str, Any]:
    await require_attachable_files(uow, caller, [file_id] if file_id else [], attached_ids)
    file = await uow.session.get(StoredFile, file_id) if file_id else None
    if file is None or file.mime != PDF_MIME:
        raise InvalidInputError(
            LibraryErrorCode.LIBRARY_PDF_REQUIRED, f"file_id={file_id} is not a PDF", field="fileId"
        )
    return {
        "file_id": file_id,
        "body": None,
        "content": None,
        "image_ids": [],
        "plain_text": "",
    }


async def build_article_columns(
    uow: UnitOfWork, caller: Caller, body: str | None, attached_ids: list[UUID]
) -> dict[str, Any]:
    parsed = await parse_rich_text(uow, caller, body or "", attached_ids)
    parsed.require_no_problems("body")
    if not parsed.blocks:
        raise InvalidInputError(
            LibraryErrorCode.LIBRARY_BODY_REQUIRED, "body is blank", field="body"
        )
    return {
        "file_id": None,
        "body": body,
        "content": parsed.stored,
        "image_ids": parsed.image_ids,
        "plain_text": parsed.plain_text,
    }


async def build_document_columns(
    uow: UnitOfWork, caller: Caller, request: LibraryDocumentInput, attached_ids: list[UUID]
) -> dict[str, Any]:
    await require_category(uow, caller, request.category_id)
    if request.kind is LibraryDocumentKind.PDF:
        columns = await build_pdf_columns(uow, caller, request.file_id, attached_ids)
    else:
        columns = await build_article_columns(uow, caller, request.body, attached_ids)
    return columns | {
        "kind": request.kind,
        "title": request.title,
        **build_search_columns(request.title, columns["plain_text"]),
        "category_id": request.category_id,
    }


async def create_document(
    uow: UnitOfWork, caller: Caller, request: LibraryDocumentCreate
) -> LibraryDocumentDetail:
    if await uow.session.get(LibraryDocument, request.id) is None:
        columns = await build_document_columns(uow, caller, request, [])
        uow.session.add(
            LibraryDocument(**columns, id=request.id, org_id=caller.org_id, updated_at=uow.now)
        )
        await uow.session.flush()
    return await get_document_detail(uow, caller, request.id)


async def update_document(
    uow: UnitOfWork, caller: Caller, document_id: UUID, request: LibraryDocumentUpdate
) -> LibraryDocumentDetail:
    """Refuse to overwrite another editor's save. A repeat of the same save changes nothing."""
    document = await lock_document(uow, caller, document_id)
    attached_ids = [document.file_id] if document.file_id else document.image_ids
    columns = await build_document_columns(uow, caller, request, attached_ids)
    if any(getattr(document, name) != value for name, value in columns.items()):
        if request.revision != document.revision:
            raise ConflictError(
                LibraryErrorCode.LIBRARY_DOCUMENT_CHANGED,
                f"revision={request.revision} is not the current revision={document.revision}",
                params={"revision": str(document.revision)},
            )
        previous_pdf_id = document.file_id
        removed_image_ids = set(document.image_ids) - set(columns["image_ids"])
        for name, value in columns.items():
            setattr(document, name, value)
        document.revision += 1
        document.updated_at = uow.now
        await uow.session.flush()
        await delete_unused_files(uow, previous_pdf_id, removed_image_ids)
    return await get_document_detail(uow, caller, document_id)


async def move_document(
    uow: UnitOfWork, caller: Caller, document_id: UUID, category_id: UUID
) -> None:
    document = await lock_document(uow, caller, document_id)
    await require_category(uow, caller, category_id)
    document.category_id = category_id
