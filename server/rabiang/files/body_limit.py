from starlette.datastructures import Headers
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from rabiang.accounts.authentication import authenticate_user
from rabiang.core.error_handlers import (
    CONVERTIBLE_ERRORS,
    build_error_response,
    convert_to_api_error,
)
from rabiang.core.errors import CoreErrorCode, TooLargeError
from rabiang.core.runtime import Runtime
from rabiang.core.unit_of_work import open_unit_of_work
from rabiang.files.errors import FileErrorCode
from rabiang.files.limits import MAX_FILE_BYTES, MAX_IMPORT_BYTES, MAX_JSON_BYTES, MEGABYTE

MULTIPART_OVERHEAD_BYTES = 64 * 1024


def build_file_too_large_error(max_bytes: int) -> TooLargeError:
    return TooLargeError(
        FileErrorCode.FILE_TOO_LARGE,
        f"the file exceeds max_bytes={max_bytes}",
        field="file",
        params={"maxMegabytes": str(max_bytes // MEGABYTE)},
    )


def check_body_size(byte_count: int, path: str, is_multipart: bool) -> None:
    if is_multipart:
        max_bytes = MAX_FILE_BYTES if path == "/files" else MAX_IMPORT_BYTES
        if byte_count > max_bytes + MULTIPART_OVERHEAD_BYTES:
            raise build_file_too_large_error(max_bytes)
    elif byte_count > MAX_JSON_BYTES:
        raise TooLargeError(
            CoreErrorCode.REQUEST_TOO_LARGE, f"the body exceeds max_bytes={MAX_JSON_BYTES}"
        )


class BodyLimitMiddleware:
    """Checks the size of a body, and the token of a form, before FastAPI spools it."""

    def __init__(self, app: ASGIApp, runtime: Runtime) -> None:
        self.app = app
        self.runtime = runtime

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            return await self.app(scope, receive, send)
        headers = Headers(scope=scope)
        is_multipart = headers.get("content-type", "").lower().startswith("multipart/")
        try:
            if is_multipart:
                _, _, token = headers.get("authorization", "").partition(" ")
                async with open_unit_of_work(self.runtime) as uow:
                    await authenticate_user(uow, token)
            check_body_size(int(headers.get("content-length", 0)), scope["path"], is_multipart)
        except CONVERTIBLE_ERRORS as error:
            return await build_error_response(convert_to_api_error(error))(scope, receive, send)
        byte_count = 0

        async def receive_within_limit() -> Message:
            nonlocal byte_count
            message = await receive()
            byte_count += len(message.get("body", b""))
            check_body_size(byte_count, scope["path"], is_multipart)
            return message

        return await self.app(scope, receive_within_limit, send)
