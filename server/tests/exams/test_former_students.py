import pytest

from rabiang.organisations.models import Role
from tests.support.classes import create_class
from tests.support.exams import build_answers, create_class_exam, get_result, sit_exam


@pytest.fixture
async def students(school):
    return [await school.add_member(Role.STUDENT) for _ in range(6)]


@pytest.fixture
async def school_class(teacher, students):
    return await create_class(teacher, students)


@pytest.fixture
async def exam_id(teacher, students, school_class):
    """Five students scored 80. A sixth scored 20, and then left the class."""
    exam_id = await create_class_exam(teacher, school_class)
    *current_students, former_student = students
    for student in current_students:
        await sit_exam(student, exam_id, build_answers(8, 10))
    await sit_exam(former_student, exam_id, build_answers(2, 10))
    url = f"/classes/{school_class['id']}/members/{former_student.user_id}"
    (await teacher.delete(url)).raise_for_status()
    return exam_id


async def test_analysis_excludes_a_former_student(teacher, exam_id):
    analysis = (await teacher.get(f"/class-exams/{exam_id}/analysis")).json()

    assert (analysis["takerCount"], analysis["statistics"]["mean"]) == (5, 80)


async def test_class_mean_excludes_a_former_student(students, exam_id):
    [attempt] = (await students[0].get(f"/class-exams/{exam_id}")).json()["ownAttempts"]

    result = await get_result(students[0], attempt["id"])

    assert result["report"]["classMean"] == 80


async def test_key_correction_counts_no_former_student(teacher, exam_id):
    await teacher.put(f"/class-exams/{exam_id}/key", json={"questionIndex": 9, "answerIndex": 1})

    [change] = (await teacher.get(f"/class-exams/{exam_id}/analysis")).json()["keyChanges"]

    assert change["changedScoreCount"] == 5
