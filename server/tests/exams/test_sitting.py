import asyncio
from datetime import datetime, timedelta
from uuid import uuid4

import pytest

from rabiang.organisations.models import Role
from rabiang.sweeps import run_sweeps
from tests.support.exams import (
    build_answers,
    build_changes,
    build_questions,
    create_class_exam,
    finish_attempt,
    get_result,
    get_score,
    request_start,
    save_answers,
    sit_exam,
    start_attempt,
)


async def test_seven_of_ten_scores_70(student, exam_id):
    attempt_id = await sit_exam(student, exam_id, build_answers(7, 10))

    assert await get_score(student, attempt_id) == 70


async def test_sweep_finishes_the_attempt_of_an_offline_student(student, exam_id, clock, runtime):
    attempt_id = await start_attempt(student, exam_id)
    await save_answers(student, attempt_id, [0] * 7)
    clock.advance(timedelta(minutes=32))

    await run_sweeps(runtime)

    # Back before the deadline, reading the result cannot be what finishes the attempt.
    clock.advance(timedelta(minutes=-10))
    assert await get_score(student, attempt_id) == 70


async def test_reading_an_expired_attempt_finishes_it(student, exam_id, clock):
    attempt_id = await start_attempt(student, exam_id)
    await save_answers(student, attempt_id, [0] * 7)
    clock.advance(timedelta(minutes=32))

    assert await get_score(student, attempt_id) == 70


async def test_second_start_resumes_with_the_same_order_and_saved_answers(
    student, teacher, school_class
):
    exam_id = await create_class_exam(
        teacher, school_class, shufflesQuestions=True, shufflesChoices=True
    )
    first = (await request_start(student, exam_id)).json()
    await save_answers(student, first["attemptId"], [2])

    second = (await request_start(student, exam_id)).json()

    assert second == {
        **first,
        "answers": [2] + [-1] * 9,
        "answerSequences": [1] + [0] * 9,
    }


async def test_concurrent_starts_make_one_attempt(student, exam_id):
    attempt_ids = await asyncio.gather(*(start_attempt(student, exam_id) for _ in range(3)))

    assert len(set(attempt_ids)) == 1


async def test_repeated_start_after_finishing_returns_the_finished_attempt(student, exam_id):
    attempt_id = await sit_exam(student, exam_id, [0])

    response = await student.post(f"/class-exams/{exam_id}/attempts", json={"id": attempt_id})

    assert response.json()["isFinished"] is True


async def test_repeated_finish_returns_the_same_result(student, exam_id):
    attempt_id = await start_attempt(student, exam_id)
    first = await finish_attempt(student, attempt_id, [0])

    assert await finish_attempt(student, attempt_id, [0]) == first


async def test_delayed_save_does_not_overwrite_a_newer_answer(student, exam_id):
    attempt_id = await start_attempt(student, exam_id)
    await save_answers(student, attempt_id, [0], sequence=9)

    await save_answers(student, attempt_id, [3, 0], sequence=8)

    assert (await request_start(student, exam_id)).json()["answers"][:2] == [0, 0]


async def test_answers_cannot_change_after_submitting(student, exam_id):
    attempt_id = await sit_exam(student, exam_id, build_answers(7, 10))

    await save_answers(student, attempt_id, [0] * 10, sequence=9)

    assert await get_score(student, attempt_id) == 70


@pytest.mark.parametrize("answers", [[4], [-2], [0] * 11])
async def test_answer_outside_the_paper_is_refused(student, exam_id, answers):
    attempt_id = await start_attempt(student, exam_id)

    body = {"changes": build_changes(answers)}
    response = await student.post(f"/exam-attempts/{attempt_id}/answers", json=body)

    assert response.status_code == 422


async def test_right_text_is_correct_in_all_24_orders(student, teacher, school_class):
    questions = build_questions(200, choices=["w", "x", "right", "z"], answerIndex=2)
    exam_id = await create_class_exam(teacher, school_class, questions, shufflesChoices=True)
    body = {"id": "00000000-0000-4000-8000-000000000001"}
    sitting = (await student.post(f"/class-exams/{exam_id}/attempts", json=body)).json()
    orders = sitting["choiceOrders"]
    answers = [
        next(index for index in order if "right" in str(question["choices"][index]))
        for question, order in zip(sitting["paper"]["questions"], orders, strict=True)
    ]

    await finish_attempt(student, sitting["attemptId"], answers)

    assert len(set(map(tuple, orders))) == 24
    assert (await get_result(student, sitting["attemptId"]))["report"]["correctCount"] == 200


async def test_shuffle_keeps_choices_that_depend_on_position(student, teacher, school_class):
    questions = [
        *build_questions(20, choices=["แมว", "ปลา", "นก", "ถูกทุกข้อ"]),
        *build_questions(20, choices=["แมว", "ปลา", "ก และ ข", "นก"]),
    ]
    exam_id = await create_class_exam(teacher, school_class, questions, shufflesChoices=True)

    orders = (await request_start(student, exam_id)).json()["choiceOrders"]

    assert {order[3] for order in orders[:20]} == {3}
    assert orders[20:] == [[0, 1, 2, 3]] * 20


@pytest.mark.parametrize(
    ("minutes", "expected_code"), [(9, "exam_not_open"), (11, None), (20, "exam_closed")]
)
async def test_server_clock_decides_whether_the_exam_is_open(
    student, teacher, school_class, clock, minutes, expected_code
):
    opens_at, closes_at = (clock.time + timedelta(minutes=offset) for offset in (10, 20))
    exam_id = await create_class_exam(
        teacher, school_class, opensAt=opens_at.isoformat(), closesAt=closes_at.isoformat()
    )
    clock.advance(timedelta(minutes=minutes))

    assert (await request_start(student, exam_id)).json().get("code") == expected_code


async def test_deadline_is_no_later_than_the_closing_time(student, closing_exam_id, clock):
    clock.advance(timedelta(minutes=50))

    sitting = (await request_start(student, closing_exam_id)).json()

    assert datetime.fromisoformat(sitting["deadlineAt"]) == clock.time + timedelta(minutes=10)


async def test_attempt_limit_is_enforced(student, exam_id):
    await sit_exam(student, exam_id, [0])

    assert (await request_start(student, exam_id)).json()["code"] == "exam_no_attempts_left"


async def test_timeout_with_time_left_keeps_the_attempt_open(student, exam_id):
    attempt_id = await start_attempt(student, exam_id)

    state = await finish_attempt(student, attempt_id, [0], isTimeout=True)

    assert state["isFinished"] is False


async def test_another_student_cannot_save_or_read_the_attempt(school, student, exam_id):
    other_student = await school.add_member(Role.STUDENT)
    url = f"/exam-attempts/{await sit_exam(student, exam_id, [0])}"

    responses = [
        await other_student.post(f"{url}/answers", json={}),
        await other_student.get(f"{url}/result"),
    ]

    assert [response.status_code for response in responses] == [404, 404]


async def test_statement_budgets_hold_for_40_questions(
    student, teacher, school_class, record_statements
):
    exam_id = await create_class_exam(teacher, school_class, build_questions(40))
    attempt_id = str(uuid4())

    with record_statements() as start_statements:
        await student.post(f"/class-exams/{exam_id}/attempts", json={"id": attempt_id})
    with record_statements() as save_statements:
        await save_answers(student, attempt_id, [0] * 25)
    with record_statements() as finish_statements:
        await finish_attempt(student, attempt_id, [0] * 40)

    assert len(start_statements) <= 6
    assert len(save_statements) <= 3
    assert len(finish_statements) <= 6
