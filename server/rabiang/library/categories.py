from uuid import UUID

from sqlalchemy import exists, func, select, update

from rabiang.core.errors import ConflictError
from rabiang.core.text import fold_for_search
from rabiang.core.unit_of_work import UnitOfWork
from rabiang.library.access import lock_category
from rabiang.library.deletion import purge_documents
from rabiang.library.errors import LibraryErrorCode
from rabiang.library.models import LibraryCategory, LibraryDocument
from rabiang.library.schemas import (
    LibraryCategoryCreate,
    LibraryCategoryInput,
    LibraryCategorySummary,
)
from rabiang.organisations.caller import Caller

MAX_CATEGORY_COUNT = 100


async def list_categories(uow: UnitOfWork, caller: Caller) -> list[LibraryCategorySummary]:
    document_count = select(func.count()).where(
        LibraryDocument.category_id == LibraryCategory.id, LibraryDocument.deleted_at.is_(None)
    )
    rows = await uow.session.execute(
        select(LibraryCategory.__table__, document_count.label("document_count"))
        .where(LibraryCategory.org_id == caller.org_id)
        .order_by(LibraryCategory.name)
    )
    return [LibraryCategorySummary.model_validate(row) for row in rows]


async def list_other_names(uow: UnitOfWork, caller: Caller, category_id: UUID) -> list[str]:
    names = await uow.session.scalars(
        select(LibraryCategory.name).where(
            LibraryCategory.org_id == caller.org_id, LibraryCategory.id != category_id
        )
    )
    return list(names)


def require_unused_name(name: str, other_names: list[str]) -> None:
    if fold_for_search(name) in map(fold_for_search, other_names):
        raise ConflictError(
            LibraryErrorCode.LIBRARY_CATEGORY_NAME_TAKEN, "name is already in use", field="name"
        )


async def create_category(uow: UnitOfWork, caller: Caller, request: LibraryCategoryCreate) -> None:
    if await uow.session.get(LibraryCategory, request.id):
        await lock_category(uow, caller, request.id)
        return
    other_names = await list_other_names(uow, caller, request.id)
    require_unused_name(request.name, other_names)
    if len(other_names) >= MAX_CATEGORY_COUNT:
        raise ConflictError(
            LibraryErrorCode.LIBRARY_TOO_MANY_CATEGORIES,
            f"the library has max_count={MAX_CATEGORY_COUNT} categories",
            params={"maxCount": str(MAX_CATEGORY_COUNT)},
        )
    uow.session.add(LibraryCategory(**dict(request), org_id=caller.org_id))


async def update_category(
    uow: UnitOfWork, caller: Caller, category_id: UUID, request: LibraryCategoryInput
) -> None:
    category = await lock_category(uow, caller, category_id)
    require_unused_name(request.name, await list_other_names(uow, caller, category_id))
    category.name, category.icon, category.tone = request.name, request.icon, request.tone


async def require_category(uow: UnitOfWork, caller: Caller, category_id: UUID) -> None:
    """Also keep the category from being deleted until this transaction ends."""
    found_id = await uow.session.scalar(
        select(LibraryCategory.id)
        .filter_by(id=category_id, org_id=caller.org_id)
        .with_for_update(read=True, key_share=True)
    )
    if found_id is None:
        raise ConflictError(
            LibraryErrorCode.LIBRARY_CATEGORY_GONE,
            f"category_id={category_id} not found",
            field="categoryId",
        )


async def delete_category(
    uow: UnitOfWork, caller: Caller, category_id: UUID, move_to_id: UUID | None
) -> None:
    category = await lock_category(uow, caller, category_id)
    is_in_category = LibraryDocument.category_id == category_id
    if move_to_id and move_to_id != category_id:
        await require_category(uow, caller, move_to_id)
        await uow.session.execute(
            update(LibraryDocument).where(is_in_category).values(category_id=move_to_id)
        )
    elif await uow.session.scalar(
        select(exists().where(is_in_category, LibraryDocument.deleted_at.is_(None)))
    ):
        raise ConflictError(
            LibraryErrorCode.LIBRARY_CATEGORY_NOT_EMPTY, f"category_id={category_id} has documents"
        )
    await purge_documents(uow, is_in_category)
    await uow.session.delete(category)
