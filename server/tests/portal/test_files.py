from datetime import timedelta

import pytest

from rabiang.sweeps import run_sweeps
from tests.support.files import is_downloadable, upload_image
from tests.support.portal import build_item_body, create_item

FILE_FIELDS = ["mediaFileId", "imageFileId"]


def build_file_fields(field, file):
    kind_fields = {"kind": "media", "url": None} if field == "mediaFileId" else {}
    return {**kind_fields, field: file["id"]}


async def edit_item(admin, item_id, **fields):
    (await admin.put(f"/portal/items/{item_id}", json=build_item_body(**fields))).raise_for_status()


@pytest.fixture
async def image(admin):
    return await upload_image(admin)


@pytest.mark.parametrize("field", FILE_FIELDS)
async def test_replaced_file_is_deleted(admin, image, field):
    item_id = await create_item(admin, **build_file_fields(field, image))

    await edit_item(admin, item_id, **build_file_fields(field, await upload_image(admin)))

    assert not await is_downloadable(admin, image)


async def test_renamed_item_keeps_its_file(admin, image):
    item_id = await create_item(admin, imageFileId=image["id"])

    await edit_item(admin, item_id, title="Timetable", imageFileId=image["id"])

    assert await is_downloadable(admin, image)


async def test_removed_file_stays_for_an_item_that_can_be_restored(admin, image):
    item_id, deleted_id = [await create_item(admin, imageFileId=image["id"]) for _ in range(2)]
    await admin.delete(f"/portal/items/{deleted_id}")

    await edit_item(admin, item_id)

    assert await is_downloadable(admin, image)


@pytest.mark.parametrize("field", FILE_FIELDS)
@pytest.mark.parametrize(("days", "expected"), [(29, True), (31, False)])
async def test_file_of_a_deleted_item_stays_until_the_purge(
    runtime, clock, admin, image, field, days, expected
):
    item_id = await create_item(admin, **build_file_fields(field, image))
    await admin.delete(f"/portal/items/{item_id}")
    clock.advance(timedelta(days=days))

    await run_sweeps(runtime)

    assert await is_downloadable(admin, image) is expected
