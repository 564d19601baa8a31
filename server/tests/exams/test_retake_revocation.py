import asyncio
from datetime import datetime, timedelta

import pytest

from tests.support.exams import request_start, sit_exam, start_attempt


def build_retake_url(exam_id, student):
    return f"/class-exams/{exam_id}/students/{student.user_id}/retake"


async def get_release_time(teacher, exam_id):
    exam = (await teacher.get(f"/class-exams/{exam_id}")).json()
    return datetime.fromisoformat(exam["releasesAt"])


@pytest.fixture
async def retake_url(student, teacher, closing_exam_id):
    """The student has used the only attempt, and has been allowed a retake."""
    await sit_exam(student, closing_exam_id, [0])
    url = build_retake_url(closing_exam_id, student)
    (await teacher.put(url)).raise_for_status()
    return url


async def test_revoked_retake_cannot_be_started(student, teacher, closing_exam_id, retake_url):
    await teacher.delete(retake_url)

    response = await request_start(student, closing_exam_id)

    assert response.json().get("code") == "exam_no_attempts_left"


async def test_revocation_closes_the_exam_for_an_absent_student(
    student, teacher, closing_exam_id, clock
):
    clock.advance(timedelta(hours=2))
    url = build_retake_url(closing_exam_id, student)
    await teacher.put(url)

    await teacher.delete(url)

    assert (await request_start(student, closing_exam_id)).json().get("code") == "exam_closed"


async def test_revocation_restores_the_release_time(teacher, closing_exam_id, retake_url, clock):
    await teacher.delete(retake_url)

    expected = clock.time + timedelta(hours=1, seconds=60)
    assert await get_release_time(teacher, closing_exam_id) == expected


async def test_revocation_after_closing_releases_the_results_now(
    teacher, closing_exam_id, retake_url, clock
):
    clock.advance(timedelta(hours=2))

    await teacher.delete(retake_url)

    assert await get_release_time(teacher, closing_exam_id) == clock.time


async def test_revocation_keeps_an_early_release(teacher, closing_exam_id, retake_url, clock):
    await teacher.post(f"/class-exams/{closing_exam_id}/release")

    (await teacher.delete(retake_url)).raise_for_status()

    assert await get_release_time(teacher, closing_exam_id) == clock.time


async def test_open_retake_cannot_be_revoked(student, teacher, closing_exam_id, retake_url):
    await start_attempt(student, closing_exam_id)

    assert (await teacher.delete(retake_url)).json()["code"] == "exam_retake_started"


async def test_finished_retake_cannot_be_revoked(student, teacher, closing_exam_id, retake_url):
    await sit_exam(student, closing_exam_id, [0])

    assert (await teacher.delete(retake_url)).json()["code"] == "exam_retake_started"


async def test_one_of_a_simultaneous_start_and_revocation_is_refused(
    student, teacher, closing_exam_id, retake_url
):
    responses = await asyncio.gather(
        request_start(student, closing_exam_id), teacher.delete(retake_url)
    )

    assert [response.status_code for response in responses].count(409) == 1


async def test_repeated_revocation_notifies_the_student_once(student, teacher, retake_url):
    for _ in range(2):
        (await teacher.delete(retake_url)).raise_for_status()

    notifications = (await student.get("/notifications")).json()["items"]

    assert len(notifications) == 2  # The retake, and its revocation.


async def test_student_cannot_revoke_a_retake(student, retake_url):
    assert (await student.delete(retake_url)).status_code == 403
