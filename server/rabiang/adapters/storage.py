import asyncio
import os
import shutil
from collections.abc import Mapping
from pathlib import Path
from typing import BinaryIO, Protocol

from fastapi import Response
from fastapi.responses import FileResponse


class FileStorage(Protocol):
    async def save_file(self, key: str, source: BinaryIO) -> None: ...

    async def read_range(self, key: str, byte_range: range) -> bytes:
        """`byte_range` must be a non-empty range within the file."""

    async def delete_file(self, key: str) -> None: ...

    def build_response(self, key: str, mime: str, headers: Mapping[str, str]) -> Response:
        """Return a streaming response that honours the request's Range header."""


def get_relative_path(key: str) -> str:
    """Disk and S3 share this layout, so that copying the files moves a server between them."""
    return f"{key[:2]}/{key}"


class DiskFileStorage:
    def __init__(self, root_directory: Path) -> None:
        self.root_directory = root_directory

    def get_path(self, key: str) -> Path:
        return self.root_directory / get_relative_path(key)

    def write_atomically(self, key: str, source: BinaryIO) -> None:
        path = self.get_path(key)
        path.parent.mkdir(parents=True, exist_ok=True)
        partial_path = path.with_name(f"{key}.partial")
        try:
            with partial_path.open("wb") as destination:
                shutil.copyfileobj(source, destination)
                destination.flush()
                os.fsync(destination.fileno())
            partial_path.replace(path)
        finally:
            partial_path.unlink(missing_ok=True)

    async def save_file(self, key: str, source: BinaryIO) -> None:
        await asyncio.to_thread(self.write_atomically, key, source)

    def read_from_disk(self, key: str, byte_range: range) -> bytes:
        with self.get_path(key).open("rb") as file:
            file.seek(byte_range.start)
            return file.read(len(byte_range))

    async def read_range(self, key: str, byte_range: range) -> bytes:
        return await asyncio.to_thread(self.read_from_disk, key, byte_range)

    async def delete_file(self, key: str) -> None:
        await asyncio.to_thread(self.get_path(key).unlink, missing_ok=True)

    def build_response(self, key: str, mime: str, headers: Mapping[str, str]) -> Response:
        return FileResponse(self.get_path(key), media_type=mime, headers=headers)
