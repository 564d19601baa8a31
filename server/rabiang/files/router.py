import asyncio
import mimetypes
from collections.abc import AsyncIterator
from typing import Annotated
from uuid import UUID, uuid4

from fastapi import APIRouter, Depends, Form, Path, Query, Response, UploadFile

from rabiang.accounts.authentication import RequestUser
from rabiang.core.unit_of_work import RequestUnitOfWork
from rabiang.files import service
from rabiang.files.access import get_readable_file
from rabiang.files.headers import BINARY_MIME, INLINE_MIMES, build_download_headers
from rabiang.files.images import THUMBNAIL_MIME
from rabiang.files.schemas import FileAccessQuery, FileRef
from rabiang.organisations.caller import load_caller

MAX_NAME_LENGTH = 255
MAX_CONCURRENT_STORE_COUNT = 3

router = APIRouter(prefix="/files", tags=["files"])
store_semaphore = asyncio.Semaphore(MAX_CONCURRENT_STORE_COUNT)


async def limit_concurrent_stores() -> AsyncIterator[None]:
    """Storing a received file takes a database connection, and memory for decoding or for S3."""
    async with store_semaphore:
        yield


@router.post("", status_code=201, dependencies=[Depends(limit_concurrent_stores, scope="function")])
async def upload_file(
    uow: RequestUnitOfWork,
    user: RequestUser,
    file: UploadFile,
    org_id: Annotated[UUID, Form(alias="orgId")],
    file_id: Annotated[
        UUID | None, Form(alias="id", description="Makes a retry return the first result")
    ] = None,
    name: Annotated[
        str | None, Form(description="Overrides the part's file name, which phones escape")
    ] = None,
) -> FileRef:
    caller = await load_caller(uow, user.login_session_id, org_id)
    file_name = (name or file.filename or "file")[-MAX_NAME_LENGTH:]
    declared_mime = file.content_type if file.content_type in INLINE_MIMES else None
    mime = declared_mime or mimetypes.guess_type(file_name)[0] or BINARY_MIME
    stored_file = await service.store_file(
        uow, caller, file_id or uuid4(), file_name, mime, file.file
    )
    return service.build_file_ref(caller, stored_file)


@router.head("/{fileId}", response_class=Response, name="get_file_headers")
@router.get("/{fileId}", response_class=Response)
async def download_file(
    uow: RequestUnitOfWork,
    user: RequestUser,
    file_id: Annotated[UUID, Path(alias="fileId")],
    query: Annotated[FileAccessQuery, Query()],
) -> Response:
    file = await get_readable_file(uow, user.user_id, file_id, query)
    is_thumbnail = query.thumbnail and file.is_image
    key, mime = (file.thumbnail_key, THUMBNAIL_MIME) if is_thumbnail else (file.key, file.mime)
    # The app caches by file id and erases that cache on sign-out. An HTTP cache would outlive it.
    headers = {**build_download_headers(file.name, mime), "Cache-Control": "no-store"}
    served_mime = mime if mime in INLINE_MIMES else BINARY_MIME
    return uow.runtime.adapters.file_storage.build_response(key, served_mime, headers)
