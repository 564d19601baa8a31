import pytest
from sqlalchemy import select

from rabiang.content.models import LessonAssignment
from tests.support.content import create_item

DUE_TODAY = "2027-01-11T23:59:00+07:00"


def assign_lesson(teacher, school_class, lesson, **fields):
    body = {"classIds": [school_class["id"]], "itemIds": [lesson["id"]], **fields}
    return teacher.post("/lesson-assignments", json=body)


def finish_lesson(student, lesson):
    body = {"fraction": 1, "isFinished": True}
    return student.put(f"/lessons/{lesson['id']}/progress", json=body)


@pytest.fixture
async def assignment_url(runtime, teacher, school_class, lesson):
    (await assign_lesson(teacher, school_class, lesson, dueAt=DUE_TODAY)).raise_for_status()
    async with runtime.create_session() as session:
        return f"/lesson-assignments/{await session.scalar(select(LessonAssignment.id))}"


async def test_teacher_sees_who_has_finished(teacher, student, lesson, assignment_url):
    await finish_lesson(student, lesson)

    students = (await teacher.get(assignment_url)).json()["students"]

    assert [row["finishedAt"] for row in students] == ["2027-01-11T02:00:00Z"]


async def test_student_sees_no_classmates(student, assignment_url):
    assert (await student.get(assignment_url)).json()["students"] is None


@pytest.mark.parametrize("method", ["GET", "PUT", "DELETE"])
async def test_another_school_gets_not_found(outsider, assignment_url, method):
    assert (await outsider.request(method, assignment_url, json={})).status_code == 404


async def test_assigning_again_notifies_once(teacher, school_class, lesson, pushes):
    pushes.clear()
    await assign_lesson(teacher, school_class, lesson)
    await assign_lesson(teacher, school_class, lesson)

    assert len(pushes) == 1


async def test_assigning_again_updates_the_unit(teacher, school_class, lesson, assignment_url):
    await assign_lesson(teacher, school_class, lesson, unit="ทบทวน")

    assert (await teacher.get(assignment_url)).json()["unit"] == "ทบทวน"


async def test_draft_cannot_be_assigned(teacher, editor, school_class):
    response = await assign_lesson(teacher, school_class, await create_item(editor))

    assert response.json()["code"] == "lesson_unavailable"


async def test_unpublishing_keeps_the_assignment_and_its_progress(
    teacher, editor, student, lesson, assignment_url
):
    await finish_lesson(student, lesson)

    await editor.post(f"/content-items/{lesson['id']}/unpublish")

    detail = (await teacher.get(assignment_url)).json()
    assert detail["lesson"]["isAvailable"] is False
    assert detail["students"][0]["finishedAt"] is not None


async def test_lesson_due_today_is_on_home_until_finished(student, lesson, assignment_url):
    assert lesson["title"] in (await student.get("/home")).text

    await finish_lesson(student, lesson)
    assert lesson["title"] not in (await student.get("/home")).text


async def test_tracking_takes_four_statements(teacher, assignment_url, record_statements):
    with record_statements() as statements:
        await teacher.get(assignment_url)

    assert len(statements) == 4
