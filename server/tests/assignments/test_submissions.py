import asyncio
from datetime import datetime
from uuid import uuid4

import pytest
from sqlalchemy import delete

from rabiang.assignments.models import Assignment
from tests.support.assignments import (
    extend_due_time,
    get_own_submission,
    grade_work,
    return_work,
    submit_work,
    update_assignment,
    withdraw_work,
)
from tests.support.locks import run_during_transaction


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

    url = f"/assignments/{assignment['id']}/submissions/{student.user_id}"
    version = (await teacher.get(url)).json()["versions"][0]

    assert (await teacher.root.get(version["files"][0]["url"])).content == b"answer"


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


AFTER_DUE_TIME = datetime.fromisoformat("2027-01-13T08:00:00+07:00")


async def test_simultaneous_retries_make_one_version(student, assignment):
    version_id = str(uuid4())

    await asyncio.gather(*(submit_work(student, assignment, id=version_id) for _ in range(3)))

    assert len((await get_own_submission(student, assignment))["versions"]) == 1


async def test_retry_with_changed_text_is_not_reported_as_sent(student, assignment):
    version_id = str(uuid4())
    await submit_work(student, assignment, id=version_id)

    response = await submit_work(student, assignment, id=version_id, text="x = 14")

    assert response.json()["code"] == "already_submitted"


async def test_withdrawn_work_does_not_count_as_on_time(student, assignment, clock):
    await submit_work(student, assignment)
    await withdraw_work(student, assignment)
    clock.time = AFTER_DUE_TIME

    assert (await submit_work(student, assignment)).json()["late"] is True


async def test_revision_after_the_due_time_stays_on_time(student, teacher, assignment, clock):
    await submit_work(student, assignment)
    await return_work(teacher, assignment, student)
    clock.time = AFTER_DUE_TIME

    assert (await submit_work(student, assignment)).json()["late"] is False


async def test_graded_work_cannot_be_withdrawn(student, teacher, assignment):
    await submit_work(student, assignment)
    await grade_work(teacher, assignment, student, 8)

    response = await withdraw_work(student, assignment)

    assert response.json()["code"] == "submission_not_withdrawable"


async def test_earlier_version_keeps_its_return_comment(student, teacher, assignment):
    await submit_work(student, assignment, text="first")
    await return_work(teacher, assignment, student, comment="Show your working")

    versions = (await submit_work(student, assignment, text="second")).json()["versions"]

    assert [(version["text"], version["returnComment"]) for version in versions] == [
        ("second", ""),
        ("first", "Show your working"),
    ]


async def test_withdrawing_a_revision_makes_the_work_returned_again(student, teacher, assignment):
    await submit_work(student, assignment)
    await return_work(teacher, assignment, student, comment="Show your working")
    await submit_work(student, assignment)

    await withdraw_work(student, assignment)

    submission = await get_own_submission(student, assignment)
    assert (submission["status"], submission["comment"]) == ("returned", "Show your working")


async def test_later_due_time_clears_lateness(student, teacher, assignment, clock):
    clock.time = AFTER_DUE_TIME
    await submit_work(student, assignment)

    await update_assignment(teacher, assignment, dueAt="2027-01-14T23:59:00+07:00")

    assert (await get_own_submission(student, assignment))["late"] is False


async def test_extension_applies_to_one_student(student, classmate, teacher, assignment, clock):
    await extend_due_time(teacher, assignment, student, "2027-01-15T23:59:00+07:00")
    clock.time = AFTER_DUE_TIME

    submissions = [await get_own_submission(member, assignment) for member in (student, classmate)]

    assert [submission["status"] for submission in submissions] == ["assigned", "missing"]


async def test_extension_before_the_due_time_is_refused(student, teacher, assignment):
    response = await extend_due_time(teacher, assignment, student, "2027-01-12T08:00:00+07:00")

    assert response.json()["code"] == "extension_too_early"


async def test_work_sent_during_the_deletion_is_refused(runtime, student, assignment):
    response = await run_during_transaction(
        runtime, delete(Assignment), submit_work(student, assignment)
    )

    assert response.status_code == 404


async def test_archived_class_takes_no_work(student, teacher, school_class, assignment):
    await teacher.post(f"/classes/{school_class['id']}/archive")

    assert (await submit_work(student, assignment)).json()["code"] == "class_archived"


async def test_assignment_reports_its_archived_class(student, teacher, school_class, assignment):
    await teacher.post(f"/classes/{school_class['id']}/archive")

    detail = (await student.get(f"/assignments/{assignment['id']}")).json()

    assert detail["isClassArchived"] is True
