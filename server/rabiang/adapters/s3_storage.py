"""File storage in a bucket of Amazon S3 or of a compatible server."""

import re
from collections.abc import Iterator, Mapping
from contextlib import contextmanager
from datetime import timedelta
from typing import BinaryIO

from fastapi import Response
from fastapi.responses import StreamingResponse
from obstore.exceptions import GenericError
from obstore.store import S3Store
from starlette.datastructures import Headers
from starlette.types import Receive, Scope, Send

from rabiang.adapters.storage import get_relative_path
from rabiang.core.errors import ServiceUnavailableError
from rabiang.core.settings import Settings

DOWNLOAD_CHUNK_BYTES = 256 * 1024
SINGLE_RANGE = re.compile(r"bytes=([0-9]{1,18})-([0-9]{0,18})|bytes=-([0-9]{1,18})")


@contextmanager
def convert_store_errors() -> Iterator[None]:
    try:
        yield
    except GenericError as error:
        raise ServiceUnavailableError("the request to the S3 server failed") from error


def parse_byte_range(header: str, size_bytes: int) -> range | None:
    """Return None for a header that is not one byte range. RFC 9110 lets a server ignore it."""
    match = SINGLE_RANGE.fullmatch(header)
    if not match:
        return None
    first, last, suffix_length = match.groups()
    if suffix_length:
        return range(max(size_bytes - int(suffix_length), 0), size_bytes)
    return range(int(first), min(int(last) + 1, size_bytes) if last else size_bytes)


class S3ObjectResponse(Response):
    """Streams an object, or one range of it. It calls S3 after the transaction has ended."""

    def __init__(self, store: S3Store, path: str, mime: str, headers: Mapping[str, str]) -> None:
        super().__init__()
        self.store = store
        self.path = path
        self.object_headers = {**headers, "Content-Type": mime, "Accept-Ranges": "bytes"}

    async def open_response(self, range_header: str, is_head: bool) -> Response:
        size_bytes = (await self.store.head_async(self.path))["size"]
        byte_range = parse_byte_range(range_header, size_bytes)
        headers = self.object_headers
        if byte_range is None:
            status_code, byte_range = 200, range(size_bytes)
        elif byte_range:
            status_code = 206
            headers["Content-Range"] = f"bytes {byte_range[0]}-{byte_range[-1]}/{size_bytes}"
        else:
            return Response(status_code=416, headers={"Content-Range": f"bytes */{size_bytes}"})
        headers["Content-Length"] = str(len(byte_range))
        if is_head:
            return Response(None, status_code, headers)
        result = await self.store.get_async(
            self.path, options={"range": (byte_range.start, byte_range.stop)}
        )
        return StreamingResponse(result.stream(DOWNLOAD_CHUNK_BYTES), status_code, headers)

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        range_header = Headers(scope=scope).get("range", "")
        with convert_store_errors():
            response = await self.open_response(range_header, scope["method"] == "HEAD")
        await response(scope, receive, send)


class S3FileStorage:
    def __init__(self, settings: Settings) -> None:
        self.store = S3Store(
            settings.s3_bucket,
            config={"endpoint": settings.s3_endpoint} if settings.s3_endpoint else None,
            region=settings.s3_region,
            access_key_id=settings.s3_access_key_id,
            secret_access_key=settings.s3_secret_access_key.get_secret_value(),
            # `timeout` covers a whole download, which proceeds at the speed of the phone.
            client_options={"allow_http": True, "timeout": "6h", "read_timeout": "30s"},
            # The app gives up after 15 seconds.
            retry_config={"max_retries": 3, "retry_timeout": timedelta(seconds=10)},
        )

    async def save_file(self, key: str, source: BinaryIO) -> None:
        with convert_store_errors():
            # Each part in flight is a 5 MB buffer.
            await self.store.put_async(get_relative_path(key), source, max_concurrency=1)

    async def read_range(self, key: str, byte_range: range) -> bytes:
        with convert_store_errors():
            content = await self.store.get_range_async(
                get_relative_path(key), start=byte_range.start, end=byte_range.stop
            )
            return bytes(content)

    async def delete_file(self, key: str) -> None:
        with convert_store_errors():
            await self.store.delete_async(get_relative_path(key))

    def build_response(self, key: str, mime: str, headers: Mapping[str, str]) -> Response:
        return S3ObjectResponse(self.store, get_relative_path(key), mime, headers)
