import pytest

from tests.support.content import create_lesson
from tests.support.exams import build_answers, build_questions, create_class_exam, sit_exam

QUESTIONS = build_questions(4, standardCode="ค 1.1")


@pytest.fixture
async def lessons(admin):
    await create_lesson(admin, title="matching", standardCodes=["ค 1.1"])
    await create_lesson(admin, title="other level", standardCodes=["ค 1.1"], level="P4")
    await create_lesson(admin, title="other standard", standardCodes=["ค 2.2"])


async def list_suggested_titles(student):
    suggestions = (await student.get("/lesson-suggestions")).json()
    return [suggestion["lesson"]["title"] for suggestion in suggestions]


@pytest.mark.parametrize(("correct_count", "expected_titles"), [(1, ["matching"]), (2, [])])
async def test_standard_below_half_suggests_its_lessons(
    teacher, student, school_class, lessons, correct_count, expected_titles
):
    exam_id = await create_class_exam(teacher, school_class, QUESTIONS)

    await sit_exam(student, exam_id, build_answers(correct_count, 4))

    assert await list_suggested_titles(student) == expected_titles


async def test_unreleased_result_suggests_nothing(teacher, student, school_class, lessons):
    closes_at = "2027-01-12T09:00:00+07:00"
    exam_id = await create_class_exam(teacher, school_class, QUESTIONS, closesAt=closes_at)

    await sit_exam(student, exam_id, build_answers(0, 4))

    assert await list_suggested_titles(student) == []
