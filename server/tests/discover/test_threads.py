import asyncio
from uuid import UUID, uuid4

import pytest

from rabiang.core.unit_of_work import open_unit_of_work
from rabiang.discover.erasure import erase_user_data
from rabiang.organisations.models import Role
from tests.support.discover import (
    create_thread,
    list_feed_texts,
    request_comment,
    request_thread,
    upload_image,
)


@pytest.fixture
async def editor(school):
    return await school.add_member(Role.EDITOR)


@pytest.fixture
async def thread_url(teacher):
    return await create_thread(teacher, "Science fair")


@pytest.mark.parametrize(("length", "status_code"), [(0, 422), (2_000, 201), (2_001, 422)])
async def test_text_length_limits(length, status_code, teacher):
    assert (await request_thread(teacher, "ก" * length)).status_code == status_code


async def test_attachment_must_be_an_image(teacher):
    file = await teacher.upload_file()

    response = await request_thread(teacher, imageIds=[file["id"]])

    assert response.json()["code"] == "thread_image_invalid"


async def test_reader_can_download_the_image(teacher, editor):
    url = await create_thread(teacher, "", imageIds=[(await upload_image(teacher))["id"]])

    (image,) = (await editor.get(url)).json()["images"]

    assert (await editor.root.get(image["url"])).status_code == 200


async def test_repeated_likes_count_once(editor, thread_url):
    await asyncio.gather(*(editor.put(f"{thread_url}/like") for _ in range(3)))

    thread = (await editor.get(thread_url)).json()

    assert (thread["likeCount"], thread["isLiked"]) == (1, True)


@pytest.fixture
async def repeated_comment(editor, thread_url):
    comment_id = str(uuid4())
    for _ in range(2):
        await request_comment(editor, thread_url, id=comment_id)


async def test_repeated_comment_is_stored_once(repeated_comment, editor, thread_url):
    assert (await editor.get(thread_url)).json()["commentCount"] == 1


def test_repeated_comment_notifies_the_author_once(repeated_comment, teacher, pushes):
    assert [str(user_id) for user_id, _ in pushes] == [teacher.user_id]


async def test_following_feed_holds_only_followed_authors(admin, teacher, editor, thread_url):
    await create_thread(admin, "Notice")

    await editor.put(f"/discover/people/{teacher.user_id}/follow")

    assert await list_feed_texts(editor, isFollowingOnly=True) == {"Science fair"}


async def test_unfollowed_author_leaves_the_following_feed(teacher, editor, thread_url):
    follow_url = f"/discover/people/{teacher.user_id}/follow"
    (await editor.put(follow_url)).raise_for_status()

    await editor.delete(follow_url)

    assert await list_feed_texts(editor, isFollowingOnly=True) == set()


async def test_profile_counts_threads_and_followers(teacher, editor, thread_url):
    await editor.put(f"/discover/people/{teacher.user_id}/follow")

    profile = (await editor.get(f"/discover/people/{teacher.user_id}")).json()

    assert (profile["threadCount"], profile["followerCount"], profile["followingCount"]) == (
        1,
        1,
        0,
    )


async def test_author_edits_the_text(teacher, thread_url):
    await teacher.put(thread_url, json={"text": "Edited", "imageIds": []})

    assert await list_feed_texts(teacher) == {"Edited"}


async def test_admin_cannot_edit_the_thread_of_another(admin, thread_url):
    response = await admin.put(thread_url, json={"text": "Edited", "imageIds": []})

    assert response.status_code == 404


@pytest.mark.parametrize("is_author", [True, False])
async def test_author_or_an_admin_deletes_a_thread(is_author, admin, teacher, thread_url):
    await (teacher if is_author else admin).delete(thread_url)

    assert await list_feed_texts(teacher) == set()


async def test_reader_cannot_delete_a_thread(editor, thread_url):
    assert (await editor.delete(thread_url)).json()["code"] == "post_not_deletable"


async def test_another_organisation_gets_404(outsider, teacher, thread_url):
    comment_id = str(uuid4())
    await request_comment(teacher, thread_url, id=comment_id)

    responses = [
        await outsider.get(thread_url),
        await outsider.get(f"{thread_url}/comments"),
        await outsider.put(f"{thread_url}/like"),
        await outsider.delete(thread_url),
        await outsider.delete(f"/discover/comments/{comment_id}"),
        await outsider.get(f"/discover/people/{teacher.user_id}"),
        await request_comment(outsider, thread_url),
    ]

    assert {response.status_code for response in responses} == {404}


async def test_feed_leaves_out_another_organisation(outsider, thread_url):
    assert await list_feed_texts(outsider) == set()


async def test_feed_runs_three_statements(teacher, editor, record_statements):
    for author in (teacher, editor):
        await create_thread(author, imageIds=[(await upload_image(author))["id"]])

    with record_statements() as statements:
        await list_feed_texts(editor)

    assert len(statements) == 3


async def test_erasure_removes_the_threads_of_the_user(teacher, editor, thread_url, runtime):
    await request_comment(editor, thread_url)

    async with open_unit_of_work(runtime) as uow:
        await erase_user_data(uow, UUID(teacher.user_id))

    assert await list_feed_texts(editor) == set()
