import asyncio
from datetime import timedelta

import pytest

from tests.support.assignments import (
    get_own_submission,
    grade_work,
    return_work,
    submit_work,
    update_assignment,
    withdraw_work,
)
from tests.support.gradebook import GradebookClient


async def test_paper_work_is_graded_without_a_submission(student, teacher, assignment):
    submission = (await grade_work(teacher, assignment, student, 7)).json()

    assert (submission["status"], submission["score"], submission["late"]) == ("graded", 7, False)


async def test_only_one_of_two_simultaneous_grades_is_saved(student, teacher, admin, assignment):
    revision = (await submit_work(student, assignment)).json()["revision"]

    responses = await asyncio.gather(
        grade_work(teacher, assignment, student, 8, revision=revision),
        grade_work(admin, assignment, student, 5, revision=revision),
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


async def test_grade_for_a_replaced_version_is_refused(student, teacher, assignment):
    revision = (await submit_work(student, assignment)).json()["revision"]
    await withdraw_work(student, assignment)
    await submit_work(student, assignment, text="x = 14")

    response = await grade_work(teacher, assignment, student, 8, revision=revision)

    assert response.json()["code"] == "submission_changed"


async def test_retried_grade_succeeds_and_notifies_once(student, teacher, assignment, pushes):
    revision = (await submit_work(student, assignment)).json()["revision"]
    pushes.clear()
    await grade_work(teacher, assignment, student, 8, revision=revision)

    response = await grade_work(teacher, assignment, student, 8, revision=revision)

    assert (response.status_code, len(pushes)) == (200, 1)


async def test_grade_without_a_revision_cannot_replace_a_colleagues(
    student, teacher, admin, assignment
):
    await grade_work(admin, assignment, student, 5)

    response = await grade_work(teacher, assignment, student, 8)

    assert response.json()["code"] == "submission_changed"


async def test_grade_without_a_comment_keeps_the_comment(student, teacher, assignment):
    await grade_work(teacher, assignment, student, 5, comment="ดีมาก")

    assert (await grade_work(teacher, assignment, student, 8)).json()["comment"] == "ดีมาก"


async def test_return_needs_a_comment(student, teacher, assignment):
    await submit_work(student, assignment)

    response = await return_work(teacher, assignment, student, comment=" ")

    assert response.json()["field"] == "comment"


async def test_excused_work_cannot_be_returned(student, teacher, school_class, assignment):
    await submit_work(student, assignment)
    gradebook = GradebookClient(teacher, school_class)
    await gradebook.save_scores(assignment["id"], {student: None}, is_excused=True)

    response = await return_work(teacher, assignment, student)

    assert response.json()["code"] == "submission_not_returnable"


async def test_unsubmitted_work_cannot_be_returned(student, teacher, assignment):
    response = await return_work(teacher, assignment, student)

    assert response.json()["code"] == "submission_not_returnable"


async def test_return_of_work_withdrawn_since_reports_the_change(student, teacher, assignment):
    revision = (await submit_work(student, assignment)).json()["revision"]
    await withdraw_work(student, assignment)

    response = await return_work(teacher, assignment, student, revision=revision)

    assert response.json()["code"] == "submission_changed"


async def test_return_removes_the_score(student, teacher, assignment):
    await grade_work(teacher, assignment, student, 3)

    assert (await return_work(teacher, assignment, student)).json()["score"] is None


async def test_cleared_score_puts_the_work_back_in_the_queue(student, teacher, assignment):
    await submit_work(student, assignment)
    await grade_work(teacher, assignment, student, 3)

    await teacher.delete(f"/assignments/{assignment['id']}/grades/{student.user_id}")

    assert (await get_own_submission(student, assignment))["status"] == "submitted"


async def test_person_outside_the_class_cannot_be_graded(teacher, outsider, assignment):
    assert (await grade_work(teacher, assignment, outsider, 5)).status_code == 404


async def test_max_score_cannot_drop_below_a_given_score(student, teacher, assignment):
    await grade_work(teacher, assignment, student, 9)

    response = await update_assignment(teacher, assignment, maxScore=5)

    assert response.json()["code"] == "max_score_below_scores"


@pytest.mark.parametrize(
    ("tracking_filter", "expected_names"),
    [
        ("waiting", ["Student"]),
        ("late", ["Student"]),
        ("unsubmitted", ["Classmate"]),
        ("graded", []),
    ],
)
async def test_tracking_filter(
    student, classmate, teacher, assignment, clock, tracking_filter, expected_names
):
    clock.time += timedelta(days=3)
    await submit_work(student, assignment)

    url = f"/assignments/{assignment['id']}/submissions?filter={tracking_filter}"
    items = (await teacher.get(url)).json()["items"]

    assert [item["student"]["displayName"] for item in items] == expected_names


async def test_tracking_pages_cover_each_student_once(student, classmate, teacher, assignment):
    url = f"/assignments/{assignment['id']}/submissions"
    first = (await teacher.get(url, params={"limit": 1})).json()

    second = (await teacher.get(url, params={"limit": 1, "cursor": first["nextCursor"]})).json()

    student_ids = [item["student"]["id"] for item in first["items"] + second["items"]]
    assert student_ids == [classmate.user_id, student.user_id]


async def test_queue_holds_the_waiting_students(student, classmate, teacher, assignment):
    await submit_work(student, assignment)

    response = await teacher.get(f"/assignments/{assignment['id']}/queue?filter=waiting")

    assert response.json()["studentIds"] == [student.user_id]


async def test_queue_brings_its_first_submission(student, classmate, teacher, assignment):
    await submit_work(student, assignment)

    response = await teacher.get(f"/assignments/{assignment['id']}/queue?filter=waiting")

    assert response.json()["firstSubmission"]["student"]["id"] == student.user_id


async def test_queue_brings_the_requested_submission(student, classmate, teacher, assignment):
    await submit_work(student, assignment)
    query = {"filter": "waiting", "studentId": classmate.user_id}

    response = await teacher.get(f"/assignments/{assignment['id']}/queue", params=query)

    assert response.json()["firstSubmission"]["student"]["id"] == classmate.user_id


async def test_progress_counts_each_state(student, classmate, teacher, assignment):
    await grade_work(teacher, assignment, student, 7)

    progress = (await teacher.get(f"/assignments/{assignment['id']}")).json()["progress"]

    assert progress == {
        "studentCount": 2,
        "waitingCount": 0,
        "gradedCount": 1,
        "lateCount": 0,
        "unsubmittedCount": 1,
        "returnedCount": 0,
        "questionCount": 0,
        "averageScore": 7,
    }


async def test_tracking_uses_three_statements(classmate, teacher, assignment, record_statements):
    with record_statements() as statements:
        await teacher.get(f"/assignments/{assignment['id']}/submissions")

    assert len(statements) == 3


async def test_home_lists_work_to_grade(student, classmate, teacher, assignment):
    await submit_work(student, assignment)
    await submit_work(classmate, assignment)

    agenda = (await teacher.get("/home")).json()["agenda"]

    assert [(item["kind"], item["count"]) for item in agenda] == [("grading", 2)]


async def test_saved_comments_belong_to_one_teacher(teacher, admin):
    await teacher.post("/saved-comments", json={"text": "ดีมาก"})

    lists = [(await member.get("/saved-comments")).json() for member in (teacher, admin)]

    assert [len(comments) for comments in lists] == [1, 0]
