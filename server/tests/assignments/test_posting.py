from datetime import datetime, timedelta
from uuid import uuid4

import pytest

from rabiang.organisations.models import Role
from rabiang.sweeps import run_sweeps
from tests.support.assignments import (
    create_assignment,
    extend_due_time,
    submit_work,
    update_assignment,
)
from tests.support.classes import create_class

ASSIGNMENT_BODY = {"title": "Essay", "dueAt": "2027-01-12T23:59:00+07:00", "maxScore": 10}


def list_recipient_ids(pushes):
    return [str(user_id) for user_id, _payload in pushes]


async def post_assignment(teacher, school_class, **overrides):
    body = {**ASSIGNMENT_BODY, "id": str(uuid4()), **overrides}
    return await teacher.post(f"/classes/{school_class['id']}/assignments", json=body)


async def test_student_cannot_open_a_draft(student, teacher, school_class):
    draft = await create_assignment(teacher, school_class, isDraft=True)

    assert (await student.get(f"/assignments/{draft['id']}")).status_code == 404


async def test_posting_a_draft_notifies_the_students(student, teacher, school_class, pushes):
    draft = await create_assignment(teacher, school_class, isDraft=True)

    await update_assignment(teacher, draft)

    assert list_recipient_ids(pushes) == [student.user_id]


async def test_scheduled_assignment_is_posted_at_its_time(
    student, teacher, school_class, clock, runtime
):
    scheduled_at = clock.time + timedelta(hours=2)
    assignment = await create_assignment(
        teacher, school_class, scheduledAt=scheduled_at.isoformat()
    )
    status_codes = []

    for clock.time in (scheduled_at - timedelta(seconds=1), scheduled_at):
        await run_sweeps(runtime)
        status_codes.append((await student.get(f"/assignments/{assignment['id']}")).status_code)

    assert status_codes == [404, 200]


async def test_schedule_after_the_due_time_is_refused(teacher, school_class):
    response = await post_assignment(teacher, school_class, scheduledAt="2027-01-20T08:00:00Z")

    assert response.json()["field"] == "scheduledAt"


async def test_link_that_is_not_http_is_refused(teacher, school_class):
    response = await post_assignment(teacher, school_class, links=["ftp://example.com/a"])

    assert (response.json()["code"], response.json()["field"]) == ("invalid_link", "links.0")


async def test_retried_post_to_two_classes_makes_one_copy_each(teacher, school_class):
    other_class = await create_class(teacher)
    fields = {"id": str(uuid4()), "otherClassIds": [other_class["id"]]}

    for _ in range(2):
        await create_assignment(teacher, school_class, **fields)

    assert len((await teacher.get("/assignments")).json()["items"]) == 2


async def test_post_that_names_another_teachers_class_makes_nothing(school, teacher, school_class):
    other_class = await create_class(await school.add_member(Role.TEACHER))

    response = await post_assignment(teacher, school_class, otherClassIds=[other_class["id"]])

    assert response.status_code == 404
    assert (await teacher.get("/assignments")).json()["items"] == []


async def test_reuse_keeps_the_files_of_a_colleague(teacher, admin, school_class):
    file = await admin.upload_file()
    source = await create_assignment(admin, school_class, fileIds=[file["id"]])

    copy = await create_assignment(
        teacher, school_class, fileIds=[file["id"]], sourceAssignmentId=source["id"]
    )

    assert [copied["id"] for copied in copy["files"]] == [file["id"]]


async def test_reusable_assignments_of_all_classes_have_the_latest_first(teacher, school_class):
    classes = [school_class, await create_class(teacher)]
    for day in range(12, 18):
        due_at = f"2027-01-{day}T12:00:00+07:00"
        await create_assignment(teacher, classes[day % 2], title=str(day), dueAt=due_at)
    titles, params = [], {"limit": 1}

    while params.get("cursor", True):
        page = (await teacher.get("/assignments", params=params)).json()
        titles += [item["title"] for item in page["items"]]
        params["cursor"] = page["nextCursor"]

    assert titles == ["17", "16", "15", "14", "13", "12"]


async def test_reusable_assignments_leave_out_other_teachers_classes(school, assignment):
    colleague = await school.add_member(Role.TEACHER)

    assert (await colleague.get("/assignments")).json()["items"] == []


async def test_reminder_reaches_only_those_who_have_not_submitted(
    student, classmate, teacher, assignment, pushes
):
    await submit_work(student, assignment)
    pushes.clear()

    await teacher.post(f"/assignments/{assignment['id']}/reminders")

    assert list_recipient_ids(pushes) == [classmate.user_id]


async def test_second_reminder_within_an_hour_is_refused(teacher, assignment):
    url = f"/assignments/{assignment['id']}/reminders"
    await teacher.post(url)

    assert (await teacher.post(url)).json()["code"] == "assignment_reminded_recently"


async def test_due_soon_notice_follows_each_students_due_time(
    student, classmate, teacher, assignment, pushes, clock, runtime
):
    await extend_due_time(teacher, assignment, classmate, "2027-01-15T23:59:00+07:00")
    recipient_ids = []

    for day in (12, 12, 15):
        pushes.clear()
        clock.time = datetime.fromisoformat(f"2027-01-{day}T08:00:00+07:00")
        await run_sweeps(runtime)
        recipient_ids.append(list_recipient_ids(pushes))

    assert recipient_ids == [[student.user_id], [], [classmate.user_id]]


@pytest.mark.parametrize(
    ("method", "path", "body"),
    [
        ("GET", "", None),
        ("PUT", "", ASSIGNMENT_BODY),
        ("DELETE", "", None),
        ("POST", "/reminders", None),
        ("GET", "/submissions", None),
        ("GET", "/submissions/{student_id}", None),
        ("GET", "/queue?filter=all", None),
        ("PUT", "/grades/{student_id}", {"score": 1}),
        ("DELETE", "/grades/{student_id}", None),
        ("PUT", "/returns/{student_id}", {"comment": "Again"}),
        ("PUT", "/extensions/{student_id}", {"dueAt": None}),
        ("GET", "/comments/{student_id}", None),
    ],
)
async def test_admin_of_another_school_finds_nothing(
    outsider, student, assignment, method, path, body
):
    url = f"/assignments/{assignment['id']}{path.format(student_id=student.user_id)}"

    assert (await outsider.request(method, url, json=body)).status_code == 404
