from typing import Annotated
from uuid import UUID

from fastapi import Depends, Path
from sqlalchemy import select

from rabiang.core.errors import NotFoundError
from rabiang.core.unit_of_work import UnitOfWork
from rabiang.library.models import LibraryCategory, LibraryDocument
from rabiang.organisations.caller import Caller, RequestCaller
from rabiang.organisations.permissions import Permission

LibraryCategoryId = Annotated[UUID, Path(alias="categoryId")]
LibraryDocumentId = Annotated[UUID, Path(alias="documentId")]


async def provide_library_editor(caller: RequestCaller) -> Caller:
    caller.require_permission(Permission.MANAGE_LIBRARY)
    return caller


LibraryEditor = Annotated[Caller, Depends(provide_library_editor)]


async def lock_category(uow: UnitOfWork, caller: Caller, category_id: UUID) -> LibraryCategory:
    category = await uow.session.scalar(
        select(LibraryCategory).filter_by(id=category_id, org_id=caller.org_id).with_for_update()
    )
    if category is None:
        raise NotFoundError(f"category_id={category_id} not found")
    return category


async def lock_document(
    uow: UnitOfWork, caller: Caller, document_id: UUID, *, allows_deleted: bool = False
) -> LibraryDocument:
    document = await uow.session.scalar(
        select(LibraryDocument).filter_by(id=document_id, org_id=caller.org_id).with_for_update()
    )
    if document is None or (document.deleted_at and not allows_deleted):
        raise NotFoundError(f"document_id={document_id} not found")
    return document
