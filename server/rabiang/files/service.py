import asyncio
import os
from collections.abc import Collection, Iterable, Set
from functools import partial
from typing import BinaryIO
from uuid import UUID, uuid4

from sqlalchemy import delete, func, select, union

from rabiang.core.database import Base
from rabiang.core.errors import ConflictError, InvalidInputError
from rabiang.core.unit_of_work import UnitOfWork
from rabiang.files.body_limit import build_file_too_large_error
from rabiang.files.errors import FileErrorCode
from rabiang.files.images import process_image
from rabiang.files.limits import MAX_FILE_BYTES
from rabiang.files.models import DeletedFile, StoredFile
from rabiang.files.schemas import FileRef
from rabiang.organisations.caller import Caller


def build_file_ref(caller: Caller, file: StoredFile) -> FileRef:
    return FileRef(
        id=file.id,
        org_id=file.org_id,
        owner_id=file.owner_id,
        name=file.name,
        mime=file.mime,
        size_bytes=file.size_bytes,
        width=file.width,
        height=file.height,
        uploaded_at=file.uploaded_at,
        url=caller.build_file_url(file.id),
        thumbnail_url=caller.build_file_url(file.id, thumbnail=True) if file.is_image else None,
    )


def measure_and_rewind(content: BinaryIO) -> int:
    size_bytes = content.seek(0, os.SEEK_END)
    content.seek(0)
    return size_bytes


async def store_file(
    uow: UnitOfWork, caller: Caller, file_id: UUID, name: str, mime: str, content: BinaryIO
) -> StoredFile:
    """Store `content` as the caller's file. A repeat with the same `file_id` returns the first."""
    existing = await uow.session.get(StoredFile, file_id)
    if existing and existing.owner_id == caller.user_id:
        return existing
    if await uow.session.get(DeletedFile, file_id):
        raise ConflictError(FileErrorCode.FILE_UNAVAILABLE, f"file_id={file_id} was deleted")
    size_bytes = measure_and_rewind(content)
    if size_bytes > MAX_FILE_BYTES:
        raise build_file_too_large_error(MAX_FILE_BYTES)
    if size_bytes == 0:
        raise InvalidInputError(FileErrorCode.FILE_EMPTY, "size_bytes=0", field="file")
    image = await asyncio.to_thread(process_image, content)
    content = image.content if image else content
    file = StoredFile(
        id=file_id,
        org_id=caller.org_id,
        owner_id=caller.user_id,
        key=uuid4().hex,
        name=name,
        mime=image.mime if image else mime,
        size_bytes=measure_and_rewind(content),
        width=image.width if image else None,
        height=image.height if image else None,
        uploaded_at=uow.now,
    )
    uow.session.add(file)
    await uow.session.flush()
    storage = uow.runtime.adapters.file_storage
    await storage.save_file(file.key, content)
    if image:
        try:
            await storage.save_file(file.thumbnail_key, image.thumbnail)
        except Exception:
            await storage.delete_file(file.key)
            raise
    return file


async def load_file_refs(
    uow: UnitOfWork, caller: Caller, file_ids: Iterable[UUID]
) -> dict[UUID, FileRef]:
    """Load, in one statement, the files attached to records that `caller` may read."""
    distinct_ids = set(file_ids)
    if not distinct_ids:
        return {}
    files = await uow.session.scalars(select(StoredFile).where(StoredFile.id.in_(distinct_ids)))
    return {file.id: build_file_ref(caller, file) for file in files}


def pick_file_refs(file_refs: dict[UUID, FileRef], file_ids: Iterable[UUID]) -> list[FileRef]:
    """Return the files of one record in its order, without any that were deleted."""
    return [file_refs[file_id] for file_id in file_ids if file_id in file_refs]


async def require_attachable_files(
    uow: UnitOfWork, caller: Caller, file_ids: Iterable[UUID], attached_ids: Collection[UUID] = ()
) -> None:
    """Refuse `file_ids` that the caller does not own, except the record's `attached_ids`."""
    new_ids = set(file_ids) - set(attached_ids)
    if not new_ids:
        return
    owned_count = await uow.session.scalar(
        select(func.count()).where(
            StoredFile.id.in_(new_ids),
            StoredFile.owner_id == caller.user_id,
            StoredFile.org_id == caller.org_id,
        )
    )
    if owned_count != len(new_ids):
        raise ConflictError(
            FileErrorCode.FILE_UNAVAILABLE,
            f"the caller owns only {owned_count} of {len(new_ids)} file_ids",
        )


async def delete_files(uow: UnitOfWork, file_ids: Collection[UUID]) -> None:
    """Delete the rows now and the bytes after the commit. The caller checks who may."""
    storage = uow.runtime.adapters.file_storage
    files = await uow.session.scalars(
        delete(StoredFile).where(StoredFile.id.in_(file_ids)).returning(StoredFile)
    )
    for file in files:
        uow.session.add(DeletedFile(id=file.id))
        uow.run_after_commit(partial(storage.delete_file, file.key))
        uow.run_after_commit(partial(storage.delete_file, file.thumbnail_key))


async def delete_unreferenced_files(uow: UnitOfWork, file_ids: Set[UUID]) -> None:
    """Delete those of `file_ids` that no foreign key of any domain refers to.

    An id inside an array or a rich text has no foreign key, so the caller excludes those.
    """
    if not file_ids:
        return
    await uow.session.flush()
    columns = [
        foreign_key.parent
        for table in Base.metadata.tables.values()
        for foreign_key in table.foreign_keys
        if foreign_key.column.table is StoredFile.__table__
    ]
    referenced_ids = await uow.session.scalars(
        union(*(select(column).where(column.in_(file_ids)) for column in columns))
    )
    await delete_files(uow, file_ids - set(referenced_ids))
