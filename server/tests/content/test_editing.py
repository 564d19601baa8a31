import struct
from io import BytesIO
from unittest.mock import AsyncMock
from uuid import uuid4

import pytest
from PIL import Image

from rabiang.organisations.models import Role
from tests.support.content import (
    SAMPLE_VIDEO_PATH,
    SAMPLE_VIDEO_SECONDS,
    approve_publisher,
    build_item_body,
    create_item,
    create_lesson,
    create_video_lesson,
    list_titles,
)


async def upload_image(member):
    output = BytesIO()
    Image.new("RGB", (40, 30)).save(output, "PNG")
    return await member.upload_file("figure.png", output.getvalue())


def save_item(editor, item, **overrides):
    return editor.put(f"/content-items/{item['id']}", json=build_item_body(**overrides))


async def test_teacher_cannot_write_lessons(teacher):
    assert (await save_item(teacher, {"id": uuid4()})).status_code == 403


@pytest.mark.parametrize(
    ("method", "suffix", "body"),
    [
        ("GET", "", None),
        ("PUT", "", build_item_body()),
        ("DELETE", "", None),
        ("POST", "/publish", None),
        ("POST", "/unpublish", None),
        ("GET", "/unit", None),
        ("POST", "/move", {"index": 0}),
    ],
)
async def test_another_school_cannot_edit_a_shared_item(
    runtime, school, lesson, outsider, method, suffix, body
):
    await approve_publisher(runtime, school.id)

    response = await outsider.request(method, f"/content-items/{lesson['id']}{suffix}", json=body)

    assert response.status_code == 404


@pytest.mark.parametrize(
    ("fields", "expected_code"),
    [
        ({"bodyMarkdown": " "}, "lesson_body_required"),
        ({"bodyMarkdown": r"$\frac{1}{$"}, "rich_text_invalid"),
        ({"kind": "video"}, "lesson_video_required"),
        ({"kind": "pastExam"}, "lesson_time_limit_required"),
        ({"kind": "pastExam", "timeLimitMin": 30}, "lesson_questions_required"),
    ],
)
async def test_incomplete_draft_is_saved_but_not_published(editor, fields, expected_code):
    draft = await create_item(editor, **fields)

    response = await editor.post(f"/content-items/{draft['id']}/publish")

    assert response.json()["code"] == expected_code


async def test_published_item_refuses_a_broken_edit(editor, lesson):
    response = await save_item(editor, lesson, bodyMarkdown="$x^$")

    stored = (await editor.get(f"/content-items/{lesson['id']}")).json()
    assert response.json()["field"] == "bodyMarkdown"
    assert stored["bodyMarkdown"] == lesson["bodyMarkdown"]


async def test_save_of_a_stale_revision_is_refused(editor, lesson):
    await save_item(editor, lesson, title="first", baseRevision=1)

    response = await save_item(editor, lesson, title="second", baseRevision=1)

    assert response.json()["code"] == "lesson_edited_elsewhere"


async def test_retried_save_succeeds(editor, lesson):
    await save_item(editor, lesson, title="first", baseRevision=1)

    assert (await save_item(editor, lesson, title="first", baseRevision=1)).status_code == 200


async def test_unknown_standard_is_refused(editor, lesson):
    response = await save_item(editor, lesson, standardCodes=["ค 9.9"])

    assert response.status_code == 422


async def test_video_length_is_read_from_the_file(editor, student):
    video = await create_video_lesson(editor)

    detail = (await student.get(f"/lessons/{video['id']}")).json()

    assert (detail["videoSeconds"], detail["durationMin"]) == (SAMPLE_VIDEO_SECONDS, 1)


async def test_video_check_skips_the_media_data(editor, runtime, monkeypatch):
    media_box = struct.pack(">I4s", 1_000_008, b"mdat") + bytes(1_000_000)
    file = await editor.upload_file("clip.mp4", media_box + SAMPLE_VIDEO_PATH.read_bytes())
    storage = runtime.adapters.file_storage
    monkeypatch.setattr(storage, "read_range", AsyncMock(wraps=storage.read_range))

    response = await save_item(editor, {"id": uuid4()}, kind="video", videoFileId=file["id"])

    assert response.status_code == 200
    assert sum(len(call.args[1]) for call in storage.read_range.call_args_list) < 50_000


