from uuid import UUID, uuid4

from fastapi import UploadFile

from rabiang.core.errors import InvalidInputError
from rabiang.core.unit_of_work import UnitOfWork
from rabiang.files.headers import BINARY_MIME
from rabiang.files.service import delete_files, store_file
from rabiang.organisations.caller import Caller
from rabiang.profiles.errors import ProfileErrorCode


async def replace_picture(
    uow: UnitOfWork, caller: Caller, old_file_id: UUID | None, upload: UploadFile | None
) -> UUID | None:
    """Delete the old photo or logo, and return the id of the stored `upload`, if there is one."""
    if old_file_id:
        await delete_files(uow, [old_file_id])
    if upload is None:
        return None
    file = await store_file(uow, caller, uuid4(), "picture", BINARY_MIME, upload.file)
    if not file.is_image:
        await uow.runtime.adapters.file_storage.delete_file(file.key)
        raise InvalidInputError(
            ProfileErrorCode.PICTURE_REQUIRED, "the file is not an image", field="file"
        )
    return file.id
