"""The file routes on S3 storage, against a real SeaweedFS."""

from dataclasses import replace
from io import BytesIO
from random import Random

import pytest

from rabiang.core.unit_of_work import open_unit_of_work
from rabiang.files.limits import MEGABYTE
from rabiang.files.service import delete_files
from rabiang.organisations.models import Role
from rabiang.production import create_file_storage
from tests.support.adapters import create_test_settings
from tests.support.content import SAMPLE_VIDEO_SECONDS, create_video_lesson
from tests.support.processes import require_programs, reserve_port
from tests.support.seaweedfs import SeaweedProcess

pytestmark = require_programs("weed")


@pytest.fixture(scope="module")
async def seaweed(tmp_path_factory):
    async with SeaweedProcess(tmp_path_factory.mktemp("s3")) as process:
        yield process


@pytest.fixture(autouse=True)
def use_s3_storage(runtime, seaweed, monkeypatch):
    def install_storage(**overrides):
        s3_settings = seaweed.s3_settings | overrides
        settings = create_test_settings(runtime.settings.database_url, None, **s3_settings)
        adapters = replace(runtime.adapters, file_storage=create_file_storage(settings))
        monkeypatch.setattr(runtime, "adapters", adapters)

    install_storage()
    return install_storage


async def list_paths(seaweed):
    return {item["path"] for item in await seaweed.store.list().collect_async()}


async def test_file_of_several_parts_downloads_unchanged(student):
    content = Random(1).randbytes(12 * MEGABYTE)
    file = await student.upload_file("video.mp4", content)

    response = await student.root.get(file["url"])

    assert (response.headers["content-type"], response.content) == ("video/mp4", content)


@pytest.mark.parametrize(
    ("range_header", "status_code", "content_range", "content"),
    [
        ("bytes=2-4", 206, "bytes 2-4/10", b"234"),
        ("bytes=7-", 206, "bytes 7-9/10", b"789"),
        ("bytes=-2", 206, "bytes 8-9/10", b"89"),
        ("bytes=8-99", 206, "bytes 8-9/10", b"89"),
        ("bytes=10-", 416, "bytes */10", b""),
        ("bytes=0-1,4-5", 200, None, b"0123456789"),
    ],
)
async def test_range_request(range_header, status_code, content_range, content, student):
    file = await student.upload_file(content=b"0123456789")

    response = await student.root.get(file["url"], headers={"Range": range_header})

    assert response.status_code == status_code
    assert (response.headers.get("content-range"), response.content) == (content_range, content)


async def test_head_request_gives_the_size(student):
    file = await student.upload_file(content=b"0123456789")

    assert (await student.root.head(file["url"])).headers["content-length"] == "10"


async def test_range_of_saved_bytes_can_be_read(runtime):
    await runtime.adapters.file_storage.save_file("key", BytesIO(b"0123456789"))

    assert await runtime.adapters.file_storage.read_range("key", range(2, 5)) == b"234"


async def test_video_length_is_read_from_the_bucket(school):
    editor = await school.add_member(Role.EDITOR)
    video = await create_video_lesson(editor)

    detail = (await editor.get(f"/lessons/{video['id']}")).json()

    assert detail["videoSeconds"] == SAMPLE_VIDEO_SECONDS


async def test_deleted_file_leaves_the_bucket(student, runtime, seaweed):
    earlier_paths = await list_paths(seaweed)
    file = await student.upload_file()
    [new_path] = await list_paths(seaweed) - earlier_paths

    async with open_unit_of_work(runtime) as uow:
        await delete_files(uow, [file["id"]])

    assert new_path not in await list_paths(seaweed)


async def test_unreachable_server_gives_503(student, use_s3_storage):
    file = await student.upload_file()
    use_s3_storage(s3_endpoint=f"http://127.0.0.1:{reserve_port()}")

    response = await student.root.get(file["url"])

    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")