@pytest.mark.parametrize(
    ("name", "content"),
    [
        ("text.mp4", b"this is not a video file"),
        ("truncated.mp4", SAMPLE_VIDEO_PATH.read_bytes()[:5_000]),
        ("other-codec.mp4", SAMPLE_VIDEO_PATH.read_bytes().replace(b"avc1", b"vp09")),
        ("clip.avi", SAMPLE_VIDEO_PATH.read_bytes()),
    ],
    ids=["text", "truncated", "other codec", "other type"],
)
async def test_unplayable_video_is_refused(editor, name, content):
    file = await editor.upload_file(name, content)

    response = await save_item(editor, {"id": uuid4()}, kind="video", videoFileId=file["id"])

    assert response.json()["code"] == "lesson_video_unplayable"


async def test_replaced_cover_is_deleted(editor):
    cover = await upload_image(editor)
    item = await create_item(editor, coverFileId=cover["id"])

    await save_item(editor, item, coverFileId=(await upload_image(editor))["id"])

    assert (await editor.root.get(cover["url"])).status_code == 404


async def test_older_draft_restores_a_removed_image(editor):
    draft_markdown = f"![](image:{(await upload_image(editor))['id']})"
    item = await create_item(editor, bodyMarkdown=draft_markdown)
    (await save_item(editor, item, bodyMarkdown="No image")).raise_for_status()

    saved = (await save_item(editor, item, bodyMarkdown=draft_markdown)).json()

    assert [block["type"] for block in saved["body"]["blocks"]] == ["image"]


async def test_someone_elses_image_cannot_be_embedded(editor, student):
    image = await upload_image(student)

    item = await create_item(editor, bodyMarkdown=f"![](image:{image['id']})")

    assert item["body"]["blocks"] == []


async def test_student_can_load_an_articles_image(editor, student):
    image = await upload_image(editor)
    article = await create_lesson(editor, bodyMarkdown=f"![](image:{image['id']})")

    content = (await student.get(f"/lessons/{article['id']}")).json()["content"]

    assert (await student.root.get(content["body"]["blocks"][0]["url"])).status_code == 200


async def test_second_editor_previews_the_saved_images(school, editor):
    markdown = f"![](image:{(await upload_image(editor))['id']})"
    item = await create_item(editor, bodyMarkdown=markdown)
    colleague = await school.add_member(Role.EDITOR)
    saved = (await colleague.get(f"/content-items/{item['id']}")).json()
    body = {"markdown": markdown, "imageUrls": [saved["body"]["blocks"][0]["url"]]}

    preview = (await colleague.post("/rich-text/preview", json=body)).json()

    assert preview["problems"] == []


async def test_move_changes_the_order_for_students(editor, student):
    items = [await create_lesson(editor, title=title, unit="1") for title in "abc"]

    await editor.post(f"/content-items/{items[2]['id']}/move", json={"index": 0})

    assert await list_titles(student) == ["c", "a", "b"]


async def test_draft_can_be_deleted(editor):
    draft = await create_item(editor)

    await editor.delete(f"/content-items/{draft['id']}")

    assert await list_titles(editor, "/content-items") == []


async def test_item_that_was_published_cannot_be_deleted(editor, lesson):
    await editor.post(f"/content-items/{lesson['id']}/unpublish")

    response = await editor.delete(f"/content-items/{lesson['id']}")

    assert response.json()["code"] == "lesson_was_published"


async def test_workspace_counts_items_by_status(editor, lesson):
    await create_item(editor)

    overview = (await editor.get("/content-workspace")).json()

    assert (overview["draftCount"], overview["publishedCount"]) == (1, 1)


async def test_unit_names_are_offered_once(editor):
    for unit in ("Unit 1", "unit  1"):
        await create_item(editor, unit=unit)

    assert len((await editor.get("/content-units")).json()) == 1


async def test_item_brings_the_unit_names_of_its_own_level(editor):
    await create_item(editor, level="P1", unit="Counting")
    await create_item(editor, level="M2", unit="Roots")

    item = await create_item(editor, level="M2", unit="Triangles")

    assert [name["unit"] for name in item["unitNames"]] == ["Roots", "Triangles"]
