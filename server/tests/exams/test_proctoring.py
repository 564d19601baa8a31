from datetime import datetime, timedelta

import pytest

from tests.support.exams import (
    finish_attempt,
    get_score,
    request_start,
    save_answers,
    sit_exam,
    start_attempt,
)


async def get_taker(teacher, exam_id):
    return (await teacher.get(f"/class-exams/{exam_id}/progress")).json()["takers"][0]


@pytest.fixture
async def late_attempt_id(student, exam_id, clock):
    """3 correct answers arrived in time, and 4 more after the grace period."""
    attempt_id = await start_attempt(student, exam_id)
    await save_answers(student, attempt_id, [0] * 3)
    clock.advance(timedelta(minutes=31, seconds=1))
    await finish_attempt(student, attempt_id, [0] * 7, isTimeout=True)
    return attempt_id


async def test_live_view_counts_saved_answers(student, teacher, exam_id):
    await save_answers(student, await start_attempt(student, exam_id), [0, 1, -1, 2])

    taker = await get_taker(teacher, exam_id)

    assert (taker["status"], taker["answeredCount"]) == ("inProgress", 3)


async def test_answers_within_the_grace_period_count(student, exam_id, clock):
    attempt_id = await start_attempt(student, exam_id)
    clock.advance(timedelta(minutes=31))

    await finish_attempt(student, attempt_id, [0] * 7, isTimeout=True)

    assert await get_score(student, attempt_id) == 70


async def test_late_answers_wait_for_the_teacher(teacher, exam_id, late_attempt_id):
    taker = await get_taker(teacher, exam_id)

    assert taker["score"] == 30
    assert (taker["lateAnswers"]["changedCount"], taker["lateAnswers"]["scoreIfAccepted"]) == (
        4,
        70,
    )


@pytest.mark.parametrize(("is_accepted", "expected_score"), [(True, 70), (False, 30)])
async def test_teacher_decides_on_late_answers(
    student, teacher, exam_id, late_attempt_id, is_accepted, expected_score
):
    url = f"/class-exams/{exam_id}/late-answers/{late_attempt_id}"

    await teacher.put(url, json={"isAccepted": is_accepted})

    assert await get_score(student, late_attempt_id) == expected_score


@pytest.mark.parametrize(("minutes", "expected"), [(40, False), (70, True)])
async def test_late_answers_are_marked_when_they_follow_the_release(
    student, teacher, closing_exam_id, clock, minutes, expected
):
    attempt_id = await start_attempt(student, closing_exam_id)
    clock.advance(timedelta(minutes=minutes))

    await save_answers(student, attempt_id, [0])

    assert (await get_taker(teacher, closing_exam_id))["lateAnswers"]["isAfterRelease"] is expected


async def test_repeated_extra_time_extends_an_open_attempt_once(student, teacher, exam_id, clock):
    attempt_id = await start_attempt(student, exam_id)
    url = f"/class-exams/{exam_id}/students/{student.user_id}/extra-time"

    for _ in range(2):
        await teacher.put(url, json={"extraMinutes": 10})

    state = await save_answers(student, attempt_id, [])
    assert datetime.fromisoformat(state["deadlineAt"]) == clock.time + timedelta(minutes=40)


async def test_extra_time_applies_to_a_later_start(student, teacher, exam_id, clock):
    url = f"/class-exams/{exam_id}/students/{student.user_id}/extra-time"
    await teacher.put(url, json={"extraMinutes": 15})

    sitting = (await request_start(student, exam_id)).json()

    assert datetime.fromisoformat(sitting["deadlineAt"]) == clock.time + timedelta(minutes=45)


async def test_repeated_retake_allows_one_attempt_after_closing(
    student, teacher, closing_exam_id, clock
):
    await sit_exam(student, closing_exam_id, [0])
    clock.advance(timedelta(hours=2))
    for _ in range(2):
        await teacher.put(f"/class-exams/{closing_exam_id}/students/{student.user_id}/retake")

    await sit_exam(student, closing_exam_id, [0])

    assert (await request_start(student, closing_exam_id)).status_code == 409


async def test_repeated_retake_notifies_the_student_once(student, teacher, exam_id):
    await sit_exam(student, exam_id, [0])

    for _ in range(2):
        await teacher.put(f"/class-exams/{exam_id}/students/{student.user_id}/retake")

    notifications = (await student.get("/notifications")).json()["items"]
    assert [item["path"] for item in notifications].count(f"class-exams/{exam_id}") == 1


async def test_allowance_needs_a_student_of_the_class(teacher, outsider, exam_id):
    response = await teacher.put(f"/class-exams/{exam_id}/students/{outsider.user_id}/retake")

    assert response.status_code == 404


@pytest.mark.parametrize(("minutes", "expected"), [(59, "notStarted"), (60, "absent")])
async def test_student_without_an_attempt_is_absent_after_closing(
    student, teacher, closing_exam_id, clock, minutes, expected
):
    clock.advance(timedelta(minutes=minutes))

    assert (await get_taker(teacher, closing_exam_id))["status"] == expected
