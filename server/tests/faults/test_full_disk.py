"""Uploads to a real file system that holds 1 MB."""

import os
import tempfile
from io import BytesIO

import pytest
from PIL import Image
from sqlalchemy import select

from rabiang.files.limits import MEGABYTE
from rabiang.files.models import StoredFile
from tests.support.processes import run_program

pytestmark = pytest.mark.skipif(os.geteuid() != 0, reason="mounting a tmpfs needs root")

DISK_BYTES = MEGABYTE


@pytest.fixture
async def small_disk(tmp_path):
    await run_program("mount", "-t", "tmpfs", "-o", f"size={DISK_BYTES}", "tmpfs", tmp_path)
    yield tmp_path
    await run_program("umount", "--lazy", tmp_path)


@pytest.fixture
def storage_directory(small_disk, runtime, monkeypatch):
    monkeypatch.setattr(runtime.adapters.file_storage, "root_directory", small_disk)
    return small_disk


async def request_upload(member, content):
    return await member.root.post(
        "/files", data={"orgId": member.org_id}, files={"file": ("upload", content)}
    )


async def assert_nothing_is_stored(runtime, directory):
    async with runtime.create_session() as session:
        assert await session.scalar(select(StoredFile.id)) is None
    assert [name for _, _, names in os.walk(directory) for name in names] == []


async def test_upload_that_fills_the_disk_leaves_nothing(student, runtime, storage_directory):
    response = await request_upload(student, bytes(2 * DISK_BYTES))

    assert (response.status_code, response.json()["code"]) == (507, "storage_full")
    await assert_nothing_is_stored(runtime, storage_directory)


async def test_photo_whose_thumbnail_does_not_fit_leaves_nothing(
    student, runtime, storage_directory
):
    photo = BytesIO()
    Image.new("RGB", (8, 8)).save(photo, "PNG")

    response = await request_upload(student, photo.getvalue().ljust(DISK_BYTES, b"\0"))

    assert response.status_code == 507
    await assert_nothing_is_stored(runtime, storage_directory)


async def test_full_temporary_directory_gives_the_same_error(student, small_disk, monkeypatch):
    monkeypatch.setattr(tempfile, "tempdir", str(small_disk))

    response = await request_upload(student, bytes(3 * DISK_BYTES))

    assert (response.status_code, response.json()["code"]) == (507, "storage_full")
