from pathlib import Path
from uuid import UUID, uuid4

from rabiang.content.publishers import set_publisher_approval
from rabiang.core.unit_of_work import open_unit_of_work

SAMPLE_VIDEO_PATH = Path(__file__).parents[3] / "dev/server/seed/lessons/pythagoras.mp4"
SAMPLE_VIDEO_SECONDS = 40


def build_item_body(**overrides):
    return {
        "kind": "article",
        "title": "ทฤษฎีบทพีทาโกรัส",
        "level": "M2",
        "learningArea": "mathematics",
        "subject": "คณิตศาสตร์",
        "bodyMarkdown": "ด้านตรงข้ามมุมฉาก",
        **overrides,
    }


async def create_item(editor, **overrides):
    response = await editor.put(f"/content-items/{uuid4()}", json=build_item_body(**overrides))
    return response.raise_for_status().json()


async def publish_item(editor, item):
    (await editor.post(f"/content-items/{item['id']}/publish")).raise_for_status()
    return item


async def create_lesson(editor, **overrides):
    """A published item."""
    return await publish_item(editor, await create_item(editor, **overrides))


async def create_video_lesson(editor, **overrides):
    video = await editor.upload_file("clip.mp4", SAMPLE_VIDEO_PATH.read_bytes())
    return await create_lesson(editor, kind="video", videoFileId=video["id"], **overrides)


async def approve_publisher(runtime, org_id, is_approved=True):
    async with open_unit_of_work(runtime) as uow:
        await set_publisher_approval(uow.session, UUID(str(org_id)), is_approved=is_approved)


async def list_titles(member, path="/lessons", **params):
    page = (await member.get(path, params=params)).raise_for_status().json()
    return [item["title"] for item in page["items"]]
