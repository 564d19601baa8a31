"""A save of one answer has its own statement, which must refuse all that a larger save refuses."""

from datetime import timedelta

import pytest

from rabiang.organisations.models import MembershipStatus, Role
from tests.support.exams import (
    build_changes,
    finish_attempt,
    get_result,
    get_score,
    request_start,
    save_answers,
    start_attempt,
)


@pytest.fixture
async def attempt_id(student, exam_id):
    return await start_attempt(student, exam_id)


async def post_answer(client, attempt_id, **fields):
    change = {**build_changes([0])[0], **fields}
    return await client.post(f"/exam-attempts/{attempt_id}/answers", json={"changes": [change]})


async def test_answer_changes_only_its_question(student, exam_id, attempt_id):
    await post_answer(student, attempt_id, questionIndex=9, choiceIndex=3)

    assert (await request_start(student, exam_id)).json()["answers"] == [-1] * 9 + [3]


async def test_answer_takes_one_statement(student, attempt_id, record_statements):
    with record_statements() as statements:
        await save_answers(student, attempt_id, [0])

    assert len(statements) == 1


async def test_delayed_answer_does_not_overwrite_a_newer_one(student, exam_id, attempt_id):
    await save_answers(student, attempt_id, [0], sequence=9)

    await save_answers(student, attempt_id, [3], sequence=8)

    assert (await request_start(student, exam_id)).json()["answers"][0] == 0


@pytest.mark.parametrize(
    "fields", [{"questionIndex": 10}, {"questionIndex": 2**40}, {"choiceIndex": 4}]
)
async def test_answer_outside_the_paper_is_refused(student, attempt_id, fields):
    assert (await post_answer(student, attempt_id, **fields)).status_code == 422


async def test_answer_cannot_change_after_submitting(student, attempt_id):
    await finish_attempt(student, attempt_id, [1])

    await save_answers(student, attempt_id, [0], sequence=9)

    assert await get_score(student, attempt_id) == 0


async def test_answer_after_the_grace_period_waits_for_the_teacher(student, attempt_id, clock):
    clock.advance(timedelta(hours=3))

    await save_answers(student, attempt_id, [0])

    assert (await get_result(student, attempt_id))["lateStatus"] == "pending"


async def test_another_student_cannot_answer(school, attempt_id):
    other_student = await school.add_member(Role.STUDENT)

    assert (await post_answer(other_student, attempt_id)).status_code == 404


async def test_removed_student_cannot_answer(school, student, attempt_id):
    await school.update_membership(student, status=MembershipStatus.REMOVED)

    assert (await post_answer(student, attempt_id)).status_code == 403


async def test_signed_out_student_cannot_answer(student, attempt_id):
    await student.root.post("/auth/logout")

    assert (await post_answer(student, attempt_id)).status_code == 401
