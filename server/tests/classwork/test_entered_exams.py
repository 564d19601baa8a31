"""An exam that a teacher scored or excused in the gradebook is not outstanding."""

import pytest

from tests.support.exams import create_class_exam, sit_exam
from tests.support.gradebook import GradebookClient


@pytest.fixture
async def exam_id(teacher, school_class):
    return await create_class_exam(teacher, school_class)


@pytest.fixture
def save_cell(teacher, student, school_class, exam_id):
    async def save_score(score, is_excused=False):
        gradebook = GradebookClient(teacher, school_class)
        (await gradebook.save_scores(exam_id, {student: score}, is_excused)).raise_for_status()

    return save_score


async def get_done_count(teacher, school_class):
    [item] = (await teacher.get(f"/classes/{school_class['id']}/classwork")).json()["items"]
    return item["progress"]["doneCount"]


@pytest.mark.parametrize(
    ("score", "is_excused", "expected_status"), [(1, False, "submitted"), (None, True, "excused")]
)
async def test_exam_moves_to_done(student, save_cell, score, is_excused, expected_status):
    await save_cell(score, is_excused)

    [item] = (await student.get("/to-do?sections=done")).json()["items"]

    assert item["standing"] == {"status": expected_status, "late": False, "score": None}


async def test_exam_leaves_home(student, save_cell):
    await save_cell(1)

    assert (await student.get("/home")).json()["agenda"] == []


async def test_cleared_cell_is_outstanding_again(student, save_cell):
    await save_cell(1)

    await save_cell(None)

    assert len((await student.get("/to-do")).json()["items"]) == 1


async def test_teacher_counts_the_student_as_done(teacher, school_class, save_cell):
    await save_cell(1)

    assert await get_done_count(teacher, school_class) == 1


async def test_excused_attempt_is_counted_once(teacher, student, school_class, exam_id, save_cell):
    await sit_exam(student, exam_id, [0])

    await save_cell(None, is_excused=True)

    assert await get_done_count(teacher, school_class) == 1
