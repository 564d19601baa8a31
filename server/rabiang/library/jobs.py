from sqlalchemy import delete

from rabiang.core.unit_of_work import UnitOfWork
from rabiang.library.models import LibraryDocument
from rabiang.portal.jobs import DELETED_RECORD_RETENTION


async def purge_deleted_documents(uow: UnitOfWork) -> None:
    cutoff = uow.now - DELETED_RECORD_RETENTION
    await uow.session.execute(delete(LibraryDocument).where(LibraryDocument.deleted_at < cutoff))


SWEEPS = [purge_deleted_documents]
