"""Exams and lessons in the lists that they share with assignments."""

from tests.support.assignments import create_assignment
from tests.support.content import create_lesson
from tests.support.exams import create_class_exam, sit_exam


async def get_only_item(member, school_class):
    [item] = (await member.get(f"/classes/{school_class['id']}/classwork")).json()["items"]
    return item


async def test_finished_exam_is_counted(teacher, student, school_class):
    await sit_exam(student, await create_class_exam(teacher, school_class), [0])

    assert (await get_only_item(teacher, school_class))["progress"]["doneCount"] == 1


async def test_finished_exam_shows_the_student_no_score(teacher, student, school_class):
    await sit_exam(student, await create_class_exam(teacher, school_class), [0])

    standing = (await get_only_item(student, school_class))["standing"]

    assert (standing["status"], standing["score"]) == ("submitted", None)


async def test_lesson_without_a_due_time_is_for_later(admin, teacher, student, school_class):
    lesson = await create_lesson(admin)
    body = {"classIds": [school_class["id"]], "itemIds": [lesson["id"]]}
    (await teacher.post("/lesson-assignments", json=body)).raise_for_status()

    [item] = (await student.get("/to-do")).json()["items"]

    assert (item["kind"], item["section"]) == ("lesson", "later")


async def test_only_the_teacher_sees_who_finished_an_attached_lesson(
    admin, teacher, student, school_class
):
    lesson = await create_lesson(admin)
    assignment = await create_assignment(teacher, school_class, lessonIds=[lesson["id"]])

    student_view = (await student.get(f"/assignments/{assignment['id']}")).json()

    assert assignment["lessons"][0]["finishedStudentIds"] == []
    assert student_view["lessons"][0]["finishedStudentIds"] is None
