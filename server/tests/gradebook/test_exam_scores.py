import pytest

from tests.support.exams import build_answers, build_questions, create_class_exam, sit_exam


@pytest.fixture
async def unreleased_exam_id(teacher, student, school_class):
    questions = build_questions(10, standardCode="ค 2.2")
    exam_id = await create_class_exam(teacher, school_class, questions, releaseRule="manual")
    await sit_exam(student, exam_id, build_answers(3, 10))
    return exam_id


async def test_exam_fills_the_teachers_cell_before_release(student, gradebook, unreleased_exam_id):
    assert (await gradebook.load_row(student))["cells"] == [{"state": "marked", "score": 3}]


async def test_attempt_score_cannot_be_typed_over(student, gradebook, unreleased_exam_id):
    response = await gradebook.save_scores(unreleased_exam_id, {student: 9})

    assert response.json()["code"] == "gradebook_score_locked"


async def test_unreleased_exam_is_in_no_running_score(student, gradebook, unreleased_exam_id):
    await gradebook.save_scores(await gradebook.add_column(), {student: 9})

    scores = (await student.get(f"{gradebook.url}/mine")).json()

    assert [item["cell"] for item in scores["items"] if item["kind"] == "exam"] == [None]
    assert [part["points"] for part in scores["parts"]] == [22.5, None, None, None]
    assert scores["total"] == 90


async def test_unreleased_exam_blocks_publishing(gradebook, unreleased_exam_id):
    response = await gradebook.publish()

    assert response.json()["code"] == "gradebook_exam_unreleased"
