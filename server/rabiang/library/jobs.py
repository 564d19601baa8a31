from rabiang.core.unit_of_work import UnitOfWork
from rabiang.library.deletion import purge_documents
from rabiang.library.models import LibraryDocument
from rabiang.portal.jobs import DELETED_RECORD_RETENTION


async def purge_deleted_documents(uow: UnitOfWork) -> None:
    """Remove what an editor deleted and did not restore, with its files."""
    cutoff = uow.now - DELETED_RECORD_RETENTION
    await purge_documents(uow, LibraryDocument.deleted_at < cutoff)


SWEEPS = [purge_deleted_documents]
