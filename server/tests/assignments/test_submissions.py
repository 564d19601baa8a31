from datetime import datetime
from uuid import uuid4

import pytest

from tests.support.assignments import grade_work, submit_work


@pytest.mark.parametrize(
    ("sent_at", "expected_late"),
    [("2027-01-12T23:59:30+07:00", False), ("2027-01-13T00:00:00+07:00", True)],
)
async def test_due_time_includes_its_whole_minute(
    student, assignment, clock, sent_at, expected_late
):
    clock.time = datetime.fromisoformat(sent_at)

    assert (await submit_work(student, assignment)).json()["late"] is expected_late


async def test_retry_returns_the_first_submission(student, assignment):
    submission_id = str(uuid4())

    first, second = [await submit_work(student, assignment, id=submission_id) for _ in range(2)]

    assert first.json() == second.json()


async def test_empty_submission_is_refused(student, assignment):
    assert (await submit_work(student, assignment, text="  ")).json()["code"] == "submission_empty"


async def test_file_of_another_person_cannot_be_attached(student, teacher, assignment):
    file = await teacher.upload_file()

    response = await submit_work(student, assignment, fileIds=[file["id"]])

    assert response.json()["code"] == "file_unavailable"


async def test_teacher_can_download_a_submitted_file(student, teacher, assignment):
    file = await student.upload_file(content=b"answer")
    await submit_work(student, assignment, fileIds=[file["id"]])

    rows = (await teacher.get(f"/assignments/{assignment['id']}/submissions")).json()

    assert (await teacher.root.get(rows[0]["submission"]["files"][0]["url"])).content == b"answer"


async def test_student_cannot_list_submissions(student, assignment):
    assert (await student.get(f"/assignments/{assignment['id']}/submissions")).status_code == 403


async def test_student_sees_the_score_and_comment(student, teacher, assignment):
    await submit_work(student, assignment)
    await grade_work(teacher, assignment, student, 8, comment="ดีมาก")

    submission = (await student.get(f"/assignments/{assignment['id']}")).json()["ownSubmission"]

    assert (submission["score"], submission["comment"]) == (8, "ดีมาก")


@pytest.mark.parametrize("score", [-1, 11])
async def test_score_outside_the_range_is_refused(student, teacher, assignment, score):
    await submit_work(student, assignment)

    response = await grade_work(teacher, assignment, student, score)

    assert response.json()["code"] == "score_out_of_range"
