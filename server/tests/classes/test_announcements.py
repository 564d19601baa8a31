from uuid import uuid4

import pytest

from tests.support.classes import create_announcement, create_class


@pytest.fixture
async def announcement(teacher, school_class):
    return await create_announcement(teacher, school_class)


async def create_comment(author, announcement):
    """Return the comment's URL."""
    body = {"id": str(uuid4()), "text": "รับทราบ"}
    url = f"/announcements/{announcement['id']}/comments"
    (await author.post(url, json=body)).raise_for_status()
    return f"{url}/{body['id']}"


async def test_empty_announcement_is_refused(teacher, school_class):
    url = f"/classes/{school_class['id']}/announcements"

    response = await teacher.post(url, json={"id": str(uuid4()), "text": " "})

    assert response.json()["code"] == "announcement_empty"


async def test_retry_notifies_once(teacher, school_class, announcement, pushes):
    await create_announcement(teacher, school_class, id=announcement["id"])

    assert len(pushes) == 1


async def test_copy_is_posted_in_each_other_class(teacher, school_class):
    other_class = await create_class(teacher)

    await create_announcement(
        teacher, school_class, text="Bring a ruler", otherClassIds=[other_class["id"]]
    )

    assert "Bring a ruler" in (await teacher.get(f"/classes/{other_class['id']}/stream")).text


async def test_other_class_of_a_colleague_posts_nothing(admin, teacher, school_class):
    url = f"/classes/{school_class['id']}"
    other_class = await create_class(admin)
    body = {"id": str(uuid4()), "text": "Bring a ruler", "otherClassIds": [other_class["id"]]}

    response = await teacher.post(f"{url}/announcements", json=body)

    assert response.status_code == 404
    assert (await teacher.get(f"{url}/stream")).json()["items"] == []


async def test_student_cannot_delete_the_comment_of_another(teacher, student, announcement):
    assert (await student.delete(await create_comment(teacher, announcement))).status_code == 404


async def list_comments(member, announcement):
    return (await member.get(f"/announcements/{announcement['id']}/comments")).json()["items"]


async def test_teacher_deletes_a_students_comment(teacher, student, announcement):
    await teacher.delete(await create_comment(student, announcement))

    assert await list_comments(teacher, announcement) == []


async def test_comment_in_an_archived_class_cannot_be_deleted(teacher, student, announcement):
    comment_url = await create_comment(student, announcement)
    await teacher.post(f"/classes/{announcement['classId']}/archive")

    assert (await student.delete(comment_url)).json()["code"] == "class_archived"


async def test_comment_in_an_archived_class_does_not_offer_deletion(teacher, student, announcement):
    await create_comment(student, announcement)
    await teacher.post(f"/classes/{announcement['classId']}/archive")

    [comment] = await list_comments(student, announcement)

    assert comment["canDelete"] is False


@pytest.mark.parametrize(("method", "path"), [("GET", ""), ("DELETE", ""), ("GET", "/comments")])
async def test_admin_of_another_school_finds_nothing(outsider, announcement, method, path):
    response = await outsider.request(method, f"/announcements/{announcement['id']}{path}")

    assert response.status_code == 404


async def test_resource_address_gets_a_scheme(teacher, student, school_class):
    url = f"/classes/{school_class['id']}/resources"

    await teacher.put(f"{url}/{uuid4()}", json={"title": "Graphs", "url": "example.com/graphs"})

    assert (await student.get(url)).json()[0]["url"] == "https://example.com/graphs"


async def test_edit_changes_the_text_in_the_inbox(teacher, student, announcement):
    await teacher.put(f"/announcements/{announcement['id']}", json={"text": "งดเรียน"})

    [notification] = (await student.get("/notifications")).json()["items"]
    assert notification["body"] == "งดเรียน"


async def test_deletion_removes_the_text_from_the_inbox(teacher, student, announcement):
    await teacher.delete(f"/announcements/{announcement['id']}")

    assert (await student.get("/notifications")).json()["items"] == []
