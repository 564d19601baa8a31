from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from rabiang.core.pagination import Page
from rabiang.core.unit_of_work import RequestUnitOfWork
from rabiang.library import categories, documents, search
from rabiang.library.access import (
    LibraryCategoryId,
    LibraryDocumentId,
    LibraryEditor,
    lock_document,
)
from rabiang.library.schemas import (
    LibraryCategoryCreate,
    LibraryCategoryInput,
    LibraryCategorySummary,
    LibraryDocumentCreate,
    LibraryDocumentDetail,
    LibraryDocumentMove,
    LibraryDocumentQuery,
    LibraryDocumentUpdate,
    LibraryListItem,
)
from rabiang.organisations.caller import RequestCaller

router = APIRouter(prefix="/orgs/{orgId}/library", tags=["library"])


@router.get("/categories")
async def list_library_categories(
    uow: RequestUnitOfWork, caller: RequestCaller
) -> list[LibraryCategorySummary]:
    return await categories.list_categories(uow, caller)


@router.post("/categories", status_code=204)
async def create_library_category(
    uow: RequestUnitOfWork, caller: LibraryEditor, body: LibraryCategoryCreate
) -> None:
    await categories.create_category(uow, caller, body)


@router.put("/categories/{categoryId}", status_code=204)
async def update_library_category(
    uow: RequestUnitOfWork,
    caller: LibraryEditor,
    category_id: LibraryCategoryId,
    body: LibraryCategoryInput,
) -> None:
    await categories.update_category(uow, caller, category_id, body)


@router.delete("/categories/{categoryId}", status_code=204)
async def delete_library_category(
    uow: RequestUnitOfWork,
    caller: LibraryEditor,
    category_id: LibraryCategoryId,
    move_to_id: Annotated[
        UUID | None, Query(alias="moveToId", description="The category that takes its documents")
    ] = None,
) -> None:
    await categories.delete_category(uow, caller, category_id, move_to_id)


@router.get("/documents")
async def list_library_documents(
    uow: RequestUnitOfWork, caller: RequestCaller, query: Annotated[LibraryDocumentQuery, Query()]
) -> Page[LibraryListItem]:
    return await search.list_documents(uow, caller, query)


@router.post("/documents", status_code=201)
async def create_library_document(
    uow: RequestUnitOfWork, caller: LibraryEditor, body: LibraryDocumentCreate
) -> LibraryDocumentDetail:
    return await documents.create_document(uow, caller, body)


@router.get("/documents/{documentId}")
async def get_library_document(
    uow: RequestUnitOfWork, caller: RequestCaller, document_id: LibraryDocumentId
) -> LibraryDocumentDetail:
    return await documents.get_document_detail(uow, caller, document_id)


@router.put("/documents/{documentId}")
async def update_library_document(
    uow: RequestUnitOfWork,
    caller: LibraryEditor,
    document_id: LibraryDocumentId,
    body: LibraryDocumentUpdate,
) -> LibraryDocumentDetail:
    return await documents.update_document(uow, caller, document_id, body)


@router.post("/documents/{documentId}/move", status_code=204)
async def move_library_document(
    uow: RequestUnitOfWork,
    caller: LibraryEditor,
    document_id: LibraryDocumentId,
    body: LibraryDocumentMove,
) -> None:
    await documents.move_document(uow, caller, document_id, body.category_id)


@router.delete("/documents/{documentId}", status_code=204)
async def delete_library_document(
    uow: RequestUnitOfWork, caller: LibraryEditor, document_id: LibraryDocumentId
) -> None:
    document = await lock_document(uow, caller, document_id, allows_deleted=True)
    document.deleted_at = uow.now


@router.post("/documents/{documentId}/restore", status_code=204)
async def restore_library_document(
    uow: RequestUnitOfWork, caller: LibraryEditor, document_id: LibraryDocumentId
) -> None:
    document = await lock_document(uow, caller, document_id, allows_deleted=True)
    document.deleted_at = None
