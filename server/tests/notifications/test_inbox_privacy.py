import ast
from pathlib import Path
from uuid import UUID, uuid4

import pytest

import rabiang
from rabiang.account_deletion.service import erase_account
from rabiang.core.unit_of_work import open_unit_of_work
from rabiang.organisations.models import Role
from tests.support.classes import create_announcement
from tests.support.schools import read_json

COMMENT_TEXT = "รับทราบ"


@pytest.fixture
async def announcement(teacher, school_class):
    return await create_announcement(teacher, school_class)


@pytest.fixture
async def comment_url(student, announcement):
    body = {"id": str(uuid4()), "text": COMMENT_TEXT}
    url = f"/announcements/{announcement['id']}/comments"
    (await student.post(url, json=body)).raise_for_status()
    return f"{url}/{body['id']}"


async def list_inbox_bodies(member):
    return [item["body"] for item in (await read_json(member, "/notifications"))["items"]]


async def erase_member(runtime, member):
    async with open_unit_of_work(runtime) as uow:
        await erase_account(uow, UUID(member.user_id))


async def test_inbox_quotes_a_comment(teacher, comment_url):
    assert await list_inbox_bodies(teacher) == [COMMENT_TEXT]


async def test_push_quotes_a_comment(pushes, comment_url):
    _, payload = pushes[-1]

    assert payload.body == COMMENT_TEXT


async def test_deleted_comment_is_not_quoted(teacher, student, comment_url):
    await student.delete(comment_url)

    assert await list_inbox_bodies(teacher) == [""]


async def test_comment_of_a_deleted_announcement_is_not_quoted(teacher, announcement, comment_url):
    await teacher.delete(f"/announcements/{announcement['id']}")

    assert await list_inbox_bodies(teacher) == [""]


async def test_deleted_discover_comment_is_not_quoted(teacher, admin):
    thread_id, comment_id = str(uuid4()), str(uuid4())
    await teacher.post("/discover/threads", json={"id": thread_id, "text": "Fair", "imageIds": []})
    comments_url = f"/discover/threads/{thread_id}/comments"
    await admin.post(comments_url, json={"id": comment_id, "text": COMMENT_TEXT})

    await admin.delete(f"/discover/comments/{comment_id}")

    assert await list_inbox_bodies(teacher) == [""]


def list_content_arguments(source):
    """The source text of each argument of each `NotificationContent(...)` in `source`."""
    return [
        ast.unparse(argument)
        for node in ast.walk(ast.parse(source))
        if isinstance(node, ast.Call) and ast.unparse(node.func) == "NotificationContent"
        for argument in [*node.args, *(keyword.value for keyword in node.keywords)]
    ]


def test_every_sender_passes_a_text_field_as_a_quote():
    copied_texts = [
        f"{path}: {argument}"
        for path in Path(rabiang.__file__).parent.rglob("*.py")
        if "notify_members" in (source := path.read_text())
        for argument in list_content_arguments(source)
        if ".text" in argument and not argument.startswith("Quote(")
    ]

    assert copied_texts == []


async def test_account_deletion_removes_the_entries_that_it_caused(
    runtime, teacher, student, comment_url
):
    await erase_member(runtime, student)

    assert await list_inbox_bodies(teacher) == []


async def test_account_deletion_keeps_the_entries_that_others_caused(
    runtime, school, teacher, comment_url
):
    await erase_member(runtime, await school.add_member(Role.STUDENT))

    assert await list_inbox_bodies(teacher) == [COMMENT_TEXT]
