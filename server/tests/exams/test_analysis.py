from io import BytesIO

import pytest
from openpyxl import load_workbook

from rabiang.organisations.models import Role
from tests.support.classes import create_class
from tests.support.exams import (
    build_answers,
    build_exam_body,
    build_questions,
    create_class_exam,
    create_paper,
    finish_attempt,
    get_score,
    sit_exam,
    start_attempt,
)


async def correct_key(teacher, exam_id, question_index, answer_index, **fields):
    body = {"questionIndex": question_index, "answerIndex": answer_index, **fields}
    return await teacher.put(f"/class-exams/{exam_id}/key", json=body)


async def get_analysis(teacher, exam_id):
    return (await teacher.get(f"/class-exams/{exam_id}/analysis")).raise_for_status().json()


async def test_statistics_summarise_the_class(school, teacher):
    students = [await school.add_member(Role.STUDENT) for _ in range(3)]
    exam_id = await create_class_exam(teacher, await create_class(teacher, students))
    for student, correct_count in zip(students, (4, 4, 10), strict=True):
        await sit_exam(student, exam_id, build_answers(correct_count, 10))

    statistics = (await get_analysis(teacher, exam_id))["statistics"]

    assert (statistics["mean"], statistics["median"]) == (60, 40)
    assert statistics["standardDeviation"] == pytest.approx(800**0.5)
    assert statistics["distribution"] == [0, 0, 0, 0, 2, 0, 0, 0, 0, 1]


async def test_exam_without_takers_has_questions_and_no_statistics(teacher, exam_id):
    analysis = await get_analysis(teacher, exam_id)

    assert analysis["statistics"] is None
    assert {item["verdict"] for item in analysis["items"]} == {"noData"}


async def test_corrected_key_rescores_a_finished_attempt(student, teacher, exam_id):
    await sit_exam(student, exam_id, build_answers(7, 10))

    await correct_key(teacher, exam_id, 9, 1)

    assert (await student.get(f"/class-exams/{exam_id}")).json()["ownAttempts"][0]["score"] == 80


async def test_repeated_correction_is_recorded_once(student, teacher, exam_id):
    await sit_exam(student, exam_id, build_answers(7, 10))

    for _ in range(2):
        await correct_key(teacher, exam_id, 9, 1)

    [change] = (await get_analysis(teacher, exam_id))["keyChanges"]
    assert (change["oldAnswerIndex"], change["changedScoreCount"]) == (0, 1)


async def test_voided_question_leaves_the_denominator(student, teacher, exam_id):
    attempt_id = await sit_exam(student, exam_id, build_answers(7, 10))

    await correct_key(teacher, exam_id, 9, None)

    assert await get_score(student, attempt_id) == 78


async def test_attempt_that_was_open_is_scored_with_the_corrected_key(student, teacher, exam_id):
    attempt_id = await start_attempt(student, exam_id)
    await correct_key(teacher, exam_id, 0, 3)

    await finish_attempt(student, attempt_id, [3])

    assert (await student.get(f"/class-exams/{exam_id}")).json()["ownAttempts"][0]["score"] == 10


async def test_last_question_cannot_be_voided(teacher, school_class):
    exam_id = await create_class_exam(teacher, school_class, build_questions(1))

    assert (await correct_key(teacher, exam_id, 0, None)).json()["code"] == "exam_last_question"


@pytest.mark.parametrize(("applies_to_group", "expected_key"), [(True, 2), (False, 0)])
async def test_correction_can_apply_to_the_classes_set_together(
    teacher, applies_to_group, expected_key
):
    class_ids = [(await create_class(teacher))["id"] for _ in range(2)]
    body = build_exam_body(class_ids, await create_paper(teacher, build_questions(2)))
    first, second = (await teacher.post("/class-exams", json=body)).json()

    await correct_key(teacher, first["id"], 0, 2, appliesToGroup=applies_to_group)

    assert (await get_analysis(teacher, second["id"]))["items"][0]["answerIndex"] == expected_key


async def test_workbook_lists_scores_and_answers(student, teacher, exam_id):
    await sit_exam(student, exam_id, [0, 1])

    response = await teacher.get(f"/class-exams/{exam_id}/export")

    rows = list(load_workbook(BytesIO(response.content)).worksheets[0].values)
    assert rows[1][1:7] == ("Student", 1, 10, "ก", "ข", None)


@pytest.mark.parametrize("path", ["", "/progress", "/analysis", "/export"])
async def test_another_schools_admin_cannot_read_the_exam(outsider, exam_id, path):
    assert (await outsider.get(f"/class-exams/{exam_id}{path}")).status_code == 404


async def test_another_schools_admin_cannot_read_a_result(outsider, student, exam_id):
    attempt_id = await sit_exam(student, exam_id, [0])

    assert (await outsider.get(f"/exam-attempts/{attempt_id}/result")).status_code == 404


@pytest.mark.parametrize("path", ["progress", "analysis"])
async def test_statement_count_does_not_grow_with_takers(school, teacher, record_statements, path):
    statement_counts = []
    for taker_count in (1, 4):
        students = [await school.add_member(Role.STUDENT) for _ in range(taker_count)]
        exam_id = await create_class_exam(teacher, await create_class(teacher, students))
        for student in students:
            await sit_exam(student, exam_id, [0])
        with record_statements() as statements:
            (await teacher.get(f"/class-exams/{exam_id}/{path}")).raise_for_status()
        statement_counts.append(len(statements))

    assert statement_counts[0] == statement_counts[1]
