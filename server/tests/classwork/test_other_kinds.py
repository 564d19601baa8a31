"""Exams and lessons in the lists that they share with assignments."""

import pytest

from tests.support.assignments import create_assignment
from tests.support.content import create_lesson
from tests.support.exams import create_class_exam, sit_exam


async def get_only_item(member, school_class):
    [item] = (await member.get(f"/classes/{school_class['id']}/classwork")).json()["items"]
    return item


async def assign_lesson(editor, teacher, school_class):
    lesson = await create_lesson(editor)
    body = {"classIds": [school_class["id"]], "itemIds": [lesson["id"]]}
    (await teacher.post("/lesson-assignments", json=body)).raise_for_status()
    return lesson


async def test_finished_exam_is_counted(teacher, student, school_class):
    await sit_exam(student, await create_class_exam(teacher, school_class), [0])

    assert (await get_only_item(teacher, school_class))["progress"]["doneCount"] == 1


async def test_finished_exam_shows_the_student_no_score(teacher, student, school_class):
    await sit_exam(student, await create_class_exam(teacher, school_class), [0])

    standing = (await get_only_item(student, school_class))["standing"]

    assert (standing["status"], standing["score"]) == ("submitted", None)


async def test_lesson_without_a_due_time_is_for_later(admin, teacher, student, school_class):
    await assign_lesson(admin, teacher, school_class)

    [item] = (await student.get("/to-do")).json()["items"]

    assert (item["kind"], item["section"]) == ("lesson", "later")


async def test_unpublished_lesson_leaves_the_to_do_list(admin, teacher, student, school_class):
    lesson = await assign_lesson(admin, teacher, school_class)

    (await admin.post(f"/content-items/{lesson['id']}/unpublish")).raise_for_status()

    assert (await student.get("/to-do")).json()["items"] == []


@pytest.mark.parametrize("collection", ["assignments", "class-exams", "lesson-assignments"])
async def test_deleting_work_tells_the_students_apps(
    admin, teacher, student, school_class, connect_socket, collection
):
    await {
        "assignments": lambda: create_assignment(teacher, school_class),
        "class-exams": lambda: create_class_exam(teacher, school_class),
        "lesson-assignments": lambda: assign_lesson(admin, teacher, school_class),
    }[collection]()
    item, socket = await get_only_item(teacher, school_class), await connect_socket(student)

    await teacher.delete(f"/{collection}/{item['id']}")

    assert await socket.wait_for_event("classwork:deleted") == {"classId": school_class["id"]}


async def test_only_the_teacher_sees_who_finished_an_attached_lesson(
    admin, teacher, student, school_class
):
    lesson = await create_lesson(admin)
    assignment = await create_assignment(teacher, school_class, lessonIds=[lesson["id"]])

    student_view = (await student.get(f"/assignments/{assignment['id']}")).json()

    assert assignment["lessons"][0]["finishedStudentIds"] == []
    assert student_view["lessons"][0]["finishedStudentIds"] is None
