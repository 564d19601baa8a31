"""Clearing a score or an excusal, from the grading queue or from the gradebook."""

import pytest

from tests.support.assignments import get_own_submission, return_work, submit_work
from tests.support.gradebook import GradebookClient


@pytest.fixture
def gradebook(teacher, school_class):
    return GradebookClient(teacher, school_class)


@pytest.fixture(params=["queue", "gradebook"])
def excuse_and_clear(request, teacher, student, assignment, gradebook):
    async def send_requests():
        await gradebook.save_scores(assignment["id"], {student: None}, is_excused=True)
        if request.param == "queue":
            await teacher.delete(f"/assignments/{assignment['id']}/grades/{student.user_id}")
        else:
            await gradebook.save_scores(assignment["id"], {student: None})

    return send_requests


async def test_returned_work_is_returned_again(teacher, student, assignment, excuse_and_clear):
    await submit_work(student, assignment)
    await return_work(teacher, assignment, student, comment="Show the steps")

    await excuse_and_clear()

    submission = await get_own_submission(student, assignment)
    assert (submission["status"], submission["comment"]) == ("returned", "Show the steps")


async def test_revised_work_waits_again(teacher, student, assignment, excuse_and_clear):
    await submit_work(student, assignment)
    await return_work(teacher, assignment, student)
    await submit_work(student, assignment)

    await excuse_and_clear()

    assert (await get_own_submission(student, assignment))["status"] == "submitted"


async def test_student_is_told_that_the_work_counts_again(student, excuse_and_clear):
    await excuse_and_clear()

    items = (await student.get("/notifications")).json()["items"]

    assert "No longer excused" in [item["titleEn"] for item in items]
