from tests.support.content import create_video_lesson, list_titles


async def save_progress(member, lesson, **body):
    (await member.put(f"/lessons/{lesson['id']}/progress", json=body)).raise_for_status()


async def get_lesson(member, lesson):
    return (await member.get(f"/lessons/{lesson['id']}")).json()


async def test_started_lesson_is_offered_to_continue(student, lesson):
    await save_progress(student, lesson, fraction=0.4)

    in_progress = (await student.get("/lesson-catalogue")).json()["inProgress"]

    assert [item["progressFraction"] for item in in_progress] == [0.4]


async def test_progress_is_private(student, teacher, lesson):
    await save_progress(student, lesson, fraction=0.4)

    assert (await get_lesson(teacher, lesson))["progressFraction"] == 0


async def test_video_finishes_at_ninety_percent(editor, student):
    video = await create_video_lesson(editor)

    await save_progress(student, video, fraction=0.9)

    assert await list_titles(student, "/my-lessons", studyList="finished") == [video["title"]]


async def test_rereading_keeps_a_lesson_finished(student, lesson):
    await save_progress(student, lesson, fraction=1, isFinished=True)
    await save_progress(student, lesson, fraction=0.1)

    assert (await get_lesson(student, lesson))["isFinished"] is True


async def test_delayed_save_does_not_move_a_newer_resume_point(student, lesson):
    await save_progress(student, lesson, fraction=0.7)
    await save_progress(student, lesson, fraction=0.2, ageSeconds=600)

    assert (await get_lesson(student, lesson))["progressFraction"] == 0.7


async def test_another_school_cannot_save_progress(outsider, lesson):
    response = await outsider.put(f"/lessons/{lesson['id']}/progress", json={"fraction": 1})

    assert response.status_code == 404


async def test_bookmark_is_listed_until_it_is_removed(student, lesson):
    await student.put(f"/lessons/{lesson['id']}/bookmark")
    assert await list_titles(student, "/my-lessons", studyList="bookmarked") == [lesson["title"]]

    await student.delete(f"/lessons/{lesson['id']}/bookmark")
    assert await list_titles(student, "/my-lessons", studyList="bookmarked") == []


async def test_unpublished_lesson_hides_its_content_and_keeps_progress(editor, student, lesson):
    await save_progress(student, lesson, fraction=1, isFinished=True)

    await editor.post(f"/content-items/{lesson['id']}/unpublish")

    detail = await get_lesson(student, lesson)
    assert (detail["isAvailable"], detail["content"], detail["isFinished"]) == (False, None, True)
