from datetime import datetime, timedelta

import pytest

from rabiang.sweeps import run_sweeps
from tests.support.exams import (
    build_exam_body,
    build_questions,
    create_paper,
    save_answers,
    sit_exam,
    start_attempt,
)


async def update_settings(teacher, exam_id, **changes):
    url = f"/class-exams/{exam_id}"
    settings = (await teacher.get(url)).json()
    (await teacher.put(url, json={**settings, **changes})).raise_for_status()


async def test_repeated_request_sets_one_exam(teacher, school_class):
    body = build_exam_body([school_class["id"]], await create_paper(teacher, build_questions(1)))

    first, second = [(await teacher.post("/class-exams", json=body)).json() for _ in range(2)]

    assert len(first) == 1
    assert second == first


async def test_closing_time_must_follow_opening_time(teacher, exam_id):
    body = {"title": "Test", "durationMinutes": 30, "closesAt": "2026-01-01T00:00:00Z"}

    response = await teacher.put(f"/class-exams/{exam_id}", json=body)

    assert response.json()["field"] == "closesAt"


async def test_duration_is_fixed_once_a_student_has_started(student, teacher, exam_id):
    await start_attempt(student, exam_id)

    body = {"title": "Test", "durationMinutes": 5}
    response = await teacher.put(f"/class-exams/{exam_id}", json=body)

    assert response.json()["code"] == "exam_already_started"


async def test_started_exam_cannot_be_postponed(student, teacher, exam_id):
    await start_attempt(student, exam_id)
    url = f"/class-exams/{exam_id}"
    exam = (await teacher.get(url)).json()
    tomorrow = datetime.fromisoformat(exam["serverTime"]) + timedelta(days=1)
    postponed = {**exam, "opensAt": tomorrow.isoformat(), "closesAt": None}

    response = await teacher.put(url, json=postponed)

    assert response.json()["code"] == "exam_cannot_be_postponed"
    assert response.json()["field"] == "opensAt"


async def test_deleted_exam_is_gone_with_its_attempts(student, teacher, exam_id):
    attempt_id = await sit_exam(student, exam_id, [0])

    await teacher.delete(f"/class-exams/{exam_id}")

    assert (await student.get(f"/exam-attempts/{attempt_id}/result")).status_code == 404


@pytest.mark.parametrize("is_started", [False, True])
async def test_editing_the_duration_is_offered_until_a_student_starts(
    student, teacher, exam_id, is_started
):
    if is_started:
        await start_attempt(student, exam_id)

    actions = (await teacher.get(f"/class-exams/{exam_id}")).json()["allowedActions"]

    assert ("editDurationAndShuffling" in actions) is not is_started


@pytest.mark.parametrize(("closing_minutes", "expected_minutes"), [(20, 20), (90, 30), (5, 10)])
async def test_new_closing_time_only_extends_an_open_attempt(
    student, teacher, closing_exam_id, clock, closing_minutes, expected_minutes
):
    clock.advance(timedelta(minutes=50))
    attempt_id = await start_attempt(student, closing_exam_id)

    closes_at = clock.time + timedelta(minutes=closing_minutes)
    await update_settings(teacher, closing_exam_id, closesAt=closes_at.isoformat())

    deadline_at = datetime.fromisoformat(
        (await save_answers(student, attempt_id, []))["deadlineAt"]
    )
    assert deadline_at == clock.time + timedelta(minutes=expected_minutes)


async def test_later_closing_time_does_not_reopen_an_expired_attempt(
    student, teacher, closing_exam_id, clock
):
    clock.advance(timedelta(minutes=50))
    attempt_id = await start_attempt(student, closing_exam_id)
    clock.advance(timedelta(minutes=12))

    await update_settings(teacher, closing_exam_id, closesAt=None)

    assert (await save_answers(student, attempt_id, []))["isFinished"] is True


async def test_postponed_exam_is_announced_when_it_opens(teacher, exam_id, clock, runtime, pushes):
    await run_sweeps(runtime)
    opens_at = clock.time + timedelta(days=1)
    await update_settings(teacher, exam_id, opensAt=opens_at.isoformat())
    pushes.clear()

    clock.advance(timedelta(days=1))
    await run_sweeps(runtime)

    assert [payload.title for _, payload in pushes] == ["เปิดให้ทำข้อสอบแล้ว"]
