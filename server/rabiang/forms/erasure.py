from uuid import UUID

from sqlalchemy import delete

from rabiang.core.unit_of_work import UnitOfWork
from rabiang.files.service import delete_files
from rabiang.forms.models import FormResponse, FormResponseStatus


async def erase_user_data(uow: UnitOfWork, user_id: UUID) -> None:
    """Delete the user's unapproved responses. An approved one is the organisation's record."""
    signature_file_ids = await uow.session.scalars(
        delete(FormResponse)
        .where(FormResponse.user_id == user_id, FormResponse.status != FormResponseStatus.APPROVED)
        .returning(FormResponse.signature_file_id)
    )
    await delete_files(uow, [file_id for file_id in signature_file_ids if file_id])
